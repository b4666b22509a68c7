"""Walks openapi.json: a member of one restaurant can neither read nor change another."""

import pytest

from houma.restaurants.models import MemberRole, RestaurantInvitation
from tests.cash.support import add_key, create_past_order
from tests.factories import ORIGIN, create_item, create_member, create_restaurant, save_row
from tests.order_steps import get_refusal
from tests.test_route_access import PUBLIC_ROUTES, ROUTES

STAFF_ROUTES = sorted(
    route
    for route in ROUTES - PUBLIC_ROUTES
    if route.split()[1].startswith(("/restaurants/{", "/orders/{", "/invitations/{"))
)
NESTED_ROUTES = [
    *(route for route in STAFF_ROUTES if route.count("{") > 1 and "{courierId}" not in route),
    "POST /restaurants/{restaurantId}/menu/items",
]


@pytest.fixture
def target_ids(restaurant, order, courier):
    item = create_item(restaurant)
    invitation = RestaurantInvitation(
        restaurant_id=restaurant.id, phone="+212611223344", role=MemberRole.STAFF
    )
    create_past_order(restaurant, courier)
    return {
        "restaurantId": restaurant.id,
        "categoryId": item.category_id,
        "itemId": item.id,
        "userId": create_member(restaurant).id,
        "invitationId": save_row(invitation).id,
        "orderId": order["id"],
        "courierId": courier.id,
    }


def send_valid_request(client, user, route, ids):
    method, url = route.format(**ids).split()
    if url.endswith("/photos"):
        return client.post(url, files={"file": b""}, headers=user.headers)
    # The union of every route's required fields.
    body = {
        "name": "Harira",
        "addressText": "Casablanca",
        "phone": "0611223344",
        "minutes": 15,
        "role": "owner",
        "ids": [],
        "orderIds": [],
        "priceMad": 12,
        "amountMad": 1,
        "status": "accepted",
        "dispatch": "self",
        **{name: str(ids[name]) for name in ("categoryId", "orderId", "courierId")},
        **ORIGIN._asdict(),
    }
    return client.request(method, url, json=body, headers=add_key(user))


@pytest.mark.parametrize("route", STAFF_ROUTES)
def test_another_restaurant_is_not_found(client, target_ids, route):
    response = send_valid_request(client, create_restaurant().owner, route, target_ids)

    assert get_refusal(response) == (404, "not_found")


@pytest.mark.parametrize("route", NESTED_ROUTES)
def test_resource_of_another_restaurant_is_not_found(client, target_ids, route):
    restaurant = create_restaurant()
    ids = target_ids | {"restaurantId": restaurant.id}

    assert send_valid_request(client, restaurant.owner, route, ids).status_code == 404
