"""Finished orders, so that history, earnings and statements have something to show."""

from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from houma.addresses.models import Address
from houma.cash.models import CashPayment, PaymentKind
from houma.clock import get_business_date, get_business_day_start, get_current_time
from houma.menus.models import MenuItem
from houma.orders.models import Actor, DispatchMode, Order, OrderMode, OrderStatus, ReasonCode
from houma.orders.placement import ALLOCATE_ORDER_NUMBER, build_order
from houma.orders.placement_schemas import OrderCreate
from houma.orders.transitions import build_history_entry
from houma.restaurants.membership import list_member_ids
from houma.restaurants.models import Restaurant
from houma.zones.models import Zone

KITCHEN_STEPS = [(OrderStatus.ACCEPTED, 1), (OrderStatus.PREPARING, 3), (OrderStatus.READY, 19)]
# Each status after Placed, with its minutes since placement.
STEPS_BY_FINAL_STATUS = {
    OrderStatus.DELIVERED: [
        *KITCHEN_STEPS,
        (OrderStatus.PICKED_UP, 22),
        (OrderStatus.DELIVERED, 31),
    ],
    OrderStatus.COLLECTED: [*KITCHEN_STEPS, (OrderStatus.COLLECTED, 26)],
    OrderStatus.REJECTED: [(OrderStatus.REJECTED, 2)],
    OrderStatus.CANCELLED: [(OrderStatus.CANCELLED, 1)],
}


class PastOrder(NamedTuple):
    restaurant_name: str
    quantities_by_item_name: dict[str, int]
    status: OrderStatus
    age_days: int
    # The share of the business day, or of what has passed of today, before completion.
    day_fraction: float


PAST_ORDERS = [
    PastOrder("Dar Lalla Zhor", {"Tajine aux pruneaux": 2}, OrderStatus.DELIVERED, 9, 0.35),
    PastOrder("Chouaya Si Larbi", {"Kefta grillée": 2}, OrderStatus.REJECTED, 6, 0.62),
    PastOrder("La Table Fassie", {"Pastilla au poulet": 2}, OrderStatus.DELIVERED, 4, 0.64),
    PastOrder("Dar Lalla Zhor", {"Harira": 4}, OrderStatus.CANCELLED, 3, 0.6),
    PastOrder("Snack Ba Driss", {"Bocadillo au thon": 2}, OrderStatus.COLLECTED, 1, 0.33),
    PastOrder("Dar Lalla Zhor", {"Harira": 2, "Bissara": 1}, OrderStatus.COLLECTED, 0, 0.3),
    PastOrder("Snack Ba Driss", {"Brochettes de poulet": 1}, OrderStatus.DELIVERED, 0, 0.6),
    PastOrder(
        "Dar Lalla Zhor",
        {"Tajine de poulet au citron": 1, "Harira": 2},
        OrderStatus.DELIVERED,
        0,
        0.9,
    ),
]


def get_completion_time(past_order: PastOrder) -> datetime:
    now = get_current_time()
    start = get_business_day_start(get_business_date(now) - timedelta(days=past_order.age_days))
    return start + min(timedelta(days=1), now - start) * past_order.day_fraction


def build_request(session: Session, past_order: PastOrder, address: Address) -> OrderCreate:
    restaurant, zone = session.execute(
        select(Restaurant, Zone).join(Zone).where(Restaurant.name == past_order.restaurant_name)
    ).one()
    lines = []
    for name, qty in past_order.quantities_by_item_name.items():
        statement = select(MenuItem).filter_by(restaurant_id=restaurant.id, name=name)
        item = session.scalars(statement).one()
        lines.append({"itemId": item.id, "qty": qty, "expectedLinePriceMad": item.price_mad * qty})
    is_pickup = past_order.status is OrderStatus.COLLECTED
    return OrderCreate.model_validate(
        {
            "restaurantId": restaurant.id,
            "mode": OrderMode.PICKUP if is_pickup else OrderMode.DELIVERY,
            "addressId": None if is_pickup else address.id,
            "expectedDeliveryFeeMad": 0 if is_pickup else zone.delivery_fee_mad,
            "lines": lines,
        }
    )


def create_past_order(
    session: Session, past_order: PastOrder, address: Address, courier_id: UUID
) -> Order:
    steps = STEPS_BY_FINAL_STATUS[past_order.status]
    completed_at = get_completion_time(past_order)
    placed_at = completed_at - timedelta(minutes=steps[-1][1])
    request = build_request(session, past_order, address)
    staff_id = list_member_ids(session, request.restaurant_id)[0]
    user_ids_by_status = {
        OrderStatus.PICKED_UP: courier_id,
        OrderStatus.DELIVERED: courier_id,
        OrderStatus.CANCELLED: address.user_id,
    }

    order = build_order(session, address.user_id, request, placed_at)
    order.number = (
        session.connection().execute(ALLOCATE_ORDER_NUMBER, {"id": request.restaurant_id})
    ).scalar_one()
    order.customer_id = address.user_id
    order.idempotency_key = order.request_digest = uuid4().hex
    order.status = past_order.status
    order.status_history += [
        build_history_entry(
            status, user_ids_by_status.get(status, staff_id), placed_at + timedelta(minutes=minutes)
        )
        for status, minutes in steps
    ]
    order.version = len(order.status_history)
    order.updated_at = order.completed_at = completed_at
    order.owner_sms_due_at = None
    if order.status is OrderStatus.REJECTED:
        order.reason_code = ReasonCode.TOO_BUSY
    elif order.status is OrderStatus.CANCELLED:
        order.cancelled_by = Actor.CUSTOMER
    else:
        order.prep_min = order.restaurant.avg_prep_min
    if order.status is OrderStatus.DELIVERED:
        order.dispatch = DispatchMode.PLATFORM
        order.courier_id = courier_id
        order.assigned_at = placed_at + timedelta(minutes=order.restaurant.avg_prep_min)
    session.add(order)
    return order


def create_order_history(session: Session, address: Address, courier_id: UUID) -> None:
    """The courier has paid for the oldest order, and owes the other deliveries."""
    orders = [create_past_order(session, entry, address, courier_id) for entry in PAST_ORDERS]
    paid_order = orders[0]
    session.add(
        CashPayment(
            courier_id=courier_id,
            restaurant_id=paid_order.restaurant.id,
            kind=PaymentKind.PAYMENT,
            amount_mad=paid_order.subtotal_mad,
            idempotency_key=uuid4().hex,
            recorded_by_id=list_member_ids(session, paid_order.restaurant.id)[0],
            created_at=paid_order.updated_at + timedelta(days=1),
        )
    )
