"""The events and pushes that follow a change to an order."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from houma.notifications.pushes import PushText, PushTranslations, PushType, queue_localized_push
from houma.orders import texts
from houma.orders.models import DispatchMode, Order, OrderMode, OrderStatus
from houma.realtime.events import OrderNewEvent, OrderStatusEvent
from houma.realtime.outbox import queue_event
from houma.restaurants.membership import list_member_ids
from houma.users.models import Role


def queue_order_push(
    session: Session,
    order: Order,
    translations: PushTranslations,
    push_type: PushType,
    role: Role,
    user_ids: Collection[UUID],
) -> None:
    numbered = {
        language: PushText(text.title.format(number=order.number), text.body)
        for language, text in translations.items()
    }
    queue_localized_push(
        session, user_ids, numbered, push_type=push_type, role=role, order_id=order.id
    )


def queue_staff_push(
    session: Session, order: Order, translations: PushTranslations, push_type: PushType
) -> None:
    member_ids = list_member_ids(session, order.restaurant_id)
    queue_order_push(session, order, translations, push_type, Role.RESTAURANT, member_ids)


def queue_driver_push(
    session: Session, order: Order, translations: PushTranslations, push_type: PushType
) -> None:
    if order.courier_id is not None:
        role = Role.RESTAURANT if order.dispatch is DispatchMode.SELF else Role.COURIER
        queue_order_push(session, order, translations, push_type, role, [order.courier_id])


def announce_new_order(session: Session, order: Order) -> None:
    member_ids = list_member_ids(session, order.restaurant_id)
    event = OrderNewEvent(order_id=order.id, restaurant_id=order.restaurant_id)
    queue_event(session, event, user_ids=member_ids)
    # The customer's app may have lost the response, or run on a second phone.
    status_event = OrderStatusEvent(order_id=order.id, status=order.status, version=order.version)
    queue_event(session, status_event, user_ids=filter(None, [order.customer_id]))
    queue_order_push(
        session, order, texts.NEW_ORDER, PushType.ORDER_NEW, Role.RESTAURANT, member_ids
    )


def publish_new_version(session: Session, order: Order, now: datetime) -> None:
    """Increment the version of the locked `order`, and tell every party."""
    order.version += 1
    order.updated_at = now
    user_ids = {order.customer_id, order.courier_id, *list_member_ids(session, order.restaurant_id)}
    event = OrderStatusEvent(order_id=order.id, status=order.status, version=order.version)
    queue_event(session, event, user_ids=filter(None, user_ids), order_id=order.id)


def queue_status_pushes(session: Session, order: Order, acting_user_id: UUID | None) -> None:
    """Push the new status to the parties who must react to it, except the one who set it."""
    customer_text = texts.CUSTOMER_TEXTS_BY_STATUS.get(order.status)
    if order.status is OrderStatus.READY and order.mode is OrderMode.PICKUP:
        customer_text = texts.READY_FOR_PICKUP
    if customer_text and order.customer_id and order.customer_id != acting_user_id:
        queue_order_push(
            session, order, customer_text, PushType.ORDER_STATUS, Role.CUSTOMER, [order.customer_id]
        )

    if order.status is OrderStatus.READY and order.courier_id != acting_user_id:
        queue_driver_push(session, order, texts.READY_FOR_PICKUP, PushType.ORDER_STATUS)
    if order.status is OrderStatus.CANCELLED:
        member_ids = set(list_member_ids(session, order.restaurant_id)) - {acting_user_id}
        queue_order_push(
            session, order, texts.CANCELLED, PushType.ORDER_STATUS, Role.RESTAURANT, member_ids
        )
        if order.dispatch is DispatchMode.PLATFORM and order.courier_id != acting_user_id:
            queue_driver_push(session, order, texts.CANCELLED, PushType.ORDER_STATUS)
