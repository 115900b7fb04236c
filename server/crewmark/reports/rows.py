"""Sorts a report's rows and loads a page of them."""

from zoneinfo import ZoneInfo

from django.db.models import F, Func
from django.db.models.functions import Collate, TruncTime

from crewmark.attendance.models import DaySummary
from crewmark.reports.filters import ReportDays, ReportFilter, annotate_counted_minutes

# The database's own collation can be bytewise, which sorts "Álvaro" and "de Souza" after "Zoe".
NAME_SORT_KEY = Collate("user__display_name", "und-x-icu")
PERSON_ORDERING = (NAME_SORT_KEY, "user__username")

SORT_KEYS: dict[str, F | Func] = {
    "date": F("date"),
    "displayName": NAME_SORT_KEY,
    "status": F("status"),
    "firstIn": F("first_in"),
    "lastOut": F("last_out"),
    "workedMinutes": F("counted_minutes"),
    "overtimeMinutes": F("overtime_minutes"),
}
CLOCK_TIME_SORT_FIELDS = {"firstInTime": "first_in", "lastOutTime": "last_out"}
ORDERINGS = [sign + name for name in [*SORT_KEYS, *CLOCK_TIME_SORT_FIELDS] for sign in ["", "-"]]


def sort_days(days: ReportDays, ordering: str, zone: ZoneInfo) -> ReportDays:
    """Sort by `ordering`, with empty values last. The order is total, so pages never overlap."""
    name = ordering.removeprefix("-")
    sort_key = SORT_KEYS.get(name) or TruncTime(CLOCK_TIME_SORT_FIELDS[name], tzinfo=zone)
    # NULLS LAST on the date would stop PostgreSQL from reading its index backwards.
    nulls_last = None if name == "date" else True
    first_key = sort_key.desc(nulls_last=nulls_last) if ordering.startswith("-") else sort_key.asc()
    return days.order_by(first_key, *PERSON_ORDERING, "date")


def load_rows(row_ids: list[int], report_filter: ReportFilter) -> list[DaySummary]:
    days = DaySummary.objects.select_related("user__department", "user__designation")
    rows_by_id = annotate_counted_minutes(days, report_filter.project_id).in_bulk(row_ids)
    return [rows_by_id[row_id] for row_id in row_ids]
