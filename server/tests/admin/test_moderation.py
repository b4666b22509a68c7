import pytest

from houma.users.models import Verification
from tests.factories import (
    ORIGIN,
    create_admin,
    create_courier,
    create_member,
    create_restaurant,
    get_point_north,
)
from tests.order_steps import (
    advance_order,
    build_order_body,
    get_courier,
    get_offer,
    get_refusal,
    place_order,
    post_order,
    run_dispatch,
    set_status,
)

REASON = {"reason": "Plaintes répétées"}


@pytest.fixture
def restaurant(runtime):
    return create_restaurant()


@pytest.fixture
def order(client, customer, restaurant):
    return place_order(client, customer, restaurant)


def list_nearby(client):
    return client.get("/restaurants", params=ORIGIN._asdict()).json()["items"]


def test_suspended_restaurant_only_finishes_its_orders(
    client, call_admin, customer, restaurant, order
):
    call_admin("POST", f"restaurants/{restaurant.id}/suspend", REASON)

    response = post_order(client, customer, build_order_body(customer, restaurant))
    assert get_refusal(response) == (409, "restaurant_closed")
    order = advance_order(client, order, restaurant, "delivered", courier=create_courier())
    assert order["status"] == "delivered"


def test_restored_restaurant_is_listed_again(client, call_admin, restaurant):
    call_admin("POST", f"restaurants/{restaurant.id}/suspend", REASON)
    assert list_nearby(client) == []

    call_admin("POST", f"restaurants/{restaurant.id}/restore")

    assert len(list_nearby(client)) == 1


def test_pending_restaurant_cannot_be_suspended(call_admin):
    restaurant = create_restaurant(verification=Verification.PENDING)

    response = call_admin("POST", f"restaurants/{restaurant.id}/suspend", REASON)

    assert get_refusal(response) == (409, "suspension_conflict")


def test_restaurant_without_an_owner_cannot_be_restored(client, call_admin, restaurant):
    client.delete("/users/me", headers=restaurant.owner.headers)

    response = call_admin("POST", f"restaurants/{restaurant.id}/restore")

    assert get_refusal(response) == (409, "restaurant_has_no_owner")


def test_moved_pin_changes_the_distance(client, call_admin, restaurant):
    call_admin("PUT", f"restaurants/{restaurant.id}/pin", get_point_north(2))

    assert list_nearby(client)[0]["distanceKm"] == pytest.approx(2, abs=0.05)


def test_suspension_passes_the_open_offer_on(client, call_admin, restaurant, order):
    courier, farther_courier = create_courier(), create_courier(distance_km=3)
    advance_order(client, order, restaurant, "ready")
    run_dispatch(client)

    call_admin("POST", f"couriers/{courier.id}/suspend", REASON)
    run_dispatch(client)

    assert get_offer(client, courier) is None
    assert get_offer(client, farther_courier)["orderId"] == order["id"]


def test_suspended_courier_finishes_the_delivery(client, call_admin, restaurant, order):
    courier = create_courier()
    advance_order(client, order, restaurant, "ready", courier=courier)

    call_admin("POST", f"couriers/{courier.id}/suspend", REASON)

    set_status(client, courier, order, "picked_up")
    set_status(client, courier, order, "delivered", isCashCollected=True)
    assert get_courier(client, courier)["offlineReason"] == "suspended"


def test_restoring_a_courier_clears_the_suspension(client, call_admin):
    courier = create_courier()
    call_admin("POST", f"couriers/{courier.id}/suspend", REASON)

    call_admin("POST", f"couriers/{courier.id}/restore")

    state = get_courier(client, courier)
    assert not any(state[field] for field in ["isSuspended", "suspensionReason", "offlineReason"])


def test_ban_revokes_tokens_for_good(client, call_admin, customer):
    call_admin("POST", f"users/{customer.id}/ban", REASON)
    assert call_admin("GET", f"users/{customer.id}").json()["bannedAt"] is not None

    call_admin("POST", f"users/{customer.id}/unban")

    assert call_admin("GET", f"users/{customer.id}").json()["bannedAt"] is None
    assert client.get("/users/me", headers=customer.headers).status_code == 401


def test_ban_puts_a_courier_offline(call_admin):
    courier = create_courier()

    call_admin("POST", f"users/{courier.id}/ban", REASON)

    assert call_admin("GET", f"users/{courier.id}").json()["courier"]["online"] is False


def test_parties_of_an_active_order_cannot_be_banned(
    client, call_admin, customer, restaurant, order
):
    courier = create_courier()
    advance_order(client, order, restaurant, "ready", courier=courier)

    for user in (customer, courier):
        response = call_admin("POST", f"users/{user.id}/ban", REASON)
        assert get_refusal(response) == (409, "ban_active_order")
        assert call_admin("GET", f"users/{user.id}").json()["activeOrderIds"] == [order["id"]]


def test_restaurant_closes_when_its_last_member_is_banned(call_admin, restaurant):
    for user, expected_is_open in [(create_member(restaurant), True), (restaurant.owner, False)]:
        call_admin("POST", f"users/{user.id}/ban", REASON)

        assert (
            call_admin("GET", f"restaurants/{restaurant.id}").json()["isOpen"] is expected_is_open
        )


def test_last_member_of_a_restaurant_with_an_active_order_cannot_be_banned(
    call_admin, restaurant, order
):
    path = f"users/{restaurant.owner.id}"

    response = call_admin("POST", f"{path}/ban", REASON)

    assert get_refusal(response) == (409, "ban_active_order")
    assert call_admin("GET", path).json()["activeOrderIds"] == [order["id"]]


def test_administrator_cannot_be_banned(call_admin):
    response = call_admin("POST", f"users/{create_admin().id}/ban", REASON)

    assert get_refusal(response) == (409, "ban_admin")
