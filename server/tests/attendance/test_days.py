import pytest

from crewmark.accounts.models import Assignment
from crewmark.attendance.services.days import recompute_days
from tests.factories import ProjectFactory, UserFactory, build_windows
from tests.support import (
    MONDAY,
    SATURDAY,
    TUESDAY,
    WEDNESDAY,
    build_local_time,
    create_punch,
    get_day,
    post_punch,
    update_record,
)


def test_open_pair_has_start_time_and_no_minutes(employee, set_clock):
    create_punch(employee, "in", "08:00:45")
    set_clock("12:00")

    day = get_day(employee)
    assert (day["status"], day["punchState"], day["workedMinutes"]) == ("present", "checked_in", 0)
    assert day["openPairStartedAt"] == "2027-03-01T02:30:00Z"


def test_first_in_and_last_out_come_from_pairs(employee):
    create_punch(employee, "in", "07:00")
    create_punch(employee, "in", "08:00")
    create_punch(employee, "out", "12:30")
    create_punch(employee, "out", "17:00")

    day = get_day(employee)
    assert (day["firstIn"], day["lastOut"]) == ("2027-03-01T02:30:00Z", "2027-03-01T07:00:00Z")
    assert day["workedMinutes"] == 270


def test_punch_state_is_separate_from_status(employee):
    create_punch(employee, "in", "08:11")
    create_punch(employee, "out", "17:00")

    day = get_day(employee)
    assert (day["status"], day["punchState"]) == ("late", "checked_out")


@pytest.mark.parametrize(("clock_time", "is_missed_out"), [("00:00:59", False), ("00:01", True)])
def test_open_pair_becomes_missed_out_at_day_end_without_any_job(
    employee, set_clock, clock_time, is_missed_out
):
    create_punch(employee, "in", "08:00")
    set_clock(clock_time, TUESDAY)

    day = get_day(employee)
    assert day["hasMissedOut"] == is_missed_out
    assert (day["openPairStartedAt"] is None) == is_missed_out


def test_queued_out_that_arrives_after_day_end_closes_its_pair(employee, set_clock):
    create_punch(employee, "in", "08:00")
    set_clock("08:00", WEDNESDAY)

    post_punch(employee, type="out", at=build_local_time("17:00"), offline_queued=True)

    day = get_day(employee)
    assert (day["workedMinutes"], day["hasMissedOut"]) == (540, False)


def test_confirmed_in_makes_open_pair_a_missed_out_at_once(employee, set_clock):
    create_punch(employee, "in", "08:00")
    set_clock("13:00")

    post_punch(employee, confirm_missed_out=True)

    day = get_day(employee)
    assert [pair["state"] for pair in day["pairs"]] == ["missed_out", "open"]
    assert day["hasMissedOut"]


def test_minutes_go_to_project_of_the_in(employee, project, site):
    other_project = ProjectFactory(company=employee.company, sites=[site])
    Assignment.objects.create(user=employee, project=other_project, start_date=MONDAY)

    create_punch(employee, "in", "08:00", project_id=project.id)
    create_punch(employee, "out", "09:00", project_id=other_project.id)

    assert employee.days.get().minutes_by_project_id == {str(project.id): 60}


def test_out_that_arrived_first_moves_to_work_date_of_its_in(any_time_worker):
    create_punch(any_time_worker, "out", "02:00", TUESDAY)

    create_punch(any_time_worker, "in", "22:00")

    assert any_time_worker.punches.get(type="out").work_date == MONDAY
    assert get_day(any_time_worker, MONDAY)["flaggedPunchCount"] == 1
    assert get_day(any_time_worker, TUESDAY)["flaggedPunchCount"] == 0


def test_out_two_dates_after_its_in_leaves_no_review_mark_on_that_date(company, project):
    windows = build_windows("00:00", "00:00")
    user = UserFactory(company=company, project=project, role__policy__windows=windows)
    create_punch(user, "out", "00:00", WEDNESDAY)

    create_punch(user, "in", "23:50", MONDAY)

    assert get_day(user, TUESDAY)["workedMinutes"] == 24 * 60 + 10
    assert get_day(user, WEDNESDAY)["flaggedPunchCount"] == 0


def test_refused_out_after_night_shift_belongs_to_its_work_date(night_worker):
    create_punch(night_worker, "in", "22:00")

    punch = create_punch(night_worker, "out", "07:30", TUESDAY)

    assert (punch.reason, punch.work_date) == ("outside_window", MONDAY)


def test_duplicate_in_starts_the_pair_once_earlier_in_is_rejected(employee):
    first_in = create_punch(employee, "in", "08:00")
    create_punch(employee, "in", "09:00", offline_queued=True)
    create_punch(employee, "out", "17:00")

    update_record(first_in, outcome="rejected", reason="rejected_on_review")
    recompute_days(user=employee, start_date=MONDAY, end_date=MONDAY)

    assert get_day(employee)["workedMinutes"] == 8 * 60


def test_policy_without_windows_takes_working_days_from_its_weekdays(any_time_worker):
    update_record(any_time_worker.role.policy, working_weekdays=[6])

    assert not get_day(any_time_worker, MONDAY)["isWorkingDay"]
    assert get_day(any_time_worker, SATURDAY)["isWorkingDay"]
