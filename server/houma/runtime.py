"""The connections and senders that endpoints and tasks share."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry
from sqlalchemy.orm import Session

from houma.config import Settings
from houma.database import create_database_engine
from houma.notifications.outbox import get_queued_pushes
from houma.notifications.senders import PushSender, SmsSender
from houma.notifications.socket_push import SocketPushSender
from houma.rate_limits import RateLimiter
from houma.realtime.outbox import get_queued_messages
from houma.realtime.publisher import EventPublisher

REDIS_TIMEOUT_SECONDS = 1


@dataclass(frozen=True)
class Services:
    """The implementations that an entry point passes in."""

    sms_sender: SmsSender
    push_sender: PushSender


def create_redis_client(settings: Settings) -> Redis:
    return Redis.from_url(
        settings.redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        # One immediate retry replaces a stale connection without stalling during an outage.
        retry=Retry(NoBackoff(), 1),
    )


def create_socket_push_sender(settings: Settings) -> SocketPushSender:
    return SocketPushSender(EventPublisher(create_redis_client(settings), settings.redis_prefix))


class Runtime:
    def __init__(self, settings: Settings, services: Services) -> None:
        self.settings = settings
        self.services = services
        self.engine = create_database_engine(settings)
        self.redis = create_redis_client(settings)
        self.rate_limiter = RateLimiter(self.redis, settings)
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self._publisher = EventPublisher(self.redis, settings.redis_prefix)

    @contextmanager
    def begin_transaction(self, *, is_single_statement: bool = False) -> Iterator[Session]:
        """Commit on exit, then send the events and pushes that the services queued.

        A single statement is atomic by itself, and saves the round trips of BEGIN and COMMIT.
        """
        engine = self._autocommit_engine if is_single_statement else self.engine
        with Session(engine, expire_on_commit=False) as session, session.begin():
            yield session
        self._publisher.publish_messages(get_queued_messages(session))
        for push in get_queued_pushes(session):
            self.services.push_sender.send(*push)

    def open_read_session(self) -> Session:
        """Return a session for reads only. It saves the round trips of BEGIN and COMMIT."""
        return Session(self._autocommit_engine)

    def close_connections(self) -> None:
        self.engine.dispose()
        self.redis.close()


async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


AppRuntime = Annotated[Runtime, Depends(get_runtime)]
