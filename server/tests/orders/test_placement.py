from datetime import UTC, datetime

import pytest
from sqlalchemy import event
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from houma.orders import placement
from houma.orders.models import Order, OrderCounter
from houma.orders.placement_schemas import OrderCreate
from houma.users.models import Language
from tests.factories import (
    create_member,
    create_restaurant,
    create_user,
    get_point_north,
    save_row,
    update_row,
)
from tests.order_steps import (
    build_order_body,
    get_refusal,
    list_pushes,
    list_rows,
    place_order,
    post_order,
    read_json,
    set_status,
)
from tests.races import run_race


def test_new_order_alerts_every_member_in_their_language(client, customer, restaurant, read_events):
    member = create_member(restaurant, language=Language.ARABIC)

    order = place_order(client, customer, restaurant)

    [new_order] = read_events("order.new")
    assert set(new_order["userIds"]) == {restaurant.owner.id, member.id}
    [push] = list_pushes(client, member, "order_new")
    assert (push.title, push.data["orderId"]) == ("الطلب رقم 1001", order["id"])


def test_new_order_is_published_to_its_customer(client, customer, restaurant, read_events):
    place_order(client, customer, restaurant)

    [status_event] = read_events("order.status")
    assert status_event["userIds"] == [customer.id]


def test_replay_returns_the_first_order_even_after_closing(client, customer, restaurant):
    body = build_order_body(customer, restaurant)
    first = read_json(post_order(client, customer, body, "key"))
    update_row(restaurant, is_open=False)

    assert read_json(post_order(client, customer, body, "key"))["id"] == first["id"]


def test_double_tap_creates_one_order(client, runtime, customer, restaurant):
    body = build_order_body(customer, restaurant)
    request = OrderCreate.model_validate(body)

    response = run_race(
        runtime,
        lambda session: placement.place_order(session, customer.id, "key", request),
        lambda: post_order(client, customer, body, "key"),
    )

    assert [str(order.id) for order in list_rows(client, Order)] == [read_json(response)["id"]]


def test_key_with_another_body_is_refused(client, customer, restaurant):
    body = build_order_body(customer, restaurant)
    post_order(client, customer, body, "key")

    response = post_order(client, customer, body | {"cashChangeForMad": 200}, "key")

    assert get_refusal(response) == (409, "idempotency_key_reused")


def test_lookup_waits_for_a_placement_in_progress(client, runtime, customer, restaurant):
    request = OrderCreate.model_validate(build_order_body(customer, restaurant))

    response = run_race(
        runtime,
        lambda session: placement.place_order(session, customer.id, "key", request),
        lambda: client.get("/orders/lookup?idempotencyKey=key", headers=customer.headers),
    )

    assert read_json(response)["order"]["number"] == 1001


def test_lookup_ignores_the_key_of_another_customer(client, customer, restaurant):
    post_order(client, customer, build_order_body(customer, restaurant), "key")

    response = client.get("/orders/lookup?idempotencyKey=key", headers=create_user().headers)

    assert read_json(response) == {"order": None}


def test_failed_commit_leaves_no_order_and_no_event(
    client, runtime, customer, restaurant, read_events
):
    body = build_order_body(customer, restaurant)

    def fail_commit(_):
        raise OperationalError("COMMIT", None, ConnectionError())

    event.listen(Session, "before_commit", fail_commit)
    try:
        response = post_order(client, customer, body)
    finally:
        event.remove(Session, "before_commit", fail_commit)

    assert response.status_code == 503
    assert list_rows(client, Order) == []
    assert read_events("order.new") == []


def test_order_after_closing_time_is_refused(client, clock):
    clock.move_to(datetime(2027, 1, 11, 23, 1, tzinfo=UTC))
    customer = create_user()
    restaurant = create_restaurant(hours=[{"day": 0, "open": "12:00", "close": "23:00"}])

    response = post_order(client, customer, build_order_body(customer, restaurant))

    assert get_refusal(response) == (409, "restaurant_closed")


@pytest.mark.parametrize(
    ("mode", "price_mad", "expected_total_mad"), [("delivery", 40, 50), ("pickup", 39.99, 39.99)]
)
def test_minimum_is_inclusive_and_for_delivery_only(
    client, customer, mode, price_mad, expected_total_mad
):
    restaurant = create_restaurant(min_order_mad=40)

    order = place_order(client, customer, restaurant, mode=mode, price_mad=price_mad)

    assert order["totalMad"] == expected_total_mad


@pytest.mark.parametrize(
    ("restaurant_values", "fields", "expected"),
    [
        ({"min_order_mad": 40}, {"price_mad": 39.99}, (422, "below_minimum_order")),
        ({}, {"price_mad": 77, "cashChangeForMad": 80}, (422, "cash_change_too_low")),
        ({"pickup_enabled": False}, {"mode": "pickup"}, (409, "pickup_unavailable")),
        ({"is_suspended": True}, {}, (409, "restaurant_closed")),
        (get_point_north(-5.1), {}, (422, "outside_delivery_area")),
        ({}, {"addressId": None}, (422, "invalid_input")),
    ],
)
def test_invalid_order_is_refused(client, customer, restaurant_values, fields, expected):
    body = build_order_body(customer, create_restaurant(**restaurant_values), **fields)

    assert get_refusal(post_order(client, customer, body)) == expected


def test_address_of_another_user_is_not_found(client, customer, restaurant):
    body = build_order_body(create_user(), restaurant)

    assert get_refusal(post_order(client, customer, body)) == (404, "not_found")


def test_customer_has_at_most_three_active_orders(client, customer, restaurant):
    body = build_order_body(customer, restaurant)
    orders = [read_json(post_order(client, customer, body)) for _ in range(3)]

    assert get_refusal(post_order(client, customer, body)) == (409, "too_many_active_orders")
    set_status(client, customer, orders[0], "cancelled")
    assert post_order(client, customer, body).status_code == 201


def test_numbers_are_per_restaurant_and_wrap(client, customer, restaurant):
    save_row(OrderCounter(restaurant_id=restaurant.id, last_number=9998))
    restaurants = [restaurant, restaurant, create_restaurant()]

    numbers = [place_order(client, customer, each)["number"] for each in restaurants]

    assert numbers == [9999, 1001, 1001]
