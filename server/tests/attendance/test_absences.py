from functools import partial
from unittest.mock import patch

import pytest
from django.core.management import call_command

from crewmark.attendance.models import DaySummary
from crewmark.attendance.services.absences import record_absences
from crewmark.companies.models import Company, Holiday
from crewmark.profiles.services import disable_user
from tests.attendance.support import create_approved_leave
from tests.factories import UserFactory
from tests.support import (
    MONDAY,
    SATURDAY,
    SUNDAY,
    TUESDAY,
    WEDNESDAY,
    build_local_time,
    count_queries,
    create_client,
    create_punch,
    get_day,
    post_punch,
    run_concurrently,
    update_record,
)


@pytest.fixture(params=["scheduler_down", "scheduler_running"])
def get_status(request):
    """Read a status from the API with no job run, or from the row that the job stores."""

    def get_derived_status(user, work_date=MONDAY):
        return get_day(user, work_date)["status"]

    def get_recorded_status(user, work_date=MONDAY):
        record_absences(user.company)
        return user.days.filter(date=work_date).values_list("status", flat=True).first()

    return get_derived_status if request.param == "scheduler_down" else get_recorded_status


@pytest.mark.parametrize(("clock_time", "expected"), [("08:10:59", None), ("08:11", "absent")])
def test_absence_is_due_after_late_after(employee, set_clock, get_status, clock_time, expected):
    set_clock(clock_time)

    assert get_status(employee) == expected


def test_absence_is_due_after_window_start_without_late_after(employee, set_clock, get_status):
    update_record(employee.role.policy, late_after=None)
    set_clock("08:01")

    assert get_status(employee) == "absent"


def test_day_off_and_holiday_have_no_absence(employee, set_clock, get_status):
    Holiday.objects.create(company=employee.company, date=MONDAY, name="Holi")
    set_clock("12:00", SUNDAY)

    assert (get_status(employee, MONDAY), get_status(employee, SATURDAY)) == (None, None)


def test_policy_without_windows_has_no_absence(any_time_worker, set_clock, get_status):
    set_clock("12:00", TUESDAY)

    assert get_status(any_time_worker) is None


def test_absences_end_with_assignment(employee, set_clock, get_status):
    employee.assignments.update(end_date=MONDAY)
    set_clock("12:00", TUESDAY)

    assert (get_status(employee, MONDAY), get_status(employee, TUESDAY)) == ("absent", None)


def test_absences_start_after_account_is_created(employee, set_clock, get_status):
    update_record(employee, created_at=build_local_time("11:00"))
    set_clock("12:00", TUESDAY)

    assert (get_status(employee, MONDAY), get_status(employee, TUESDAY)) == (None, "absent")


def test_day_recorded_before_absence_was_due_becomes_absent(employee, set_clock, get_status):
    create_punch(employee, "out", "08:00")
    set_clock("12:00")

    assert get_status(employee) == "absent"


def test_absences_end_when_user_is_disabled(employee, supervisor, set_clock):
    set_clock("12:00")
    disable_user(user=employee, actor=supervisor)
    set_clock("12:00", WEDNESDAY)

    record_absences(employee.company)

    assert list(employee.days.values_list("date", "status")) == [(MONDAY, "absent")]


def test_days_are_the_same_before_and_after_scheduler_catches_up(employee, set_clock):
    create_punch(employee, "in", "08:00", TUESDAY)
    set_clock("12:00", SUNDAY)
    get_week = partial(
        create_client(employee).get, "/api/v1/me/days", {"from": MONDAY, "to": SUNDAY}
    )
    days_before = get_week().json()

    call_command("run_scheduled_jobs")

    assert get_week().json() == days_before
    assert employee.days.filter(status="absent").count() == 4


def test_queued_punch_replaces_recorded_absence(employee, set_clock):
    set_clock("12:00", WEDNESDAY)
    record_absences(employee.company)

    post_punch(employee, at=build_local_time("08:00"), offline_queued=True)

    assert get_day(employee)["status"] == "present"


def test_leave_approved_afterwards_replaces_recorded_absence(employee, set_clock):
    set_clock("12:00", WEDNESDAY)
    record_absences(employee.company)

    create_approved_leave(employee)

    assert get_day(employee)["status"] == "on_leave"


def test_job_publishes_event_only_when_it_stores_an_absence(employee, set_clock):
    with patch("crewmark.attendance.services.absences.publish_company_refetch") as publish_event:
        for clock_time in ("08:10", "08:11", "08:12"):
            set_clock(clock_time)
            record_absences(employee.company)

    publish_event.assert_called_once()


def test_query_count_does_not_grow_with_users(employee, company, project, set_clock):
    set_clock("09:00")
    initial_query_count = count_queries(partial(record_absences, company))
    UserFactory.create_batch(30, company=company, project=project, role=employee.role)
    set_clock("09:01")

    assert count_queries(partial(record_absences, company)) == initial_query_count
    assert DaySummary.objects.filter(status="absent").count() == 33


@pytest.mark.django_db(transaction=True)
def test_simultaneous_jobs_do_not_overwrite_a_punch(employee, set_clock):
    set_clock("09:00")
    jobs = [partial(record_absences, Company.objects.get()) for _ in range(3)]

    run_concurrently([*jobs, partial(post_punch, employee)])

    assert employee.days.get().status == "late"
    assert DaySummary.objects.filter(status="absent").count() == 2
