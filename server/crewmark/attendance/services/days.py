"""Keeps stored day summaries in step with the facts and the calendar."""

from dataclasses import replace
from datetime import date, datetime

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from crewmark.accounts.locks import lock_all_users, lock_company, lock_user
from crewmark.accounts.models import User
from crewmark.attendance.models import DaySummary, LeaveRequest, Punch
from crewmark.attendance.rules.clock import DAY
from crewmark.attendance.rules.day import Day
from crewmark.attendance.rules.facts import AttendanceFacts
from crewmark.attendance.selectors.calendar import WorkCalendar, select_schedule
from crewmark.attendance.selectors.facts import FACT_REACH, load_facts
from crewmark.companies.models import Company
from crewmark.companies.selectors import get_holiday_names

SUMMARY_KEY_FIELDS = ["user", "date"]
SUMMARY_VALUE_FIELDS = [
    field.name for field in DaySummary._meta.fields if field.name not in ["id", *SUMMARY_KEY_FIELDS]
]


def recompute_days(*, user: User, start_date: date, end_date: date) -> None:
    """Rewrite the days affected by changed facts of these dates. The caller holds `lock_user`."""
    calendar = WorkCalendar(user, start_date - FACT_REACH, end_date + FACT_REACH, timezone.now())
    store_days(calendar, load_facts(user, calendar.start_date, calendar.end_date))


def store_days(calendar: WorkCalendar, facts: AttendanceFacts) -> None:
    """Store the days of `calendar` that `facts` change. The caller holds `lock_user`."""
    changed_days = [day for day in calendar.derive_days(facts) if not _is_stored(calendar, day)]
    _upsert_summaries(
        [DaySummary.from_day(user=calendar.user, day=day, now=calendar.now) for day in changed_days]
    )
    _update_out_punch_dates(changed_days, facts)


@transaction.atomic
def recompute_leave_after(user: User, disabled_at: datetime) -> None:
    """Drop the leave days after `disabled_at` if `user` is disabled, or restore them if not."""
    lock_user(user)
    first_date = user.company.get_local_date(disabled_at) + DAY
    # A recorded day that only lost its leave would become an absence.
    user.days.filter(date__gte=first_date, leave_type__isnull=False, first_in=None).delete()
    for leave in LeaveRequest.objects.filter_approved(first_date, date.max).filter(user=user):
        recompute_days(user=user, start_date=leave.start, end_date=leave.end)


def refresh_future_days(company: Company) -> None:
    """Apply changed policies and roles to approved leave that has not begun."""
    refresh_summaries(company, Q(date__gt=company.get_local_date(timezone.now())))


@transaction.atomic
def refresh_holiday_date(company: Company, holiday_date: date) -> None:
    """Apply a holiday that was added or removed, so that a late entry clears its absences."""
    # Wait for the jobs and punches that have read the old holidays but not yet stored their days.
    lock_company(company)
    lock_all_users(company)
    refresh_summaries(company, Q(date=holiday_date))


@transaction.atomic
def refresh_summaries(company: Company, condition: Q) -> None:
    """Summarize matching days again from their stored pairs, under today's calendar and time."""
    now = timezone.now()
    summaries = list(
        DaySummary.objects.filter(condition, company=company)
        .prefetch_related("user__company", "user__role__policy")
        .select_for_update()
        .order_by("date", "user_id")
    )
    if not summaries:
        return
    holiday_names = get_holiday_names(
        company=company, start_date=summaries[0].date, end_date=summaries[-1].date
    )
    changed_summaries = []
    for summary in summaries:
        day = replace(
            summary.day,
            schedule=select_schedule(summary.user, summary.date, summary, now),
            holiday_name=holiday_names.get(summary.date),
        )
        refreshed = DaySummary.from_day(user=summary.user, day=day, now=now)
        if day != summary.day or refreshed.status != summary.status:
            changed_summaries.append(refreshed)
    _upsert_summaries(changed_summaries)


def _is_stored(calendar: WorkCalendar, day: Day) -> bool:
    summary = calendar.summaries.get(day.schedule.work_date)
    return summary is not None and summary.day == day


def _upsert_summaries(summaries: list[DaySummary]) -> None:
    DaySummary.objects.bulk_create(
        summaries,
        update_conflicts=True,
        unique_fields=SUMMARY_KEY_FIELDS,
        update_fields=SUMMARY_VALUE_FIELDS,
    )


def _update_out_punch_dates(days: list[Day], facts: AttendanceFacts) -> None:
    """Move an "out" that arrived before its "in" to the work date of the pair that it closes."""
    stored_dates = {punch.id: punch.work_date for punch in facts.punches}
    for day in days:
        for pair in day.pairs:
            if pair.out_punch_id and stored_dates[pair.out_punch_id] != pair.work_date:
                Punch.objects.filter(id=pair.out_punch_id).update(work_date=pair.work_date)
