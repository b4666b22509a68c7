from collections.abc import Sequence
from uuid import UUID

import structlog
from pydantic import BaseModel
from redis import Redis, RedisError

logger = structlog.get_logger()


class RelayMessage(BaseModel):
    """What travels over Redis to the relay of every API process."""

    user_ids: list[UUID] = []
    order_id: UUID | None = None
    # The serialised event. None asks the relay to authorise the sockets of `user_ids` again.
    frame: str | None = None


def get_channel_name(redis_prefix: str) -> str:
    return f"{redis_prefix}:events"


class EventPublisher:
    def __init__(self, redis: Redis, redis_prefix: str) -> None:
        self._redis = redis
        self._channel_name = get_channel_name(redis_prefix)

    def publish_messages(self, messages: Sequence[RelayMessage]) -> None:
        """Log a failure instead of raising: the change is committed, and clients also poll."""
        try:
            for message in messages:
                self._redis.publish(self._channel_name, message.model_dump_json())
        except RedisError as error:
            logger.warning("publish_failed", error=str(error))
