from datetime import datetime, timedelta

from houma.geometry import calculate_distance_km
from houma.orders.models import Order, OrderStatus
from houma.orders.schemas import Eta
from houma.orders.transitions import BEFORE_PICKUP_STATUSES
from houma.restaurants.eta import ETA_RANGE_MINUTES, calculate_travel_minutes

ETA_RANGE = timedelta(minutes=ETA_RANGE_MINUTES)
LATE_GRACE_PERIOD = timedelta(minutes=10)


def calculate_travel_time(distance_km: float | None) -> timedelta:
    """A pickup order has no distance, and so no travel time."""
    return timedelta(minutes=0 if distance_km is None else calculate_travel_minutes(distance_km))


def set_ready_due_time(order: Order, ready_due_at: datetime) -> None:
    order.ready_due_at = ready_due_at
    travel_time = calculate_travel_time(order.distance_km)
    order.late_at = ready_due_at + travel_time + ETA_RANGE + LATE_GRACE_PERIOD


def estimate_arrival(order: Order, now: datetime) -> Eta | None:
    if order.status is OrderStatus.PICKED_UP:
        arrival_at = max(estimate_arrival_after_pickup(order), now)
        return Eta(earliest_at=arrival_at, latest_at=arrival_at)
    if order.status is OrderStatus.PLACED:
        ready_at = now + timedelta(minutes=order.restaurant.avg_prep_min)
    elif order.status is OrderStatus.READY:
        if order.courier_id is None:
            return None
        ready_at = now
    elif order.status in BEFORE_PICKUP_STATUSES:
        ready_at = max(order.ready_due_at or now, now)
    else:
        return None
    earliest_at = ready_at + calculate_travel_time(order.distance_km)
    return Eta(earliest_at=earliest_at, latest_at=earliest_at + ETA_RANGE)


def estimate_arrival_after_pickup(order: Order) -> datetime:
    picked_up_at = datetime.fromisoformat(order.status_history[-1]["at"])
    position, destination = order.courier_coordinate, order.destination_coordinate
    if position and destination and order.courier_fix_at and order.courier_fix_at > picked_up_at:
        remaining_km = calculate_distance_km(position, destination)
        return order.courier_fix_at + calculate_travel_time(remaining_km)
    return picked_up_at + calculate_travel_time(order.distance_km)
