from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from houma.database import Base, CreationTime, PrimaryKey, build_position_column
from houma.geometry import Coordinate
from houma.users.models import Verification
from houma.zones.models import Zone

MIN_PREP_MINUTES = 5
MAX_PREP_MINUTES = 120


class MemberRole(StrEnum):
    OWNER = "owner"
    STAFF = "staff"


class Restaurant(Base):
    __tablename__ = "restaurants"
    __table_args__ = (
        CheckConstraint("verification <> 'verified' OR zone_id IS NOT NULL", name="verified_zone"),
        CheckConstraint("min_order_mad >= 0", name="min_order_range"),
        CheckConstraint(
            f"avg_prep_min BETWEEN {MIN_PREP_MINUTES} AND {MAX_PREP_MINUTES}", name="prep_range"
        ),
        Index(
            "ix_restaurants_listed_position",
            "position",
            postgresql_using="gist",
            postgresql_where="verification = 'verified' AND is_open AND NOT is_suspended",
        ),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    address_text: Mapped[str]
    phone: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    position: Mapped[str] = build_position_column("lat", "lng")
    zone_id: Mapped[UUID | None] = mapped_column(ForeignKey("zones.id"), index=True)

    verification: Mapped[Verification] = mapped_column(default=Verification.PENDING)
    applied_at: Mapped[CreationTime]
    rejection_reason: Mapped[str | None]
    is_suspended: Mapped[bool] = mapped_column(default=False)
    suspension_reason: Mapped[str | None]

    is_open: Mapped[bool] = mapped_column(default=False)
    paused_until: Mapped[datetime | None]
    consecutive_timeout_count: Mapped[int] = mapped_column(default=0)
    hours: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)

    pickup_enabled: Mapped[bool] = mapped_column(default=True)
    self_delivery_enabled: Mapped[bool] = mapped_column(default=False)
    min_order_mad: Mapped[Decimal] = mapped_column(default=Decimal(0))
    avg_prep_min: Mapped[int] = mapped_column(default=20)

    # Derived from the menu on each edit, so that lists read one row per restaurant.
    menu_version: Mapped[int] = mapped_column(default=0)
    cover_photo_id: Mapped[UUID | None]

    zone: Mapped[Zone | None] = relationship()

    @property
    def coordinate(self) -> Coordinate:
        return Coordinate(self.lat, self.lng)


class RestaurantMember(Base):
    """An account works at one restaurant at most."""

    __tablename__ = "restaurant_members"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id"), index=True)
    role: Mapped[MemberRole]
    created_at: Mapped[CreationTime]
