from datetime import timedelta
from typing import Any

from django import forms
from django.utils import timezone
from unfold.widgets import UnfoldAdminRadioSelectWidget, UnfoldAdminSelectWidget

from crewmark.backoffice.forms.widgets import DateInput
from crewmark.companies.models import Company, Department, Designation, Project
from crewmark.reports.exports.services import ExportLayout
from crewmark.reports.filters import ReportFilter
from crewmark.reports.serializers import MAX_REPORT_DAY_COUNT

FILTER_MODELS: dict[str, Any] = {
    "department": Department,
    "designation": Designation,
    "project": Project,
}


class ExportForm(forms.Form):
    start_date = forms.DateField(label="From", widget=DateInput)
    end_date = forms.DateField(label="To", widget=DateInput)
    layout = forms.ChoiceField(
        choices=[
            (
                ExportLayout.SUMMARY,
                "Summary: a row per person, with days, hours, overtime and leave",
            ),
            (ExportLayout.DAILY, "Daily: a row per person and day"),
        ],
        initial=ExportLayout.SUMMARY,
        widget=UnfoldAdminRadioSelectWidget,
    )

    def __init__(self, company: Company, data: Any) -> None:
        today = company.get_local_date(timezone.now())
        last_month_end = today.replace(day=1) - timedelta(days=1)
        last_month = {"start_date": last_month_end.replace(day=1), "end_date": last_month_end}
        super().__init__(data, initial=last_month)
        for name, model in FILTER_MODELS.items():
            self.fields[name] = forms.ModelChoiceField(
                model.objects.filter(company=company),
                empty_label="All",
                required=False,
                widget=UnfoldAdminSelectWidget,
            )

    def clean(self) -> None:
        if self.errors:
            return
        day_count = (self.cleaned_data["end_date"] - self.cleaned_data["start_date"]).days + 1
        if day_count < 1:
            self.add_error("end_date", "The period cannot end before it starts.")
        elif day_count > MAX_REPORT_DAY_COUNT:
            self.add_error("end_date", f"An export covers at most {MAX_REPORT_DAY_COUNT} days.")

    def build_report_filter(self) -> ReportFilter:
        values = self.cleaned_data
        record_ids = {f"{name}_id": values[name].id for name in FILTER_MODELS if values[name]}
        return ReportFilter(
            start_date=values["start_date"], end_date=values["end_date"], **record_ids
        )
