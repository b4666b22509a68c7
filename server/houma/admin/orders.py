"""An administrator's view of orders, and actions on them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, tuple_
from sqlalchemy.orm import Session

from houma.admin.audit import record_action
from houma.admin.models import AuditAction
from houma.admin.schemas import AdminOrderPage, AdminOrderRead
from houma.auth.tokens import Principal
from houma.clock import get_current_time
from houma.errors import NotFoundError
from houma.fulfillment.adjustments import restart_dispatch
from houma.fulfillment.schemas import OrderStatusUpdate
from houma.fulfillment.status import change_status
from houma.orders.access import lock_order
from houma.orders.attention import build_attention_conditions
from houma.orders.models import Actor, Order
from houma.orders.queries import IS_ORDER_ACTIVE, SELECT_ORDERS
from houma.orders.transitions import OrderAction
from houma.orders.views import build_order_read
from houma.pagination import PAGE_SIZE, TIME_CURSOR


def build_attention_filter(now: datetime) -> ColumnElement[bool]:
    return and_(IS_ORDER_ACTIVE, or_(*build_attention_conditions(now).values()))


def list_oldest_orders(
    session: Session, condition: ColumnElement[bool], now: datetime
) -> list[AdminOrderRead]:
    conditions = build_attention_conditions(now)
    rows = session.execute(
        SELECT_ORDERS.add_columns(*(IS_ORDER_ACTIVE & flag for flag in conditions.values()))
        .where(condition)
        .order_by(Order.created_at, Order.id)
        .limit(PAGE_SIZE + 1)
    )
    return [
        AdminOrderRead(
            order=build_order_read(order, Actor.ADMIN),
            customer_id=order.customer_id,
            attention_reasons=[
                reason for reason, applies in zip(conditions, flags, strict=True) if applies
            ],
        )
        for order, *flags in rows
    ]


def list_orders_needing_attention(session: Session, cursor: str | None) -> AdminOrderPage:
    now = get_current_time()
    condition = build_attention_filter(now)
    if cursor:
        condition &= tuple_(Order.created_at, Order.id) > TIME_CURSOR.decode_cursor(cursor)
    items, next_cursor = TIME_CURSOR.split_page(
        list_oldest_orders(session, condition, now),
        lambda item: (item.order.created_at, item.order.id),
    )
    return AdminOrderPage(items=list(items), next_cursor=next_cursor)


def get_order_details_or_raise(session: Session, order_id: UUID) -> AdminOrderRead:
    items = list_oldest_orders(session, Order.id == order_id, get_current_time())
    if not items:
        raise NotFoundError("order", order_id)
    return items[0]


def complete_order(
    session: Session,
    admin: Principal,
    order_id: UUID,
    request: OrderStatusUpdate,
    action: AuditAction,
) -> None:
    order = lock_order(session, order_id)
    previous_version = order.version
    change_status(session, order, admin.id, [Actor.ADMIN], request)
    # A repeated request succeeds without a change.
    if order.version != previous_version:
        record_action(
            session,
            admin,
            action,
            order_id=order_id,
            restaurant_id=order.restaurant_id,
            reason=request.reason,
        )


def reassign_order(session: Session, admin: Principal, order_id: UUID) -> None:
    order = lock_order(session, order_id)
    record_action(
        session,
        admin,
        AuditAction.ORDER_REASSIGNED,
        order_id=order_id,
        restaurant_id=order.restaurant_id,
    )
    restart_dispatch(session, order, admin.id, Actor.ADMIN, OrderAction.REASSIGN)
