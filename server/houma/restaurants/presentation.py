"""Builds the public responses."""

from collections.abc import Mapping
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from houma.clock import to_local_time
from houma.geometry import Coordinate, calculate_distance_km
from houma.restaurants.eta import ETA_RANGE_MINUTES, calculate_travel_minutes
from houma.restaurants.hours_schemas import DatedSchedule, OpeningInterval
from houma.restaurants.models import Restaurant
from houma.restaurants.opening import get_open_state
from houma.restaurants.photo_urls import PhotoVariant, build_photo_url
from houma.restaurants.schemas import DeliveryEta, MatchedDish, RestaurantDetails, RestaurantSummary
from houma.zones.models import Zone

NEARBY_DISTANCE_KM = 3
DISTANCE_DECIMALS = 3


def estimate_delivery(distance_km: float, radius_km: float, prep_min: int) -> DeliveryEta | None:
    """Return None outside the delivery radius."""
    if distance_km > radius_km:
        return None
    minutes = prep_min + calculate_travel_minutes(distance_km)
    return DeliveryEta(min_minutes=minutes, max_minutes=minutes + ETA_RANGE_MINUTES)


def build_summary(
    row: Row[*tuple[Any, ...]], matched_dishes: Mapping[UUID, MatchedDish]
) -> RestaurantSummary:
    # Unpacking a row of `select_page` takes a tenth of the time of reading its attributes.
    (
        restaurant_id,
        name,
        category_names,
        photo_id,
        pickup_enabled,
        min_order_mad,
        avg_prep_min,
        distance_km,
        delivery_fee_mad,
        radius_km,
    ) = row
    delivery_eta = estimate_delivery(distance_km, radius_km, avg_prep_min)
    return RestaurantSummary(
        id=restaurant_id,
        name=name,
        category_names=category_names,
        thumbnail_url=build_photo_url(photo_id, PhotoVariant.THUMBNAIL),
        cover_url=build_photo_url(photo_id, PhotoVariant.COVER),
        delivery_fee_mad=delivery_fee_mad,
        pickup_enabled=pickup_enabled,
        min_order_mad=min_order_mad,
        avg_prep_min=avg_prep_min,
        delivery_eta=delivery_eta,
        distance_km=round(distance_km, DISTANCE_DECIMALS),
        is_nearby=distance_km <= NEARBY_DISTANCE_KM,
        delivery_available=delivery_eta is not None,
        matched_dish=matched_dishes.get(restaurant_id),
    )


def build_details(
    restaurant: Restaurant, zone: Zone, origin: Coordinate | None, now: datetime
) -> RestaurantDetails:
    distance_km = delivery_eta = None
    if origin is not None:
        distance_km = calculate_distance_km(origin, restaurant.coordinate)
        delivery_eta = estimate_delivery(distance_km, zone.radius_km, restaurant.avg_prep_min)
    schedules = map(DatedSchedule.model_validate, restaurant.dated_schedules)
    today = to_local_time(now).date()
    return RestaurantDetails(
        id=restaurant.id,
        name=restaurant.name,
        category_names=restaurant.category_names,
        thumbnail_url=build_photo_url(restaurant.cover_photo_id, PhotoVariant.THUMBNAIL),
        cover_url=build_photo_url(restaurant.cover_photo_id, PhotoVariant.COVER),
        photo_url=build_photo_url(restaurant.cover_photo_id, PhotoVariant.LARGE),
        delivery_fee_mad=zone.delivery_fee_mad,
        pickup_enabled=restaurant.pickup_enabled,
        min_order_mad=restaurant.min_order_mad,
        avg_prep_min=restaurant.avg_prep_min,
        address_text=restaurant.address_text,
        lat=restaurant.lat,
        lng=restaurant.lng,
        open_state=get_open_state(restaurant, now),
        hours=[OpeningInterval.model_validate(interval) for interval in restaurant.hours],
        dated_schedules=[schedule for schedule in schedules if schedule.end_date >= today],
        distance_km=None if distance_km is None else round(distance_km, DISTANCE_DECIMALS),
        delivery_available=None if origin is None else delivery_eta is not None,
        delivery_eta=delivery_eta,
    )
