from datetime import date

import pytest
from django.db import IntegrityError

from crewmark.accounts.models import Assignment
from crewmark.attendance.models import AttendanceRequest
from tests.approvals.support import (
    approve_request,
    cancel_request,
    file_correction,
    post_correction,
    reject_request,
)
from tests.factories import ProjectFactory, UserFactory
from tests.support import TUESDAY, create_punch, get_day, get_error, update_record


@pytest.fixture(autouse=True)
def next_morning(employee, set_clock):
    set_clock("07:00", TUESDAY)


@pytest.fixture
def second_project(employee, company):
    project = ProjectFactory(company=company)
    Assignment.objects.create(user=employee, project=project, start_date=date(2026, 6, 1))
    return project


def test_approved_correction_counts_a_missed_out_and_leaves_punches(employee, supervisor):
    create_punch(employee, "in", "07:56")
    stored_punches = list(employee.punches.values())

    approve_request(supervisor, file_correction(employee, in_at="07:56", out_at="17:10"))

    day = get_day(employee)
    assert (day["workedMinutes"], day["hasMissedOut"]) == (9 * 60 + 14, False)
    assert list(employee.punches.values()) == stored_punches


def test_pending_or_rejected_correction_changes_nothing(employee, supervisor):
    create_punch(employee, "in", "08:00")
    day_before = get_day(employee)

    reject_request(supervisor, file_correction(employee))
    file_correction(employee)

    assert get_day(employee) == day_before


def test_later_approval_replaces_an_earlier_correction(employee, supervisor, set_clock):
    approve_request(supervisor, file_correction(employee, out_at="17:00"))
    set_clock("07:30", TUESDAY)

    approve_request(supervisor, file_correction(employee, out_at="12:00"))

    assert get_day(employee)["workedMinutes"] == 4 * 60


def test_out_time_before_in_time_falls_on_the_next_date(employee):
    assert file_correction(employee, in_at="16:00", out_at="02:00")["requestedMinutes"] == 10 * 60


@pytest.mark.parametrize(
    ("overrides", "expected_fields"),
    [
        ({"in_at": None}, {"inAt": ["required"]}),
        ({"out_at": None}, {"outAt": ["required"]}),
        ({"out_at": "08:00"}, {"outAt": ["equal_times"]}),
        ({"out_at": "25:00"}, {"outAt": ["invalid"]}),
    ],
)
def test_correction_needs_two_different_times(employee, overrides, expected_fields):
    assert post_correction(employee, **overrides).json()["fields"] == expected_fields


@pytest.mark.parametrize(("in_time", "out_time"), [("02:30", "09:00"), ("00:30", "02:30")])
def test_time_skipped_by_dst_is_refused(employee, company, set_clock, in_time, out_time):
    update_record(company, timezone="America/New_York")
    set_clock("12:00", date(2027, 3, 20))

    response = post_correction(employee, date=date(2027, 3, 14), in_at=in_time, out_at=out_time)

    assert get_error(response) == (422, "nonexistent_time")


@pytest.mark.parametrize(
    ("now", "expected_result"), [("16:59", (422, "future_time")), ("17:00", (201, None))]
)
def test_correction_cannot_end_in_the_future(employee, set_clock, now, expected_result):
    set_clock(now)

    assert get_error(post_correction(employee, out_at="17:00")) == expected_result


@pytest.mark.parametrize(
    ("now", "expected_result"), [("17:15", (422, "open_pair_overlap")), ("17:16", (201, None))]
)
def test_open_pair_is_correctable_after_its_window(employee, set_clock, now, expected_result):
    create_punch(employee, "in", "08:00")
    set_clock(now)

    assert get_error(post_correction(employee)) == expected_result


def test_open_pair_is_not_correctable_without_windows(employee, set_clock):
    update_record(employee.role.policy, windows=[])
    create_punch(employee, "in", "08:00")
    set_clock("22:00")

    assert get_error(post_correction(employee)) == (422, "open_pair_overlap")


def test_time_before_an_open_pair_is_correctable(employee, set_clock):
    create_punch(employee, "in", "13:00")
    set_clock("14:00")

    assert post_correction(employee, out_at="13:00").status_code == 201


@pytest.mark.parametrize(
    ("in_time", "expected_result"), [("11:59", (422, "duplicate_request")), ("12:00", (201, None))]
)
def test_pending_corrections_cannot_overlap(employee, in_time, expected_result):
    file_correction(employee, out_at="12:00")

    assert get_error(post_correction(employee, in_at=in_time)) == expected_result


def test_database_refuses_overlapping_pending_corrections(employee):
    cancel_request(employee, file_correction(employee))
    file_correction(employee)

    with pytest.raises(IntegrityError, match="correction_pending_no_overlap"):
        AttendanceRequest.objects.update(status="pending")


def test_project_defaults_to_that_of_the_replaced_pair(employee, second_project):
    site = second_project.sites.get()
    create_punch(employee, "in", "08:00", project_id=second_project.id, site_id=site.id)

    assert file_correction(employee)["projectName"] == second_project.name


def test_project_defaults_to_the_first_assignment(employee, project, second_project):
    assert file_correction(employee)["projectName"] == project.name


def test_default_project_skips_an_assignment_that_had_ended(employee, project, second_project):
    employee.assignments.filter(project=project).update(end_date=date(2026, 5, 31))

    assert file_correction(employee)["projectName"] == second_project.name


def test_chosen_project_receives_the_hours(employee, supervisor, second_project):
    approve_request(supervisor, file_correction(employee, project_id=second_project.id))

    assert get_day(employee)["pairs"][0]["projectName"] == second_project.name


def test_unassigned_project_is_refused(employee, company):
    response = post_correction(employee, project_id=ProjectFactory(company=company).id)

    assert get_error(response) == (422, "not_assigned")


def test_project_of_another_company_is_not_found(employee):
    response = post_correction(employee, project_id=ProjectFactory().id)

    assert get_error(response) == (404, "not_found")


def test_user_without_assignment_cannot_file_a_correction(company):
    assert get_error(post_correction(UserFactory(company=company))) == (422, "not_assigned")
