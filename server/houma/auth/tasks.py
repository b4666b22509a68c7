from sqlalchemy import delete

from houma.auth.codes import FAILED_ATTEMPT_WINDOW
from houma.auth.models import AuthSession, SignInCode
from houma.clock import get_current_time
from houma.runtime import Runtime


def delete_expired_credentials(runtime: Runtime) -> None:
    """Delete expired sessions, and the codes that no limit counts any more."""
    now = get_current_time()
    with runtime.begin_transaction() as session:
        session.execute(
            delete(SignInCode).where(SignInCode.created_at <= now - FAILED_ATTEMPT_WINDOW)
        )
        session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
