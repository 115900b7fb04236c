"""The checks that can refuse a punch, in the order in which they run."""

from dataclasses import dataclass
from datetime import timedelta

from crewmark.attendance.choices import PunchType, RejectionReason
from crewmark.attendance.models import Punch
from crewmark.attendance.rules.geofence import MAX_ACCURACY_M, check_geofence, compute_limit_m
from crewmark.attendance.services.punch_context import PunchContext
from crewmark.companies.choices import PunchMethod
from crewmark.faces.selectors import list_usable_enrolments
from crewmark.faces.verification import MIN_REVIEW_SCORE

MAX_TIME_AHEAD = timedelta(hours=24)
MAX_AGE = timedelta(days=90)
FALLBACK_FAILURE_COUNT = 3
FALLBACK_FAILURE_PERIOD = timedelta(minutes=15)


@dataclass(frozen=True)
class Refusal:
    reason: RejectionReason
    detail: str


def find_refusal(context: PunchContext) -> Refusal | None:
    return (
        _check_time(context.punch)
        or _check_window(context)
        or _check_assignment(context)
        or _check_location(context.punch)
        or _check_sequence(context)
        or _check_method(context)
        or _check_face(context)
    )


def _check_time(punch: Punch) -> Refusal | None:
    if punch.server_at - MAX_AGE <= punch.at <= punch.server_at + MAX_TIME_AHEAD:
        return None
    return Refusal(
        RejectionReason.INVALID_TIME,
        f"at={punch.at.isoformat()} is over 24 hours after or 90 days before "
        f"server_at={punch.server_at.isoformat()}",
    )


def _check_window(context: PunchContext) -> Refusal | None:
    if context.is_inside_window:
        return None
    local_time = context.punch.at.astimezone(context.punch.user.company.zone)
    return Refusal(RejectionReason.OUTSIDE_WINDOW, f"no window allows at={local_time.isoformat()}")


def _check_assignment(context: PunchContext) -> Refusal | None:
    punch, open_pair = context.punch, context.open_pair
    if punch.type == PunchType.OUT and open_pair and open_pair.location.site_id == punch.site_id:
        return None
    if not (context.is_project_site and punch.site.active):
        detail = f"site_id={punch.site_id} is not an active site of project_id={punch.project_id}"
        return Refusal(RejectionReason.NOT_ASSIGNED, detail)
    if not any(
        assignment.project_id == punch.project_id and assignment.covers_date(punch.work_date)
        for assignment in context.calendar.assignments
    ):
        detail = f"project_id={punch.project_id} is inactive or unassigned on {punch.work_date}"
        return Refusal(RejectionReason.NOT_ASSIGNED, detail)
    return None


def _check_location(punch: Punch) -> Refusal | None:
    if not punch.user.role.policy.geofence_required:
        return None
    radius_m, accuracy_m = punch.site.radius_m, punch.accuracy_m
    reason = check_geofence(distance_m=punch.distance_m, radius_m=radius_m, accuracy_m=accuracy_m)
    if reason is None:
        return None
    if reason == RejectionReason.LOW_ACCURACY:
        return Refusal(reason, f"accuracy_m={accuracy_m:g} exceeds limit_m={MAX_ACCURACY_M}")
    limit_m = compute_limit_m(radius_m=radius_m, accuracy_m=accuracy_m)
    return Refusal(reason, f"distance_m={punch.distance_m:.0f} exceeds limit_m={limit_m:.0f}")


def _check_sequence(context: PunchContext) -> Refusal | None:
    punch = context.punch
    if punch.type == PunchType.OUT or context.open_pair is None:
        return None
    if punch.confirm_missed_out or punch.offline_queued:
        return None
    return Refusal(
        RejectionReason.MISSED_OUT_UNCONFIRMED,
        f"a pair is open since {context.open_pair.in_at.isoformat()} and confirm_missed_out=false",
    )


def _check_method(context: PunchContext) -> Refusal | None:
    punch = context.punch
    if punch.method == punch.required_method:
        return None
    is_fallback = punch.required_method == PunchMethod.FACE and punch.method == PunchMethod.SELFIE
    if is_fallback and (_is_unenrolled_proxy(punch) or _is_fallback_unlocked(context)):
        return None
    detail = f"method={punch.method} is not required_method={punch.required_method}"
    return Refusal(RejectionReason.METHOD_NOT_ALLOWED, detail)


def _is_unenrolled_proxy(punch: Punch) -> bool:
    # A queued punch stays valid if the member was enrolled after it was made.
    enrolments = list_usable_enrolments().filter(user=punch.user)
    if punch.offline_queued:
        enrolments = enrolments.filter(created_at__lte=punch.at)
    return punch.is_proxy and not enrolments.exists()


def _is_fallback_unlocked(context: PunchContext) -> bool:
    punch = context.punch
    failed_attempts = Punch.objects.filter(
        user=punch.user,
        work_date__gte=context.calendar.start_date,
        at__range=(punch.at - FALLBACK_FAILURE_PERIOD, punch.at),
        reason__in=[RejectionReason.FACE_NOT_DETECTED, RejectionReason.FACE_MISMATCH],
    )
    return punch.user.role.selfie_fallback and failed_attempts.count() >= FALLBACK_FAILURE_COUNT


def _check_face(context: PunchContext) -> Refusal | None:
    face_check = context.face_check
    if face_check is None:
        return None
    if not face_check.is_enrolled:
        detail = f"user_id={context.punch.user_id} has no face enrolment"
        return Refusal(RejectionReason.FACE_NOT_ENROLLED, detail)
    if face_check.score is None:
        return Refusal(RejectionReason.FACE_NOT_DETECTED, "no face was detected in photo")
    if face_check.score < MIN_REVIEW_SCORE:
        detail = f"face_score={face_check.score} is below minimum={MIN_REVIEW_SCORE}"
        return Refusal(RejectionReason.FACE_MISMATCH, detail)
    return None
