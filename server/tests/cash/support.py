from decimal import Decimal
from uuid import uuid4

from houma.clock import get_current_time
from houma.orders.models import DispatchMode, Order, OrderMode, OrderStatus
from tests.factories import save_row
from tests.order_steps import read_json


def create_past_order(restaurant, courier=None, *, subtotal_mad=77, fee_mad=10, **values):
    """Return an order that was delivered just now."""
    now = get_current_time()
    subtotal = Decimal(str(subtotal_mad))
    defaults = {
        "number": 1042,
        "restaurant_id": restaurant.id,
        "courier_id": courier and courier.id,
        "idempotency_key": uuid4().hex,
        "request_digest": "",
        "mode": OrderMode.DELIVERY,
        "lines": [],
        "subtotal_mad": subtotal,
        "delivery_fee_mad": fee_mad,
        "total_mad": subtotal + fee_mad,
        "status": OrderStatus.DELIVERED,
        "status_history": [],
        "dispatch": DispatchMode.PLATFORM,
        "accept_deadline_at": now,
        "completed_at": now,
    }
    return save_row(Order(**defaults | values))


def add_key(user, key=None):
    return user.headers | {"Idempotency-Key": key or uuid4().hex}


def post_payment(client, restaurant, courier, amount_mad, *, key=None, user=None):
    return client.post(
        f"/restaurants/{restaurant.id}/statements/{courier.id}/payments",
        json={"amountMad": amount_mad},
        headers=add_key(user or restaurant.owner, key),
    )


def post_refund(client, restaurant, courier, amount_mad):
    return client.post(
        f"/couriers/me/statements/{restaurant.id}/refunds",
        json={"amountMad": amount_mad},
        headers=add_key(courier),
    )


def post_counter_payment(client, restaurant, courier, order_id):
    return client.post(
        f"/restaurants/{restaurant.id}/counter-payments",
        json={"orderId": str(order_id), "courierId": str(courier.id)},
        headers=restaurant.owner.headers,
    )


def post_adjustment(client, admin, restaurant, courier, amount_mad, *, key=None):
    body = {
        "courierId": str(courier.id),
        "restaurantId": str(restaurant.id),
        "amountMad": amount_mad,
        "reason": "Youssef a payé hier",
    }
    return client.post("/admin/cash-adjustments", json=body, headers=add_key(admin, key))


def get_json(client, path, user, **params):
    return read_json(client.get(path, params=params, headers=user.headers))


def get_earnings(client, courier, **params):
    return get_json(client, "/couriers/me/earnings", courier, **params)


def read_all_pages(client, path, user, **params):
    page = get_json(client, path, user, **params)
    items = page["items"]
    while page["nextCursor"]:
        page = get_json(client, path, user, cursor=page["nextCursor"], **params)
        items += page["items"]
    return items
