import json
from typing import NamedTuple
from urllib.parse import quote, urlencode

import pytest

from tests.e2e_stack.snapshot import restore_snapshot
from tests.production.town import PHOTO_PATH
from tests.robustness import examples


class ValidRequest(NamedTuple):
    user: str
    references: dict
    values: dict


class OperationDriver:
    """Sends requests, and restores the scenario after each write that succeeds."""

    def __init__(self, client, runtime, scenario, operation):
        self._client, self._runtime = client, runtime
        self.scenario, self.operation = scenario, operation
        self.restore_scenario()

    def restore_scenario(self):
        restore_snapshot(self._runtime.engine)
        redis = self._runtime.redis
        for key in redis.scan_iter(f"{self._runtime.settings.redis_prefix}:limits*", count=1000):
            redis.delete(key)

    def undo_request(self, status_code):
        if self.operation.method != "get" and status_code < 300:
            self.restore_scenario()

    def send_request(self, user, values):
        segments = {
            name: quote(str(value), safe="", errors="surrogatepass")
            for name, value in values["path"].items()
        }
        path = self.operation.path.format_map(segments)
        parameters = {name: value for name, value in values["query"].items() if value is not None}
        query = urlencode(parameters, doseq=True, errors="surrogatepass")
        headers = self.scenario.headers_by_user[user] | values["header"]
        options = {}
        if "body" in values:
            headers["Content-Type"] = "application/json"
            options["content"] = json.dumps(values["body"])
        elif self.operation.body:
            options["files"] = {"file": PHOTO_PATH.read_bytes()}
        request = self._client.build_request(
            self.operation.method, f"{path}?{query}", headers=headers, **options
        )
        # Schemathesis cannot read a streamed multipart body.
        request.read()
        response = self._client.send(request)
        self.operation.validate_response(response)
        self.undo_request(response.status_code)
        return response

    def find_valid_request(self):
        refusals = set()
        for references in examples.list_reference_choices(self.operation, self.scenario):
            values = examples.build_request(self.operation, references)
            for user in self.scenario.headers_by_user:
                response = self.send_request(user, values)
                assert not response.is_server_error, (user, values)
                if response.is_success:
                    return ValidRequest(user, references, values)
                refusals.add(response.text)
        pytest.fail(f"no request succeeds, so extend scenario.py or examples.py: {refusals}")
