"""Sorts a report's rows and loads a page of them."""

from django.db.models import F, QuerySet
from django.db.models.functions import Collate

from crewmark.attendance.models import DaySummary
from crewmark.reports.filters import ReportDays

# The database's own collation can be bytewise, which sorts "Álvaro" and "de Souza" after "Zoe".
NAME_SORT_KEY = Collate("user__display_name", "und-x-icu")

SORT_KEYS: dict[str, F | Collate] = {
    "date": F("date"),
    "displayName": NAME_SORT_KEY,
    "status": F("status"),
    "firstIn": F("first_in"),
    "lastOut": F("last_out"),
    "workedMinutes": F("counted_minutes"),
    "overtimeMinutes": F("overtime_minutes"),
}
NULLABLE_SORT_NAMES = {"status", "firstIn", "lastOut"}
ORDERINGS = [f"{sign}{name}" for name in SORT_KEYS for sign in ["", "-"]]
DEFAULT_ORDERING = "-date"


def sort_row_ids(days: ReportDays, ordering: str) -> QuerySet[DaySummary, int]:
    """Sort ids only, since a summary is wide. The order is total, so pages never overlap."""
    name = ordering.removeprefix("-")
    # NULLS LAST on the date would stop PostgreSQL from reading its index backwards.
    nulls_last = True if name in NULLABLE_SORT_NAMES else None
    sort_key = SORT_KEYS[name]
    first_key = sort_key.desc(nulls_last=nulls_last) if ordering.startswith("-") else sort_key.asc()
    return days.order_by(first_key, NAME_SORT_KEY, "user_id", "-date").values_list("id", flat=True)


def load_rows(days: ReportDays, row_ids: list[int]) -> list[DaySummary]:
    """Load `row_ids` in order, without any that a concurrent punch took out of the filter."""
    rows_by_id = days.select_related("user__department", "user__designation").in_bulk(row_ids)
    return [rows_by_id[row_id] for row_id in row_ids if row_id in rows_by_id]
