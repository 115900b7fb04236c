from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from crewmark.attendance.services.days import refresh_future_days
from crewmark.backoffice.admin.base import CompanyAdmin, CompanyInline
from crewmark.backoffice.admin_site import admin_site
from crewmark.backoffice.forms.company import PunchPolicyForm, RoleForm
from crewmark.backoffice.forms.widgets import WEEKDAY_CHOICES
from crewmark.companies.models import LeaveAllowance, PunchPolicy, Role


class ScheduleAdmin(CompanyAdmin):
    """For the records that decide people's schedules."""

    search_fields = ["name"]

    def save_model(self, request: HttpRequest, record: Any, form: Any, change: bool) -> None:
        super().save_model(request, record, form, change)
        refresh_future_days(record.company)


@admin.register(PunchPolicy, site=admin_site)
class PunchPolicyAdmin(ScheduleAdmin):
    list_display = ["name", "show_windows", "late_after", "grace_minutes", "geofence_required"]

    form = PunchPolicyForm
    fieldsets = [
        (None, {"fields": ["name", "geofence_required", "windows", "grace_minutes", "late_after"]}),
        ("If there are no windows", {"fields": ["working_weekdays"]}),
    ]

    @admin.display(description="Punch windows")
    def show_windows(self, policy: PunchPolicy) -> str:
        day_names_by_hours: dict[str, list[str]] = {}
        for weekday, day_name in WEEKDAY_CHOICES:
            for window in policy.windows:
                if window["weekday"] == weekday:
                    hours = f"{window['start']}\N{EN DASH}{window['end']}"
                    day_names_by_hours.setdefault(hours, []).append(day_name[:3])
        groups = [f"{', '.join(names)} {hours}" for hours, names in day_names_by_hours.items()]
        return "; ".join(groups) or "Any time"


class LeaveAllowanceInline(CompanyInline):
    model = LeaveAllowance
    company_lookup = "role__company"


@admin.register(Role, site=admin_site)
class RoleAdmin(ScheduleAdmin):
    list_display = ["name", "policy", "punch_method", "is_supervisor"]
    list_select_related = ["policy"]

    form = RoleForm
    fields = ["name", "policy", "punch_method", "selfie_fallback", "is_supervisor"]
    inlines = [LeaveAllowanceInline]
