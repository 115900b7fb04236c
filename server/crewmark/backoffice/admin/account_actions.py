"""The pages that issue passwords, and disable and enable accounts."""

from typing import Any

from django.contrib import messages
from django.contrib.admin.helpers import ACTION_CHECKBOX_NAME
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.utils.decorators import method_decorator
from django.views.decorators.debug import sensitive_post_parameters
from unfold.decorators import action

from crewmark.accounts.models import User
from crewmark.backoffice.admin.base import CompanyAdmin, guard_submission
from crewmark.backoffice.forms.users import DisableUserForm, NewPasswordForm
from crewmark.backoffice.passwords import (
    filter_unused_passwords,
    format_passwords_csv,
    generate_password,
    reissue_unused_passwords,
)
from crewmark.backoffice.services import enable_user, offboard_user
from crewmark.backoffice.session import get_administrator, get_company
from crewmark.profiles.services import reset_password


class AccountActionsAdmin(CompanyAdmin):
    actions = ["reissue_passwords"]
    actions_detail = ["issue_password", "disable_account", "enable_account"]

    def has_manage_permission(self, request: HttpRequest, object_id: Any) -> bool:
        """Exclude the administrator's own account, so that they cannot lock themselves out."""
        user = self.get_object(request, object_id)
        return user is not None and user.is_active and user != get_administrator(request)

    def has_enable_permission(self, request: HttpRequest, object_id: Any) -> bool:
        user = self.get_object(request, object_id)
        return user is not None and not user.is_active

    @action(description="Reset password", url_path="password", icon="key", permissions=["manage"])
    @method_decorator(sensitive_post_parameters())
    def issue_password(self, request: HttpRequest, object_id: str) -> HttpResponse:
        user = self.get_object(request, object_id)
        form = NewPasswordForm(_get_submitted_data(request))
        if not form.is_valid():
            return self._render_confirmation(
                request,
                "Reset password",
                f"{user} will be signed out everywhere, and will need the new password.",
                form=form,
            )
        if not form.cleaned_data["new_password"]:
            return self.issue_generated_password(request, user)
        reset_password(user=user, password=form.cleaned_data["new_password"])
        return self._report_change(request, user, "Password reset.")

    @action(description="Disable", url_path="disable", icon="block", permissions=["manage"])
    def disable_account(self, request: HttpRequest, object_id: str) -> HttpResponse:
        with guard_submission(request):
            user = self.get_object(request, object_id)
            form = DisableUserForm(user, _get_submitted_data(request))
            if form.is_valid():
                successor = form.cleaned_data.get("successor")
                offboard_user(user=user, actor=get_administrator(request), successor=successor)
                return self._report_change(request, user, "Account disabled.")
        return self._render_confirmation(
            request,
            "Disable account",
            f"{user} will be signed out at once and no longer marked absent. Their enrolled face "
            "is deleted. Their past attendance and all of their approved leave stay in reports.",
            form=form,
            submit_variant="danger",
        )

    @action(description="Enable", url_path="enable", icon="how_to_reg", permissions=["enable"])
    def enable_account(self, request: HttpRequest, object_id: str) -> HttpResponse:
        with guard_submission(request):
            user = self.get_object(request, object_id)
            if request.method == "POST":
                enable_user(user)
                return self._report_change(request, user, "Account enabled.")
        explanation = f"{user} will be able to sign in again with their old password."
        return self._render_confirmation(request, "Enable account", explanation)

    @action(description="Replace imported passwords that were never used")
    def reissue_passwords(self, request: HttpRequest, users: QuerySet[User]) -> HttpResponse | None:
        user_count = filter_unused_passwords(users).count()
        if user_count == 0:
            messages.warning(request, "None of these people has an unused imported password.")
            return None
        if "confirm" not in request.POST:
            selection_names = ["action", "select_across", ACTION_CHECKBOX_NAME]
            return self._render_confirmation(
                request,
                "Replace passwords",
                f"{user_count:,} of the people you selected never signed in with the password from "
                "their import. They get a new one. Everyone else keeps theirs.",
                hidden_inputs={name: request.POST.getlist(name) for name in selection_names},
            )
        issued_passwords = reissue_unused_passwords(users)
        return self.render_page(
            request,
            "reissued_passwords",
            title="New passwords",
            password_count=len(issued_passwords),
            passwords_csv=format_passwords_csv(get_company(request), issued_passwords),
        )

    def issue_generated_password(self, request: HttpRequest, user: User) -> HttpResponse:
        """Answer with the password itself. A redirect would have to store it somewhere."""
        password = generate_password()
        reset_password(user=user, password=password)
        self.log_change(request, user, "Password generated.")
        return self.render_page(
            request, "issued_password", title="Sign-in details", account=user, password=password
        )

    def _render_confirmation(
        self, request: HttpRequest, title: str, explanation: str, **context: Any
    ) -> HttpResponse:
        context.update(title=title, submit_label=title, explanation=explanation)
        return self.render_page(request, "form_page", **context)

    def _report_change(self, request: HttpRequest, user: User, message: str) -> HttpResponse:
        self.log_change(request, user, message)
        messages.success(request, message)
        return redirect("admin:accounts_user_change", user.id)


def _get_submitted_data(request: HttpRequest) -> Any:
    return request.POST if request.method == "POST" else None
