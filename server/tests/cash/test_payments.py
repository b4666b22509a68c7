from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.cash.support import (
    create_past_order,
    get_earnings,
    post_adjustment,
    post_payment,
    post_refund,
    read_all_pages,
)
from tests.factories import create_admin
from tests.order_steps import get_refusal


@pytest.fixture(autouse=True)
def delivered_order(restaurant, courier):
    return create_past_order(restaurant, courier, subtotal_mad=77)


def test_payment_lowers_the_balance(client, restaurant, courier):
    response = post_payment(client, restaurant, courier, 50.5)

    assert response.status_code == 201
    earnings = get_earnings(client, courier)
    assert (earnings["owedMad"], earnings["paidMad"], earnings["balanceMad"]) == (77, 50.5, 26.5)


def test_payment_notifies_both_parties(client, restaurant, courier, read_events):
    post_payment(client, restaurant, courier, 10)
    assert read_events("courier.updated")[0]["userIds"] == [courier.id]

    post_payment(client, restaurant, courier, 10)
    assert read_events("restaurant.updated")[0]["userIds"] == [restaurant.owner.id]


def test_concurrent_requests_with_one_key_record_one_payment(client, restaurant, courier):
    with ThreadPoolExecutor() as executor:
        responses = list(
            executor.map(lambda _: post_payment(client, restaurant, courier, 77, key="k"), range(4))
        )

    assert len({response.json()["id"] for response in responses}) == 1
    assert get_earnings(client, courier)["balanceMad"] == 0


def test_two_staff_phones_cannot_both_settle_one_balance(client, restaurant, courier):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: post_payment(client, restaurant, courier, 77), range(2))

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert get_earnings(client, courier)["balanceMad"] == 0


def test_key_cannot_record_another_amount(client, restaurant, courier):
    post_payment(client, restaurant, courier, 20, key="k")

    response = post_payment(client, restaurant, courier, 30, key="k")

    assert get_refusal(response) == (409, "payment_key_reused")


def test_payment_cannot_exceed_the_amount_due(client, restaurant, courier):
    response = post_payment(client, restaurant, courier, 77.01)

    assert get_refusal(response) == (409, "payment_exceeds_balance")


@pytest.mark.parametrize("amount_mad", [0, -5, 12.505, 1e30, "NaN"])
def test_invalid_amount_is_refused(client, restaurant, courier, amount_mad):
    assert post_payment(client, restaurant, courier, amount_mad).status_code == 422


def test_courier_cannot_record_own_payment(client, restaurant, courier):
    assert post_payment(client, restaurant, courier, 77, user=courier).status_code == 404


def test_refund_needs_a_debt_of_the_restaurant(client, restaurant, courier):
    response = post_refund(client, restaurant, courier, 1)

    assert get_refusal(response) == (409, "payment_exceeds_balance")


def test_adjustment_corrects_a_payment_without_changing_it(client, restaurant, courier):
    post_payment(client, restaurant, courier, 70)

    post_adjustment(client, create_admin(), restaurant, courier, -63)

    payments = read_all_pages(client, f"/couriers/me/statements/{restaurant.id}/payments", courier)
    assert [(item["kind"], item["amountMad"]) for item in payments] == [
        ("adjustment", -63),
        ("payment", 70),
    ]
    assert get_earnings(client, courier)["balanceMad"] == 70


def test_payment_pages_hold_each_payment_once(client, restaurant, courier, clock):
    ids = [post_payment(client, restaurant, courier, 1).json()["id"] for _ in range(21)]

    path = f"/restaurants/{restaurant.id}/statements/{courier.id}/payments"
    payments = read_all_pages(client, path, restaurant.owner)

    assert sorted(payment["id"] for payment in payments) == sorted(ids)
