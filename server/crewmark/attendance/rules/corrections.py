from datetime import datetime, time

from crewmark.attendance.rules.clock import DAY, build_instant, truncate_to_minute
from crewmark.attendance.rules.pairs import Pair
from crewmark.attendance.rules.schedule import DaySchedule


def resolve_correction_times(
    schedule: DaySchedule, in_time: time, out_time: time
) -> tuple[datetime, datetime]:
    """Return the instants of a correction. `out_time` is its first occurrence after `in_time`."""
    in_at = schedule.resolve_clock_time(in_time)
    in_date = in_at.astimezone(schedule.zone).date()
    # fold=1 is the second occurrence of a time that the end of DST repeats.
    occurrences = (
        build_instant(local_date, out_time.replace(fold=fold), schedule.zone)
        for local_date in (in_date, in_date + DAY, in_date + 2 * DAY)
        for fold in (0, 1)
    )
    return in_at, next(instant for instant in occurrences if instant > in_at)


def can_punch_out(pair: Pair, schedule: DaySchedule, now: datetime) -> bool:
    """Tell whether `pair` is open and its own window, if it has one, still allows an "out"."""
    window = schedule.find_window(pair.in_at)
    is_window_open = window is None or truncate_to_minute(now) <= window.closes_at
    return pair.is_open_at(now) and is_window_open
