from datetime import date, datetime

import pytest

from houma.clock import get_business_date, to_local_time


@pytest.mark.parametrize(
    ("instant", "expected_hour"),
    [("2027-01-11T12:00Z", 12), ("2027-02-20T12:00Z", 12), ("2026-09-19T12:00Z", 13)],
)
def test_local_time_follows_current_zone_data(instant, expected_hour):
    assert to_local_time(datetime.fromisoformat(instant)).hour == expected_hour


@pytest.mark.parametrize(
    ("instant", "expected_day"), [("2027-01-11T04:59Z", 10), ("2027-01-11T05:00Z", 11)]
)
def test_business_day_ends_at_five(instant, expected_day):
    assert get_business_date(datetime.fromisoformat(instant)) == date(2027, 1, expected_day)
