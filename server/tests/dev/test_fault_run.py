import pytest

from crewmark.attendance.models import DaySummary, Punch
from crewmark.audit.models import AuditAction
from crewmark.audit.services import record_audit_entry
from crewmark.common.photos import decode_photo
from dev.fault_run import list_differences
from tests.support import MONDAY, create_punch, read_portrait


@pytest.fixture
def punch(employee, supervisor):
    photo = decode_photo(read_portrait("no-face"))
    return create_punch(employee, "in", "08:00", actor=supervisor, method="selfie", photo=photo)


def list_failed_checks(punch):
    expected_punch = {
        "id": str(punch.id),
        "username": punch.user.username,
        "actor_username": punch.actor.username,
        "type": "in",
        "at": punch.at.isoformat(),
        "work_date": str(MONDAY),
        "photo_digest": punch.photo_sha256,
        "refusal": None,
        "app_version": "",
    }
    expected_day = {"username": punch.user.username, "date": str(MONDAY), "worked_minutes": 0}
    differences = list_differences(punches=[expected_punch], days=[expected_day])
    return [difference.partition(":")[0] for difference in differences]


def test_intact_data_fails_no_check(punch):
    assert list_failed_checks(punch) == []


def test_lost_punch_is_reported(punch):
    Punch.objects.all().delete()

    assert list_failed_checks(punch) == ["punch", "day summary"]


def test_truncated_photo_is_reported(punch, media_root):
    photo_path = next(media_root.rglob("*.jpg"))
    photo_path.write_bytes(photo_path.read_bytes()[:-500])

    assert list_failed_checks(punch) == ["photo"]


def test_orphaned_photo_is_reported(punch, media_root):
    (media_root / "orphan.jpg").write_bytes(read_portrait("no-face"))

    assert list_failed_checks(punch) == ["photo"]


def test_repeated_audit_entry_is_reported(punch):
    record_audit_entry(
        actor=punch.actor,
        subject=punch.user,
        action=AuditAction.PROXY_PUNCH,
        entity_id=punch.id,
        details={},
    )

    assert list_failed_checks(punch) == ["audit entry count"]


def test_miscounted_day_is_reported(punch):
    DaySummary.objects.update(worked_minutes=1)

    assert list_failed_checks(punch) == ["worked minutes", "day summary"]
