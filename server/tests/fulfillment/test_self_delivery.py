import pytest

from houma.couriers.models import LocationPing
from houma.dispatch.models import JobOffer
from tests.factories import create_member, create_restaurant, update_row
from tests.order_steps import (
    advance_order,
    assign_courier,
    build_ping,
    get_order,
    get_refusal,
    list_pushes,
    list_rows,
    patch_status,
    place_order,
    post_pings,
    put_dispatch,
    read_json,
    run_dispatch,
    set_status,
)


@pytest.fixture
def restaurant(runtime):
    return create_restaurant(self_delivery_enabled=True)


def list_delivery_ids(client, user):
    deliveries = read_json(client.get("/deliveries", headers=user.headers))
    return [delivery["id"] for delivery in deliveries["items"]]


def test_own_driver_creates_no_offer_and_carries_several_orders(
    client, customer, restaurant, courier
):
    orders = [place_order(client, customer, restaurant) for _ in range(2)]
    for order in orders:
        advance_order(client, order, restaurant, "ready", dispatch="self")
    run_dispatch(client)

    assert list_rows(client, JobOffer) == []
    assert list_delivery_ids(client, restaurant.owner) == [order["id"] for order in orders]


def test_own_driver_delivers_without_location(client, customer, restaurant, order):
    advance_order(client, order, restaurant, "picked_up", dispatch="self")
    assert get_order(client, customer, order)["isLiveTrackingAvailable"] is False

    delivered = set_status(client, restaurant.owner, order, "delivered", isCashCollected=True)

    assert delivered["status"] == "delivered"


def test_own_driver_requires_the_setting(client, restaurant, order):
    update_row(restaurant, self_delivery_enabled=False)

    response = patch_status(client, restaurant.owner, order, "accepted", dispatch="self")

    assert get_refusal(response) == (409, "self_delivery_disabled")


def test_driver_must_be_a_colleague(client, restaurant, order):
    fields = {"dispatch": "self", "driverId": str(create_restaurant().owner.id)}

    assert patch_status(client, restaurant.owner, order, "accepted", **fields).status_code == 404


def test_changing_the_driver_moves_the_delivery_and_erases_the_pin(client, restaurant, order):
    owner, colleague = restaurant.owner, create_member(restaurant, name="Omar")
    advance_order(client, order, restaurant, "accepted", dispatch="self")
    post_pings(client, owner, build_ping())

    changed = read_json(put_dispatch(client, owner, order, "self", driverId=str(colleague.id)))

    assert (changed["courier"]["name"], changed["courierPosition"]) == ("Omar", None)
    assert list_delivery_ids(client, owner) == []
    assert len(list_pushes(client, colleague, "delivery_assigned")) == 1


def test_switch_to_a_platform_courier_starts_dispatch(client, restaurant, courier, order):
    advance_order(client, order, restaurant, "ready", dispatch="self")

    switched = read_json(put_dispatch(client, restaurant.owner, order, "platform"))

    assert switched["courier"] is None
    assert assign_courier(client, courier)["id"] == order["id"]


def test_driver_cannot_change_after_pickup(client, restaurant, order):
    advance_order(client, order, restaurant, "picked_up", dispatch="self")

    assert put_dispatch(client, restaurant.owner, order, "platform").status_code == 409


def test_ping_is_recorded_for_each_delivery(client, customer, restaurant):
    for _ in range(2):
        order = place_order(client, customer, restaurant)
        advance_order(client, order, restaurant, "accepted", dispatch="self")

    post_pings(client, restaurant.owner, build_ping())

    assert len({ping.order_id for ping in list_rows(client, LocationPing)}) == 2
