"""Frames that the server sends on the WebSocket."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from houma.orders.models import OrderStatus
from houma.schemas import ApiModel
from houma.users.schemas import UserRead


class Event(ApiModel):
    # `type` has a default but is always sent, which the generated discriminated union needs.
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class ConnectedEvent(Event):
    """The first frame. Every later event for the user reaches this socket."""

    type: Literal["connected"] = "connected"
    user: UserRead


class HeartbeatEvent(Event):
    type: Literal["heartbeat"] = "heartbeat"


class SubscribedEvent(Event):
    type: Literal["subscribed"] = "subscribed"
    order_id: UUID


class SubscriptionRefusedEvent(Event):
    type: Literal["subscription.refused"] = "subscription.refused"
    order_id: UUID


class ResyncEvent(Event):
    """Events may have been lost: the client refetches what it shows."""

    type: Literal["resync"] = "resync"


class OrderStatusEvent(Event):
    """Sent whenever the order's version changes, with or without a new status."""

    type: Literal["order.status"] = "order.status"
    order_id: UUID
    status: OrderStatus
    version: int


class OrderNewEvent(Event):
    type: Literal["order.new"] = "order.new"
    order_id: UUID
    restaurant_id: UUID


class CourierPosition(ApiModel):
    lat: float
    lng: float
    heading: float | None
    at: datetime
    received_at: datetime


class CourierPingEvent(Event):
    type: Literal["courier.ping"] = "courier.ping"
    order_id: UUID
    position: CourierPosition


class JobOfferEvent(Event):
    type: Literal["job.offer"] = "job.offer"
    offer_id: UUID
    order_id: UUID


class CourierUpdatedEvent(Event):
    """The recipient's availability, offer, assignment or cash balance changed."""

    type: Literal["courier.updated"] = "courier.updated"


class AccountUpdatedEvent(Event):
    """The recipient's roles, applications or invitations changed."""

    type: Literal["account.updated"] = "account.updated"


class RestaurantUpdatedEvent(Event):
    """The restaurant's settings, menu, team or cash balances changed."""

    type: Literal["restaurant.updated"] = "restaurant.updated"
    restaurant_id: UUID


class PushEvent(Event):
    type: Literal["push"] = "push"
    title: str
    body: str
    data: dict[str, str]


ServerEvent = Annotated[
    ConnectedEvent
    | HeartbeatEvent
    | SubscribedEvent
    | SubscriptionRefusedEvent
    | ResyncEvent
    | OrderStatusEvent
    | OrderNewEvent
    | CourierPingEvent
    | JobOfferEvent
    | CourierUpdatedEvent
    | AccountUpdatedEvent
    | RestaurantUpdatedEvent
    | PushEvent,
    Field(discriminator="type"),
]
