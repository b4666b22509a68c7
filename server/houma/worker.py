"""The Celery application. Deadlines are columns, so a lost task only delays the next sweep."""

import ssl
from collections.abc import Callable
from datetime import datetime

import structlog
from celery import Celery
from pydantic import TypeAdapter

from houma.auth.tasks import delete_expired_credentials
from houma.clock import get_current_time
from houma.config import Settings
from houma.couriers.pings import delete_expired_pings
from houma.dispatch.tasks import dispatch_orders, expire_courier_positions
from houma.fulfillment.tasks import cancel_unanswered_orders
from houma.menus.photo_storage import delete_expired_photos
from houma.orders.owner_sms import send_owner_sms
from houma.runtime import Runtime, Services

SWEEP_INTERVAL_SECONDS = 2
MAINTENANCE_INTERVAL_SECONDS = 600
TIME_ADAPTER = TypeAdapter(datetime)

# Each task with its interval in seconds. Every task is safe to run twice or concurrently.
PERIODIC_TASKS: list[tuple[Callable[[Runtime], None], int]] = [
    (cancel_unanswered_orders, SWEEP_INTERVAL_SECONDS),
    (dispatch_orders, SWEEP_INTERVAL_SECONDS),
    (send_owner_sms, SWEEP_INTERVAL_SECONDS),
    (expire_courier_positions, SWEEP_INTERVAL_SECONDS),
    (delete_expired_pings, MAINTENANCE_INTERVAL_SECONDS),
    (delete_expired_credentials, MAINTENANCE_INTERVAL_SECONDS),
    (delete_expired_photos, MAINTENANCE_INTERVAL_SECONDS),
]

logger = structlog.get_logger()


def create_worker(settings: Settings, services: Services) -> Celery:
    runtime = Runtime(settings, services)
    worker = Celery("houma", broker=settings.redis_url)
    worker.conf.update(
        # The schedule is fixed, so the scheduler needs no state file.
        beat_scheduler="celery.beat:Scheduler",
        broker_connection_max_retries=None,
        broker_transport_options={"global_keyprefix": f"{settings.redis_prefix}:"},
        task_ignore_result=True,
    )
    if settings.redis_url.startswith("rediss://"):
        # Without this option, Celery accepts any certificate.
        worker.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
    for task, interval_seconds in PERIODIC_TASKS:
        register_periodic_task(worker, runtime, task, interval_seconds)
    return worker


def register_periodic_task(
    worker: Celery, runtime: Runtime, task: Callable[[Runtime], None], interval_seconds: int
) -> None:
    @worker.task(name=task.__name__, shared=False)
    def run_task() -> None:
        run_periodic_task(runtime, task)

    # Expiry keeps a stopped worker from returning to a backlog of identical tasks.
    worker.add_periodic_task(
        interval_seconds, run_task.s(), name=task.__name__, expires=5 * interval_seconds
    )


def get_run_times_key(runtime: Runtime) -> str:
    return f"{runtime.settings.redis_prefix}:task_run_times"


def run_periodic_task(runtime: Runtime, task: Callable[[Runtime], None]) -> None:
    try:
        task(runtime)
        runtime.redis.hset(
            get_run_times_key(runtime), task.__name__, get_current_time().isoformat()
        )
    except Exception:
        # Celery's own report would quote the exception, and so the values in a database error.
        logger.exception("task_failed", task=task.__name__)


def find_last_sweep_time(runtime: Runtime) -> datetime | None:
    """Return the last success of the sweep that is furthest behind, or None if one has none."""
    names = [task.__name__ for task, seconds in PERIODIC_TASKS if seconds == SWEEP_INTERVAL_SECONDS]
    run_times = runtime.redis.hgetall(get_run_times_key(runtime))
    sweep_times = [run_times.get(name.encode()) for name in names]
    if not sweep_times or None in sweep_times:
        return None
    return min(TIME_ADAPTER.validate_python(sweep_time) for sweep_time in sweep_times)
