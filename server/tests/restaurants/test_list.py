import math
import random

import pytest

from houma.restaurants.menu_summary import refresh_menu_summary
from houma.restaurants.models import Restaurant
from houma.users.models import Verification
from tests.factories import (
    ALL_DAY_HOURS,
    ORIGIN,
    create_category,
    create_item,
    create_restaurant,
    create_zone,
    get_point_north,
)
from tests.restaurants.requests import get_page, list_all_ids, list_names

HIDDEN_STATES = [
    {"verification": Verification.PENDING},
    {"verification": Verification.REJECTED},
    {"is_suspended": True},
]


def create_restaurants_at(runtime, points):
    values = {
        "name": "Snack",
        "address_text": "Casablanca",
        "phone": "+212522000000",
        "zone_id": create_zone().id,
        "verification": Verification.VERIFIED,
        "is_open": True,
        "hours": ALL_DAY_HOURS,
    }
    restaurants = [Restaurant(lat=lat, lng=lng, **values) for lat, lng in points]
    with runtime.begin_transaction() as session:
        session.add_all(restaurants)
        session.flush()
        for restaurant in restaurants:
            refresh_menu_summary(session, restaurant)
    return restaurants


def calculate_haversine_km(origin, destination):
    lat1, lng1, lat2, lng2 = map(math.radians, (*origin, *destination))
    haversine = (
        math.sin((lat2 - lat1) / 2) ** 2
        + math.cos(lat1) * math.cos(lat2) * math.sin((lng2 - lng1) / 2) ** 2
    )
    return 2 * 6371.0088 * math.asin(math.sqrt(haversine))


@pytest.mark.parametrize("filters", [{}, {"query": "snack"}])
def test_pages_equal_haversine_order_up_to_15_km(client, runtime, filters):
    generator = random.Random(1)

    def draw_point():
        return tuple(degrees + generator.uniform(-0.15, 0.15) for degrees in ORIGIN)

    restaurants = create_restaurants_at(runtime, [draw_point() for _ in range(150)])

    for lat, lng in [draw_point() for _ in range(5)]:
        entries = sorted(
            (calculate_haversine_km((lat, lng), row.coordinate), str(row.id)) for row in restaurants
        )
        expected_ids = [row_id for distance_km, row_id in entries if distance_km <= 15]
        assert list_all_ids(client, lat=lat, lng=lng, **filters) == expected_ids


def test_restaurants_at_one_address_span_pages_without_loss(client, runtime):
    restaurants = create_restaurants_at(runtime, [ORIGIN] * 45)

    assert list_all_ids(client) == sorted(str(restaurant.id) for restaurant in restaurants)


@pytest.mark.parametrize("values", [*HIDDEN_STATES, {"is_open": False}, {"hours": []}])
def test_only_verified_and_open_restaurants_are_listed(client, values):
    create_restaurant(**values)

    assert list_names(client) == []


def test_row_carries_the_fee_the_distance_and_the_eta(client):
    create_restaurant(delivery_fee_mad=12, avg_prep_min=20, **get_point_north(2.5))

    [row] = get_page(client)["items"]

    assert (row["deliveryFeeMad"], row["distanceKm"], row["isNearby"]) == (12, 2.5, True)
    assert row["deliveryEta"] == {"minMinutes": 36, "maxMinutes": 46}


def test_restaurant_beyond_its_radius_is_listed_only_for_pickup(client):
    create_restaurant(name="Pickup", radius_km=6, **get_point_north(6.1))
    create_restaurant(name="No pickup", radius_km=6, pickup_enabled=False, **get_point_north(6.1))

    [row] = get_page(client)["items"]

    assert (row["name"], row["deliveryAvailable"], row["deliveryEta"]) == ("Pickup", False, None)


def test_pickup_mode_hides_restaurants_without_pickup(client):
    create_restaurant(name="No pickup", pickup_enabled=False)

    assert list_names(client, mode="delivery") == ["No pickup"]
    assert list_names(client, mode="pickup") == []


def test_ids_filter_without_reordering(client):
    near, _, far = (create_restaurant(name=f"{km} km", **get_point_north(km)) for km in (1, 2, 3))

    assert list_names(client, restaurantIds=[far.id, near.id]) == ["1 km", "3 km"]


def test_row_names_the_first_three_categories_that_have_items(client):
    restaurant = create_restaurant()
    create_category(restaurant, name="Vide", sort=0)
    for sort, name in [(4, "Jus"), (1, "Tajines"), (3, "Couscous"), (2, "Soupes")]:
        create_item(restaurant, category_id=create_category(restaurant, name=name, sort=sort).id)

    assert get_page(client)["items"][0]["categoryNames"] == ["Tajines", "Soupes", "Couscous"]


@pytest.mark.parametrize("parameters", [{"lat": 91}, {"lng": "nan"}, {"cursor": "é"}])
def test_invalid_parameter_is_refused(client, parameters):
    response = client.get("/restaurants", params=ORIGIN._asdict() | parameters)

    assert response.json()["code"] == "invalid_input"


def test_details_give_the_distance_only_with_an_origin(client):
    path = f"/restaurants/{create_restaurant(**get_point_north(7)).id}"

    located = client.get(path, params=ORIGIN._asdict()).json()
    unlocated = client.get(path).json()

    assert (located["distanceKm"], located["deliveryAvailable"]) == (7, False)
    assert (unlocated["distanceKm"], unlocated["deliveryAvailable"]) == (None, None)


@pytest.mark.parametrize("values", HIDDEN_STATES)
@pytest.mark.parametrize("suffix", ["", "/menu"])
def test_hidden_restaurant_is_not_found(client, values, suffix):
    assert client.get(f"/restaurants/{create_restaurant(**values).id}{suffix}").status_code == 404
