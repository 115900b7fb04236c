"""Builds the team board in a number of queries that does not depend on the team's size."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import F
from django.utils import timezone

from crewmark.accounts.choices import UserStatus
from crewmark.accounts.models import Assignment, User
from crewmark.accounts.reporting_chain import list_team, select_team_ids
from crewmark.reports.team.board_days import (
    BoardDay,
    SiteReference,
    build_default_days,
    load_recorded_days,
)

SitesByUserAndDate = dict[tuple[UUID, date], set[SiteReference]]


@dataclass(frozen=True)
class BoardMember:
    user: User
    is_direct_report: bool
    today: BoardDay
    site: SiteReference | None
    missed_out_date: date | None


def list_board_members(supervisor: User) -> list[BoardMember]:
    """Return every active user below `supervisor`, by name, each on their own work date."""
    default_days = build_default_days(supervisor, timezone.now())
    work_dates = {day.summary.date for day in default_days.values()}
    recorded_days = load_recorded_days(supervisor, work_dates)
    assigned_sites = _load_assigned_sites(supervisor, work_dates)
    users = (
        list_team(supervisor)
        .filter(status=UserStatus.ACTIVE)
        .only("display_name", "has_device", "supervisor")
        .annotate(policy_id=F("role__policy"), designation_name=F("designation__name"))
        .order_by("display_name", "id")
    )
    members = []
    for user in users:
        days = recorded_days.get(user.id, [])
        today = _select_today(days, default_day=default_days[user.policy_id])
        missed_out_dates = [day.summary.date for day in days if day.summary.has_missed_out]
        members.append(
            BoardMember(
                user=user,
                is_direct_report=user.supervisor_id == supervisor.id,
                today=today,
                site=today.last_punch_site or _get_only_site(assigned_sites, user, today),
                missed_out_date=max(missed_out_dates, default=None),
            )
        )
    return members


def _select_today(recorded_days: list[BoardDay], default_day: BoardDay) -> BoardDay:
    open_days = [day for day in recorded_days if day.summary.open_pair]
    current_days = [day for day in recorded_days if day.summary.date == default_day.summary.date]
    return next(iter(open_days or current_days), default_day)


def _load_assigned_sites(supervisor: User, work_dates: set[date]) -> SitesByUserAndDate:
    rows = (
        Assignment.objects.filter(
            user__in=select_team_ids(supervisor), project__active=True, project__sites__active=True
        )
        .filter_overlapping(min(work_dates), max(work_dates))
        .values_list("user_id", "start_date", "end_date", "project__sites", "project__sites__name")
    )
    assigned_sites = defaultdict(set)
    for user_id, start_date, end_date, site_id, site_name in rows:
        for work_date in work_dates:
            if start_date <= work_date <= (end_date or date.max):
                assigned_sites[user_id, work_date].add(SiteReference(site_id, site_name))
    return assigned_sites


def _get_only_site(
    assigned_sites: SitesByUserAndDate, user: User, today: BoardDay
) -> SiteReference | None:
    sites = assigned_sites.get((user.id, today.summary.date), set())
    return next(iter(sites)) if len(sites) == 1 else None
