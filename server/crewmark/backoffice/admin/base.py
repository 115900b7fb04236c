"""Every model's pages derive from these classes, which confine them to one company."""

from contextlib import AbstractContextManager, nullcontext
from typing import Any

from django.contrib.admin import ShowFacets
from django.contrib.admin.options import BaseModelAdmin
from django.contrib.admin.widgets import RelatedFieldWidgetWrapper
from django.db import models
from django.db.models import Q, QuerySet
from django.forms import ModelForm
from django.http import HttpRequest
from django.template.response import TemplateResponse
from django.utils.decorators import method_decorator
from django.views.decorators.debug import sensitive_post_parameters
from unfold.admin import ModelAdmin, TabularInline
from unfold.paginator import InfinitePaginator

from crewmark.accounts.models import User
from crewmark.backoffice.forms.base import CompanyRecordForm
from crewmark.backoffice.forms.widgets import DateInput, TimeInput
from crewmark.backoffice.selectors import list_dependent_model_names
from crewmark.backoffice.services import edit_company_setup
from crewmark.backoffice.session import get_administrator, get_company


def guard_submission(request: HttpRequest) -> AbstractContextManager[None]:
    """Return the context in which a view validates and saves what `request` submits."""
    return edit_company_setup(get_company(request)) if request.method == "POST" else nullcontext()


class CompanyScopeMixin(BaseModelAdmin[Any]):
    """For pages and inlines. The site admits only administrators, who have every permission."""

    company_lookup = "company"
    formfield_overrides = {
        models.DateField: {"widget": DateInput},
        models.TimeField: {"widget": TimeInput},
    }

    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return super().get_queryset(request).filter(**{self.company_lookup: get_company(request)})

    def get_field_queryset(self, db: Any, db_field: Any, request: Any) -> QuerySet[Any]:
        """Offer and accept only the related records that their own list would show."""
        return self.admin_site.get_model_admin(db_field.related_model).get_queryset(request)

    def formfield_for_dbfield(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        field = super().formfield_for_dbfield(db_field, request, **kwargs)
        if field and isinstance(field.widget, RelatedFieldWidgetWrapper):
            # A pop-up closes on saving, before it could show a generated password.
            field.widget.can_add_related = db_field.related_model is not User
            field.widget.can_change_related = False
            field.widget.can_delete_related = False
            field.widget.can_view_related = False
        return field

    def has_module_permission(self, request: HttpRequest) -> bool:
        return self.admin_site.has_permission(request)

    def has_view_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return True

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.has_change_permission(request)

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return True

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.has_change_permission(request)


class CompanyInline(CompanyScopeMixin, TabularInline):
    extra = 0
    hide_title = True


class CompanyAdmin(CompanyScopeMixin, ModelAdmin):
    form: type[ModelForm[Any]] = CompanyRecordForm
    delete_confirmation_template = "backoffice/delete_confirmation.html"
    deletion_alternative = ""
    list_filter_submit = True
    list_per_page = 50
    show_facets = ShowFacets.NEVER
    warn_unsaved_form = True

    def get_form(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        form_class = super().get_form(request, *args, **kwargs)
        form_class.administrator = get_administrator(request)
        return form_class

    def lookup_allowed(self, lookup: str, value: str, request: Any = None) -> bool:
        # A list can be filtered by any field in its URL, which would reveal a hash piece by piece.
        return "password" not in lookup and super().lookup_allowed(lookup, value, request)

    @method_decorator(sensitive_post_parameters("password", "new_password"))
    def changeform_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        with guard_submission(request):
            return super().changeform_view(request, *args, **kwargs)

    def delete_view(self, request: HttpRequest, object_id: str) -> Any:
        context = {"deletion_alternative": self.deletion_alternative}
        with guard_submission(request):
            return super().delete_view(request, object_id, context)

    def get_deleted_objects(self, objs: Any, request: HttpRequest) -> Any:
        """Name the kinds of record that block a deletion. Django would list every punch."""
        if blockers := self.list_deletion_blockers(objs[0]):
            return [], {}, set(), blockers
        return super().get_deleted_objects(objs, request)

    def list_deletion_blockers(self, record: Any) -> list[str]:
        return list_dependent_model_names(record)

    def render_page(self, request: HttpRequest, template: str, **context: Any) -> TemplateResponse:
        site_context = {**self.admin_site.each_context(request), "model_admin": self}
        return TemplateResponse(request, f"backoffice/{template}.html", site_context | context)


class ReadOnlyAdmin(CompanyAdmin):
    """History. It can run to millions of rows, so it is neither counted nor sorted on demand."""

    paginator = InfinitePaginator
    show_full_result_count = False
    sortable_by = ()
    # The user relations that a search matches.
    search_fields = ["user"]
    search_help_text = "Name or username"

    def get_search_results(self, request: HttpRequest, records: QuerySet[Any], term: str) -> Any:
        """Find the users first, so that PostgreSQL can reach their rows through an index."""
        if not term:
            return records, False
        user_admin = self.admin_site.get_model_admin(User)
        users, _ = user_admin.get_search_results(request, user_admin.get_queryset(request), term)
        user_ids = list(users.values_list("id", flat=True))
        condition = Q()
        for field_name in self.search_fields:
            condition |= Q(**{f"{field_name}__in": user_ids})
        return records.filter(condition), False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
