"""Everything between an empty database and a delivered order, through the public interfaces."""

import json
import uuid
from types import SimpleNamespace

from websockets.sync.client import connect

from dev.settings import SERVER_DIRECTORY
from houma.clock import get_current_time
from tests.factories import ALL_DAY_HOURS, ORIGIN
from tests.production.deployment import TIMEOUT_SECONDS

POSITION = ORIGIN._asdict()
ADMIN_PHONE = "0611111101"
PHOTO_PATH = SERVER_DIRECTORY / "dev" / "images" / "harira.webp"


class Account:
    """A user who signs in with the code of the gateway's latest mail."""

    def __init__(self, client, mailbox, phone):
        self.client = client
        self.headers = {}
        self.call_api("POST /auth/code", phone=phone)
        self.code = mailbox.messages[-1].get_content()[:6]
        body = self.call_api("POST /auth/verify", phone=phone, code=self.code, name="Nadia")
        self.id, self.token = body["user"]["id"], body["token"]
        self.headers = {"Authorization": f"Bearer {self.token}"}

    def call_api(self, route, **body):
        headers = self.headers | {"Idempotency-Key": str(uuid.uuid4())}
        response = self.client.request(*route.split(), json=body or None, headers=headers)
        assert response.is_success, response.text
        return response.json() if response.content else None

    def open_socket(self):
        url = self.client.base_url.copy_with(scheme="ws", path="/ws")
        return connect(str(url), additional_headers=self.headers, proxy=None)


def receive_event(socket, event_type):
    events = iter(lambda: json.loads(socket.recv(TIMEOUT_SECONDS)), None)
    return next(event for event in events if event["type"] == event_type)


def open_restaurant(admin, owner):
    """Return the restaurant's only item."""
    zone = admin.call_api(
        "POST /admin/zones",
        name="Maârif",
        centerLat=ORIGIN.lat,
        centerLng=ORIGIN.lng,
        deliveryFeeMad=10,
    )
    restaurant_id = owner.call_api(
        "POST /restaurants", name="Dar Zhor", addressText="Maârif", phone="0522000000", **POSITION
    )["id"]
    path = f"/restaurants/{restaurant_id}"
    admin.call_api(f"POST /admin{path}/approve", zoneId=zone["id"])
    category = owner.call_api(f"POST {path}/menu/categories", name="Soupes")
    files = {"file": PHOTO_PATH.read_bytes()}
    photo = owner.client.post(f"{path}/photos", files=files, headers=owner.headers).json()
    item = owner.call_api(
        f"POST {path}/menu/items",
        categoryId=category["id"],
        name="Harira",
        priceMad=45,
        photoId=photo["id"],
    )
    owner.call_api(f"PATCH {path}/settings", isOpen=True, hours=ALL_DAY_HOURS)
    return SimpleNamespace(id=item["id"], restaurant_id=restaurant_id, photo_url=photo["photoUrl"])


def verify_courier(admin, courier):
    courier.call_api("PUT /couriers/me/application", vehicleType="moped", city="Casablanca")
    admin.call_api(f"POST /admin/couriers/{courier.id}/approve")
    courier.call_api("POST /couriers/me/online", **POSITION)


def place_order(customer, item):
    address = customer.call_api("POST /addresses", label="Maison", text="Maârif", **POSITION)
    return customer.call_api(
        "POST /orders",
        restaurantId=item.restaurant_id,
        mode="delivery",
        addressId=address["id"],
        expectedDeliveryFeeMad=10,
        lines=[{"itemId": item.id, "qty": 1, "expectedLinePriceMad": 45}],
    )["id"]


def deliver_order(order_id, customer, owner, courier):
    status_route = f"PATCH /orders/{order_id}/status"
    with customer.open_socket() as customer_socket, courier.open_socket() as courier_socket:
        customer_socket.send(json.dumps({"type": "subscribe", "orderId": order_id}))
        receive_event(customer_socket, "subscribed")
        receive_event(courier_socket, "connected")
        owner.call_api(status_route, status="accepted", prepMin=20, dispatch="platform")
        owner.call_api(status_route, status="preparing")
        owner.call_api(status_route, status="ready")
        offer_id = receive_event(courier_socket, "job.offer")["offerId"]
        courier.call_api(f"POST /couriers/me/offers/{offer_id}/accept")
        courier.call_api(status_route, status="picked_up")
        ping = POSITION | {"at": get_current_time().isoformat()}
        courier.call_api("POST /couriers/me/pings", pings=[ping])
        receive_event(customer_socket, "courier.ping")
        courier.call_api(status_route, status="delivered", isCashCollected=True)


def start_town(deployment, client, mailbox):
    deployment.run_command(["houma", "create-admin", ADMIN_PHONE, "Nadia Alaoui"])
    phones = [ADMIN_PHONE, "0611111102", "0611111103", "0611111104"]
    admin, owner, courier, customer = (Account(client, mailbox, phone) for phone in phones)
    item = open_restaurant(admin, owner)
    verify_courier(admin, courier)
    order_id = place_order(customer, item)
    deliver_order(order_id, customer, owner, courier)
    return SimpleNamespace(
        deployment=deployment, client=client, customer=customer, item=item, order_id=order_id
    )
