from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest
from django.utils.text import Truncator
from unfold.contrib.filters.admin import BooleanRadioFilter

from crewmark.attendance.services.days import refresh_holiday_date
from crewmark.backoffice.admin.base import CompanyAdmin
from crewmark.backoffice.admin.importing import ImportingAdmin
from crewmark.backoffice.admin_site import admin_site
from crewmark.backoffice.forms.company import HolidayForm, ProjectForm, SiteForm
from crewmark.backoffice.imports.sites import SiteImportPlan
from crewmark.companies.models import Department, Designation, Holiday, Project, Site

DEACTIVATION_ADVICE = "Turn off Active instead, which keeps its history."


@admin.register(Department, Designation, site=admin_site)
class NamedRecordAdmin(CompanyAdmin):
    list_display = ["name"]
    search_fields = ["name"]
    fields = ["name"]


@admin.register(Site, site=admin_site)
class SiteAdmin(ImportingAdmin):
    plan_class = SiteImportPlan

    list_display = ["name", "lat", "lng", "radius_m", "active"]
    list_filter = [("active", BooleanRadioFilter)]
    search_fields = ["name"]

    form = SiteForm
    fields = [*list_display]
    deletion_alternative = DEACTIVATION_ADVICE


@admin.register(Project, site=admin_site)
class ProjectAdmin(CompanyAdmin):
    list_display = ["name", "show_sites", "active"]
    list_filter = [("active", BooleanRadioFilter)]
    search_fields = ["name"]

    form = ProjectForm
    fields = ["name", "sites", "active"]
    autocomplete_fields = ["sites"]
    deletion_alternative = DEACTIVATION_ADVICE

    def get_queryset(self, request: HttpRequest) -> QuerySet[Project]:
        return super().get_queryset(request).prefetch_related("sites")

    @admin.display(description="Sites")
    def show_sites(self, project: Project) -> str:
        return Truncator(", ".join(site.name for site in project.sites.all())).chars(80)


@admin.register(Holiday, site=admin_site)
class HolidayAdmin(CompanyAdmin):
    list_display = ["name", "date"]
    ordering = ["-date"]
    search_fields = ["name"]

    form = HolidayForm
    fields = [*list_display]

    def save_model(self, request: HttpRequest, holiday: Holiday, form: Any, change: bool) -> None:
        super().save_model(request, holiday, form, change)
        refresh_holiday_date(holiday.company, holiday.date)
        if change and "date" in form.changed_data:
            refresh_holiday_date(holiday.company, form.initial["date"])

    def delete_model(self, request: HttpRequest, holiday: Holiday) -> None:
        super().delete_model(request, holiday)
        refresh_holiday_date(holiday.company, holiday.date)
