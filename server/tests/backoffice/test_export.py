import pytest

from crewmark.audit.models import AuditEntry
from crewmark.companies.models import Department
from tests.backoffice.support import parse_csv
from tests.factories import ProjectFactory, UserFactory
from tests.support import MONDAY, create_punch, update_record


def post_export(browser, **overrides):
    fields = {"start_date": MONDAY, "end_date": MONDAY, "layout": "summary"}
    return browser.post("/admin/export/", fields | overrides)


def list_usernames(response):
    return {row["username"] for row in parse_csv(response.getvalue().decode())}


@pytest.mark.parametrize("layout", ["summary", "daily"])
def test_export_covers_own_company_only(browser, employee, manager, layout):
    foreign_project = ProjectFactory()
    foreign_user = UserFactory(company=foreign_project.company, project=foreign_project)
    for user in [employee, manager, foreign_user]:
        create_punch(user, "in", "08:00")

    response = post_export(browser, layout=layout)

    assert list_usernames(response) == {employee.username, manager.username}


def test_export_filters_by_department(browser, company, employee, set_clock):
    update_record(employee, department=Department.objects.create(company=company, name="Civil"))
    set_clock("09:00")

    response = post_export(browser, department=employee.department_id)

    assert list_usernames(response) == {employee.username}


def test_export_is_audited(browser, administrator):
    post_export(browser)

    assert AuditEntry.objects.get(action="report_exported").actor == administrator


@pytest.mark.parametrize("end_date", ["2027-02-28", "2028-03-01", "03/04/2027"])
def test_export_refuses_invalid_period(browser, end_date):
    assert list(post_export(browser, end_date=end_date).context["form"].errors) == ["end_date"]


def test_export_refuses_project_of_other_company(browser):
    response = post_export(browser, project=ProjectFactory().id)

    assert list(response.context["form"].errors) == ["project"]
