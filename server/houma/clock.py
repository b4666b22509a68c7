import zoneinfo
from datetime import UTC, date, datetime, time, timedelta

# System time zone data can predate Morocco's move to UTC+0, so only the pinned package is read.
zoneinfo.reset_tzpath([])
LOCAL_TIME_ZONE = zoneinfo.ZoneInfo.no_cache("Africa/Casablanca")

BUSINESS_DAY_START_HOUR = 5


def get_current_time() -> datetime:
    return datetime.now(UTC)


def to_local_time(instant: datetime) -> datetime:
    return instant.astimezone(LOCAL_TIME_ZONE)


def get_business_date(instant: datetime) -> date:
    """Return the business day of `instant`. Takings after midnight belong to the evening before."""
    return (to_local_time(instant) - timedelta(hours=BUSINESS_DAY_START_HOUR)).date()


def get_business_day_start(business_date: date) -> datetime:
    return datetime.combine(business_date, time(BUSINESS_DAY_START_HOUR), LOCAL_TIME_ZONE)
