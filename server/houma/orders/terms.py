"""Whether a restaurant takes an order now, and at which fee."""

from datetime import datetime
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.orm import Session

from houma.addresses.models import Address
from houma.errors import ApiError, ErrorCode, NotFoundError
from houma.geometry import Coordinate, calculate_distance_km
from houma.orders.models import OrderMode
from houma.orders.placement_schemas import (
    BelowMinimumOrderDetails,
    OrderCreate,
    OutsideDeliveryAreaDetails,
)
from houma.orders.snapshots import AddressSnapshot
from houma.restaurants.models import Restaurant
from houma.restaurants.opening import is_restaurant_open
from houma.zones.models import Zone

SELECT_RESTAURANT_AND_ADDRESS = (
    select(Restaurant, Zone, Address)
    .join(Restaurant.zone)
    .outerjoin(
        Address,
        and_(Address.id == bindparam("address_id"), Address.user_id == bindparam("customer_id")),
    )
    .where(Restaurant.id == bindparam("restaurant_id"))
)


class DeliveryTerms(NamedTuple):
    fee_mad: Decimal
    address_snapshot: dict[str, object] | None
    distance_km: float | None


def load_restaurant_and_terms(
    session: Session, customer_id: UUID, request: OrderCreate, now: datetime
) -> tuple[Restaurant, DeliveryTerms]:
    parameters = {
        "restaurant_id": request.restaurant_id,
        "address_id": request.address_id,
        "customer_id": customer_id,
    }
    row = session.execute(SELECT_RESTAURANT_AND_ADDRESS, parameters).first()
    if row is None:
        raise NotFoundError("restaurant", request.restaurant_id)
    restaurant, zone, address = row
    if not is_restaurant_open(restaurant, now):
        raise ApiError(ErrorCode.RESTAURANT_CLOSED, f"restaurant {restaurant.id} is closed")

    if request.mode is OrderMode.PICKUP:
        if not restaurant.pickup_enabled:
            message = f"restaurant {restaurant.id} has pickupEnabled false"
            raise ApiError(ErrorCode.PICKUP_UNAVAILABLE, message)
        return restaurant, DeliveryTerms(Decimal(0), None, None)

    if address is None:
        raise NotFoundError("address", request.address_id)
    distance_km = calculate_distance_km(restaurant.coordinate, Coordinate(address.lat, address.lng))
    if distance_km > zone.radius_km:
        raise ApiError(
            ErrorCode.OUTSIDE_DELIVERY_AREA,
            f"distance must be at most {zone.radius_km} km, got {distance_km:.2f}",
            details=OutsideDeliveryAreaDetails(pickup_enabled=restaurant.pickup_enabled),
        )
    snapshot = AddressSnapshot.model_validate(address).model_dump(mode="json")
    return restaurant, DeliveryTerms(Decimal(zone.delivery_fee_mad), snapshot, distance_km)


def check_minimum_order(restaurant: Restaurant, subtotal_mad: Decimal) -> None:
    if subtotal_mad < restaurant.min_order_mad:
        raise ApiError(
            ErrorCode.BELOW_MINIMUM_ORDER,
            f"subtotalMad must be at least {restaurant.min_order_mad}, got {subtotal_mad}",
            details=BelowMinimumOrderDetails(
                min_order_mad=restaurant.min_order_mad, subtotal_mad=subtotal_mad
            ),
        )
