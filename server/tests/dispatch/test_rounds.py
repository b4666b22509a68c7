import pytest

from houma.dispatch.models import JobOffer
from tests.factories import create_courier
from tests.order_steps import (
    advance_order,
    answer_offer,
    assign_courier,
    get_courier,
    get_offer,
    get_order,
    list_pushes,
    list_rows,
    place_order,
    post_action,
    put_dispatch,
    read_json,
    run_dispatch,
)

pytestmark = pytest.mark.usefixtures("clock")


@pytest.fixture
def alerted_order(client, clock, restaurant, order):
    advance_order(client, order, restaurant, "ready")
    clock.shift(60)
    run_dispatch(client)
    return order


def has_alert(client, user, order):
    return get_order(client, user, order)["hasNoCourierAlert"]


def test_five_refusals_alert_and_a_new_round_starts_later(client, clock, restaurant, order):
    couriers = [create_courier(distance_km=distance_km) for distance_km in range(1, 7)]
    advance_order(client, order, restaurant, "ready")
    run_dispatch(client)

    for courier in couriers[:5]:
        answer_offer(client, courier, get_offer(client, courier), "decline")

    assert has_alert(client, restaurant.owner, order)
    clock.shift(119)
    run_dispatch(client)
    assert len(list_rows(client, JobOffer)) == 5
    clock.shift(1)
    assign_courier(client, couriers[0])
    assert not has_alert(client, restaurant.owner, order)


def test_sixty_seconds_without_a_candidate_alert_once(client, clock, customer, restaurant, order):
    advance_order(client, order, restaurant, "ready")
    clock.shift(59)
    run_dispatch(client)
    assert not has_alert(client, restaurant.owner, order)

    clock.shift(1)
    run_dispatch(client)
    run_dispatch(client)

    assert has_alert(client, restaurant.owner, order)
    assert not has_alert(client, customer, order)
    assert len(list_pushes(client, restaurant.owner, "no_courier")) == 1


def test_waiting_hides_the_alert_until_the_next_round_fails(
    client, clock, restaurant, alerted_order
):
    post_action(client, restaurant.owner, alerted_order, "wait-for-courier")
    assert not has_alert(client, restaurant.owner, alerted_order)

    clock.shift(180)
    run_dispatch(client)

    assert has_alert(client, restaurant.owner, alerted_order)


def test_alert_allows_self_delivery_with_the_setting_off(client, restaurant, alerted_order):
    taken = read_json(put_dispatch(client, restaurant.owner, alerted_order, "self"))

    assert (taken["dispatch"], taken["hasNoCourierAlert"]) == ("self", False)


def test_self_delivery_with_the_setting_off_needs_an_alert(client, restaurant, order):
    advance_order(client, order, restaurant, "ready")

    assert put_dispatch(client, restaurant.owner, order, "self").status_code == 409


def test_two_expired_offers_put_the_courier_offline(client, clock, customer, restaurant, courier):
    for _ in range(2):
        advance_order(client, place_order(client, customer, restaurant), restaurant, "ready")
    run_dispatch(client)
    clock.shift(60)
    run_dispatch(client)
    assert get_courier(client, courier)["online"]

    clock.shift(60)
    run_dispatch(client)

    state = get_courier(client, courier)
    assert (state["online"], state["offlineReason"]) == (False, "offers_expired")
    assert len(list_pushes(client, courier, "courier_offline")) == 1
