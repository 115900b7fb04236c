from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from unfold.contrib.filters.admin import BooleanRadioFilter, ChoicesDropdownFilter
from unfold.decorators import display

from crewmark.accounts.choices import UserStatus
from crewmark.accounts.models import User
from crewmark.attendance.services.days import refresh_future_days
from crewmark.backoffice.admin.account_actions import AccountActionsAdmin
from crewmark.backoffice.admin.assignments import AssignmentInline
from crewmark.backoffice.admin.filters import CompanyRecordFilter
from crewmark.backoffice.admin.importing import ImportingAdmin
from crewmark.backoffice.admin_site import admin_site
from crewmark.backoffice.forms.users import UserForm
from crewmark.backoffice.imports.users import UserImportPlan
from crewmark.backoffice.session import get_company
from crewmark.backoffice.supervisors import list_eligible_supervisors


@admin.register(User, site=admin_site)
class UserAdmin(AccountActionsAdmin, ImportingAdmin):
    plan_class = UserImportPlan

    list_display = ["display_name", "username", "role", "department", "supervisor", "show_status"]
    list_filter = [
        ("status", ChoicesDropdownFilter),
        ("role", CompanyRecordFilter),
        ("department", CompanyRecordFilter),
        ("designation", CompanyRecordFilter),
        ("is_administrator", BooleanRadioFilter),
    ]
    list_select_related = ["role", "department", "supervisor"]
    ordering = ["display_name"]
    search_fields = ["display_name", "username", "email"]
    search_help_text = "Name, username or email"

    form = UserForm
    autocomplete_fields = ["supervisor"]
    inlines = [AssignmentInline]
    readonly_fields = ["show_status"]
    deletion_alternative = "Disable the account instead, which keeps its history."

    def get_fieldsets(self, request: HttpRequest, obj: User | None = None) -> Any:
        first_access_field = "show_status" if obj else "new_password"
        return [
            (None, {"fields": ["display_name", "username", "email"]}),
            ("Work", {"fields": ["role", "supervisor", "department", "designation"]}),
            ("Access", {"fields": [first_access_field, "has_device", "is_administrator"]}),
        ]

    @display(description="Status", ordering="status", label={UserStatus.ACTIVE.label: "success"})
    def show_status(self, user: User) -> str:
        return user.get_status_display()

    def get_search_results(self, request: HttpRequest, users: QuerySet[User], term: str) -> Any:
        # The supervisor field's autocomplete searches through this list.
        if request.GET.get("field_name") == "supervisor":
            users = list_eligible_supervisors(get_company(request))
        return super().get_search_results(request, users, term)

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        # Deleting someone who has used the back office would delete their entries in its history.
        return obj is None or not (obj.is_administrator or obj.last_login)

    def save_model(self, request: HttpRequest, user: User, form: UserForm, change: bool) -> None:
        if not change:
            user.set_password(form.cleaned_data["new_password"] or None)
            user.save()
            return
        # Saving every field would undo a password or preference that the app changed meanwhile.
        user.save(update_fields=set(form.changed_data) - {"new_password"})
        if "role" in form.changed_data:
            refresh_future_days(user.company)

    def response_add(self, request: HttpRequest, user: User) -> Any:
        if user.has_usable_password():
            return super().response_add(request, user)
        return self.issue_generated_password(request, user)
