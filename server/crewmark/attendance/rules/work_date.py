from collections.abc import Callable
from datetime import date, datetime
from zoneinfo import ZoneInfo

from crewmark.attendance.rules.clock import DAY, list_dates
from crewmark.attendance.rules.schedule import DaySchedule

ScheduleLookup = Callable[[date], DaySchedule]


def get_candidate_date_range(instant: datetime, zone: ZoneInfo) -> tuple[date, date]:
    """Return the first and last work date whose windows, with grace, can reach `instant`."""
    local_date = instant.astimezone(zone).date()
    return local_date - 2 * DAY, local_date + DAY


def find_work_date(instant: datetime, zone: ZoneInfo, get_schedule: ScheduleLookup) -> date | None:
    """Return the work date of an "in" at `instant`, or None if no window allows it."""
    for work_date in reversed(list_dates(*get_candidate_date_range(instant, zone))):
        if get_schedule(work_date).find_window(instant):
            return work_date
    local_date = instant.astimezone(zone).date()
    return local_date if get_schedule(local_date).allows_any_time else None


def get_current_date(now: datetime, zone: ZoneInfo, get_schedule: ScheduleLookup) -> date:
    """Return "today" for a user with no open pair: the window in progress, else the local date."""
    return find_work_date(now, zone, get_schedule) or now.astimezone(zone).date()
