from contextlib import ExitStack
from datetime import timedelta

import pytest
from starlette.websockets import WebSocketDisconnect

from houma.auth.tokens import issue_token
from houma.realtime.events import AccountUpdatedEvent, CourierUpdatedEvent
from houma.realtime.outbox import queue_access_check, queue_event
from houma.restaurants.models import RestaurantMember
from tests.factories import create_member, create_restaurant, create_user
from tests.order_steps import place_order


@pytest.fixture
def open_socket(client):
    """Return a function that opens a user's socket and reads its `connected` frame."""
    with ExitStack() as sockets:

        def open_user_socket(user):
            socket = sockets.enter_context(client.websocket_connect("/ws", headers=user.headers))
            socket.user = user
            socket.first_frame = socket.receive_json()
            return socket

        yield open_user_socket


@pytest.fixture
def restaurant(runtime):
    return create_restaurant()


@pytest.fixture
def order_id(client, customer, restaurant):
    return place_order(client, customer, restaurant)["id"]


def publish_event(runtime, **recipients):
    with runtime.begin_transaction() as session:
        queue_event(session, CourierUpdatedEvent(), **recipients)


def list_frame_types(runtime, socket):
    """Return the types of the frames that precede a marker event published now."""
    with runtime.begin_transaction() as session:
        queue_event(session, AccountUpdatedEvent(), user_ids=[socket.user.id])
    return list(iter(lambda: socket.receive_json()["type"], "account.updated"))


def subscribe_to_order(socket, order_id):
    socket.send_json({"type": "subscribe", "orderId": order_id})
    frames = iter(socket.receive_json, None)
    return next(frame["type"] for frame in frames if frame["type"].startswith("subscri"))


def get_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as raised:
        socket.receive_json()
    return raised.value.code


def test_first_frame_carries_the_user(client, open_socket, customer):
    user = client.get("/users/me", headers=customer.headers).json()

    assert open_socket(customer).first_frame == {"type": "connected", "user": user}


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
def test_socket_without_a_valid_token_is_closed(client, headers):
    with client.websocket_connect("/ws", headers=headers) as socket:
        assert get_close_code(socket) == 4401


def test_heartbeat_is_answered(open_socket, customer):
    socket = open_socket(customer)

    socket.send_json({"type": "heartbeat"})

    assert socket.receive_json() == {"type": "heartbeat"}


def test_event_reaches_every_socket_of_its_user_only(runtime, open_socket, customer):
    sockets = [open_socket(customer), open_socket(customer)]
    other_socket = open_socket(create_user())

    publish_event(runtime, user_ids=[customer.id])

    assert [socket.receive_json()["type"] for socket in sockets] == ["courier.updated"] * 2
    assert list_frame_types(runtime, other_socket) == []


def test_subscriber_gets_the_order_events(runtime, order_id, open_socket, customer):
    socket = open_socket(customer)
    assert subscribe_to_order(socket, order_id) == "subscribed"

    publish_event(runtime, order_id=order_id)

    assert list_frame_types(runtime, socket) == ["courier.updated"]


def test_unsubscribing_stops_the_order_events(runtime, order_id, open_socket, customer):
    socket = open_socket(customer)
    subscribe_to_order(socket, order_id)
    socket.send_json({"type": "unsubscribe", "orderId": order_id})
    socket.send_json({"type": "heartbeat"})
    socket.receive_json()

    publish_event(runtime, order_id=order_id)

    assert list_frame_types(runtime, socket) == []


def test_order_of_another_user_is_refused(runtime, order_id, open_socket):
    socket = open_socket(create_user())
    assert subscribe_to_order(socket, order_id) == "subscription.refused"

    publish_event(runtime, order_id=order_id)

    assert list_frame_types(runtime, socket) == []


def test_removed_member_loses_the_subscription(runtime, restaurant, order_id, open_socket):
    member = create_member(restaurant)
    socket = open_socket(member)
    subscribe_to_order(socket, order_id)

    with runtime.begin_transaction() as session:
        session.delete(session.get(RestaurantMember, member.id))
        queue_access_check(session, member.id)
        queue_event(session, CourierUpdatedEvent(), order_id=order_id)

    assert socket.receive_json() == {"type": "subscription.refused", "orderId": order_id}
    assert list_frame_types(runtime, socket) == []


def test_sign_out_closes_only_the_sockets_of_its_session(client, runtime, open_socket, customer):
    other_device_socket = open_socket(customer)
    with runtime.begin_transaction() as session:
        token = issue_token(session, runtime.settings, customer.id)
    customer.headers = {"Authorization": f"Bearer {token}"}
    socket = open_socket(customer)

    client.post("/auth/sign-out", headers=customer.headers)

    assert get_close_code(socket) == 4401
    assert list_frame_types(runtime, other_device_socket) == []


def test_expired_token_closes_the_socket(open_socket, customer, clock):
    socket = open_socket(customer)
    socket.send_json({"type": "heartbeat"})
    socket.receive_json()
    clock.shift(timedelta(days=30))

    socket.send_json({"type": "heartbeat"})

    assert get_close_code(socket) == 4401


def test_idle_socket_is_closed(open_socket, customer, monkeypatch):
    monkeypatch.setattr("houma.sockets.handler.IDLE_TIMEOUT_SECONDS", 0)

    assert get_close_code(open_socket(customer)) == 4408


@pytest.mark.parametrize(
    "content",
    [
        {"text": "not JSON"},
        {"text": '{"type": "unknown"}'},
        {"text": '{"type": "subscribe", "orderId": "1"}'},
        {"text": "[" * 1000},
        {"bytes": b"\x00"},
    ],
)
def test_invalid_frame_closes_the_socket(open_socket, customer, content):
    socket = open_socket(customer)

    socket.send({"type": "websocket.receive"} | content)

    assert get_close_code(socket) == 4400


def test_relay_reconnects_and_requests_a_resync(runtime, open_socket, customer):
    socket = open_socket(customer)
    relay_name = f"{runtime.settings.redis_prefix}:relay"
    [relay_id] = [item["id"] for item in runtime.redis.client_list() if item["name"] == relay_name]

    runtime.redis.client_kill_filter(_id=relay_id)

    assert socket.receive_json() == {"type": "resync"}
    assert list_frame_types(runtime, socket) == []


def test_socket_is_refused_while_redis_is_down(client_without_redis, customer, monkeypatch):
    monkeypatch.setattr("houma.sockets.router.RELAY_TIMEOUT_SECONDS", 0)

    with client_without_redis.websocket_connect("/ws", headers=customer.headers) as socket:
        assert get_close_code(socket) == 1013
