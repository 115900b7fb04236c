"""When a window's reminders fall due, and which pairs call for them."""

from datetime import datetime, timedelta

from crewmark.attendance.rules.day import Day
from crewmark.attendance.rules.schedule import Window

IN_REMINDER_LEAD = timedelta(minutes=10)
OUT_REMINDER_DELAY = timedelta(minutes=15)

# How late a reminder may be after scheduler downtime. A missed out still needs a correction
# hours later, whereas a late "punch in" is only noise.
IN_REMINDER_VALIDITY = timedelta(minutes=30)
OUT_REMINDER_VALIDITY = timedelta(hours=12)


def is_in_reminder_due(window: Window, now: datetime) -> bool:
    due_at = window.starts_at - IN_REMINDER_LEAD
    return due_at <= now <= min(due_at + IN_REMINDER_VALIDITY, window.closes_at)


def is_out_reminder_due(window: Window, now: datetime) -> bool:
    due_at = window.ends_at + OUT_REMINDER_DELAY
    return due_at <= now <= due_at + OUT_REMINDER_VALIDITY


def has_punched_in(day: Day, window: Window) -> bool:
    """Return whether a pair began in `window`, or was running when its reminder fell due."""
    due_at = window.starts_at - IN_REMINDER_LEAD
    return any(
        pair.in_at >= window.opens_at
        or (pair.out_at >= due_at if pair.out_at else pair.is_open_at(due_at))
        for pair in day.pairs
    )


def is_out_missing(day: Day, window: Window) -> bool:
    """Return whether the latest "in" has no "out" and belongs to `window` or an earlier one."""
    if not day.pairs or day.pairs[-1].open_until is None:
        return False
    pair_window = day.schedule.find_window(day.pairs[-1].in_at)
    return pair_window is not None and pair_window.ends_at <= window.ends_at
