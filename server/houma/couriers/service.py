"""A courier's own row: the application and the position."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from houma.clock import get_current_time
from houma.couriers.models import Courier
from houma.couriers.schemas import CourierApplication
from houma.errors import ApiError, ErrorCode, NotFoundError
from houma.geometry import Coordinate
from houma.realtime.events import AccountUpdatedEvent, CourierUpdatedEvent
from houma.realtime.outbox import queue_event
from houma.users.models import Verification
from houma.users.service import lock_user_or_raise


def find_and_lock_courier(session: Session, user_id: UUID) -> Courier | None:
    return session.get(
        Courier, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_courier(session: Session, user_id: UUID) -> Courier:
    courier = find_and_lock_courier(session, user_id)
    if courier is None:
        raise NotFoundError("courier", user_id)
    return courier


def queue_courier_update(session: Session, user_id: UUID) -> None:
    queue_event(session, CourierUpdatedEvent(), user_ids=[user_id])


def submit_application(session: Session, user_id: UUID, application: CourierApplication) -> Courier:
    """Create the application, correct a pending one, or resubmit a rejected one."""
    lock_user_or_raise(session, user_id)
    courier = find_and_lock_courier(session, user_id) or Courier(user_id=user_id)
    if courier.verification is Verification.VERIFIED:
        raise ApiError(ErrorCode.COURIER_ALREADY_VERIFIED, f"courier {user_id} is already verified")
    if courier.verification is not Verification.PENDING:
        courier.applied_at = get_current_time()
    courier.verification = Verification.PENDING
    courier.rejection_reason = None
    courier.vehicle_type = application.vehicle_type
    courier.city = application.city
    session.add(courier)
    session.flush()
    queue_event(session, AccountUpdatedEvent(), user_ids=[user_id])
    return courier


def set_position(courier: Courier, coordinate: Coordinate, fix_at: datetime) -> None:
    courier.last_lat, courier.last_lng = coordinate
    courier.last_fix_at = fix_at


def update_position(session: Session, user_id: UUID, coordinate: Coordinate) -> Courier:
    courier = lock_courier(session, user_id)
    if not courier.online:
        raise ApiError(ErrorCode.COURIER_OFFLINE, f"courier {user_id} is offline")
    set_position(courier, coordinate, get_current_time())
    return courier
