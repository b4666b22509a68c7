from datetime import timedelta

import pytest

from houma.dispatch.models import JobOffer
from houma.fulfillment.tasks import cancel_unanswered_orders
from houma.menus.models import MenuItem
from houma.restaurants.models import Restaurant
from tests.factories import create_item, create_restaurant, load_row
from tests.order_steps import (
    advance_order,
    get_courier,
    get_order,
    get_refusal,
    list_pushes,
    list_rows,
    patch_status,
    place_order,
    run_dispatch,
    set_status,
)

pytestmark = pytest.mark.usefixtures("clock")


def test_customer_sees_the_free_text_of_a_rejection(client, customer, restaurant, order):
    set_status(client, restaurant.owner, order, "rejected", reason="Plus de pain")

    rejected = get_order(client, customer, order)

    assert (rejected["reasonCode"], rejected["rejectReason"]) == ("other", "Plus de pain")
    assert len(list_pushes(client, customer, "order_status")) == 1


def test_rejection_requires_a_reason(client, restaurant, order):
    response = patch_status(client, restaurant.owner, order, "rejected", reason="  ")

    assert get_refusal(response) == (422, "reason_required")


def test_rejection_can_mark_own_items_sold_out(client, restaurant, order):
    item_ids = [order["lines"][0]["itemId"], str(create_item(create_restaurant()).id)]

    fields = {"reasonCode": "item_sold_out", "soldOutItemIds": item_ids}
    set_status(client, restaurant.owner, order, "rejected", **fields)

    assert [load_row(MenuItem, item_id).available for item_id in item_ids] == [False, True]


def test_customer_cannot_cancel_after_acceptance(client, customer, restaurant, order):
    set_status(client, restaurant.owner, order, "accepted")

    assert patch_status(client, customer, order, "cancelled").status_code == 409


def test_cancellation_withdraws_the_open_offer(client, restaurant, courier, order):
    advance_order(client, order, restaurant, "ready")
    run_dispatch(client)

    set_status(client, restaurant.owner, order, "cancelled", reasonCode="no_courier")

    assert [offer.state for offer in list_rows(client, JobOffer)] == ["expired"]


def test_cancellation_frees_and_tells_the_courier(client, restaurant, courier, order):
    advance_order(client, order, restaurant, "accepted", courier=courier)

    cancelled = set_status(client, restaurant.owner, order, "cancelled", reasonCode="item_sold_out")

    assert cancelled["cancelledBy"] == "restaurant"
    assert get_courier(client, courier)["activeOrderId"] is None
    assert len(list_pushes(client, courier, "order_status")) == 1


def test_only_the_driver_cancels_after_pickup(client, restaurant, courier, order):
    advance_order(client, order, restaurant, "picked_up", courier=courier)
    fields = {"reasonCode": "customer_absent"}

    assert patch_status(client, restaurant.owner, order, "cancelled", **fields).status_code == 409
    assert set_status(client, courier, order, "cancelled", **fields)["cancelledBy"] == "driver"


def test_unanswered_order_is_cancelled_after_ten_minutes(client, runtime, clock, customer, order):
    clock.shift(599)
    cancel_unanswered_orders(runtime)
    assert get_order(client, customer, order)["status"] == "placed"

    clock.shift(1)
    cancel_unanswered_orders(runtime)

    cancelled = get_order(client, customer, order)
    assert (cancelled["cancelledBy"], cancelled["reasonCode"]) == ("system", "accept_timeout")


def test_late_acceptance_is_refused_while_the_worker_is_stopped(client, clock, restaurant, order):
    clock.shift(601)

    assert patch_status(client, restaurant.owner, order, "accepted").status_code == 409


@pytest.mark.parametrize(("has_answer_between", "expected_open"), [(False, False), (True, True)])
def test_two_timeouts_in_a_row_close_the_restaurant(
    client, runtime, clock, customer, restaurant, has_answer_between, expected_open
):
    def time_out_new_order():
        place_order(client, customer, restaurant)
        clock.shift(timedelta(minutes=10))
        cancel_unanswered_orders(runtime)

    time_out_new_order()
    if has_answer_between:
        set_status(client, restaurant.owner, place_order(client, customer, restaurant), "accepted")
    time_out_new_order()

    assert load_row(Restaurant, restaurant.id).is_open is expected_open
    assert bool(list_pushes(client, restaurant.owner, "restaurant_closed")) is not expected_open
