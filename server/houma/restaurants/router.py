"""Routes that need no account."""

from typing import Annotated

from fastapi import APIRouter, Query, Response
from sqlalchemy.orm import joinedload

from houma.clock import get_current_time
from houma.errors import ApiError, ErrorCode, NotFoundError
from houma.geometry import Coordinate
from houma.responses import build_json_response
from houma.restaurants.discovery import find_restaurants
from houma.restaurants.models import Restaurant
from houma.restaurants.parameters import RestaurantId
from houma.restaurants.presentation import build_details
from houma.restaurants.schemas import RestaurantDetails, RestaurantFilter, RestaurantPage
from houma.runtime import AppRuntime
from houma.schemas import Latitude, Longitude

router = APIRouter(prefix="/restaurants", tags=["restaurants"])


@router.get("", response_model=RestaurantPage)
def list_restaurants(
    runtime: AppRuntime, filters: Annotated[RestaurantFilter, Query()]
) -> Response:
    with runtime.open_read_session() as session:
        page = find_restaurants(session.connection(), filters)
    return build_json_response(page)


@router.get("/{restaurantId}")
def get_restaurant(
    runtime: AppRuntime,
    restaurant_id: RestaurantId,
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> RestaurantDetails:
    if (lat is None) != (lng is None):
        raise ApiError(ErrorCode.INVALID_INPUT, "lat and lng must be given together")
    origin = None if lat is None or lng is None else Coordinate(lat, lng)
    with runtime.open_read_session() as session:
        restaurant = session.get(Restaurant, restaurant_id, options=[joinedload(Restaurant.zone)])
        if restaurant is None or not restaurant.is_public or restaurant.zone is None:
            raise NotFoundError("restaurant", restaurant_id)
        return build_details(restaurant, restaurant.zone, origin, get_current_time())
