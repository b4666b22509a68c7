from fastapi import APIRouter

from houma.auth.dependencies import CurrentUser
from houma.cash import ledger, payments, reports
from houma.cash.models import PaymentKind
from houma.cash.schemas import (
    EarningsRead,
    JobPage,
    PaymentCreate,
    PaymentKey,
    PaymentPage,
    PaymentRead,
    StatementPage,
    StatementRead,
)
from houma.pagination import CursorParameter
from houma.periods import RequestedPeriod
from houma.restaurants.parameters import RestaurantId
from houma.runtime import AppRuntime

router = APIRouter(prefix="/couriers/me", tags=["cash"])


@router.get("/earnings")
def get_earnings(runtime: AppRuntime, user: CurrentUser, period: RequestedPeriod) -> EarningsRead:
    with runtime.open_read_session() as session:
        return reports.calculate_earnings(session, user.id, period)


@router.get("/jobs")
def list_courier_jobs(
    runtime: AppRuntime, user: CurrentUser, period: RequestedPeriod, cursor: CursorParameter = None
) -> JobPage:
    with runtime.open_read_session() as session:
        return reports.list_jobs(session, user.id, period, cursor)


@router.get("/statements")
def list_courier_statements(
    runtime: AppRuntime, user: CurrentUser, period: RequestedPeriod, cursor: CursorParameter = None
) -> StatementPage:
    with runtime.open_read_session() as session:
        return ledger.list_statements(session, period, cursor, courier_id=user.id)


@router.get("/statements/{restaurantId}")
def get_courier_statement(
    runtime: AppRuntime, user: CurrentUser, restaurant_id: RestaurantId, period: RequestedPeriod
) -> StatementRead:
    with runtime.open_read_session() as session:
        return ledger.get_statement_or_raise(
            session, period, courier_id=user.id, restaurant_id=restaurant_id
        )


@router.get("/statements/{restaurantId}/payments")
def list_courier_payments(
    runtime: AppRuntime,
    user: CurrentUser,
    restaurant_id: RestaurantId,
    cursor: CursorParameter = None,
) -> PaymentPage:
    with runtime.open_read_session() as session:
        return payments.list_payments(
            session, cursor, courier_id=user.id, restaurant_id=restaurant_id
        )


@router.post("/statements/{restaurantId}/refunds", status_code=201)
def record_refund(
    runtime: AppRuntime,
    user: CurrentUser,
    restaurant_id: RestaurantId,
    idempotency_key: PaymentKey,
    body: PaymentCreate,
) -> PaymentRead:
    draft = payments.PaymentDraft(
        courier_id=user.id,
        restaurant_id=restaurant_id,
        kind=PaymentKind.REFUND,
        amount_mad=-body.amount_mad,
        idempotency_key=idempotency_key,
        recorded_by_id=user.id,
    )
    with runtime.begin_transaction() as session:
        return PaymentRead.model_validate(payments.record_payment(session, draft).payment)
