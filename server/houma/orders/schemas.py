from datetime import datetime
from enum import StrEnum
from uuid import UUID

from houma.orders.models import Actor, DispatchMode, OrderMode, OrderStatus, ReasonCode
from houma.orders.snapshots import AddressSnapshot, OrderLineBase
from houma.orders.transitions import OrderAction
from houma.pagination import Page
from houma.realtime.events import CourierPosition
from houma.schemas import Amount, ApiModel


class OrderListState(StrEnum):
    ACTIVE = "active"
    PAST = "past"


class OrderLineRead(OrderLineBase):
    thumbnail_url: str | None


class StatusChange(ApiModel):
    status: OrderStatus
    at: datetime


class Eta(ApiModel):
    """A range before pickup. Both ends are equal afterwards."""

    earliest_at: datetime
    latest_at: datetime


class OrderContact(ApiModel):
    name: str
    phone: str | None


class OrderRestaurant(OrderContact):
    address_text: str
    lat: float
    lng: float
    thumbnail_url: str | None


class DropArea(ApiModel):
    """The neighbourhood and a rounded pin, for those who may not see the exact address."""

    text: str
    lat: float
    lng: float


class OrderRead(ApiModel):
    id: UUID
    number: int
    version: int
    capacity: Actor
    allowed_actions: list[OrderAction]
    mode: OrderMode
    status: OrderStatus
    status_history: list[StatusChange]
    is_active: bool

    restaurant_id: UUID
    restaurant: OrderRestaurant
    customer: OrderContact | None
    address_snapshot: AddressSnapshot | None
    drop_area: DropArea | None
    distance_km: float | None

    lines: list[OrderLineRead]
    subtotal_mad: Amount
    delivery_fee_mad: Amount
    total_mad: Amount
    cash_change_for_mad: Amount | None
    change_due_mad: Amount | None

    created_at: datetime
    updated_at: datetime
    completed_at: datetime | None
    accept_deadline_at: datetime | None
    prep_min: int | None
    ready_due_at: datetime | None
    eta: Eta | None

    reason_code: ReasonCode | None
    reject_reason: str | None
    cancel_reason: str | None
    cancelled_by: Actor | None

    dispatch: DispatchMode
    is_looking_for_courier: bool
    has_no_courier_alert: bool
    courier_id: UUID | None
    courier: OrderContact | None
    courier_position: CourierPosition | None
    courier_last_seen_at: datetime | None
    is_live_tracking_available: bool


class OrderList(ApiModel):
    items: list[OrderRead]


class OrderPage(Page[OrderRead]):
    pass


class OrderLookup(ApiModel):
    order: OrderRead | None
