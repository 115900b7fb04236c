from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.timezone import localdate
from unfold.contrib.filters.admin import ChoicesDropdownFilter
from unfold.decorators import display

from crewmark.attendance.choices import DayStatus, PunchOutcome
from crewmark.attendance.models import DaySummary, Punch
from crewmark.attendance.services.absences import record_absences
from crewmark.backoffice.admin.base import ReadOnlyAdmin
from crewmark.backoffice.admin.filters import CompanyRecordFilter, DateRangeFilter
from crewmark.backoffice.admin.formatting import (
    format_clock_time,
    format_code,
    format_duration,
    format_instant,
)
from crewmark.backoffice.admin_site import admin_site
from crewmark.backoffice.session import get_company

OUTCOME_TONES = {
    PunchOutcome.ACCEPTED.label: "success",
    PunchOutcome.FLAGGED.label: "warning",
    PunchOutcome.REJECTED.label: "danger",
}
DAY_STATUS_TONES = {
    DayStatus.PRESENT.label: "success",
    DayStatus.LATE.label: "warning",
    DayStatus.ON_LEAVE.label: "info",
    DayStatus.ABSENT.label: "danger",
}


@admin.register(Punch, site=admin_site)
class PunchAdmin(ReadOnlyAdmin):
    """Shows no photos, which only the punch's user and their reporting chain may see."""

    list_display = ["user", "type", "at", "site", "method", "show_outcome", "show_reasons"]
    list_filter = [
        ("work_date", DateRangeFilter),
        ("outcome", ChoicesDropdownFilter),
        ("method", ChoicesDropdownFilter),
        ("project", CompanyRecordFilter),
        ("site", CompanyRecordFilter),
    ]
    list_select_related = ["user", "site"]
    ordering = ["-work_date", "-at"]

    fieldsets = [
        (None, {"fields": ["user", "show_actor", "type", "at", "work_date", "method"]}),
        ("Result", {"fields": ["show_outcome", "show_reasons", "face_score"]}),
        ("Location", {"fields": ["project", "site", "show_position"]}),
        ("Review", {"fields": ["reviewed_by", "reviewed_at", "review_comment"]}),
        ("Phone", {"fields": ["show_arrival", "device_model", "app_version"]}),
    ]

    @display(description="Outcome", label=OUTCOME_TONES)
    def show_outcome(self, punch: Punch) -> str:
        return punch.get_outcome_display()

    @admin.display(description="Reason")
    def show_reasons(self, punch: Punch) -> str:
        codes = dict.fromkeys(filter(None, [punch.reason, *punch.flags]))
        return ", ".join(map(format_code, codes)) or "-"

    @admin.display(description="Punched by")
    def show_actor(self, punch: Punch) -> str:
        return str(punch.actor)

    @admin.display(description="Position")
    def show_position(self, punch: Punch) -> str:
        return (
            f"{punch.distance_m:,.0f} m from the centre of the site, accurate to "
            f"{punch.accuracy_m:,.0f} m ({punch.lat:.5f}, {punch.lng:.5f})"
        )

    @admin.display(description="Received")
    def show_arrival(self, punch: Punch) -> str:
        suffix = ", after waiting on the phone" if punch.offline_queued else ""
        return format_instant(punch.server_at) + suffix


@admin.register(DaySummary, site=admin_site)
class DaySummaryAdmin(ReadOnlyAdmin):
    list_display = [
        "user",
        "date",
        "show_status",
        "show_first_in",
        "show_last_out",
        "show_worked_time",
        "show_notes",
    ]
    list_filter = [
        ("date", DateRangeFilter),
        ("status", ChoicesDropdownFilter),
        ("user__department", CompanyRecordFilter),
    ]
    list_select_related = ["user"]
    ordering = ["-date", "user__display_name"]

    fields = [*list_display]

    def get_queryset(self, request: HttpRequest) -> QuerySet[DaySummary]:
        # Approved leave has summaries on future dates, which would fill the first pages.
        return super().get_queryset(request).filter(date__lte=localdate())

    def changelist_view(self, request: HttpRequest) -> Any:
        record_absences(get_company(request))
        return super().changelist_view(request)

    @display(description="Status", label=DAY_STATUS_TONES)
    def show_status(self, summary: DaySummary) -> str:
        return summary.get_status_display() or "-"

    @admin.display(description="First in")
    def show_first_in(self, summary: DaySummary) -> str:
        return format_clock_time(summary.first_in)

    @admin.display(description="Last out")
    def show_last_out(self, summary: DaySummary) -> str:
        return format_clock_time(summary.last_out)

    @admin.display(description="Worked")
    def show_worked_time(self, summary: DaySummary) -> str:
        return format_duration(summary.worked_minutes)

    @admin.display(description="Notes")
    def show_notes(self, summary: DaySummary) -> str:
        leave_length = "Half-day" if summary.is_half_day_leave else "Full-day"
        conditions_by_note = {
            "Checked in": summary.open_pair,
            "Missed out": summary.has_missed_out,
            "In review": summary.flagged_punch_count,
            f"Overtime {format_duration(summary.overtime_minutes)}": summary.overtime_minutes,
            f"{leave_length} {summary.leave_type} leave": summary.leave_type,
            f"Holiday: {summary.holiday_name}": summary.holiday_name,
        }
        return ", ".join(note for note, applies in conditions_by_note.items() if applies) or "-"
