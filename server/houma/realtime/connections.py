"""The sockets of one API process, and the routing of relay messages to them."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from houma.realtime.events import ResyncEvent, ServerEvent
from houma.realtime.publisher import RelayMessage

MAX_QUEUED_MESSAGE_COUNT = 256


class Connection:
    """One socket's bounded queue. Adding never waits, so a slow socket delays no other."""

    def __init__(self, user_id: UUID) -> None:
        self.user_id = user_id
        self.order_ids: set[UUID] = set()
        self.messages: asyncio.Queue[RelayMessage] = asyncio.Queue(MAX_QUEUED_MESSAGE_COUNT)

    def is_recipient(self, message: RelayMessage) -> bool:
        return self.user_id in message.user_ids or message.order_id in self.order_ids

    def enqueue_message(self, message: RelayMessage) -> None:
        if self.messages.full():
            self.enqueue_resync()
        self.messages.put_nowait(message)

    def enqueue_event(self, event: ServerEvent) -> None:
        self.enqueue_message(RelayMessage(user_ids=[self.user_id], frame=event.model_dump_json()))

    def enqueue_access_check(self) -> None:
        self.enqueue_message(RelayMessage(user_ids=[self.user_id]))

    def enqueue_resync(self) -> None:
        """Replace the backlog after a loss of messages, which may have included a revocation."""
        while not self.messages.empty():
            self.messages.get_nowait()
        self.enqueue_access_check()
        self.enqueue_event(ResyncEvent())


ConnectionIndex = defaultdict[UUID, set[Connection]]


def remove_from_index(index: ConnectionIndex, key: UUID, connection: Connection) -> None:
    index[key].discard(connection)
    if not index[key]:
        del index[key]


class ConnectionRegistry:
    def __init__(self) -> None:
        self._by_user_id: ConnectionIndex = defaultdict(set)
        self._by_order_id: ConnectionIndex = defaultdict(set)

    @contextmanager
    def open_connection(self, user_id: UUID) -> Iterator[Connection]:
        connection = Connection(user_id)
        self._by_user_id[user_id].add(connection)
        try:
            yield connection
        finally:
            for order_id in list(connection.order_ids):
                self.remove_subscription(connection, order_id)
            remove_from_index(self._by_user_id, user_id, connection)

    def add_subscription(self, connection: Connection, order_id: UUID) -> None:
        connection.order_ids.add(order_id)
        self._by_order_id[order_id].add(connection)

    def remove_subscription(self, connection: Connection, order_id: UUID) -> None:
        connection.order_ids.discard(order_id)
        remove_from_index(self._by_order_id, order_id, connection)

    def route_message(self, message: RelayMessage) -> None:
        recipients: set[Connection] = set()
        for user_id in message.user_ids:
            recipients.update(self._by_user_id.get(user_id, ()))
        if message.order_id is not None:
            recipients.update(self._by_order_id.get(message.order_id, ()))
        for connection in recipients:
            connection.enqueue_message(message)

    def broadcast_resync(self) -> None:
        for connections in self._by_user_id.values():
            for connection in connections:
                connection.enqueue_resync()
