"""Creates an order from a checkout request, once per idempotency key."""

import hashlib
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, case, or_, select
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.orm import Session, load_only

from houma.clock import get_current_time
from houma.errors import ApiError, ErrorCode
from houma.menus.models import MenuItem
from houma.orders.models import Order, OrderCounter, OrderMode, OrderStatus
from houma.orders.notifications import announce_new_order
from houma.orders.placement_schemas import (
    OrderCreate,
)
from houma.orders.pricing import calculate_subtotal, price_basket_or_raise
from houma.orders.terms import check_minimum_order, load_restaurant_and_terms
from houma.orders.transitions import build_history_entry
from houma.users.service import lock_user_or_raise

ACCEPT_TIMEOUT = timedelta(minutes=10)
OWNER_SMS_DELAY = timedelta(minutes=2)
MAX_ACTIVE_ORDER_COUNT = 3
FIRST_ORDER_NUMBER = 1001
LAST_ORDER_NUMBER = 9999

SELECT_ACTIVE_OR_KEYED_ORDERS = select(Order.id, Order.idempotency_key, Order.request_digest).where(
    Order.customer_id == bindparam("customer_id"),
    or_(Order.completed_at.is_(None), Order.idempotency_key == bindparam("idempotency_key")),
)
SELECT_ITEMS = (
    select(MenuItem)
    .options(
        load_only(
            MenuItem.name,
            MenuItem.price_mad,
            MenuItem.available,
            MenuItem.options,
            MenuItem.photo_id,
        )
    )
    .where(
        MenuItem.restaurant_id == bindparam("restaurant_id"),
        MenuItem.id == any_(bindparam("item_ids", type_=ARRAY(Uuid))),
    )
)
ALLOCATE_ORDER_NUMBER = (
    insert(OrderCounter)
    .values(restaurant_id=bindparam("id"), last_number=FIRST_ORDER_NUMBER)
    .on_conflict_do_update(
        index_elements=[OrderCounter.restaurant_id],
        set_={
            "last_number": case(
                (OrderCounter.last_number < LAST_ORDER_NUMBER, OrderCounter.last_number + 1),
                else_=FIRST_ORDER_NUMBER,
            )
        },
    )
    .returning(OrderCounter.last_number)
)


def place_order(
    session: Session, customer_id: UUID, idempotency_key: str, request: OrderCreate
) -> Order:
    # The lock serialises a customer's requests, for the key and for the limit on active orders.
    customer = lock_user_or_raise(session, customer_id)
    if customer.banned_at is not None:
        raise ApiError(ErrorCode.ACCOUNT_BANNED, f"user {customer_id} is banned")
    request_digest = hashlib.sha256(request.model_dump_json().encode()).hexdigest()
    if replayed := find_replay_or_check_limit(
        session, customer_id, idempotency_key, request_digest
    ):
        return replayed

    now = get_current_time()
    order = build_order(session, customer_id, request, now)
    order.customer = customer
    order.idempotency_key = idempotency_key
    order.request_digest = request_digest
    order.number = (
        session.connection().execute(ALLOCATE_ORDER_NUMBER, {"id": request.restaurant_id})
    ).scalar_one()
    session.add(order)
    session.flush()
    announce_new_order(session, order)
    return order


def find_order_by_key(session: Session, customer_id: UUID, idempotency_key: str) -> Order | None:
    # Waits for a placement that is still in progress, whose answer the app never received.
    lock_user_or_raise(session, customer_id)
    return session.scalar(
        select(Order).filter_by(customer_id=customer_id, idempotency_key=idempotency_key)
    )


def find_replay_or_check_limit(
    session: Session, customer_id: UUID, idempotency_key: str, request_digest: str
) -> Order | None:
    parameters = {"customer_id": customer_id, "idempotency_key": idempotency_key}
    rows = session.execute(SELECT_ACTIVE_OR_KEYED_ORDERS, parameters).all()
    for row in rows:
        if row.idempotency_key != idempotency_key:
            continue
        if row.request_digest != request_digest:
            message = f"Idempotency-Key already created order {row.id} with another body"
            raise ApiError(ErrorCode.IDEMPOTENCY_KEY_REUSED, message)
        return session.get_one(Order, row.id)
    if len(rows) >= MAX_ACTIVE_ORDER_COUNT:
        message = f"a customer has at most {MAX_ACTIVE_ORDER_COUNT} active orders"
        raise ApiError(ErrorCode.TOO_MANY_ACTIVE_ORDERS, message)
    return None


def build_order(session: Session, customer_id: UUID, request: OrderCreate, now: datetime) -> Order:
    restaurant, terms = load_restaurant_and_terms(session, customer_id, request, now)
    item_ids = [line.item_id for line in request.lines]
    items = session.scalars(SELECT_ITEMS, {"restaurant_id": restaurant.id, "item_ids": item_ids})
    lines = price_basket_or_raise(request, {item.id: item for item in items}, terms.fee_mad)
    subtotal_mad = calculate_subtotal(lines)
    total_mad = subtotal_mad + terms.fee_mad
    if request.mode is OrderMode.DELIVERY:
        check_minimum_order(restaurant, subtotal_mad)
    if request.cash_change_for_mad is not None and request.cash_change_for_mad < total_mad:
        message = (
            f"cashChangeForMad must be at least {total_mad}, got {request.cash_change_for_mad}"
        )
        raise ApiError(ErrorCode.CASH_CHANGE_TOO_LOW, message)
    return Order(
        restaurant=restaurant,
        mode=request.mode,
        address_snapshot=terms.address_snapshot,
        distance_km=terms.distance_km,
        lines=[line.model_dump(mode="json") for line in lines],
        subtotal_mad=subtotal_mad,
        delivery_fee_mad=terms.fee_mad,
        total_mad=total_mad,
        cash_change_for_mad=request.cash_change_for_mad,
        status_history=[build_history_entry(OrderStatus.PLACED, customer_id, now)],
        created_at=now,
        updated_at=now,
        accept_deadline_at=now + ACCEPT_TIMEOUT,
        owner_sms_due_at=now + OWNER_SMS_DELAY,
    )
