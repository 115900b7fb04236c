from django.contrib import admin
from unfold.contrib.filters.admin import ChoicesDropdownFilter
from unfold.decorators import display

from crewmark.attendance.choices import AttendanceRequestKind, RequestStatus
from crewmark.attendance.models import AttendanceRequest, LeaveRequest
from crewmark.backoffice.admin.base import ReadOnlyAdmin
from crewmark.backoffice.admin.filters import ApproverFilter, DateRangeFilter
from crewmark.backoffice.admin_site import admin_site

STATUS_TONES = {
    RequestStatus.PENDING.label: "warning",
    RequestStatus.APPROVED.label: "success",
    RequestStatus.REJECTED.label: "danger",
}
STATUS_FILTERS = [("status", ChoicesDropdownFilter), ApproverFilter]
DECISION_FIELDS = ["reason", "filed_by", "created_at", "decided_by", "decided_at", "comment"]


class RequestAdmin(ReadOnlyAdmin):
    list_select_related = ["user"]
    ordering = ["-created_at"]

    @display(description="Status", label=STATUS_TONES)
    def show_status(self, record: LeaveRequest | AttendanceRequest) -> str:
        return record.get_status_display()


@admin.register(LeaveRequest, site=admin_site)
class LeaveRequestAdmin(RequestAdmin):
    list_display = ["user", "type", "start", "end", "half_day", "show_status"]
    list_filter = [*STATUS_FILTERS, ("type", ChoicesDropdownFilter), ("start", DateRangeFilter)]
    fields = [*list_display, *DECISION_FIELDS]


@admin.register(AttendanceRequest, site=admin_site)
class AttendanceRequestAdmin(RequestAdmin):
    list_display = ["user", "kind", "date", "show_claim", "show_status"]
    list_filter = [*STATUS_FILTERS, ("kind", ChoicesDropdownFilter), ("date", DateRangeFilter)]
    fields = [*list_display, "project", *DECISION_FIELDS]

    @admin.display(description="Asked for")
    def show_claim(self, record: AttendanceRequest) -> str:
        if record.kind == AttendanceRequestKind.OVERTIME:
            return f"{record.hours} hours"
        return f"{record.in_at:%H:%M} to {record.out_at:%H:%M}"
