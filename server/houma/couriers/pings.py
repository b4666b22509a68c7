"""Stores a driver's fixes for each of their active deliveries, and deletes them a day later."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, text
from sqlalchemy.orm import Session

from houma.clock import get_current_time
from houma.couriers.models import LocationPing
from houma.couriers.schemas import PingBatch
from houma.orders.models import Order
from houma.realtime.events import CourierPingEvent, CourierPosition
from houma.realtime.outbox import queue_event
from houma.runtime import Runtime

PING_RETENTION = timedelta(hours=24)

# The most frequent write, so it is one statement. The row lock makes it wait for a concurrent
# Delivered, after which `deliveries` is empty. `fixes` is sorted newest first.
RECORD_PINGS = text("""
    WITH deliveries AS (
        SELECT id, assigned_at FROM orders
        WHERE courier_id = :courier_id AND completed_at IS NULL AND NOT is_courier_offline
        ORDER BY id FOR NO KEY UPDATE
    ), fixes AS (
        SELECT * FROM unnest(
            CAST(:times AS timestamptz[]), CAST(:lats AS float8[]),
            CAST(:lngs AS float8[]), CAST(:headings AS float8[])
        ) WITH ORDINALITY AS fix (at, lat, lng, heading, rank)
    ), stored AS (
        INSERT INTO location_pings (order_id, courier_id, at, lat, lng, heading)
        SELECT deliveries.id, :courier_id, at, lat, lng, heading
        FROM deliveries JOIN fixes ON at >= assigned_at
        ON CONFLICT DO NOTHING
    ), moved AS (
        UPDATE orders SET courier_lat = lat, courier_lng = lng, courier_heading = heading,
            courier_fix_at = at, courier_seen_at = :now
        FROM deliveries JOIN fixes ON rank = 1 AND at >= deliveries.assigned_at
        WHERE orders.id = deliveries.id AND (courier_fix_at IS NULL OR courier_fix_at < at)
        RETURNING orders.id
    )
    SELECT id, id IN (SELECT id FROM moved) AS has_moved FROM deliveries
""")


def record_pings(session: Session, courier_id: UUID, batch: PingBatch) -> bool:
    """Return whether the sender has an active delivery, and so should keep tracking."""
    now = get_current_time()
    clock_offset = timedelta(milliseconds=batch.clock_offset_ms)
    positions = [
        CourierPosition(
            lat=ping.lat,
            lng=ping.lng,
            heading=ping.heading,
            at=min(ping.at + clock_offset, now),
            received_at=now,
        )
        for ping in sorted(batch.pings, key=lambda ping: ping.at, reverse=True)
    ]
    parameters = {
        "courier_id": courier_id,
        "now": now,
        "times": [position.at for position in positions],
        "lats": [position.lat for position in positions],
        "lngs": [position.lng for position in positions],
        "headings": [position.heading for position in positions],
    }
    deliveries = session.connection().execute(RECORD_PINGS, parameters).all()
    for order_id, has_moved in deliveries:
        if has_moved:
            event = CourierPingEvent(order_id=order_id, position=positions[0])
            queue_event(session, event, order_id=order_id)
    return bool(deliveries)


def delete_expired_pings(runtime: Runtime) -> None:
    cutoff = get_current_time() - PING_RETENTION
    with runtime.begin_transaction() as session:
        session.execute(
            delete(LocationPing)
            .where(LocationPing.at <= cutoff, LocationPing.order_id == Order.id)
            .where(Order.completed_at <= cutoff)
            .execution_options(synchronize_session=False)
        )
