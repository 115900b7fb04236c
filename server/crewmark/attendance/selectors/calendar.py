from collections import Counter
from dataclasses import replace
from datetime import date, datetime
from functools import cached_property

from crewmark.accounts.models import Assignment, User
from crewmark.attendance.choices import PunchOutcome
from crewmark.attendance.models import DaySummary
from crewmark.attendance.rules.clock import list_dates
from crewmark.attendance.rules.day import Day
from crewmark.attendance.rules.facts import AttendanceFacts
from crewmark.attendance.rules.pairs import derive_pairs
from crewmark.attendance.rules.schedule import DaySchedule, build_day_schedule
from crewmark.attendance.selectors.facts import FACT_REACH
from crewmark.companies.models import Company
from crewmark.companies.selectors import get_holiday_names


def is_absence_unsettled(company: Company, schedule: DaySchedule) -> bool:
    """Tell whether `schedule`'s date can still gain absences, or was settled at its day end."""
    if not schedule.windows:
        return False
    day_end = schedule.compute_day_end(schedule.windows[0].starts_at)
    return day_end >= company.absences_recorded_until


class WorkCalendar:
    """One user's schedules, holidays and assignments over a date range, each loaded on first use.

    A recorded day keeps the schedule that it was recorded with. Other days follow today's policy.
    """

    def __init__(self, user: User, start_date: date, end_date: date, now: datetime) -> None:
        self.user = user
        self.start_date = start_date
        self.end_date = end_date
        self.now = now
        self._schedules: dict[date, DaySchedule] = {}

    @cached_property
    def summaries(self) -> dict[date, DaySummary]:
        date_range = (self.start_date - FACT_REACH, self.end_date + FACT_REACH)
        summaries = DaySummary.objects.filter(user=self.user, date__range=date_range)
        return {summary.date: summary for summary in summaries}

    @cached_property
    def holiday_names(self) -> dict[date, str]:
        return get_holiday_names(
            company=self.user.company, start_date=self.start_date, end_date=self.end_date
        )

    @cached_property
    def assignments(self) -> list[Assignment]:
        return list(Assignment.objects.filter(user=self.user, project__active=True))

    def get_schedule(self, work_date: date) -> DaySchedule:
        if work_date not in self._schedules:
            summary = self.summaries.get(work_date)
            self._schedules[work_date] = select_schedule(self.user, work_date, summary, self.now)
        return self._schedules[work_date]

    def is_attendance_expected(self, work_date: date) -> bool:
        if work_date in self.summaries:
            return self.summaries[work_date].is_attendance_expected
        schedule = self.get_schedule(work_date)
        due_at = schedule.compute_absence_due_at()
        return (
            due_at is not None
            and is_absence_unsettled(self.user.company, schedule)
            and self.user.was_active_at(due_at)
            and any(assignment.covers_date(work_date) for assignment in self.assignments)
        )

    def derive_days(self, facts: AttendanceFacts) -> list[Day]:
        """Return the days in range that have activity in `facts` or are already recorded."""
        pairs = derive_pairs(facts, self.get_schedule)
        out_punch_dates = {pair.out_punch_id: pair.work_date for pair in pairs}
        flagged_punch_counts = Counter(
            out_punch_dates.get(punch.id, punch.work_date)
            for punch in facts.punches
            if punch.outcome == PunchOutcome.FLAGGED
        )
        days = []
        for work_date in list_dates(self.start_date, self.end_date):
            day = Day(
                schedule=self.get_schedule(work_date),
                holiday_name=self.holiday_names.get(work_date),
                pairs=tuple(pair for pair in pairs if pair.work_date == work_date),
                leave=facts.leave_by_date.get(work_date),
                overtime_minutes=facts.overtime_minutes_by_date.get(work_date, 0),
                flagged_punch_count=flagged_punch_counts[work_date],
            )
            if day.has_activity or work_date in self.summaries:
                is_expected = self.is_attendance_expected(work_date)
                days.append(replace(day, is_attendance_expected=is_expected))
        return days


def select_schedule(
    user: User, work_date: date, summary: DaySummary | None, now: datetime
) -> DaySchedule:
    """Return `summary`'s own schedule, unless it only holds leave on a date that has not begun."""
    if summary and (summary.pairs or work_date <= user.company.get_local_date(now)):
        return summary.day.schedule
    return build_day_schedule(user.role.policy, user.company.zone, work_date)
