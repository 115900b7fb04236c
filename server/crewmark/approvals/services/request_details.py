"""Describes a request to notifications and to the audit trail."""

from dataclasses import replace

from crewmark.accounts.models import User
from crewmark.attendance.models.requests import AnyRequest, LeaveRequest
from crewmark.audit.models import AuditAction
from crewmark.audit.services import record_audit_entry
from crewmark.notifications.services import RequestDetails


def build_request_details(request: AnyRequest) -> RequestDetails:
    details = RequestDetails(
        id=request.id,
        user=request.user,
        filed_by=request.filed_by,
        kind=request.kind,
        start_date=request.start_date,
        end_date=request.end_date,
    )
    if isinstance(request, LeaveRequest):
        return replace(details, leave_type=request.type, half_day=request.half_day)
    return replace(details, overtime_minutes=request.minutes if request.hours else None)


def audit_request(*, request: AnyRequest, actor: User, action: AuditAction) -> None:
    record_audit_entry(
        actor=actor,
        subject=request.user,
        action=action,
        entity_id=request.id,
        details={
            **build_request_details(request).build_params(),
            "status": request.status,
            "comment": request.comment,
        },
    )
