"""The Python and SQL forms of "open" agree with a model that tests each interval in turn."""

from datetime import date, datetime, time, timedelta

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from houma.clock import LOCAL_TIME_ZONE
from houma.restaurants.models import Restaurant
from houma.restaurants.opening import (
    IS_IN_HOURS_CONDITION,
    build_open_parameters,
    is_restaurant_open,
)
from tests.factories import create_restaurant, update_row

FIRST_DATE = date(2027, 2, 1)

# Few distinct times make instants fall on the ends of intervals.
clock_times = st.sampled_from(["00:00", "00:01", "02:00", "12:00", "18:30", "23:59"])
intervals = st.fixed_dictionaries(
    {"day": st.integers(0, 6), "open": clock_times, "close": clock_times}
)
weekly_hours = st.lists(intervals, min_size=3, max_size=14)


@st.composite
def draw_schedules(draw):
    schedules, start_date = [], FIRST_DATE
    for _ in range(draw(st.integers(0, 3))):
        start_date += timedelta(days=draw(st.integers(1, 3)))
        end_date = start_date + timedelta(days=draw(st.integers(0, 3)))
        hours = draw(st.just([]) | weekly_hours)
        dates = {"startDate": start_date.isoformat(), "endDate": end_date.isoformat()}
        schedules.append({"name": "Aïd", "hours": hours, **dates})
        start_date = end_date
    return schedules


def combine_local_time(day, clock_time):
    return datetime.combine(day, time.fromisoformat(clock_time), LOCAL_TIME_ZONE)


def is_open_in_model(hours, schedules, instant):
    for day in (instant.date() - timedelta(days=1), instant.date()):
        day_hours = hours
        for schedule in schedules:
            if schedule["startDate"] <= day.isoformat() <= schedule["endDate"]:
                day_hours = schedule["hours"]
        for interval in day_hours:
            start = combine_local_time(day, interval["open"])
            end = combine_local_time(day, interval["close"])
            if end <= start:
                end += timedelta(days=1)
            if interval["day"] == day.weekday() and start <= instant < end:
                return True
    return False


def test_python_and_sql_agree_with_the_model(runtime):
    restaurant = create_restaurant()
    statement = select(IS_IN_HOURS_CONDITION).select_from(Restaurant)

    @settings(
        derandomize=True,
        database=None,
        max_examples=100,
        deadline=None,
        suppress_health_check=[HealthCheck.too_slow],
    )
    @given(weekly_hours, draw_schedules(), clock_times)
    def check_example(hours, schedules, clock_time):
        update_row(restaurant, hours=hours, dated_schedules=schedules)
        with runtime.open_read_session() as session:
            for day_offset in range(21):
                instant = combine_local_time(FIRST_DATE + timedelta(days=day_offset), clock_time)
                expected = is_open_in_model(hours, schedules, instant)
                assert is_restaurant_open(restaurant, instant) == expected
                assert session.scalar(statement, build_open_parameters(instant)) == expected

    check_example()
