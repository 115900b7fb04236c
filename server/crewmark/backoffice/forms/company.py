from typing import Any

from django import forms
from unfold.widgets import UnfoldAdminCheckboxSelectMultipleWidget

from crewmark.accounts.choices import UserStatus
from crewmark.accounts.models import User
from crewmark.backoffice.forms.base import CompanyRecordForm
from crewmark.backoffice.forms.widgets import WEEKDAY_CHOICES, NewPasswordInput, WeeklyWindowsWidget
from crewmark.companies.models.policy import MAX_GRACE_MINUTES, get_default_working_weekdays
from crewmark.companies.models.site import MAX_RADIUS_M, MIN_RADIUS_M


class PunchPolicyForm(CompanyRecordForm):
    windows = forms.Field(
        label="Punch windows",
        help_text="People can punch in and out only inside a window, so let it run as late as they "
        "may work. With no windows at all, they can punch at any time and are never marked absent.",
        required=False,
        widget=WeeklyWindowsWidget,
    )
    working_weekdays = forms.TypedMultipleChoiceField(
        label="Working days",
        help_text="The days on which leave is used up. With windows, their days count instead.",
        choices=WEEKDAY_CHOICES,
        coerce=int,
        initial=get_default_working_weekdays,
        widget=UnfoldAdminCheckboxSelectMultipleWidget,
    )

    class Meta:
        help_texts = {
            "name": "Such as “Day shift”.",
            "geofence_required": "Refuse punches made outside the site's radius.",
            "grace_minutes": "How long before and after a window a punch still counts, "
            f"from 0 to {MAX_GRACE_MINUTES}.",
            "late_after": "A first punch after this time marks the day Late. Blank means never.",
        }


class RoleForm(CompanyRecordForm):
    class Meta:
        labels = {"is_supervisor": "Supervisor role", "policy": "Punch policy"}
        help_texts = {
            "name": "Such as “Site worker”. Your staff spreadsheet uses this name.",
            "policy": "When people in this role can punch.",
            "punch_method": "Face is matched against an enrolled face. Selfie attaches a photo. "
            "GPS records only the location.",
            "selfie_fallback": "After three failed face checks, allow a selfie for review.",
            "is_supervisor": "Can have a team, punch for it, and approve its requests.",
        }

    def clean_is_supervisor(self) -> bool:
        is_supervisor: bool = self.cleaned_data["is_supervisor"]
        if is_supervisor or self.instance._state.adding:
            return is_supervisor
        reports = User.objects.filter(supervisor__role=self.instance, status=UserStatus.ACTIVE)
        if report := reports.first():
            raise forms.ValidationError(
                f"{report.supervisor} has this role and a team. Give the team another supervisor."
            )
        return is_supervisor


class SiteForm(CompanyRecordForm):
    class Meta:
        help_texts = {
            "lat": "The centre of the site in decimal degrees, such as 12.9716. South is negative.",
            "lng": "Such as 77.5946. West is negative. A map app shows both when you hold a spot.",
            "radius_m": f"How far from the centre people can punch: {MIN_RADIUS_M} to {MAX_RADIUS_M}.",
            "active": "Turn this off when the site closes. Its history stays.",
        }


class ProjectForm(CompanyRecordForm):
    class Meta:
        help_texts = {
            "sites": "People on this project can punch at any of these.",
            "active": "Turn this off when the project ends. Its history stays.",
        }


class HolidayForm(CompanyRecordForm):
    unique_field_name = "date"

    class Meta:
        help_texts = {"date": "Nobody is absent or late on this date, and it uses up no leave."}


class SmtpSettingsForm(CompanyRecordForm):
    password = forms.CharField(
        help_text="Stored encrypted and never shown. Leave it blank to keep the saved one.",
        required=False,
        strip=False,
        widget=NewPasswordInput,
    )

    class Meta:
        labels = {"host": "SMTP server"}
        help_texts = {
            "host": "Your company's outgoing mail server, such as smtp.example.com.",
            "port": "Usually 587 with STARTTLS, or 465 with TLS.",
            "username": "Blank if the server needs no sign-in.",
            "from_address": "The sender that people see.",
        }

    def clean(self) -> None:
        # Otherwise the saved password could be read by pointing the settings at another server.
        is_destination_changed = {"host", "port", "security"} & set(self.changed_data)
        is_password_kept = self.instance.encrypted_password and not self.cleaned_data.get(
            "password"
        )
        if is_destination_changed and is_password_kept and self.cleaned_data.get("username"):
            self.add_error("password", "Enter the password again when you change the server.")

    def save(self, commit: bool = True) -> Any:
        if not self.cleaned_data["username"]:
            self.instance.encrypted_password = b""
        elif self.cleaned_data["password"]:
            self.instance.set_password(self.cleaned_data["password"])
        return super().save(commit)
