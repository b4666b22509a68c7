from uuid import uuid4

import pytest

from tests.factories import create_restaurant, create_zone
from tests.order_steps import get_refusal

ZONE = {"name": "Agdal", "centerLat": 34.0, "centerLng": -6.85, "deliveryFeeMad": 9}


def test_new_zone_has_a_radius_of_six_km(call_admin):
    zone = call_admin("POST", "zones", ZONE).json()

    assert (zone["radiusKm"], zone["restaurantCount"]) == (6, 0)
    assert call_admin("GET", "zones").json()["items"] == [zone]


@pytest.mark.parametrize(
    "change",
    [
        {"deliveryFeeMad": 51},
        {"deliveryFeeMad": -1},
        {"deliveryFeeMad": 9.5},
        {"radiusKm": 0.5},
        {"radiusKm": 16},
        {"name": "  "},
    ],
)
def test_invalid_zone_is_refused(call_admin, change):
    assert call_admin("POST", "zones", ZONE | change).status_code == 422


def test_zones_carry_their_restaurant_counts(call_admin):
    create_zone(name="Agdal")
    zone = create_zone(name="Maârif")
    create_restaurant(zone_id=zone.id)
    create_restaurant(zone_id=zone.id)

    zones = call_admin("GET", "zones").json()["items"]

    assert [zone["restaurantCount"] for zone in zones] == [0, 2]


def test_update_replaces_the_zone(call_admin):
    zone = create_zone()

    call_admin("PUT", f"zones/{zone.id}", ZONE | {"radiusKm": 4})

    (stored_zone,) = call_admin("GET", "zones").json()["items"]
    assert stored_zone == ZONE | {"id": str(zone.id), "radiusKm": 4, "restaurantCount": 0}


def test_zone_with_a_restaurant_cannot_be_deleted(call_admin):
    response = call_admin("DELETE", f"zones/{create_restaurant().zone_id}")

    assert get_refusal(response) == (409, "zone_has_restaurants")


def test_zone_lists_only_its_own_restaurants(call_admin):
    restaurant = create_restaurant()
    create_restaurant(zone=create_zone())

    page = call_admin("GET", f"zones/{restaurant.zone_id}/restaurants").json()

    assert [item["id"] for item in page["items"]] == [str(restaurant.id)]


def test_empty_zone_is_deleted(call_admin):
    assert call_admin("DELETE", f"zones/{create_zone().id}").status_code == 204
    assert call_admin("GET", "zones").json()["items"] == []


def test_unknown_zone_is_404(call_admin):
    assert call_admin("PUT", f"zones/{uuid4()}", ZONE).status_code == 404


def test_customer_cannot_create_a_zone(client, customer):
    assert client.post("/admin/zones", json=ZONE, headers=customer.headers).status_code == 403
