from typing import Any

from django import forms
from django.db.models import QuerySet
from django.http import HttpRequest
from unfold.contrib.filters.admin import DropdownFilter, RangeDateFilter, RelatedDropdownFilter

from crewmark.approvals.selectors.requests import list_requests_without_approver
from crewmark.backoffice.forms.widgets import DateInput
from crewmark.backoffice.session import get_company


class CompanyRecordFilter(RelatedDropdownFilter):
    """Use this for every relation. Django's own filter lists the records of all companies."""

    def field_choices(self, field: Any, request: HttpRequest, model_admin: Any) -> list[Any]:
        records = model_admin.get_field_queryset(None, field, request)
        return [(record.id, str(record)) for record in records]

    def has_output(self) -> bool:
        return bool(self.lookup_choices)


class DateRangeForm(forms.Form):
    def __init__(self, name: str, data: dict[str, Any]) -> None:
        super().__init__(data)
        for bound in ("from", "to"):
            self.fields[f"{name}_{bound}"] = forms.DateField(
                label=bound.title(), required=False, widget=DateInput
            )


class DateRangeFilter(RangeDateFilter):
    """Uses the browser's date picker. Django's covers the second date with a timezone warning."""

    form_class = DateRangeForm
    template = DropdownFilter.template


class ApproverFilter(DropdownFilter):
    title = "approver"
    parameter_name = "approver"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [("none", "Pending, with no approver")]

    def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
        if not self.value():
            return queryset
        records = list_requests_without_approver(get_company(request))
        return queryset.filter(id__in=[record.id for record in records])
