"""Offers an order to one courier after another. Callers hold the order's lock."""

from datetime import datetime, timedelta

from sqlalchemy import Float, bindparam, exists, func, or_, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from houma.couriers.models import Courier
from houma.couriers.service import queue_courier_update
from houma.dispatch.models import IS_OFFER_OPEN, JobOffer, OfferState
from houma.geometry import to_cartesian
from houma.notifications.pushes import PushType
from houma.orders import texts
from houma.orders.models import Order, OrderStatus
from houma.orders.notifications import publish_new_version, queue_order_push, queue_staff_push
from houma.realtime.events import JobOfferEvent
from houma.realtime.outbox import queue_event
from houma.users.models import Role, Verification

DISPATCH_LEAD_TIME = timedelta(minutes=5)
OFFER_TIMEOUT = timedelta(seconds=60)
NO_CANDIDATE_TIMEOUT = timedelta(seconds=60)
ROUND_INTERVAL = timedelta(minutes=2)
MAX_POSITION_AGE = timedelta(hours=2)
MAX_OFFERS_PER_ROUND = 5
CANDIDATE_RADIUS_KM = 8
CUBE_DIMENSION_COUNT = 3

ORIGIN = func.cube(bindparam("origin", type_=ARRAY(Float)).cast(ARRAY(Float)))
DISTANCE_KM = Courier.position.op("<->", return_type=Float)(ORIGIN)
SELECT_NEAREST_CANDIDATE = (
    select(Courier)
    .where(
        Courier.online,
        # The box lets the index stop early where no courier is near.
        Courier.position.bool_op("<@")(
            func.cube_enlarge(ORIGIN, CANDIDATE_RADIUS_KM, CUBE_DIMENSION_COUNT)
        ),
        DISTANCE_KM <= CANDIDATE_RADIUS_KM,
        Courier.verification == Verification.VERIFIED,
        ~Courier.is_suspended,
        Courier.last_fix_at > bindparam("oldest_fix_at"),
        Courier.user_id != bindparam("customer_id"),
        Courier.active_order_id.is_(None),
        # A courier can also be delivering for the restaurant where they work.
        ~exists().where(Order.courier_id == Courier.user_id, Order.completed_at.is_(None)),
        ~exists().where(JobOffer.courier_id == Courier.user_id, IS_OFFER_OPEN),
        # An accepted offer means that the courier released this order or was replaced.
        ~exists().where(
            JobOffer.courier_id == Courier.user_id,
            JobOffer.order_id == bindparam("order_id"),
            or_(
                JobOffer.dispatch_round == bindparam("dispatch_round"),
                JobOffer.state == OfferState.ACCEPTED,
            ),
        ),
    )
    .order_by(DISTANCE_KM)
    .limit(1)
    .with_for_update(key_share=True, skip_locked=True)
)


def find_open_offer(session: Session, **columns: object) -> JobOffer | None:
    return session.scalar(select(JobOffer).filter_by(**columns).where(IS_OFFER_OPEN))


def calculate_dispatch_time(order: Order, now: datetime) -> datetime:
    if order.status is OrderStatus.READY or order.ready_due_at is None:
        return now
    return max(order.ready_due_at - DISPATCH_LEAD_TIME, now)


def schedule_round(order: Order, due_at: datetime) -> None:
    order.dispatch_round += 1
    order.dispatch_due_at = due_at


def close_offer(session: Session, offer: JobOffer, state: OfferState) -> None:
    offer.state = state
    queue_courier_update(session, offer.courier_id)


def stop_dispatch(session: Session, order: Order) -> None:
    if offer := find_open_offer(session, order_id=order.id):
        close_offer(session, offer, OfferState.EXPIRED)
    order.dispatch_due_at = None
    order.no_courier_alert_at = None


def advance_dispatch(session: Session, order: Order, now: datetime) -> None:
    """Make the next offer if one is due, or end the round with an alert."""
    due_at = order.dispatch_due_at
    if due_at is None or due_at > now:
        return
    offer_count = session.scalar(
        select(func.count())
        .select_from(JobOffer)
        .filter_by(order_id=order.id, dispatch_round=order.dispatch_round)
    )
    if offer_count == MAX_OFFERS_PER_ROUND:
        alert_restaurant(session, order, now)
    elif courier := lock_nearest_candidate(session, order, now):
        create_offer(session, order, courier, now)
    elif now - due_at >= NO_CANDIDATE_TIMEOUT:
        alert_restaurant(session, order, now)


def lock_nearest_candidate(session: Session, order: Order, now: datetime) -> Courier | None:
    parameters = {
        "origin": list(to_cartesian(order.restaurant.coordinate)),
        "oldest_fix_at": now - MAX_POSITION_AGE,
        "customer_id": order.customer_id,
        "order_id": order.id,
        "dispatch_round": order.dispatch_round,
    }
    while courier := session.scalar(SELECT_NEAREST_CANDIDATE, parameters):
        # The statement's snapshot misses an offer committed just before it took the lock.
        if find_open_offer(session, courier_id=courier.user_id) is None:
            return courier
    return None


def create_offer(session: Session, order: Order, courier: Courier, now: datetime) -> None:
    offer = JobOffer(
        order_id=order.id,
        courier_id=courier.user_id,
        dispatch_round=order.dispatch_round,
        created_at=now,
        expires_at=now + OFFER_TIMEOUT,
    )
    session.add(offer)
    order.dispatch_due_at = None
    session.flush()
    user_ids = [courier.user_id]
    queue_event(session, JobOfferEvent(offer_id=offer.id, order_id=order.id), user_ids=user_ids)
    queue_order_push(session, order, texts.JOB_OFFER, PushType.JOB_OFFER, Role.COURIER, user_ids)


def alert_restaurant(session: Session, order: Order, now: datetime) -> None:
    order.no_courier_alert_at = now
    order.is_alert_dismissed = False
    schedule_round(order, now + ROUND_INTERVAL)
    publish_new_version(session, order, now)
    queue_staff_push(session, order, texts.NO_COURIER, PushType.NO_COURIER)
