"""The development worker and scheduler: `celery -A dev.worker worker|beat`."""

from dev.logs import configure_dev_logging
from dev.senders import FakePushSender, FakeSmsSender
from dev.settings import DevSettings
from houma.runtime import Services, create_socket_push_sender
from houma.worker import create_worker

configure_dev_logging()
settings = DevSettings()
push_sender = FakePushSender(create_socket_push_sender(settings))
app = create_worker(settings, Services(FakeSmsSender(), push_sender))
