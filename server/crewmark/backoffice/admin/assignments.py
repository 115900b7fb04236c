from datetime import date
from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.utils.timezone import localdate

from crewmark.accounts.models import Assignment
from crewmark.backoffice.admin.base import CompanyAdmin, CompanyInline
from crewmark.backoffice.admin.filters import CompanyRecordFilter
from crewmark.backoffice.admin_site import admin_site
from crewmark.backoffice.forms.users import AssignmentForm


class AssignmentInline(CompanyInline):
    model = Assignment
    company_lookup = "user__company"
    form = AssignmentForm
    ordering = ["start_date"]
    # Only AssignmentAdmin deletes, because it checks for recorded days.
    can_delete = False


@admin.register(Assignment, site=admin_site)
class AssignmentAdmin(CompanyAdmin):
    company_lookup = "user__company"

    list_display = ["user", "project", "start_date", "end_date"]
    list_filter = [("project", CompanyRecordFilter)]
    list_select_related = ["user", "project"]
    ordering = ["user__display_name"]
    search_fields = ["user__display_name", "user__username"]
    search_help_text = "Name or username"

    form = AssignmentForm
    fields = ["user", "project", "start_date", "end_date"]
    autocomplete_fields = ["user"]
    deletion_alternative = "Give it an end date instead."

    def get_readonly_fields(self, request: HttpRequest, obj: Any = None) -> list[str]:
        return ["user"] if obj else []

    def list_deletion_blockers(self, assignment: Assignment) -> list[str]:
        date_range = (assignment.start_date, assignment.end_date or date.max)
        if assignment.user.days.filter(date__range=date_range, date__lt=localdate()).exists():
            return ["the reports of past days"]
        return []
