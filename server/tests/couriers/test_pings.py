import json
from datetime import UTC, datetime, timedelta

import pytest

from dev.settings import SERVER_DIRECTORY
from houma.couriers.models import LocationPing
from houma.couriers.pings import delete_expired_pings
from tests.factories import get_point_north
from tests.order_steps import (
    advance_order,
    build_ping,
    get_courier,
    get_minutes_until,
    get_order,
    get_refusal,
    list_rows,
    post_pings,
    read_json,
    set_status,
)

NOON = datetime(2027, 1, 11, 12, tzinfo=UTC)
STOP_COMMAND = {"background_geolocation": [["stop"]]}


@pytest.fixture(autouse=True)
def start_before_noon(clock):
    clock.move_to(NOON - timedelta(minutes=5))


@pytest.fixture
def delivery(client, clock, restaurant, courier, order):
    """An order that was assigned at 11:55. The time is now 12:00."""
    advance_order(client, order, restaurant, "picked_up", courier=courier)
    clock.move_to(NOON)
    return order


def get_position(client, customer, order):
    return get_order(client, customer, order)["courierPosition"]


def test_upload_of_the_native_tracker_is_stored(client, clock, courier, delivery):
    body = json.loads((SERVER_DIRECTORY.parent / "contracts/tracker-upload.json").read_text())
    clock.shift(15)

    response = client.post("/couriers/me/pings", json=body, headers=courier.headers)

    assert read_json(response) == {"background_geolocation": []}
    pings = sorted(list_rows(client, LocationPing), key=lambda ping: ping.at)
    stored = [((ping.at - NOON).total_seconds(), ping.heading) for ping in pings]
    assert stored == [(-1.25, None), (8.75, 41.5)]


def test_newest_fix_of_a_batch_moves_the_pin(client, customer, courier, delivery, read_events):
    post_pings(
        client,
        courier,
        build_ping(0.2, age_seconds=10),
        build_ping(0.7),
        build_ping(0.1, age_seconds=20),
    )

    [event] = read_events("courier.ping")

    assert event["position"]["lat"] == get_point_north(0.7)["lat"]
    assert event["position"] == get_position(client, customer, delivery)


def test_older_fix_moves_neither_the_pin_nor_last_seen(
    client, clock, customer, courier, delivery, read_events
):
    post_pings(client, courier, build_ping(0.7))
    [event] = read_events("courier.ping")
    clock.shift(190)

    post_pings(client, courier, build_ping(0.2, age_seconds=250))

    position = get_position(client, customer, delivery)
    assert position == event["position"]
    assert datetime.fromisoformat(position["receivedAt"]) == NOON
    assert read_events("courier.ping") == []


def test_last_seen_counts_from_the_arrival(client, customer, courier, delivery):
    post_pings(client, courier, build_ping(age_seconds=120))

    assert get_minutes_until(get_position(client, customer, delivery)["receivedAt"]) == 0


def test_repeated_batch_is_stored_once(client, courier, delivery):
    for _ in range(2):
        post_pings(client, courier, build_ping(), build_ping(age_seconds=10))

    assert len(list_rows(client, LocationPing)) == 2


def test_future_time_is_clamped(client, customer, courier, delivery):
    post_pings(client, courier, build_ping(age_seconds=-3600), build_ping(age_seconds=-7200))

    assert [ping.at for ping in list_rows(client, LocationPing)] == [NOON]


def test_fix_from_before_the_assignment_is_dropped(client, customer, courier, delivery):
    response = post_pings(client, courier, build_ping(age_seconds=301))

    assert read_json(response) != STOP_COMMAND
    assert list_rows(client, LocationPing) == []
    assert get_position(client, customer, delivery) is None


def test_batch_after_delivery_stores_nothing_and_stops_the_tracker(
    client, clock, courier, delivery
):
    post_pings(client, courier, build_ping(0.9))
    set_status(client, courier, delivery, "delivered", isCashCollected=True)
    clock.shift(10)

    response = post_pings(client, courier, build_ping(2))

    assert read_json(response) == STOP_COMMAND
    assert len(list_rows(client, LocationPing)) == 1
    assert get_courier(client, courier)["position"] == get_point_north(0.9)


def test_empty_batch_keeps_the_tracker_running(client, courier, delivery):
    assert read_json(post_pings(client, courier)) == {"background_geolocation": []}


@pytest.mark.parametrize(
    ("fields", "ping_count"),
    [
        ({}, 101),
        ({"lat": 91}, 1),
        ({"at": "2027-01-11T12:00"}, 1),
        ({"at": "0001-01-01T00:00Z"}, 1),
    ],
)
def test_invalid_batch_is_refused(client, courier, fields, ping_count):
    response = post_pings(client, courier, *[build_ping(**fields)] * ping_count)

    assert get_refusal(response) == (422, "invalid_input")


def test_expired_token_is_unauthenticated(client, clock, courier):
    clock.shift(timedelta(days=31))

    assert post_pings(client, courier, build_ping()).status_code == 401


def test_pings_are_deleted_a_day_after_completion(client, runtime, clock, courier, delivery):
    post_pings(client, courier, build_ping())
    clock.shift(timedelta(hours=1))
    set_status(client, courier, delivery, "delivered", isCashCollected=True)
    clock.shift(timedelta(hours=24, seconds=-1))
    delete_expired_pings(runtime)
    assert len(list_rows(client, LocationPing)) == 1

    clock.shift(1)
    delete_expired_pings(runtime)

    assert list_rows(client, LocationPing) == []
