import json
import uuid

from houma.realtime.connections import MAX_QUEUED_MESSAGE_COUNT, ConnectionRegistry
from houma.realtime.publisher import RelayMessage

USER_ID, OTHER_USER_ID, ORDER_ID = (uuid.uuid4() for _ in range(3))


def drain_frames(connection):
    return [connection.messages.get_nowait().frame for _ in range(connection.messages.qsize())]


def test_subscribed_recipient_gets_a_message_once():
    registry = ConnectionRegistry()
    with registry.open_connection(USER_ID) as connection:
        registry.add_subscription(connection, ORDER_ID)

        registry.route_message(RelayMessage(user_ids=[USER_ID], order_id=ORDER_ID, frame="a"))

    assert drain_frames(connection) == ["a"]


def test_closed_connection_gets_nothing():
    registry = ConnectionRegistry()
    with registry.open_connection(USER_ID) as connection:
        registry.add_subscription(connection, ORDER_ID)

    registry.route_message(RelayMessage(user_ids=[USER_ID], order_id=ORDER_ID, frame="a"))

    assert drain_frames(connection) == []


def test_slow_connection_gets_a_resync_while_another_gets_every_message():
    registry = ConnectionRegistry()
    frames = [str(index) for index in range(MAX_QUEUED_MESSAGE_COUNT + 1)]
    received_frames = []
    with (
        registry.open_connection(USER_ID) as slow_connection,
        registry.open_connection(OTHER_USER_ID) as fast_connection,
    ):
        for frame in frames:
            registry.route_message(RelayMessage(user_ids=[USER_ID, OTHER_USER_ID], frame=frame))
            received_frames += drain_frames(fast_connection)

    access_check, resync, last_frame = drain_frames(slow_connection)
    assert (access_check, json.loads(resync), last_frame) == (None, {"type": "resync"}, frames[-1])
    assert received_frames == frames
