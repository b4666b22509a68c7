from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from houma.couriers.models import VehicleType
from houma.orders.attention import AttentionReason
from houma.orders.schemas import OrderRead
from houma.pagination import Page
from houma.restaurants.models import MemberRole
from houma.schemas import Amount, ApiModel, Latitude, Longitude, Name, Note, SignedAmount
from houma.users.models import Role, Verification
from houma.zones.models import DEFAULT_RADIUS_KM, MAX_DELIVERY_FEE_MAD, MAX_RADIUS_KM, MIN_RADIUS_KM


def reject_empty_value(value: str | Decimal) -> str | Decimal:
    if not value:
        raise ValueError("value must not be empty or 0")
    return value


Reason = Annotated[
    Note, AfterValidator(reject_empty_value), Field(json_schema_extra={"minLength": 1})
]


class AdminReason(ApiModel):
    reason: Reason


class ZoneAssignment(ApiModel):
    zone_id: UUID


class PinUpdate(ApiModel):
    lat: Latitude
    lng: Longitude
    address_text: Reason | None = None


class AdjustmentCreate(ApiModel):
    courier_id: UUID
    restaurant_id: UUID
    amount_mad: Annotated[SignedAmount, AfterValidator(reject_empty_value)] = Field(
        description="Subtracted from what the courier owes. A negative amount adds to it."
    )
    reason: Reason


class ZoneWrite(ApiModel):
    name: Name
    center_lat: Latitude
    center_lng: Longitude
    radius_km: Annotated[float, Field(ge=MIN_RADIUS_KM, le=MAX_RADIUS_KM)] = DEFAULT_RADIUS_KM
    delivery_fee_mad: Annotated[int, Field(ge=0, le=MAX_DELIVERY_FEE_MAD)]


class ZoneSummary(ApiModel):
    id: UUID
    name: str
    center_lat: float
    center_lng: float
    radius_km: float
    delivery_fee_mad: int


class AdminZoneRead(ZoneSummary):
    restaurant_count: int


class AdminZoneList(ApiModel):
    items: list[AdminZoneRead]


class Contact(ApiModel):
    id: UUID
    name: str
    phone: str


class MemberContact(Contact):
    role: MemberRole


class ReviewState(ApiModel):
    verification: Verification
    applied_at: datetime
    rejection_reason: str | None
    is_suspended: bool
    suspension_reason: str | None


class AdminRestaurantSummary(ReviewState):
    id: UUID
    name: str
    address_text: str
    phone: str
    lat: float
    lng: float
    is_open: bool
    min_order_mad: Amount
    avg_prep_min: int
    zone: ZoneSummary | None


class AdminRestaurantRead(AdminRestaurantSummary):
    suggested_zone: ZoneSummary | None
    owner: Contact | None
    members: list[MemberContact]


class AdminRestaurantPage(Page[AdminRestaurantRead]):
    pass


class AdminCourierRead(ReviewState):
    user: Contact
    vehicle_type: VehicleType
    city: str
    online: bool


class AdminCourierPage(Page[AdminCourierRead]):
    pass


class AdminUserSummary(Contact):
    roles: list[Role]
    created_at: datetime
    banned_at: datetime | None


class AdminUserRead(AdminUserSummary):
    courier: AdminCourierRead | None
    restaurant: AdminRestaurantSummary | None
    active_order_ids: list[UUID]


class AdminSearchResult(ApiModel):
    users: list[AdminUserSummary]
    restaurants: list[AdminRestaurantSummary]
    has_more: bool


class AdminOrderRead(ApiModel):
    order: OrderRead
    customer_id: UUID | None
    attention_reasons: list[AttentionReason] = Field(description="Most urgent first.")


class AdminOrderPage(Page[AdminOrderRead]):
    pass


class AdminOverview(ApiModel):
    """Counts of the current business day, and the sizes of the queues."""

    date: date
    active_order_count: int
    completed_order_count: int
    cancelled_order_count: int
    rejected_order_count: int
    completed_total_mad: Amount
    online_courier_count: int
    attention_order_count: int
    pending_restaurant_count: int
    pending_courier_count: int
