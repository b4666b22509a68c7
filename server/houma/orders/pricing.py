"""Prices a basket from the current menu, and compares it with what the customer saw."""

from collections.abc import Iterable, Mapping
from decimal import Decimal
from uuid import UUID

from houma.errors import ApiError, ErrorCode
from houma.menus.models import MenuItem
from houma.orders.placement_schemas import (
    MAX_LINE_QTY,
    BasketChangedDetails,
    CurrentLine,
    LineChange,
    LineChangeKind,
    OrderCreate,
    OrderLineCreate,
    PricedOption,
)
from houma.orders.snapshots import OrderLine
from houma.schemas import MAX_AMOUNT_MAD


def calculate_subtotal(lines: Iterable[OrderLine]) -> Decimal:
    return sum((line.line_price_mad for line in lines), Decimal(0))


def price_line(line: OrderLineCreate, item: MenuItem | None) -> CurrentLine | None:
    if item is None or not item.available:
        return None
    options = [
        PricedOption.model_validate(option)
        for option in item.options
        if option["name"] in line.options
    ]
    return CurrentLine(
        name=item.name,
        unit_price_mad=item.price_mad,
        options=options,
        line_price_mad=(item.price_mad + sum(option.price_mad for option in options)) * line.qty,
    )


def find_line_change(
    line_index: int, line: OrderLineCreate, current: CurrentLine | None
) -> LineChange | None:
    removed_options: list[str] = []
    if current is None:
        kind = LineChangeKind.UNAVAILABLE
    elif removed_options := sorted(set(line.options) - {option.name for option in current.options}):
        kind = LineChangeKind.OPTION_REMOVED
    elif current.line_price_mad != line.expected_line_price_mad:
        kind = LineChangeKind.PRICE_CHANGED
    else:
        return None
    return LineChange(
        line_index=line_index,
        item_id=line.item_id,
        kind=kind,
        expected_line_price_mad=line.expected_line_price_mad,
        removed_options=removed_options,
        current=current,
    )


def freeze_line(line: OrderLineCreate, current: CurrentLine, item: MenuItem) -> OrderLine:
    return OrderLine(
        item_id=item.id,
        name=current.name,
        qty=line.qty,
        options=[option.name for option in current.options],
        unit_price_mad=current.unit_price_mad,
        line_price_mad=current.line_price_mad,
        note=line.note or "",
        photo_id=item.photo_id,
    )


def merge_identical_lines(lines: Iterable[OrderLine]) -> list[OrderLine]:
    merged_lines: dict[tuple[UUID, tuple[str, ...], str], OrderLine] = {}
    for line in lines:
        merged = merged_lines.setdefault((line.item_id, tuple(line.options), line.note), line)
        if merged is not line:
            merged.qty += line.qty
            merged.line_price_mad += line.line_price_mad
        if merged.qty > MAX_LINE_QTY:
            message = f"qty of identical lines must be at most {MAX_LINE_QTY}, got {merged.qty}"
            raise ApiError(ErrorCode.INVALID_INPUT, message)
    return list(merged_lines.values())


def price_basket_or_raise(
    request: OrderCreate, items_by_id: Mapping[UUID, MenuItem], delivery_fee_mad: Decimal
) -> list[OrderLine]:
    """Return the lines to store, or raise `basket_changed` with every difference."""
    lines: list[OrderLine] = []
    changes: list[LineChange] = []
    for line_index, line in enumerate(request.lines):
        current = price_line(line, items_by_id.get(line.item_id))
        if current is not None:
            lines.append(freeze_line(line, current, items_by_id[line.item_id]))
        if change := find_line_change(line_index, line, current):
            changes.append(change)

    subtotal_mad = calculate_subtotal(lines)
    total_mad = subtotal_mad + delivery_fee_mad
    if total_mad > MAX_AMOUNT_MAD:
        message = f"totalMad must be at most {MAX_AMOUNT_MAD}, got {total_mad}"
        raise ApiError(ErrorCode.INVALID_INPUT, message)
    if changes or delivery_fee_mad != request.expected_delivery_fee_mad:
        details = BasketChangedDetails(
            lines=changes,
            expected_delivery_fee_mad=request.expected_delivery_fee_mad,
            delivery_fee_mad=delivery_fee_mad,
            subtotal_mad=subtotal_mad,
            total_mad=total_mad,
        )
        message = "lines or deliveryFeeMad differ from the expected values"
        raise ApiError(ErrorCode.BASKET_CHANGED, message, details=details)
    return merge_identical_lines(lines)
