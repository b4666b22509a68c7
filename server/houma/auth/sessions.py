from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from houma.auth.models import AuthSession
from houma.auth.tokens import Principal
from houma.realtime.outbox import queue_access_check


def end_session(session: Session, user: Principal) -> None:
    """Revoke the caller's token and close its sockets. Other devices stay signed in."""
    session.execute(delete(AuthSession).filter_by(id=user.auth_session_id))
    queue_access_check(session, user.id)


def end_all_sessions(session: Session, user_id: UUID) -> None:
    """Revoke every token of the user and close the user's sockets."""
    session.execute(delete(AuthSession).filter_by(user_id=user_id))
    queue_access_check(session, user_id)
