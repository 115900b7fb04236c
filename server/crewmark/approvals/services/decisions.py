from uuid import UUID

from django.db import transaction
from django.utils import timezone

from crewmark.accounts.locks import lock_user
from crewmark.accounts.models import User
from crewmark.accounts.reporting_chain import list_supervisors
from crewmark.approvals.authority import can_cancel_request, get_request_authority
from crewmark.approvals.choices import Decision
from crewmark.approvals.selectors.requests import get_visible_request
from crewmark.approvals.services.request_details import audit_request, build_request_details
from crewmark.approvals.services.submission import check_no_leave_overlap
from crewmark.attendance.choices import RequestStatus
from crewmark.attendance.models.requests import AnyRequest, LeaveRequest
from crewmark.attendance.services.days import recompute_days
from crewmark.audit.models import AuditAction
from crewmark.common.errors import AlreadyDecidedError, PermissionDeniedError
from crewmark.notifications.choices import Topic
from crewmark.notifications.events import publish_refetch
from crewmark.notifications.services import notify_request_decided


@transaction.atomic
def decide_request(
    *, actor: User, request_id: UUID, decision: str, comment: str | None = None
) -> AnyRequest:
    request = _lock_pending_request(actor, request_id)
    user = request.user
    authority = get_request_authority(
        request=request, actor=actor, supervisors=list_supervisors(user)
    )
    authority.check_decision(decision)
    is_approved = decision == Decision.APPROVED
    if is_approved and isinstance(request, LeaveRequest):
        check_no_leave_overlap(request)

    _close_request(request, actor, status=decision, comment=comment or None)
    topics = [Topic.REQUESTS]
    if is_approved:
        recompute_days(user=user, start_date=request.start_date, end_date=request.end_date)
        topics.append(Topic.ATTENDANCE)
    notify_request_decided(
        request=build_request_details(request),
        decided_by=actor,
        is_approved=is_approved,
        comment=request.comment,
    )
    publish_refetch(user=user, topics=topics)
    return request


@transaction.atomic
def cancel_request(*, actor: User, request_id: UUID) -> AnyRequest:
    """Withdraw a pending request that is `actor`'s own, or that `actor` filed."""
    request = _lock_pending_request(actor, request_id)
    if not can_cancel_request(request=request, actor=actor):
        raise PermissionDeniedError(f"the caller neither owns nor filed request_id={request_id}")
    _close_request(request, actor, status=RequestStatus.CANCELLED, comment=None)
    publish_refetch(user=request.user, topics=[Topic.REQUESTS])
    return request


def _lock_pending_request(actor: User, request_id: UUID) -> AnyRequest:
    request = get_visible_request(viewer=actor, request_id=request_id)
    lock_user(request.user)
    request.refresh_from_db(fields=["status"])
    if not request.is_pending:
        raise AlreadyDecidedError(f"request_id={request_id} has status={request.status}")
    return request


def _close_request(request: AnyRequest, actor: User, *, status: str, comment: str | None) -> None:
    request.status = status
    request.decided_by = actor
    request.decided_at = timezone.now()
    request.comment = comment
    request.save(update_fields=["status", "decided_by", "decided_at", "comment"])
    if actor != request.user:
        audit_request(request=request, actor=actor, action=AuditAction.REQUEST_DECIDED)
