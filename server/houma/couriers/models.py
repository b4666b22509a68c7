from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from houma.database import Base, CreationTime, build_position_column
from houma.geometry import Coordinate
from houma.users.models import User, Verification


class VehicleType(StrEnum):
    BICYCLE = "bicycle"
    MOPED = "moped"
    CAR = "car"


class OfflineReason(StrEnum):
    """Why the server put a courier offline."""

    OFFERS_EXPIRED = "offers_expired"
    POSITION_STALE = "position_stale"
    SUSPENDED = "suspended"


class Courier(Base):
    __tablename__ = "couriers"
    __table_args__ = (
        CheckConstraint("online OR last_lat IS NULL", name="no_position_offline"),
        Index(None, "position", postgresql_using="gist", postgresql_where="online"),
        Index(None, "last_fix_at", postgresql_where="online"),
        Index(
            "ix_couriers_pending",
            "applied_at",
            "user_id",
            postgresql_where="verification = 'pending'",
        ),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    vehicle_type: Mapped[VehicleType]
    city: Mapped[str]

    verification: Mapped[Verification] = mapped_column(default=Verification.PENDING)
    applied_at: Mapped[CreationTime]
    rejection_reason: Mapped[str | None]
    is_suspended: Mapped[bool] = mapped_column(default=False)
    suspension_reason: Mapped[str | None]

    online: Mapped[bool] = mapped_column(default=False)
    offline_reason: Mapped[OfflineReason | None]
    consecutive_expiry_count: Mapped[int] = mapped_column(default=0)
    last_lat: Mapped[float | None]
    last_lng: Mapped[float | None]
    last_fix_at: Mapped[datetime | None]
    position: Mapped[str | None] = build_position_column("last_lat", "last_lng")
    active_order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), unique=True)

    user: Mapped[User] = relationship()

    @property
    def coordinate(self) -> Coordinate | None:
        if self.last_lat is None or self.last_lng is None:
            return None
        return Coordinate(self.last_lat, self.last_lng)


class LocationPing(Base):
    __tablename__ = "location_pings"

    # The key makes a batch that is uploaded twice store each fix once.
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True)
    courier_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    lat: Mapped[float]
    lng: Mapped[float]
    heading: Mapped[float | None]
