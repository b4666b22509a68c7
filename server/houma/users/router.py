import asyncio

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from houma.auth.dependencies import CurrentUser
from houma.runtime import AppRuntime
from houma.users import service
from houma.users.schemas import AlertTestCreate, UserRead, UserUpdate

TEST_ALERT_RATE = "10/minute"

router = APIRouter(prefix="/users/me", tags=["users"])


@router.get("")
def get_current_user(runtime: AppRuntime, user: CurrentUser) -> UserRead:
    with runtime.open_read_session() as session:
        return UserRead.model_validate(service.get_user_or_raise(session, user.id))


@router.patch("")
def update_current_user(runtime: AppRuntime, user: CurrentUser, body: UserUpdate) -> UserRead:
    with runtime.begin_transaction() as session:
        return UserRead.model_validate(service.update_user(session, user.id, body))


@router.post("/test-alert", status_code=204)
async def send_test_alert(runtime: AppRuntime, user: CurrentUser, body: AlertTestCreate) -> None:
    """Send the caller a push after `delaySeconds`, the time to lock the phone.

    The response waits for the push, so a restart during the delay is a failed request.
    """

    def send_push() -> None:
        with runtime.begin_transaction() as session:
            service.queue_test_push(session, user.id, body.role)

    consume_or_raise = runtime.rate_limiter.consume_or_raise
    await run_in_threadpool(consume_or_raise, "test_alerts", TEST_ALERT_RATE, str(user.id))
    await asyncio.sleep(body.delay_seconds)
    await run_in_threadpool(send_push)
