"""Events that `Runtime.begin_transaction` publishes once the transaction has committed."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from houma.realtime.events import ServerEvent
from houma.realtime.publisher import RelayMessage


def get_queued_messages(session: Session) -> list[RelayMessage]:
    messages: list[RelayMessage] = session.info.setdefault("relay_messages", [])
    return messages


def queue_event(
    session: Session,
    event: ServerEvent,
    *,
    user_ids: Iterable[UUID] = (),
    order_id: UUID | None = None,
) -> None:
    """Send `event` once to each socket of `user_ids` and each subscriber of `order_id`."""
    get_queued_messages(session).append(
        RelayMessage(user_ids=list(user_ids), order_id=order_id, frame=event.model_dump_json())
    )


def queue_access_check(session: Session, user_id: UUID) -> None:
    """Close the user's sockets whose session ended, and drop subscriptions no longer allowed."""
    get_queued_messages(session).append(RelayMessage(user_ids=[user_id]))
