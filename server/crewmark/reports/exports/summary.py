"""The `summary` layout: a row per person, for payroll."""

from collections import Counter
from collections.abc import Iterator
from decimal import Decimal
from uuid import UUID

from django.db.models import Count, Q, Sum
from django.utils import timezone

from crewmark.attendance.choices import DayStatus, RequestStatus
from crewmark.attendance.models import AttendanceRequest, LeaveRequest
from crewmark.companies.choices import LeaveType
from crewmark.companies.models import Company
from crewmark.reports.exports.columns import (
    DURATION_COLUMNS,
    PERSON_FIELDS_BY_COLUMN,
    build_duration_cells,
)
from crewmark.reports.filters import ReportDays, ReportFilter
from crewmark.reports.rows import PERSON_ORDERING

STATUS_AGGREGATES = {
    f"{status}_days": Count("date", filter=Q(status=status)) for status in DayStatus
}
LEAVE_AGGREGATES = {
    f"{leave_type}_leave_days": Sum(
        "leave_day_count", filter=Q(leave_type=leave_type), default=Decimal(0)
    )
    for leave_type in LeaveType
}
SUMMARY_HEADER = [
    *PERSON_FIELDS_BY_COLUMN,
    *STATUS_AGGREGATES,
    *DURATION_COLUMNS,
    *LEAVE_AGGREGATES,
    "missed_out_days",
    "punches_in_review",
    "pending_requests",
]


def iterate_summary_rows(
    days: ReportDays, company: Company, report_filter: ReportFilter
) -> Iterator[list[object]]:
    pending_request_counts = _count_pending_requests(company, report_filter)
    people = days.values("user_id", *PERSON_FIELDS_BY_COLUMN.values()).annotate(
        **STATUS_AGGREGATES,
        **LEAVE_AGGREGATES,
        worked_minute_sum=Sum("counted_minutes"),
        overtime_minute_sum=Sum("overtime_minutes"),
        missed_out_days=Count("date", filter=Q(missed_out_since__lte=timezone.now())),
        punches_in_review=Sum("flagged_punch_count"),
    )
    for person in people.order_by(*PERSON_ORDERING).iterator():
        yield [
            *[person[field] for field in PERSON_FIELDS_BY_COLUMN.values()],
            *[person[column] for column in STATUS_AGGREGATES],
            *build_duration_cells(person["worked_minute_sum"], person["overtime_minute_sum"]),
            *[person[column] for column in LEAVE_AGGREGATES],
            person["missed_out_days"],
            person["punches_in_review"],
            pending_request_counts[person["user_id"]],
        ]


def _count_pending_requests(company: Company, report_filter: ReportFilter) -> Counter[UUID]:
    """Count, per user id, the undecided requests that could still change the range's totals."""
    start_date, end_date = report_filter.start_date, report_filter.end_date
    is_pending = Q(company=company, status=RequestStatus.PENDING)
    leave = LeaveRequest.objects.filter(is_pending, start__lte=end_date, end__gte=start_date)
    others = AttendanceRequest.objects.filter(is_pending, date__range=(start_date, end_date))
    rows = leave.values_list("user_id").union(others.values_list("user_id"), all=True)
    return Counter(user_id for (user_id,) in rows)
