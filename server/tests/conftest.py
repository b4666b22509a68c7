import json
import socket
import uuid

import pytest
import time_machine
from fastapi.testclient import TestClient

from dev.provisioning import (
    create_database_if_missing,
    drop_database,
    migrate_database,
    replace_database_name,
)
from dev.senders import FakePushSender, FakeSmsSender
from dev.settings import DevSettings
from houma.app import create_app
from houma.clock import get_current_time
from houma.config import Settings
from houma.models import metadata
from houma.realtime.publisher import RelayMessage, get_channel_name
from houma.runtime import Services
from tests import factories
from tests.order_steps import place_order


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    """Production defaults, on a database and a Redis prefix that belong to this process."""
    name = f"houma_test_{uuid.uuid4().hex[:12]}"
    addresses = DevSettings()
    database_url = replace_database_name(addresses.database_url, name)
    create_database_if_missing(database_url)
    migrate_database(database_url)
    yield Settings(
        database_url=database_url,
        redis_url=addresses.redis_url,
        redis_prefix=name,
        secret_key=uuid.uuid4().hex,
        uploads_directory=tmp_path_factory.mktemp("uploads"),
    )
    drop_database(database_url)


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings, Services(FakeSmsSender(), FakePushSender()))


@pytest.fixture(scope="session")
def running_client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def runtime(app):
    """The application's runtime, with an empty database. Factories write through it."""
    runtime = app.state.runtime
    factories.bind_runtime(runtime)
    yield runtime
    with runtime.engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
    for key in runtime.redis.scan_iter(f"*{runtime.settings.redis_prefix}*", count=1000):
        runtime.redis.delete(key)
    runtime.services.sms_sender.messages.clear()
    runtime.services.push_sender.pushes.clear()


@pytest.fixture
def client(running_client, runtime):
    return running_client


@pytest.fixture
def closed_port():
    """A loopback port that is reserved, but on which nothing listens."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]


@pytest.fixture
def client_without_redis(runtime, closed_port):
    settings = runtime.settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{closed_port}"})
    with TestClient(create_app(settings, runtime.services)) as client:
        yield client


@pytest.fixture
def customer(runtime):
    return factories.create_user()


@pytest.fixture
def restaurant(runtime):
    return factories.create_restaurant()


@pytest.fixture
def courier(runtime):
    return factories.create_courier()


@pytest.fixture
def order(client, customer, restaurant):
    """A Placed delivery order of 45 MAD plus the fee, to an address 1 km away."""
    return place_order(client, customer, restaurant)


@pytest.fixture
def clock():
    """A frozen clock: `clock.shift(seconds)`, `clock.move_to(datetime)`."""
    with time_machine.travel(get_current_time(), tick=False) as traveller:
        yield traveller


@pytest.fixture
def read_events(runtime):
    """Return a function that lists the events published since its last call.

    Each event carries its recipients under `userIds`.
    """
    channel_name = get_channel_name(runtime.settings.redis_prefix)
    with runtime.redis.pubsub() as subscription:
        subscription.subscribe(channel_name)
        subscription.get_message(timeout=5)

        def read(event_type):
            # The reply to PING arrives after every message that was published before it.
            subscription.ping()
            events = []
            while (item := subscription.get_message(timeout=5))["type"] != "pong":
                message = RelayMessage.model_validate_json(item["data"])
                if message.frame is not None:
                    events.append(json.loads(message.frame) | {"userIds": message.user_ids})
            return [event for event in events if event["type"] == event_type]

        yield read
