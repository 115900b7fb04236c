from datetime import datetime

from django.db import transaction

from crewmark.accounts.choices import UserStatus
from crewmark.accounts.locks import lock_user
from crewmark.accounts.models import User
from crewmark.accounts.reporting_chain import list_supervisors
from crewmark.audit.models import AuditAction
from crewmark.audit.services import record_audit_entry
from crewmark.common.errors import PermissionDeniedError
from crewmark.common.photos import Photo
from crewmark.faces.captures import build_template
from crewmark.faces.matcher import MODEL_NAME
from crewmark.faces.models import FaceEnrolment
from crewmark.faces.template_storage import encrypt_template
from crewmark.notifications.choices import Topic
from crewmark.notifications.events import publish_refetch


def enrol_face(
    *,
    actor: User,
    user: User,
    front: Photo,
    left: Photo,
    right: Photo,
    consent_at: datetime,
    consent_version: str,
) -> FaceEnrolment:
    """Store the template of three captures of `user`, replacing any earlier enrolment."""
    # Whoever enrols themselves could enrol the face of a colleague who punches for them.
    if actor == user and list_supervisors(user):
        raise PermissionDeniedError(f"user_id={user.id} must be enrolled by a supervisor")
    template = build_template(front=front, left=left, right=right)

    with transaction.atomic():
        lock_user(user)
        # Read under the lock, so that a user who is being disabled is left with no template.
        if not User.objects.filter(id=user.id, status=UserStatus.ACTIVE).exists():
            raise PermissionDeniedError(f"user_id={user.id} has status={UserStatus.DISABLED}")
        replaced_count, _ = FaceEnrolment.objects.filter(user=user).delete()
        enrolment = FaceEnrolment.objects.create(
            user=user,
            enrolled_by=actor,
            consent_at=consent_at,
            consent_version=consent_version,
            model_name=MODEL_NAME,
            encrypted_template=encrypt_template(template),
        )
        record_audit_entry(
            actor=actor,
            subject=user,
            action=AuditAction.FACE_ENROLLED,
            entity_id=enrolment.id,
            details={
                "consent_at": consent_at,
                "consent_version": consent_version,
                "is_replacement": replaced_count > 0,
            },
        )
        publish_refetch(user=user, topics=[Topic.PROFILE])
    return enrolment


@transaction.atomic
def delete_enrolment(*, actor: User, user: User) -> None:
    """Delete `user`'s template. With none stored, do nothing, so that a retry succeeds."""
    lock_user(user)
    enrolment = FaceEnrolment.objects.filter(user=user).first()
    if enrolment is None:
        return
    record_audit_entry(
        actor=actor,
        subject=user,
        action=AuditAction.FACE_DELETED,
        entity_id=enrolment.id,
        details={"user_status": user.status},
    )
    enrolment.delete()
    publish_refetch(user=user, topics=[Topic.PROFILE])
