"""Selects the days of a report. The table, the totals and both exports all start from here."""

from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Count, Exists, F, IntegerField, OuterRef, Q, QuerySet, TextField
from django.db.models.expressions import RawSQL
from django.db.models.fields.json import KeyTextTransform
from django.db.models.functions import Cast, Coalesce

from crewmark.accounts.models import Assignment, User
from crewmark.accounts.reporting_chain import list_team
from crewmark.attendance.models import DaySummary
from crewmark.common.sql import EqualsAny
from crewmark.companies.models import Company

SEARCH_FIELDS = ["display_name", "username", "department__name", "designation__name"]
# Below this, looking up the rest of the company costs more than a shorter list would save.
LARGE_SELECTION_USER_COUNT = 2000

# Day summaries annotated with `counted_minutes`: the worked minutes that the filter counts.
ReportDays = QuerySet[Any]


@dataclass(frozen=True)
class ReportScope:
    """The people whose days a reader may see, those who have left included."""

    company: Company
    users: QuerySet[User]


@dataclass(frozen=True, kw_only=True)
class ReportFilter:
    start_date: date
    end_date: date
    department_id: UUID | None = None
    designation_id: UUID | None = None
    project_id: UUID | None = None
    status: str | None = None
    search: str = ""


def build_team_scope(supervisor: User) -> ReportScope:
    return ReportScope(supervisor.company, list_team(supervisor))


def build_company_scope(company: Company) -> ReportScope:
    return ReportScope(company, User.objects.filter(company=company))


def select_report_days(scope: ReportScope, report_filter: ReportFilter) -> ReportDays:
    days = DaySummary.objects.filter(
        _build_user_condition(scope.company, _filter_users(scope.users, report_filter)),
        Q(status__isnull=False) | Q(overtime_minutes__gt=0),
        company=scope.company,
        date__range=(report_filter.start_date, report_filter.end_date),
    )
    if report_filter.status:
        days = days.filter(status=report_filter.status)
    if report_filter.project_id:
        days = days.filter(_build_project_condition(report_filter.project_id))
    return annotate_counted_minutes(days, report_filter.project_id)


def annotate_counted_minutes(days: QuerySet[DaySummary], project_id: UUID | None) -> ReportDays:
    if project_id is None:
        return days.annotate(counted_minutes=F("worked_minutes"))
    project_minutes = KeyTextTransform(str(project_id), "minutes_by_project_id")
    return days.annotate(counted_minutes=Coalesce(Cast(project_minutes, IntegerField()), 0))


def _filter_users(users: QuerySet[User], report_filter: ReportFilter) -> QuerySet[User]:
    if report_filter.department_id:
        users = users.filter(department=report_filter.department_id)
    if report_filter.designation_id:
        users = users.filter(designation=report_filter.designation_id)
    for word in report_filter.search.split():
        matches_word = Q()
        for field in SEARCH_FIELDS:
            matches_word |= Q(**{f"{field}__unaccent__icontains": word})
        users = users.filter(matches_word)
    return users


def _build_user_condition(company: Company, users: QuerySet[User]) -> Q:
    """Match the days of `users`, by excluding the rest of `company` if that is the shorter list."""
    user_ids, user_count = _load_id_array(users)
    if user_count >= LARGE_SELECTION_USER_COUNT:
        other_ids, other_count = _load_id_array(company.user_set.exclude(EqualsAny("id", user_ids)))
        if other_count < user_count:
            return ~Q(EqualsAny("user", other_ids))
    return Q(EqualsAny("user", user_ids))


def _load_id_array(users: QuerySet[User]) -> tuple[RawSQL, int]:
    """Return the ids of `users` as one array literal, and their number.

    Given a team's recursive subquery, PostgreSQL cannot estimate its size, and reads the whole
    company's days for a crew of ten. Given a list, Django would convert each id for every query.
    """
    result = users.aggregate(ids=Cast(ArrayAgg("id"), TextField()), count=Count("*"))
    return RawSQL("%s::uuid[]", [result["ids"] or "{}"]), result["count"]


def _build_project_condition(project_id: UUID) -> Q:
    """Match the days worked on the project, and the unworked days and leave of its people."""
    assignments = Assignment.objects.filter(
        Q(end_date=None) | Q(end_date__gte=OuterRef("date")),
        start_date__lte=OuterRef("date"),
        user=OuterRef("user"),
        project=project_id,
    )
    is_worked_on_project = Q(minutes_by_project_id__has_key=str(project_id))
    is_unworked_or_leave = Q(first_in=None) | Q(leave_day_count__gt=0)
    return is_worked_on_project | (is_unworked_or_leave & Q(Exists(assignments)))
