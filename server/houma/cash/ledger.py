"""Balances and statements, derived from orders and payments so that they cannot drift."""

from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    bindparam,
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

# Without a period the bounds are NULL, and so are the sums over the period.
PERIOD_START = bindparam("period_start", None, type_=Order.completed_at.type)
PERIOD_END = bindparam("period_end", None, type_=Order.completed_at.type)
TOTAL_NAMES = (
    "entry_count",
    "delivery_count",
    "kept_mad",
    "owed_mad",
    "paid_mad",
    "balance_mad",
    "advance_mad",
)


def is_in_period(time: SQLColumnExpression[datetime | None]) -> ColumnElement[bool]:
    return and_(time >= PERIOD_START, time < PERIOD_END)


def select_totals(
    model: type[Order | CashPayment], **totals: ColumnElement[Any]
) -> Select[*tuple[Any, ...]]:
    """Group `model` by courier and restaurant. A total that is not in `totals` is 0."""
    columns = [totals.get(name, literal_column("0")).label(name) for name in TOTAL_NAMES]
    pair = (model.courier_id, model.restaurant_id)
    return select(*pair, *columns).group_by(*pair)


_is_delivered_in_period = is_in_period(Order.completed_at)
_is_paid_in_period = is_in_period(CashPayment.created_at)

# Up to three rows per pair: its deliveries, its payments and its advances. Each table is summed
# before the union, in the order of its covering index.
LEDGER = union_all(
    select_totals(
        Order,
        entry_count=func.count().filter(_is_delivered_in_period),
        delivery_count=func.count().filter(_is_delivered_in_period),
        kept_mad=func.sum(Order.delivery_fee_mad).filter(_is_delivered_in_period),
        owed_mad=func.sum(Order.subtotal_mad).filter(_is_delivered_in_period),
        balance_mad=func.sum(Order.subtotal_mad),
    ).where(IS_PLATFORM_DELIVERY),
    select_totals(
        CashPayment,
        entry_count=func.count().filter(_is_paid_in_period),
        paid_mad=func.sum(CashPayment.amount_mad).filter(_is_paid_in_period),
        balance_mad=-func.sum(CashPayment.amount_mad),
    ),
    select_totals(
        Order,
        entry_count=func.count().filter(_is_paid_in_period),
        advance_mad=func.sum(CashPayment.amount_mad),
    ).join_from(Order, CashPayment, IS_ADVANCE),
).subquery("ledger")


def sum_ledger(column: ColumnElement[Any]) -> ColumnElement[Any]:
    return func.coalesce(func.sum(column), ZERO)


BALANCE_MAD = sum_ledger(LEDGER.c.balance_mad)
ADVANCE_MAD = sum_ledger(LEDGER.c.advance_mad)
DUE_MAD = BALANCE_MAD + ADVANCE_MAD
TOTAL_COLUMNS = (
    sum_ledger(LEDGER.c.delivery_count).label("delivery_count"),
    sum_ledger(LEDGER.c.kept_mad + LEDGER.c.owed_mad).label("collected_mad"),
    sum_ledger(LEDGER.c.kept_mad).label("kept_mad"),
    sum_ledger(LEDGER.c.owed_mad).label("owed_mad"),
    sum_ledger(LEDGER.c.paid_mad).label("paid_mad"),
    BALANCE_MAD.label("balance_mad"),
    ADVANCE_MAD.label("advance_mad"),
    DUE_MAD.label("due_mad"),
)

STATEMENT_CURSOR: CursorCodec[tuple[Decimal, UUID, UUID]] = CursorCodec(
    TypeAdapter(tuple[Amount, UUID, UUID])
)


def bind_period(period: Period) -> dict[str, datetime]:
    return {PERIOD_START.key: period.start_time, PERIOD_END.key: period.end_time}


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
    statement = select(*TOTAL_COLUMNS).where(LEDGER.c.courier_id == courier_id)
    return CashTotals.model_validate(session.execute(statement, bind_period(period)).one())


def get_statement_or_raise(
    session: Session, period: Period, *, courier_id: UUID, restaurant_id: UUID
) -> StatementRead:
    totals = select_by_pair(*TOTAL_COLUMNS, courier_id=courier_id, restaurant_id=restaurant_id)
    row = session.execute(select_with_names(totals), bind_period(period)).first()
    if row is None:
        raise NotFoundError("statement", f"{courier_id}/{restaurant_id}")
    return StatementRead.model_validate(row)


def list_statements(
    session: Session, period: Period, cursor: str | None, **party_ids: UUID
) -> StatementPage:
    """List the pairs with a balance or with activity in `period`, largest amount due first."""
    sort_key = (func.abs(DUE_MAD), LEDGER.c.courier_id, LEDGER.c.restaurant_id)
    has_activity = sum_ledger(LEDGER.c.entry_count) > 0
    totals = (
        select_by_pair(*TOTAL_COLUMNS, **party_ids)
        .having(or_(has_activity, BALANCE_MAD != 0, ADVANCE_MAD != 0))
        .order_by(*(column.desc() for column in sort_key))
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        totals = totals.having(tuple_(*sort_key) < STATEMENT_CURSOR.decode_cursor(cursor))
    rows, next_cursor = STATEMENT_CURSOR.split_page(
        session.execute(select_with_names(totals), bind_period(period)).all(),
        lambda row: (abs(row.due_mad), row.courier_id, row.restaurant_id),
    )
    return StatementPage(
        items=list(map(StatementRead.model_validate, rows)), next_cursor=next_cursor
    )
