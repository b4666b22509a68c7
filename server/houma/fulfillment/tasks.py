from datetime import datetime

from sqlalchemy.orm import Session

from houma.clock import get_current_time
from houma.fulfillment.status import apply_status
from houma.notifications.pushes import PushType
from houma.orders import texts
from houma.orders.models import Actor, Order, OrderStatus, ReasonCode
from houma.orders.notifications import queue_staff_push
from houma.orders.sweeps import sweep_orders
from houma.restaurants.membership import lock_restaurant, queue_restaurant_update
from houma.restaurants.models import AUTO_CLOSE_TIMEOUT_COUNT
from houma.runtime import Runtime


def cancel_unanswered_orders(runtime: Runtime) -> None:
    is_overdue = Order.accept_deadline_at <= get_current_time()
    sweep_orders(runtime, (Order.status == OrderStatus.PLACED) & is_overdue, time_out_order)


def time_out_order(session: Session, order: Order, now: datetime) -> None:
    order.cancelled_by = Actor.SYSTEM
    order.reason_code = ReasonCode.ACCEPT_TIMEOUT
    apply_status(session, order, OrderStatus.CANCELLED, None, now)

    restaurant = lock_restaurant(session, order.restaurant_id)
    if not restaurant.is_open:
        return
    restaurant.consecutive_timeout_count += 1
    if restaurant.consecutive_timeout_count >= AUTO_CLOSE_TIMEOUT_COUNT:
        restaurant.is_open = False
        queue_restaurant_update(session, restaurant.id)
        queue_staff_push(session, order, texts.RESTAURANT_AUTO_CLOSED, PushType.RESTAURANT_CLOSED)
