"""Builds the order's response, with only what the viewer may see."""

from houma.clock import get_current_time
from houma.orders.actions import has_open_alert, list_allowed_actions
from houma.orders.eta import estimate_arrival
from houma.orders.models import Actor, DispatchMode, Order, OrderStatus
from houma.orders.schemas import (
    DropArea,
    OrderContact,
    OrderLineRead,
    OrderRead,
    OrderRestaurant,
    StatusChange,
)
from houma.orders.snapshots import AddressSnapshot
from houma.realtime.events import CourierPosition
from houma.restaurants.photo_urls import PhotoVariant, build_photo_url
from houma.users.models import User

DROP_AREA_DECIMAL_PLACES = 3
DISTANCE_DECIMAL_PLACES = 2


def build_order_read(order: Order, capacity: Actor) -> OrderRead:
    now = get_current_time()
    position = build_courier_position(order)
    is_awaiting_courier = order.dispatch is DispatchMode.PLATFORM and order.courier_id is None
    return OrderRead(
        id=order.id,
        number=order.number,
        version=order.version,
        capacity=capacity,
        allowed_actions=list_allowed_actions(order, capacity, now),
        mode=order.mode,
        status=order.status,
        status_history=[StatusChange.model_validate(entry) for entry in order.status_history],
        is_active=order.is_active,
        restaurant_id=order.restaurant_id,
        restaurant=build_order_restaurant(order, has_phone=order.is_active),
        customer=build_contact(order, order.customer),
        address_snapshot=build_address(order, capacity),
        drop_area=build_drop_area(order),
        distance_km=order.distance_km and round(order.distance_km, DISTANCE_DECIMAL_PLACES),
        lines=build_lines(order),
        subtotal_mad=order.subtotal_mad,
        delivery_fee_mad=order.delivery_fee_mad,
        total_mad=order.total_mad,
        cash_change_for_mad=order.cash_change_for_mad,
        change_due_mad=order.change_due_mad,
        created_at=order.created_at,
        updated_at=order.updated_at,
        completed_at=order.completed_at,
        accept_deadline_at=order.accept_deadline_at if order.status is OrderStatus.PLACED else None,
        prep_min=order.prep_min,
        ready_due_at=order.ready_due_at,
        eta=estimate_arrival(order, now),
        reason_code=order.reason_code,
        reject_reason=order.reason if order.status is OrderStatus.REJECTED else None,
        cancel_reason=order.reason if order.status is OrderStatus.CANCELLED else None,
        cancelled_by=order.cancelled_by,
        dispatch=order.dispatch,
        is_looking_for_courier=is_awaiting_courier and order.status is OrderStatus.READY,
        has_no_courier_alert=capacity in (Actor.RESTAURANT, Actor.ADMIN) and has_open_alert(order),
        courier_id=order.courier_id,
        courier=build_contact(order, order.courier),
        courier_position=position if capacity in (Actor.CUSTOMER, Actor.RESTAURANT) else None,
        courier_last_seen_at=order.courier_seen_at,
        is_live_tracking_available=position is not None and not order.is_courier_offline,
    )


def build_lines(order: Order) -> list[OrderLineRead]:
    return [
        OrderLineRead.model_validate(
            line | {"thumbnailUrl": build_photo_url(line.get("photoId"), PhotoVariant.THUMBNAIL)}
        )
        for line in order.lines
    ]


def build_order_restaurant(order: Order, *, has_phone: bool) -> OrderRestaurant:
    restaurant = order.restaurant
    return OrderRestaurant(
        name=restaurant.name,
        phone=restaurant.phone if has_phone else None,
        address_text=restaurant.address_text,
        lat=restaurant.lat,
        lng=restaurant.lng,
        thumbnail_url=build_photo_url(restaurant.cover_photo_id, PhotoVariant.THUMBNAIL),
    )


def build_contact(order: Order, user: User | None) -> OrderContact | None:
    if user is None:
        return None
    return OrderContact(name=user.name, phone=user.phone if order.is_active else None)


def build_address(order: Order, capacity: Actor) -> AddressSnapshot | None:
    is_delivering = capacity is Actor.DRIVER or (
        capacity is Actor.RESTAURANT and order.dispatch is DispatchMode.SELF
    )
    is_visible = capacity is Actor.CUSTOMER or (is_delivering and order.is_active)
    if order.address_snapshot is None or not is_visible:
        return None
    return AddressSnapshot.model_validate(order.address_snapshot)


def build_drop_area(order: Order) -> DropArea | None:
    if order.address_snapshot is None:
        return None
    return DropArea(
        text=order.address_snapshot["text"],
        lat=round(order.address_snapshot["lat"], DROP_AREA_DECIMAL_PLACES),
        lng=round(order.address_snapshot["lng"], DROP_AREA_DECIMAL_PLACES),
    )


def build_courier_position(order: Order) -> CourierPosition | None:
    coordinate = order.courier_coordinate
    if coordinate is None or order.courier_fix_at is None or order.courier_seen_at is None:
        return None
    return CourierPosition(
        lat=coordinate.lat,
        lng=coordinate.lng,
        heading=order.courier_heading,
        at=order.courier_fix_at,
        received_at=order.courier_seen_at,
    )
