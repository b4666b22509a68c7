from datetime import date
from typing import Annotated, Self

from pydantic import Field, model_validator

from houma.restaurants.hours import DAYS_PER_WEEK
from houma.schemas import ApiModel, Name

MAX_WEEKLY_INTERVALS = 6 * DAYS_PER_WEEK
MAX_SCHEDULE_DAYS = 120
MAX_SCHEDULES = 12
MIN_SCHEDULE_YEAR = 2020
MAX_SCHEDULE_YEAR = 2100

ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class OpeningInterval(ApiModel):
    """Day 0 is Monday. If `close` is at or before `open`, the interval ends on the next day."""

    day: Annotated[int, Field(ge=0, le=DAYS_PER_WEEK - 1)]
    open: ClockTime
    close: ClockTime


WeeklyHours = Annotated[list[OpeningInterval], Field(max_length=MAX_WEEKLY_INTERVALS)]


class DatedSchedule(ApiModel):
    """Replaces the weekly hours from `startDate` to `endDate`, both included."""

    name: Name
    start_date: date
    end_date: date
    hours: WeeklyHours

    @model_validator(mode="after")
    def check_dates(self) -> Self:
        day_count = (self.end_date - self.start_date).days + 1
        if not 1 <= day_count <= MAX_SCHEDULE_DAYS:
            raise ValueError(
                f"startDate to endDate must span 1 to {MAX_SCHEDULE_DAYS} days, got {day_count}"
            )
        if not MIN_SCHEDULE_YEAR <= self.start_date.year <= MAX_SCHEDULE_YEAR:
            raise ValueError(
                f"the year of startDate must be between {MIN_SCHEDULE_YEAR} and"
                f" {MAX_SCHEDULE_YEAR}, got {self.start_date.year}"
            )
        return self


DatedSchedules = Annotated[list[DatedSchedule], Field(max_length=MAX_SCHEDULES)]
