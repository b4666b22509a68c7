"""One authenticated socket: a task that reads client frames and a task that drains its queue."""

import asyncio
from datetime import timedelta
from uuid import UUID

import anyio
from fastapi import WebSocket, WebSocketDisconnect, WebSocketException

from houma.clock import get_current_time
from houma.realtime.connections import Connection, ConnectionRegistry
from houma.realtime.events import (
    ConnectedEvent,
    HeartbeatEvent,
    SubscribedEvent,
    SubscriptionRefusedEvent,
)
from houma.sockets.access import SocketAccess
from houma.sockets.frames import (
    ClientFrame,
    CloseCode,
    HeartbeatFrame,
    SubscribeFrame,
    UnsubscribeFrame,
    parse_client_frame,
)

IDLE_TIMEOUT_SECONDS = 120
MAX_SUBSCRIPTION_COUNT = 100
# Ends a socket whose token expired, or whose revocation was never published.
ACCESS_CHECK_INTERVAL = timedelta(minutes=5)


class SocketHandler:
    def __init__(
        self,
        websocket: WebSocket,
        registry: ConnectionRegistry,
        connection: Connection,
        access: SocketAccess,
    ) -> None:
        self._websocket = websocket
        self._registry = registry
        self._connection = connection
        self._access = access
        # Without it, an access check could miss a subscription that is being authorised.
        self._subscription_lock = asyncio.Lock()

    async def serve_socket(self) -> None:
        """Run until either task raises."""
        event = ConnectedEvent(user=await self._access.load_user())
        await self._websocket.send_text(event.model_dump_json())
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(self._send_messages)
            await self._handle_frames()

    async def _send_messages(self) -> None:
        while True:
            message = await self._connection.messages.get()
            if message.frame is None:
                await self._check_access()
            elif self._connection.is_recipient(message):
                await self._websocket.send_text(message.frame)

    async def _handle_frames(self) -> None:
        checked_at = get_current_time()
        while True:
            frame = await self._receive_frame()
            if get_current_time() - checked_at >= ACCESS_CHECK_INTERVAL:
                checked_at = get_current_time()
                self._connection.enqueue_access_check()
            match frame:
                case HeartbeatFrame():
                    self._connection.enqueue_event(HeartbeatEvent())
                case SubscribeFrame():
                    await self._subscribe_to_order(frame.order_id)
                case UnsubscribeFrame():
                    self._registry.remove_subscription(self._connection, frame.order_id)

    async def _receive_frame(self) -> ClientFrame:
        try:
            async with asyncio.timeout(IDLE_TIMEOUT_SECONDS):
                message = await self._websocket.receive()
        except TimeoutError:
            reason = f"no frame for {IDLE_TIMEOUT_SECONDS} s"
            raise WebSocketException(CloseCode.IDLE_TIMEOUT, reason) from None
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        return parse_client_frame(message.get("text") or "")

    async def _subscribe_to_order(self, order_id: UUID) -> None:
        connection = self._connection
        async with self._subscription_lock:
            has_capacity = len(connection.order_ids | {order_id}) <= MAX_SUBSCRIPTION_COUNT
            if has_capacity and await self._access.can_subscribe(connection.user_id, order_id):
                self._registry.add_subscription(connection, order_id)
                connection.enqueue_event(SubscribedEvent(order_id=order_id))
            else:
                self._refuse_subscription(order_id)

    async def _check_access(self) -> None:
        await self._access.load_user()
        async with self._subscription_lock:
            for order_id in list(self._connection.order_ids):
                if not await self._access.can_subscribe(self._connection.user_id, order_id):
                    self._refuse_subscription(order_id)

    def _refuse_subscription(self, order_id: UUID) -> None:
        self._registry.remove_subscription(self._connection, order_id)
        self._connection.enqueue_event(SubscriptionRefusedEvent(order_id=order_id))
