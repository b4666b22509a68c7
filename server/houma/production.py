"""Builds the API and the worker on the real senders."""

import gc

from celery import Celery, signals
from fastapi import FastAPI

from houma.app import create_app
from houma.config import ProductionSettings
from houma.logs import configure_logging
from houma.notifications.smtp import SmtpSmsSender
from houma.runtime import Services, create_socket_push_sender
from houma.worker import create_worker

# With the default of 700, requests spend much of their time scanning the objects of open sockets.
GC_ALLOCATION_THRESHOLD = 10_000


def create_services(settings: ProductionSettings) -> Services:
    return Services(SmtpSmsSender(settings), create_socket_push_sender(settings))


def create_production_app() -> FastAPI:
    """The factory that Uvicorn calls in each of its processes."""
    settings = ProductionSettings()
    configure_logging(settings.log_level)
    app = create_app(settings, create_services(settings))
    # Keeps the imported modules out of every later collection, which would pause requests.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app


def create_production_worker(settings: ProductionSettings) -> Celery:
    configure_logging(settings.log_level)
    # Celery leaves logging alone if this signal has a receiver.
    signals.setup_logging.connect(lambda **_: None, weak=False)
    return create_worker(settings, create_services(settings))
