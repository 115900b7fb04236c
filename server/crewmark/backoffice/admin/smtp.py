from typing import Any

from django.contrib import admin, messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from unfold.decorators import action

from crewmark.backoffice.admin.base import CompanyAdmin
from crewmark.backoffice.admin_site import admin_site
from crewmark.backoffice.forms.company import SmtpSettingsForm
from crewmark.backoffice.session import get_administrator
from crewmark.companies.models import SmtpSettings
from crewmark.notifications import emails


@admin.register(SmtpSettings, site=admin_site)
class SmtpSettingsAdmin(CompanyAdmin):
    """A company has at most one record, so the list leads straight to its form."""

    form = SmtpSettingsForm
    fields = ["host", "port", "security", "username", "password", "from_address"]
    show_add_link = False
    actions_submit_line = ["send_test_email"]

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return not self.get_queryset(request).exists()

    def changelist_view(self, request: HttpRequest) -> HttpResponse:
        if smtp_settings := self.get_queryset(request).first():
            return redirect("admin:companies_smtpsettings_change", smtp_settings.id)
        return redirect("admin:companies_smtpsettings_add")

    def render_change_form(self, request: HttpRequest, context: Any, **kwargs: Any) -> Any:
        context.update(show_save_and_add_another=False, show_save_and_continue=False)
        return super().render_change_form(request, context, **kwargs)

    @action(description="Save and send a test email")
    def send_test_email(self, request: HttpRequest, smtp_settings: SmtpSettings) -> None:
        recipient = get_administrator(request).email or smtp_settings.from_address
        if emails.send_test_email(smtp_settings, recipient):
            messages.success(request, f"A test email was sent to {recipient}.")
        else:
            messages.error(
                request,
                "The test email was not sent. "
                "Check the server, port, security, username, password and sender.",
            )
