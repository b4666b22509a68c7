import pytest

from houma.users.models import Verification
from tests.factories import (
    ORIGIN,
    create_admin,
    create_member,
    create_restaurant,
    create_zone,
    get_point_north,
)
from tests.restaurants.requests import get_my_restaurant, send_as_owner

APPLICATION = {
    "name": "Rôtisserie Al Amal",
    "addressText": "60, rue des Amandiers",
    "phone": "05 22 12 34 56",
    **get_point_north(1),
}


def submit_application(client, user):
    return client.post("/restaurants", json=APPLICATION, headers=user.headers)


def get_suggested_zone(client, user, point):
    return client.get("/zones/suggestion", params=point, headers=user.headers).json()["zone"]


def test_applicant_owns_a_pending_restaurant(client, customer):
    submit_application(client, customer)

    restaurant = get_my_restaurant(client, customer)["restaurant"]

    assert (restaurant["verification"], restaurant["memberRole"]) == ("pending", "owner")
    assert restaurant["phone"] == "+212522123456"
    assert restaurant["missingSteps"] == ["verification", "menu", "hours"]
    assert "restaurant" in client.get("/users/me", headers=customer.headers).json()["roles"]


def test_account_applies_once(client, customer):
    submit_application(client, customer)

    assert submit_application(client, customer).json()["code"] == "already_restaurant_member"


def test_rejected_application_returns_to_the_queue(client):
    restaurant = create_restaurant(verification=Verification.REJECTED, rejection_reason="Adresse")

    body = send_as_owner(client, restaurant, "PUT", "application", APPLICATION).json()

    assert (body["verification"], body["rejectionReason"]) == ("pending", None)
    assert body["lat"] == APPLICATION["lat"]


def withdraw_application(client, restaurant, user):
    return client.delete(f"/restaurants/{restaurant.id}/application", headers=user.headers)


@pytest.mark.parametrize("verification", [Verification.PENDING, Verification.REJECTED])
def test_applicant_can_apply_again_after_withdrawing(client, verification):
    restaurant = create_restaurant(verification=verification)

    withdraw_application(client, restaurant, restaurant.owner)

    assert submit_application(client, restaurant.owner).status_code == 201


def test_withdrawal_releases_the_staff(client):
    restaurant = create_restaurant(verification=Verification.PENDING)
    member = create_member(restaurant)

    withdraw_application(client, restaurant, restaurant.owner)

    assert get_my_restaurant(client, member)["restaurant"] is None
    assert "restaurant" not in client.get("/users/me", headers=member.headers).json()["roles"]


def test_withdrawn_application_leaves_the_queue(client):
    restaurant = create_restaurant(verification=Verification.PENDING)

    withdraw_application(client, restaurant, restaurant.owner)

    response = client.get("/admin/applications/restaurants", headers=create_admin().headers)
    assert response.json()["items"] == []


def test_staff_cannot_withdraw_the_application(client):
    restaurant = create_restaurant(verification=Verification.PENDING)

    assert withdraw_application(client, restaurant, create_member(restaurant)).status_code == 403


def test_verified_restaurant_cannot_be_withdrawn(client):
    restaurant = create_restaurant()

    response = withdraw_application(client, restaurant, restaurant.owner)

    assert response.json()["code"] == "restaurant_already_verified"


def test_owner_cannot_move_a_verified_restaurant(client):
    response = send_as_owner(client, create_restaurant(), "PUT", "application", APPLICATION)

    assert response.json()["code"] == "restaurant_already_verified"


def test_staff_cannot_edit_the_application(client):
    restaurant = create_restaurant(verification=Verification.PENDING)
    headers = create_member(restaurant).headers

    path = f"/restaurants/{restaurant.id}/application"
    assert client.put(path, json=APPLICATION, headers=headers).status_code == 403


def test_zone_with_the_nearest_centre_is_suggested(client, customer):
    create_zone(name="Far", center_lat=ORIGIN.lat + 0.1)
    create_zone(name="Near", delivery_fee_mad=8)

    zone = get_suggested_zone(client, customer, get_point_north(1))

    assert (zone["name"], zone["deliveryFeeMad"]) == ("Near", 8)


def test_zone_of_another_city_is_not_suggested(client, customer):
    create_zone()

    assert get_suggested_zone(client, customer, get_point_north(80)) is None
