"""Keeps a shift of the day policy in progress, at whatever time the demo is started."""

from datetime import date, datetime, timedelta

from crewmark.accounts.locks import lock_user
from crewmark.attendance.models import DaySummary
from crewmark.attendance.models.day_encoding import encode_schedule
from crewmark.attendance.rules.schedule import build_day_schedule
from crewmark.attendance.services.days import recompute_days
from crewmark.companies.models import PunchPolicy

EARLY_SHIFT = ("00:00", "08:00")
DAY_SHIFT = ("08:00", "17:00")
EVENING_SHIFT = ("17:00", "00:00")
SHIFTS = [EARLY_SHIFT, DAY_SHIFT, EVENING_SHIFT]
MIN_OPEN_HOURS = 3


def remove_extra_shifts(policy: PunchPolicy) -> None:
    policy.windows = [
        window
        for window in policy.windows
        if (window["start"], window["end"]) not in [EARLY_SHIFT, EVENING_SHIFT]
    ]
    policy.save()


def add_current_shifts(policy: PunchPolicy, now: datetime) -> None:
    """Add the shifts that keep punching open from `now` for at least MIN_OPEN_HOURS."""
    for hour_offset in range(MIN_OPEN_HOURS + 1):
        policy.windows += _list_missing_windows(policy, now + timedelta(hours=hour_offset))
    policy.save()
    _reschedule_recorded_days(policy, policy.company.get_local_date(now))


def _list_missing_windows(policy: PunchPolicy, instant: datetime) -> list[dict[str, int | str]]:
    zone = policy.company.zone
    local_time = instant.astimezone(zone)
    windows = build_day_schedule(policy, zone, local_time.date()).windows
    if any(window.starts_at <= instant < window.ends_at for window in windows):
        return []
    current_shift = max(shift for shift in SHIFTS if shift[0] <= f"{local_time:%H:%M}")
    shifts = {current_shift} if windows else {current_shift, DAY_SHIFT}
    return [
        {"weekday": local_time.isoweekday() % 7, "start": start, "end": end}
        for start, end in sorted(shifts)
    ]


def _reschedule_recorded_days(policy: PunchPolicy, work_date: date) -> None:
    """Overwrite `work_date`'s schedules, since a recorded day ignores changes to its policy."""
    schedule = build_day_schedule(policy, policy.company.zone, work_date)
    summaries = DaySummary.objects.filter(user__role__policy=policy, date=work_date)
    summaries.update(schedule=encode_schedule(schedule))
    for summary in summaries:
        lock_user(summary.user)
        recompute_days(user=summary.user, start_date=work_date, end_date=work_date)
