"""One user's connection to the API, with the app's polling intervals and socket backoff."""

import asyncio
import json
from contextlib import suppress

import httpx2
from websockets import WebSocketException
from websockets.asyncio.client import connect

REQUEST_TIMEOUT_SECONDS = 15
CONNECTED_POLL_INTERVAL_SECONDS = 20
DISCONNECTED_POLL_INTERVAL_SECONDS = 4
HEARTBEAT_INTERVAL_SECONDS = 20
MAX_BACKOFF_SECONDS = 15
MIN_REFETCH_INTERVAL_SECONDS = 1
LOST_RESPONSE_PROBABILITY = 0.1
REFETCH_EVENT_TYPES = {
    "connected",
    "resync",
    "order.new",
    "order.status",
    "job.offer",
    "courier.updated",
}


class RefusalError(Exception):
    """A 404 or 409: another party has changed the order since the client fetched it."""


class ApiClient:
    def __init__(self, port, user, random, counts):
        self.user_id = str(user.id)
        self.random = random
        self.socket = None
        self._headers = user.headers
        self._counts = counts
        self._socket_url = f"ws://127.0.0.1:{port}/ws"
        self._http = httpx2.AsyncClient(
            base_url=f"http://127.0.0.1:{port}",
            headers=user.headers,
            timeout=REQUEST_TIMEOUT_SECONDS,
            trust_env=False,
            # The URL is plain HTTP, and each TLS context would load the certificate store.
            verify=False,
        )
        self._order_id = None
        self._has_update = asyncio.Event()
        self._has_test_push = asyncio.Event()

    async def call_api(self, route, *, key=None, **body):
        """Retry until the server answers. Some writes are sent again, as after a lost response."""
        method, path = route.split()
        headers = {"Idempotency-Key": key} if key else {}
        failure_count = 0
        while True:
            try:
                response = await self._http.request(
                    method, path, json=body or None, headers=headers
                )
            except httpx2.TransportError as error:
                self._counts[f"Requests failed with {type(error).__name__}"] += 1
            else:
                self._counts[f"Responses {response.status_code}"] += 1
                if method != "GET" and self.random.random() < LOST_RESPONSE_PROBABILITY:
                    self._counts["Responses discarded on purpose"] += 1
                    continue
                if not response.is_server_error:
                    return parse_response(response)
            await self._wait_for_backoff(failure_count)
            failure_count += 1

    async def set_status(self, order, capacity, status, **fields):
        route = f"PATCH /orders/{order['id']}/status?capacity={capacity}"
        return await self.call_api(route, status=status, **fields)

    async def wait_for_update(self):
        """Return after an event, or when the app would poll."""
        await asyncio.sleep(MIN_REFETCH_INTERVAL_SECONDS)
        timeout = (
            CONNECTED_POLL_INTERVAL_SECONDS if self.socket else DISCONNECTED_POLL_INTERVAL_SECONDS
        )
        with suppress(TimeoutError):
            await asyncio.wait_for(self._has_update.wait(), timeout)
        self._has_update.clear()

    async def subscribe_to_order(self, order_id):
        self._order_id = order_id
        if self.socket and order_id:
            with suppress(WebSocketException):
                await self.socket.send(json.dumps({"type": "subscribe", "orderId": order_id}))

    async def receive_test_push(self):
        """Return once a push has travelled from an API worker through Redis to the socket."""
        await self.call_api("POST /users/me/test-alert", delaySeconds=0)
        await self._has_test_push.wait()

    async def maintain_connection(self):
        """Run until cancelled."""
        failure_count = 0
        async with self._http:
            while True:
                with suppress(OSError, WebSocketException):
                    await self._run_socket()
                if self.socket:
                    self._counts["Sockets lost"] += 1
                failure_count = 0 if self.socket else failure_count + 1
                self.socket = None
                await self._wait_for_backoff(failure_count)

    async def _run_socket(self):
        options = {"additional_headers": self._headers, "proxy": None, "ping_interval": None}
        async with connect(self._socket_url, **options) as socket:
            heartbeats = asyncio.create_task(send_heartbeats(socket))
            try:
                async for frame in socket:
                    await self._handle_event(socket, json.loads(frame))
            finally:
                heartbeats.cancel()

    async def _handle_event(self, socket, event):
        self._counts["Events received"] += 1
        if event["type"] == "connected":
            self.socket = socket
            await self.subscribe_to_order(self._order_id)
        if event["type"] in REFETCH_EVENT_TYPES:
            self._has_update.set()
        elif event["type"] == "push" and event["data"]["type"] == "test":
            self._has_test_push.set()

    async def _wait_for_backoff(self, failure_count):
        delay_seconds = min(2**failure_count, MAX_BACKOFF_SECONDS)
        await asyncio.sleep(delay_seconds * self.random.uniform(0.5, 1))


async def send_heartbeats(socket):
    with suppress(WebSocketException):
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            await socket.send(json.dumps({"type": "heartbeat"}))


def parse_response(response):
    if response.status_code in (404, 409):
        raise RefusalError(response.text)
    if not response.is_success:
        raise AssertionError(f"{response.request.url} answered {response.text}")
    return response.json() if response.content else None
