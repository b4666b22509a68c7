from houma.users.models import Verification
from tests.factories import create_courier
from tests.order_steps import get_courier, get_refusal, read_json


def submit_application(client, user):
    body = {"vehicleType": "bicycle", "city": " Rabat "}
    return client.put("/couriers/me/application", json=body, headers=user.headers)


def test_application_is_pending_and_offline(client, customer):
    assert get_courier(client, customer) is None

    submit_application(client, customer)

    state = get_courier(client, customer)
    assert (state["verification"], state["online"], state["city"]) == ("pending", False, "Rabat")


def test_rejected_application_can_be_resubmitted(client):
    user = create_courier(online=False, verification=Verification.REJECTED, rejection_reason="Âge")

    state = read_json(submit_application(client, user))["courier"]

    assert (state["verification"], state["rejectionReason"]) == ("pending", None)


def test_verified_courier_cannot_apply_again(client, courier):
    assert get_refusal(submit_application(client, courier)) == (409, "courier_already_verified")
