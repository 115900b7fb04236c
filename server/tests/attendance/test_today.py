from datetime import timedelta

import pytest

from tests.approvals.support import post_json
from tests.attendance.support import correct_monday, post_selfie
from tests.support import MONDAY, TUESDAY, create_client, create_punch


def get_today(user):
    return create_client(user).get("/api/v1/me/today").json()


def test_today_is_work_date_of_open_pair(any_time_worker, set_clock):
    create_punch(any_time_worker, "in", "22:00")
    set_clock("03:00", TUESDAY)

    today = get_today(any_time_worker)
    assert (today["date"], today["punchState"]) == ("2027-03-01", "checked_in")


@pytest.mark.parametrize(
    ("clock_time", "expected_date"), [("06:15", "2027-03-01"), ("06:16", "2027-03-02")]
)
def test_today_is_date_of_window_in_progress_else_local_date(
    night_worker, set_clock, clock_time, expected_date
):
    set_clock(clock_time, TUESDAY)

    assert get_today(night_worker)["date"] == expected_date


def test_today_lists_punches_in_time_order_with_refused_ones(employee):
    create_punch(employee, "in", "08:00")
    create_punch(employee, "in", "07:00")

    punches = get_today(employee)["punches"]

    assert [punch["outcome"] for punch in punches] == ["rejected", "accepted"]


def test_today_shows_a_punch_as_its_detail_route_does(employee, supervisor, manager):
    punch_id = post_selfie(employee, actor=supervisor).json()["id"]
    post_json(manager, f"/punches/{punch_id}/review", decision="approved")

    [punch] = get_today(employee)["punches"]

    assert punch["reviewedByName"] == manager.display_name
    assert punch == create_client(employee).get(f"/api/v1/punches/{punch_id}").json()


def test_earlier_missed_out_is_reported_until_corrected(employee, set_clock):
    create_punch(employee, "in", "08:00")
    set_clock("08:00", TUESDAY)
    assert get_today(employee)["earlierMissedOut"]["workDate"] == "2027-03-01"

    correct_monday(employee, "08:00", "17:00")

    assert get_today(employee)["earlierMissedOut"] is None


def test_earlier_missed_out_is_reported_after_weeks_without_a_punch(employee, set_clock):
    create_punch(employee, "in", "08:00")
    set_clock("08:00", MONDAY + timedelta(weeks=3))

    assert get_today(employee)["earlierMissedOut"]["workDate"] == "2027-03-01"
