from uuid import uuid4

import pytest

from houma.couriers.models import Courier, VehicleType
from houma.users.models import Language, Verification
from tests.cash.support import get_json, read_all_pages
from tests.factories import (
    create_restaurant,
    create_user,
    create_zone,
    get_point_north,
    save_row,
)
from tests.order_steps import get_refusal


def create_pending_restaurant(**values):
    return create_restaurant(verification=Verification.PENDING, zone_id=None, **values)


def create_pending_courier(**values):
    user = create_user(**values)
    save_row(Courier(user_id=user.id, vehicle_type=VehicleType.MOPED, city="Rabat"))
    return user


def test_restaurant_queue_is_oldest_first(client, admin, clock):
    create_restaurant()
    expected_ids = []
    for _ in range(21):
        expected_ids.append(str(create_pending_restaurant().id))
        clock.shift(1)

    applications = read_all_pages(client, "/admin/applications/restaurants", admin)

    assert [application["id"] for application in applications] == expected_ids


def test_courier_queue_is_oldest_first(client, admin, clock):
    expected_phones = []
    for _ in range(21):
        expected_phones.append(create_pending_courier().phone)
        clock.shift(1)

    applications = read_all_pages(client, "/admin/applications/couriers", admin)

    assert [application["user"]["phone"] for application in applications] == expected_phones


def test_application_names_its_owner_and_the_nearest_zone(call_admin):
    create_zone(name="Maârif")
    create_zone(name="Aïn Sebaâ", center_lat=get_point_north(8)["lat"])
    restaurant = create_pending_restaurant(**get_point_north(6))

    (application,) = call_admin("GET", "applications/restaurants").json()["items"]

    assert application["suggestedZone"]["name"] == "Aïn Sebaâ"
    assert application["owner"]["phone"] == restaurant.owner.phone


def test_approval_assigns_the_zone_and_updates_the_owner(call_admin, read_events):
    restaurant, zone = create_pending_restaurant(), create_zone()

    call_admin("POST", f"restaurants/{restaurant.id}/approve", {"zoneId": str(zone.id)})

    details = call_admin("GET", f"restaurants/{restaurant.id}").json()
    assert (details["verification"], details["zone"]["id"]) == ("verified", str(zone.id))
    assert read_events("restaurant.updated")[0]["userIds"] == [restaurant.owner.id]


def test_approval_needs_an_existing_zone(call_admin):
    path = f"restaurants/{create_pending_restaurant().id}/approve"

    assert call_admin("POST", path, {"zoneId": str(uuid4())}).status_code == 404


def test_rejection_stores_the_reason(call_admin):
    restaurant = create_pending_restaurant()

    call_admin("POST", f"restaurants/{restaurant.id}/reject", {"reason": " Adresse introuvable "})

    details = call_admin("GET", f"restaurants/{restaurant.id}").json()
    assert details["verification"] == "rejected"
    assert details["rejectionReason"] == "Adresse introuvable"


@pytest.mark.parametrize("body", [{}, {"reason": "  "}])
def test_rejection_needs_a_reason(call_admin, body):
    path = f"couriers/{create_pending_courier().id}/reject"

    assert call_admin("POST", path, body).status_code == 422


def test_second_decision_is_a_conflict(call_admin):
    applicant = create_pending_courier()
    call_admin("POST", f"couriers/{applicant.id}/approve")

    response = call_admin("POST", f"couriers/{applicant.id}/reject", {"reason": "Trop tard"})

    assert get_refusal(response) == (409, "application_not_pending")


def test_approval_grants_the_courier_role(client, call_admin, read_events):
    applicant = create_pending_courier()

    call_admin("POST", f"couriers/{applicant.id}/approve")

    assert get_json(client, "/users/me", applicant)["roles"] == ["customer", "courier"]
    assert read_events("account.updated")[0]["userIds"] == [applicant.id]


def test_rejection_is_pushed_in_the_language_of_the_applicant(call_admin, runtime):
    applicant = create_pending_courier(language=Language.ARABIC)

    call_admin("POST", f"couriers/{applicant.id}/reject", {"reason": "Permis manquant"})

    (push,) = runtime.services.push_sender.pushes
    assert (push.user_id, push.title) == (applicant.id, "رُفض طلب انضمامك")
    assert push.data == {"type": "account", "role": "customer"}
