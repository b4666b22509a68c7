from typing import Annotated
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field

from houma.auth.dependencies import CurrentUser
from houma.orders.models import Actor, Order
from houma.orders.owner_sms import cancel_owner_sms
from houma.orders.queries import list_active_orders, list_completed_orders
from houma.orders.schemas import OrderList, OrderPage
from houma.orders.views import build_order_read
from houma.pagination import CursorParameter
from houma.periods import DateParameter, PeriodUnit, build_period
from houma.restaurants.membership import get_member_or_raise
from houma.restaurants.parameters import RestaurantId
from houma.runtime import AppRuntime
from houma.schemas import ApiModel

MAX_DISPLAYED_ORDER_COUNT = 500

router = APIRouter(prefix="/restaurants/{restaurantId}/orders", tags=["orders"])


class DisplayedOrders(ApiModel):
    order_ids: Annotated[list[UUID], Field(max_length=MAX_DISPLAYED_ORDER_COUNT)]


@router.get("/active")
def list_board_orders(
    runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId
) -> OrderList:
    """Every active order of the restaurant, oldest first."""
    with runtime.open_read_session() as session:
        get_member_or_raise(session, restaurant_id, user.id)
        orders = list_active_orders(session, Order.restaurant_id == restaurant_id)
        return OrderList(items=[build_order_read(order, Actor.RESTAURANT) for order in orders])


@router.get("/history")
def list_order_history(
    runtime: AppRuntime,
    user: CurrentUser,
    restaurant_id: RestaurantId,
    business_date: DateParameter = None,
    cursor: CursorParameter = None,
) -> OrderPage:
    """The orders completed on a business day (default: today), most recent first."""
    with runtime.open_read_session() as session:
        get_member_or_raise(session, restaurant_id, user.id)
        day = build_period(PeriodUnit.DAY, business_date)
        orders, next_cursor = list_completed_orders(session, restaurant_id, day, cursor)
        items = [build_order_read(order, Actor.RESTAURANT) for order in orders]
        return OrderPage(items=items, next_cursor=next_cursor)


@router.post("/displayed", status_code=204)
def mark_orders_displayed(
    runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId, body: DisplayedOrders
) -> None:
    """Report that a staff device shows these orders, so that the owners get no SMS."""
    with runtime.begin_transaction() as session:
        get_member_or_raise(session, restaurant_id, user.id)
        cancel_owner_sms(session, restaurant_id, body.order_ids)
