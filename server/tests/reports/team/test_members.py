from datetime import timedelta

import pytest

from tests.faces.support import store_template
from tests.factories import UserFactory
from tests.support import MONDAY, TUESDAY, create_client, create_punch


def list_direct_reports(supervisor):
    return create_client(supervisor).get("/api/v1/team/direct-reports").json()


def test_direct_reports_omit_indirect_and_disabled_users(manager, supervisor, employee):
    UserFactory(company=manager.company, supervisor=manager, status="disabled")

    assert [report["id"] for report in list_direct_reports(manager)] == [str(supervisor.id)]


def test_direct_reports_without_a_device_come_first(supervisor, employee):
    UserFactory(
        company=supervisor.company, supervisor=supervisor, display_name="Zoe", has_device=False
    )

    names = [report["displayName"] for report in list_direct_reports(supervisor)]

    assert names == ["Zoe", employee.display_name]


def test_direct_report_has_what_an_offline_proxy_punch_needs(supervisor, employee, site):
    store_template(employee, distance=0)

    (report,) = list_direct_reports(supervisor)

    assert report["role"]["punchMethod"] == "gps"
    assert report["policy"]["windows"] == employee.role.policy.windows
    assert report["assignments"][0]["project"]["sites"][0]["id"] == str(site.id)
    assert report["faceEnrolledAt"] == "2027-03-01T02:30:00Z"


def test_latest_pair_is_the_last_of_the_latest_worked_day(supervisor, employee, set_clock):
    create_punch(employee, "in", "08:00")
    for punch_type, clock_time in [("in", "08:00"), ("out", "12:00"), ("in", "13:30")]:
        create_punch(employee, punch_type, clock_time, TUESDAY)
    set_clock("14:00", TUESDAY)

    pair = list_direct_reports(supervisor)[0]["latestPair"]

    assert (pair["inAt"], pair["state"]) == ("2027-03-02T08:00:00Z", "open")


def test_latest_pair_is_kept_after_weeks_without_a_punch(supervisor, employee, set_clock):
    create_punch(employee, "in", "08:00")
    set_clock("08:00", MONDAY + timedelta(weeks=3))

    assert list_direct_reports(supervisor)[0]["latestPair"]["state"] == "missed_out"


@pytest.mark.parametrize(("viewer_fixture", "expected"), [("supervisor", True), ("manager", False)])
def test_member_is_a_direct_report_only_of_their_own_supervisor(
    request, employee, viewer_fixture, expected
):
    client = create_client(request.getfixturevalue(viewer_fixture))

    assert client.get(f"/api/v1/team/members/{employee.id}").json()["isDirectReport"] is expected


def test_member_today_equals_their_own_view(supervisor, employee):
    create_punch(employee, "in", "08:00")

    member = create_client(supervisor).get(f"/api/v1/team/members/{employee.id}").json()

    assert len(member["today"]["punches"]) == 1
    assert member["today"] == create_client(employee).get("/api/v1/me/today").json()


def test_member_days_cover_the_range(supervisor, employee):
    create_punch(employee, "in", "08:00")
    create_punch(employee, "out", "12:30")

    response = create_client(supervisor).get(
        f"/api/v1/team/members/{employee.id}/days", {"from": "2027-02-28", "to": "2027-03-01"}
    )

    assert [day["workedMinutes"] for day in response.json()] == [0, 270]
