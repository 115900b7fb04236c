"""Each test runs for every registered model, so a new page cannot skip company scoping."""

import pytest
import time_machine
from django.forms import ModelChoiceField

from crewmark.accounts.models import User
from crewmark.attendance.models import AttendanceRequest, DaySummary, LeaveRequest, Punch
from crewmark.audit.models import AuditEntry
from crewmark.backoffice.admin_site import admin_site
from crewmark.companies.models import Department, Designation, Holiday, LeaveAllowance, SmtpSettings
from tests.backoffice.support import (
    build_record_url,
    build_url,
    create_browser,
    delete_record,
    list_forms,
)
from tests.factories import CompanyFactory, ProjectFactory, RoleFactory, SiteFactory, UserFactory
from tests.support import MONDAY, SUNDAY, build_local_time, count_queries, create_punch

pytestmark = pytest.mark.usefixtures("db", "set_clock", "own_records", "foreign_records")

FOREIGN_NAME = "Rivalco"
MODELS = list(admin_site._registry)
for_each_model = pytest.mark.parametrize("model", MODELS)


def create_records(company, name):
    """Return one record of every registered model. Each shows `name` on its pages."""
    named = {"company": company, "name": name}
    site = SiteFactory(**named)
    project = ProjectFactory(**named, sites=[site])
    role = RoleFactory(**named, policy__name=name, is_supervisor=True)
    LeaveAllowance.objects.create(role=role, leave_type="sick", days_per_year=5)
    user = UserFactory(
        company=company,
        display_name=name,
        role=role,
        project=project,
        department=Department.objects.create(**named),
        designation=Designation.objects.create(**named),
    )
    filed = {"company": company, "user": user, "filed_by": user}
    records = [
        *[site, project, role, role.policy, user, user.department, user.designation],
        user.assignments.get(),
        create_punch(user, "in", "08:00"),
        user.days.get(),
        Holiday.objects.get_or_create(company=company, date=SUNDAY, defaults=named)[0],
        SmtpSettings.objects.get_or_create(company=company, defaults={"host": name})[0],
        LeaveRequest.objects.create(**filed, type="sick", start=MONDAY, end=MONDAY),
        AttendanceRequest.objects.create(**filed, kind="overtime", date=MONDAY, hours=1),
        AuditEntry.objects.create(
            company=company, actor=user, subject=user, action="face_deleted", entity_id=user.id
        ),
    ]
    return {type(record): record for record in records}


@pytest.fixture(scope="module")
def own_records(module_db):
    with time_machine.travel(build_local_time("08:00"), tick=False):
        return create_records(CompanyFactory(), "Homeco")


@pytest.fixture(scope="module")
def foreign_records(module_db):
    with time_machine.travel(build_local_time("08:00"), tick=False):
        return create_records(CompanyFactory(name=FOREIGN_NAME), FOREIGN_NAME)


@pytest.fixture
def company(own_records):
    return own_records[User].company


@for_each_model
def test_list_and_filters_show_only_own_company(browser, model):
    page = browser.get(build_url(model), follow=True).text

    assert "Homeco" in page
    assert FOREIGN_NAME not in page


@for_each_model
def test_search_finds_only_own_company(browser, model):
    page = browser.get(build_url(model), {"q": "co"}, follow=True).text

    assert "Homeco" in page
    assert FOREIGN_NAME not in page


@for_each_model
def test_list_query_count_is_constant(browser, company, model):
    browser.get(build_url(model))
    query_count = count_queries(lambda: browser.get(build_url(model)))

    create_records(company, "Second")

    assert count_queries(lambda: browser.get(build_url(model))) == query_count


@for_each_model
def test_forms_and_inlines_accept_only_own_records(browser, own_records, foreign_records, model):
    responses = [browser.get(build_record_url(own_records[model]))]
    if responses[0].context["has_add_permission"]:
        responses.append(browser.get(build_url(model, "add")))

    for response in responses:
        assert FOREIGN_NAME not in response.text
        for field in (field for form in list_forms(response) for field in form.visible_fields()):
            if isinstance(field.field, ModelChoiceField):
                assert set(field.field.queryset).isdisjoint(foreign_records.values())


@pytest.mark.parametrize(
    ("model", "field_name"),
    [
        (model, field_name)
        for model in MODELS
        for field_name in admin_site.get_model_admin(model).autocomplete_fields
    ],
)
def test_autocomplete_offers_only_own_records(browser, model, field_name):
    app_label, model_name = model._meta.label_lower.split(".")
    query = {"app_label": app_label, "model_name": model_name, "field_name": field_name}

    body = browser.get("/admin/autocomplete/", query).text

    assert "Homeco" in body
    assert FOREIGN_NAME not in body


@for_each_model
def test_direct_urls_refuse_foreign_record(browser, foreign_records, model):
    view_names = ["change", "delete", "history", *admin_site.get_model_admin(model).actions_detail]
    rows_before = list(model.objects.order_by("pk").values())

    for view_name in view_names:
        url = build_record_url(foreign_records[model], view_name)
        for response in [browser.get(url), browser.post(url, {"post": "yes"})]:
            assert response.status_code == 403 or response.url == "/admin/"

    assert list(model.objects.order_by("pk").values()) == rows_before


@for_each_model
def test_bulk_actions_skip_foreign_record(browser, rf, foreign_records, model):
    User.objects.filter(is_administrator=False).update(password="generated_pbkdf2_sha256$1$a$b")
    rows_before = list(model.objects.order_by("pk").values())

    for action_name in admin_site.get_model_admin(model).get_actions(rf.get("/")):
        selection = {"action": action_name, "_selected_action": foreign_records[model].pk}
        browser.post(build_url(model), {**selection, "confirm": ""})

    assert list(model.objects.order_by("pk").values()) == rows_before


@for_each_model
def test_pages_require_administrator(own_records, model):
    browser = create_browser(own_records[User])
    view_names = ["changelist", "add", *admin_site.get_model_admin(model).actions_list]
    urls = [build_record_url(own_records[model]), *(build_url(model, name) for name in view_names)]

    assert all(browser.get(url).url.startswith("/admin/login/") for url in urls)


@pytest.mark.parametrize("model", [Punch, DaySummary, LeaveRequest, AttendanceRequest, AuditEntry])
def test_history_is_read_only(browser, own_records, model):
    responses = [
        browser.post(build_url(model, "add")),
        browser.post(build_record_url(own_records[model])),
        delete_record(browser, own_records[model]),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


def test_deleting_keeps_everything_that_history_needs(browser, own_records, set_clock):
    set_clock("08:00", SUNDAY)

    for record in own_records.values():
        delete_record(browser, record)

    deleted_models = {
        model for model, record in own_records.items() if not model.objects.filter(pk=record.pk)
    }
    assert deleted_models == {Holiday, SmtpSettings}
