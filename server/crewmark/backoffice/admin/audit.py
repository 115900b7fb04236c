from contextlib import suppress
from datetime import datetime

from django.contrib import admin
from unfold.contrib.filters.admin import ChoicesDropdownFilter

from crewmark.audit.models import AuditEntry
from crewmark.backoffice.admin.base import ReadOnlyAdmin
from crewmark.backoffice.admin.formatting import format_code, format_instant
from crewmark.backoffice.admin_site import admin_site


@admin.register(AuditEntry, site=admin_site)
class AuditEntryAdmin(ReadOnlyAdmin):
    list_display = ["action", "at", "actor", "subject"]
    list_filter = [("action", ChoicesDropdownFilter)]
    list_select_related = ["actor", "subject"]
    ordering = ["-at"]
    search_fields = ["actor", "subject"]

    fields = [*list_display, "entity_id", "show_details"]

    @admin.display(description="Details")
    def show_details(self, entry: AuditEntry) -> str:
        lines = [
            f"{format_code(name)}: {_format_detail(value)}"
            for name, value in entry.details.items()
            if value is not None
        ]
        return "\n".join(lines) or "-"


def _format_detail(value: object) -> str:
    # localtime raises ValueError too, for a plain date.
    with suppress(ValueError, OverflowError):
        return format_instant(datetime.fromisoformat(str(value)))
    return str(value)
