"""Records absences, which no punch or request triggers."""

from datetime import date, datetime
from uuid import UUID

from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from crewmark.accounts.models import Assignment, User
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
    holiday_names = get_holiday_names(company=company, start_date=start_date, end_date=end_date)

    created_count = 0
    for work_date in list_dates(start_date, end_date):
        due_schedules = _get_due_schedules(company, policies, work_date, now)
        if due_schedules and work_date not in holiday_names:
            created_count += _create_absent_days(due_schedules, work_date, now)

    # A day can be recorded before its absence is due, for example when its only punch is rejected.
    can_become_absent = Q(status=None, is_attendance_expected=True, holiday_name=None)
    refresh_summaries(company, can_become_absent & Q(date__range=(start_date, end_date)))
    company.absences_recorded_until = now
    company.save(update_fields=["absences_recorded_until"])
    if created_count:
        publish_company_refetch(company=company, topics=[Topic.ATTENDANCE])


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


def _create_absent_days(
    schedules_by_policy_id: dict[UUID, DaySchedule], work_date: date, now: datetime
) -> int:
    assignments = Assignment.objects.filter(user=OuterRef("id"), project__active=True)
    users_without_summary = (
        User.objects.filter(
            Exists(assignments.filter_overlapping(work_date, work_date)),
            ~Exists(DaySummary.objects.filter(user=OuterRef("id"), date=work_date)),
            role__policy__in=list(schedules_by_policy_id),
        )
        .select_related("role")
        .only("company", "status", "created_at", "disabled_at", "role__policy")
        # Concurrent runs insert in the same order, so they cannot deadlock.
        .order_by("id")
    )
    summaries = []
    for user in users_without_summary:
        schedule = schedules_by_policy_id[user.role.policy_id]
        due_at = schedule.compute_absence_due_at()
        if due_at and user.was_active_at(due_at):
            day = Day(schedule=schedule, is_attendance_expected=True)
            summaries.append(DaySummary.from_day(user=user, day=day, now=now))
    # On a conflict, a punch or an approval has just recorded the day, and it wins.
    DaySummary.objects.bulk_create(summaries, ignore_conflicts=True)
    return len(summaries)
