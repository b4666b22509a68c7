from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from houma.database import Base, CreationTime, PrimaryKey
from houma.orders.models import Order


class PaymentKind(StrEnum):
    PAYMENT = "payment"
    REFUND = "refund"
    ADJUSTMENT = "adjustment"


class CashPayment(Base):
    """Cash that changed hands between a courier and a restaurant. Rows are append-only."""

    __tablename__ = "cash_payments"
    __table_args__ = (
        CheckConstraint(
            "CASE kind WHEN 'payment' THEN amount_mad >= 0 WHEN 'refund' THEN amount_mad < 0"
            " ELSE amount_mad <> 0 END",
            name="amount_sign",
        ),
        # The courier is part of the key because a replacement courier pays for the same order.
        UniqueConstraint("order_id", "courier_id"),
        UniqueConstraint("courier_id", "restaurant_id", "idempotency_key"),
        # Balances are summed from these two without reading the table.
        Index(None, "restaurant_id", "courier_id", "created_at", postgresql_include=["amount_mad"]),
        Index(None, "courier_id", "restaurant_id", "created_at", postgresql_include=["amount_mad"]),
    )

    id: Mapped[PrimaryKey]
    # Null once the courier's account is deleted, which requires a zero balance.
    courier_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id"))
    kind: Mapped[PaymentKind]
    # Subtracted from what the courier owes, so a refund is negative.
    amount_mad: Mapped[Decimal]
    # A counter payment is identified by its order, any other by its idempotency key.
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    idempotency_key: Mapped[str | None]
    reason: Mapped[str | None]
    recorded_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]

    order: Mapped[Order | None] = relationship()

    @property
    def order_number(self) -> int | None:
        return self.order.number if self.order else None
