"""Reporting periods, made of whole business days."""

import calendar
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum
from typing import Annotated

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, SQLColumnExpression, and_

from houma.clock import get_business_date, get_business_day_start, get_current_time

# The bounds keep the date arithmetic inside the range of `datetime`.
MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2999, 12, 31)


class PeriodUnit(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


@dataclass(frozen=True)
class Period:
    first_date: date
    last_date: date

    @property
    def start_time(self) -> datetime:
        return get_business_day_start(self.first_date)

    @property
    def end_time(self) -> datetime:
        return get_business_day_start(self.last_date + timedelta(days=1))

    def build_condition(self, column: SQLColumnExpression[datetime | None]) -> ColumnElement[bool]:
        return and_(column >= self.start_time, column < self.end_time)


def build_period(unit: PeriodUnit, business_date: date | None = None) -> Period:
    """Return the day, Monday-to-Sunday week or month of `business_date` (default: today)."""
    day = business_date or get_business_date(get_current_time())
    match unit:
        case PeriodUnit.DAY:
            return Period(day, day)
        case PeriodUnit.WEEK:
            monday = day - timedelta(days=day.weekday())
            return Period(monday, monday + timedelta(days=6))
        case PeriodUnit.MONTH:
            _, day_count = calendar.monthrange(day.year, day.month)
            return Period(day.replace(day=1), day.replace(day=day_count))


DateParameter = Annotated[date | None, Query(alias="date", ge=MIN_DATE, le=MAX_DATE)]


async def parse_period(
    period: PeriodUnit = PeriodUnit.DAY, business_date: DateParameter = None
) -> Period:
    return build_period(period, business_date)


RequestedPeriod = Annotated[Period, Depends(parse_period)]
