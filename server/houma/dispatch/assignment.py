"""Gives an order to a driver, and takes it back. Callers hold the order's lock."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from houma.couriers.models import OfflineReason
from houma.couriers.presence import set_offline
from houma.couriers.service import lock_courier, queue_courier_update, set_position
from houma.dispatch.offers import calculate_dispatch_time, schedule_round, stop_dispatch
from houma.errors import NotFoundError
from houma.notifications.pushes import PushType
from houma.orders import texts
from houma.orders.models import DispatchMode, Order
from houma.orders.notifications import queue_driver_push
from houma.realtime.outbox import queue_access_check
from houma.restaurants.models import RestaurantMember


def assign_driver(session: Session, order: Order, driver_id: UUID, now: datetime) -> None:
    stop_dispatch(session, order)
    order.courier_id = driver_id
    order.assigned_at = now
    session.expire(order, ["courier"])


def assign_staff_driver(
    session: Session, order: Order, driver_id: UUID, acting_user_id: UUID, now: datetime
) -> None:
    # The shared lock keeps an owner from removing the member at the same moment.
    member = session.get(RestaurantMember, driver_id, with_for_update={"read": True})
    if member is None or member.restaurant_id != order.restaurant_id:
        raise NotFoundError("member", driver_id)
    if order.courier_id == driver_id:
        return
    unassign_driver(session, order, acting_user_id)
    order.dispatch = DispatchMode.SELF
    assign_driver(session, order, driver_id, now)
    if driver_id != acting_user_id:
        queue_driver_push(session, order, texts.DELIVERY_ASSIGNED, PushType.DELIVERY_ASSIGNED)


def start_platform_dispatch(
    session: Session, order: Order, acting_user_id: UUID | None, now: datetime
) -> None:
    """Look for a platform courier, in place of the current driver if there is one."""
    unassign_driver(session, order, acting_user_id)
    stop_dispatch(session, order)
    order.dispatch = DispatchMode.PLATFORM
    schedule_round(order, calculate_dispatch_time(order, now))


def unassign_driver(session: Session, order: Order, acting_user_id: UUID | None) -> None:
    driver_id = order.courier_id
    if driver_id is None:
        return
    if driver_id != acting_user_id:
        queue_driver_push(session, order, texts.DELIVERY_UNASSIGNED, PushType.ORDER_STATUS)
    end_delivery(session, order)
    order.courier_id = None
    order.assigned_at = None
    session.expire(order, ["courier"])
    queue_access_check(session, driver_id)


def end_delivery(session: Session, order: Order) -> None:
    """Free the driver, and erase their position from the order."""
    if order.courier_id is None:
        return
    if order.dispatch is DispatchMode.PLATFORM:
        free_courier(session, order, order.courier_id)
    order.courier_lat = order.courier_lng = order.courier_heading = None
    order.courier_fix_at = order.courier_seen_at = None
    order.is_courier_offline = False
    queue_courier_update(session, order.courier_id)


def free_courier(session: Session, order: Order, courier_id: UUID) -> None:
    courier = lock_courier(session, courier_id)
    courier.active_order_id = None
    if not courier.online:
        return
    coordinate, fix_at = order.courier_coordinate, order.courier_fix_at
    if courier.is_suspended:
        set_offline(session, courier, OfflineReason.SUSPENDED)
    elif coordinate and fix_at and (courier.last_fix_at is None or fix_at >= courier.last_fix_at):
        set_position(courier, coordinate, fix_at)
