import pytest

from crewmark.attendance.models import LeaveRequest
from crewmark.companies.models import Holiday
from tests.attendance.support import (
    correct_monday,
    create_approved_leave,
    create_approved_overtime,
)
from tests.support import FRIDAY, MONDAY, SATURDAY, THURSDAY, TUESDAY, create_punch, get_day


@pytest.mark.parametrize(
    ("work_date", "expected"),
    [(THURSDAY, ("on_leave", 1)), (FRIDAY, (None, 0)), (SATURDAY, (None, 0))],
)
def test_leave_counts_on_working_days_only(employee, work_date, expected):
    Holiday.objects.create(company=employee.company, date=FRIDAY, name="Holi")

    create_approved_leave(employee, THURSDAY, SATURDAY)

    day = get_day(employee, work_date)
    assert (day["status"], day["leaveDayCount"]) == expected


def test_half_day_leave_counts_half_and_prevents_late_status(employee):
    create_approved_leave(employee, half_day=True)

    create_punch(employee, "in", "12:00")
    create_punch(employee, "out", "17:00")

    day = get_day(employee)
    assert (day["status"], day["leaveDayCount"]) == ("checked_out", 0.5)


@pytest.mark.parametrize(("out_time", "expected_day_count"), [("11:59", 1), ("12:00", 0)])
def test_four_worked_hours_use_no_full_day_leave(employee, out_time, expected_day_count):
    create_approved_leave(employee)

    create_punch(employee, "in", "08:00")
    create_punch(employee, "out", out_time)

    assert get_day(employee)["leaveDayCount"] == expected_day_count


def test_pending_leave_does_not_affect_the_day(employee, company):
    LeaveRequest.objects.create(
        company=company, user=employee, filed_by=employee, type="sick", start=MONDAY, end=MONDAY
    )

    create_punch(employee, "in", "09:00")

    day = get_day(employee)
    assert (day["status"], day["leaveDayCount"]) == ("late", 0)


def test_overtime_is_not_added_to_worked_minutes(employee):
    create_punch(employee, "in", "08:00")
    create_punch(employee, "out", "17:00")

    create_approved_overtime(employee, "1.5")

    day = get_day(employee)
    assert (day["workedMinutes"], day["overtimeMinutes"]) == (540, 90)


def test_correction_replaces_missed_out_and_leaves_punches_untouched(employee, set_clock):
    create_punch(employee, "in", "08:30")
    stored_punches = list(employee.punches.values())
    set_clock("09:00", TUESDAY)

    correct_monday(employee, "08:00", "17:00")

    day = get_day(employee)
    assert (day["workedMinutes"], day["hasMissedOut"]) == (540, False)
    assert list(employee.punches.values()) == stored_punches


def test_punches_that_arrive_after_their_correction_are_not_counted_twice(employee):
    correct_monday(employee, "08:00", "17:00")

    create_punch(employee, "in", "08:05", offline_queued=True)
    create_punch(employee, "out", "17:05", offline_queued=True)

    assert get_day(employee)["workedMinutes"] == 540


def test_unconfirmed_in_after_corrected_pair_is_not_a_duplicate(employee):
    create_punch(employee, "in", "08:00")
    create_punch(employee, "in", "13:00", offline_queued=True)
    create_punch(employee, "out", "17:00")

    correct_monday(employee, "08:00", "12:00")

    assert [pair["minutes"] for pair in get_day(employee)["pairs"]] == [240, 240]
