from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY, INT4MULTIRANGE, JSONB, TSVECTOR, Range
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from houma.database import Base, CreationTime, PrimaryKey, build_position_column
from houma.geometry import Coordinate
from houma.restaurants.hours import MinuteRange, StoredInterval, StoredSchedule, build_hours_ranges
from houma.search.terms import build_search_vector
from houma.users.models import User, Verification
from houma.zones.models import Zone

MIN_PREP_MINUTES = 5
MAX_PREP_MINUTES = 120
DEFAULT_PREP_MINUTES = 20
AUTO_CLOSE_TIMEOUT_COUNT = 2

# Queries repeat this text, without parameters, so that the planner can use the partial indexes.
LISTED_CONDITION = "verification = 'verified' AND is_open AND NOT is_suspended"


class MemberRole(StrEnum):
    OWNER = "owner"
    STAFF = "staff"


def to_multirange(ranges: list[MinuteRange]) -> list[Range[int]]:
    return [Range(start, end) for start, end in ranges]


def build_minutes_column() -> Mapped[list[Range[int]]]:
    return mapped_column(INT4MULTIRANGE, server_default="{}", deferred=True)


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
            postgresql_where=LISTED_CONDITION,
        ),
        Index(None, "search_vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
        Index(None, "pair_vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
        Index(None, "zone_id", "applied_at", "id"),
        Index(None, "name_search_vector", postgresql_using="gin"),
        Index(
            "ix_restaurants_pending",
            "applied_at",
            "id",
            postgresql_where="verification = 'pending'",
        ),
    )

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    # For the administrator's search, which ignores dishes.
    name_search_vector: Mapped[str] = mapped_column(TSVECTOR, server_default="", deferred=True)
    address_text: Mapped[str]
    phone: Mapped[str] = mapped_column(index=True)
    lat: Mapped[float]
    lng: Mapped[float]
    position: Mapped[str] = build_position_column("lat", "lng")
    zone_id: Mapped[UUID | None] = mapped_column(ForeignKey("zones.id"))

    verification: Mapped[Verification] = mapped_column(default=Verification.PENDING)
    applied_at: Mapped[CreationTime]
    rejection_reason: Mapped[str | None]
    is_suspended: Mapped[bool] = mapped_column(default=False)
    suspension_reason: Mapped[str | None]

    is_open: Mapped[bool] = mapped_column(default=False)
    paused_until: Mapped[datetime | None]
    consecutive_timeout_count: Mapped[int] = mapped_column(default=0)
    hours: Mapped[list[StoredInterval]] = mapped_column(JSONB, default=list)
    dated_schedules: Mapped[list[StoredSchedule]] = mapped_column(JSONB, default=list)
    # Derived from the two columns above: see `HoursRanges`.
    weekly_open_minutes: Mapped[list[Range[int]]] = build_minutes_column()
    dated_minutes: Mapped[list[Range[int]]] = build_minutes_column()
    dated_open_minutes: Mapped[list[Range[int]]] = build_minutes_column()

    pickup_enabled: Mapped[bool] = mapped_column(default=True)
    self_delivery_enabled: Mapped[bool] = mapped_column(default=False)
    min_order_mad: Mapped[Decimal] = mapped_column(default=Decimal(0))
    avg_prep_min: Mapped[int] = mapped_column(default=DEFAULT_PREP_MINUTES)

    # Written by `refresh_menu_summary` on each edit, so that lists read one row per restaurant.
    menu_version: Mapped[int] = mapped_column(default=0)
    cover_photo_id: Mapped[UUID | None]
    category_names: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    search_vector: Mapped[str] = mapped_column(TSVECTOR, server_default="", deferred=True)
    pair_vector: Mapped[str] = mapped_column(TSVECTOR, server_default="", deferred=True)

    zone: Mapped[Zone | None] = relationship()

    @property
    def coordinate(self) -> Coordinate:
        return Coordinate(self.lat, self.lng)

    @property
    def is_public(self) -> bool:
        return self.verification is Verification.VERIFIED and not self.is_suspended

    @property
    def is_auto_closed(self) -> bool:
        return not self.is_open and self.consecutive_timeout_count >= AUTO_CLOSE_TIMEOUT_COUNT

    @validates("name")
    def derive_name_search_vector(self, _: str, name: str) -> str:
        self.name_search_vector = build_search_vector([name])
        return name

    @validates("hours", "dated_schedules")
    def derive_minute_columns(self, key: str, value: list[Any]) -> list[Any]:
        ranges = build_hours_ranges(
            value if key == "hours" else self.hours or [],
            value if key == "dated_schedules" else self.dated_schedules or [],
        )
        self.weekly_open_minutes = to_multirange(ranges.weekly_open)
        self.dated_minutes = to_multirange(ranges.dated_coverage)
        self.dated_open_minutes = to_multirange(ranges.dated_open)
        return value


class RestaurantMember(Base):
    """An account works at one restaurant at most."""

    __tablename__ = "restaurant_members"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id"), index=True)
    role: Mapped[MemberRole]
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship()


class RestaurantInvitation(Base):
    """Addressed to a phone number, which may have no account yet."""

    __tablename__ = "restaurant_invitations"
    __table_args__ = (UniqueConstraint("phone", "restaurant_id"),)

    id: Mapped[PrimaryKey]
    restaurant_id: Mapped[UUID] = mapped_column(ForeignKey("restaurants.id"), index=True)
    phone: Mapped[str]
    role: Mapped[MemberRole]
    created_at: Mapped[CreationTime]

    restaurant: Mapped[Restaurant] = relationship()
