from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from houma.couriers.models import Courier, OfflineReason
from houma.dispatch.availability import put_courier_offline
from houma.orders.models import Order
from houma.orders.queries import IS_ORDER_ACTIVE


def list_active_order_ids(session: Session, user_id: UUID) -> list[UUID]:
    """List the active orders of which the user is the customer or the driver."""
    statement = select(Order.id).where(
        IS_ORDER_ACTIVE, or_(Order.customer_id == user_id, Order.courier_id == user_id)
    )
    return list(session.scalars(statement))


def withdraw_courier(session: Session, user_id: UUID) -> None:
    """Lock the user's courier row, if any, and stop offers. A delivery in progress is kept."""
    if session.get(Courier, user_id) is not None:
        put_courier_offline(session, user_id, OfflineReason.SUSPENDED).offline_reason = None
