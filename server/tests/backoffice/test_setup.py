import pytest

from crewmark.approvals.services.decisions import decide_request
from crewmark.approvals.services.submission import submit_leave
from crewmark.companies.models import Department, Holiday, PunchPolicy, Role
from tests.backoffice.support import (
    build_record_url,
    build_url,
    delete_record,
    get_form_errors,
    submit_form,
)
from tests.factories import ProjectFactory
from tests.support import FRIDAY, MONDAY, TUESDAY, WEDNESDAY

SUNDAY_NIGHT = {"windows_weekday": [0], "windows_start": ["22:00"], "windows_end": ["06:00"]}


@pytest.fixture
def policy(employee):
    return employee.role.policy


def list_statuses(user):
    return list(user.days.order_by("date").values_list("status", flat=True))


def test_window_editor_saves_windows(browser):
    submit_form(browser, build_url(PunchPolicy, "add"), name="Nights", **SUNDAY_NIGHT)

    policy = PunchPolicy.objects.get(name="Nights")
    assert policy.windows == [{"weekday": 0, "start": "22:00", "end": "06:00"}]


def test_window_editor_removes_every_window(browser, policy):
    submit_form(browser, build_record_url(policy), windows_weekday=[])

    policy.refresh_from_db()
    assert policy.windows == []


@pytest.mark.parametrize(
    ("changes", "field_name"),
    [({**SUNDAY_NIGHT, "windows_end": [""]}, "windows"), ({"grace_minutes": 61}, "grace_minutes")],
)
def test_invalid_policy_is_refused(browser, policy, changes, field_name):
    response = submit_form(browser, build_record_url(policy), **changes)

    assert list(get_form_errors(response)) == [field_name]


@pytest.mark.parametrize(
    "changes", [{"radius_m": 49}, {"radius_m": 2001}, {"lat": 91}, {"lng": -181}, {"lat": "nan"}]
)
def test_site_out_of_range_is_refused(browser, site, changes):
    response = submit_form(browser, build_record_url(site), **changes)

    assert list(get_form_errors(response)) == list(changes)


def test_assignment_ending_before_start_is_refused(browser, employee):
    url = build_record_url(employee.assignments.get())

    errors = get_form_errors(submit_form(browser, url, end_date="2025-01-01"))

    assert errors == {"__all__": ["An assignment cannot end before it starts."]}


def test_assignment_keeps_its_project(browser, company, employee, project):
    url = build_record_url(employee.assignments.get())

    submit_form(browser, url, project=ProjectFactory(company=company).id, end_date=FRIDAY)

    assert employee.assignments.values_list("project", "end_date").get() == (project.id, FRIDAY)


def test_duplicate_name_is_form_error(browser, company):
    Department.objects.create(company=company, name="Civil")

    response = submit_form(browser, build_url(Department, "add"), name="CIVIL")

    assert get_form_errors(response) == {"name": ["This name is already in use."]}


def test_duplicate_holiday_date_is_form_error(browser, company):
    Holiday.objects.create(company=company, name="Holi", date=MONDAY)

    response = submit_form(browser, build_url(Holiday, "add"), name="Other", date=MONDAY)

    assert get_form_errors(response) == {"date": ["This date is already a holiday."]}


def test_role_is_added_with_leave_allowance(browser, policy):
    fields = {"name": "Worker", "policy": policy.id, "punch_method": "gps"}
    inline = {"TOTAL_FORMS": 1, "0-leave_type": "annual", "0-days_per_year": 18}
    fields |= {f"leave_allowances-{name}": value for name, value in inline.items()}

    submit_form(browser, build_url(Role, "add"), **fields)

    assert Role.objects.get(name="Worker").leave_allowances.get().days_per_year == 18


def test_duplicate_leave_allowance_is_form_error(browser, employee):
    inline = {"leave_allowances-TOTAL_FORMS": 2}
    for index in range(2):
        inline[f"leave_allowances-{index}-leave_type"] = "sick"
        inline[f"leave_allowances-{index}-days_per_year"] = 5

    response = submit_form(browser, build_record_url(employee.role), **inline)

    assert "duplicate" in response.text


def test_policy_change_keeps_absences_that_were_due(browser, employee, policy, set_clock):
    set_clock("07:00", WEDNESDAY)

    submit_form(browser, build_record_url(policy), **SUNDAY_NIGHT)

    assert list_statuses(employee) == ["absent", "absent"]


def test_policy_change_applies_to_future_leave(browser, employee, supervisor, policy):
    leave, _ = submit_leave(actor=employee, user=employee, type="annual", start=FRIDAY, end=FRIDAY)
    decide_request(actor=supervisor, request_id=leave.id, decision="approved")

    submit_form(browser, build_record_url(policy), **SUNDAY_NIGHT)

    assert employee.days.get(date=FRIDAY).leave_day_count == 0


def test_absences_follow_holiday_as_it_is_added_moved_and_deleted(browser, employee, set_clock):
    set_clock("07:00", WEDNESDAY)

    submit_form(browser, build_url(Holiday, "add"), name="Holi", date=MONDAY)
    assert list_statuses(employee) == [None, "absent"]

    submit_form(browser, build_record_url(Holiday.objects.get()), date=TUESDAY)
    assert list_statuses(employee) == ["absent", None]

    delete_record(browser, Holiday.objects.get())
    assert list_statuses(employee) == ["absent", "absent"]
