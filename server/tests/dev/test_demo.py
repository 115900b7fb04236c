from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from crewmark.attendance.models import AttendanceRequest, DaySummary, LeaveRequest, Punch
from crewmark.audit.models import AuditEntry
from crewmark.faces.models import FaceEnrolment
from crewmark.notifications.models import Notification
from dev.demo.company import find_midday_zone
from dev.demo.loader import load_demo
from tests.support import create_client, post_punch

pytestmark = pytest.mark.django_db

# 11:30 on a Wednesday in Asia/Kolkata, which the demo chooses at this instant.
FIRST_START = datetime(2027, 3, 3, 6, tzinfo=UTC)


@pytest.fixture
def start_demo(time_machine):
    def load_demo_at(instant, history_day_count=0):
        time_machine.move_to(instant, tick=False)
        return load_demo(code="DEMO", history_day_count=history_day_count)

    return load_demo_at


def collect_values(queryset, field_name):
    return set(queryset.values_list(field_name, flat=True))


def assert_shift_in_progress(company, time_machine):
    worker = company.user_set.get(username="a.rao")
    assert sum(summary.punch_state == "checked_in" for summary in DaySummary.objects.all()) >= 6
    assert not Punch.objects.filter(outcome="rejected").exists()
    assert create_client(worker).get("/api/v1/me/today").json()["punchState"] == "not_started"
    assert post_punch(worker).json()["outcome"] == "accepted"
    time_machine.shift(timedelta(hours=3))
    assert post_punch(worker, type="out").json()["outcome"] == "accepted"


@pytest.mark.parametrize("month", [1, 7])
def test_find_midday_zone_covers_every_hour_of_week(month):
    for hour_offset in range(7 * 24):
        now = datetime(2027, month, 1, tzinfo=UTC) + timedelta(hours=hour_offset)

        assert 9 <= now.astimezone(find_midday_zone(now)).hour <= 13


@pytest.mark.parametrize("day_offset", [0, 3, 4], ids=["wednesday", "saturday", "sunday"])
def test_first_start_has_shift_in_progress(start_demo, time_machine, day_offset):
    company = start_demo(FIRST_START + day_offset * timedelta(hours=27))

    assert_shift_in_progress(company, time_machine)


@pytest.mark.parametrize(
    "hour_offset",
    [3, 9, 12.4, 13, 19, 83],
    ids=["14:30", "20:30", "23:54", "00:30", "06:30", "saturday 22:30"],
)
def test_restart_has_shift_in_progress(start_demo, time_machine, hour_offset):
    start_demo(FIRST_START)

    company = start_demo(FIRST_START + timedelta(hours=hour_offset))

    assert_shift_in_progress(company, time_machine)


def test_immediate_restart_adds_nothing(start_demo):
    models = [Punch, LeaveRequest, AttendanceRequest, Notification, AuditEntry]
    start_demo(FIRST_START, history_day_count=1)
    expected_counts = [model.objects.count() for model in models]

    start_demo(FIRST_START)

    assert [model.objects.count() for model in models] == expected_counts


def test_restart_keeps_developer_day_and_fills_later_days(start_demo):
    company = start_demo(FIRST_START)
    worker = company.user_set.get(username="a.rao")
    first_date = company.get_local_date(timezone.now())
    punch_id = post_punch(worker).json()["id"]

    start_demo(FIRST_START + timedelta(days=2))

    assert str(worker.punches.get(work_date=first_date).id) == punch_id
    assert worker.days.get(date=first_date + timedelta(days=1)).worked_minutes > 0


def test_history_has_data_for_every_screen(start_demo):
    company = start_demo(FIRST_START, history_day_count=12)

    today = DaySummary.objects.filter(date=company.get_local_date(timezone.now()))
    own_leave = LeaveRequest.objects.filter(user__username="a.rao")
    pending_requests = AttendanceRequest.objects.filter(status="pending")
    own_notifications = Notification.objects.filter(user__username="a.rao")
    assert collect_values(today, "status") >= {
        "present",
        "late",
        "absent",
        "on_leave",
        "checked_out",
    }
    assert collect_values(own_leave, "status") == {"pending", "approved", "rejected", "cancelled"}
    assert collect_values(pending_requests, "kind") == {"correction", "overtime"}
    assert collect_values(own_notifications, "kind") == {"reminder", "approval", "rejection"}
    assert collect_values(Punch.objects, "method") == {"gps", "selfie", "face"}
    assert collect_values(Punch.objects, "reason") == {
        None,
        "delayed_sync",
        "low_face_score",
        "mock_location",
    }
    assert collect_values(FaceEnrolment.objects, "user__username") == {"e.costa"}
    assert AuditEntry.objects.filter(action="proxy_punch").exists()
