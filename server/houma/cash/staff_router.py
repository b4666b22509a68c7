from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from houma.auth.dependencies import CurrentUser
from houma.cash import ledger, payments, reports
from houma.cash.models import PaymentKind
from houma.cash.schemas import (
    CounterPaymentCreate,
    CounterPaymentList,
    PaymentCreate,
    PaymentKey,
    PaymentPage,
    PaymentRead,
    StatementPage,
    StatementRead,
    TakingsRead,
)
from houma.pagination import CursorParameter
from houma.periods import DateParameter, PeriodUnit, RequestedPeriod, build_period
from houma.restaurants.membership import get_member_or_raise
from houma.restaurants.parameters import RestaurantId
from houma.runtime import AppRuntime

router = APIRouter(prefix="/restaurants/{restaurantId}", tags=["cash"])

CourierId = Annotated[UUID, Path(alias="courierId")]


@router.get("/takings")
def get_takings(
    runtime: AppRuntime,
    user: CurrentUser,
    restaurant_id: RestaurantId,
    business_date: DateParameter = None,
) -> TakingsRead:
    with runtime.open_read_session() as session:
        get_member_or_raise(session, restaurant_id, user.id)
        day = build_period(PeriodUnit.DAY, business_date)
        return reports.calculate_takings(session, restaurant_id, day)


@router.get("/statements")
def list_restaurant_statements(
    runtime: AppRuntime,
    user: CurrentUser,
    restaurant_id: RestaurantId,
    period: RequestedPeriod,
    cursor: CursorParameter = None,
) -> StatementPage:
    with runtime.open_read_session() as session:
        get_member_or_raise(session, restaurant_id, user.id)
        return ledger.list_statements(session, period, cursor, restaurant_id=restaurant_id)


@router.get("/statements/{courierId}")
def get_restaurant_statement(
    runtime: AppRuntime,
    user: CurrentUser,
    restaurant_id: RestaurantId,
    courier_id: CourierId,
    period: RequestedPeriod,
) -> StatementRead:
    with runtime.open_read_session() as session:
        get_member_or_raise(session, restaurant_id, user.id)
        return ledger.get_statement_or_raise(
            session, period, courier_id=courier_id, restaurant_id=restaurant_id
        )


@router.get("/statements/{courierId}/payments")
def list_restaurant_payments(
    runtime: AppRuntime,
    user: CurrentUser,
    restaurant_id: RestaurantId,
    courier_id: CourierId,
    cursor: CursorParameter = None,
) -> PaymentPage:
    with runtime.open_read_session() as session:
        get_member_or_raise(session, restaurant_id, user.id)
        return payments.list_payments(
            session, cursor, courier_id=courier_id, restaurant_id=restaurant_id
        )


@router.post("/statements/{courierId}/payments", status_code=201)
def record_payment(
    runtime: AppRuntime,
    user: CurrentUser,
    restaurant_id: RestaurantId,
    courier_id: CourierId,
    idempotency_key: PaymentKey,
    body: PaymentCreate,
) -> PaymentRead:
    draft = payments.PaymentDraft(
        courier_id=courier_id,
        restaurant_id=restaurant_id,
        kind=PaymentKind.PAYMENT,
        amount_mad=body.amount_mad,
        idempotency_key=idempotency_key,
        recorded_by_id=user.id,
    )
    with runtime.begin_transaction() as session:
        get_member_or_raise(session, restaurant_id, user.id)
        return PaymentRead.model_validate(payments.record_payment(session, draft).payment)


@router.get("/counter-payments")
def list_counter_payments(
    runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId
) -> CounterPaymentList:
    """List the active orders whose current courier has paid at the counter."""
    with runtime.open_read_session() as session:
        get_member_or_raise(session, restaurant_id, user.id)
        return CounterPaymentList(order_ids=payments.list_paid_order_ids(session, restaurant_id))


@router.post("/counter-payments", status_code=201)
def record_counter_payment(
    runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId, body: CounterPaymentCreate
) -> PaymentRead:
    with runtime.begin_transaction() as session:
        member = get_member_or_raise(session, restaurant_id, user.id)
        payment = payments.record_counter_payment(
            session, member, order_id=body.order_id, courier_id=body.courier_id
        )
        return PaymentRead.model_validate(payment)
