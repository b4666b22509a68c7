"""Steps of an order's life, through the API."""

import uuid
from datetime import datetime, timedelta

from sqlalchemy import select

from houma.clock import get_current_time
from houma.dispatch.tasks import dispatch_orders
from houma.zones.models import Zone
from tests.factories import create_address, create_item, get_point_north, load_row

KITCHEN_STATUSES = ["accepted", "preparing", "ready"]


def build_line(item, qty=1, **fields):
    price_mad = float(item.price_mad * qty)
    return {"itemId": str(item.id), "qty": qty, "expectedLinePriceMad": price_mad} | fields


def build_order_body(customer, restaurant, *, mode="delivery", price_mad=45, **fields):
    body = {"restaurantId": str(restaurant.id), "mode": mode, "expectedDeliveryFeeMad": 0}
    if "lines" not in fields:
        body["lines"] = [build_line(create_item(restaurant, price_mad=price_mad))]
    if mode == "delivery":
        body["expectedDeliveryFeeMad"] = load_row(Zone, restaurant.zone_id).delivery_fee_mad
        body["addressId"] = str(create_address(customer).id)
    return body | fields


def post_order(client, customer, body, key=None):
    headers = customer.headers | {"Idempotency-Key": key or str(uuid.uuid4())}
    return client.post("/orders", json=body, headers=headers)


def read_json(response):
    assert response.is_success, response.text
    return response.json()


def get_refusal(response):
    return response.status_code, response.json().get("code")


def place_order(client, customer, restaurant, **fields):
    return read_json(post_order(client, customer, build_order_body(customer, restaurant, **fields)))


def get_order(client, user, order, **parameters):
    return read_json(client.get(f"/orders/{order['id']}", params=parameters, headers=user.headers))


def patch_status(client, user, order, status, **fields):
    body = {"status": status} | fields
    return client.patch(f"/orders/{order['id']}/status", json=body, headers=user.headers)


def set_status(client, user, order, status, **fields):
    return read_json(patch_status(client, user, order, status, **fields))


def post_action(client, user, order, path):
    return client.post(f"/orders/{order['id']}/{path}", headers=user.headers)


def put_dispatch(client, user, order, dispatch, **fields):
    body = {"dispatch": dispatch} | fields
    return client.put(f"/orders/{order['id']}/dispatch", json=body, headers=user.headers)


def run_dispatch(client):
    dispatch_orders(client.app.state.runtime)


def get_courier(client, courier):
    return read_json(client.get("/couriers/me", headers=courier.headers))["courier"]


def get_offer(client, courier):
    return get_courier(client, courier)["offer"]


def answer_offer(client, courier, offer, answer):
    return client.post(f"/couriers/me/offers/{offer['id']}/{answer}", headers=courier.headers)


def assign_courier(client, courier):
    """Run the dispatch sweep, and accept the offer that it makes to `courier`."""
    run_dispatch(client)
    return read_json(answer_offer(client, courier, get_offer(client, courier), "accept"))


def advance_order(client, order, restaurant, status, *, courier=None, dispatch="platform"):
    """Move a Placed order to `status`.

    `courier` is assigned as soon as the order is accepted. With `dispatch="self"` the owner drives.
    """
    driver = courier or restaurant.owner
    last_statuses = ["collected"] if order["mode"] == "pickup" else ["picked_up", "delivered"]
    statuses = [*KITCHEN_STATUSES, *last_statuses]
    for next_status in statuses[: statuses.index(status) + 1]:
        user = driver if next_status in ("picked_up", "delivered") else restaurant.owner
        fields = {"prepMin": 5, "dispatch": dispatch, "isCashCollected": True}
        order = set_status(client, user, order, next_status, **fields)
        if next_status == "accepted" and courier:
            order = assign_courier(client, courier)
    return order


def post_pings(client, driver, *pings, **fields):
    body = {"pings": list(pings)} | fields
    return client.post("/couriers/me/pings", json=body, headers=driver.headers)


def build_ping(distance_km=0.5, *, age_seconds=0, **fields):
    fix_time = get_current_time() - timedelta(seconds=age_seconds)
    return get_point_north(distance_km) | {"at": fix_time.isoformat()} | fields


def get_minutes_until(timestamp):
    return (datetime.fromisoformat(timestamp) - get_current_time()) / timedelta(minutes=1)


def list_pushes(client, user, push_type):
    pushes = client.app.state.runtime.services.push_sender.pushes
    return [push for push in pushes if push.user_id == user.id and push.data["type"] == push_type]


def list_rows(client, model):
    with client.app.state.runtime.open_read_session() as session:
        return session.scalars(select(model)).all()
