import pytest

from houma.orders.access import can_subscribe_to_order
from tests.factories import create_admin, create_restaurant
from tests.order_steps import (
    advance_order,
    build_ping,
    get_order,
    place_order,
    post_pings,
    set_status,
)


@pytest.mark.parametrize("capacity", ["restaurant", "driver", "admin", "system"])
def test_capacity_must_be_held(client, customer, order, capacity):
    response = client.get(f"/orders/{order['id']}?capacity={capacity}", headers=customer.headers)

    assert response.status_code == 404


def test_owner_who_orders_sees_the_requested_capacity(client, restaurant):
    owner = restaurant.owner
    order = place_order(client, owner, restaurant)

    assert get_order(client, owner, order)["allowedActions"] == ["cancel"]
    staff_view = get_order(client, owner, order, capacity="restaurant")
    assert staff_view["allowedActions"] == ["accept", "reject"]
    assert set_status(client, owner, order, "accepted")["capacity"] == "restaurant"


def test_address_and_position_go_only_to_those_who_need_them(
    client, customer, restaurant, courier, order
):
    advance_order(client, order, restaurant, "picked_up", courier=courier)
    post_pings(client, courier, build_ping())
    viewers = {
        "customer": customer,
        "restaurant": restaurant.owner,
        "driver": courier,
        "admin": create_admin(),
    }

    views = {name: get_order(client, user, order, capacity=name) for name, user in viewers.items()}

    assert {name for name in views if views[name]["addressSnapshot"]} == {"customer", "driver"}
    assert {name for name in views if views[name]["courierPosition"]} == {"customer", "restaurant"}


def test_self_delivering_restaurant_sees_the_address(client, customer):
    restaurant = create_restaurant(self_delivery_enabled=True)
    order = place_order(client, customer, restaurant)

    accepted = set_status(client, restaurant.owner, order, "accepted", dispatch="self")

    assert accepted["addressSnapshot"]["details"] == "24, rue des Orangers"


def test_phones_and_address_are_hidden_after_completion(
    client, customer, restaurant, courier, order
):
    active = advance_order(client, order, restaurant, "picked_up", courier=courier)
    assert active["customer"]["phone"] == customer.phone

    delivered = set_status(client, courier, order, "delivered", isCashCollected=True)

    assert {delivered[party]["phone"] for party in ("customer", "restaurant", "courier")} == {None}
    assert delivered["addressSnapshot"] is None


def test_history_does_not_name_users(order):
    assert set(order["statusHistory"][0]) == {"status", "at"}


def test_only_parties_may_subscribe(client, runtime, customer, restaurant, courier, order):
    advance_order(client, order, restaurant, "accepted", courier=courier)
    users = [customer, restaurant.owner, courier, create_admin(), create_restaurant().owner]

    with runtime.open_read_session() as session:
        answers = [can_subscribe_to_order(session, user.id, order["id"]) for user in users]

    assert answers == [True, True, True, False, False]
