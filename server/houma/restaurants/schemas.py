"""What guests and customers see of a restaurant."""

from typing import Annotated
from uuid import UUID

from pydantic import Field

from houma.orders.models import OrderMode
from houma.pagination import MAX_CURSOR_LENGTH, Page
from houma.restaurants.hours_schemas import DatedSchedule, OpeningInterval
from houma.restaurants.opening import OpenState
from houma.schemas import Amount, ApiModel, Latitude, Longitude, SearchText

MAX_FILTER_IDS = 100


class RestaurantFilter(ApiModel):
    lat: Latitude
    lng: Longitude
    query: SearchText = ""
    mode: OrderMode = OrderMode.DELIVERY
    restaurant_ids: Annotated[list[UUID] | None, Field(max_length=MAX_FILTER_IDS)] = None
    cursor: Annotated[str | None, Field(max_length=MAX_CURSOR_LENGTH)] = None


class DeliveryEta(ApiModel):
    min_minutes: int
    max_minutes: int


class MatchedDish(ApiModel):
    id: UUID
    name: str
    price_mad: Amount


class PublicRestaurant(ApiModel):
    id: UUID
    name: str
    category_names: list[str]
    thumbnail_url: str | None
    cover_url: str | None
    delivery_fee_mad: int
    pickup_enabled: bool
    min_order_mad: Amount
    avg_prep_min: int
    delivery_eta: DeliveryEta | None


class RestaurantSummary(PublicRestaurant):
    distance_km: float
    is_nearby: bool
    delivery_available: bool
    matched_dish: MatchedDish | None


class RestaurantPage(Page[RestaurantSummary]):
    pass


class RestaurantDetails(PublicRestaurant):
    """`distanceKm`, `deliveryAvailable` and `deliveryEta` are null without `lat` and `lng`."""

    address_text: str
    lat: float
    lng: float
    photo_url: str | None
    open_state: OpenState
    hours: list[OpeningInterval]
    dated_schedules: list[DatedSchedule]
    distance_km: float | None
    delivery_available: bool | None
