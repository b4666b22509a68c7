"""Opening hours, as half-open ranges of local minutes.

A local minute counts from 00:00 on Monday 1 January 2001, Moroccan wall-clock time, so its
remainder by `MINUTES_PER_WEEK` is the minute of the week. An interval belongs to the day on
which it opens, also when it ends on the first day of a dated schedule or after the last.
"""

from collections.abc import Iterable, Sequence
from datetime import date, datetime, time, timedelta
from typing import NamedTuple, TypedDict

from houma.clock import LOCAL_TIME_ZONE, to_local_time

EPOCH_DATE = date(2001, 1, 1)
DAYS_PER_WEEK = 7
MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY


class StoredInterval(TypedDict):
    day: int
    open: str
    close: str


class StoredSchedule(TypedDict):
    name: str
    startDate: str
    endDate: str
    hours: list[StoredInterval]


class MinuteRange(NamedTuple):
    start: int
    end: int


def to_day_index(local_date: date) -> int:
    return (local_date - EPOCH_DATE).days


def to_local_minute(instant: datetime) -> int:
    local_time = to_local_time(instant)
    minute_of_day = local_time.hour * 60 + local_time.minute
    return to_day_index(local_time.date()) * MINUTES_PER_DAY + minute_of_day


def from_local_minute(local_minute: int) -> datetime:
    return datetime.combine(EPOCH_DATE, time(), LOCAL_TIME_ZONE) + timedelta(minutes=local_minute)


def parse_minute_of_day(clock_time: str) -> int:
    return int(clock_time[:2]) * 60 + int(clock_time[3:])


def get_schedule_days(schedule: StoredSchedule) -> range:
    first_day = to_day_index(date.fromisoformat(schedule["startDate"]))
    last_day = to_day_index(date.fromisoformat(schedule["endDate"]))
    return range(first_day, last_day + 1)


def find_schedule(schedules: Sequence[StoredSchedule], day_index: int) -> StoredSchedule | None:
    return next((item for item in schedules if day_index in get_schedule_days(item)), None)


def merge_ranges(ranges: Iterable[MinuteRange]) -> list[MinuteRange]:
    merged: list[MinuteRange] = []
    for start, end in sorted(ranges):
        if merged and start <= merged[-1].end:
            merged[-1] = MinuteRange(merged[-1].start, max(merged[-1].end, end))
        else:
            merged.append(MinuteRange(start, end))
    return merged


def list_open_ranges(
    weekly_hours: Sequence[StoredInterval], schedules: Sequence[StoredSchedule], days: range
) -> list[MinuteRange]:
    """Return sorted, disjoint ranges that hold every open minute of `days`."""
    ranges = []
    # The previous day's intervals may end after midnight.
    for day_index in range(days.start - 1, days.stop):
        schedule = find_schedule(schedules, day_index)
        for interval in schedule["hours"] if schedule else weekly_hours:
            if interval["day"] != day_index % DAYS_PER_WEEK:
                continue
            midnight = day_index * MINUTES_PER_DAY
            start = midnight + parse_minute_of_day(interval["open"])
            end = midnight + parse_minute_of_day(interval["close"])
            ranges.append(MinuteRange(start, end if end > start else end + MINUTES_PER_DAY))
    return merge_ranges(ranges)


class HoursRanges(NamedTuple):
    """The form of the hours that SQL tests with `@>`."""

    # Minutes of the week.
    weekly_open: list[MinuteRange]
    # Local minutes in which `dated_open` replaces `weekly_open`.
    dated_coverage: list[MinuteRange]
    dated_open: list[MinuteRange]


def build_hours_ranges(
    weekly_hours: Sequence[StoredInterval], schedules: Sequence[StoredSchedule]
) -> HoursRanges:
    dated_coverage, dated_open = [], []
    for schedule in schedules:
        schedule_days = get_schedule_days(schedule)
        # A schedule also decides the early hours of the day after its last.
        days = range(schedule_days.start, schedule_days.stop + 1)
        dated_coverage.append(
            MinuteRange(days.start * MINUTES_PER_DAY, days.stop * MINUTES_PER_DAY)
        )
        dated_open += list_open_ranges(weekly_hours, schedules, days)
    return HoursRanges(
        weekly_open=list_open_ranges(weekly_hours, [], range(DAYS_PER_WEEK)),
        dated_coverage=merge_ranges(dated_coverage),
        dated_open=merge_ranges(dated_open),
    )
