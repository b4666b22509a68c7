"""Whether a restaurant takes orders at an instant, in Python and in SQL."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import Integer, and_, bindparam, case, or_

from houma.restaurants.hours import (
    MINUTES_PER_DAY,
    MINUTES_PER_WEEK,
    from_local_minute,
    list_open_ranges,
    to_local_minute,
)
from houma.restaurants.models import Restaurant
from houma.schemas import ApiModel

LOOKAHEAD_DAYS = 8


class OpenStatus(StrEnum):
    OPEN = "open"
    PAUSED = "paused"
    OUTSIDE_HOURS = "outside_hours"
    CLOSED = "closed"


class OpenState(ApiModel):
    """`closesAt` and `opensAt` are null if they do not apply or are more than a week away."""

    status: OpenStatus
    closes_at: datetime | None
    opens_at: datetime | None


def get_open_state(restaurant: Restaurant, now: datetime) -> OpenState:
    if not (restaurant.is_public and restaurant.is_open):
        return OpenState(status=OpenStatus.CLOSED, closes_at=None, opens_at=None)

    resume_time = max(now, restaurant.paused_until or now)
    minute = to_local_minute(resume_time)
    today = minute // MINUTES_PER_DAY
    days = range(today, today + LOOKAHEAD_DAYS)
    ranges = list_open_ranges(restaurant.hours, restaurant.dated_schedules, days)
    next_range = next((item for item in ranges if item.end > minute), None)

    if next_range is None or next_range.start > minute:
        opens_at = from_local_minute(next_range.start) if next_range else None
        return OpenState(status=OpenStatus.OUTSIDE_HOURS, closes_at=None, opens_at=opens_at)
    if resume_time > now:
        return OpenState(status=OpenStatus.PAUSED, closes_at=None, opens_at=resume_time)
    is_closing = next_range.end < days.stop * MINUTES_PER_DAY
    closes_at = from_local_minute(next_range.end) if is_closing else None
    return OpenState(status=OpenStatus.OPEN, closes_at=closes_at, opens_at=None)


def is_restaurant_open(restaurant: Restaurant, now: datetime) -> bool:
    return get_open_state(restaurant, now).status is OpenStatus.OPEN


_local_minute = bindparam("local_minute", type_=Integer)

# With `LISTED_CONDITION`, the SQL form of `is_restaurant_open`.
IS_IN_HOURS_CONDITION = and_(
    or_(Restaurant.paused_until.is_(None), Restaurant.paused_until <= bindparam("now")),
    case(
        (
            Restaurant.dated_minutes.contains(_local_minute),
            Restaurant.dated_open_minutes.contains(_local_minute),
        ),
        else_=Restaurant.weekly_open_minutes.contains(bindparam("week_minute", type_=Integer)),
    ),
)


def build_open_parameters(now: datetime) -> dict[str, object]:
    minute = to_local_minute(now)
    return {"now": now, "local_minute": minute, "week_minute": minute % MINUTES_PER_WEEK}
