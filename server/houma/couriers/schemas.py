from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, field_validator

from houma.couriers.models import OfflineReason, VehicleType
from houma.orders.schemas import DropArea, OrderRestaurant
from houma.schemas import Amount, ApiModel, Latitude, Longitude, Name
from houma.users.models import Verification

MAX_PING_COUNT = 100
FULL_TURN_DEGREES = 360
# Wide enough for a phone whose clock was reset to 1970, narrow enough for date arithmetic.
MAX_CLOCK_OFFSET_MS = 100 * 365 * 24 * 3600 * 1000
EARLIEST_FIX_TIME = datetime(1900, 1, 1, tzinfo=UTC)
LATEST_FIX_TIME = datetime(2200, 1, 1, tzinfo=UTC)


class CourierApplication(ApiModel):
    vehicle_type: VehicleType
    city: Name


class Position(ApiModel):
    lat: Latitude
    lng: Longitude


class JobOfferRead(ApiModel):
    id: UUID
    order_id: UUID
    created_at: datetime
    expires_at: datetime
    restaurant: OrderRestaurant
    drop_area: DropArea | None
    ready_due_at: datetime | None
    is_ready: bool
    pickup_distance_km: float
    drop_distance_km: float
    fee_mad: Amount
    total_mad: Amount
    cash_change_for_mad: Amount | None


class CourierRead(ApiModel):
    vehicle_type: VehicleType
    city: str
    verification: Verification
    rejection_reason: str | None
    is_suspended: bool
    suspension_reason: str | None
    online: bool
    offline_reason: OfflineReason | None
    position: Position | None
    last_fix_at: datetime | None
    offer: JobOfferRead | None
    active_order_id: UUID | None


class CourierState(ApiModel):
    # Null until the user applies.
    courier: CourierRead | None


class Ping(Position):
    heading: float | None = None
    at: Annotated[AwareDatetime, Field(ge=EARLIEST_FIX_TIME, le=LATEST_FIX_TIME)]

    @field_validator("heading")
    @classmethod
    def discard_unknown_heading(cls, heading: float | None) -> float | None:
        """Phones report an unknown heading as -1."""
        return heading if heading is not None and 0 <= heading <= FULL_TURN_DEGREES else None


class PingBatch(ApiModel):
    pings: Annotated[list[Ping], Field(max_length=MAX_PING_COUNT)]
    # The server's time minus the phone's.
    clock_offset_ms: Annotated[float, Field(ge=-MAX_CLOCK_OFFSET_MS, le=MAX_CLOCK_OFFSET_MS)] = 0


class PingResponse(ApiModel):
    """The native tracker runs the commands under this key, also while the app is suspended."""

    commands: list[list[Literal["stop"]]] = Field(alias="background_geolocation")
