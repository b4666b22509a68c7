from collections.abc import Collection, Mapping
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.orm import Session

from houma.notifications.outbox import Push, queue_push
from houma.users.models import Language, Role, User

SELECT_LANGUAGES = select(User.id, User.language).where(
    User.id == any_(bindparam("user_ids", type_=ARRAY(Uuid)))
)


class PushType(StrEnum):
    """With the role and the order id, decides which screen a notification opens."""

    ORDER_NEW = "order_new"
    ORDER_STATUS = "order_status"
    JOB_OFFER = "job_offer"
    DELIVERY_ASSIGNED = "delivery_assigned"
    NO_COURIER = "no_courier"
    COURIER_OFFLINE = "courier_offline"
    RESTAURANT_CLOSED = "restaurant_closed"
    ACCOUNT = "account"
    TEST = "test"


class PushText(NamedTuple):
    title: str
    body: str


PushTranslations = Mapping[Language, PushText]


def queue_localized_push(
    session: Session,
    user_ids: Collection[UUID],
    translations: PushTranslations,
    *,
    push_type: PushType,
    role: Role,
    order_id: UUID | None = None,
) -> None:
    """Queue one push per user, in that user's language. The app opens it in `role`."""
    data = {"type": push_type.value, "role": role.value}
    if order_id is not None:
        data["orderId"] = str(order_id)
    for user_id, language in session.execute(SELECT_LANGUAGES, {"user_ids": list(user_ids)}):
        queue_push(session, Push(user_id, *translations[language], data))
