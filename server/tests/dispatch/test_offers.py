from datetime import timedelta

import pytest

from houma.dispatch.models import JobOffer
from houma.users.models import Verification
from tests.factories import create_courier
from tests.order_steps import (
    advance_order,
    answer_offer,
    assign_courier,
    get_courier,
    get_minutes_until,
    get_offer,
    get_refusal,
    list_pushes,
    list_rows,
    place_order,
    read_json,
    run_dispatch,
    set_status,
)

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def ready_order(client, restaurant, order):
    return advance_order(client, order, restaurant, "ready")


def test_dispatch_starts_five_minutes_before_ready(client, clock, restaurant, courier, order):
    set_status(client, restaurant.owner, order, "accepted", prepMin=20)
    clock.shift(timedelta(minutes=14, seconds=59))
    run_dispatch(client)
    assert get_offer(client, courier) is None

    clock.shift(1)
    run_dispatch(client)

    assert get_minutes_until(get_offer(client, courier)["expiresAt"]) == 1


def test_early_ready_starts_dispatch(client, restaurant, courier, order):
    for status in ("accepted", "preparing", "ready"):
        set_status(client, restaurant.owner, order, status, prepMin=60)

    assert assign_courier(client, courier)["id"] == order["id"]


def test_nearest_courier_gets_the_event_and_the_push(client, ready_order, read_events):
    couriers = [create_courier(distance_km=distance_km) for distance_km in (3, -1, 2)]

    run_dispatch(client)

    assert [event["userIds"] for event in read_events("job.offer")] == [[couriers[1].id]]
    assert len(list_pushes(client, couriers[1], "job_offer")) == 1


@pytest.mark.parametrize(
    ("values", "expected_count"),
    [
        ({"distance_km": 7.9}, 1),
        ({"distance_km": 8.1}, 0),
        ({"online": False}, 0),
        ({"verification": Verification.PENDING}, 0),
        ({"is_suspended": True}, 0),
    ],
)
def test_only_an_eligible_courier_gets_an_offer(client, ready_order, values, expected_count):
    create_courier(**values)

    run_dispatch(client)

    assert len(list_rows(client, JobOffer)) == expected_count


def test_courier_is_not_offered_their_own_order(client, restaurant, courier):
    advance_order(client, place_order(client, courier, restaurant), restaurant, "ready")

    run_dispatch(client)

    assert get_offer(client, courier) is None


def test_oldest_order_goes_first_and_a_busy_courier_gets_no_other(
    client, clock, customer, restaurant, courier, order
):
    clock.shift(1)
    advance_order(client, place_order(client, customer, restaurant), restaurant, "ready")
    advance_order(client, order, restaurant, "ready")

    assert assign_courier(client, courier)["id"] == order["id"]
    run_dispatch(client)
    assert get_offer(client, courier) is None


def test_offer_hides_the_street_and_rounds_the_pin(client, customer, courier, ready_order):
    run_dispatch(client)

    offer = get_offer(client, courier)

    assert offer["dropArea"] == {"text": "Maârif, Casablanca", "lat": 33.594, "lng": -7.633}
    assert (offer["pickupDistanceKm"], offer["dropDistanceKm"], offer["feeMad"]) == (0.5, 1, 10)
    assert "Orangers" not in str(offer)
    assert client.get(f"/orders/{offer['orderId']}", headers=courier.headers).status_code == 404


def test_decline_advances_at_once(client, courier, ready_order):
    next_courier = create_courier(distance_km=2)
    run_dispatch(client)

    answer_offer(client, courier, get_offer(client, courier), "decline")

    assert get_offer(client, next_courier)["orderId"] == ready_order["id"]


def test_repeated_expiry_task_makes_one_next_offer(client, clock, ready_order):
    for distance_km in (1, 2, 3):
        create_courier(distance_km=distance_km)
    run_dispatch(client)
    clock.shift(60)

    run_dispatch(client)
    run_dispatch(client)

    assert sorted(offer.state for offer in list_rows(client, JobOffer)) == ["expired", "offered"]


def test_late_acceptance_is_refused_while_the_worker_is_stopped(
    client, clock, courier, ready_order
):
    run_dispatch(client)
    offer = get_offer(client, courier)
    clock.shift(61)

    assert get_refusal(answer_offer(client, courier, offer, "accept")) == (409, "offer_closed")


def test_acceptance_can_be_repeated(client, courier, ready_order):
    run_dispatch(client)
    offer = get_offer(client, courier)

    first, second = (read_json(answer_offer(client, courier, offer, "accept")) for _ in range(2))

    assert first == second
    assert get_courier(client, courier)["activeOrderId"] == ready_order["id"]


@pytest.mark.parametrize("answer", ["accept", "decline"])
def test_offer_of_another_courier_is_not_found(client, courier, ready_order, answer):
    run_dispatch(client)

    response = answer_offer(client, create_courier(), get_offer(client, courier), answer)

    assert response.status_code == 404
