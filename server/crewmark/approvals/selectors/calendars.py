"""Loads the calendars of many requests at once, so that a list's query count is constant."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from crewmark.attendance.models import DaySummary
from crewmark.attendance.models.requests import AnyRequest
from crewmark.attendance.selectors.calendar import WorkCalendar
from crewmark.attendance.selectors.facts import FACT_REACH
from crewmark.companies.selectors import get_holiday_names


def build_reach_filter(requests: Sequence[AnyRequest], date_field: str) -> Q:
    """Match each request's user on the dates that the request can affect."""
    condition = Q(pk__in=[])
    for request in requests:
        date_range = (request.start_date - FACT_REACH, request.end_date + FACT_REACH)
        condition |= Q((f"{date_field}__range", date_range), user=request.user_id)
    return condition


def load_calendars(requests: Sequence[AnyRequest]) -> dict[UUID, WorkCalendar]:
    """Return a calendar per request id. `requests` is not empty, and is of one company."""
    holiday_names = get_holiday_names(
        company=requests[0].user.company,
        start_date=min(request.start_date for request in requests),
        end_date=max(request.end_date for request in requests),
    )
    summaries_by_user_id: dict[UUID, dict[date, DaySummary]] = defaultdict(dict)
    for summary in DaySummary.objects.filter(build_reach_filter(requests, "date")):
        summaries_by_user_id[summary.user_id][summary.date] = summary

    calendars = {}
    for request in requests:
        calendar = WorkCalendar(request.user, request.start_date, request.end_date, timezone.now())
        calendar.summaries = summaries_by_user_id[request.user_id]
        calendar.holiday_names = holiday_names
        calendars[request.id] = calendar
    return calendars
