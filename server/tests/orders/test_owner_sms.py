import pytest

from houma.clock import get_current_time
from houma.orders.owner_sms import send_owner_sms
from houma.orders.texts import UNSEEN_ORDER_SMS
from houma.restaurants.models import MemberRole
from houma.users.models import Language
from tests.factories import create_member, create_restaurant
from tests.order_steps import set_status

pytestmark = pytest.mark.usefixtures("clock")


def list_sms_phones(runtime):
    send_owner_sms(runtime)
    return [sms.phone for sms in runtime.services.sms_sender.messages]


def test_undisplayed_order_sends_one_sms_to_owners(runtime, clock, restaurant, order):
    create_member(restaurant)
    clock.shift(119)
    assert list_sms_phones(runtime) == []

    clock.shift(1)
    send_owner_sms(runtime)

    assert list_sms_phones(runtime) == [restaurant.owner.phone]


@pytest.mark.parametrize(("is_own_restaurant", "expected_count"), [(True, 0), (False, 1)])
def test_only_own_staff_can_mark_an_order_displayed(
    client, runtime, clock, restaurant, order, is_own_restaurant, expected_count
):
    reporter = restaurant if is_own_restaurant else create_restaurant()
    url = f"/restaurants/{reporter.id}/orders/displayed"
    client.post(url, json={"orderIds": [order["id"]]}, headers=reporter.owner.headers)
    clock.shift(120)

    assert len(list_sms_phones(runtime)) == expected_count


def test_banned_owner_gets_no_sms(runtime, clock, restaurant, order):
    create_member(restaurant, role=MemberRole.OWNER, banned_at=get_current_time())
    clock.shift(120)

    assert list_sms_phones(runtime) == [restaurant.owner.phone]


def test_cancelled_order_sends_no_sms(client, runtime, clock, customer, order):
    set_status(client, customer, order, "cancelled")
    clock.shift(120)

    assert list_sms_phones(runtime) == []


@pytest.mark.parametrize("language", Language)
def test_sms_fits_one_segment(language):
    assert len(UNSEEN_ORDER_SMS[language].format(number=9999)) <= 70
