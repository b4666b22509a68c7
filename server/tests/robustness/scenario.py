"""A marketplace in which every operation succeeds for at least one user."""

from dataclasses import dataclass
from datetime import datetime

from houma.clock import get_current_time
from houma.orders.actions import COURIER_SILENCE_TIMEOUT
from houma.orders.models import Order
from houma.restaurants.models import MemberRole, RestaurantInvitation
from houma.users.models import Verification
from tests import factories
from tests.auth.sign_in_steps import PHONE, receive_code
from tests.cash.support import create_past_order, post_adjustment
from tests.order_steps import advance_order, get_offer, place_order, run_dispatch

PRICE_MAD = 45
FEE_MAD = 10
FREE_OPTION = {"name": "Tajine", "price_mad": "0"}


@dataclass
class Scenario:
    time: datetime
    headers_by_user: dict[str, dict[str, str]]
    # By field or parameter name: the stored values that a generator cannot guess.
    references: dict[str, list]


def create_scenario(client):
    customer, admin = factories.create_user(), factories.create_admin()
    restaurant = factories.create_restaurant(delivery_fee_mad=FEE_MAD, self_delivery_enabled=True)
    pending_restaurant = factories.create_restaurant(verification=Verification.PENDING)
    suspended_restaurant = factories.create_restaurant(is_suspended=True)
    courier, other_courier = (factories.create_courier(distance_km=km) for km in (0.5, 1))
    debtor_restaurant = factories.create_restaurant()
    item = factories.create_item(restaurant, price_mad=PRICE_MAD, options=[FREE_OPTION])
    invitation = RestaurantInvitation(
        restaurant_id=restaurant.id, phone=customer.phone, role=MemberRole.STAFF
    )
    orders = create_orders(client, customer, restaurant, courier, item)
    create_past_order(restaurant, courier)
    post_adjustment(client, admin, debtor_restaurant, courier, 20).raise_for_status()
    other_users = [
        courier,
        factories.create_member(restaurant),
        factories.create_courier(online=False, verification=Verification.PENDING),
        factories.create_courier(online=False, is_suspended=True),
        factories.create_user(banned_at=get_current_time()),
    ]
    restaurants = [restaurant, pending_restaurant, suspended_restaurant, debtor_restaurant]
    ids = {
        "addressId": [factories.create_address(customer).id],
        "categoryId": [item.category_id],
        "courierId": [courier.id],
        "driverId": [restaurant.owner.id],
        "ids": [item.category_id, item.id],
        "invitationId": [factories.save_row(invitation).id],
        "itemId": [item.id],
        "offerId": [get_offer(client, other_courier)["id"]],
        "orderId": [order["id"] for order in orders],
        "orderIds": [orders[0]["id"]],
        "restaurantId": [row.id for row in restaurants],
        "restaurantIds": [restaurant.id],
        "soldOutItemIds": [item.id],
        "userId": [user.id for user in other_users],
        "zoneId": [restaurant.zone_id, factories.create_zone().id],
    }
    references = {name: list(map(str, values)) for name, values in ids.items()}
    references |= {
        "phone": [PHONE, customer.phone],
        "code": [receive_code(client)],
        "photoId": [None],
    }
    users = {
        "customer": customer,
        "staff": restaurant.owner,
        "courier": courier,
        "administrator": admin,
        "applicant": pending_restaurant.owner,
        "courier with an offer": other_courier,
        "new user": factories.create_user(),
    }
    headers_by_user = {"guest": {}} | {name: user.headers for name, user in users.items()}
    return Scenario(get_current_time(), headers_by_user, references)


def create_orders(client, customer, restaurant, courier, item):
    """Return orders that are Placed, with a silent courier, picked up, and without a courier."""
    lines = [{"itemId": str(item.id), "qty": 1, "expectedLinePriceMad": PRICE_MAD}]
    customers = [customer, customer, factories.create_user(), factories.create_user()]
    orders = [place_order(client, user, restaurant, lines=lines) for user in customers]
    _, assigned, picked_up, offered = orders
    advance_order(client, assigned, restaurant, "ready", courier=courier)
    advance_order(client, picked_up, restaurant, "picked_up", dispatch="self")
    advance_order(client, offered, restaurant, "accepted")
    run_dispatch(client)
    now = get_current_time()
    update_order(assigned, assigned_at=now - COURIER_SILENCE_TIMEOUT)
    update_order(offered, no_courier_alert_at=now)
    return orders


def update_order(order, **values):
    factories.update_row(factories.load_row(Order, order["id"]), **values)
