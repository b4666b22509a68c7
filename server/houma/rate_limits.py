"""Rate limits that all API processes share through Redis."""

import ipaddress
import math
import time

import limits
import structlog
from fastapi import Request
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis, RedisError

from houma.config import Settings
from houma.errors import RateLimitError

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

logger = structlog.get_logger()


def get_client_network(request: Request) -> str:
    """Return the client's IPv4 address, or its IPv6 network, all of which one subscriber owns.

    Uvicorn has applied X-Forwarded-For if, and only if, the peer is a trusted proxy.
    """
    host = request.client.host if request.client else ""
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    network = ipaddress.IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


class RateLimiter:
    """Counts in Redis, or per process during an outage, which then neither blocks nor unlimits."""

    def __init__(self, redis: Redis, settings: Settings) -> None:
        storage = RedisStorage(
            settings.redis_url,
            connection_pool=redis.connection_pool,
            key_prefix=f"{settings.redis_prefix}:limits",
        )
        self._shared_counters = FixedWindowRateLimiter(storage)
        self._local_counters = FixedWindowRateLimiter(MemoryStorage())

    def consume_or_raise(self, name: str, rate: str, key: str = "") -> None:
        """Count one request of `key` against `rate`, for example "10/minute"."""
        try:
            consume_counter(self._shared_counters, name, rate, key)
        except RedisError as error:
            logger.warning("rate_limit_storage_unavailable", error=type(error).__name__)
            consume_counter(self._local_counters, name, rate, key)


def consume_counter(counters: FixedWindowRateLimiter, name: str, rate: str, key: str) -> None:
    limit = limits.parse(rate)
    if not counters.hit(limit, name, key):
        reset_time = counters.get_window_stats(limit, name, key).reset_time
        raise RateLimitError(f"{name} exceeds {limit}", math.ceil(reset_time - time.time()))
