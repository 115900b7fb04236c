from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from crewmark.attendance.models import AttendanceRequest, DaySummary, LeaveRequest, Punch
from crewmark.audit.models import AuditEntry
from crewmark.faces.models import FaceEnrolment
from crewmark.notifications.models import Notification
from dev.demo.company import find_midday_zone
from tests.dev.support import FIRST_START, assert_shift_in_progress

pytestmark = pytest.mark.django_db


def collect_values(queryset, field_name):
    return set(queryset.values_list(field_name, flat=True))


@pytest.mark.parametrize("month", [1, 7])
def test_find_midday_zone_covers_every_hour_of_week(month):
    for hour_offset in range(7 * 24):
        now = datetime(2027, month, 1, tzinfo=UTC) + timedelta(hours=hour_offset)

        assert 9 <= now.astimezone(find_midday_zone(now)).hour <= 13


@pytest.mark.parametrize("day_offset", [0, 3, 4], ids=["wednesday", "saturday", "sunday"])
def test_first_start_has_shift_in_progress(start_demo, time_machine, day_offset):
    company = start_demo(FIRST_START + day_offset * timedelta(hours=27))

    assert_shift_in_progress(company, time_machine)


def test_immediate_restart_adds_nothing(start_demo):
    models = [Punch, LeaveRequest, AttendanceRequest, Notification, AuditEntry]
    start_demo(FIRST_START, history_day_count=1)
    expected_counts = [model.objects.count() for model in models]

    start_demo(FIRST_START)

    assert [model.objects.count() for model in models] == expected_counts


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
