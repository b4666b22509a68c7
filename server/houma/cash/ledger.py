"""Balances and statements, derived from orders and payments so that they cannot drift."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Label,
    Select,
    and_,
    func,
    literal,
    literal_column,
    or_,
    select,
    tuple_,
    union_all,
)
from sqlalchemy.orm import Session

from houma.cash.models import CashPayment
from houma.cash.schemas import CashTotals, StatementPage, StatementRead
from houma.errors import NotFoundError
from houma.orders.models import DispatchMode, Order, OrderStatus
from houma.pagination import PAGE_SIZE, CursorCodec
from houma.periods import Period
from houma.restaurants.models import Restaurant
from houma.schemas import Amount
from houma.users.models import User

ZERO = literal_column("0::numeric", CashPayment.amount_mad.type)

# Inlined values let a prepared statement use the partial indexes on orders.
IS_PLATFORM_DELIVERY = and_(
    Order.status == literal(OrderStatus.DELIVERED, Order.status.type, literal_execute=True),
    Order.dispatch == literal(DispatchMode.PLATFORM, Order.dispatch.type, literal_execute=True),
)

# Joins an active order to the counter payment of its current courier.
IS_ADVANCE = and_(
    CashPayment.order_id == Order.id,
    CashPayment.courier_id == Order.courier_id,
    Order.completed_at.is_(None),
)

# One row per delivery, per payment and per advance.
LEDGER = union_all(
    select(
        Order.courier_id,
        Order.restaurant_id,
        Order.completed_at.label("at"),
        literal_column("1").label("delivery_count"),
        Order.delivery_fee_mad.label("kept_mad"),
        Order.subtotal_mad.label("owed_mad"),
        ZERO.label("paid_mad"),
        ZERO.label("advance_mad"),
    ).where(IS_PLATFORM_DELIVERY),
    select(
        CashPayment.courier_id,
        CashPayment.restaurant_id,
        CashPayment.created_at,
        literal_column("0"),
        ZERO,
        ZERO,
        CashPayment.amount_mad,
        ZERO,
    ),
    select(
        Order.courier_id,
        Order.restaurant_id,
        CashPayment.created_at,
        literal_column("0"),
        ZERO,
        ZERO,
        ZERO,
        CashPayment.amount_mad,
    ).join(CashPayment, IS_ADVANCE),
).subquery("ledger")

BALANCE_MAD = func.coalesce(func.sum(LEDGER.c.owed_mad - LEDGER.c.paid_mad), ZERO)
ADVANCE_MAD = func.coalesce(func.sum(LEDGER.c.advance_mad), ZERO)
DUE_MAD = BALANCE_MAD + ADVANCE_MAD

STATEMENT_CURSOR: CursorCodec[tuple[Decimal, UUID, UUID]] = CursorCodec(
    TypeAdapter(tuple[Amount, UUID, UUID])
)


def build_total_columns(period: Period) -> list[Label[Any]]:
    is_in_period = period.build_condition(LEDGER.c.at)

    def sum_period(column: ColumnElement[Any], name: str) -> Label[Any]:
        return func.coalesce(func.sum(column).filter(is_in_period), 0).label(name)

    return [
        sum_period(LEDGER.c.delivery_count, "delivery_count"),
        sum_period(LEDGER.c.kept_mad + LEDGER.c.owed_mad, "collected_mad"),
        sum_period(LEDGER.c.kept_mad, "kept_mad"),
        sum_period(LEDGER.c.owed_mad, "owed_mad"),
        sum_period(LEDGER.c.paid_mad, "paid_mad"),
        BALANCE_MAD.label("balance_mad"),
        ADVANCE_MAD.label("advance_mad"),
        DUE_MAD.label("due_mad"),
    ]


def select_by_pair(*columns: ColumnElement[Any], **party_ids: UUID) -> Select[*tuple[Any, ...]]:
    """Group the ledger by courier and restaurant. `party_ids` holds either id or both."""
    return (
        select(LEDGER.c.courier_id, LEDGER.c.restaurant_id, *columns)
        .where(LEDGER.c.courier_id.is_not(None))
        .filter_by(**party_ids)
        .group_by(LEDGER.c.courier_id, LEDGER.c.restaurant_id)
    )


def select_with_names(totals: Select[*tuple[Any, ...]]) -> Select[*tuple[Any, ...]]:
    pairs = totals.subquery()
    return (
        select(pairs, User.name.label("courier_name"), Restaurant.name.label("restaurant_name"))
        .join(User, User.id == pairs.c.courier_id)
        .join(Restaurant, Restaurant.id == pairs.c.restaurant_id)
        .order_by(
            func.abs(pairs.c.due_mad).desc(),
            pairs.c.courier_id.desc(),
            pairs.c.restaurant_id.desc(),
        )
    )


def get_due_amount(session: Session, *, courier_id: UUID, restaurant_id: UUID) -> Decimal:
    statement = select(DUE_MAD).where(
        LEDGER.c.courier_id == courier_id, LEDGER.c.restaurant_id == restaurant_id
    )
    due_mad: Decimal = session.scalars(statement).one()
    return due_mad


def has_open_balance(session: Session, **party_ids: UUID) -> bool:
    """Check each pair separately, since a debt to one party does not offset another's."""
    return (
        session.execute(select_by_pair(**party_ids).having(BALANCE_MAD != 0).limit(1)).first()
        is not None
    )


def get_courier_totals(session: Session, courier_id: UUID, period: Period) -> CashTotals:
    statement = select(*build_total_columns(period)).where(LEDGER.c.courier_id == courier_id)
    return CashTotals.model_validate(session.execute(statement).one())


def get_statement_or_raise(
    session: Session, period: Period, *, courier_id: UUID, restaurant_id: UUID
) -> StatementRead:
    totals = select_by_pair(
        *build_total_columns(period), courier_id=courier_id, restaurant_id=restaurant_id
    )
    row = session.execute(select_with_names(totals)).first()
    if row is None:
        raise NotFoundError("statement", f"{courier_id}/{restaurant_id}")
    return StatementRead.model_validate(row)


def list_statements(
    session: Session, period: Period, cursor: str | None, **party_ids: UUID
) -> StatementPage:
    """List the pairs with a balance or with activity in `period`, largest amount due first."""
    sort_key = (func.abs(DUE_MAD), LEDGER.c.courier_id, LEDGER.c.restaurant_id)
    has_activity = func.bool_or(period.build_condition(LEDGER.c.at))
    totals = (
        select_by_pair(*build_total_columns(period), **party_ids)
        .having(or_(has_activity, BALANCE_MAD != 0, ADVANCE_MAD != 0))
        .order_by(*(column.desc() for column in sort_key))
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        totals = totals.having(tuple_(*sort_key) < STATEMENT_CURSOR.decode_cursor(cursor))
    rows, next_cursor = STATEMENT_CURSOR.split_page(
        session.execute(select_with_names(totals)).all(),
        lambda row: (abs(row.due_mad), row.courier_id, row.restaurant_id),
    )
    return StatementPage(
        items=list(map(StatementRead.model_validate, rows)), next_cursor=next_cursor
    )
