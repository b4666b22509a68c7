"""The copies that an order freezes at placement, as stored in its JSON columns."""

from uuid import UUID

from houma.schemas import Amount, ApiModel


class AddressSnapshot(ApiModel):
    label: str
    text: str
    lat: float
    lng: float
    details: str
    instructions: str


class OrderLineBase(ApiModel):
    item_id: UUID
    name: str
    qty: int
    options: list[str]
    # The item's price without its options.
    unit_price_mad: Amount
    line_price_mad: Amount
    note: str


class OrderLine(OrderLineBase):
    photo_id: UUID | None = None
