from dataclasses import dataclass
from datetime import date

from django.db.models import OuterRef, Q, Subquery
from django.utils import timezone

from crewmark.accounts.models import User
from crewmark.attendance.models import DaySummary
from crewmark.attendance.rules.clock import list_dates
from crewmark.attendance.rules.day import Day, is_absence_due
from crewmark.attendance.rules.pairs import Pair
from crewmark.attendance.rules.work_date import get_candidate_date_range, get_current_date
from crewmark.attendance.selectors.calendar import WorkCalendar


@dataclass(frozen=True)
class Today:
    summary: DaySummary
    # The user's latest pair, if it lies on an earlier date and was never closed.
    earlier_missed_out: Pair | None


def list_day_summaries(*, user: User, start_date: date, end_date: date) -> list[DaySummary]:
    """Return a summary for every date in the range, unsaved for those not recorded."""
    calendar = WorkCalendar(user, start_date, end_date, timezone.now())
    return [_get_summary(calendar, work_date) for work_date in list_dates(start_date, end_date)]


def select_latest_worked_day_id(user: User | OuterRef) -> Subquery:
    worked_days = DaySummary.objects.filter(user=user, first_in__isnull=False)
    return Subquery(worked_days.order_by("-date").values("id")[:1])


def get_today(user: User) -> Today:
    now = timezone.now()
    zone = user.company.zone
    date_range = get_candidate_date_range(now, zone)
    calendar = WorkCalendar(user, *date_range, now)
    summaries = DaySummary.objects.filter(
        Q(user=user, date__range=date_range) | Q(id=select_latest_worked_day_id(user))
    )
    calendar.summaries = {summary.date: summary for summary in summaries}
    worked_dates = [work_date for work_date, summary in calendar.summaries.items() if summary.pairs]
    latest_pair = calendar.summaries[max(worked_dates)].day.pairs[-1] if worked_dates else None
    if latest_pair and latest_pair.is_open_at(now):
        return Today(calendar.summaries[latest_pair.work_date], earlier_missed_out=None)

    today = get_current_date(now, zone, calendar.get_schedule)
    is_missed_out = latest_pair and latest_pair.out_at is None and latest_pair.work_date < today
    return Today(_get_summary(calendar, today), latest_pair if is_missed_out else None)


def _get_summary(calendar: WorkCalendar, work_date: date) -> DaySummary:
    summary = calendar.summaries.get(work_date)
    if summary and summary.status:
        return summary
    # A day with no status can have become an absence that no job has stored yet.
    day = summary.day if summary else _build_unrecorded_day(calendar, work_date)
    return DaySummary.from_day(user=calendar.user, day=day, now=calendar.now)


def _build_unrecorded_day(calendar: WorkCalendar, work_date: date) -> Day:
    schedule = calendar.get_schedule(work_date)
    return Day(
        schedule=schedule,
        holiday_name=calendar.holiday_names.get(work_date),
        # The flag has no effect until the absence is due, and reading it costs a query.
        is_attendance_expected=(
            is_absence_due(schedule, calendar.now) and calendar.is_attendance_expected(work_date)
        ),
    )
