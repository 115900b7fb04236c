from datetime import UTC, datetime, timedelta

from crewmark.attendance.models import DaySummary, Punch
from tests.support import create_client, post_punch

# 11:30 on a Wednesday in Asia/Kolkata, which the demo chooses at this instant.
FIRST_START = datetime(2027, 3, 3, 6, tzinfo=UTC)


def assert_shift_in_progress(company, time_machine):
    worker = company.user_set.get(username="a.rao")
    assert sum(summary.punch_state == "checked_in" for summary in DaySummary.objects.all()) >= 6
    assert not Punch.objects.filter(outcome="rejected").exists()
    assert create_client(worker).get("/api/v1/me/today").json()["punchState"] == "not_started"
    assert post_punch(worker).json()["outcome"] == "accepted"
    time_machine.shift(timedelta(hours=3))
    assert post_punch(worker, type="out").json()["outcome"] == "accepted"
