from datetime import time

import pytest

from crewmark.attendance.services.absences import record_absences
from crewmark.attendance.services.days import (
    recompute_days,
    refresh_future_days,
)
from tests.attendance.support import create_approved_leave
from tests.factories import RoleFactory, build_windows
from tests.support import (
    MONDAY,
    SATURDAY,
    SUNDAY,
    TUESDAY,
    build_local_time,
    create_punch,
    get_day,
    post_punch,
    update_record,
)

EDITS = {
    "windows": lambda user, site: update_record(user.role.policy, windows=[]),
    "late_after": lambda user, site: update_record(user.role.policy, late_after=time(10)),
    "role": lambda user, site: update_record(
        user, role=RoleFactory(company=user.company, policy__late_after=None)
    ),
    "site": lambda user, site: update_record(site, lat=0, active=False),
    "status": lambda user, site: update_record(user, status="disabled"),
    "timezone": lambda user, site: update_record(user.company, timezone="America/New_York"),
    "assignments": lambda user, site: user.assignments.all().delete(),
}


@pytest.mark.parametrize("apply_edit", EDITS.values(), ids=EDITS)
def test_edit_changes_no_recorded_day(employee, site, set_clock, apply_edit):
    create_punch(employee, "in", "09:00")
    create_punch(employee, "out", "17:00")
    set_clock("12:00", TUESDAY)
    record_absences(employee.company)
    recorded_days = list(employee.days.order_by("date").values())

    apply_edit(employee, site)
    refresh_future_days(employee.company)
    recompute_days(user=employee, start_date=MONDAY, end_date=TUESDAY)

    assert [day["status"] for day in recorded_days] == ["late", "absent"]
    assert list(employee.days.order_by("date").values()) == recorded_days


def test_open_pair_closes_under_schedule_with_which_it_began(employee):
    create_punch(employee, "in", "08:00")
    update_record(employee.role.policy, windows=build_windows("06:00", "14:00"))

    create_punch(employee, "out", "17:00")

    assert get_day(employee)["workedMinutes"] == 540


def test_pair_begun_without_windows_closes_after_policy_gains_windows(any_time_worker):
    create_punch(any_time_worker, "in", "20:00")
    update_record(any_time_worker.role.policy, windows=build_windows("08:00", "17:00"))

    create_punch(any_time_worker, "out", "04:00", TUESDAY)

    assert get_day(any_time_worker)["workedMinutes"] == 8 * 60


def test_queued_punch_is_checked_against_recorded_schedule(employee, set_clock):
    set_clock("12:00", TUESDAY)
    record_absences(employee.company)
    update_record(employee.role.policy, windows=build_windows("14:00", "22:00"))

    response = post_punch(employee, at=build_local_time("08:00"), offline_queued=True)

    assert response.status_code == 201


def test_new_working_weekday_creates_no_past_absence(employee, set_clock):
    set_clock("12:00", SUNDAY)
    record_absences(employee.company)
    update_record(employee.role.policy, windows=build_windows("08:00", "17:00", weekdays=[6]))
    set_clock("12:01", SUNDAY)

    record_absences(employee.company)

    assert get_day(employee, SATURDAY)["status"] is None


def test_future_leave_follows_edited_policy(employee):
    create_approved_leave(employee, SATURDAY, SATURDAY)
    update_record(employee.role.policy, windows=build_windows("08:00", "17:00", weekdays=[6]))

    refresh_future_days(employee.company)

    assert get_day(employee, SATURDAY)["leaveDayCount"] == 1
