from datetime import datetime
from functools import cached_property
from typing import Self

from django.db import models
from django.utils import timezone

from crewmark.accounts.models import User
from crewmark.attendance.choices import DayStatus, PunchState
from crewmark.attendance.models.day_encoding import (
    decode_pair,
    decode_schedule,
    encode_pair,
    encode_schedule,
)
from crewmark.attendance.rules.day import Day, is_missed_out_due, summarize_day
from crewmark.attendance.rules.facts import LeaveFact
from crewmark.attendance.rules.pairs import Pair
from crewmark.companies.choices import LeaveType
from crewmark.companies.models import Company


class DaySummary(models.Model):
    """One user's work date: a `Day`, and the totals that `summarize_day` derived from it."""

    company = models.ForeignKey(Company, on_delete=models.PROTECT, db_index=False)
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="days", db_index=False)
    date = models.DateField()

    schedule = models.JSONField()
    holiday_name = models.CharField(max_length=100, null=True)
    is_attendance_expected = models.BooleanField()
    pairs = models.JSONField()
    leave_type = models.CharField(max_length=10, choices=LeaveType, null=True)
    is_half_day_leave = models.BooleanField()
    overtime_minutes = models.PositiveIntegerField()
    flagged_punch_count = models.PositiveIntegerField()

    status = models.CharField(max_length=12, choices=DayStatus, null=True)
    first_in = models.DateTimeField(null=True)
    last_out = models.DateTimeField(null=True)
    worked_minutes = models.PositiveIntegerField()
    minutes_by_project_id = models.JSONField()
    leave_day_count = models.DecimalField(max_digits=2, decimal_places=1)
    missed_out_since = models.DateTimeField(null=True)

    class Meta:
        verbose_name_plural = "day summaries"
        constraints = [models.UniqueConstraint(name="day_unique_date", fields=["user", "date"])]
        indexes = [
            # A report pages and totals its days from this index alone, without their wide rows.
            models.Index(
                name="day_company_date_totals",
                fields=["company", "date"],
                include=[
                    "id",
                    "user",
                    "status",
                    "worked_minutes",
                    "overtime_minutes",
                    "leave_day_count",
                ],
            )
        ]

    def __str__(self) -> str:
        return self.date.isoformat()

    @classmethod
    def from_day(cls, *, user: User, day: Day, now: datetime) -> Self:
        """Build an unsaved summary. Every stored summary comes from here."""
        return cls(
            company_id=user.company_id,
            user_id=user.id,
            date=day.schedule.work_date,
            schedule=encode_schedule(day.schedule),
            holiday_name=day.holiday_name,
            is_attendance_expected=day.is_attendance_expected,
            pairs=[encode_pair(pair) for pair in day.pairs],
            leave_type=day.leave.leave_type if day.leave else None,
            is_half_day_leave=day.leave is not None and day.leave.is_half_day,
            overtime_minutes=day.overtime_minutes,
            flagged_punch_count=day.flagged_punch_count,
            **vars(summarize_day(day, now)),
        )

    @cached_property
    def day(self) -> Day:
        return Day(
            schedule=decode_schedule(self.date, self.schedule),
            holiday_name=self.holiday_name,
            is_attendance_expected=self.is_attendance_expected,
            pairs=tuple(decode_pair(self.date, pair) for pair in self.pairs),
            leave=LeaveFact(self.leave_type, self.is_half_day_leave) if self.leave_type else None,
            overtime_minutes=self.overtime_minutes,
            flagged_punch_count=self.flagged_punch_count,
        )

    @cached_property
    def open_pair(self) -> Pair | None:
        now = timezone.now()
        return next((pair for pair in self.day.pairs if pair.is_open_at(now)), None)

    @property
    def punch_state(self) -> PunchState:
        if not self.pairs:
            return PunchState.NOT_STARTED
        return PunchState.CHECKED_IN if self.open_pair else PunchState.CHECKED_OUT

    @property
    def has_missed_out(self) -> bool:
        return is_missed_out_due(self.missed_out_since, timezone.now())
