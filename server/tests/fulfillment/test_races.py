"""Each race runs in both orders on two real transactions. The first commit wins."""

from uuid import UUID

import pytest

from houma.clock import get_current_time
from houma.couriers.models import LocationPing
from houma.couriers.pings import record_pings
from houma.couriers.schemas import PingBatch
from houma.dispatch.answers import accept_offer, expire_offer
from houma.dispatch.models import JobOffer
from houma.dispatch.offers import OFFER_TIMEOUT, advance_dispatch
from houma.fulfillment.adjustments import use_own_driver
from houma.fulfillment.schemas import OrderStatusUpdate
from houma.fulfillment.status import change_status
from houma.fulfillment.tasks import cancel_unanswered_orders, time_out_order
from houma.orders.access import lock_order
from houma.orders.models import Actor
from tests.factories import create_courier, create_restaurant, get_point_north
from tests.order_steps import (
    advance_order,
    answer_offer,
    build_ping,
    get_courier,
    get_offer,
    get_order,
    get_refusal,
    list_rows,
    patch_status,
    place_order,
    post_pings,
    put_dispatch,
    read_json,
    run_dispatch,
    set_status,
)
from tests.races import run_race

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def restaurant(runtime):
    return create_restaurant(self_delivery_enabled=True)


@pytest.fixture
def offer(client, restaurant, courier, order):
    advance_order(client, order, restaurant, "ready")
    run_dispatch(client)
    return get_offer(client, courier)


def build_status_change(order, user, actor, status):
    request = OrderStatusUpdate(status=status, is_cash_collected=True)
    return lambda session: change_status(
        session, lock_order(session, order["id"]), user.id, [actor], request
    )


def build_offer_acceptance(offer, courier):
    return lambda session: accept_offer(session, UUID(offer["id"]), courier.id)


def build_sweep_step(order, process_order):
    return lambda session: process_order(
        session, lock_order(session, order["id"]), get_current_time()
    )


def test_accept_wins_against_cancel(client, runtime, customer, restaurant, order):
    accept = build_status_change(order, restaurant.owner, Actor.RESTAURANT, "accepted")

    response = run_race(runtime, accept, lambda: patch_status(client, customer, order, "cancelled"))

    assert response.status_code == 409
    assert get_order(client, customer, order)["status"] == "accepted"


def test_cancel_wins_against_accept(client, runtime, customer, restaurant, order):
    cancel = build_status_change(order, customer, Actor.CUSTOMER, "cancelled")

    response = run_race(
        runtime, cancel, lambda: patch_status(client, restaurant.owner, order, "accepted")
    )

    assert response.status_code == 409
    assert get_order(client, customer, order)["status"] == "cancelled"


def test_accept_wins_against_the_timeout(client, runtime, clock, customer, restaurant, order):
    def sweep_at_deadline():
        clock.shift(600)
        cancel_unanswered_orders(runtime)

    accept = build_status_change(order, restaurant.owner, Actor.RESTAURANT, "accepted")
    run_race(runtime, accept, sweep_at_deadline)
    cancel_unanswered_orders(runtime)

    assert get_order(client, customer, order)["status"] == "accepted"


def test_timeout_wins_against_accept(client, runtime, customer, restaurant, order):
    response = run_race(
        runtime,
        build_sweep_step(order, time_out_order),
        lambda: patch_status(client, restaurant.owner, order, "accepted"),
    )

    assert response.status_code == 409
    assert get_order(client, customer, order)["status"] == "cancelled"


def test_offer_acceptance_wins_against_expiry(client, runtime, clock, courier, offer):
    def sweep_at_deadline():
        clock.shift(60)
        run_dispatch(client)

    create_courier(distance_km=2)
    run_race(runtime, build_offer_acceptance(offer, courier), sweep_at_deadline)
    run_dispatch(client)

    assert [stored.state for stored in list_rows(client, JobOffer)] == ["accepted"]


def test_expiry_wins_against_offer_acceptance(client, runtime, courier, order, offer):
    # The request's clock is still before the deadline, so only the lock decides.
    def expire_at_deadline(session):
        expire_offer(session, lock_order(session, order["id"]), get_current_time() + OFFER_TIMEOUT)

    response = run_race(
        runtime, expire_at_deadline, lambda: answer_offer(client, courier, offer, "accept")
    )

    assert get_refusal(response) == (409, "offer_closed")
    assert get_courier(client, courier)["activeOrderId"] is None


def test_offer_acceptance_wins_against_own_driver(
    client, runtime, restaurant, courier, order, offer
):
    response = run_race(
        runtime,
        build_offer_acceptance(offer, courier),
        lambda: put_dispatch(client, restaurant.owner, order, "self"),
    )

    assert response.status_code == 409
    assert get_order(client, restaurant.owner, order)["courierId"] == str(courier.id)


def test_own_driver_wins_against_offer_acceptance(
    client, runtime, restaurant, courier, order, offer
):
    owner_id = restaurant.owner.id

    response = run_race(
        runtime,
        lambda session: use_own_driver(
            session, lock_order(session, order["id"]), owner_id, owner_id
        ),
        lambda: answer_offer(client, courier, offer, "accept"),
    )

    assert get_refusal(response) == (409, "offer_closed")
    assert get_order(client, restaurant.owner, order)["courierId"] == str(owner_id)


def test_two_orders_make_one_offer_to_one_courier(client, runtime, customer, restaurant, courier):
    orders = [place_order(client, customer, restaurant) for _ in range(2)]
    for order in orders:
        advance_order(client, order, restaurant, "ready")

    run_race(runtime, build_sweep_step(orders[0], advance_dispatch), lambda: run_dispatch(client))
    run_dispatch(client)

    assert [str(offer.order_id) for offer in list_rows(client, JobOffer)] == [orders[0]["id"]]


def test_going_offline_declines_an_offer_made_meanwhile(
    client, runtime, restaurant, courier, order
):
    advance_order(client, order, restaurant, "ready")

    run_race(
        runtime,
        build_sweep_step(order, advance_dispatch),
        lambda: client.post("/couriers/me/offline", headers=courier.headers),
    )

    assert [offer.state for offer in list_rows(client, JobOffer)] == ["declined"]


def test_delivered_wins_against_a_ping(client, runtime, restaurant, courier, order):
    advance_order(client, order, restaurant, "picked_up", courier=courier)
    deliver = build_status_change(order, courier, Actor.DRIVER, "delivered")

    response = run_race(runtime, deliver, lambda: post_pings(client, courier, build_ping()))

    assert read_json(response) == {"background_geolocation": [["stop"]]}
    assert list_rows(client, LocationPing) == []


def test_ping_before_delivered_becomes_the_idle_position(
    client, runtime, customer, restaurant, courier, order
):
    advance_order(client, order, restaurant, "picked_up", courier=courier)
    batch = PingBatch(pings=[build_ping(1)])

    run_race(
        runtime,
        lambda session: record_pings(session, courier.id, batch),
        lambda: set_status(client, courier, order, "delivered", isCashCollected=True),
    )

    assert get_order(client, customer, order)["courierPosition"] is None
    assert get_courier(client, courier)["position"] == get_point_north(1)
