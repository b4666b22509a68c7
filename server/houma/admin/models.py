from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from houma.database import Base, CreationTime, PrimaryKey


class AuditAction(StrEnum):
    RESTAURANT_APPROVED = "restaurant_approved"
    RESTAURANT_REJECTED = "restaurant_rejected"
    RESTAURANT_SUSPENDED = "restaurant_suspended"
    RESTAURANT_RESTORED = "restaurant_restored"
    RESTAURANT_PIN_MOVED = "restaurant_pin_moved"
    RESTAURANT_ZONE_CHANGED = "restaurant_zone_changed"
    COURIER_APPROVED = "courier_approved"
    COURIER_REJECTED = "courier_rejected"
    COURIER_SUSPENDED = "courier_suspended"
    COURIER_RESTORED = "courier_restored"
    USER_BANNED = "user_banned"
    USER_UNBANNED = "user_unbanned"
    ZONE_CREATED = "zone_created"
    ZONE_UPDATED = "zone_updated"
    ZONE_DELETED = "zone_deleted"
    ORDER_CANCELLED = "order_cancelled"
    ORDER_DELIVERY_CONFIRMED = "order_delivery_confirmed"
    ORDER_REASSIGNED = "order_reassigned"
    CASH_ADJUSTED = "cash_adjusted"


class AuditEntry(Base):
    """An administrator's action. People appear only as references, which a deletion clears."""

    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[PrimaryKey]
    action: Mapped[AuditAction]
    created_at: Mapped[CreationTime]
    admin_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    restaurant_id: Mapped[UUID | None] = mapped_column(ForeignKey("restaurants.id"), index=True)
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    # A copy, because the zone can be deleted.
    zone_name: Mapped[str | None]
    # The adjustment, or the zone's fee.
    amount_mad: Mapped[Decimal | None]
    # Free text may name a person, so it is erased with any account that the entry concerns.
    reason: Mapped[str | None]
