"""Builds the team board in a number of queries that does not depend on the team's size."""

from collections import defaultdict
from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import F
from django.utils import timezone

from crewmark.accounts.choices import UserStatus
from crewmark.accounts.models import Assignment, User
from crewmark.accounts.reporting_chain import build_team_condition, list_team
from crewmark.reports.team.board_days import BoardDay, build_current_days, load_recorded_days

NO_SITE = (None, None)


def list_board_members(supervisor: User) -> list[dict[str, Any]]:
    """Return every active user below `supervisor`, by name, each on their own work date.

    Rows have BoardMemberSerializer's shape. Running that serializer would add half to the time.
    """
    now = timezone.now()
    current_days = build_current_days(supervisor.company, now)
    work_dates = {day.schedule.work_date for day in current_days.values()}
    recorded_days = load_recorded_days(supervisor, work_dates, now)
    sole_sites = _load_sole_assigned_sites(supervisor, work_dates)
    users = (
        list_team(supervisor)
        .filter(status=UserStatus.ACTIVE)
        .annotate(policy_id=F("role__policy"), designation_name=F("designation__name"))
        .order_by("display_name", "id")
        .values(
            "id", "display_name", "designation_name", "has_device", "supervisor_id", "policy_id"
        )
    )
    members = []
    for user in users:
        current_day = current_days[user["policy_id"]]
        today = _select_today(recorded_days.get(user["id"], []), current_day.schedule.work_date)
        assigned_site_id, assigned_site_name = sole_sites.get((user["id"], today.date), NO_SITE)
        members.append(
            {
                **vars(today),
                "id": user["id"],
                "display_name": user["display_name"],
                "designation_name": user["designation_name"],
                "has_device": user["has_device"],
                "is_direct_report": user["supervisor_id"] == supervisor.id,
                "site_id": today.site_id or assigned_site_id,
                "site_name": today.site_name or assigned_site_name,
                "holiday_name": current_day.holiday_name,
                "is_working_day": current_day.is_working_day,
            }
        )
    return members


def _select_today(recorded_days: list[BoardDay], current_date: date) -> BoardDay:
    open_days = [day for day in recorded_days if day.open_pair_started_at]
    candidates = open_days or [day for day in recorded_days if day.date == current_date]
    return candidates[0] if candidates else BoardDay(date=current_date)


def _load_sole_assigned_sites(
    supervisor: User, work_dates: set[date]
) -> dict[tuple[UUID, date], tuple[UUID, str]]:
    """Return, by user id and work date, the id and name of the site if only one is assigned."""
    rows = (
        Assignment.objects.filter(
            build_team_condition("user", supervisor),
            project__active=True,
            project__sites__active=True,
        )
        .filter_overlapping(min(work_dates), max(work_dates))
        .values_list("user_id", "start_date", "end_date", "project__sites", "project__sites__name")
    )
    assigned_sites = defaultdict(set)
    for user_id, start_date, end_date, site_id, site_name in rows:
        for work_date in work_dates:
            if start_date <= work_date <= (end_date or date.max):
                assigned_sites[user_id, work_date].add((site_id, site_name))
    return {key: sites.pop() for key, sites in assigned_sites.items() if len(sites) == 1}
