from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from houma.orders.models import DispatchMode, OrderStatus, ReasonCode
from houma.orders.placement_schemas import MAX_LINE_COUNT
from houma.restaurants.models import MAX_PREP_MINUTES, MIN_PREP_MINUTES
from houma.schemas import ApiModel, Note


class OrderStatusUpdate(ApiModel):
    status: OrderStatus
    # Accepted. The defaults are the restaurant's average, a platform courier, and the caller.
    prep_min: Annotated[int, Field(ge=MIN_PREP_MINUTES, le=MAX_PREP_MINUTES)] | None = None
    dispatch: DispatchMode | None = None
    driver_id: UUID | None = None
    # Rejected and Cancelled. Everyone but the customer gives a code, a text, or both.
    reason_code: ReasonCode | None = None
    reason: Note | None = None
    sold_out_item_ids: Annotated[list[UUID], Field(max_length=MAX_LINE_COUNT)] | None = None
    # Delivered and Collected.
    is_cash_collected: bool | None = None


class OrderDispatchUpdate(ApiModel):
    dispatch: Literal["platform", "self"]
    # For `self`. Defaults to the caller.
    driver_id: UUID | None = None
