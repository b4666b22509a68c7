import json
from datetime import datetime

import pytest
from fastapi.testclient import TestClient

from houma.app import create_app


def test_response_carries_the_local_time_and_a_request_id(client, clock):
    clock.move_to(datetime.fromisoformat("2026-09-19T12:00Z"))

    headers = client.head("/connectivity").headers

    assert headers["X-Server-Time"] == "2026-09-19T13:00:00.000+01:00"
    assert headers["X-Request-Id"] != client.head("/connectivity").headers["X-Request-Id"]


def test_private_response_forbids_caching(client, customer):
    response = client.get("/users/me", headers=customer.headers)

    assert response.headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("version", "expected_code"),
    [
        ("1.9.9", "app_version_unsupported"),
        ("1.2", "app_version_unsupported"),
        ("1.10", "unauthenticated"),
        ("2.0.0-beta", "unauthenticated"),
        ("", "unauthenticated"),
    ],
)
def test_only_an_outdated_app_is_refused(runtime, version, expected_code):
    settings = runtime.settings.model_copy(update={"minimum_app_version": "1.10.0"})
    client = TestClient(create_app(settings, runtime.services))

    response = client.get("/users/me", headers={"X-App-Version": version})

    assert response.json()["code"] == expected_code


@pytest.mark.parametrize(
    ("path", "expected_code"), [("/missing", "not_found"), ("/auth/code", "method_not_allowed")]
)
def test_routing_errors_get_the_error_body(client, path, expected_code):
    assert client.get(path).json()["code"] == expected_code


def test_unexpected_error_gets_the_error_body_and_a_request_id(client, customer, monkeypatch):
    monkeypatch.setattr("houma.addresses.service.list_addresses", lambda *_: json.loads("secret"))

    response = client.get("/addresses", headers=customer.headers)

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "unexpected server error"}
    assert "X-Request-Id" in response.headers
