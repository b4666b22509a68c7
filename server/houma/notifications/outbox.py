"""Pushes that `Runtime.begin_transaction` sends once the transaction has committed."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy.orm import Session


class Push(NamedTuple):
    user_id: UUID
    title: str
    body: str
    data: dict[str, str]


def get_queued_pushes(session: Session) -> list[Push]:
    pushes: list[Push] = session.info.setdefault("pushes", [])
    return pushes


def queue_push(session: Session, push: Push) -> None:
    get_queued_pushes(session).append(push)
