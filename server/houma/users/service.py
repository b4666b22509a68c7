from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from houma.errors import NotFoundError
from houma.notifications.pushes import PushText, PushType, queue_localized_push
from houma.realtime.events import AccountUpdatedEvent
from houma.realtime.outbox import queue_event
from houma.users.models import Language, Role, User
from houma.users.schemas import UserUpdate

# FOR NO KEY UPDATE lets other transactions insert rows that reference the user.
LOCK_USER = (
    select(User)
    .where(User.id == bindparam("user_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
TEST_PUSH_TRANSLATIONS = {
    Language.FRENCH: PushText("Alerte de test", "Vos alertes Houma fonctionnent."),
    Language.ARABIC: PushText("تنبيه تجريبي", "تنبيهات حومة تعمل بشكل جيد."),
    Language.ENGLISH: PushText("Test alert", "Your Houma alerts are working."),
}


def get_user_or_raise(session: Session, user_id: UUID) -> User:
    user = session.get(User, user_id)
    if user is None:
        raise NotFoundError("user", user_id)
    return user


def lock_user_or_raise(session: Session, user_id: UUID) -> User:
    user = session.scalar(LOCK_USER, {"user_id": user_id})
    if user is None:
        raise NotFoundError("user", user_id)
    return user


def lock_user_by_phone(session: Session, phone: str) -> User | None:
    return session.scalar(select(User).filter_by(phone=phone).with_for_update(key_share=True))


def create_user(session: Session, phone: str, name: str) -> User:
    user = User(phone=phone, name=name)
    session.add(user)
    session.flush()
    return user


def update_user(session: Session, user_id: UUID, body: UserUpdate) -> User:
    user = lock_user_or_raise(session, user_id)
    user.name = body.name or user.name
    user.language = body.language or user.language
    return user


def queue_test_push(session: Session, user_id: UUID, role: Role) -> None:
    queue_localized_push(
        session, [user_id], TEST_PUSH_TRANSLATIONS, push_type=PushType.TEST, role=role
    )


def grant_role(session: Session, user: User, role: Role) -> None:
    if role not in user.roles:
        user.roles = [*user.roles, role]
    queue_event(session, AccountUpdatedEvent(), user_ids=[user.id])


def revoke_role(session: Session, user: User, role: Role) -> None:
    user.roles = [held_role for held_role in user.roles if held_role != role]
    queue_event(session, AccountUpdatedEvent(), user_ids=[user.id])
