from datetime import timedelta

import pytest

from crewmark.companies.models import Department, Designation
from crewmark.profiles.services import disable_user
from crewmark.reports import filters
from tests.attendance.support import create_approved_leave
from tests.factories import ProjectFactory
from tests.reports.support import create_pair, get_report, list_row_values, request_report
from tests.support import MONDAY, SATURDAY, TUESDAY, WEDNESDAY, get_error, update_record


def list_names(viewer, **query):
    return list_row_values(viewer, "displayName", **query)


def test_report_covers_everyone_below_the_supervisor(manager, supervisor, employee, set_clock):
    set_clock("09:00")

    assert list_names(supervisor) == [employee.display_name]
    assert set(list_names(manager)) == {supervisor.display_name, employee.display_name}


@pytest.mark.parametrize(("member_count", "outsider_count"), [(6, 1), (1, 6)])
def test_report_of_a_large_team_has_nobody_from_outside_it(
    supervisor, create_member, set_clock, monkeypatch, member_count, outsider_count
):
    monkeypatch.setattr(filters, "LARGE_SELECTION_USER_COUNT", 1)
    members = [create_member(f"Member {index}") for index in range(member_count)]
    for index in range(outsider_count):
        create_member(f"Outsider {index}", supervisor=None)
    set_clock("09:00")

    assert list_names(supervisor) == [member.display_name for member in members]


@pytest.mark.parametrize("path", ["", "/export", "/filter-options"])
def test_employee_is_refused(employee, path):
    assert get_error(request_report(employee, path)) == (403, "permission_denied")


def test_absences_appear_although_no_job_has_run(supervisor, employee, set_clock):
    set_clock("09:00", WEDNESDAY)

    assert list_row_values(supervisor, "status") == ["absent"] * 3


def test_recorded_day_without_status_or_overtime_has_no_row(supervisor, employee):
    create_approved_leave(employee, SATURDAY, SATURDAY)

    assert get_report(supervisor)["results"] == []


def test_person_who_has_left_stays_in_past_reports(supervisor, employee, set_clock):
    create_pair(employee, "08:00", "17:00")
    set_clock("18:00")
    disable_user(user=employee, actor=supervisor)
    set_clock("09:00", WEDNESDAY)

    assert list_row_values(supervisor, "date") == ["2027-03-01"]


def test_department_and_late_status_match_after_check_out(
    company, supervisor, create_member, set_clock
):
    civil = Department.objects.create(company=company, name="Civil")
    create_pair(create_member("Late in Civil", department=civil), "08:30", "17:00")
    create_pair(create_member("On time in Civil", department=civil), "08:00", "17:00")
    create_pair(create_member("Late elsewhere"), "08:30", "17:00")
    set_clock("18:00")

    assert list_names(supervisor, department_id=civil.id, status="late") == ["Late in Civil"]


def test_designation_filter(company, supervisor, employee, create_member, set_clock):
    mason = Designation.objects.create(company=company, name="Mason")
    create_member("Mina Das", designation=mason)
    set_clock("09:00")

    assert list_names(supervisor, designation_id=mason.id) == ["Mina Das"]


@pytest.mark.parametrize("search", ["joao", "JOÃO", "líma", " lima  jo ", "emp007", "electric"])
def test_search_ignores_case_accents_and_word_order(
    company, supervisor, employee, create_member, set_clock, search
):
    department = Department.objects.create(company=company, name="Electrical")
    create_member("João Lima", username="emp007", department=department)
    set_clock("09:00")

    assert list_names(supervisor, search=search) == ["João Lima"]


@pytest.mark.parametrize(("search", "expected"), [("आशा", ["आशा राव"]), ("%", []), ("_", [])])
def test_search_matches_text_literally(supervisor, create_member, set_clock, search, expected):
    create_member("आशा राव")
    set_clock("09:00")

    assert list_names(supervisor, search=search) == expected


def test_project_filter_keeps_absences_and_leave_of_its_people(
    company, project, supervisor, create_member, set_clock
):
    create_member("Absent")
    create_approved_leave(create_member("On leave"))
    create_member("Absent elsewhere", project=ProjectFactory(company=company))
    set_clock("09:00")

    assert list_names(supervisor, project_id=project.id) == ["Absent", "On leave"]


def test_project_filter_follows_assignment_dates(company, supervisor, employee, set_clock):
    bridge = ProjectFactory(company=company)
    employee.assignments.create(project=bridge, start_date=TUESDAY, end_date=TUESDAY)
    set_clock("09:00", WEDNESDAY)

    assert list_row_values(supervisor, "date", project_id=bridge.id) == ["2027-03-02"]


def test_project_filter_omits_a_day_worked_on_another_project(company, supervisor, employee):
    bridge = ProjectFactory(company=company)
    employee.assignments.create(project=bridge, start_date=MONDAY)
    create_pair(employee, "08:00", "17:00")

    assert list_names(supervisor, project_id=bridge.id) == []


def test_filter_options_are_those_of_the_team(company, project, manager, supervisor, create_member):
    civil = Department.objects.create(company=company, name="Civil")
    mason = Designation.objects.create(company=company, name="Mason")
    create_member("Mina Das", department=civil, designation=mason)
    create_member("Ravi Nair", department=civil)
    update_record(manager, department=Department.objects.create(company=company, name="Office"))
    ProjectFactory(company=company)

    assert request_report(supervisor, "/filter-options").json() == {
        "departments": [{"id": str(civil.id), "name": "Civil"}],
        "designations": [{"id": str(mason.id), "name": "Mason"}],
        "projects": [{"id": str(project.id), "name": project.name}],
    }


def test_range_of_366_days_is_accepted(supervisor):
    assert len(get_report(supervisor, to=MONDAY + timedelta(days=365))["dateTotals"]) == 366


@pytest.mark.parametrize("path", ["", "/export"])
@pytest.mark.parametrize(
    ("query", "expected_fields"),
    [
        ({"to": MONDAY + timedelta(days=366)}, {"to": ["range_too_long"]}),
        ({"to": MONDAY - timedelta(days=1)}, {"to": ["end_before_start"]}),
        ({"ordering": "user__password"}, {"ordering": ["invalid_choice"]}),
        ({"project_id": "bridge"}, {"projectId": ["invalid"]}),
        ({"search": "x" * 101}, {"search": ["max_length"]}),
    ],
)
def test_invalid_query_names_its_field(supervisor, path, query, expected_fields):
    response = request_report(supervisor, path, **query)

    assert (response.status_code, response.json()["fields"]) == (400, expected_fields)
