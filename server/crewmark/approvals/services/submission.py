"""Files requests for `user`, who is `actor` or someone below them.

Each function returns the request and whether it is new: repeating an `id` stores nothing.
"""

from collections.abc import Callable
from datetime import date, time
from decimal import Decimal
from functools import partial
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from crewmark.accounts.locks import lock_user
from crewmark.accounts.models import User
from crewmark.approvals.selectors.requests import (
    RequestModel,
    find_approver,
    find_request,
)
from crewmark.approvals.services.corrections import complete_correction
from crewmark.approvals.services.request_details import audit_request, build_request_details
from crewmark.attendance.choices import AttendanceRequestKind, RequestStatus
from crewmark.attendance.models.requests import AnyRequest, AttendanceRequest, LeaveRequest
from crewmark.audit.models import AuditAction
from crewmark.common.errors import IdConflictError, RuleViolationError
from crewmark.notifications.choices import Topic
from crewmark.notifications.events import publish_refetch
from crewmark.notifications.services import notify_request_filed


def submit_leave(
    *,
    actor: User,
    user: User,
    type: str,
    start: date,
    end: date,
    half_day: bool = False,
    reason: str = "",
    id: UUID | None = None,
) -> tuple[AnyRequest, bool]:
    leave = LeaveRequest(
        user=user, type=type, start=start, end=end, half_day=half_day, reason=reason
    )
    return _file_request(leave, actor, id or uuid4(), validate=check_no_leave_overlap)


def submit_correction(
    *,
    actor: User,
    user: User,
    date: date,
    in_at: time,
    out_at: time,
    project_id: UUID | None = None,
    reason: str = "",
    id: UUID | None = None,
) -> tuple[AnyRequest, bool]:
    correction = AttendanceRequest(
        user=user, kind=AttendanceRequestKind.CORRECTION, date=date, reason=reason
    )
    validate = partial(complete_correction, in_time=in_at, out_time=out_at, project_id=project_id)
    return _file_request(correction, actor, id or uuid4(), validate=validate)


def submit_overtime(
    *,
    actor: User,
    user: User,
    date: date,
    hours: Decimal,
    reason: str = "",
    id: UUID | None = None,
) -> tuple[AnyRequest, bool]:
    claim = AttendanceRequest(
        user=user, kind=AttendanceRequestKind.OVERTIME, date=date, hours=hours, reason=reason
    )
    return _file_request(claim, actor, id or uuid4(), validate=_check_overtime)


def check_no_leave_overlap(leave: LeaveRequest) -> None:
    approved_leave = LeaveRequest.objects.filter_approved(leave.start, leave.end)
    if overlapping := approved_leave.filter(user=leave.user).first():
        raise RuleViolationError(
            "leave_overlap",
            f"start={leave.start} to end={leave.end} overlaps approved request_id={overlapping.id}",
        )


def _check_overtime(claim: AttendanceRequest) -> None:
    today = claim.user.company.get_local_date(timezone.now())
    if claim.date > today:
        raise RuleViolationError("future_date", f"date={claim.date} is after today={today}")
    earlier_claim = AttendanceRequest.objects.filter(
        user=claim.user,
        date=claim.date,
        kind=AttendanceRequestKind.OVERTIME,
        status__in=[RequestStatus.PENDING, RequestStatus.APPROVED],
    ).first()
    if earlier_claim:
        raise RuleViolationError(
            "duplicate_request", f"date={claim.date} already has request_id={earlier_claim.id}"
        )


@transaction.atomic
def _file_request(
    request: RequestModel, actor: User, request_id: UUID, validate: Callable[[RequestModel], None]
) -> tuple[AnyRequest, bool]:
    request.id, request.company, request.filed_by = request_id, request.user.company, actor
    lock_user(request.user)
    if stored_request := find_request(request.id):
        _check_is_retry(request, stored_request)
        return stored_request, False

    validate(request)
    request.save(force_insert=True)
    if actor != request.user:
        audit_request(request=request, actor=actor, action=AuditAction.REQUEST_FILED)
    if approver := find_approver(user=request.user, filed_by=actor):
        notify_request_filed(request=build_request_details(request), approver=approver)
    publish_refetch(user=request.user, topics=[Topic.REQUESTS])
    return request, True


def _check_is_retry(request: AnyRequest, stored_request: AnyRequest) -> None:
    if (
        request.kind != stored_request.kind
        or request.user_id != stored_request.user_id
        or request.filed_by_id != stored_request.filed_by_id
    ):
        raise IdConflictError(f"id={request.id} belongs to another request")
