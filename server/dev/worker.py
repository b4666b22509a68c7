"""The development worker and scheduler: `celery -A dev.worker worker|beat`."""

from dev.senders import FakePushSender, FakeSmsSender
from dev.settings import DevSettings
from houma.runtime import Services
from houma.worker import create_worker

app = create_worker(DevSettings(), Services(FakeSmsSender(), FakePushSender()))
# The schedule is fixed, so the scheduler needs no state file.
app.conf.beat_scheduler = "celery.beat:Scheduler"
