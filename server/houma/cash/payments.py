"""Records and lists payments. Nothing updates or deletes one."""

from dataclasses import asdict, dataclass
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session, joinedload

from houma.cash.ledger import IS_ADVANCE, get_due_amount
from houma.cash.models import CashPayment, PaymentKind
from houma.cash.schemas import PaymentPage, PaymentRead
from houma.couriers.service import lock_courier, queue_courier_update
from houma.errors import ApiError, ErrorCode, NotFoundError
from houma.orders.access import lock_order
from houma.orders.models import DispatchMode, Order
from houma.pagination import PAGE_SIZE, TIME_CURSOR
from houma.restaurants.membership import queue_restaurant_update
from houma.restaurants.models import RestaurantMember


@dataclass(frozen=True, kw_only=True)
class PaymentDraft:
    courier_id: UUID
    restaurant_id: UUID
    kind: PaymentKind
    amount_mad: Decimal
    idempotency_key: str
    recorded_by_id: UUID
    reason: str | None = None


class RecordedPayment(NamedTuple):
    payment: CashPayment
    is_replay: bool


def append_payment(session: Session, payment: CashPayment, courier_id: UUID) -> CashPayment:
    session.add(payment)
    session.flush()
    queue_courier_update(session, courier_id)
    queue_restaurant_update(session, payment.restaurant_id)
    return payment


def check_amount_is_due(session: Session, draft: PaymentDraft) -> None:
    """Catch a mistyped amount, and one payment that two staff phones both record."""
    due_mad = get_due_amount(
        session, courier_id=draft.courier_id, restaurant_id=draft.restaurant_id
    )
    if not min(due_mad, Decimal(0)) <= draft.amount_mad <= max(due_mad, Decimal(0)):
        raise ApiError(
            ErrorCode.PAYMENT_EXCEEDS_BALANCE,
            f"{draft.kind} of {abs(draft.amount_mad)} is not covered by dueMad {due_mad}",
        )


def record_payment(session: Session, draft: PaymentDraft) -> RecordedPayment:
    """Append a payment, refund or adjustment. A repeated key returns the first row."""
    # The courier's row lock serialises the balance check and the key lookup.
    lock_courier(session, draft.courier_id)
    previous = session.scalar(
        select(CashPayment).filter_by(
            courier_id=draft.courier_id,
            restaurant_id=draft.restaurant_id,
            idempotency_key=draft.idempotency_key,
        )
    )
    if previous is not None:
        if (previous.kind, previous.amount_mad) != (draft.kind, draft.amount_mad):
            raise ApiError(
                ErrorCode.PAYMENT_KEY_REUSED,
                "Idempotency-Key already recorded a different kind or amountMad",
            )
        return RecordedPayment(previous, is_replay=True)
    if draft.kind is not PaymentKind.ADJUSTMENT:
        check_amount_is_due(session, draft)
    payment = append_payment(session, CashPayment(**asdict(draft)), draft.courier_id)
    return RecordedPayment(payment, is_replay=False)


def record_counter_payment(
    session: Session, member: RestaurantMember, *, order_id: UUID, courier_id: UUID
) -> CashPayment:
    """Record that `courier_id` paid the order's subtotal. A repeat returns the first row."""
    order = lock_order(session, order_id)
    if order.restaurant_id != member.restaurant_id:
        raise NotFoundError("order", order_id)
    previous = session.scalar(
        select(CashPayment).filter_by(order_id=order_id, courier_id=courier_id)
    )
    if previous is not None:
        return previous
    is_platform_job = order.dispatch is DispatchMode.PLATFORM and order.courier_id == courier_id
    if not order.is_active or not is_platform_job:
        raise ApiError(
            ErrorCode.COUNTER_PAYMENT_UNAVAILABLE,
            f"order {order_id} is not an active platform delivery of courier {courier_id}",
        )
    payment = CashPayment(
        courier_id=courier_id,
        restaurant_id=order.restaurant_id,
        kind=PaymentKind.PAYMENT,
        amount_mad=order.subtotal_mad,
        order=order,
        recorded_by_id=member.user_id,
    )
    return append_payment(session, payment, courier_id)


def list_paid_order_ids(session: Session, restaurant_id: UUID) -> list[UUID]:
    statement = (
        select(Order.id).filter_by(restaurant_id=restaurant_id).join(CashPayment, IS_ADVANCE)
    )
    return list(session.scalars(statement))


def list_payments(
    session: Session, cursor: str | None, *, courier_id: UUID, restaurant_id: UUID
) -> PaymentPage:
    statement = (
        select(CashPayment)
        .filter_by(courier_id=courier_id, restaurant_id=restaurant_id)
        .options(joinedload(CashPayment.order).load_only(Order.number))
        .order_by(CashPayment.created_at.desc(), CashPayment.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        statement = statement.where(
            tuple_(CashPayment.created_at, CashPayment.id) < TIME_CURSOR.decode_cursor(cursor)
        )
    rows, next_cursor = TIME_CURSOR.split_page(
        session.scalars(statement).all(), lambda payment: (payment.created_at, payment.id)
    )
    return PaymentPage(items=list(map(PaymentRead.model_validate, rows)), next_cursor=next_cursor)
