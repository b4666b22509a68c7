import pytest

from houma.users.models import Language
from tests.factories import create_user


def test_update_changes_only_the_given_field(client, customer):
    client.patch("/users/me", json={"language": "ar"}, headers=customer.headers)
    client.patch("/users/me", json={"name": " سلمى "}, headers=customer.headers)

    body = client.get("/users/me", headers=customer.headers).json()
    assert (body["name"], body["language"]) == ("سلمى", "ar")


@pytest.mark.parametrize(
    "body", [{"name": "  "}, {"name": "a" * 81}, {"name": "a\x00"}, {"language": "es"}]
)
def test_invalid_update_is_refused(client, customer, body):
    response = client.patch("/users/me", json=body, headers=customer.headers)

    assert response.json()["code"] == "invalid_input"


def test_user_cannot_grant_own_roles(client, customer):
    response = client.patch("/users/me", json={"roles": ["admin"]}, headers=customer.headers)

    assert response.json()["roles"] == ["customer"]


def test_alert_test_pushes_in_the_user_language(client, runtime):
    user = create_user(language=Language.ENGLISH)

    response = client.post("/users/me/test-alert", json={"role": "courier"}, headers=user.headers)

    [push] = runtime.services.push_sender.pushes
    assert response.status_code == 204
    assert (push.user_id, push.title) == (user.id, "Test alert")
    assert push.data == {"type": "test", "role": "courier"}


def test_alert_test_is_rate_limited(client, customer):
    responses = [
        client.post("/users/me/test-alert", json={}, headers=customer.headers) for _ in range(11)
    ]

    assert [response.status_code for response in responses] == [204] * 10 + [429]
