from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from houma.database import Base, CreationTime, PrimaryKey
from houma.geometry import Coordinate
from houma.restaurants.models import Restaurant
from houma.users.models import User

IS_ACTIVE = "completed_at IS NULL"


def build_cash_index(name: str, *columns: str) -> Index:
    """Return an index that covers the balances between couriers and restaurants."""
    return Index(
        name,
        *columns,
        postgresql_include=["completed_at", "subtotal_mad", "delivery_fee_mad"],
        postgresql_where="status = 'delivered' AND dispatch = 'platform'",
    )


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


class ReasonCode(StrEnum):
    """Why an order was rejected or cancelled. The app translates the code."""

    ITEM_SOLD_OUT = "item_sold_out"
    TOO_BUSY = "too_busy"
    CLOSING = "closing"
    NO_COURIER = "no_courier"
    NOT_COLLECTED = "not_collected"
    CUSTOMER_ABSENT = "customer_absent"
    CUSTOMER_REFUSED = "customer_refused"
    ACCEPT_TIMEOUT = "accept_timeout"
    OTHER = "other"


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
        Index("ix_orders_active_customer", "customer_id", postgresql_where=IS_ACTIVE),
        Index(None, "completed_at", postgresql_include=["status", "total_mad"]),
        build_cash_index("ix_orders_courier_cash", "courier_id", "restaurant_id"),
        build_cash_index("ix_orders_restaurant_cash", "restaurant_id", "courier_id"),
        Index("ix_orders_placed", "accept_deadline_at", postgresql_where="status = 'placed'"),
        Index(None, "dispatch_due_at", postgresql_where="dispatch_due_at IS NOT NULL"),
        Index(None, "owner_sms_due_at", postgresql_where="owner_sms_due_at IS NOT NULL"),
    )

    id: Mapped[PrimaryKey]
    number: Mapped[int]
    version: Mapped[int] = mapped_column(default=1)
    # Null once the customer's account is deleted, which anonymises the order.
    customer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id"))
    idempotency_key: Mapped[str]
    request_digest: Mapped[str]

    # Frozen at placement. The JSON columns hold `AddressSnapshot` and `OrderLine`.
    mode: Mapped[OrderMode]
    address_snapshot: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    distance_km: Mapped[float | None]
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    subtotal_mad: Mapped[Decimal]
    delivery_fee_mad: Mapped[Decimal]
    total_mad: Mapped[Decimal]
    cash_change_for_mad: Mapped[Decimal | None]

    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.PLACED)
    # Each entry is {"status", "at", "userId"}. Responses omit the user.
    status_history: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    prep_min: Mapped[int | None]
    reason_code: Mapped[ReasonCode | None]
    reason: Mapped[str | None]
    cancelled_by: Mapped[Actor | None]
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]
    accept_deadline_at: Mapped[datetime]
    # Null once a staff device has displayed the order, or the SMS has been sent.
    owner_sms_due_at: Mapped[datetime | None]
    ready_due_at: Mapped[datetime | None]
    late_at: Mapped[datetime | None]
    # Null while the order is active.
    completed_at: Mapped[datetime | None]

    dispatch: Mapped[DispatchMode] = mapped_column(default=DispatchMode.NONE)
    # When the next offer is due. Null while an offer is open or a driver is assigned.
    dispatch_due_at: Mapped[datetime | None]
    dispatch_round: Mapped[int] = mapped_column(default=0)
    no_courier_alert_at: Mapped[datetime | None]
    is_alert_dismissed: Mapped[bool] = mapped_column(default=False)
    # The driver: a platform courier, or a staff member when `dispatch` is `self`.
    courier_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    assigned_at: Mapped[datetime | None]
    # The courier went offline after pickup.
    is_courier_offline: Mapped[bool] = mapped_column(default=False)

    # The driver's newest fix, erased at completion.
    courier_lat: Mapped[float | None]
    courier_lng: Mapped[float | None]
    courier_heading: Mapped[float | None]
    courier_fix_at: Mapped[datetime | None]
    courier_seen_at: Mapped[datetime | None]

    restaurant: Mapped[Restaurant] = relationship()
    customer: Mapped[User | None] = relationship(foreign_keys=[customer_id])
    courier: Mapped[User | None] = relationship(foreign_keys=[courier_id])

    @property
    def is_active(self) -> bool:
        return self.completed_at is None

    @property
    def courier_coordinate(self) -> Coordinate | None:
        if self.courier_lat is None or self.courier_lng is None:
            return None
        return Coordinate(self.courier_lat, self.courier_lng)

    @property
    def destination_coordinate(self) -> Coordinate | None:
        if self.address_snapshot is None:
            return None
        return Coordinate(self.address_snapshot["lat"], self.address_snapshot["lng"])

    @property
    def change_due_mad(self) -> Decimal | None:
        if self.cash_change_for_mad is None:
            return None
        return self.cash_change_for_mad - self.total_mad


class OrderCounter(Base):
    """Separate from `restaurants`, so that placement does not rewrite that table's indexes."""

    __tablename__ = "order_counters"

    restaurant_id: Mapped[UUID] = mapped_column(
        ForeignKey("restaurants.id", ondelete="CASCADE"), primary_key=True
    )
    last_number: Mapped[int]
