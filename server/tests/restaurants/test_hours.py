from datetime import datetime

import pytest

from tests.factories import create_restaurant
from tests.restaurants.requests import get_my_restaurant, get_open_state, list_names, patch_settings

FRIDAY_NIGHT = [{"day": 4, "open": "18:00", "close": "02:00"}]
SUNDAY_NIGHT = [{"day": 6, "open": "20:00", "close": "01:00"}]


def build_daily_hours(*intervals):
    return [
        {"day": day, "open": start, "close": end} for day in range(7) for start, end in intervals
    ]


def build_schedule(start_date, end_date, hours=()):
    return {"name": "Ramadan", "startDate": start_date, "endDate": end_date, "hours": list(hours)}


SPLIT_HOURS = build_daily_hours(("12:00", "15:00"), ("19:00", "23:00"))
RAMADAN = build_schedule("2027-02-08", "2027-03-09", build_daily_hours(("18:30", "04:00")))


def check_open(client, restaurant, is_expected_open):
    assert (get_open_state(client, restaurant)["status"] == "open") == is_expected_open
    assert (list_names(client) == [restaurant.name]) == is_expected_open


# 15 January 2027 is a Friday.
@pytest.mark.parametrize(
    ("hours", "instant", "is_expected_open"),
    [
        (FRIDAY_NIGHT, "2027-01-16T01:30Z", True),
        (FRIDAY_NIGHT, "2027-01-16T02:00Z", False),
        (FRIDAY_NIGHT, "2027-01-15T01:30Z", False),
        (SUNDAY_NIGHT, "2027-01-18T00:30Z", True),
        (build_daily_hours(("00:00", "00:00")), "2027-01-17T23:59:30Z", True),
        (SPLIT_HOURS, "2027-01-15T16:00Z", False),
        (SPLIT_HOURS, "2027-01-15T19:00Z", True),
        # Morocco was on UTC+1 until 20 September 2026.
        (SPLIT_HOURS, "2026-09-19T11:00Z", True),
        (SPLIT_HOURS, "2027-01-11T11:00Z", False),
    ],
)
def test_weekly_hours(client, clock, hours, instant, is_expected_open):
    restaurant = create_restaurant(hours=hours)
    clock.move_to(datetime.fromisoformat(instant))

    check_open(client, restaurant, is_expected_open)


@pytest.mark.parametrize(
    ("instant", "is_expected_open"),
    [
        ("2027-02-07T13:00Z", True),
        ("2027-02-08T03:00Z", False),
        ("2027-02-08T13:00Z", False),
        ("2027-02-09T03:00Z", True),
        ("2027-03-10T03:00Z", True),
        ("2027-03-10T13:00Z", True),
        ("2027-03-11T03:00Z", False),
    ],
)
def test_dated_schedule_replaces_weekly_hours(client, clock, instant, is_expected_open):
    restaurant = create_restaurant(hours=SPLIT_HOURS)
    patch_settings(client, restaurant, datedSchedules=[RAMADAN])
    clock.move_to(datetime.fromisoformat(instant))

    check_open(client, restaurant, is_expected_open)


@pytest.mark.parametrize(
    ("hours", "instant", "expected_state"),
    [
        (FRIDAY_NIGHT, "2027-01-15T20:00Z", ("open", "2027-01-16T02:00:00Z", None)),
        (FRIDAY_NIGHT, "2027-01-16T02:00Z", ("outside_hours", None, "2027-01-22T18:00:00Z")),
        (build_daily_hours(("06:00", "06:00")), "2027-01-15T20:00Z", ("open", None, None)),
        ([], "2027-01-15T20:00Z", ("outside_hours", None, None)),
    ],
)
def test_open_state_gives_the_next_change(client, clock, hours, instant, expected_state):
    restaurant = create_restaurant(hours=hours)
    clock.move_to(datetime.fromisoformat(instant))

    state = get_open_state(client, restaurant)

    assert (state["status"], state["closesAt"], state["opensAt"]) == expected_state


def test_schedules_that_share_a_date_are_refused(client):
    schedules = [build_schedule("2027-03-09", "2027-03-11"), RAMADAN]

    response = patch_settings(client, create_restaurant(), datedSchedules=schedules)

    assert response.json()["code"] == "schedules_overlap"


@pytest.mark.parametrize(
    "changes",
    [
        {"hours": [{"day": 7, "open": "10:00", "close": "12:00"}]},
        {"hours": [{"day": 0, "open": "10:00", "close": "24:00"}]},
        {"hours": None},
        {"datedSchedules": [build_schedule("2027-03-09", "2027-03-08")]},
        {"datedSchedules": [build_schedule("2027-01-01", "2028-01-01")]},
        {"datedSchedules": [build_schedule("9999-12-30", "9999-12-31")]},
    ],
)
def test_invalid_hours_are_refused(client, changes):
    assert patch_settings(client, create_restaurant(), **changes).json()["code"] == "invalid_input"


def test_customers_do_not_see_a_past_schedule(client, clock):
    upcoming = build_schedule("2027-05-16", "2027-05-18")
    restaurant = create_restaurant(dated_schedules=[RAMADAN, upcoming])
    clock.move_to(datetime.fromisoformat("2027-04-01T12:00Z"))

    assert client.get(f"/restaurants/{restaurant.id}").json()["datedSchedules"] == [upcoming]


@pytest.mark.parametrize(
    ("instant", "is_expected_missing"), [("2027-03-09T12:00Z", False), ("2027-03-10T12:00Z", True)]
)
def test_checklist_counts_a_schedule_until_it_ends(client, clock, instant, is_expected_missing):
    clock.move_to(datetime.fromisoformat(instant))
    owner = create_restaurant(hours=[], dated_schedules=[RAMADAN]).owner

    missing_steps = get_my_restaurant(client, owner)["restaurant"]["missingSteps"]

    assert ("hours" in missing_steps) == is_expected_missing
