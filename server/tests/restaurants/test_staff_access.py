"""A member of one restaurant can neither read nor change another."""

import pytest

from houma.menus import editor_router, photo_router
from houma.restaurants import staff_router, team_router
from houma.restaurants.models import MemberRole, RestaurantInvitation
from tests.factories import ORIGIN, create_item, create_member, create_restaurant, save_row

STAFF_ROUTES = [
    (method, route.path)
    for module in (staff_router, team_router, editor_router, photo_router)
    for route in module.router.routes
    for method in route.methods
    if "{restaurantId}" in route.path
]
NESTED_ROUTES = [route for route in STAFF_ROUTES if route[1].count("{") > 1]


@pytest.fixture
def target_ids(runtime):
    restaurant = create_restaurant()
    item = create_item(restaurant)
    invitation = RestaurantInvitation(
        restaurant_id=restaurant.id, phone="+212611223344", role=MemberRole.STAFF
    )
    return {
        "restaurantId": restaurant.id,
        "categoryId": item.category_id,
        "itemId": item.id,
        "userId": create_member(restaurant).id,
        "invitationId": save_row(invitation).id,
    }


def send_valid_request(client, user, method, path, ids):
    url = path.format(**ids)
    if path.endswith("/photos"):
        return client.post(url, files={"file": b""}, headers=user.headers)
    # The union of every route's required fields.
    body = {
        "name": "Harira",
        "addressText": "Casablanca",
        "phone": "0611223344",
        "minutes": 15,
        "role": "owner",
        "ids": [],
        "priceMad": 12,
        "categoryId": str(ids["categoryId"]),
        **ORIGIN._asdict(),
    }
    return client.request(method, url, json=body, headers=user.headers)


@pytest.mark.parametrize(("method", "path"), STAFF_ROUTES)
def test_another_restaurant_is_not_found(client, target_ids, method, path):
    response = send_valid_request(client, create_restaurant().owner, method, path, target_ids)

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("method", "path"), [*NESTED_ROUTES, ("POST", "/restaurants/{restaurantId}/menu/items")]
)
def test_resource_of_another_restaurant_is_not_found(client, target_ids, method, path):
    restaurant = create_restaurant()
    ids = target_ids | {"restaurantId": restaurant.id}

    assert send_valid_request(client, restaurant.owner, method, path, ids).status_code == 404
