from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from houma.orders.models import OrderMode
from houma.schemas import Amount, ApiModel, Name, Note

MAX_LINE_COUNT = 50
MAX_LINE_QTY = 20
MAX_LINE_OPTION_COUNT = 50


class OrderLineCreate(ApiModel):
    item_id: UUID
    qty: Annotated[int, Field(ge=1, le=MAX_LINE_QTY)]
    options: list[Name] = Field(default_factory=list, max_length=MAX_LINE_OPTION_COUNT)
    note: Note | None = None
    expected_line_price_mad: Amount


class OrderCreate(ApiModel):
    restaurant_id: UUID
    mode: OrderMode
    address_id: UUID | None = None
    cash_change_for_mad: Amount | None = None
    expected_delivery_fee_mad: Amount
    lines: Annotated[list[OrderLineCreate], Field(min_length=1, max_length=MAX_LINE_COUNT)]

    @model_validator(mode="after")
    def require_delivery_address(self) -> Self:
        if self.mode is OrderMode.DELIVERY and self.address_id is None:
            raise ValueError("addressId is required when mode is delivery")
        return self


class PricedOption(ApiModel):
    name: str
    price_mad: Amount


class CurrentLine(ApiModel):
    """A basket line as the menu prices it now."""

    name: str
    unit_price_mad: Amount
    options: list[PricedOption]
    line_price_mad: Amount


class LineChangeKind(StrEnum):
    UNAVAILABLE = "unavailable"
    OPTION_REMOVED = "option_removed"
    PRICE_CHANGED = "price_changed"


class LineChange(ApiModel):
    line_index: int
    item_id: UUID
    kind: LineChangeKind
    expected_line_price_mad: Amount
    removed_options: list[str]
    # Null when the item is sold out or deleted.
    current: CurrentLine | None


class BasketChangedDetails(ApiModel):
    """The changed lines, and the totals of the basket once every change is applied."""

    lines: list[LineChange]
    expected_delivery_fee_mad: Amount
    delivery_fee_mad: Amount
    subtotal_mad: Amount
    total_mad: Amount


class BelowMinimumOrderDetails(ApiModel):
    min_order_mad: Amount
    subtotal_mad: Amount


class OutsideDeliveryAreaDetails(ApiModel):
    pickup_enabled: bool
