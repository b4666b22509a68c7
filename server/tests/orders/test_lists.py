from datetime import timedelta

from houma.clock import get_business_date, get_current_time
from houma.pagination import PAGE_SIZE
from tests.factories import create_restaurant, create_user
from tests.order_steps import build_order_body, place_order, post_order, read_json, set_status


def list_numbers(client, user, url, **parameters):
    page = read_json(client.get(url, params=parameters, headers=user.headers))
    return [order["number"] for order in page["items"]], page.get("nextCursor")


def test_customer_list_filters_by_state(client, customer, restaurant, order):
    set_status(client, customer, order, "cancelled")
    place_order(client, customer, restaurant)
    place_order(client, create_user(), restaurant)

    assert list_numbers(client, customer, "/orders") == ([1002, 1001], None)
    assert list_numbers(client, customer, "/orders", state="active") == ([1002], None)
    assert list_numbers(client, customer, "/orders", state="past") == ([1001], None)


def test_pages_cover_every_order_once(client, customer, restaurant):
    body = build_order_body(customer, restaurant)
    for _ in range(PAGE_SIZE + 1):
        set_status(client, customer, read_json(post_order(client, customer, body)), "cancelled")
    history_url = f"/restaurants/{restaurant.id}/orders/history"

    for user, url in [(customer, "/orders"), (restaurant.owner, history_url)]:
        first_page, cursor = list_numbers(client, user, url)
        assert first_page == list(range(1001 + PAGE_SIZE, 1001, -1))
        assert list_numbers(client, user, url, cursor=cursor) == ([1001], None)


def test_history_lists_one_business_day(client, customer, restaurant, order):
    set_status(client, customer, order, "cancelled")
    url = f"/restaurants/{restaurant.id}/orders/history"
    today = get_business_date(get_current_time())

    assert list_numbers(client, restaurant.owner, url, date=today) == ([1001], None)
    assert list_numbers(client, restaurant.owner, url, date=today - timedelta(days=1)) == ([], None)


def test_board_lists_active_orders_oldest_first(client, customer, restaurant, order):
    set_status(client, customer, order, "cancelled")
    place_order(client, customer, restaurant)
    place_order(client, customer, restaurant)
    place_order(client, customer, create_restaurant())

    numbers, _ = list_numbers(
        client, restaurant.owner, f"/restaurants/{restaurant.id}/orders/active"
    )

    assert numbers == [1002, 1003]
