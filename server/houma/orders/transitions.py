"""The transition table: which status follows which, and who may make the change."""

from collections.abc import Collection, Sequence
from datetime import datetime
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from houma.errors import ApiError, ErrorCode
from houma.orders.models import Actor, Order, OrderMode, OrderStatus

PLACED, ACCEPTED, PREPARING, READY, PICKED_UP = ACTIVE_STATUSES = (
    OrderStatus.PLACED,
    OrderStatus.ACCEPTED,
    OrderStatus.PREPARING,
    OrderStatus.READY,
    OrderStatus.PICKED_UP,
)
IN_KITCHEN_STATUSES = (ACCEPTED, PREPARING)
BEFORE_PICKUP_STATUSES = (ACCEPTED, PREPARING, READY)


class OrderAction(StrEnum):
    # Status changes
    ACCEPT = "accept"
    REJECT = "reject"
    START_PREPARING = "start_preparing"
    MARK_READY = "mark_ready"
    MARK_PICKED_UP = "mark_picked_up"
    MARK_DELIVERED = "mark_delivered"
    MARK_COLLECTED = "mark_collected"
    CANCEL = "cancel"
    # Changes that keep the status
    EXTEND_PREP_TIME = "extend_prep_time"
    USE_OWN_DRIVER = "use_own_driver"
    USE_PLATFORM_COURIER = "use_platform_courier"
    WAIT_FOR_COURIER = "wait_for_courier"
    REPLACE_COURIER = "replace_courier"
    RELEASE = "release"
    REASSIGN = "reassign"


class Transition(NamedTuple):
    actor: Actor
    action: OrderAction
    sources: Collection[OrderStatus]
    target: OrderStatus
    modes: Collection[OrderMode] = tuple(OrderMode)


TRANSITIONS = (
    Transition(Actor.CUSTOMER, OrderAction.CANCEL, [PLACED], OrderStatus.CANCELLED),
    Transition(Actor.RESTAURANT, OrderAction.ACCEPT, [PLACED], ACCEPTED),
    Transition(Actor.RESTAURANT, OrderAction.REJECT, [PLACED], OrderStatus.REJECTED),
    Transition(Actor.RESTAURANT, OrderAction.START_PREPARING, [ACCEPTED], PREPARING),
    Transition(Actor.RESTAURANT, OrderAction.MARK_READY, [PREPARING], READY),
    Transition(
        Actor.RESTAURANT,
        OrderAction.MARK_COLLECTED,
        [READY],
        OrderStatus.COLLECTED,
        modes=[OrderMode.PICKUP],
    ),
    Transition(Actor.RESTAURANT, OrderAction.CANCEL, BEFORE_PICKUP_STATUSES, OrderStatus.CANCELLED),
    Transition(Actor.DRIVER, OrderAction.MARK_PICKED_UP, [READY], PICKED_UP),
    Transition(Actor.DRIVER, OrderAction.MARK_DELIVERED, [PICKED_UP], OrderStatus.DELIVERED),
    Transition(Actor.DRIVER, OrderAction.CANCEL, [PICKED_UP], OrderStatus.CANCELLED),
    Transition(Actor.ADMIN, OrderAction.MARK_DELIVERED, [PICKED_UP], OrderStatus.DELIVERED),
    Transition(Actor.ADMIN, OrderAction.CANCEL, ACTIVE_STATUSES, OrderStatus.CANCELLED),
    Transition(Actor.SYSTEM, OrderAction.CANCEL, [PLACED], OrderStatus.CANCELLED),
)


def list_open_transitions(order: Order, actor: Actor, now: datetime) -> list[Transition]:
    # The deadline holds even while the worker that cancels the order is stopped.
    if actor is Actor.RESTAURANT and order.status is PLACED and now >= order.accept_deadline_at:
        return []
    return [
        transition
        for transition in TRANSITIONS
        if transition.actor is actor
        and order.status in transition.sources
        and order.mode in transition.modes
    ]


def select_actor_or_raise(
    order: Order, actors: Sequence[Actor], target: OrderStatus, now: datetime
) -> Actor:
    """Return the first of `actors` that may move `order` to `target`."""
    for actor in actors:
        if any(option.target is target for option in list_open_transitions(order, actor, now)):
            return actor
    to_target = [transition for transition in TRANSITIONS if transition.target is target]
    is_next_status = any(order.status in transition.sources for transition in to_target)
    if is_next_status and not any(transition.actor in actors for transition in to_target):
        raise ApiError(ErrorCode.FORBIDDEN, f"{' or '.join(actors)} cannot set status {target}")
    message = f"order {order.id} cannot go from {order.status} to {target} now"
    raise ApiError(ErrorCode.ORDER_STATE_CONFLICT, message)


def build_history_entry(
    status: OrderStatus, user_id: UUID | None, now: datetime
) -> dict[str, str | None]:
    return {"status": status, "at": now.isoformat(), "userId": str(user_id) if user_id else None}


def has_user_set_status(order: Order, user_id: UUID, status: OrderStatus) -> bool:
    return any(
        entry["status"] == status and entry.get("userId") == str(user_id)
        for entry in order.status_history
    )


def record_status(order: Order, status: OrderStatus, user_id: UUID | None, now: datetime) -> None:
    order.status = status
    order.status_history = [*order.status_history, build_history_entry(status, user_id, now)]
    order.owner_sms_due_at = None
    if status not in ACTIVE_STATUSES:
        order.completed_at = now
