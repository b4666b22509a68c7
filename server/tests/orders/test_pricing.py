import json
from decimal import Decimal

import pytest

from dev.settings import SERVER_DIRECTORY
from houma.menus.models import MenuItem
from houma.orders.models import Order
from houma.zones.models import Zone
from tests.factories import create_item, create_restaurant, load_row, update_row
from tests.order_steps import (
    build_line,
    build_order_body,
    get_order,
    get_refusal,
    list_rows,
    place_order,
    post_order,
    read_json,
)

EXAMPLES = json.loads((SERVER_DIRECTORY.parent / "contracts/basket-pricing.json").read_text())
FRIES = {"name": "Frites", "priceMad": 8}


@pytest.mark.parametrize("example", EXAMPLES, ids=lambda example: example["name"])
def test_totals_match_the_shared_examples(client, customer, example):
    restaurant = create_restaurant(delivery_fee_mad=example["zoneFeeMad"])
    lines = []
    for line in example["lines"]:
        prices = {f"Option {price}": price for price in line["optionPricesMad"]}
        options = [{"name": name, "priceMad": price} for name, price in prices.items()]
        item = create_item(restaurant, price_mad=line["unitPriceMad"], options=options)
        fields = {"options": list(prices), "expectedLinePriceMad": line["linePriceMad"]}
        lines.append(build_line(item, line["qty"], **fields))

    order = place_order(client, customer, restaurant, mode=example["mode"], lines=lines)

    for field in ("subtotalMad", "deliveryFeeMad", "totalMad"):
        assert order[field] == example[field]


def test_one_diff_lists_every_changed_line(client, customer, restaurant):
    items = [create_item(restaurant, price_mad=price) for price in (30, 20, 5)]
    body = build_order_body(customer, restaurant, lines=[build_line(item) for item in items])
    update_row(items[0], available=False)
    update_row(items[1], price_mad=Decimal(22))

    response = post_order(client, customer, body)

    assert get_refusal(response) == (409, "basket_changed")
    details = response.json()["details"]
    kinds = [(change["lineIndex"], change["kind"]) for change in details["lines"]]
    assert kinds == [(0, "unavailable"), (1, "price_changed")]
    assert details["lines"][1]["current"]["linePriceMad"] == 22
    assert (details["subtotalMad"], details["totalMad"]) == (27, 37)
    assert list_rows(client, Order) == []


@pytest.mark.parametrize(("min_order_mad", "expected_status_code"), [(22, 201), (40, 422)])
def test_confirmed_diff_is_checked_against_the_minimum(
    client, customer, min_order_mad, expected_status_code
):
    restaurant = create_restaurant(min_order_mad=min_order_mad)
    sold_out_line = build_line(create_item(restaurant, price_mad=30, available=False))
    line = build_line(create_item(restaurant, price_mad=22), expectedLinePriceMad=20)
    body = build_order_body(customer, restaurant, lines=[sold_out_line, line])
    assert post_order(client, customer, body, "key").status_code == 409

    confirmed_body = body | {"lines": [line | {"expectedLinePriceMad": 22}]}

    assert post_order(client, customer, confirmed_body, "key").status_code == expected_status_code


def test_lower_price_also_needs_confirmation(client, customer, restaurant):
    line = build_line(create_item(restaurant, price_mad=40), expectedLinePriceMad=45)

    response = post_order(client, customer, build_order_body(customer, restaurant, lines=[line]))

    assert get_refusal(response) == (409, "basket_changed")


def test_removed_option_is_in_the_diff_even_if_it_was_free(client, customer, restaurant):
    item = create_item(restaurant, options=[FRIES])
    line = build_line(item, options=["Frites", "Harissa"], expectedLinePriceMad=53)

    response = post_order(client, customer, build_order_body(customer, restaurant, lines=[line]))

    [change] = response.json()["details"]["lines"]
    assert (change["kind"], change["removedOptions"]) == ("option_removed", ["Harissa"])
    assert change["current"]["options"] == [FRIES]


def test_changed_fee_is_in_the_diff(client, customer, restaurant):
    body = build_order_body(customer, restaurant, expectedDeliveryFeeMad=8)

    details = post_order(client, customer, body).json()["details"]

    assert details["lines"] == []
    assert (details["expectedDeliveryFeeMad"], details["deliveryFeeMad"]) == (8, 10)


def test_item_of_another_restaurant_is_unavailable(client, customer, restaurant):
    line = build_line(create_item(create_restaurant()))

    response = post_order(client, customer, build_order_body(customer, restaurant, lines=[line]))

    assert response.json()["details"]["lines"][0]["kind"] == "unavailable"


def test_deleted_item_stays_on_the_receipt_and_enters_the_diff(
    client, runtime, customer, restaurant
):
    item = create_item(restaurant, price_mad=45)
    body = build_order_body(customer, restaurant, lines=[build_line(item, 2)])
    order = read_json(post_order(client, customer, body))
    with runtime.begin_transaction() as session:
        session.delete(session.get(MenuItem, item.id))

    [line] = get_order(client, customer, order)["lines"]

    assert (line["name"], line["linePriceMad"]) == ("Tajine de kefta", 90)
    assert get_refusal(post_order(client, customer, body)) == (409, "basket_changed")


def test_zone_change_does_not_alter_a_placed_order(client, customer, restaurant, order):
    update_row(load_row(Zone, restaurant.zone_id), delivery_fee_mad=25)

    stored = get_order(client, customer, order)

    assert (stored["deliveryFeeMad"], stored["totalMad"]) == (10, 55)


def test_identical_lines_merge(client, customer, restaurant):
    item = create_item(restaurant, price_mad=10)
    lines = [build_line(item, 2), build_line(item, note="Sans piment"), build_line(item, 3)]

    order = place_order(client, customer, restaurant, lines=lines)

    assert [(line["qty"], line["linePriceMad"]) for line in order["lines"]] == [(5, 50), (1, 10)]


@pytest.mark.parametrize("quantities", [[], [0], [21], [20, 1], [1] * 51])
def test_line_limits_are_enforced(client, customer, restaurant, quantities):
    item = create_item(restaurant)
    lines = [build_line(item, qty) for qty in quantities]

    response = post_order(client, customer, build_order_body(customer, restaurant, lines=lines))

    assert get_refusal(response) == (422, "invalid_input")
