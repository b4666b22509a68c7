from datetime import UTC, datetime

import pytest

from houma.orders.models import DispatchMode, OrderMode, OrderStatus
from tests.cash.support import (
    create_past_order,
    get_earnings,
    get_json,
    post_payment,
    read_all_pages,
)
from tests.factories import create_courier, create_restaurant


def parse_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


@pytest.mark.parametrize(
    ("completed_at", "expected_count"),
    [
        ("2027-01-06T04:59:59", 0),
        ("2027-01-06T05:00:00", 1),
        ("2027-01-07T04:59:59", 1),
        ("2027-01-07T05:00:00", 0),
    ],
)
def test_business_day_ends_at_five(client, restaurant, courier, completed_at, expected_count):
    create_past_order(restaurant, courier, completed_at=parse_time(completed_at))

    assert get_earnings(client, courier, date="2027-01-06")["deliveryCount"] == expected_count


def test_today_is_the_previous_date_after_midnight(client, clock):
    clock.move_to(parse_time("2027-01-07T01:30"))

    assert get_earnings(client, create_courier())["firstDate"] == "2027-01-06"


@pytest.mark.parametrize(
    ("period", "first_date", "last_date", "kept_mad"),
    [
        ("day", "2027-01-06", "2027-01-06", 10),
        ("week", "2027-01-04", "2027-01-10", 20),
        ("month", "2027-01-01", "2027-01-31", 30),
    ],
)
def test_earnings_cover_the_period(
    client, restaurant, courier, period, first_date, last_date, kept_mad
):
    for day in ["2026-12-31", "2027-01-03", "2027-01-06", "2027-01-10"]:
        create_past_order(restaurant, courier, completed_at=parse_time(f"{day}T20:00"))

    earnings = get_earnings(client, courier, period=period, date="2027-01-06")

    assert (earnings["firstDate"], earnings["lastDate"]) == (first_date, last_date)
    assert (earnings["keptMad"], earnings["balanceMad"]) == (kept_mad, 4 * 77)


@pytest.mark.parametrize("date", ["9999-12-31", "0001-01-01", "hier"])
def test_unusable_date_is_refused(client, courier, date):
    response = client.get("/couriers/me/earnings", params={"date": date}, headers=courier.headers)

    assert response.status_code == 422


def test_own_driver_earns_and_owes_nothing(client, restaurant):
    create_past_order(restaurant, restaurant.owner, dispatch=DispatchMode.SELF)

    earnings = get_earnings(client, restaurant.owner)

    assert (earnings["keptMad"], earnings["balanceMad"]) == (0, 0)
    assert read_all_pages(client, "/couriers/me/jobs", restaurant.owner) == []


def test_job_pages_hold_each_own_delivery_once(client, restaurant, courier, clock):
    order_ids = [str(create_past_order(restaurant, courier).id) for _ in range(21)]
    create_past_order(restaurant, create_courier())
    create_past_order(restaurant, courier, status=OrderStatus.CANCELLED)

    jobs = read_all_pages(client, "/couriers/me/jobs", courier)

    assert sorted(job["orderId"] for job in jobs) == sorted(order_ids)


def test_both_parties_read_the_same_statement(client, restaurant, courier):
    create_past_order(restaurant, courier, subtotal_mad=67.2)
    create_past_order(restaurant, courier, subtotal_mad=19.9)
    create_past_order(create_restaurant(), courier)
    post_payment(client, restaurant, courier, 50)

    statement = get_json(client, f"/couriers/me/statements/{restaurant.id}", courier)

    path = f"/restaurants/{restaurant.id}/statements"
    assert get_json(client, f"{path}/{courier.id}", restaurant.owner) == statement
    assert read_all_pages(client, path, restaurant.owner) == [statement]
    fields = ["collectedMad", "keptMad", "owedMad", "paidMad", "dueMad"]
    assert [statement[field] for field in fields] == [107.1, 20, 87.1, 50, 37.1]


def test_statements_keep_old_debts_and_omit_settled_ones(client, restaurant, courier):
    settled_restaurant = create_restaurant()
    create_past_order(restaurant, courier)
    create_past_order(settled_restaurant, courier)
    post_payment(client, settled_restaurant, courier, 77)

    statements = read_all_pages(client, "/couriers/me/statements", courier, date="2999-01-01")

    assert [item["restaurantId"] for item in statements] == [str(restaurant.id)]


def test_statement_pages_start_with_the_largest_debt(client, restaurant):
    amounts_mad = [20 + index // 2 for index in range(23)]
    for amount_mad in amounts_mad:
        create_past_order(restaurant, create_courier(), subtotal_mad=amount_mad)

    path = f"/restaurants/{restaurant.id}/statements"
    statements = read_all_pages(client, path, restaurant.owner)

    assert [statement["dueMad"] for statement in statements] == amounts_mad[::-1]


def test_statement_does_not_disclose_an_unrelated_courier(client, restaurant, courier):
    path = f"/restaurants/{restaurant.id}/statements/{courier.id}"

    assert client.get(path, headers=restaurant.owner.headers).status_code == 404


def test_takings_include_the_fee_of_own_deliveries_only(client, restaurant, courier):
    create_past_order(restaurant, courier, subtotal_mad=77)
    create_past_order(restaurant, restaurant.owner, subtotal_mad=40, dispatch=DispatchMode.SELF)
    pickup = {"mode": OrderMode.PICKUP, "dispatch": DispatchMode.NONE, "fee_mad": 0}
    create_past_order(restaurant, subtotal_mad=19.9, status=OrderStatus.COLLECTED, **pickup)
    create_past_order(restaurant, status=OrderStatus.CANCELLED)
    create_past_order(restaurant, courier, completed_at=parse_time("2020-01-01T12:00"))

    takings = get_json(client, f"/restaurants/{restaurant.id}/takings", restaurant.owner)

    assert (takings["orderCount"], takings["takingsMad"]) == (3, 146.9)
    assert (takings["cancelledCount"], takings["rejectedCount"]) == (1, 0)
    assert {mode["mode"]: mode["takingsMad"] for mode in takings["modes"]} == {
        "platform_delivery": 77,
        "self_delivery": 50,
        "pickup": 19.9,
    }
