from typing import Annotated

from fastapi import APIRouter, Header, Query, Response

from houma.auth.dependencies import CurrentUser
from houma.orders.access import require_capacities
from houma.orders.models import Actor, Order
from houma.orders.parameters import Capacity, OrderId
from houma.orders.placement import find_order_by_key, place_order
from houma.orders.placement_schemas import OrderCreate
from houma.orders.queries import get_order_or_raise, list_active_orders, list_customer_orders
from houma.orders.schemas import OrderList, OrderListState, OrderLookup, OrderPage, OrderRead
from houma.orders.views import build_order_read
from houma.pagination import CursorParameter
from houma.responses import build_json_response
from houma.runtime import AppRuntime
from houma.schemas import IDEMPOTENCY_KEY_PATTERN
from houma.users.models import Role

router = APIRouter(tags=["orders"])


@router.post("/orders", status_code=201, response_model=OrderRead)
def create_order(
    runtime: AppRuntime,
    user: CurrentUser,
    body: OrderCreate,
    key: Annotated[str, Header(alias="Idempotency-Key", pattern=IDEMPOTENCY_KEY_PATTERN)],
) -> Response:
    with runtime.begin_transaction() as session:
        order = build_order_read(place_order(session, user.id, key, body), Actor.CUSTOMER)
    return build_json_response(order, status_code=201)


@router.get("/orders")
def list_orders(
    runtime: AppRuntime,
    user: CurrentUser,
    state: OrderListState | None = None,
    cursor: CursorParameter = None,
) -> OrderPage:
    """The orders that the caller placed, newest first."""
    with runtime.open_read_session() as session:
        orders, next_cursor = list_customer_orders(session, user.id, state, cursor)
        items = [build_order_read(order, Actor.CUSTOMER) for order in orders]
        return OrderPage(items=items, next_cursor=next_cursor)


@router.get("/orders/lookup")
def look_up_order(
    runtime: AppRuntime,
    user: CurrentUser,
    key: Annotated[str, Query(alias="idempotencyKey", pattern=IDEMPOTENCY_KEY_PATTERN)],
) -> OrderLookup:
    """The order that an idempotency key created, if any."""
    with runtime.begin_transaction() as session:
        order = find_order_by_key(session, user.id, key)
        return OrderLookup(order=build_order_read(order, Actor.CUSTOMER) if order else None)


@router.get("/orders/{orderId}")
def get_order(
    runtime: AppRuntime, user: CurrentUser, order_id: OrderId, capacity: Capacity = None
) -> OrderRead:
    with runtime.open_read_session() as session:
        order = get_order_or_raise(session, order_id)
        if capacity is Actor.ADMIN and Role.ADMIN in user.roles:
            return build_order_read(order, Actor.ADMIN)
        return build_order_read(order, require_capacities(session, order, user.id, capacity)[0])


@router.get("/deliveries")
def list_active_deliveries(runtime: AppRuntime, user: CurrentUser) -> OrderList:
    """The orders that the caller is delivering, as a courier or a staff driver, oldest first."""
    with runtime.open_read_session() as session:
        orders = list_active_orders(session, Order.courier_id == user.id)
        return OrderList(items=[build_order_read(order, Actor.DRIVER) for order in orders])
