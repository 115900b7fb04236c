from collections.abc import Collection
from typing import Any, TypeVar
from uuid import UUID

from django.db.models import QuerySet

from crewmark.accounts.models import User
from crewmark.accounts.reporting_chain import can_view_user, list_supervisors, map_supervisors
from crewmark.approvals.authority import find_nearest_approver
from crewmark.attendance.choices import RequestStatus
from crewmark.attendance.models.requests import AnyRequest, AttendanceRequest, LeaveRequest
from crewmark.common.errors import NotFoundError
from crewmark.companies.models import Company

RequestModel = TypeVar("RequestModel", LeaveRequest, AttendanceRequest)

RELATED_FIELDS = ["user__company", "user__role__policy", "filed_by", "decided_by"]


def select_leave_requests() -> QuerySet[LeaveRequest]:
    return LeaveRequest.objects.select_related(*RELATED_FIELDS)


def select_attendance_requests() -> QuerySet[AttendanceRequest]:
    return AttendanceRequest.objects.select_related(*RELATED_FIELDS, "project")


def filter_user_requests(
    requests: QuerySet[RequestModel], *, user: User, status: str | None = None
) -> QuerySet[RequestModel]:
    requests = requests.filter(user=user).order_by("-created_at", "id")
    return requests.filter(status=status) if status else requests


def list_requests(**filters: Any) -> list[AnyRequest]:
    """Return the requests of every kind that match `filters`."""
    return [
        *select_leave_requests().filter(**filters),
        *select_attendance_requests().filter(**filters),
    ]


def list_requests_by_id(request_ids: Collection[UUID]) -> list[AnyRequest]:
    """Return the requests in the order of `request_ids`, all of which must exist."""
    requests_by_id = {request.id: request for request in list_requests(id__in=request_ids)}
    return [requests_by_id[request_id] for request_id in request_ids]


def find_request(request_id: UUID) -> AnyRequest | None:
    return next(iter(list_requests(id=request_id)), None)


def get_visible_request(*, viewer: User, request_id: UUID) -> AnyRequest:
    request = find_request(request_id)
    if request is None or not can_view_user(viewer=viewer, user=request.user):
        raise NotFoundError(f"request_id={request_id} was not found")
    return request


def find_approver(*, user: User, filed_by: User) -> User | None:
    """Return the supervisor to whom a request goes when `filed_by` files it for `user`."""
    return find_nearest_approver(supervisors=list_supervisors(user), author_id=filed_by.id)


def list_requests_without_approver(company: Company) -> list[AnyRequest]:
    """Return the pending requests of users with no active supervisor above them, oldest first."""
    requests = list_requests(company=company, status=RequestStatus.PENDING)
    supervisors_by_user_id = map_supervisors([request.user for request in requests])
    return sorted(
        (request for request in requests if not supervisors_by_user_id[request.user_id]),
        key=lambda request: request.created_at,
    )
