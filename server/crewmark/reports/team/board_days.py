"""Loads the day summaries from which the team board picks each member's "today"."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import partial
from uuid import UUID

from django.db.models import Case, OuterRef, Q, Subquery, When
from django.db.models.functions import JSONObject

from crewmark.accounts.models import User
from crewmark.accounts.reporting_chain import select_team_ids
from crewmark.attendance.choices import PunchOutcome, RequestStatus
from crewmark.attendance.models import DaySummary, LeaveRequest, Punch
from crewmark.attendance.rules.day import Day
from crewmark.attendance.rules.schedule import build_day_schedule
from crewmark.attendance.rules.work_date import get_candidate_date_range, get_current_date
from crewmark.companies.models import PunchPolicy
from crewmark.companies.selectors import get_holiday_names

MISSED_OUT_MAX_AGE = timedelta(days=7)


@dataclass(frozen=True)
class SiteReference:
    id: UUID | str
    name: str


@dataclass(frozen=True)
class BoardDay:
    summary: DaySummary
    last_punch_site: SiteReference | None = None
    leave_end: date | None = None


def build_default_days(supervisor: User, now: datetime) -> dict[UUID, BoardDay]:
    """Return, by policy id, "today" for a member with no open pair and nothing recorded."""
    company = supervisor.company
    start_date, end_date = get_candidate_date_range(now, company.zone)
    holiday_names = get_holiday_names(company=company, start_date=start_date, end_date=end_date)
    default_days = {}
    for policy in PunchPolicy.objects.filter(company=company):
        get_schedule = partial(build_day_schedule, policy, company.zone)
        work_date = get_current_date(now, company.zone, get_schedule)
        day = Day(schedule=get_schedule(work_date), holiday_name=holiday_names.get(work_date))
        # The summary is never saved and the board does not read its user, so members share it.
        default_days[policy.id] = BoardDay(DaySummary.from_day(user=supervisor, day=day, now=now))
    return default_days


def load_recorded_days(supervisor: User, work_dates: set[date]) -> dict[UUID, list[BoardDay]]:
    """Return, by user id and latest first, `work_dates` and recent days with an unclosed pair."""
    summaries = (
        DaySummary.objects.filter(
            Q(date__in=work_dates) | Q(missed_out_since__isnull=False),
            user__in=select_team_ids(supervisor),
            date__gte=max(work_dates) - MISSED_OUT_MAX_AGE,
        )
        .annotate(site=_select_last_punch_site(), leave_end=_select_leave_end())
        .order_by("-date")
    )
    days_by_user_id = defaultdict(list)
    for summary in summaries:
        site = SiteReference(**summary.site) if summary.site else None
        days_by_user_id[summary.user_id].append(BoardDay(summary, site, summary.leave_end))
    return days_by_user_id


def _select_last_punch_site() -> Subquery:
    punches = Punch.objects.filter(user=OuterRef("user"), work_date=OuterRef("date"))
    counted_punches = punches.exclude(outcome=PunchOutcome.REJECTED).order_by("-at")
    return Subquery(counted_punches.values(json=JSONObject(id="site_id", name="site__name"))[:1])


def _select_leave_end() -> Case:
    approved_leave = LeaveRequest.objects.filter(
        user=OuterRef("user"),
        status=RequestStatus.APPROVED,
        start__lte=OuterRef("date"),
        end__gte=OuterRef("date"),
    )
    return Case(When(leave_type__isnull=False, then=Subquery(approved_leave.values("end")[:1])))
