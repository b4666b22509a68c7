from decimal import Decimal
from typing import Any

from fastapi import APIRouter
from sqlalchemy import ColumnElement, ScalarSelect, func, select

from houma.admin.orders import build_attention_filter
from houma.admin.schemas import AdminOverview
from houma.clock import get_current_time
from houma.couriers.models import Courier
from houma.fulfillment.status import PAID_STATUSES
from houma.orders.models import Order, OrderStatus
from houma.orders.queries import IS_ORDER_ACTIVE
from houma.periods import PeriodUnit, build_period
from houma.restaurants.models import Restaurant
from houma.runtime import AppRuntime
from houma.users.models import Verification

router = APIRouter()


def count_rows(condition: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).where(condition).correlate(None).scalar_subquery()


@router.get("/overview")
def get_admin_overview(runtime: AppRuntime) -> AdminOverview:
    today = build_period(PeriodUnit.DAY)
    is_fulfilled = Order.status.in_(PAID_STATUSES)
    columns: dict[str, ColumnElement[Any]] = {
        "completed_order_count": func.count().filter(is_fulfilled),
        "cancelled_order_count": func.count().filter(Order.status == OrderStatus.CANCELLED),
        "rejected_order_count": func.count().filter(Order.status == OrderStatus.REJECTED),
        "completed_total_mad": func.coalesce(
            func.sum(Order.total_mad).filter(is_fulfilled), Decimal(0)
        ),
        "active_order_count": count_rows(IS_ORDER_ACTIVE),
        "attention_order_count": count_rows(build_attention_filter(get_current_time())),
        "online_courier_count": count_rows(Courier.online.expression),
        "pending_restaurant_count": count_rows(Restaurant.verification == Verification.PENDING),
        "pending_courier_count": count_rows(Courier.verification == Verification.PENDING),
    }
    statement = select(*(column.label(name) for name, column in columns.items())).where(
        today.build_condition(Order.completed_at)
    )
    with runtime.open_read_session() as session:
        return AdminOverview(date=today.first_date, **session.execute(statement).one()._asdict())
