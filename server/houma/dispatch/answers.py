"""The three ends of an offer: accepted, declined, or expired."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from houma.clock import get_current_time
from houma.couriers.models import Courier, OfflineReason
from houma.couriers.presence import set_offline
from houma.couriers.service import lock_courier
from houma.dispatch.assignment import assign_driver
from houma.dispatch.models import JobOffer, OfferState
from houma.dispatch.offers import (
    advance_dispatch,
    calculate_dispatch_time,
    close_offer,
    find_open_offer,
)
from houma.errors import ApiError, ErrorCode, NotFoundError
from houma.orders.access import lock_order
from houma.orders.models import Order
from houma.orders.notifications import publish_new_version

MAX_CONSECUTIVE_EXPIRY_COUNT = 2


def lock_own_offer(session: Session, offer_id: UUID, courier_id: UUID) -> tuple[JobOffer, Order]:
    """An offer changes only under its order's lock, so it needs none of its own."""
    offer = session.get(JobOffer, offer_id)
    if offer is None or offer.courier_id != courier_id:
        raise NotFoundError("offer", offer_id)
    order = lock_order(session, offer.order_id)
    session.refresh(offer)
    return offer, order


def accept_offer(session: Session, offer_id: UUID, courier_id: UUID) -> Order:
    offer, order = lock_own_offer(session, offer_id, courier_id)
    if offer.state is OfferState.ACCEPTED and order.courier_id == courier_id:
        return order
    now = get_current_time()
    if offer.state is not OfferState.OFFERED or now >= offer.expires_at:
        raise ApiError(ErrorCode.OFFER_CLOSED, f"offer {offer_id} is no longer open")
    courier = lock_courier(session, courier_id)
    courier.active_order_id = order.id
    courier.consecutive_expiry_count = 0
    close_offer(session, offer, OfferState.ACCEPTED)
    assign_driver(session, order, courier_id, now)
    publish_new_version(session, order, now)
    return order


def decline_offer(session: Session, offer_id: UUID, courier_id: UUID) -> Courier:
    """Declining an offer that is already closed changes nothing."""
    offer, order = lock_own_offer(session, offer_id, courier_id)
    courier = lock_courier(session, courier_id)
    if offer.state is OfferState.OFFERED:
        now = get_current_time()
        courier.consecutive_expiry_count = 0
        close_offer_and_reschedule(session, order, offer, OfferState.DECLINED, now)
        advance_dispatch(session, order, now)
    return courier


def expire_offer(session: Session, order: Order, now: datetime) -> None:
    offer = find_open_offer(session, order_id=order.id)
    if offer is None or offer.expires_at > now:
        return
    courier = lock_courier(session, offer.courier_id)
    close_offer_and_reschedule(session, order, offer, OfferState.EXPIRED, now)
    courier.consecutive_expiry_count += 1
    if courier.consecutive_expiry_count >= MAX_CONSECUTIVE_EXPIRY_COUNT:
        set_offline(session, courier, OfflineReason.OFFERS_EXPIRED)


def close_offer_and_reschedule(
    session: Session, order: Order, offer: JobOffer, state: OfferState, now: datetime
) -> None:
    close_offer(session, offer, state)
    # Later than `now` only if staff extended the preparation time while the offer was open.
    order.dispatch_due_at = calculate_dispatch_time(order, now)
