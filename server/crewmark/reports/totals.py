from collections import Counter
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import Any

from django.db.models import Count, Sum

from crewmark.attendance.rules.clock import list_dates
from crewmark.reports.filters import ReportDays, ReportFilter


@dataclass(kw_only=True)
class Totals:
    row_count: int = 0
    worked_minutes: int = 0
    overtime_minutes: int = 0
    leave_day_count: Decimal = Decimal(0)
    status_counts: Counter[str] = field(default_factory=Counter)


@dataclass(kw_only=True)
class DateTotals(Totals):
    date: date


def compute_totals(
    days: ReportDays, report_filter: ReportFilter
) -> tuple[Totals, list[DateTotals]]:
    """Return the totals of `days`, and those of each date in the filter's range, in one query."""
    totals = Totals()
    work_dates = list_dates(report_filter.start_date, report_filter.end_date)
    totals_by_date = {work_date: DateTotals(date=work_date) for work_date in work_dates}
    groups = days.values("date", "status").annotate(
        row_count=Count("*"),
        worked_minute_sum=Sum("counted_minutes"),
        overtime_minute_sum=Sum("overtime_minutes"),
        leave_day_sum=Sum("leave_day_count"),
    )
    for group in groups:
        _add_group(totals, group)
        _add_group(totals_by_date[group["date"]], group)
    return totals, list(totals_by_date.values())


def _add_group(totals: Totals, group: dict[str, Any]) -> None:
    totals.row_count += group["row_count"]
    totals.worked_minutes += group["worked_minute_sum"]
    totals.overtime_minutes += group["overtime_minute_sum"]
    totals.leave_day_count += group["leave_day_sum"]
    if group["status"]:
        totals.status_counts[group["status"]] += group["row_count"]
