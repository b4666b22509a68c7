"""What a restaurant's members send and see."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, Field

from houma.restaurants.hours_schemas import (
    DatedSchedule,
    DatedSchedules,
    OpeningInterval,
    WeeklyHours,
)
from houma.restaurants.models import (
    DEFAULT_PREP_MINUTES,
    MAX_PREP_MINUTES,
    MIN_PREP_MINUTES,
    MemberRole,
)
from houma.restaurants.opening import OpenState
from houma.schemas import Amount, ApiModel, Latitude, Longitude, Name, Note
from houma.users.models import Verification
from houma.users.phone import ContactPhone, MobilePhone
from houma.zones.terms import ZoneTerms

MAX_MIN_ORDER_MAD = 1000

MinOrder = Annotated[Amount, Field(le=MAX_MIN_ORDER_MAD)]
AveragePrepMinutes = Annotated[int, Field(ge=MIN_PREP_MINUTES, le=MAX_PREP_MINUTES)]


class RestaurantApplicationWrite(ApiModel):
    name: Name
    address_text: Annotated[Note, Field(min_length=1)]
    phone: ContactPhone
    lat: Latitude
    lng: Longitude
    min_order_mad: MinOrder = Decimal(0)
    avg_prep_min: AveragePrepMinutes = DEFAULT_PREP_MINUTES


class RestaurantSettingsUpdate(ApiModel):
    """An absent field keeps its value. A list replaces the stored one."""

    is_open: bool | MISSING = MISSING
    pickup_enabled: bool | MISSING = MISSING
    self_delivery_enabled: bool | MISSING = MISSING
    min_order_mad: MinOrder | MISSING = MISSING
    avg_prep_min: AveragePrepMinutes | MISSING = MISSING
    phone: ContactPhone | MISSING = MISSING
    hours: WeeklyHours | MISSING = MISSING
    dated_schedules: DatedSchedules | MISSING = MISSING


class RestaurantPause(ApiModel):
    minutes: Literal[15, 30, 60]


class OpeningStep(StrEnum):
    VERIFICATION = "verification"
    MENU = "menu"
    HOURS = "hours"


class ManagedRestaurant(ApiModel):
    id: UUID
    name: str
    address_text: str
    phone: str
    lat: float
    lng: float
    thumbnail_url: str | None
    zone: ZoneTerms | None
    member_role: MemberRole

    verification: Verification
    applied_at: datetime
    rejection_reason: str | None
    is_suspended: bool
    suspension_reason: str | None
    missing_steps: list[OpeningStep]

    is_open: bool
    is_auto_closed: bool
    paused_until: datetime | None
    open_state: OpenState
    hours: list[OpeningInterval]
    dated_schedules: list[DatedSchedule]

    pickup_enabled: bool
    self_delivery_enabled: bool
    min_order_mad: Amount
    avg_prep_min: int


class ReceivedInvitation(ApiModel):
    id: UUID
    restaurant_name: str
    restaurant_address_text: str
    role: MemberRole
    created_at: datetime


class MyRestaurant(ApiModel):
    restaurant: ManagedRestaurant | None
    invitations: list[ReceivedInvitation]


class InvitationCreate(ApiModel):
    phone: MobilePhone
    role: MemberRole = MemberRole.STAFF


class SentInvitation(ApiModel):
    id: UUID
    phone: str
    role: MemberRole
    created_at: datetime


class TeamMemberUpdate(ApiModel):
    role: MemberRole


class TeamMember(ApiModel):
    user_id: UUID
    name: str
    phone: str
    role: MemberRole


class Team(ApiModel):
    members: list[TeamMember]
    invitations: list[SentInvitation]
