"""The Celery application. Deadlines are columns, so a lost task only delays the next sweep."""

from collections.abc import Callable
from functools import partial

from celery import Celery

from houma.config import Settings
from houma.runtime import Runtime, Services

SWEEP_INTERVAL_SECONDS = 2
MAINTENANCE_INTERVAL_SECONDS = 600

# Each task with its interval in seconds. Every task is safe to run twice or concurrently.
PERIODIC_TASKS: list[tuple[Callable[[Runtime], None], int]] = []


def create_worker(settings: Settings, services: Services) -> Celery:
    runtime = Runtime(settings, services)
    worker = Celery("houma", broker=settings.redis_url)
    worker.conf.update(
        broker_connection_max_retries=None,
        broker_transport_options={"global_keyprefix": f"{settings.redis_prefix}:"},
        task_ignore_result=True,
    )
    for run_task, interval_seconds in PERIODIC_TASKS:
        register_periodic_task(
            worker, run_task.__name__, partial(run_task, runtime), interval_seconds
        )
    return worker


def register_periodic_task(
    worker: Celery, name: str, run_task: Callable[[], None], interval_seconds: int
) -> None:
    @worker.task(name=name, shared=False)
    def task() -> None:
        run_task()

    # Expiry keeps a stopped worker from returning to a backlog of identical tasks.
    worker.add_periodic_task(interval_seconds, task.s(), name=name, expires=5 * interval_seconds)
