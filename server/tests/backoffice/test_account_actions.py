import pytest

from crewmark.accounts.models import User
from crewmark.backoffice.passwords import set_generated_password
from tests.backoffice.support import (
    PASSWORD,
    build_record_url,
    build_url,
    get_user,
    parse_csv,
)
from tests.factories import UserFactory
from tests.support import (
    MONDAY,
    THURSDAY,
    TUESDAY,
    create_client,
    get_day,
)


@pytest.mark.parametrize("view_name", ["issue_password", "disable_account"])
def test_account_action_revokes_tokens_only_on_post(browser, employee, view_name):
    api_client = create_client(employee)

    browser.get(build_record_url(employee, view_name))
    assert api_client.get("/api/v1/me").status_code == 200

    browser.post(build_record_url(employee, view_name))
    assert api_client.get("/api/v1/me").status_code == 401


def test_password_reset_accepts_typed_password(browser, employee):
    browser.post(build_record_url(employee, "issue_password"), {"new_password": PASSWORD})

    employee.refresh_from_db()
    assert employee.check_password(PASSWORD)


def test_disabling_supervisor_promotes_successor(browser, company, manager, supervisor, employee):
    deputy = UserFactory(company=company, role=supervisor.role, supervisor=supervisor)

    browser.post(build_record_url(supervisor, "disable_account"), {"successor": deputy.id})

    assert get_user(company, employee.username).supervisor == deputy
    assert get_user(company, deputy.username).supervisor == manager


def test_enabled_user_has_no_absences_for_disabled_period(browser, employee, set_clock):
    browser.post(build_record_url(employee, "disable_account"))
    set_clock("07:00", THURSDAY)

    browser.post(build_record_url(employee, "enable_account"))

    employee.refresh_from_db()
    assert employee.is_active
    assert get_day(employee, TUESDAY)["status"] is None


def test_user_enabled_after_late_after_is_absent_only_from_next_day(browser, employee, set_clock):
    browser.post(build_record_url(employee, "disable_account"))
    set_clock("14:00")

    browser.post(build_record_url(employee, "enable_account"))

    employee.refresh_from_db()
    set_clock("14:00", TUESDAY)
    assert [get_day(employee, day)["status"] for day in (MONDAY, TUESDAY)] == [None, "absent"]


def test_reissuing_replaces_only_unused_passwords(browser, company, employee, supervisor):
    set_generated_password(employee).user.save()
    selection = {"action": "reissue_passwords", "_selected_action": [employee.id, supervisor.id]}

    response = browser.post(build_url(User), {**selection, "confirm": ""})

    [row] = parse_csv(response.context["passwords_csv"])
    assert get_user(company, employee.username).check_password(row["password"])
