import pytest

from tests.factories import create_item, create_member, create_restaurant
from tests.restaurants.requests import (
    get_my_restaurant,
    get_open_state,
    list_names,
    patch_settings,
    send_as_owner,
)


def test_update_changes_only_the_given_fields(client):
    restaurant = create_restaurant(avg_prep_min=25)
    before = get_my_restaurant(client, restaurant.owner)["restaurant"]

    patch_settings(client, restaurant, minOrderMad=39.5, pickupEnabled=False, phone="0661000000")

    changes = {"minOrderMad": 39.5, "pickupEnabled": False, "phone": "+212661000000"}
    assert get_my_restaurant(client, restaurant.owner)["restaurant"] == before | changes


@pytest.mark.parametrize(
    "changes",
    [{"minOrderMad": -1}, {"minOrderMad": 12.505}, {"minOrderMad": 1001}, {"avgPrepMin": 4}],
)
def test_value_out_of_range_is_refused(client, changes):
    assert patch_settings(client, create_restaurant(), **changes).json()["code"] == "invalid_input"


def test_invalid_phone_has_its_own_code(client):
    assert patch_settings(client, create_restaurant(), phone="12").json()["code"] == "invalid_phone"


def test_restaurant_opens_only_with_a_menu(client):
    restaurant = create_restaurant(is_open=False)
    assert patch_settings(client, restaurant, isOpen=True).json()["code"] == "restaurant_not_ready"

    create_item(restaurant)
    patch_settings(client, restaurant, isOpen=True)

    assert list_names(client) == [restaurant.name]


def test_reopening_clears_the_automatic_closure(client):
    restaurant = create_restaurant(is_open=False, consecutive_timeout_count=2)
    create_item(restaurant)
    assert get_my_restaurant(client, restaurant.owner)["restaurant"]["isAutoClosed"]

    patch_settings(client, restaurant, isOpen=True)

    assert not patch_settings(client, restaurant, isOpen=False).json()["isAutoClosed"]


def test_pause_hides_the_restaurant_until_it_ends(client, clock):
    restaurant = create_restaurant()
    paused = send_as_owner(client, restaurant, "PUT", "pause", {"minutes": 15}).json()

    clock.shift(15 * 60 - 1)
    assert list_names(client) == []
    expected_state = {"status": "paused", "closesAt": None, "opensAt": paused["pausedUntil"]}
    assert get_open_state(client, restaurant) == expected_state

    clock.shift(1)
    assert list_names(client) == [restaurant.name]
    assert get_my_restaurant(client, restaurant.owner)["restaurant"]["pausedUntil"] is None


def test_pause_can_end_early(client):
    restaurant = create_restaurant()
    send_as_owner(client, restaurant, "PUT", "pause", {"minutes": 60})

    send_as_owner(client, restaurant, "DELETE", "pause")

    assert list_names(client) == [restaurant.name]


def test_change_reaches_every_member(client, read_events):
    restaurant = create_restaurant()
    colleague = create_member(restaurant)

    patch_settings(client, restaurant, isOpen=False)

    [event] = read_events("restaurant.updated")
    assert set(event["userIds"]) == {restaurant.owner.id, colleague.id}
