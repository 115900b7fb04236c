"""Loads the days from which the team board picks each member's "today"."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime
from functools import partial
from typing import Any
from uuid import UUID

from django.db.models import Case, F, OuterRef, Q, Subquery, When
from django.db.models.functions import JSONObject

from crewmark.accounts.models import User
from crewmark.accounts.reporting_chain import select_team_ids
from crewmark.attendance.choices import PunchOutcome, PunchState
from crewmark.attendance.models import DaySummary, LeaveRequest, Punch
from crewmark.attendance.models.day_encoding import decode_pair
from crewmark.attendance.rules.day import Day, is_missed_out_due
from crewmark.attendance.rules.schedule import build_day_schedule
from crewmark.attendance.rules.work_date import get_candidate_date_range, get_current_date
from crewmark.companies.models import Company, PunchPolicy
from crewmark.companies.selectors import get_holiday_names

COPIED_COLUMNS = ("date", "status", "first_in", "last_out", "flagged_punch_count", "leave_end")


@dataclass(kw_only=True)
class BoardDay:
    leave_end: date | None = None
    date: date
    status: str | None = None
    punch_state: str = PunchState.NOT_STARTED
    first_in: datetime | None = None
    last_out: datetime | None = None
    open_pair_started_at: datetime | None = None
    open_pair_until: datetime | None = None
    has_missed_out: bool = False
    flagged_punch_count: int = 0
    # The site of the last counted punch.
    site_id: str | None = None
    site_name: str | None = None


def build_current_days(company: Company, now: datetime) -> dict[UUID, Day]:
    """Return, by policy id, the day that is "today" for a member with no open pair."""
    start_date, end_date = get_candidate_date_range(now, company.zone)
    holiday_names = get_holiday_names(company=company, start_date=start_date, end_date=end_date)
    days = {}
    for policy in PunchPolicy.objects.filter(company=company):
        get_schedule = partial(build_day_schedule, policy, company.zone)
        work_date = get_current_date(now, company.zone, get_schedule)
        days[policy.id] = Day(get_schedule(work_date), holiday_names.get(work_date))
    return days


def load_recorded_days(
    supervisor: User, work_dates: set[date], now: datetime
) -> dict[UUID, list[BoardDay]]:
    """Return, by user id, the days of `work_dates` and earlier ones that may still be open."""
    earliest_open_date, _ = get_candidate_date_range(now, supervisor.company.zone)
    # Model instances would also decode the schedule and every pair of each day.
    rows = (
        DaySummary.objects.filter(
            Q(date__in=work_dates) | Q(missed_out_since__isnull=False),
            user__in=select_team_ids(supervisor),
            date__gte=earliest_open_date,
        )
        .annotate(site=_select_last_punch_site(), leave_end=_select_leave_end())
        .values("user_id", "missed_out_since", "site", *COPIED_COLUMNS, last_pair=F("pairs__-1"))
    )
    days_by_user_id = defaultdict(list)
    for row in rows:
        days_by_user_id[row["user_id"]].append(_build_board_day(row, now))
    return days_by_user_id


def _build_board_day(row: Mapping[str, Any], now: datetime) -> BoardDay:
    day = BoardDay(**{name: row[name] for name in COPIED_COLUMNS}, **(row["site"] or {}))
    day.has_missed_out = is_missed_out_due(row["missed_out_since"], now)
    last_pair = decode_pair(day.date, row["last_pair"]) if row["last_pair"] else None
    if last_pair and last_pair.is_open_at(now):
        day.punch_state = PunchState.CHECKED_IN
        day.open_pair_started_at, day.open_pair_until = last_pair.in_at, last_pair.open_until
    elif last_pair:
        day.punch_state = PunchState.CHECKED_OUT
    return day


def _select_last_punch_site() -> Subquery:
    punches = Punch.objects.filter(user=OuterRef("user"), work_date=OuterRef("date"))
    counted_punches = punches.exclude(outcome=PunchOutcome.REJECTED).order_by("-at")
    site = JSONObject(site_id="site_id", site_name="site__name")
    return Subquery(counted_punches.values(json=site)[:1])


def _select_leave_end() -> Case:
    approved_leave = LeaveRequest.objects.filter_approved(OuterRef("date"), OuterRef("date"))
    end_dates = approved_leave.filter(user=OuterRef("user")).values("end")
    return Case(When(leave_type__isnull=False, then=Subquery(end_dates[:1])))
