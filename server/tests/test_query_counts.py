"""The number of statements behind a list does not depend on its number of rows."""

from datetime import timedelta
from types import SimpleNamespace
from typing import NamedTuple

import pytest
from sqlalchemy import event

from benchmarks.routes.client import OPERATIONS
from houma.admin.models import AuditAction, AuditEntry
from houma.cash.models import CashPayment, PaymentKind
from houma.clock import get_current_time
from houma.orders.models import OrderStatus
from houma.restaurants.models import MemberRole, RestaurantInvitation
from houma.users.models import Verification
from tests import factories
from tests.cash.support import create_past_order

# The caller of each operation whose response holds a list of rows.
OPERATION_IDS_BY_CALLER = {
    "customer": "listAddresses listOrders listRestaurants getMenu getMyRestaurant",
    "owner": """getTeam getEditableMenu listBoardOrders listOrderHistory listCounterPayments
        listRestaurantStatements listRestaurantPayments""",
    "courier": "listActiveDeliveries listCourierJobs listCourierStatements listCourierPayments",
    "admin": """searchAccounts listAttentionOrders listCourierApplications listAuditEntries
        listRestaurantApplications listZoneRestaurants listAdminZones listAdminPayments
        listAdminCourierStatements listAdminRestaurantStatements""",
}
CALLERS = {
    operation_id: caller
    for caller, operation_ids in OPERATION_IDS_BY_CALLER.items()
    for operation_id in operation_ids.split()
}
QUERY = factories.ORIGIN._asdict() | {"query": "Dar"}


class Measurement(NamedTuple):
    statement_count: int
    response_size_bytes: int


@pytest.fixture
def parties(customer, restaurant, courier):
    users = {"customer": customer, "owner": restaurant.owner, "courier": courier}
    return SimpleNamespace(restaurant=restaurant, admin=factories.create_admin(), **users)


def add_paid_orders(restaurant, courier, customer):
    late_at = get_current_time() - timedelta(minutes=1)
    active = {"status": OrderStatus.PLACED, "completed_at": None, "late_at": late_at}
    for values in ({}, active):
        order = create_past_order(restaurant, courier, customer_id=customer.id, **values)
        pair = {"restaurant_id": restaurant.id, "courier_id": courier.id}
        payment = CashPayment(**pair, order_id=order.id, kind=PaymentKind.PAYMENT, amount_mad=1)
        factories.save_row(payment)


def add_row_to_every_list(parties):
    """Each row references new rows, so that the session's identity map hides no query."""
    restaurant, customer = parties.restaurant, parties.customer
    other_restaurant = factories.create_restaurant(zone_id=restaurant.zone_id)
    factories.create_restaurant(verification=Verification.PENDING)
    factories.create_courier(verification=Verification.PENDING, online=False)
    factories.create_address(customer)
    factories.create_item(restaurant)
    factories.create_member(restaurant)
    add_paid_orders(restaurant, parties.courier, factories.create_user())
    add_paid_orders(restaurant, factories.create_courier(), customer)
    add_paid_orders(other_restaurant, parties.courier, customer)
    references = {"restaurant_id": other_restaurant.id}
    factories.save_row(
        RestaurantInvitation(**references, phone=customer.phone, role=MemberRole.STAFF)
    )
    references |= {"admin_id": factories.create_admin().id, "user_id": other_restaurant.owner.id}
    factories.save_row(AuditEntry(**references, action=AuditAction.RESTAURANT_APPROVED))


def measure_operation(client, parties, operation_id):
    restaurant, courier_id = parties.restaurant, parties.courier.id
    path = OPERATIONS[operation_id][1].format(
        restaurantId=restaurant.id,
        zoneId=restaurant.zone_id,
        courierId=courier_id,
        userId=courier_id,
    )
    headers, statements = getattr(parties, CALLERS[operation_id]).headers, []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(client.app.state.runtime.engine, "before_cursor_execute", record_statement)
    response = client.get(path, params=QUERY, headers=headers)
    event.remove(client.app.state.runtime.engine, "before_cursor_execute", record_statement)
    assert response.status_code == 200, response.text
    return Measurement(len(statements), len(response.content))


def test_every_list_operation_is_measured():
    assert {name for name in OPERATIONS if name.startswith("list")} <= CALLERS.keys()


def test_statement_count_is_independent_of_the_row_count(client, parties):
    add_row_to_every_list(parties)
    short_lists = {name: measure_operation(client, parties, name) for name in CALLERS}
    for _ in range(2):
        add_row_to_every_list(parties)

    for name, short_list in short_lists.items():
        long_list = measure_operation(client, parties, name)
        assert long_list.response_size_bytes > short_list.response_size_bytes, name
        assert long_list.statement_count == short_list.statement_count > 0, name
