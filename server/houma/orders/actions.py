"""What each party may do to an order. Responses and request checks read the same list."""

from datetime import datetime, timedelta

from houma.errors import ApiError, ErrorCode
from houma.geometry import calculate_distance_km
from houma.orders.models import Actor, DispatchMode, Order, OrderMode
from houma.orders.transitions import (
    BEFORE_PICKUP_STATUSES,
    IN_KITCHEN_STATUSES,
    OrderAction,
    list_open_transitions,
)

COURIER_SILENCE_TIMEOUT = timedelta(minutes=5)
AT_RESTAURANT_RADIUS_KM = 0.15


def list_allowed_actions(order: Order, actor: Actor, now: datetime) -> list[OrderAction]:
    actions = [transition.action for transition in list_open_transitions(order, actor, now)]
    if actor is Actor.RESTAURANT and order.status in IN_KITCHEN_STATUSES:
        actions.append(OrderAction.EXTEND_PREP_TIME)
    if order.mode is OrderMode.DELIVERY and order.status in BEFORE_PICKUP_STATUSES:
        actions += list_dispatch_actions(order, actor, now)
    return actions


def require_action(order: Order, actor: Actor, action: OrderAction, now: datetime) -> None:
    if action not in list_allowed_actions(order, actor, now):
        message = f"{action} is not in allowedActions of order {order.id}"
        raise ApiError(ErrorCode.ORDER_STATE_CONFLICT, message)


def list_dispatch_actions(order: Order, actor: Actor, now: datetime) -> list[OrderAction]:
    if actor is Actor.ADMIN:
        return [OrderAction.REASSIGN]
    if actor is Actor.DRIVER and order.dispatch is DispatchMode.PLATFORM:
        return [OrderAction.RELEASE]
    if actor is not Actor.RESTAURANT:
        return []
    if order.dispatch is DispatchMode.SELF:
        return [OrderAction.USE_OWN_DRIVER, OrderAction.USE_PLATFORM_COURIER]
    if order.courier_id is not None:
        return [OrderAction.REPLACE_COURIER] if is_courier_replaceable(order, now) else []
    if has_open_alert(order):
        return [OrderAction.USE_OWN_DRIVER, OrderAction.WAIT_FOR_COURIER]
    can_self_deliver = order.restaurant.self_delivery_enabled or order.no_courier_alert_at
    return [OrderAction.USE_OWN_DRIVER] if can_self_deliver else []


def has_open_alert(order: Order) -> bool:
    return order.no_courier_alert_at is not None and not order.is_alert_dismissed


def is_courier_replaceable(order: Order, now: datetime) -> bool:
    last_contact_at = order.courier_seen_at or order.assigned_at
    if last_contact_at is None or now - last_contact_at < COURIER_SILENCE_TIMEOUT:
        return False
    # A phone that waits at the counter does not move, so it may send nothing.
    position = order.courier_coordinate
    return (
        position is None
        or calculate_distance_km(position, order.restaurant.coordinate) > AT_RESTAURANT_RADIUS_KM
    )
