from functools import partial

import pytest

from crewmark.accounts.models import User
from tests.backoffice.support import (
    PASSWORD,
    build_record_url,
    build_url,
    create_browser,
    delete_record,
    get_form_errors,
    get_user,
    submit_form,
)
from tests.factories import UserFactory
from tests.support import (
    MONDAY,
    run_concurrently,
    update_record,
)


@pytest.fixture
def add_user(browser, administrator):
    fields = {"display_name": "Mina Das", "username": "Mina", "role": administrator.role_id}
    return lambda **changes: submit_form(browser, build_url(User, "add"), **fields | changes)


def test_new_user_gets_generated_password_shown_once(add_user, browser, company):
    password = add_user().context["password"]

    user = get_user(company, "mina")
    assert user.check_password(password)
    assert password not in browser.get(build_record_url(user, "history")).text


def test_new_user_keeps_typed_password(add_user, company):
    add_user(new_password=PASSWORD)

    assert get_user(company, "mina").check_password(PASSWORD)


def test_new_user_is_assigned_inline(add_user, company, project):
    inline = {"TOTAL_FORMS": 1, "0-project": project.id, "0-start_date": MONDAY}

    add_user(**{f"assignments-{name}": value for name, value in inline.items()})

    assert get_user(company, "mina").assignments.get().project == project


def test_weak_password_is_refused(add_user):
    assert "new_password" in get_form_errors(add_user(new_password="password"))


def test_duplicate_username_is_form_error(add_user):
    errors = get_form_errors(add_user(username="ADMIN"))

    assert errors == {"username": ["This username is already in use."]}


def test_username_of_other_company_is_allowed(add_user):
    UserFactory(username="mina")

    add_user()

    assert User.objects.filter(username="mina").count() == 2


def test_editing_user_saves_changes(browser, employee, manager):
    submit_form(browser, build_record_url(employee), supervisor=manager.id, has_device=False)

    employee.refresh_from_db()
    assert (employee.supervisor, employee.has_device) == (manager, False)


def test_reporting_cycle_is_refused(browser, manager, supervisor):
    response = submit_form(browser, build_record_url(manager), supervisor=supervisor.id)

    assert "reporting cycle" in get_form_errors(response)["supervisor"][0]


def test_simultaneous_edits_cannot_form_cycle(transactional_db, administrator, manager):
    peer = UserFactory(company=manager.company, role=manager.role)
    edits = [
        partial(
            submit_form, create_browser(administrator), build_record_url(user), supervisor=other.id
        )
        for user, other in [(manager, peer), (peer, manager)]
    ]

    run_concurrently(edits)

    assert User.objects.exclude(supervisor=None).count() == 1


def test_supervisor_needs_supervisor_role(add_user, employee):
    errors = get_form_errors(add_user(supervisor=employee.id))

    assert "needs a supervisor role" in errors["supervisor"][0]


def test_supervisor_must_be_active(add_user, manager):
    update_record(manager, status="disabled")

    assert "is disabled" in get_form_errors(add_user(supervisor=manager.id))["supervisor"][0]


def test_demoting_supervisor_with_reports_is_refused(browser, supervisor, employee):
    response = submit_form(browser, build_record_url(supervisor), role=employee.role_id)

    assert str(employee) in get_form_errors(response)["role"][0]


def test_role_of_supervisor_with_reports_stays_supervisor_role(browser, supervisor, employee):
    response = submit_form(browser, build_record_url(supervisor.role), is_supervisor=False)

    assert "is_supervisor" in get_form_errors(response)


def test_administrator_cannot_remove_own_access(browser, administrator):
    submit_form(browser, build_record_url(administrator), is_administrator=False)
    browser.post(build_record_url(administrator, "disable_account"))
    browser.post(build_record_url(administrator, "issue_password"))
    delete_record(browser, administrator)

    assert browser.get("/admin/").status_code == 200


def test_user_without_history_can_be_deleted(browser, employee):
    delete_record(browser, employee)

    assert not User.objects.filter(id=employee.id).exists()


def test_list_cannot_be_filtered_by_password_hash(browser):
    assert browser.get(build_url(User), {"password__startswith": "a"}).status_code == 400
