from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from fastapi import Header
from pydantic import Field

from houma.cash.models import PaymentKind
from houma.pagination import Page
from houma.schemas import IDEMPOTENCY_KEY_PATTERN, Amount, ApiModel, SignedAmount

PaymentKey = Annotated[str, Header(alias="Idempotency-Key", pattern=IDEMPOTENCY_KEY_PATTERN)]


class CashTotals(ApiModel):
    """The first five fields cover the requested period, the last three all time."""

    delivery_count: int
    collected_mad: Amount
    kept_mad: Amount
    owed_mad: Amount
    paid_mad: SignedAmount
    balance_mad: SignedAmount = Field(
        description="Delivered subtotals minus payments. Negative when the restaurant owes."
    )
    advance_mad: Amount = Field(description="Counter payments for deliveries in progress.")
    due_mad: SignedAmount = Field(
        description="balanceMad + advanceMad: the limit of a payment or, if negative, a refund."
    )


class StatementRead(CashTotals):
    courier_id: UUID
    courier_name: str
    restaurant_id: UUID
    restaurant_name: str


class StatementPage(Page[StatementRead]):
    pass


class PaymentCreate(ApiModel):
    amount_mad: Annotated[Amount, Field(gt=0)]


class CounterPaymentCreate(ApiModel):
    order_id: UUID
    courier_id: UUID


class PaymentRead(ApiModel):
    id: UUID
    kind: PaymentKind
    amount_mad: SignedAmount = Field(description="Subtracted from what the courier owes.")
    order_id: UUID | None
    order_number: int | None
    reason: str | None
    created_at: datetime


class PaymentPage(Page[PaymentRead]):
    pass


class CounterPaymentList(ApiModel):
    order_ids: list[UUID]


class EarningsRead(CashTotals):
    first_date: date
    last_date: date


class JobRead(ApiModel):
    order_id: UUID
    order_number: int
    restaurant_id: UUID
    restaurant_name: str
    completed_at: datetime
    is_failed: bool
    fee_mad: Amount
    owed_mad: Amount


class JobPage(Page[JobRead]):
    pass


class TakingsMode(StrEnum):
    PLATFORM_DELIVERY = "platform_delivery"
    SELF_DELIVERY = "self_delivery"
    PICKUP = "pickup"


class ModeTakings(ApiModel):
    mode: TakingsMode
    order_count: int
    takings_mad: Amount


class TakingsRead(ApiModel):
    date: date
    order_count: int
    takings_mad: Amount
    cancelled_count: int
    rejected_count: int
    modes: list[ModeTakings]
