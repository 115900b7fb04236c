from collections.abc import Iterator
from dataclasses import asdict, dataclass

from django.db import models

from crewmark.accounts.models import User
from crewmark.attendance.services.absences import record_absences
from crewmark.audit.models import AuditAction
from crewmark.audit.services import record_audit_entry
from crewmark.common.csv_writing import stream_csv
from crewmark.reports.exports.daily import DAILY_HEADER, iterate_daily_rows
from crewmark.reports.exports.summary import SUMMARY_HEADER, iterate_summary_rows
from crewmark.reports.filters import ReportFilter, ReportScope, select_report_days
from crewmark.reports.rows import sort_days

DEFAULT_EXPORT_ORDERING = "displayName"


class ExportLayout(models.TextChoices):
    DAILY = "daily"
    SUMMARY = "summary"


@dataclass(frozen=True)
class ReportFile:
    name: str
    chunks: Iterator[str]


def export_report(
    *,
    actor: User,
    scope: ReportScope,
    report_filter: ReportFilter,
    layout: str,
    ordering: str = DEFAULT_EXPORT_ORDERING,
) -> ReportFile:
    """Audit the export and return its CSV file, whose rows are read as `chunks` is consumed."""
    company = scope.company
    record_absences(company)
    record_audit_entry(
        actor=actor,
        subject=actor,
        action=AuditAction.REPORT_EXPORTED,
        entity_id=company.id,
        details={
            "layout": layout,
            **{name: value for name, value in asdict(report_filter).items() if value},
        },
    )
    days = select_report_days(scope, report_filter)
    if layout == ExportLayout.SUMMARY:
        chunks = stream_csv(SUMMARY_HEADER, iterate_summary_rows(days, company, report_filter))
    else:
        days = sort_days(days, ordering, company.zone)
        chunks = stream_csv(DAILY_HEADER, iterate_daily_rows(days, company, report_filter))
    name = f"attendance-{layout}-{report_filter.start_date}-to-{report_filter.end_date}.csv"
    return ReportFile(name, chunks)
