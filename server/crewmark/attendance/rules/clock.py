from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

MINUTE = timedelta(minutes=1)
DAY = timedelta(days=1)


def truncate_to_minute(instant: datetime) -> datetime:
    return instant.replace(second=0, microsecond=0)


def convert_hours_to_minutes(hours: Decimal) -> int:
    return round(hours * 60)


def build_instant(local_date: date, clock_time: time, zone: ZoneInfo) -> datetime:
    # Python subtracts datetimes of one zone by wall clock, which is wrong across a DST change.
    return datetime.combine(local_date, clock_time, zone).astimezone(UTC)


def list_dates(start_date: date, end_date: date) -> list[date]:
    """Return the dates from `start_date` to `end_date`, both included."""
    return [start_date + offset * DAY for offset in range((end_date - start_date).days + 1)]
