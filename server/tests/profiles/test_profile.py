from datetime import timedelta

import pytest

from crewmark.companies.models import Holiday
from tests.factories import SiteFactory
from tests.support import FRIDAY, MONDAY, TUESDAY, WEDNESDAY, create_client, update_record


def get_profile(user):
    return create_client(user).get("/api/v1/me").json()


def list_assignments(user):
    return create_client(user).get("/api/v1/me/assignments").json()


def list_days(user, start_date, end_date):
    return create_client(user).get("/api/v1/me/days", {"from": start_date, "to": end_date}).json()


def test_profile_has_what_offline_checks_need(employee):
    Holiday.objects.create(company=employee.company, date=FRIDAY, name="Holi")

    profile = get_profile(employee)

    assert profile["company"]["timezone"] == "Asia/Kolkata"
    assert profile["role"]["punchMethod"] == "gps"
    assert profile["policy"]["lateAfter"] == "08:10"
    assert profile["policy"]["windows"][0] == {"weekday": 1, "start": "08:00", "end": "17:00"}
    assert profile["holidays"] == [{"date": "2027-03-05", "name": "Holi"}]


def test_approver_is_nearest_active_supervisor(employee, supervisor, manager):
    update_record(supervisor, status="disabled")

    assert get_profile(employee)["approver"]["id"] == str(manager.id)


def test_update_changes_given_preferences_only(employee, supervisor):
    expected_user = {**get_profile(employee)["user"], "language": "hi"}

    create_client(employee).patch("/api/v1/me", {"language": "hi", "roleId": supervisor.role_id})

    assert get_profile(employee)["user"] == expected_user


def test_assignments_list_active_sites_only(employee, project, site):
    project.sites.add(SiteFactory(company=employee.company, active=False))

    [assignment] = list_assignments(employee)

    assert (assignment["from"], assignment["to"]) == ("2026-01-01", None)
    assert [item["id"] for item in assignment["project"]["sites"]] == [str(site.id)]


@pytest.mark.parametrize(("local_date", "expected_count"), [(TUESDAY, 1), (WEDNESDAY, 0)])
def test_ended_assignment_is_listed_for_one_more_day(
    employee, set_clock, local_date, expected_count
):
    employee.assignments.update(end_date=MONDAY)
    set_clock("02:00", local_date)

    assert len(list_assignments(employee)) == expected_count


def test_days_has_summary_for_each_of_62_dates(employee):
    assert len(list_days(employee, MONDAY, MONDAY + timedelta(days=61))) == 62


@pytest.mark.parametrize(
    ("start_date", "end_date", "expected_code"),
    [
        (MONDAY, MONDAY + timedelta(days=62), "range_too_long"),
        (TUESDAY, MONDAY, "end_before_start"),
        ("0001-01-01", "0001-01-01", "out_of_range"),
        ("9999-12-31", "9999-12-31", "out_of_range"),
    ],
)
def test_invalid_day_range_is_refused(employee, start_date, end_date, expected_code):
    assert list_days(employee, start_date, end_date)["fields"]["to"] == [expected_code]
