"""Who is a party to an order, and in which capacities."""

from uuid import UUID

from sqlalchemy.orm import Session

from houma.errors import NotFoundError
from houma.orders.models import Actor, Order
from houma.restaurants.models import RestaurantMember


def lock_order(session: Session, order_id: UUID) -> Order:
    order = session.get(
        Order, order_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if order is None:
        raise NotFoundError("order", order_id)
    return order


def list_capacities(session: Session, order: Order, user_id: UUID) -> list[Actor]:
    """Return the user's capacities, the default one first."""
    member = session.get(RestaurantMember, user_id)
    is_held = {
        Actor.CUSTOMER: order.customer_id == user_id,
        Actor.RESTAURANT: member is not None and member.restaurant_id == order.restaurant_id,
        Actor.DRIVER: order.courier_id == user_id,
    }
    return [capacity for capacity in is_held if is_held[capacity]]


def require_capacities(
    session: Session, order: Order, user_id: UUID, requested: Actor | None
) -> list[Actor]:
    """Return `[requested]`, or all of the user's capacities if none is requested."""
    capacities = [
        capacity
        for capacity in list_capacities(session, order, user_id)
        if requested in (None, capacity)
    ]
    if not capacities:
        raise NotFoundError("order", order.id)
    return capacities


def lock_order_as(session: Session, order_id: UUID, user_id: UUID, capacity: Actor) -> Order:
    order = lock_order(session, order_id)
    require_capacities(session, order, user_id, capacity)
    return order


def can_subscribe_to_order(session: Session, user_id: UUID, order_id: UUID) -> bool:
    """Subscribers receive the driver's position, so administrators are not among them."""
    order = session.get(Order, order_id)
    return order is not None and bool(list_capacities(session, order, user_id))
