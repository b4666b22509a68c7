"""Going online and offline, with the effects on the courier's offer or delivery."""

from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.orm import Session

from houma.clock import get_current_time
from houma.couriers.models import Courier, OfflineReason
from houma.couriers.presence import set_offline
from houma.couriers.service import lock_courier, queue_courier_update, set_position
from houma.dispatch.answers import close_offer_and_reschedule
from houma.dispatch.assignment import start_platform_dispatch
from houma.dispatch.models import IS_OFFER_OPEN, JobOffer, OfferState
from houma.dispatch.offers import find_open_offer
from houma.errors import ApiError, ErrorCode
from houma.geometry import Coordinate
from houma.orders.access import lock_order
from houma.orders.models import Order, OrderStatus
from houma.orders.notifications import publish_new_version
from houma.users.models import Verification


def find_current_order_id(session: Session, courier_id: UUID) -> UUID | None:
    """Return the order that the courier is delivering or has an open offer for."""
    order_id: UUID | None = session.scalar(
        union_all(
            select(JobOffer.order_id).where(JobOffer.courier_id == courier_id, IS_OFFER_OPEN),
            select(Courier.active_order_id).where(
                Courier.user_id == courier_id, Courier.active_order_id.is_not(None)
            ),
        )
    )
    return order_id


def lock_courier_and_order(session: Session, courier_id: UUID) -> tuple[Courier, Order | None]:
    """The order is locked first, so it can change before the courier is: then start again."""
    while True:
        with session.begin_nested() as savepoint:
            order_id = find_current_order_id(session, courier_id)
            order = lock_order(session, order_id) if order_id else None
            courier = lock_courier(session, courier_id)
            if find_current_order_id(session, courier_id) == order_id:
                return courier, order
            savepoint.rollback()


def put_courier_online(session: Session, courier_id: UUID, coordinate: Coordinate) -> Courier:
    courier, order = lock_courier_and_order(session, courier_id)
    if courier.verification is not Verification.VERIFIED:
        message = f"courier {courier_id} has verification {courier.verification}"
        raise ApiError(ErrorCode.COURIER_NOT_VERIFIED, message)
    if courier.is_suspended and courier.active_order_id is None:
        raise ApiError(ErrorCode.COURIER_SUSPENDED, f"courier {courier_id} is suspended")
    now = get_current_time()
    courier.online = True
    courier.offline_reason = None
    courier.consecutive_expiry_count = 0
    set_position(courier, coordinate, now)
    queue_courier_update(session, courier_id)
    if order is not None and order.is_courier_offline:
        order.is_courier_offline = False
        publish_new_version(session, order, now)
    return courier


def put_courier_offline(
    session: Session, courier_id: UUID, reason: OfflineReason | None = None
) -> Courier:
    """Decline the open offer, release a job before pickup, or flag it after pickup.

    A suspended courier finishes the delivery first, and goes offline when it ends.
    """
    courier, order = lock_courier_and_order(session, courier_id)
    if not courier.online or (reason is OfflineReason.SUSPENDED and courier.active_order_id):
        return courier
    set_offline(session, courier, reason)
    if order is None:
        return courier
    now = get_current_time()
    if offer := find_open_offer(session, courier_id=courier_id):
        close_offer_and_reschedule(session, order, offer, OfferState.DECLINED, now)
        return courier
    if order.status is OrderStatus.PICKED_UP:
        order.is_courier_offline = True
    else:
        start_platform_dispatch(session, order, courier_id, now)
    publish_new_version(session, order, now)
    return courier
