from datetime import timedelta

import pytest

from tests.factories import create_courier
from tests.order_steps import (
    advance_order,
    assign_courier,
    build_ping,
    get_minutes_until,
    get_offer,
    get_order,
    post_action,
    post_pings,
    read_json,
    run_dispatch,
    set_status,
)

pytestmark = pytest.mark.usefixtures("clock")


def test_released_job_goes_to_another_courier(client, restaurant, courier, order):
    other_courier = create_courier(distance_km=3)
    advance_order(client, order, restaurant, "ready", courier=courier)

    assert post_action(client, courier, order, "release").status_code == 204

    assert assign_courier(client, other_courier)["id"] == order["id"]
    assert client.get(f"/orders/{order['id']}", headers=courier.headers).status_code == 404


def test_job_cannot_be_released_after_pickup(client, restaurant, courier, order):
    advance_order(client, order, restaurant, "picked_up", courier=courier)

    assert post_action(client, courier, order, "release").status_code == 409


@pytest.mark.parametrize(
    ("last_distance_km", "silent_seconds", "expected_status_code"),
    [(None, 300, 200), (2, 300, 200), (2, 299, 409), (0.05, 300, 409)],
)
def test_only_a_silent_courier_away_from_the_restaurant_is_replaceable(
    client,
    clock,
    restaurant,
    courier,
    order,
    last_distance_km,
    silent_seconds,
    expected_status_code,
):
    advance_order(client, order, restaurant, "ready", courier=courier)
    if last_distance_km is not None:
        post_pings(client, courier, build_ping(last_distance_km))
    clock.shift(silent_seconds)

    response = post_action(client, restaurant.owner, order, "replace-courier")

    assert response.status_code == expected_status_code


def test_extension_moves_the_eta_and_the_dispatch_time(client, clock, restaurant, courier, order):
    set_status(client, restaurant.owner, order, "accepted", prepMin=20)

    extended = read_json(post_action(client, restaurant.owner, order, "extend"))

    assert get_minutes_until(extended["eta"]["earliestAt"]) == 40
    clock.shift(timedelta(minutes=24, seconds=59))
    run_dispatch(client)
    assert get_offer(client, courier) is None
    clock.shift(1)
    assert assign_courier(client, courier)["id"] == order["id"]


def test_order_released_by_the_only_courier_alerts_the_restaurant(
    client, clock, restaurant, courier, order
):
    advance_order(client, order, restaurant, "ready", courier=courier)
    post_action(client, courier, order, "release")

    clock.shift(60)
    run_dispatch(client)

    allowed_actions = get_order(client, restaurant.owner, order)["allowedActions"]
    assert set(allowed_actions) == {"use_own_driver", "wait_for_courier", "cancel"}


def test_later_round_skips_the_courier_who_released_the_order(
    client, clock, restaurant, courier, order
):
    advance_order(client, order, restaurant, "ready", courier=courier)
    post_action(client, courier, order, "release")
    clock.shift(60)
    run_dispatch(client)
    farther_courier = create_courier(distance_km=3)

    clock.shift(120)

    assert assign_courier(client, farther_courier)["id"] == order["id"]
