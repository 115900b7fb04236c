"""What a leave request costs its user and their crew."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from crewmark.accounts.choices import UserStatus
from crewmark.accounts.models import User
from crewmark.approvals.selectors.calendars import load_calendars
from crewmark.approvals.selectors.leave_balances import LeaveBalanceLookup
from crewmark.attendance.models import LeaveRequest
from crewmark.attendance.rules.clock import list_dates
from crewmark.attendance.rules.day import Day, count_leave_days
from crewmark.attendance.rules.facts import LeaveFact
from crewmark.attendance.selectors.calendar import WorkCalendar


@dataclass(frozen=True)
class AllowanceImpact:
    year: int
    allowance_day_count: Decimal
    # After approval. Negative when the request goes over the allowance.
    remaining_day_count: Decimal


@dataclass(frozen=True)
class LeavePreview:
    day_count: Decimal
    allowance_impacts: list[AllowanceImpact]
    overlaps_approved_leave: bool


def count_request_days(leave: LeaveRequest, calendar: WorkCalendar) -> Decimal:
    return sum(_count_days_by_year(leave, calendar).values(), Decimal(0))


def preview_leave(*, user: User, type: str, start: date, end: date, half_day: bool) -> LeavePreview:
    leave = LeaveRequest(user=user, type=type, start=start, end=end, half_day=half_day)
    calendars = load_calendars([leave])
    overlapping_leave = LeaveRequest.objects.filter_approved(start, end).filter(user=user)
    return LeavePreview(
        day_count=count_request_days(leave, calendars[leave.id]),
        allowance_impacts=map_allowance_impacts([leave], calendars)[leave.id],
        overlaps_approved_leave=overlapping_leave.exists(),
    )


def map_allowance_impacts(
    pending_leave: Sequence[LeaveRequest], calendars: Mapping[UUID, WorkCalendar]
) -> dict[UUID, list[AllowanceImpact]]:
    """Return, per request id, its impact on each year's allowance, if the role has one."""
    if not pending_leave:
        return {}
    years = {day.year for leave in pending_leave for day in (leave.start, leave.end)}
    balances = LeaveBalanceLookup({leave.user for leave in pending_leave}, years)
    return {
        leave.id: _list_allowance_impacts(leave, calendars[leave.id], balances)
        for leave in pending_leave
    }


def map_away_teammates(leave_requests: Sequence[LeaveRequest]) -> dict[UUID, list[User]]:
    """Return, per request id, who shares its user's supervisor and has leave on its dates."""
    if not leave_requests:
        return {}
    crew_leave = list(
        LeaveRequest.objects.filter_approved(
            start_date=min(leave.start for leave in leave_requests),
            end_date=max(leave.end for leave in leave_requests),
        )
        .filter(
            user__supervisor__in={leave.user.supervisor_id for leave in leave_requests},
            user__status=UserStatus.ACTIVE,
        )
        .select_related("user")
    )
    return {leave.id: _list_away_teammates(leave, crew_leave) for leave in leave_requests}


def _count_days_by_year(leave: LeaveRequest, calendar: WorkCalendar) -> dict[int, Decimal]:
    day_counts: dict[int, Decimal] = defaultdict(Decimal)
    for leave_date in list_dates(leave.start, leave.end):
        summary = calendar.summaries.get(leave_date)
        day = Day(
            schedule=calendar.get_schedule(leave_date),
            holiday_name=calendar.holiday_names.get(leave_date),
            pairs=summary.day.pairs if summary else (),
            leave=LeaveFact(leave.type, leave.half_day),
        )
        day_counts[leave_date.year] += count_leave_days(day)
    return day_counts


def _list_allowance_impacts(
    leave: LeaveRequest, calendar: WorkCalendar, balances: LeaveBalanceLookup
) -> list[AllowanceImpact]:
    impacts = []
    for year, day_count in _count_days_by_year(leave, calendar).items():
        balance = balances.get_balance(leave.user, leave.type, year)
        if day_count and balance.allowance_day_count is not None:
            remaining_day_count = balance.allowance_day_count - balance.used_day_count - day_count
            impacts.append(AllowanceImpact(year, balance.allowance_day_count, remaining_day_count))
    return impacts


def _list_away_teammates(leave: LeaveRequest, crew_leave: list[LeaveRequest]) -> list[User]:
    away_users = {
        other.user
        for other in crew_leave
        if other.user.supervisor_id == leave.user.supervisor_id
        and other.start <= leave.end
        and leave.start <= other.end
    }
    return sorted(away_users - {leave.user}, key=lambda user: user.display_name)
