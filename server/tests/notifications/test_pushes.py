import uuid

from dev.senders import FakePushSender
from houma.notifications.pushes import PushText, PushType, queue_localized_push
from houma.runtime import create_socket_push_sender
from houma.users.models import Language, Role
from tests.factories import create_user


def test_each_user_gets_the_push_in_own_language(runtime):
    users = [create_user(language=language) for language in Language]
    translations = {language: PushText(language.value, "body") for language in Language}
    order_id = uuid.uuid4()

    with runtime.begin_transaction() as session:
        queue_localized_push(
            session,
            [user.id for user in users],
            translations,
            push_type=PushType.ORDER_NEW,
            role=Role.RESTAURANT,
            order_id=order_id,
        )

    pushes = runtime.services.push_sender.pushes
    assert {push.user_id: push.title for push in pushes} == {u.id: u.language for u in users}
    assert pushes[0].data == {"type": "order_new", "role": "restaurant", "orderId": str(order_id)}


def test_development_sender_forwards_to_the_socket_sender(settings, read_events):
    user_id = uuid.uuid4()

    FakePushSender(create_socket_push_sender(settings)).send(user_id, "Title", "Body", {"a": "b"})

    assert read_events("push") == [
        {"type": "push", "title": "Title", "body": "Body", "data": {"a": "b"}, "userIds": [user_id]}
    ]
