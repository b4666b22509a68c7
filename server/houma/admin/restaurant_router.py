from fastapi import APIRouter

from houma.admin import restaurants
from houma.admin.parameters import ZoneId
from houma.admin.review import Decision
from houma.admin.schemas import (
    AdminReason,
    AdminRestaurantPage,
    AdminRestaurantRead,
    PinUpdate,
    ZoneAssignment,
)
from houma.auth.dependencies import CurrentAdmin
from houma.pagination import CursorParameter
from houma.restaurants.models import Restaurant
from houma.restaurants.parameters import RestaurantId
from houma.runtime import AppRuntime
from houma.users.models import Verification

router = APIRouter()


@router.get("/applications/restaurants")
def list_restaurant_applications(
    runtime: AppRuntime, cursor: CursorParameter = None
) -> AdminRestaurantPage:
    with runtime.open_read_session() as session:
        is_pending = Restaurant.verification == Verification.PENDING
        return restaurants.list_restaurants(session, is_pending, cursor)


@router.get("/zones/{zoneId}/restaurants")
def list_zone_restaurants(
    runtime: AppRuntime, zone_id: ZoneId, cursor: CursorParameter = None
) -> AdminRestaurantPage:
    with runtime.open_read_session() as session:
        return restaurants.list_restaurants(session, Restaurant.zone_id == zone_id, cursor)


@router.get("/restaurants/{restaurantId}")
def get_admin_restaurant(runtime: AppRuntime, restaurant_id: RestaurantId) -> AdminRestaurantRead:
    with runtime.open_read_session() as session:
        restaurant = restaurants.get_restaurant_or_raise(session, restaurant_id)
        return restaurants.build_restaurant_responses(session, [restaurant])[0]


@router.post("/restaurants/{restaurantId}/approve", status_code=204)
def approve_restaurant(
    runtime: AppRuntime, admin: CurrentAdmin, restaurant_id: RestaurantId, body: ZoneAssignment
) -> None:
    with runtime.begin_transaction() as session:
        restaurants.review_restaurant(
            session, admin, restaurant_id, Decision.APPROVE, zone_id=body.zone_id
        )


@router.post("/restaurants/{restaurantId}/reject", status_code=204)
def reject_restaurant(
    runtime: AppRuntime, admin: CurrentAdmin, restaurant_id: RestaurantId, body: AdminReason
) -> None:
    with runtime.begin_transaction() as session:
        restaurants.review_restaurant(
            session, admin, restaurant_id, Decision.REJECT, reason=body.reason
        )


@router.post("/restaurants/{restaurantId}/suspend", status_code=204)
def suspend_restaurant(
    runtime: AppRuntime, admin: CurrentAdmin, restaurant_id: RestaurantId, body: AdminReason
) -> None:
    with runtime.begin_transaction() as session:
        restaurants.review_restaurant(
            session, admin, restaurant_id, Decision.SUSPEND, reason=body.reason
        )


@router.post("/restaurants/{restaurantId}/restore", status_code=204)
def restore_restaurant(
    runtime: AppRuntime, admin: CurrentAdmin, restaurant_id: RestaurantId
) -> None:
    with runtime.begin_transaction() as session:
        restaurants.review_restaurant(session, admin, restaurant_id, Decision.RESTORE)


@router.put("/restaurants/{restaurantId}/pin", status_code=204)
def move_restaurant_pin(
    runtime: AppRuntime, admin: CurrentAdmin, restaurant_id: RestaurantId, body: PinUpdate
) -> None:
    with runtime.begin_transaction() as session:
        restaurants.move_pin(session, admin, restaurant_id, body)


@router.put("/restaurants/{restaurantId}/zone", status_code=204)
def change_restaurant_zone(
    runtime: AppRuntime, admin: CurrentAdmin, restaurant_id: RestaurantId, body: ZoneAssignment
) -> None:
    with runtime.begin_transaction() as session:
        restaurants.assign_zone(session, admin, restaurant_id, body.zone_id)
