from concurrent.futures import ThreadPoolExecutor

import pytest

from houma.addresses.service import MAX_ADDRESS_COUNT
from tests.factories import create_address, create_user

ADDRESS = {"label": "Maison", "text": "Maârif, Casablanca", "lat": 33.585, "lng": -7.633}


def add_address(client, user, key=None, **fields):
    headers = user.headers | ({"Idempotency-Key": key} if key else {})
    return client.post("/addresses", json=ADDRESS | fields, headers=headers)


def list_defaults(client, user):
    addresses = client.get("/addresses", headers=user.headers).json()
    return [(address["label"], address["isDefault"]) for address in addresses]


def test_created_address_can_be_read(client, customer):
    response = add_address(client, customer, details="3e étage", instructions="Sonnez")

    body = client.get(f"/addresses/{response.json()['id']}", headers=customer.headers).json()
    assert (response.status_code, response.json()) == (201, body)
    assert body.items() >= (ADDRESS | {"details": "3e étage", "instructions": "Sonnez"}).items()


def test_first_address_is_the_default(client, customer):
    add_address(client, customer, label="A")
    add_address(client, customer, label="B")

    assert list_defaults(client, customer) == [("A", True), ("B", False)]


def test_new_default_replaces_the_previous_one(client, customer):
    add_address(client, customer, label="A")
    add_address(client, customer, label="B", isDefault=True)

    assert list_defaults(client, customer) == [("B", True), ("A", False)]


@pytest.mark.parametrize(
    ("index", "is_default", "expected_label"), [(1, True, "B"), (0, True, "A"), (0, False, "A")]
)
def test_update_leaves_exactly_one_default(client, customer, index, is_default, expected_label):
    ids = [add_address(client, customer, label=label).json()["id"] for label in "AB"]

    client.patch(
        f"/addresses/{ids[index]}", json={"isDefault": is_default}, headers=customer.headers
    )

    labels = [label for label, is_set in list_defaults(client, customer) if is_set]
    assert labels == [expected_label]


def test_update_changes_only_the_given_fields(client, customer):
    address = add_address(client, customer, details="3e étage").json()
    changes = {"label": "Bureau", "details": ""}

    response = client.patch(f"/addresses/{address['id']}", json=changes, headers=customer.headers)

    assert response.json() == address | changes


def test_deleting_the_default_promotes_the_newest(client, customer):
    ids = [add_address(client, customer, label=label).json()["id"] for label in "ABC"]

    assert client.delete(f"/addresses/{ids[0]}", headers=customer.headers).status_code == 204
    assert list_defaults(client, customer) == [("C", True), ("B", False)]


def test_only_address_can_be_deleted(client, customer):
    address = add_address(client, customer).json()

    client.delete(f"/addresses/{address['id']}", headers=customer.headers)

    assert list_defaults(client, customer) == []


def test_concurrent_defaults_leave_one(client, customer):
    with ThreadPoolExecutor(4) as pool:
        list(pool.map(lambda _: add_address(client, customer, isDefault=True), range(4)))

    assert [is_set for _, is_set in list_defaults(client, customer)] == [True, False, False, False]


def test_repeated_key_updates_the_address_that_it_created(client, customer):
    add_address(client, customer, key="form-1")

    add_address(client, customer, key="form-1", label="Travail")

    assert list_defaults(client, customer) == [("Travail", True)]


def test_key_of_another_user_creates_an_address(client, customer):
    other_address = add_address(client, create_user(), key="form-1").json()

    address = add_address(client, customer, key="form-1").json()

    assert address["id"] != other_address["id"]


def test_address_count_is_bounded(client, customer):
    for _ in range(MAX_ADDRESS_COUNT):
        create_address(customer)

    assert add_address(client, customer).json()["code"] == "address_limit_reached"


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_address_of_another_user_is_not_found(client, customer, method):
    address = create_address(create_user())

    response = client.request(method, f"/addresses/{address.id}", json={}, headers=customer.headers)

    assert response.status_code == 404


@pytest.mark.parametrize("fields", [{"lat": 91}, {"label": " "}, {"text": " "}, {"details": "\0"}])
def test_invalid_address_names_its_field(client, customer, fields):
    [error] = add_address(client, customer, **fields).json()["details"]["fields"]

    assert error["field"] == f"body.{next(iter(fields))}"
