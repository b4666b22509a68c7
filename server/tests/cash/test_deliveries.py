"""Cash of orders that go through their whole life."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.cash.support import (
    create_past_order,
    get_earnings,
    get_json,
    post_counter_payment,
    post_payment,
    post_refund,
    read_all_pages,
)
from tests.factories import create_courier, create_restaurant
from tests.order_steps import (
    advance_order,
    assign_courier,
    build_order_body,
    get_order,
    get_refusal,
    patch_status,
    place_order,
    post_action,
    post_order,
    set_status,
)


@pytest.fixture
def order(client, customer, restaurant, courier):
    """A Ready order of 77 + 10 MAD, assigned to `courier`."""
    order = place_order(client, customer, restaurant, price_mad=77, cashChangeForMad=200)
    return advance_order(client, order, restaurant, "ready", courier=courier)


def deliver_order(client, courier, order):
    set_status(client, courier, order, "picked_up")
    set_status(client, courier, order, "delivered", isCashCollected=True)


def list_paid_order_ids(client, restaurant):
    path = f"/restaurants/{restaurant.id}/counter-payments"
    return get_json(client, path, restaurant.owner)["orderIds"]


def test_courier_collects_87_gives_back_113_earns_10_and_owes_77(client, courier, order):
    assert get_order(client, courier, order)["changeDueMad"] == 113

    deliver_order(client, courier, order)

    earnings = get_earnings(client, courier)
    assert (earnings["collectedMad"], earnings["keptMad"], earnings["dueMad"]) == (87, 10, 77)
    (job,) = read_all_pages(client, "/couriers/me/jobs", courier)
    assert (job["feeMad"], job["owedMad"], job["isFailed"]) == (10, 77, False)


def test_change_for_less_than_the_total_is_refused(client, customer, restaurant):
    body = build_order_body(customer, restaurant, price_mad=77, cashChangeForMad=80)

    assert post_order(client, customer, body).status_code == 422


def test_skipped_state_leaves_earnings_unchanged(client, customer, restaurant, courier):
    order = place_order(client, customer, restaurant)
    advance_order(client, order, restaurant, "preparing", courier=courier)

    response = patch_status(client, courier, order, "delivered", isCashCollected=True)

    assert response.status_code == 409
    assert get_earnings(client, courier)["keptMad"] == 0


def test_counter_payment_settles_the_delivery(client, restaurant, courier, order):
    post_counter_payment(client, restaurant, courier, order["id"])
    assert list_paid_order_ids(client, restaurant) == [order["id"]]

    deliver_order(client, courier, order)

    earnings = get_earnings(client, courier)
    assert (earnings["paidMad"], earnings["balanceMad"], earnings["dueMad"]) == (77, 0, 0)
    assert list_paid_order_ids(client, restaurant) == []


def test_concurrent_taps_record_one_counter_payment(client, restaurant, courier, order):
    def tap(_):
        return post_counter_payment(client, restaurant, courier, order["id"]).json()["id"]

    with ThreadPoolExecutor() as executor:
        assert len(set(executor.map(tap, range(4)))) == 1
    assert get_earnings(client, courier)["paidMad"] == 77


def test_advance_does_not_hide_an_older_debt(client, restaurant, courier, order):
    create_past_order(restaurant, courier, subtotal_mad=50)

    post_counter_payment(client, restaurant, courier, order["id"])

    earnings = get_earnings(client, courier)
    assert (earnings["balanceMad"], earnings["advanceMad"], earnings["dueMad"]) == (-27, 77, 50)
    assert post_payment(client, restaurant, courier, 50).status_code == 201


def test_failed_delivery_is_owed_back_until_refunded(client, restaurant, courier, order):
    post_counter_payment(client, restaurant, courier, order["id"])
    set_status(client, courier, order, "picked_up")
    set_status(client, courier, order, "cancelled", reasonCode="customer_absent")

    (job,) = read_all_pages(client, "/couriers/me/jobs", courier)
    assert (job["isFailed"], job["feeMad"], job["owedMad"]) == (True, 0, 0)
    assert get_earnings(client, courier)["dueMad"] == -77

    post_refund(client, restaurant, courier, 77)

    assert get_earnings(client, courier)["dueMad"] == 0


def test_replacement_courier_pays_for_the_order_again(client, restaurant, courier, order):
    post_counter_payment(client, restaurant, courier, order["id"])
    post_action(client, courier, order, "release")
    replacement = create_courier()
    assign_courier(client, replacement)

    assert list_paid_order_ids(client, restaurant) == []
    assert post_counter_payment(client, restaurant, replacement, order["id"]).status_code == 201
    assert get_earnings(client, courier)["dueMad"] == -77


def test_counter_payment_needs_the_assigned_courier(client, restaurant, order):
    response = post_counter_payment(client, restaurant, create_courier(), order["id"])

    assert get_refusal(response) == (409, "counter_payment_unavailable")


def test_counter_payment_needs_an_active_order(client, restaurant, courier):
    order = create_past_order(restaurant, courier)

    response = post_counter_payment(client, restaurant, courier, order.id)

    assert get_refusal(response) == (409, "counter_payment_unavailable")


def test_counter_payment_for_another_restaurants_order_is_404(client, courier, order):
    response = post_counter_payment(client, create_restaurant(), courier, order["id"])

    assert response.status_code == 404
