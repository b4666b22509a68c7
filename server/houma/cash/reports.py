"""A courier's earnings and a restaurant's takings."""

from collections import Counter
from decimal import Decimal
from uuid import UUID

from sqlalchemy import case, func, or_, select, tuple_
from sqlalchemy.orm import Session

from houma.cash.ledger import get_courier_totals
from houma.cash.schemas import EarningsRead, JobPage, JobRead, ModeTakings, TakingsMode, TakingsRead
from houma.orders.models import DispatchMode, Order, OrderStatus
from houma.pagination import PAGE_SIZE, TIME_CURSOR
from houma.periods import Period
from houma.restaurants.models import Restaurant

TAKINGS_MODES = {
    (OrderStatus.DELIVERED, DispatchMode.PLATFORM): TakingsMode.PLATFORM_DELIVERY,
    (OrderStatus.DELIVERED, DispatchMode.SELF): TakingsMode.SELF_DELIVERY,
    (OrderStatus.COLLECTED, DispatchMode.NONE): TakingsMode.PICKUP,
}

IS_DELIVERED = Order.status == OrderStatus.DELIVERED

SELECT_JOBS = (
    select(
        Order.id.label("order_id"),
        Order.number.label("order_number"),
        Order.restaurant_id,
        Restaurant.name.label("restaurant_name"),
        Order.completed_at,
        (~IS_DELIVERED).label("is_failed"),
        case((IS_DELIVERED, Order.delivery_fee_mad), else_=0).label("fee_mad"),
        case((IS_DELIVERED, Order.subtotal_mad), else_=0).label("owed_mad"),
    )
    .join(Order.restaurant)
    .where(
        Order.dispatch == DispatchMode.PLATFORM,
        or_(IS_DELIVERED, Order.status_history.contains([{"status": OrderStatus.PICKED_UP}])),
    )
    .order_by(Order.completed_at.desc(), Order.id.desc())
    .limit(PAGE_SIZE + 1)
)


def calculate_earnings(session: Session, courier_id: UUID, period: Period) -> EarningsRead:
    totals = get_courier_totals(session, courier_id, period)
    return EarningsRead(first_date=period.first_date, last_date=period.last_date, **dict(totals))


def list_jobs(session: Session, courier_id: UUID, period: Period, cursor: str | None) -> JobPage:
    """List delivered jobs, and those that failed after pickup, newest first."""
    statement = SELECT_JOBS.where(
        Order.courier_id == courier_id, period.build_condition(Order.completed_at)
    )
    if cursor:
        statement = statement.where(
            tuple_(Order.completed_at, Order.id) < TIME_CURSOR.decode_cursor(cursor)
        )
    jobs, next_cursor = TIME_CURSOR.split_page(
        [JobRead.model_validate(row) for row in session.execute(statement)],
        lambda job: (job.completed_at, job.order_id),
    )
    return JobPage(items=list(jobs), next_cursor=next_cursor)


def calculate_takings(session: Session, restaurant_id: UUID, day: Period) -> TakingsRead:
    # A platform courier keeps the fee. In the other modes the restaurant keeps the total.
    takings = case(
        (Order.dispatch == DispatchMode.PLATFORM, Order.subtotal_mad), else_=Order.total_mad
    )
    rows = session.execute(
        select(Order.status, Order.dispatch, func.count(), func.sum(takings))
        .where(Order.restaurant_id == restaurant_id, day.build_condition(Order.completed_at))
        .group_by(Order.status, Order.dispatch)
    )
    modes = {
        mode: ModeTakings(mode=mode, order_count=0, takings_mad=Decimal(0)) for mode in TakingsMode
    }
    counts_by_status: Counter[OrderStatus] = Counter()
    for status, dispatch, order_count, takings_mad in rows:
        counts_by_status[status] += order_count
        if mode := TAKINGS_MODES.get((status, dispatch)):
            modes[mode] = ModeTakings(mode=mode, order_count=order_count, takings_mad=takings_mad)
    return TakingsRead(
        date=day.first_date,
        order_count=sum(mode.order_count for mode in modes.values()),
        takings_mad=sum((mode.takings_mad for mode in modes.values()), Decimal(0)),
        cancelled_count=counts_by_status[OrderStatus.CANCELLED],
        rejected_count=counts_by_status[OrderStatus.REJECTED],
        modes=list(modes.values()),
    )
