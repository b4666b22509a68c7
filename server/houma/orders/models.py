from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from houma.database import Base, CreationTime, PrimaryKey
from houma.restaurants.models import Restaurant
from houma.users.models import User


class OrderMode(StrEnum):
    DELIVERY = "delivery"
    PICKUP = "pickup"


class OrderStatus(StrEnum):
    PLACED = "placed"
    ACCEPTED = "accepted"
    PREPARING = "preparing"
    READY = "ready"
    PICKED_UP = "picked_up"
    DELIVERED = "delivered"
    COLLECTED = "collected"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class DispatchMode(StrEnum):
    PLATFORM = "platform"
    SELF = "self"
    NONE = "none"


class Actor(StrEnum):
    """The capacity in which someone acts on an order."""

    CUSTOMER = "customer"
    RESTAURANT = "restaurant"
    DRIVER = "driver"
    ADMIN = "admin"
    SYSTEM = "system"


class Order(Base):
    __tablename__ = "orders"
    __table_args__ = (
        CheckConstraint("total_mad = subtotal_mad + delivery_fee_mad", name="total"),
        CheckConstraint("mode = 'delivery' OR delivery_fee_mad = 0", name="pickup_fee"),
        CheckConstraint("cash_change_for_mad >= total_mad", name="cash_change"),
        CheckConstraint(
            "(completed_at IS NOT NULL)"
            " = (status IN ('delivered', 'collected', 'rejected', 'cancelled'))",
            name="completion",
        ),
        UniqueConstraint("customer_id", "idempotency_key"),
        Index(None, "customer_id", "created_at", "id"),
        Index(None, "restaurant_id", "completed_at", "id"),
        Index(None, "courier_id", "completed_at", "id"),
        Index("ix_orders_placed", "accept_deadline_at", postgresql_where="status = 'placed'"),
        Index(None, "dispatch_due_at", postgresql_where="dispatch_due_at IS NOT NULL"),
    )

    id: Mapped[PrimaryKey]
    number: Mapped[int]
    version: Mapped[int] = mapped_column(default=1)
    # Null once the customer's account is deleted, which anonymises the order.
    customer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id"))
    idempotency_key: Mapped[str]
    request_digest: Mapped[str]

    # Frozen at placement.
    mode: Mapped[OrderMode]
    address_snapshot: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    distance_km: Mapped[float | None]
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    subtotal_mad: Mapped[Decimal]
    delivery_fee_mad: Mapped[Decimal]
    total_mad: Mapped[Decimal]
    cash_change_for_mad: Mapped[Decimal | None]

    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.PLACED)
    status_history: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    prep_min: Mapped[int | None]
    reason: Mapped[str | None]
    cancelled_by: Mapped[Actor | None]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]
    accept_deadline_at: Mapped[datetime]
    ready_due_at: Mapped[datetime | None]
    # Null while the order is active.
    completed_at: Mapped[datetime | None]

    dispatch: Mapped[DispatchMode] = mapped_column(default=DispatchMode.NONE)
    dispatch_due_at: Mapped[datetime | None]
    no_courier_alert_at: Mapped[datetime | None]
    # The driver: a platform courier, or a staff member when `dispatch` is `self`.
    courier_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    assigned_at: Mapped[datetime | None]

    # The driver's newest fix, erased at completion.
    courier_lat: Mapped[float | None]
    courier_lng: Mapped[float | None]
    courier_heading: Mapped[float | None]
    courier_fix_at: Mapped[datetime | None]
    courier_seen_at: Mapped[datetime | None]

    restaurant: Mapped[Restaurant] = relationship()
    customer: Mapped[User | None] = relationship(foreign_keys=[customer_id])
    courier: Mapped[User | None] = relationship(foreign_keys=[courier_id])
