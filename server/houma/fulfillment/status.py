"""Status changes, with their effects on offers, couriers, the menu and the restaurant."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from houma.clock import get_current_time
from houma.dispatch.assignment import assign_staff_driver, end_delivery, start_platform_dispatch
from houma.dispatch.offers import DISPATCH_LEAD_TIME, stop_dispatch
from houma.errors import ApiError, ErrorCode
from houma.fulfillment.schemas import OrderStatusUpdate
from houma.menus.service import mark_items_sold_out
from houma.orders.eta import set_ready_due_time
from houma.orders.models import Actor, DispatchMode, Order, OrderMode, OrderStatus, ReasonCode
from houma.orders.notifications import publish_new_version, queue_status_pushes
from houma.orders.transitions import has_user_set_status, record_status, select_actor_or_raise
from houma.restaurants.models import Restaurant

PAID_STATUSES = (OrderStatus.DELIVERED, OrderStatus.COLLECTED)
UNPAID_STATUSES = (OrderStatus.REJECTED, OrderStatus.CANCELLED)


def change_status(
    session: Session,
    order: Order,
    user_id: UUID,
    capacities: Sequence[Actor],
    request: OrderStatusUpdate,
) -> Actor:
    """Apply `request` to the locked `order`, and return the capacity in which the user acted."""
    if has_user_set_status(order, user_id, request.status):
        return capacities[0]
    now = get_current_time()
    actor = select_actor_or_raise(order, capacities, request.status, now)
    if actor is Actor.RESTAURANT and order.status is OrderStatus.PLACED:
        reset_timeout_count(session, order.restaurant_id)

    if request.status is OrderStatus.ACCEPTED:
        apply_acceptance(session, order, user_id, request, now)
    elif request.status is OrderStatus.READY:
        bring_dispatch_forward(order, now)
    elif request.status in PAID_STATUSES and not request.is_cash_collected:
        message = f"isCashCollected must be true for status {request.status}"
        raise ApiError(ErrorCode.CASH_NOT_CONFIRMED, message)
    elif request.status in UNPAID_STATUSES:
        record_reason(order, actor, request)
    apply_status(session, order, request.status, user_id, now)

    if actor is Actor.RESTAURANT and request.sold_out_item_ids and not order.is_active:
        mark_items_sold_out(session, order.restaurant_id, request.sold_out_item_ids)
    return actor


def apply_status(
    session: Session, order: Order, status: OrderStatus, user_id: UUID | None, now: datetime
) -> None:
    record_status(order, status, user_id, now)
    if not order.is_active:
        stop_dispatch(session, order)
        end_delivery(session, order)
    publish_new_version(session, order, now)
    queue_status_pushes(session, order, user_id)


def apply_acceptance(
    session: Session, order: Order, user_id: UUID, request: OrderStatusUpdate, now: datetime
) -> None:
    order.prep_min = request.prep_min or order.restaurant.avg_prep_min
    set_ready_due_time(order, now + timedelta(minutes=order.prep_min))
    if order.mode is OrderMode.PICKUP:
        return
    if request.dispatch is DispatchMode.NONE:
        raise ApiError(ErrorCode.INVALID_INPUT, "dispatch of a delivery must be platform or self")
    if request.dispatch is not DispatchMode.SELF:
        start_platform_dispatch(session, order, user_id, now)
    elif order.restaurant.self_delivery_enabled:
        assign_staff_driver(session, order, request.driver_id or user_id, user_id, now)
    else:
        message = f"restaurant {order.restaurant_id} has selfDeliveryEnabled false"
        raise ApiError(ErrorCode.SELF_DELIVERY_DISABLED, message)


def bring_dispatch_forward(order: Order, now: datetime) -> None:
    """Start the search of an order that is Ready early. A running search keeps its timers."""
    is_early = order.ready_due_at is not None and now < order.ready_due_at - DISPATCH_LEAD_TIME
    if is_early and order.dispatch_due_at is not None:
        order.dispatch_due_at = now


def record_reason(order: Order, actor: Actor, request: OrderStatusUpdate) -> None:
    if request.reason_code is ReasonCode.ACCEPT_TIMEOUT:
        raise ApiError(ErrorCode.INVALID_INPUT, "reasonCode accept_timeout is set by the server")
    reason_code = request.reason_code or (ReasonCode.OTHER if request.reason else None)
    if reason_code is None and actor is not Actor.CUSTOMER:
        message = f"reasonCode or reason is required for status {request.status}"
        raise ApiError(ErrorCode.REASON_REQUIRED, message)
    order.reason_code = reason_code
    order.reason = request.reason or None
    order.cancelled_by = actor if request.status is OrderStatus.CANCELLED else None


def reset_timeout_count(session: Session, restaurant_id: UUID) -> None:
    # A closed restaurant keeps its count, which shows the banner until staff reopen.
    session.execute(
        update(Restaurant)
        .where(Restaurant.id == restaurant_id, Restaurant.is_open)
        .where(Restaurant.consecutive_timeout_count > 0)
        .values(consecutive_timeout_count=0)
    )
