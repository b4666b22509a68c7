from datetime import datetime, timedelta
from enum import StrEnum

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from houma.clock import get_current_time
from houma.database import UNAVAILABILITY_ERRORS
from houma.errors import ApiError, ErrorCode
from houma.realtime.relay import AppRelay
from houma.runtime import AppRuntime, Runtime
from houma.schemas import ApiModel
from houma.worker import find_last_sweep_time

MAX_SWEEP_AGE = timedelta(seconds=30)

router = APIRouter(tags=["health"])


class Component(StrEnum):
    POSTGRESQL = "postgresql"
    REDIS = "redis"
    RELAY = "relay"
    SWEEP = "sweep"


class HealthRead(ApiModel):
    failed_components: list[Component]
    last_sweep_at: datetime | None


def is_database_reachable(runtime: Runtime) -> bool:
    try:
        with runtime.open_read_session() as session:
            session.execute(select(1))
    except UNAVAILABILITY_ERRORS:
        return False
    return True


@router.get("/health")
def get_health(runtime: AppRuntime, relay: AppRelay) -> HealthRead:
    """Answer 503, with this body as `details`, if a component has failed."""
    try:
        last_sweep_at, is_redis_reachable = find_last_sweep_time(runtime), True
    except RedisError:
        last_sweep_at, is_redis_reachable = None, False
    results = {
        Component.POSTGRESQL: is_database_reachable(runtime),
        Component.REDIS: is_redis_reachable,
        Component.RELAY: relay.subscribed.is_set(),
        Component.SWEEP: last_sweep_at is not None
        and get_current_time() - last_sweep_at <= MAX_SWEEP_AGE,
    }
    failed_components = [component for component, is_healthy in results.items() if not is_healthy]
    health = HealthRead(failed_components=failed_components, last_sweep_at=last_sweep_at)
    if failed_components:
        message = f"failed components: {', '.join(failed_components)}"
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, message, details=health)
    return health


@router.head("/connectivity", status_code=204)
async def check_connectivity() -> None:
    """Answer without touching PostgreSQL or Redis."""
