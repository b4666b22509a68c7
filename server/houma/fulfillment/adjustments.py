"""Changes to a locked order that keep its status: its timing, and who delivers it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from houma.clock import get_current_time
from houma.dispatch.assignment import assign_staff_driver, start_platform_dispatch
from houma.dispatch.offers import calculate_dispatch_time
from houma.orders.actions import require_action
from houma.orders.eta import set_ready_due_time
from houma.orders.models import Actor, Order
from houma.orders.notifications import publish_new_version
from houma.orders.transitions import OrderAction

PREP_TIME_EXTENSION = timedelta(minutes=10)


def extend_ready_time(session: Session, order: Order) -> None:
    now = get_current_time()
    require_action(order, Actor.RESTAURANT, OrderAction.EXTEND_PREP_TIME, now)
    set_ready_due_time(order, max(order.ready_due_at or now, now) + PREP_TIME_EXTENSION)
    if order.dispatch_due_at is not None:
        order.dispatch_due_at = calculate_dispatch_time(order, now)
    publish_new_version(session, order, now)


def use_own_driver(session: Session, order: Order, user_id: UUID, driver_id: UUID) -> None:
    now = get_current_time()
    require_action(order, Actor.RESTAURANT, OrderAction.USE_OWN_DRIVER, now)
    assign_staff_driver(session, order, driver_id, user_id, now)
    publish_new_version(session, order, now)


def dismiss_alert(session: Session, order: Order) -> None:
    now = get_current_time()
    require_action(order, Actor.RESTAURANT, OrderAction.WAIT_FOR_COURIER, now)
    order.is_alert_dismissed = True
    publish_new_version(session, order, now)


def restart_dispatch(
    session: Session, order: Order, user_id: UUID, actor: Actor, action: OrderAction
) -> None:
    """Release, replace or reassign the driver, or switch to a platform courier."""
    now = get_current_time()
    require_action(order, actor, action, now)
    start_platform_dispatch(session, order, user_id, now)
    publish_new_version(session, order, now)
