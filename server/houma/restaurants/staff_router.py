"""Applications and settings."""

from fastapi import APIRouter

from houma.auth.dependencies import CurrentUser
from houma.restaurants.applications import (
    create_application,
    update_application,
    withdraw_application,
)
from houma.restaurants.invitations import list_received_invitations
from houma.restaurants.management import apply_settings, build_managed_restaurant, set_pause
from houma.restaurants.membership import lock_own_restaurant
from houma.restaurants.models import Restaurant, RestaurantMember
from houma.restaurants.parameters import RestaurantId
from houma.restaurants.staff_schemas import (
    ManagedRestaurant,
    MyRestaurant,
    RestaurantApplicationWrite,
    RestaurantPause,
    RestaurantSettingsUpdate,
)
from houma.runtime import AppRuntime

router = APIRouter(tags=["restaurant management"])


@router.get("/users/me/restaurant")
def get_my_restaurant(runtime: AppRuntime, user: CurrentUser) -> MyRestaurant:
    with runtime.open_read_session() as session:
        invitations = list_received_invitations(session, user.id)
        member = session.get(RestaurantMember, user.id)
        if member is None:
            return MyRestaurant(restaurant=None, invitations=invitations)
        restaurant = session.get_one(Restaurant, member.restaurant_id)
        return MyRestaurant(
            restaurant=build_managed_restaurant(session, restaurant, user.id),
            invitations=invitations,
        )


@router.post("/restaurants", status_code=201)
def submit_restaurant_application(
    runtime: AppRuntime, user: CurrentUser, body: RestaurantApplicationWrite
) -> ManagedRestaurant:
    with runtime.begin_transaction() as session:
        restaurant = create_application(session, user.id, body)
        return build_managed_restaurant(session, restaurant, user.id)


@router.put("/restaurants/{restaurantId}/application")
def resubmit_restaurant_application(
    runtime: AppRuntime,
    user: CurrentUser,
    restaurant_id: RestaurantId,
    body: RestaurantApplicationWrite,
) -> ManagedRestaurant:
    with runtime.begin_transaction() as session:
        restaurant = update_application(session, restaurant_id, user.id, body)
        return build_managed_restaurant(session, restaurant, user.id)


@router.delete("/restaurants/{restaurantId}/application", status_code=204)
def withdraw_restaurant_application(
    runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId
) -> None:
    with runtime.begin_transaction() as session:
        withdraw_application(session, restaurant_id, user.id)


@router.patch("/restaurants/{restaurantId}/settings")
def update_restaurant_settings(
    runtime: AppRuntime,
    user: CurrentUser,
    restaurant_id: RestaurantId,
    body: RestaurantSettingsUpdate,
) -> ManagedRestaurant:
    with runtime.begin_transaction() as session:
        restaurant = lock_own_restaurant(session, restaurant_id, user.id)
        apply_settings(session, restaurant, body)
        return build_managed_restaurant(session, restaurant, user.id)


@router.put("/restaurants/{restaurantId}/pause")
def pause_restaurant(
    runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId, body: RestaurantPause
) -> ManagedRestaurant:
    with runtime.begin_transaction() as session:
        restaurant = lock_own_restaurant(session, restaurant_id, user.id)
        set_pause(session, restaurant, body.minutes)
        return build_managed_restaurant(session, restaurant, user.id)


@router.delete("/restaurants/{restaurantId}/pause")
def resume_restaurant(
    runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId
) -> ManagedRestaurant:
    with runtime.begin_transaction() as session:
        restaurant = lock_own_restaurant(session, restaurant_id, user.id)
        set_pause(session, restaurant, None)
        return build_managed_restaurant(session, restaurant, user.id)
