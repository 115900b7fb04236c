"""The conditions under which a counted punch goes to a supervisor for review."""

from datetime import timedelta

from crewmark.attendance.choices import PunchFlag, PunchOutcome, PunchType
from crewmark.attendance.models import Punch
from crewmark.attendance.services.punch_context import PunchContext
from crewmark.faces.verification import MIN_ACCEPTED_SCORE

MAX_CLOCK_DIFFERENCE = timedelta(minutes=10)


def list_flags(context: PunchContext) -> list[PunchFlag]:
    """Return the flags that hold, most serious first."""
    punch, face_check, leave = context.punch, context.face_check, context.leave
    delay = punch.server_at - punch.at
    is_delayed_sync = (punch.is_proxy or punch.offline_queued) and delay > MAX_CLOCK_DIFFERENCE
    is_low_score = punch.face_score is not None and punch.face_score < MIN_ACCEPTED_SCORE
    conditions = {
        PunchFlag.LOW_FACE_SCORE: is_low_score,
        PunchFlag.FACE_IDENTITY_CONFLICT: face_check and face_check.has_identity_conflict,
        PunchFlag.SELFIE_FALLBACK: punch.method != punch.required_method,
        PunchFlag.DUPLICATE_PHOTO: _is_duplicate_photo(punch),
        PunchFlag.MOCK_LOCATION: punch.location_mocked,
        PunchFlag.OUT_OF_SEQUENCE: _is_out_of_sequence(context),
        PunchFlag.ON_LEAVE: punch.type == PunchType.IN and leave and not leave.is_half_day,
        PunchFlag.DELAYED_SYNC: is_delayed_sync,
        PunchFlag.CLOCK_SKEW: not is_delayed_sync and abs(delay) > MAX_CLOCK_DIFFERENCE,
    }
    return [flag for flag, condition in conditions.items() if condition]


def _is_duplicate_photo(punch: Punch) -> bool:
    if not punch.has_photo:
        return False
    same_photo = Punch.objects.filter(company_id=punch.company_id, photo_sha256=punch.photo_sha256)
    return same_photo.exclude(outcome=PunchOutcome.REJECTED).exists()


def _is_out_of_sequence(context: PunchContext) -> bool:
    if context.punch.type == PunchType.OUT:
        return context.open_pair is None
    return context.open_pair is not None and not context.punch.confirm_missed_out
