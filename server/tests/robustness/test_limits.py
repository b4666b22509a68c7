"""Oversized and malformed input, and overload, on a real Uvicorn."""

import http.client
import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, closing
from threading import Barrier

import pytest
from websockets import ConnectionClosedError
from websockets.sync.client import connect

from houma.realtime.connections import MAX_QUEUED_MESSAGE_COUNT
from houma.realtime.events import PushEvent
from houma.realtime.outbox import queue_event
from houma.server import MAX_FRAME_SIZE_BYTES
from tests.factories import create_user
from tests.production.deployment import TIMEOUT_SECONDS
from tests.production.town import receive_event

OVERSIZED_BODY_BYTES = 30_000_000
CHUNK = b" " * 100_000
CONNECTION_COUNT = 200
JSON_HEADERS = {"Content-Type": "application/json"}


def open_connection(client):
    url = client.base_url
    return closing(http.client.HTTPConnection(url.host, url.port, timeout=TIMEOUT_SECONDS))


def open_socket(client, user, **options):
    url = str(client.base_url.copy_with(scheme="ws", path="/ws"))
    return connect(url, additional_headers=user.headers, proxy=None, **options)


def post_raw_address(client, user, content):
    return client.post("/addresses", content=content, headers=user.headers | JSON_HEADERS)


@pytest.mark.parametrize("is_photo", [False, True])
def test_oversized_body_is_refused_before_it_is_sent(live_client, restaurant, is_photo):
    path = f"/restaurants/{restaurant.id}/photos" if is_photo else "/addresses"
    content_type = "multipart/form-data; boundary=a" if is_photo else "application/json"
    headers = {"Content-Type": content_type, "Content-Length": str(OVERSIZED_BODY_BYTES)}

    with open_connection(live_client) as connection:
        connection.request("POST", path, headers=restaurant.owner.headers | headers)
        response = connection.getresponse()

        assert (response.status, json.load(response)["code"]) == (413, "request_too_large")


def test_oversized_chunked_body_is_refused(live_client, customer):
    chunks = (CHUNK for _ in range(OVERSIZED_BODY_BYTES // len(CHUNK)))

    response = post_raw_address(live_client, customer, chunks)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")
    assert "X-Request-Id" in response.headers


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("[" * 50_000 + "]" * 50_000, id="deep array"),
        pytest.param('{"label":' * 500 + "1" + "}" * 500, id="deep object"),
        pytest.param('{"lat":' + "9" * 100_000 + "}", id="100,000 digits"),
        pytest.param('{"\\ud800":1}', id="lone surrogate in a key"),
        pytest.param(b"\xff\xfe\xfd", id="invalid UTF-8"),
        pytest.param('{"label":', id="truncated"),
    ],
)
def test_malformed_json_is_invalid_input(live_client, customer, content):
    response = post_raw_address(live_client, customer, content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


@pytest.mark.parametrize(
    "message",
    [
        pytest.param(" " * (MAX_FRAME_SIZE_BYTES + 1), id="one frame"),
        pytest.param([" " * MAX_FRAME_SIZE_BYTES] * 2, id="fragments"),
    ],
)
def test_oversized_message_closes_the_socket(live_client, customer, message):
    with open_socket(live_client, customer) as socket:
        receive_event(socket, "connected")

        with pytest.raises(ConnectionClosedError) as raised:  # noqa: PT012
            socket.send(message)
            receive_event(socket, "heartbeat")

    assert raised.value.rcvd.code == 1009


def test_concurrent_connections_do_not_deadlock_the_pools(live_client, customer):
    barrier = Barrier(CONNECTION_COUNT, timeout=TIMEOUT_SECONDS)

    def update_name(index):
        with open_connection(live_client) as connection:
            connection.connect()
            barrier.wait()
            body = json.dumps({"name": f"Salma {index}"})
            connection.request("PATCH", "/users/me", body, customer.headers | JSON_HEADERS)
            return connection.getresponse().status

    with ThreadPoolExecutor(CONNECTION_COUNT) as executor:
        statuses = set(executor.map(update_name, range(CONNECTION_COUNT)))

    assert statuses == {200}


def test_stalled_socket_delays_no_other(live_client, runtime, customer):
    """The events exceed the TCP buffers and the server's queue of the stalled socket."""
    stalled_user = create_user()
    with ExitStack() as sockets:
        stalled_socket = sockets.enter_context(open_socket(live_client, stalled_user, max_queue=1))
        socket = sockets.enter_context(open_socket(live_client, customer))
        receive_event(stalled_socket, "connected")
        receive_event(socket, "connected")

        for index in range(2 * MAX_QUEUED_MESSAGE_COUNT):
            event = PushEvent(title=str(index), body=CHUNK, data={})
            with runtime.begin_transaction() as session:
                queue_event(session, event, user_ids=[stalled_user.id, customer.id])
            assert receive_event(socket, "push")["title"] == str(index)

        assert receive_event(stalled_socket, "resync") == {"type": "resync"}
