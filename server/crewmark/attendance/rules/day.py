"""Turns one work date's pairs, leave and schedule into its summary."""

from collections import Counter
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from crewmark.attendance.choices import DayStatus
from crewmark.attendance.rules.clock import MINUTE
from crewmark.attendance.rules.facts import LeaveFact
from crewmark.attendance.rules.pairs import Pair
from crewmark.attendance.rules.schedule import DaySchedule

LEAVE_REFUND_WORKED_MINUTES = 4 * 60


@dataclass(frozen=True)
class Day:
    schedule: DaySchedule
    holiday_name: str | None = None
    # The user had an assignment and an active account when the absence would fall due.
    is_attendance_expected: bool = False
    pairs: tuple[Pair, ...] = ()
    leave: LeaveFact | None = None
    overtime_minutes: int = 0
    flagged_punch_count: int = 0

    @property
    def is_working_day(self) -> bool:
        return self.schedule.is_working_weekday and self.holiday_name is None

    @property
    def has_activity(self) -> bool:
        return bool(self.pairs or self.leave or self.overtime_minutes or self.flagged_punch_count)


@dataclass(frozen=True)
class DayTotals:
    status: DayStatus | None
    first_in: datetime | None
    last_out: datetime | None
    worked_minutes: int
    minutes_by_project_id: dict[str, int]
    leave_day_count: Decimal
    # From this instant the day has a missed out. While a pair is open it lies just after day end,
    # so day end takes effect on time whether or not any job runs.
    missed_out_since: datetime | None


def summarize_day(day: Day, now: datetime) -> DayTotals:
    minutes_by_project_id: Counter[str] = Counter()
    for pair in day.pairs:
        minutes_by_project_id[str(pair.location.project_id)] += pair.minutes
    worked_minutes = minutes_by_project_id.total()
    missed_out_instants = [
        pair.open_until + MINUTE if pair.open_until else pair.in_at
        for pair in day.pairs
        if pair.out_at is None
    ]
    return DayTotals(
        status=_compute_status(day, now),
        first_in=day.pairs[0].in_at if day.pairs else None,
        last_out=max((pair.out_at for pair in day.pairs if pair.out_at), default=None),
        worked_minutes=worked_minutes,
        minutes_by_project_id=dict(minutes_by_project_id),
        leave_day_count=count_leave_days(day),
        missed_out_since=min(missed_out_instants, default=None),
    )


def count_leave_days(day: Day) -> Decimal:
    if day.leave is None or not day.is_working_day:
        return Decimal(0)
    if day.leave.is_half_day:
        return Decimal("0.5")
    worked_minutes = sum(pair.minutes for pair in day.pairs)
    return Decimal(0 if worked_minutes >= LEAVE_REFUND_WORKED_MINUTES else 1)


def is_missed_out_due(missed_out_since: datetime | None, now: datetime) -> bool:
    return missed_out_since is not None and missed_out_since <= now


def is_absence_due(schedule: DaySchedule, now: datetime) -> bool:
    due_at = schedule.compute_absence_due_at()
    return due_at is not None and due_at <= now


def _compute_status(day: Day, now: datetime) -> DayStatus | None:
    if day.pairs:
        if _is_late(day):
            return DayStatus.LATE
        return DayStatus.CHECKED_OUT if day.pairs[-1].out_at else DayStatus.PRESENT
    if not day.is_working_day:
        return None
    if day.leave:
        return DayStatus.ON_LEAVE
    if day.is_attendance_expected and is_absence_due(day.schedule, now):
        return DayStatus.ABSENT
    return None


def _is_late(day: Day) -> bool:
    if day.schedule.late_after is None or day.holiday_name or day.leave:
        return False
    return day.pairs[0].in_at > day.schedule.resolve_clock_time(day.schedule.late_after)
