"""Sends generated and extreme input to every operation of openapi.json.

For a deeper run, set FUZZ_SEED and FUZZ_EXAMPLE_COUNT.
"""

import base64
import json
import math
import os
from unittest.mock import AsyncMock
from uuid import UUID

import pytest
import requests
import schemathesis
import time_machine
from hypothesis import HealthCheck, Phase, given, seed, settings, strategies
from schemathesis import GenerationMode
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
)

from tests import factories
from tests.e2e_stack.snapshot import save_snapshot
from tests.robustness import examples
from tests.robustness.driver import OperationDriver
from tests.robustness.scenario import create_scenario
from tests.test_route_access import DOCUMENT

FUZZ_SEED = int(os.environ.get("FUZZ_SEED", 1))
FUZZ_SETTINGS = settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", 10)),
    deadline=None,
    database=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
ROLES = ["guest", "customer", "staff", "courier", "administrator"]
# /health takes no input, and answers 503 while no worker runs.
SCHEMA = schemathesis.openapi.from_dict(DOCUMENT).exclude(path="/health")
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]

INVALID_TEXTS = ["a\x00b", "a\ud800b"]
INVALID_NUMBERS = [math.nan, math.inf, 10**400]
EXTREME_NUMBERS = [1e308, -(2**63) - 1, 5e-324, "0e-999999999"]
EXTREME_TEXTS = ["\u200f\u0301", "'\\:*&|!(%_", "ﷺ" * 80]
EXTREME_DATES = ["0001-01-01", "9999-12-31"]
EXTREME_TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
EXTREME_CURSOR_KEYS = [
    *([time, UUID(int=0)] for time in EXTREME_TIMES),
    *([number, UUID(int=0)] for number in (1e308, 5e-324)),
    ["0e-999999999", UUID(int=0), UUID(int=0)],
]


@pytest.fixture(scope="module")
def saved_scenario(running_client):
    runtime = running_client.app.state.runtime
    factories.bind_runtime(runtime)
    scenario = create_scenario(running_client)
    save_snapshot(runtime.engine)
    yield scenario
    with runtime.engine.begin() as connection:
        connection.exec_driver_sql("DROP SCHEMA snapshot CASCADE")


@pytest.fixture(params=OPERATIONS, ids=lambda operation: operation.definition.raw["operationId"])
def driver(request, live_client, saved_scenario, runtime, monkeypatch):
    # A test alert would hold its response for up to 10 s.
    monkeypatch.setattr("houma.users.router.asyncio", AsyncMock())
    with time_machine.travel(saved_scenario.time, tick=False):
        yield OperationDriver(live_client, runtime, saved_scenario, request.param)


def list_bad_values(name, valid_value):
    """Return the values that must be refused, and those that may also be accepted."""
    if name == "cursor":
        keys = [json.dumps(key, default=str).encode() for key in EXTREME_CURSOR_KEYS]
        return INVALID_TEXTS, [base64.urlsafe_b64encode(key).decode() for key in keys]
    if valid_value == examples.VALUES_BY_FORMAT["date"]:
        return INVALID_TEXTS, EXTREME_DATES
    if valid_value == examples.VALUES_BY_FORMAT["date-time"]:
        return INVALID_TEXTS, EXTREME_TIMES
    if str(name).endswith("Id"):
        return INVALID_TEXTS, [str(UUID(int=0))]
    if name == "query":
        # In a URL, the bytes of a surrogate are decoded as U+FFFD.
        return INVALID_TEXTS[:1], INVALID_TEXTS[1:] + EXTREME_TEXTS
    if isinstance(valid_value, str):
        return INVALID_TEXTS, EXTREME_TEXTS
    return INVALID_NUMBERS, EXTREME_NUMBERS


def test_each_field_refuses_invalid_values_and_survives_extreme_ones(driver):
    user, _, values = driver.find_valid_request()

    failures = []
    for path, valid_value in examples.list_fields(values):
        if path[0] == "header":
            continue
        invalid_values, extreme_values = list_bad_values(path[-1], valid_value)
        for value in [*invalid_values, *extreme_values, None]:
            response = driver.send_request(user, examples.replace_field(values, path, value))
            is_wrongly_accepted = value in invalid_values and response.status_code != 422
            if response.is_server_error or is_wrongly_accepted:
                failures.append((path, value, response.status_code))

    assert failures == []


def insert_references(value, references):
    """Replace generated ids and phone numbers, which would stop at 404 or 422."""
    for path, field in examples.list_fields(value):
        if isinstance(field, str) and any(key in references for key in path[-2:]):
            value = examples.replace_field(value, path, references[examples.get_field_name(path)])
    return value


def build_case_strategy(operation, path_parameters):
    has_input = operation.body or operation.query or operation.headers
    modes = GenerationMode if has_input else [GenerationMode.POSITIVE]
    return strategies.one_of(
        [operation.as_strategy(mode, path_parameters=path_parameters) for mode in modes]
    )


def test_generated_requests_get_documented_responses_in_every_role(driver, live_client):
    user, references, values = driver.find_valid_request()

    @seed(FUZZ_SEED)
    @FUZZ_SETTINGS
    @given(build_case_strategy(driver.operation, values["path"]))
    def send_case(case):
        case.query = insert_references(case.query, references)
        case.body = insert_references(case.body, references)
        for name in dict.fromkeys([*ROLES, user]):
            headers = driver.scenario.headers_by_user[name]
            response = case.call(str(live_client.base_url), session, headers)
            case.validate_response(response, CHECKS)
            driver.undo_request(response.status_code)

    with requests.Session() as session:
        session.trust_env = False
        send_case()
