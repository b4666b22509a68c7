"""Walks openapi.json, so that a new route is closed unless it is listed here."""

import json
import re
import uuid

from dev.settings import SERVER_DIRECTORY
from houma.users.models import Role
from tests.factories import create_user

PUBLIC_ROUTES = {
    "GET /health",
    "HEAD /connectivity",
    "POST /auth/code",
    "POST /auth/verify",
    "GET /restaurants",
    "GET /restaurants/{restaurantId}",
    "GET /restaurants/{restaurantId}/menu",
}
DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())
ROUTES = {f"{method.upper()} {path}" for path, item in DOCUMENT["paths"].items() for method in item}


def get_status(client, route, headers=None):
    method, template = route.split()
    path = re.sub(r"\{\w+\}", str(uuid.uuid4()), template)
    return client.request(method, path, headers=headers).status_code


def test_only_public_routes_answer_without_a_token(client):
    assert {route for route in ROUTES if get_status(client, route) != 401} == PUBLIC_ROUTES


def test_administrator_routes_refuse_every_other_role(client):
    user = create_user(roles=[role for role in Role if role is not Role.ADMIN])
    routes = [route for route in ROUTES if " /admin/" in route]

    assert routes
    assert [route for route in routes if get_status(client, route, user.headers) != 403] == []
