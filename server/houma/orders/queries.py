"""Reads of orders, each with its restaurant, customer and driver in the same query."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session, joinedload

from houma.errors import NotFoundError
from houma.orders.models import Order
from houma.orders.schemas import OrderListState
from houma.pagination import PAGE_SIZE, TIME_CURSOR
from houma.periods import Period

SELECT_ORDERS = select(Order).options(
    joinedload(Order.restaurant, innerjoin=True),
    joinedload(Order.customer),
    joinedload(Order.courier),
)
IS_ORDER_ACTIVE = Order.completed_at.is_(None)

OrdersAndCursor = tuple[Sequence[Order], str | None]


def get_order_or_raise(session: Session, order_id: UUID) -> Order:
    order = session.scalar(SELECT_ORDERS.where(Order.id == order_id))
    if order is None:
        raise NotFoundError("order", order_id)
    return order


def list_active_orders(session: Session, condition: ColumnElement[bool]) -> Sequence[Order]:
    """Return every matching active order, oldest first."""
    statement = SELECT_ORDERS.where(IS_ORDER_ACTIVE, condition)
    return session.scalars(statement.order_by(Order.created_at, Order.number)).all()


def list_customer_orders(
    session: Session, customer_id: UUID, state: OrderListState | None, cursor: str | None
) -> OrdersAndCursor:
    condition = Order.customer_id == customer_id
    if state is not None:
        condition &= IS_ORDER_ACTIVE if state is OrderListState.ACTIVE else ~IS_ORDER_ACTIVE
    return list_newest_orders(session, condition, Order.created_at, cursor)


def list_completed_orders(
    session: Session, restaurant_id: UUID, period: Period, cursor: str | None
) -> OrdersAndCursor:
    condition = (Order.restaurant_id == restaurant_id) & period.build_condition(Order.completed_at)
    return list_newest_orders(session, condition, Order.completed_at, cursor)


def list_newest_orders(
    session: Session,
    condition: ColumnElement[bool],
    time_column: InstrumentedAttribute[Any],
    cursor: str | None,
) -> OrdersAndCursor:
    statement = SELECT_ORDERS.where(condition).order_by(time_column.desc(), Order.id.desc())
    if cursor is not None:
        statement = statement.where(
            tuple_(time_column, Order.id) < TIME_CURSOR.decode_cursor(cursor)
        )
    orders = session.scalars(statement.limit(PAGE_SIZE + 1)).all()
    return TIME_CURSOR.split_page(orders, lambda order: (getattr(order, time_column.key), order.id))
