from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone

from crewmark.accounts.locks import lock_user
from crewmark.accounts.models import User
from crewmark.accounts.reporting_chain import get_visible_user
from crewmark.attendance.choices import PunchOutcome
from crewmark.attendance.models import Punch
from crewmark.attendance.photo_storage import save_punch_photo
from crewmark.attendance.rules.clock import DAY
from crewmark.attendance.rules.geofence import compute_distance_m
from crewmark.attendance.rules.work_date import get_candidate_date_range
from crewmark.attendance.selectors.calendar import WorkCalendar
from crewmark.attendance.selectors.facts import load_facts
from crewmark.attendance.selectors.punches import select_punches
from crewmark.attendance.services.days import store_days
from crewmark.attendance.services.punch_evaluation import evaluate_punch
from crewmark.audit.models import AuditAction
from crewmark.audit.services import record_audit_entry
from crewmark.common.errors import ApiError, IdConflictError, PermissionDeniedError
from crewmark.common.photos import Photo, encode_jpeg
from crewmark.companies.choices import PunchMethod
from crewmark.companies.selectors import ProjectSite, get_project_site
from crewmark.faces.verification import check_face
from crewmark.notifications.choices import Topic
from crewmark.notifications.events import publish_refetch, publish_team_refetch


@dataclass(frozen=True)
class PunchSubmission:
    id: UUID
    type: str
    at: datetime
    project_id: UUID
    site_id: UUID
    lat: float
    lng: float
    accuracy_m: float
    method: str
    photo: Photo | None = None
    user_id: UUID | None = None
    offline_queued: bool = False
    confirm_missed_out: bool = False
    location_mocked: bool = False
    device_model: str = ""
    app_version: str = ""


def record_punch(*, actor: User, submission: PunchSubmission) -> tuple[Punch, bool]:
    """Store `submission` once, whatever its outcome. Return the punch and whether it is new."""
    # The primary key detects every repeat. Looking first pays only where it can save image work.
    if submission.photo is None or not _is_stored(submission):
        try:
            return _create_punch(actor, submission), True
        except (ApiError, IntegrityError):
            if not _is_stored(submission):
                raise
    punch = select_punches().get(id=submission.id)
    if (punch.actor_id, punch.user_id) != (actor.id, submission.user_id or actor.id):
        raise IdConflictError(f"id={submission.id} belongs to another user's punch")
    return punch, False


def _is_stored(submission: PunchSubmission) -> bool:
    return Punch.objects.filter(id=submission.id).exists()


def _create_punch(actor: User, submission: PunchSubmission) -> Punch:
    user = _get_punch_user(actor, submission)
    project_site = get_project_site(
        company=actor.company, project_id=submission.project_id, site_id=submission.site_id
    )
    punch = _build_punch(actor, user, project_site, submission)
    # Image work is slow, so it comes before the lock.
    jpeg = encode_jpeg(submission.photo.image) if submission.photo else None
    face_check = None
    if submission.photo and punch.method == punch.required_method == PunchMethod.FACE:
        face_check = check_face(
            user=user, project=punch.project, local_date=punch.work_date, photo=submission.photo
        )

    with transaction.atomic():
        lock_user(user)
        start_date, end_date = get_candidate_date_range(punch.at, user.company.zone)
        # An "out" that arrived before this "in" can be stored on the date after its work date.
        calendar = WorkCalendar(user, start_date, end_date + DAY, punch.server_at)
        facts = load_facts(user, calendar.start_date, calendar.end_date)
        evaluate_punch(
            punch,
            calendar=calendar,
            facts=facts,
            is_project_site=project_site.is_linked,
            face_check=face_check,
        )
        punch.save(force_insert=True)
        store_days(calendar, replace(facts, punches=[*facts.punches, punch.build_fact()]))
        if punch.is_proxy:
            _audit_proxy_punch(punch)
        if jpeg:
            save_punch_photo(punch, jpeg)
        _publish_punch_event(punch)
    return punch


def _get_punch_user(actor: User, submission: PunchSubmission) -> User:
    user = get_visible_user(viewer=actor, user_id=submission.user_id or actor.id)
    if user != actor and user.supervisor_id != actor.id:
        raise PermissionDeniedError(f"user_id={user.id} is not a direct report of the caller")
    # A punch that was queued before its member was disabled still counts.
    if not user.is_active and not user.was_active_at(submission.at):
        raise PermissionDeniedError(f"user_id={user.id} has status={user.status}")
    return user


def _build_punch(
    actor: User, user: User, project_site: ProjectSite, submission: PunchSubmission
) -> Punch:
    return Punch(
        id=submission.id,
        company=user.company,
        user=user,
        actor=actor,
        type=submission.type,
        at=submission.at,
        server_at=timezone.now(),
        work_date=user.company.get_local_date(submission.at),
        project=project_site.project,
        site=project_site.site,
        lat=submission.lat,
        lng=submission.lng,
        accuracy_m=submission.accuracy_m,
        distance_m=compute_distance_m(submission, project_site.site),
        location_mocked=submission.location_mocked,
        method=submission.method,
        photo_sha256=submission.photo.sha256 if submission.photo else None,
        offline_queued=submission.offline_queued,
        confirm_missed_out=submission.confirm_missed_out,
        device_model=submission.device_model,
        app_version=submission.app_version,
    )


def _audit_proxy_punch(punch: Punch) -> None:
    record_audit_entry(
        actor=punch.actor,
        subject=punch.user,
        action=AuditAction.PROXY_PUNCH,
        entity_id=punch.id,
        details={**punch.build_audit_details(), "reason": punch.reason},
    )


def _publish_punch_event(punch: Punch) -> None:
    topics = [Topic.ATTENDANCE]
    if punch.outcome == PunchOutcome.FLAGGED:
        topics.append(Topic.REQUESTS)
    # The app that sent the punch learns of it from the response.
    publish_event = publish_refetch if punch.is_proxy else publish_team_refetch
    publish_event(user=punch.user, topics=topics)
