from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import closing, contextmanager

import pytest
from django.db import connection, transaction

from crewmark.attendance.services.absences import record_absences
from crewmark.attendance.services.days import refresh_holiday_date
from crewmark.companies.models import Holiday
from tests.attendance.support import create_approved_leave
from tests.support import MONDAY, WEDNESDAY, create_punch, get_day, post_punch

LOCK_WAIT_SECONDS = 0.5


@transaction.atomic
def add_holiday(company):
    Holiday.objects.create(company=company, date=MONDAY, name="Holi")
    refresh_holiday_date(company, MONDAY)


def remove_holiday(company):
    Holiday.objects.get(company=company).delete()
    refresh_holiday_date(company, MONDAY)


@contextmanager
def add_holiday_concurrently(company):
    """Add a holiday from another connection, just before the block first inserts a day summary."""
    futures = []

    def add_holiday_on_own_connection():
        with closing(connection):
            add_holiday(company)

    def intercept_query(execute, sql, *args):
        if sql.startswith('INSERT INTO "attendance_daysummary"') and not futures:
            futures.append(executor.submit(add_holiday_on_own_connection))
            wait(futures, timeout=LOCK_WAIT_SECONDS)
        return execute(sql, *args)

    with ThreadPoolExecutor() as executor, connection.execute_wrapper(intercept_query):
        yield
    futures[0].result()


def test_holiday_added_late_clears_absence_until_it_is_removed(employee, company, set_clock):
    set_clock("12:00", WEDNESDAY)
    record_absences(company)

    add_holiday(company)
    assert get_day(employee)["status"] is None

    remove_holiday(company)
    assert get_day(employee)["status"] == "absent"


def test_holiday_added_late_clears_late_status_and_keeps_minutes(employee, company):
    create_punch(employee, "in", "09:00")
    create_punch(employee, "out", "17:00")

    add_holiday(company)

    day = get_day(employee)
    assert (day["status"], day["workedMinutes"], day["holidayName"]) == ("checked_out", 480, "Holi")


def test_holiday_added_late_uses_no_leave(employee, company):
    create_approved_leave(employee)

    add_holiday(company)

    assert get_day(employee)["leaveDayCount"] == 0


def test_removing_past_holiday_records_its_absences(employee, company, set_clock):
    add_holiday(company)
    set_clock("12:00", WEDNESDAY)
    record_absences(company)

    remove_holiday(company)

    assert get_day(employee)["status"] == "absent"


@pytest.mark.django_db(transaction=True)
def test_holiday_added_during_punch_clears_late_status(employee, company, set_clock):
    set_clock("09:00")

    with add_holiday_concurrently(company):
        post_punch(employee)

    assert get_day(employee)["status"] == "present"


@pytest.mark.django_db(transaction=True)
def test_holiday_added_during_absence_job_clears_absence(employee, company, set_clock):
    set_clock("09:00")

    with add_holiday_concurrently(company):
        record_absences(company)

    assert get_day(employee)["status"] is None
