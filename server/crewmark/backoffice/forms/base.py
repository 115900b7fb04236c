from typing import Any

from django import forms
from django.core.exceptions import ValidationError
from django.db.models import UniqueConstraint

from crewmark.accounts.models import User


class CompanyRecordForm(forms.ModelForm[Any]):
    """Edits a record of the administrator's company, which is never a field of the form."""

    # CompanyAdmin sets this on the subclass that Django builds for each request.
    administrator: User
    unique_field_name = "name"

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.instance.company = self.administrator.company

    def validate_unique(self) -> None:
        """Check the constraints that Django skips because they include `company`."""
        super().validate_unique()
        if self.has_error(self.unique_field_name):
            return
        for constraint in self.instance._meta.constraints:
            if isinstance(constraint, UniqueConstraint):
                try:
                    constraint.validate(type(self.instance), self.instance)
                except ValidationError as error:
                    self.add_error(self.unique_field_name, error)
