"""The `daily` layout: a row per person and work date."""

from collections.abc import Iterator
from datetime import datetime
from functools import lru_cache
from zoneinfo import ZoneInfo

from django.utils import timezone

from crewmark.attendance.rules.day import is_missed_out_due
from crewmark.companies.models import Company, Project
from crewmark.reports.exports.columns import (
    DURATION_COLUMNS,
    PERSON_FIELDS_BY_COLUMN,
    build_duration_cells,
)
from crewmark.reports.filters import ReportDays, ReportFilter

DAILY_HEADER = [
    "date",
    *PERSON_FIELDS_BY_COLUMN,
    "projects",
    "status",
    "first_in",
    "last_out",
    *DURATION_COLUMNS,
    "leave_type",
    "leave_days",
    "missed_out",
    "punches_in_review",
]
DAY_FIELDS = [
    "date",
    "minutes_by_project_id",
    "status",
    "first_in",
    "last_out",
    "counted_minutes",
    "overtime_minutes",
    "leave_type",
    "leave_day_count",
    "missed_out_since",
    "flagged_punch_count",
]


def iterate_daily_rows(
    days: ReportDays, company: Company, report_filter: ReportFilter
) -> Iterator[list[object]]:
    now = timezone.now()
    zone = company.zone
    projects = Project.objects.filter(company=company)
    if report_filter.project_id:
        projects = projects.filter(id=report_filter.project_id)
    project_names = {str(project.id): project.name for project in projects}
    person_fields = PERSON_FIELDS_BY_COLUMN.values()
    for day in days.values(*person_fields, *DAY_FIELDS).iterator():
        project_ids = day["minutes_by_project_id"].keys() & project_names.keys()
        yield [
            day["date"],
            *[day[field] for field in person_fields],
            " / ".join(sorted(project_names[project_id] for project_id in project_ids)),
            day["status"],
            _format_local_time(day["first_in"], zone),
            _format_local_time(day["last_out"], zone),
            *build_duration_cells(day["counted_minutes"], day["overtime_minutes"]),
            day["leave_type"],
            day["leave_day_count"],
            int(is_missed_out_due(day["missed_out_since"], now)),
            day["flagged_punch_count"],
        ]


# Punches cluster in the same few minutes of each date.
@lru_cache(maxsize=4096)
def _format_local_time(instant: datetime | None, zone: ZoneInfo) -> str | None:
    """Include the date, because a night shift ends after its work date."""
    return None if instant is None else instant.astimezone(zone).strftime("%Y-%m-%d %H:%M")
