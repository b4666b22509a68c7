"""A restaurant's settings, as its members read and change them."""

from datetime import timedelta
from itertools import pairwise
from operator import attrgetter
from uuid import UUID

from pydantic import MISSING
from sqlalchemy.orm import Session

from houma.clock import get_current_time, to_local_time
from houma.errors import ApiError, ErrorCode
from houma.restaurants.hours import StoredInterval, StoredSchedule
from houma.restaurants.hours_schemas import DatedSchedule, OpeningInterval
from houma.restaurants.membership import get_member_or_raise, queue_restaurant_update
from houma.restaurants.models import Restaurant
from houma.restaurants.opening import get_open_state
from houma.restaurants.photo_urls import PhotoVariant, build_photo_url
from houma.restaurants.staff_schemas import ManagedRestaurant, OpeningStep, RestaurantSettingsUpdate
from houma.users.models import Verification


def list_missing_steps(restaurant: Restaurant) -> list[OpeningStep]:
    today = to_local_time(get_current_time()).date().isoformat()
    has_dated_hours = any(
        schedule["hours"] and schedule["endDate"] >= today
        for schedule in restaurant.dated_schedules
    )
    completion_by_step = {
        OpeningStep.VERIFICATION: restaurant.verification is Verification.VERIFIED,
        OpeningStep.MENU: bool(restaurant.category_names),
        OpeningStep.HOURS: bool(restaurant.hours) or has_dated_hours,
    }
    return [step for step, is_complete in completion_by_step.items() if not is_complete]


def build_managed_restaurant(
    session: Session, restaurant: Restaurant, user_id: UUID
) -> ManagedRestaurant:
    now = get_current_time()
    is_paused = restaurant.paused_until is not None and restaurant.paused_until > now
    derived_values = {
        "thumbnail_url": build_photo_url(restaurant.cover_photo_id, PhotoVariant.THUMBNAIL),
        "member_role": get_member_or_raise(session, restaurant.id, user_id).role,
        "missing_steps": list_missing_steps(restaurant),
        "paused_until": restaurant.paused_until if is_paused else None,
        "open_state": get_open_state(restaurant, now),
    }
    stored_fields = ManagedRestaurant.model_fields.keys() - derived_values.keys()
    stored_values = {field: getattr(restaurant, field) for field in stored_fields}
    return ManagedRestaurant.model_validate(stored_values | derived_values)


def to_stored_hours(hours: list[OpeningInterval]) -> list[StoredInterval]:
    intervals = sorted({(interval.day, interval.open, interval.close) for interval in hours})
    return [{"day": day, "open": start, "close": end} for day, start, end in intervals]


def to_stored_schedules(schedules: list[DatedSchedule]) -> list[StoredSchedule]:
    schedules = sorted(schedules, key=attrgetter("start_date"))
    for earlier, later in pairwise(schedules):
        if later.start_date <= earlier.end_date:
            raise ApiError(
                ErrorCode.SCHEDULES_OVERLAP, f"two datedSchedules include {later.start_date}"
            )
    return [
        {
            "name": schedule.name,
            "startDate": schedule.start_date.isoformat(),
            "endDate": schedule.end_date.isoformat(),
            "hours": to_stored_hours(schedule.hours),
        }
        for schedule in schedules
    ]


def set_open_toggle(restaurant: Restaurant, *, is_open: bool) -> None:
    if is_open and (missing_steps := list_missing_steps(restaurant)):
        raise ApiError(
            ErrorCode.RESTAURANT_NOT_READY, f"isOpen requires: {', '.join(missing_steps)}"
        )
    restaurant.is_open = is_open
    restaurant.paused_until = None
    restaurant.consecutive_timeout_count = 0


def apply_settings(
    session: Session, restaurant: Restaurant, update: RestaurantSettingsUpdate
) -> None:
    for field in update.model_fields_set - {"hours", "dated_schedules", "is_open"}:
        setattr(restaurant, field, getattr(update, field))
    if update.hours is not MISSING:
        restaurant.hours = to_stored_hours(update.hours)
    if update.dated_schedules is not MISSING:
        restaurant.dated_schedules = to_stored_schedules(update.dated_schedules)
    if update.is_open is not MISSING:
        set_open_toggle(restaurant, is_open=update.is_open)
    queue_restaurant_update(session, restaurant.id)


def set_pause(session: Session, restaurant: Restaurant, minutes: int | None) -> None:
    """Refuse new orders for `minutes` from now. None ends the pause."""
    restaurant.paused_until = (
        None if minutes is None else get_current_time() + timedelta(minutes=minutes)
    )
    queue_restaurant_update(session, restaurant.id)
