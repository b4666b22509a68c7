import json

import pytest
from sqlalchemy.exc import IntegrityError

from houma.logs import describe_exception
from houma.users.models import User
from tests.factories import save_row


def test_database_error_is_described_without_its_values(customer):
    with pytest.raises(IntegrityError, match=customer.phone[1:]) as raised:
        save_row(User(phone=customer.phone, name="Duplicate"))

    description = describe_exception(raised.value)

    assert customer.phone not in json.dumps(description)
    assert description["cause"]["constraint"] == "uq_users_phone"
    assert any("save_row" in frame for frame in description["frames"])
