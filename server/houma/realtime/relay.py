"""The one Redis subscription of an API process."""

import asyncio
from typing import Annotated

import structlog
from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from houma.config import Settings
from houma.realtime.connections import ConnectionRegistry
from houma.realtime.publisher import RelayMessage, get_channel_name

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 5

logger = structlog.get_logger()


class Relay:
    def __init__(self, settings: Settings) -> None:
        self.registry = ConnectionRegistry()
        self.subscribed = asyncio.Event()
        self._settings = settings

    async def run_forever(self) -> None:
        while True:
            try:
                await self._run_subscription()
            except Exception as error:
                # Whatever the cause, a dead relay would leave open sockets silent.
                logger.warning("relay_disconnected", error=type(error).__name__)
            self.subscribed.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _run_subscription(self) -> None:
        redis = Redis.from_url(
            self._settings.redis_url,
            client_name=f"{self._settings.redis_prefix}:relay",
            socket_timeout=PING_INTERVAL_SECONDS,
            socket_connect_timeout=PING_INTERVAL_SECONDS,
            # The client's own retry would hide the gap in which messages are lost.
            retry=Retry(NoBackoff(), 0),
        )
        async with redis, redis.pubsub() as subscription:
            await subscription.subscribe(get_channel_name(self._settings.redis_prefix))
            while True:
                await self._handle_next_message(subscription)

    async def _handle_next_message(self, subscription: PubSub) -> None:
        item = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
        if item is None:
            await subscription.ping()
            item = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
        if item is None:
            raise TimeoutError("Redis did not answer PING")
        if item["type"] == "subscribe":
            self.subscribed.set()
            self.registry.broadcast_resync()
        elif item["type"] == "message":
            self.registry.route_message(RelayMessage.model_validate_json(item["data"]))
            # A buffered burst is read without suspending, which would overflow healthy queues.
            await asyncio.sleep(0)


async def get_relay(connection: HTTPConnection) -> Relay:
    relay: Relay = connection.app.state.relay
    return relay


AppRelay = Annotated[Relay, Depends(get_relay)]
