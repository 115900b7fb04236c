from typing import Any

from django import forms
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from unfold.widgets import UnfoldAdminSelectWidget

from crewmark.accounts.choices import UserStatus
from crewmark.accounts.models import User
from crewmark.backoffice.forms.base import CompanyRecordForm
from crewmark.backoffice.forms.widgets import NewPasswordInput
from crewmark.backoffice.supervisors import check_supervisor, is_below, list_eligible_supervisors
from crewmark.companies.models import Role


class NewPasswordForm(forms.Form):
    new_password = forms.CharField(
        label="Password",
        help_text="Leave it blank to have one generated. Your own needs at least 8 characters.",
        required=False,
        strip=False,
        validators=[validate_password],
        widget=NewPasswordInput,
    )


class UserForm(CompanyRecordForm):
    unique_field_name = "username"

    new_password = NewPasswordForm.base_fields["new_password"]

    class Meta:
        labels = {"has_device": "Has a phone", "is_administrator": "Administrator"}
        help_texts = {
            "username": "What they sign in with, such as an employee number. Capitals are ignored.",
            "email": "Optional. Notifications are emailed here too.",
            "role": "Decides how and when they punch.",
            "supervisor": "Approves their requests. Without one, their requests stay pending.",
            "has_device": "Turn this off for someone whose supervisor punches for them.",
            "is_administrator": "Can sign in to this back office and change everything in it.",
        }

    def clean_username(self) -> str:
        return str(User.normalize_username(self.cleaned_data["username"]))

    def clean_role(self) -> Role:
        role: Role = self.cleaned_data["role"]
        if role.is_supervisor or self.instance._state.adding:
            return role
        if report := self.instance.direct_reports.filter(status=UserStatus.ACTIVE).first():
            raise ValidationError(
                f"“{role}” is not a supervisor role. First choose another supervisor for those who "
                f"report to this person, such as {report}."
            )
        return role

    def clean_supervisor(self) -> User | None:
        supervisor: User | None = self.cleaned_data["supervisor"]
        if supervisor is not None:
            is_cycle = is_below(supervisor, self.instance)
            if message := check_supervisor(self.instance, supervisor, is_cycle=is_cycle):
                raise ValidationError(message)
        return supervisor

    def clean_is_administrator(self) -> bool:
        is_administrator: bool = self.cleaned_data["is_administrator"]
        if self.instance == self.administrator and not is_administrator:
            raise ValidationError("You cannot remove your own access. Ask another administrator.")
        return is_administrator


class DisableUserForm(forms.Form):
    """Asks who takes over, if anyone reports to `user`."""

    def __init__(self, user: User, data: Any) -> None:
        super().__init__(data)
        if user.direct_reports.exists():
            self.fields["successor"] = forms.ModelChoiceField(
                list_eligible_supervisors(user.company).exclude(id=user.id),
                label="Their team now reports to",
                help_text="With nobody, the team's requests stay pending.",
                initial=user.supervisor_id,
                empty_label="Nobody",
                required=False,
                widget=UnfoldAdminSelectWidget,
            )


class AssignmentForm(forms.ModelForm[Any]):
    class Meta:
        help_texts = {"end_date": "Their last day on the project. Blank means no end."}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        # Past reports depend on who was on which project, so only the dates can be edited.
        if not self.instance._state.adding:
            self.fields["project"].disabled = True
