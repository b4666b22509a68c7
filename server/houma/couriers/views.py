from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from houma.clock import get_current_time
from houma.couriers.models import Courier
from houma.couriers.schemas import CourierRead, CourierState, JobOfferRead, Position
from houma.dispatch.models import IS_OFFER_OPEN, JobOffer
from houma.geometry import calculate_distance_km
from houma.orders.models import Order, OrderStatus
from houma.orders.views import DISTANCE_DECIMAL_PLACES, build_drop_area, build_order_restaurant


def build_courier_state(session: Session, courier: Courier | None) -> CourierState:
    if courier is None:
        return CourierState(courier=None)
    coordinate = courier.coordinate
    return CourierState(
        courier=CourierRead(
            vehicle_type=courier.vehicle_type,
            city=courier.city,
            verification=courier.verification,
            rejection_reason=courier.rejection_reason,
            is_suspended=courier.is_suspended,
            suspension_reason=courier.suspension_reason,
            online=courier.online,
            offline_reason=courier.offline_reason,
            position=Position(lat=coordinate.lat, lng=coordinate.lng) if coordinate else None,
            last_fix_at=courier.last_fix_at,
            offer=build_open_offer(session, courier),
            active_order_id=courier.active_order_id,
        )
    )


def build_open_offer(session: Session, courier: Courier) -> JobOfferRead | None:
    if courier.coordinate is None:
        return None
    row = session.execute(
        select(JobOffer, Order)
        .join(Order)
        .options(joinedload(Order.restaurant))
        .where(JobOffer.courier_id == courier.user_id, IS_OFFER_OPEN)
        .where(JobOffer.expires_at > get_current_time())
    ).first()
    if row is None:
        return None
    offer, order = row
    pickup_distance_km = calculate_distance_km(courier.coordinate, order.restaurant.coordinate)
    return JobOfferRead(
        id=offer.id,
        order_id=order.id,
        created_at=offer.created_at,
        expires_at=offer.expires_at,
        restaurant=build_order_restaurant(order, has_phone=False),
        drop_area=build_drop_area(order),
        ready_due_at=order.ready_due_at,
        is_ready=order.status is OrderStatus.READY,
        pickup_distance_km=round(pickup_distance_km, DISTANCE_DECIMAL_PLACES),
        drop_distance_km=round(order.distance_km or 0, DISTANCE_DECIMAL_PLACES),
        fee_mad=order.delivery_fee_mad,
        total_mad=order.total_mad,
        cash_change_for_mad=order.cash_change_for_mad,
    )
