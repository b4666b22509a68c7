from datetime import timedelta

import pytest

from houma.couriers.models import OfflineReason
from houma.dispatch.availability import put_courier_offline
from houma.dispatch.tasks import expire_courier_positions
from houma.orders.models import Order
from houma.users.models import Verification
from tests.factories import create_courier, get_point_north, load_row
from tests.order_steps import (
    advance_order,
    assign_courier,
    build_ping,
    get_courier,
    get_order,
    get_refusal,
    post_pings,
    read_json,
    run_dispatch,
    set_status,
)

pytestmark = pytest.mark.usefixtures("clock")


def go_online(client, courier):
    return client.post("/couriers/me/online", json=get_point_north(2), headers=courier.headers)


def go_offline(client, courier):
    return read_json(client.post("/couriers/me/offline", headers=courier.headers))["courier"]


def test_going_online_stores_the_position_and_going_offline_erases_it(client):
    courier = create_courier(online=False)

    assert read_json(go_online(client, courier))["courier"]["position"] == get_point_north(2)
    assert go_offline(client, courier)["position"] is None


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"verification": Verification.PENDING}, "courier_not_verified"),
        ({"is_suspended": True}, "courier_suspended"),
    ],
)
def test_ineligible_courier_cannot_go_online(client, values, expected_code):
    courier = create_courier(online=False, **values)

    assert get_refusal(go_online(client, courier)) == (403, expected_code)


@pytest.mark.parametrize("has_accepted", [False, True])
def test_going_offline_before_pickup_passes_the_job_on(
    client, restaurant, courier, order, has_accepted
):
    next_courier = create_courier(distance_km=3)
    advance_order(client, order, restaurant, "ready", courier=courier if has_accepted else None)
    run_dispatch(client)

    assert go_offline(client, courier)["activeOrderId"] is None

    assert assign_courier(client, next_courier)["id"] == order["id"]


def test_going_offline_after_pickup_keeps_the_job_and_stops_the_pings(
    client, restaurant, courier, order
):
    advance_order(client, order, restaurant, "picked_up", courier=courier)

    assert go_offline(client, courier)["activeOrderId"] == order["id"]

    assert load_row(Order, order["id"]).is_courier_offline
    response = post_pings(client, courier, build_ping())
    assert read_json(response) == {"background_geolocation": [["stop"]]}


def test_going_online_again_resumes_the_pings(client, customer, restaurant, courier, order):
    advance_order(client, order, restaurant, "picked_up", courier=courier)
    go_offline(client, courier)

    go_online(client, courier)
    post_pings(client, courier, build_ping())

    assert get_order(client, customer, order)["isLiveTrackingAvailable"]


def test_suspended_courier_finishes_the_delivery_then_goes_offline(
    client, runtime, restaurant, courier, order
):
    advance_order(client, order, restaurant, "ready", courier=courier)
    with runtime.begin_transaction() as session:
        put_courier_offline(session, courier.id, OfflineReason.SUSPENDED).is_suspended = True

    set_status(client, courier, order, "picked_up")
    set_status(client, courier, order, "delivered", isCashCollected=True)

    assert get_courier(client, courier)["offlineReason"] == "suspended"


def test_position_two_hours_old_puts_the_courier_offline(client, runtime, clock, courier):
    updated_courier = create_courier()
    clock.shift(timedelta(hours=2))
    client.put("/couriers/me/position", json=get_point_north(2), headers=updated_courier.headers)

    expire_courier_positions(runtime)

    assert get_courier(client, courier)["offlineReason"] == "position_stale"
    assert get_courier(client, updated_courier)["online"]


def test_offline_courier_stores_no_position(client):
    headers = create_courier(online=False).headers

    response = client.put("/couriers/me/position", json=get_point_north(2), headers=headers)

    assert get_refusal(response) == (409, "courier_offline")
