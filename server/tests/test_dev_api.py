import pytest
from fastapi.testclient import TestClient

from dev.api import create_dev_app
from dev.settings import DevSettings


@pytest.fixture
def dev_client(runtime):
    values = runtime.settings.model_dump(exclude_unset=True)
    with TestClient(create_dev_app(DevSettings(**values))) as client:
        yield client


def test_latest_sms_is_found_with_or_without_its_phone(dev_client):
    assert dev_client.get("/dev/sms").json() == {"text": None}

    dev_client.post("/auth/code", json={"phone": "0600000001"})

    text = dev_client.get("/dev/sms").json()["text"]
    assert "Houma" in text
    assert dev_client.get("/dev/sms?phone=+212600000001").json() == {"text": text}
    assert dev_client.get("/dev/sms?phone=+212600000002").json() == {"text": None}


def test_code_can_be_resent_at_once(dev_client):
    responses = [dev_client.post("/auth/code", json={"phone": "0600000001"}) for _ in range(6)]

    assert [response.status_code for response in responses] == [200] * 6


def test_browser_socket_authenticates_with_a_subprotocol(dev_client, customer):
    with dev_client.websocket_connect("/ws", ["bearer", customer.token]) as socket:
        assert socket.receive_json()["type"] == "connected"
