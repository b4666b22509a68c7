from uuid import UUID

from sqlalchemy.orm import Session

from houma.errors import NotFoundError
from houma.realtime.events import AccountUpdatedEvent
from houma.realtime.outbox import queue_event
from houma.users.models import Role, User


def lock_user_or_raise(session: Session, user_id: UUID) -> User:
    # FOR NO KEY UPDATE lets other transactions insert rows that reference the user.
    user = session.get(User, user_id, with_for_update={"key_share": True}, populate_existing=True)
    if user is None:
        raise NotFoundError("user", user_id)
    return user


def grant_role(session: Session, user: User, role: Role) -> None:
    if role not in user.roles:
        user.roles = [*user.roles, role]
    queue_event(session, AccountUpdatedEvent(), user_ids=[user.id])


def revoke_role(session: Session, user: User, role: Role) -> None:
    user.roles = [held_role for held_role in user.roles if held_role != role]
    queue_event(session, AccountUpdatedEvent(), user_ids=[user.id])
