from fastapi import APIRouter

from houma.admin.audit import record_action
from houma.admin.models import AuditAction
from houma.admin.parameters import UserId
from houma.admin.restaurants import get_restaurant_or_raise
from houma.admin.schemas import AdjustmentCreate
from houma.auth.dependencies import CurrentAdmin
from houma.cash.ledger import get_statement_or_raise, list_statements
from houma.cash.models import PaymentKind
from houma.cash.payments import PaymentDraft, list_payments, record_payment
from houma.cash.schemas import PaymentKey, PaymentPage, PaymentRead, StatementPage, StatementRead
from houma.pagination import CursorParameter
from houma.periods import RequestedPeriod
from houma.restaurants.parameters import RestaurantId
from houma.runtime import AppRuntime

router = APIRouter()


@router.get("/couriers/{userId}/statements")
def list_admin_courier_statements(
    runtime: AppRuntime, user_id: UserId, period: RequestedPeriod, cursor: CursorParameter = None
) -> StatementPage:
    with runtime.open_read_session() as session:
        return list_statements(session, period, cursor, courier_id=user_id)


@router.get("/restaurants/{restaurantId}/statements")
def list_admin_restaurant_statements(
    runtime: AppRuntime,
    restaurant_id: RestaurantId,
    period: RequestedPeriod,
    cursor: CursorParameter = None,
) -> StatementPage:
    with runtime.open_read_session() as session:
        return list_statements(session, period, cursor, restaurant_id=restaurant_id)


@router.get("/couriers/{userId}/statements/{restaurantId}")
def get_admin_statement(
    runtime: AppRuntime, user_id: UserId, restaurant_id: RestaurantId, period: RequestedPeriod
) -> StatementRead:
    with runtime.open_read_session() as session:
        return get_statement_or_raise(
            session, period, courier_id=user_id, restaurant_id=restaurant_id
        )


@router.get("/couriers/{userId}/statements/{restaurantId}/payments")
def list_admin_payments(
    runtime: AppRuntime,
    user_id: UserId,
    restaurant_id: RestaurantId,
    cursor: CursorParameter = None,
) -> PaymentPage:
    with runtime.open_read_session() as session:
        return list_payments(session, cursor, courier_id=user_id, restaurant_id=restaurant_id)


@router.post("/cash-adjustments", status_code=201)
def adjust_cash_balance(
    runtime: AppRuntime, admin: CurrentAdmin, idempotency_key: PaymentKey, body: AdjustmentCreate
) -> PaymentRead:
    draft = PaymentDraft(
        **dict(body),
        kind=PaymentKind.ADJUSTMENT,
        idempotency_key=idempotency_key,
        recorded_by_id=admin.id,
    )
    with runtime.begin_transaction() as session:
        get_restaurant_or_raise(session, body.restaurant_id)
        payment, is_replay = record_payment(session, draft)
        if not is_replay:
            record_action(
                session,
                admin,
                AuditAction.CASH_ADJUSTED,
                user_id=body.courier_id,
                restaurant_id=body.restaurant_id,
                amount_mad=body.amount_mad,
                reason=body.reason,
            )
        return PaymentRead.model_validate(payment)
