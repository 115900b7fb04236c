import pytest

from tests.approvals.support import (
    approve_request,
    file_overtime,
    get_json,
    post_overtime,
    reject_request,
)
from tests.support import TUESDAY, create_punch, get_day, get_error


def test_approved_overtime_is_separate_from_worked_minutes(employee, supervisor):
    create_punch(employee, "in", "08:00")
    create_punch(employee, "out", "17:00")

    approve_request(supervisor, file_overtime(employee, hours=1.5))

    day = get_day(employee)
    assert (day["workedMinutes"], day["overtimeMinutes"]) == (9 * 60, 90)


@pytest.mark.parametrize(
    ("hours", "expected_code"),
    [(0, "min_value"), (16.01, "max_value"), (None, "required"), ("NaN", "invalid")],
)
def test_hours_outside_the_range_are_refused(employee, hours, expected_code):
    assert post_overtime(employee, hours=hours).json()["fields"] == {"hours": [expected_code]}


def test_sixteen_hours_are_accepted(employee):
    assert file_overtime(employee, hours=16)["requestedMinutes"] == 16 * 60


def test_future_date_is_refused(employee):
    assert get_error(post_overtime(employee, date=TUESDAY)) == (422, "future_date")


def test_today_is_the_companys_date(employee, set_clock):
    set_clock("00:30", TUESDAY)

    assert post_overtime(employee, date=TUESDAY).status_code == 201


def test_date_with_a_pending_claim_is_refused(employee):
    file_overtime(employee)

    assert get_error(post_overtime(employee)) == (422, "duplicate_request")


@pytest.mark.parametrize(
    ("decide", "expected_result"),
    [(approve_request, (422, "duplicate_request")), (reject_request, (201, None))],
)
def test_date_is_claimable_again_only_after_rejection(
    employee, supervisor, decide, expected_result
):
    decide(supervisor, file_overtime(employee))

    assert get_error(post_overtime(employee)) == expected_result


def test_fields_of_a_correction_are_ignored(employee):
    claim = file_overtime(employee, in_at="08:00", out_at="17:00")

    assert (claim["inAt"], claim["outAt"], claim["hours"]) == (None, None, 1.5)


def test_notification_gives_the_claim_in_minutes(employee, supervisor):
    file_overtime(employee, hours=1.5)

    [notification] = get_json(supervisor, "/notifications")["results"]
    assert notification["messageParams"]["overtimeMinutes"] == 90
