import pytest

from crewmark.attendance.models import LeaveRequest
from crewmark.attendance.services.reminders import store_due_reminders
from crewmark.companies.models import Holiday
from crewmark.notifications.models import Notification
from tests.factories import UserFactory, build_windows
from tests.support import (
    MONDAY,
    TUESDAY,
    build_local_time,
    count_queries,
    create_punch,
    run_concurrently,
)

PUNCH_IN = "punch_in_reminder"
PUNCH_OUT = "punch_out_reminder"


@pytest.fixture
def run_job_at(company, set_clock):
    def run_job(clock_time, local_date=MONDAY):
        set_clock(clock_time, local_date)
        store_due_reminders(company)

    return run_job


@pytest.fixture
def create_worker(company, project):
    return lambda **fields: UserFactory(company=company, **{"project": project, **fields})


def list_message_keys(user):
    notifications = Notification.objects.filter(user=user).order_by("created_at")
    return [notification.message_key for notification in notifications]


@pytest.mark.parametrize(
    ("clock_time", "expected_keys"),
    [("07:49", []), ("07:50", [PUNCH_IN]), ("08:20", [PUNCH_IN]), ("08:21", [])],
)
def test_in_reminder_is_due_10_minutes_before_start_until_stale(
    employee, run_job_at, clock_time, expected_keys
):
    run_job_at(clock_time)

    assert list_message_keys(employee) == expected_keys


def test_reminder_is_stored_once_per_window(employee, run_job_at):
    run_job_at("07:50")
    run_job_at("07:51")
    assert list_message_keys(employee) == [PUNCH_IN]

    run_job_at("07:50", TUESDAY)
    assert list_message_keys(employee) == [PUNCH_IN, PUNCH_IN]


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_store_one_reminder(company, employee):
    run_concurrently([lambda: store_due_reminders(company)] * 3)

    assert list_message_keys(employee) == [PUNCH_IN]


@pytest.mark.parametrize(("distance_m", "expected_keys"), [(30, []), (500, [PUNCH_IN])])
def test_only_counted_in_prevents_in_reminder(employee, run_job_at, distance_m, expected_keys):
    create_punch(employee, "in", "07:46", distance_m=distance_m)

    run_job_at("07:50")

    assert list_message_keys(employee) == expected_keys


def test_earlier_missed_out_does_not_prevent_in_reminder(employee, run_job_at):
    create_punch(employee, "in", "08:00")

    run_job_at("07:50", TUESDAY)

    assert list_message_keys(employee) == [PUNCH_IN]


def test_in_reminder_skips_holiday(company, employee, run_job_at):
    Holiday.objects.create(company=company, date=MONDAY, name="Founders' Day")

    run_job_at("07:50")

    assert list_message_keys(employee) == []


@pytest.mark.parametrize(
    ("status", "half_day", "expected_keys"),
    [("approved", False, []), ("approved", True, [PUNCH_IN]), ("pending", False, [PUNCH_IN])],
)
def test_in_reminder_skips_only_approved_full_day_leave(
    company, employee, run_job_at, status, half_day, expected_keys
):
    LeaveRequest.objects.create(
        company=company,
        user=employee,
        filed_by=employee,
        type="annual",
        start=MONDAY,
        end=MONDAY,
        status=status,
        half_day=half_day,
    )

    run_job_at("07:50")

    assert list_message_keys(employee) == expected_keys


@pytest.mark.parametrize(
    "fields",
    [
        {"reminders_enabled": False},
        {"status": "disabled"},
        {"project": None},
        {"role__policy__windows": []},
    ],
    ids=["toggle_off", "disabled", "unassigned", "no_windows"],
)
def test_in_reminder_skips_user(create_worker, run_job_at, fields):
    worker = create_worker(**fields)

    run_job_at("07:50")

    assert list_message_keys(worker) == []


def test_in_reminder_for_midnight_window_is_due_on_previous_date(create_worker, run_job_at):
    worker = create_worker(role__policy__windows=build_windows("00:00", "08:00"))

    run_job_at("23:50")

    assert Notification.objects.get(user=worker).message_params["work_date"] == str(TUESDAY)


def test_split_shift_gets_in_reminder_for_second_window(create_worker, run_job_at):
    windows = build_windows("08:00", "12:00") + build_windows("14:00", "18:00")
    worker = create_worker(role__policy__windows=windows)
    create_punch(worker, "in", "08:00")
    create_punch(worker, "out", "12:00")

    run_job_at("13:50")

    assert list_message_keys(worker) == [PUNCH_IN]


def test_open_pair_of_previous_date_prevents_in_reminder(create_worker, run_job_at):
    worker = create_worker(role__policy__windows=build_windows("06:00", "06:00"))
    create_punch(worker, "in", "22:00")

    run_job_at("05:50", TUESDAY)

    assert list_message_keys(worker) == []


@pytest.mark.parametrize(
    ("clock_time", "expected_keys"), [("17:14", []), ("17:15", [PUNCH_OUT]), ("23:00", [PUNCH_OUT])]
)
def test_out_reminder_is_due_15_minutes_after_end(employee, run_job_at, clock_time, expected_keys):
    create_punch(employee, "in", "08:00")

    run_job_at(clock_time)

    assert list_message_keys(employee) == expected_keys


def test_out_reminder_skips_closed_pair_and_absent_user(employee, supervisor, run_job_at):
    create_punch(employee, "in", "08:00")
    create_punch(employee, "out", "17:00")

    run_job_at("17:15")

    assert list_message_keys(employee) == list_message_keys(supervisor) == []


def test_out_reminder_skips_pair_of_following_window(create_worker, run_job_at):
    windows = build_windows("06:00", "14:00") + build_windows("14:00", "22:00")
    worker = create_worker(role__policy__windows=windows)
    create_punch(worker, "in", "13:55")

    run_job_at("14:15")

    assert list_message_keys(worker) == []


def test_night_shift_out_reminder_names_work_date_and_window(create_worker, run_job_at):
    worker = create_worker(role__policy__windows=build_windows("22:00", "06:00"))
    create_punch(worker, "in", "22:00")

    run_job_at("06:15", TUESDAY)

    assert Notification.objects.get(user=worker).message_params == {
        "work_date": MONDAY.isoformat(),
        "at": build_local_time("06:00", TUESDAY).isoformat(),
        "window_closes_at": build_local_time("06:15", TUESDAY).isoformat(),
    }


def test_query_count_does_not_grow_with_users(create_worker, run_job_at):
    create_worker()
    expected_count = count_queries(lambda: run_job_at("07:50"))
    for _ in range(20):
        create_worker()

    assert count_queries(lambda: run_job_at("07:50", TUESDAY)) == expected_count
    assert Notification.objects.count() == 22
