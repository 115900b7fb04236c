"""Records absences, which no punch or request triggers."""

from dataclasses import replace
from datetime import date, datetime
from uuid import UUID

from django.db import transaction
from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from crewmark.accounts.locks import lock_company
from crewmark.accounts.models import User
from crewmark.accounts.selectors import build_assigned_condition
from crewmark.attendance.models import DaySummary
from crewmark.attendance.rules.clock import list_dates, truncate_to_minute
from crewmark.attendance.rules.day import Day, is_absence_due
from crewmark.attendance.rules.schedule import DaySchedule, build_day_schedule
from crewmark.attendance.rules.work_date import get_candidate_date_range
from crewmark.attendance.selectors.calendar import is_absence_unsettled
from crewmark.attendance.services.days import refresh_summaries
from crewmark.companies.models import Company, PunchPolicy
from crewmark.companies.selectors import get_holiday_names
from crewmark.notifications.choices import Topic
from crewmark.notifications.events import publish_company_refetch


def record_absences(company: Company) -> None:
    """Store every absence that is due, catching up from `company.absences_recorded_until`.

    Safe to run concurrently, and free when it has already run this minute. Readers of many users'
    summaries call it first, so they are right even while the scheduler is down.
    """
    now = truncate_to_minute(timezone.now())
    if company.absences_recorded_until >= now:
        return
    start_date, _ = get_candidate_date_range(company.absences_recorded_until, company.zone)
    _, end_date = get_candidate_date_range(now, company.zone)
    policies = list(PunchPolicy.objects.filter(company=company))

    created_count = 0
    for work_date in list_dates(start_date, end_date):
        if due_schedules := _get_due_schedules(company, policies, work_date, now):
            expected_days = _build_expected_days(due_schedules, work_date)
            _create_summaries(company, work_date, expected_days, now)
            created_count += len(expected_days)

    # A day can be recorded before its absence is due, for example when its only punch is rejected.
    can_become_absent = Q(status=None, is_attendance_expected=True, holiday_name=None)
    refresh_summaries(company, can_become_absent & Q(date__range=(start_date, end_date)))
    company.absences_recorded_until = now
    company.save(update_fields=["absences_recorded_until"])
    if created_count:
        publish_company_refetch(company=company, topics=[Topic.ATTENDANCE])


def exempt_from_due_absences(user: User) -> None:
    """Record the unsettled days of a `user` who was disabled when their absence fell due."""
    now, company, policy = timezone.now(), user.company, user.role.policy
    for work_date in list_dates(*get_candidate_date_range(now, company.zone)):
        if schedule := _get_due_schedules(company, [policy], work_date, now).get(policy.id):
            day = Day(schedule=schedule, is_attendance_expected=False)
            _create_summaries(company, work_date, {user: day}, now)


def _get_due_schedules(
    company: Company, policies: list[PunchPolicy], work_date: date, now: datetime
) -> dict[UUID, DaySchedule]:
    schedules = {
        policy.id: build_day_schedule(policy, company.zone, work_date) for policy in policies
    }
    return {
        policy_id: schedule
        for policy_id, schedule in schedules.items()
        if is_absence_due(schedule, now) and is_absence_unsettled(company, schedule)
    }


def _build_expected_days(
    schedules_by_policy_id: dict[UUID, DaySchedule], work_date: date
) -> dict[User, Day]:
    """Return an empty day for each user who was expected on `work_date` and has no summary."""
    users_without_summary = (
        User.objects.filter(
            build_assigned_condition(work_date),
            ~Exists(DaySummary.objects.filter(user=OuterRef("id"), date=work_date)),
            role__policy__in=list(schedules_by_policy_id),
        )
        .select_related("role")
        .only("company", "status", "created_at", "disabled_at", "role__policy")
    )
    days_by_user = {}
    for user in users_without_summary:
        schedule = schedules_by_policy_id[user.role.policy_id]
        due_at = schedule.compute_absence_due_at()
        if due_at and user.was_active_at(due_at):
            days_by_user[user] = Day(schedule=schedule, is_attendance_expected=True)
    return days_by_user


def _create_summaries(
    company: Company, work_date: date, days_by_user: dict[User, Day], now: datetime
) -> None:
    """Store the days of `work_date`, on a holiday too: removing it then makes them absences."""
    if not days_by_user:
        return
    with transaction.atomic():
        lock_company(company)
        holiday_names = get_holiday_names(company=company, start_date=work_date, end_date=work_date)
        holiday_name = holiday_names.get(work_date)
        summaries = [
            DaySummary.from_day(user=user, day=replace(day, holiday_name=holiday_name), now=now)
            for user, day in days_by_user.items()
        ]
        # On a conflict, a punch, an approval or another run has just recorded the day, and it wins.
        DaySummary.objects.bulk_create(summaries, ignore_conflicts=True)
