import pytest
from sqlalchemy.exc import IntegrityError

from houma.realtime.events import AccountUpdatedEvent
from houma.realtime.outbox import queue_event
from houma.users.models import User


def test_event_is_published_after_the_commit(runtime, customer, read_events):
    with runtime.begin_transaction() as session:
        queue_event(session, AccountUpdatedEvent(), user_ids=[customer.id])
        assert read_events("account.updated") == []

    assert [event["userIds"] for event in read_events("account.updated")] == [[customer.id]]


def test_failed_commit_publishes_nothing(runtime, customer, read_events):
    def commit_duplicate_user():
        with runtime.begin_transaction() as session:
            queue_event(session, AccountUpdatedEvent(), user_ids=[customer.id])
            session.add(User(phone=customer.phone, name="Duplicate"))

    with pytest.raises(IntegrityError):
        commit_duplicate_user()

    assert read_events("account.updated") == []
