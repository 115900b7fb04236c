from datetime import timedelta

import pytest
from django.db import IntegrityError

from crewmark.attendance.models import LeaveRequest
from tests.approvals.support import (
    approve_request,
    file_leave,
    get_request,
    list_result_ids,
    post_json,
    post_leave,
    reject_request,
)
from tests.support import FRIDAY, MONDAY, THURSDAY, TUESDAY, WEDNESDAY, get_day, get_error


def test_leave_is_stored_as_pending(employee):
    leave = file_leave(employee, type="sick", start=TUESDAY, end=THURSDAY)

    expected_fields = {
        "userId": str(employee.id),
        "type": "sick",
        "start": "2027-03-02",
        "end": "2027-03-04",
        "halfDay": False,
        "reason": "Wedding",
        "status": "pending",
        "decidedBy": None,
        "decidedAt": None,
        "comment": None,
        "dayCount": 3,
    }
    assert leave.items() >= expected_fields.items()
    assert get_request(employee, leave) == leave


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"end": MONDAY}, {"end": ["end_before_start"]}),
        ({"end": TUESDAY + timedelta(days=366)}, {"end": ["range_too_long"]}),
        ({"end": WEDNESDAY, "half_day": True}, {"halfDay": ["multiple_dates"]}),
        ({"reason": "x" * 501}, {"reason": ["max_length"]}),
        ({"type": "sabbatical"}, {"type": ["invalid_choice"]}),
    ],
)
def test_invalid_leave_is_refused_and_not_stored(employee, overrides, expected_fields):
    response = post_leave(employee, **overrides)

    assert get_error(response) == (400, "validation_error")
    assert response.json()["fields"] == expected_fields
    assert not LeaveRequest.objects.exists()


def test_leave_can_span_366_days(employee):
    assert post_leave(employee, end=TUESDAY + timedelta(days=365)).status_code == 201


def test_leave_can_be_in_the_past(employee, set_clock):
    set_clock("09:00", FRIDAY)

    assert post_leave(employee, start=TUESDAY, end=TUESDAY).status_code == 201


def test_leave_that_shares_a_date_with_approved_leave_is_refused(employee, supervisor):
    approve_request(supervisor, file_leave(employee, start=TUESDAY, end=WEDNESDAY))

    response = post_leave(employee, start=WEDNESDAY, end=FRIDAY)

    assert get_error(response) == (422, "leave_overlap")


def test_leave_can_follow_approved_leave(employee, supervisor):
    approve_request(supervisor, file_leave(employee, start=TUESDAY, end=WEDNESDAY))

    assert post_leave(employee, start=THURSDAY, end=FRIDAY).status_code == 201


def test_rejected_leave_can_be_filed_again(employee, supervisor):
    reject_request(supervisor, file_leave(employee))

    assert post_leave(employee).status_code == 201


def test_only_one_of_two_overlapping_pending_leaves_can_be_approved(employee, supervisor):
    first, second = file_leave(employee), file_leave(employee, end=FRIDAY)
    approve_request(supervisor, first)

    response = approve_request(supervisor, second)

    assert get_error(response) == (422, "leave_overlap")
    assert get_request(employee, second)["status"] == "pending"


def test_database_refuses_overlapping_approved_leave(employee):
    file_leave(employee)
    file_leave(employee)

    with pytest.raises(IntegrityError, match="leave_approved_no_overlap"):
        LeaveRequest.objects.update(status="approved")


def test_approved_leave_marks_its_day(employee, supervisor):
    approve_request(supervisor, file_leave(employee))

    assert get_day(employee, TUESDAY)["status"] == "on_leave"


def test_list_is_newest_first_and_filters_by_status(employee, supervisor, set_clock):
    older = file_leave(employee)
    set_clock("09:00")
    newer = file_leave(employee, start=FRIDAY, end=FRIDAY)
    approve_request(supervisor, older)

    assert list_result_ids(employee, "/leave-requests") == [newer["id"], older["id"]]
    assert list_result_ids(employee, "/leave-requests", status="approved") == [older["id"]]


def test_supervisor_lists_a_members_leave_only_on_request(employee, supervisor):
    leave = file_leave(employee)

    assert list_result_ids(supervisor, "/leave-requests") == []
    assert list_result_ids(supervisor, "/leave-requests", user_id=employee.id) == [leave["id"]]


def test_null_optional_fields_take_their_defaults(employee):
    nulls = dict.fromkeys(["id", "user_id", "half_day", "reason"])

    response = post_json(
        employee, "/leave-requests", type="sick", start=MONDAY, end=MONDAY, **nulls
    )

    leave = response.json()
    assert response.status_code == 201
    assert (leave["userId"], leave["halfDay"], leave["reason"]) == (str(employee.id), False, "")
