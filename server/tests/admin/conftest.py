import pytest

from tests.factories import create_admin


@pytest.fixture
def admin(runtime):
    return create_admin(name="Nadia Alami")


@pytest.fixture
def call_admin(client, admin):
    """Return a function that sends a request to an /admin route as `admin`."""

    def call(method, path, body=None, **params):
        return client.request(
            method, f"/admin/{path}", json=body, params=params, headers=admin.headers
        )

    return call
