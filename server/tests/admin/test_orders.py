import pytest

from houma.orders.models import OrderStatus
from tests.cash.support import create_past_order, get_earnings, read_all_pages
from tests.factories import create_courier, create_restaurant, create_user, create_zone
from tests.order_steps import (
    advance_order,
    get_courier,
    get_offer,
    get_order,
    get_refusal,
    place_order,
    run_dispatch,
)


@pytest.fixture
def restaurant(runtime, clock):
    return create_restaurant()


@pytest.fixture
def order(client, customer, restaurant):
    return place_order(client, customer, restaurant, price_mad=77)


def list_reasons(call_admin):
    items = call_admin("GET", "attention-orders").json()["items"]
    return [item["attentionReasons"] for item in items]


def list_actions(call_admin):
    return [entry["action"] for entry in call_admin("GET", "audit-log").json()["items"]]


def test_order_needs_attention_once_no_courier_is_found(
    client, call_admin, restaurant, order, clock
):
    advance_order(client, order, restaurant, "ready")
    assert list_reasons(call_admin) == []

    clock.shift(61)
    run_dispatch(client)

    assert list_reasons(call_admin) == [["no_courier"]]
    assert call_admin("GET", "overview").json()["attentionOrderCount"] == 1


def test_silent_courier_needs_attention(client, call_admin, restaurant, order, clock):
    advance_order(client, order, restaurant, "picked_up", courier=create_courier())

    clock.shift(301)

    assert list_reasons(call_admin) == [["courier_silent"]]


def test_pages_hold_each_late_order_once(client, admin, restaurant, clock):
    orders = [place_order(client, create_user(), restaurant, mode="pickup") for _ in range(21)]
    for order in orders:
        advance_order(client, order, restaurant, "accepted")
    clock.shift(3600)

    items = read_all_pages(client, "/admin/attention-orders", admin)

    assert sorted(item["order"]["id"] for item in items) == sorted(order["id"] for order in orders)


def test_details_have_phones_but_no_exact_address(call_admin, customer, order):
    details = call_admin("GET", f"orders/{order['id']}").json()["order"]

    assert (details["customer"]["phone"], details["addressSnapshot"]) == (customer.phone, None)
    assert details["allowedActions"] == ["cancel"]


def test_cancellation_frees_the_courier(client, call_admin, customer, restaurant, order):
    courier = create_courier()
    advance_order(client, order, restaurant, "picked_up", courier=courier)

    call_admin("POST", f"orders/{order['id']}/cancel", {"reason": "Accident"})

    order = get_order(client, customer, order)
    assert (order["cancelledBy"], order["cancelReason"]) == ("admin", "Accident")
    assert get_courier(client, courier)["activeOrderId"] is None
    assert list_actions(call_admin) == ["order_cancelled"]


def test_repeated_confirmation_counts_once(client, call_admin, restaurant, order):
    courier = create_courier()
    advance_order(client, order, restaurant, "picked_up", courier=courier)

    for _ in range(2):
        assert call_admin("POST", f"orders/{order['id']}/confirm-delivery").status_code == 204

    assert get_earnings(client, courier)["dueMad"] == 77
    assert list_actions(call_admin) == ["order_delivery_confirmed"]


def test_confirmation_needs_a_pickup(call_admin, order):
    response = call_admin("POST", f"orders/{order['id']}/confirm-delivery")

    assert get_refusal(response) == (409, "order_state_conflict")


def test_reassignment_offers_the_order_to_another_courier(client, call_admin, restaurant, order):
    advance_order(client, order, restaurant, "ready", courier=create_courier())
    farther_courier = create_courier(distance_km=3)

    call_admin("POST", f"orders/{order['id']}/reassign")
    run_dispatch(client)

    assert get_offer(client, farther_courier)["orderId"] == order["id"]
    assert list_actions(call_admin) == ["order_reassigned"]


def test_zone_changes_do_not_alter_a_placed_order(client, call_admin, customer, restaurant, order):
    body = {"name": "Maârif", "centerLat": 33.5, "centerLng": -7.6, "deliveryFeeMad": 25}
    call_admin("PUT", f"zones/{restaurant.zone_id}", body)
    assert place_order(client, customer, restaurant)["deliveryFeeMad"] == 25
    zone = create_zone(delivery_fee_mad=40)
    call_admin("PUT", f"restaurants/{restaurant.id}/zone", {"zoneId": str(zone.id)})

    order = advance_order(client, order, restaurant, "delivered", courier=create_courier())

    assert (order["deliveryFeeMad"], order["totalMad"]) == (10, 87)


def test_overview_counts_the_business_day(call_admin, restaurant, order, clock):
    create_past_order(restaurant)
    clock.shift(24 * 3600)
    create_past_order(restaurant, create_courier())
    create_past_order(restaurant, status=OrderStatus.CANCELLED)
    create_restaurant(verification="pending")

    overview = call_admin("GET", "overview").json()

    del overview["date"]
    assert overview == {
        "activeOrderCount": 1,
        "completedOrderCount": 1,
        "cancelledOrderCount": 1,
        "rejectedOrderCount": 0,
        "completedTotalMad": 87,
        "onlineCourierCount": 1,
        "attentionOrderCount": 0,
        "pendingRestaurantCount": 1,
        "pendingCourierCount": 0,
    }
