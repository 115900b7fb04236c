"""What waits for a supervisor, from everyone who is below them now."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet

from crewmark.accounts.models import User
from crewmark.accounts.reporting_chain import map_supervisors, select_team_ids
from crewmark.approvals.authority import ONLY_DELAYED_SYNC, Authority, get_punch_authority
from crewmark.approvals.choices import RequestKind
from crewmark.attendance.choices import PunchOutcome, RequestStatus
from crewmark.attendance.models import AttendanceRequest, LeaveRequest, Punch
from crewmark.attendance.selectors.punches import select_punches


@dataclass(frozen=True)
class ApprovalCounts:
    leave: int
    correction: int
    overtime: int
    punch: int
    delayed_punch: int

    @property
    def total(self) -> int:
        return self.leave + self.correction + self.overtime + self.punch


@dataclass(frozen=True)
class PunchReview:
    punch: Punch
    authority: Authority


def list_pending_request_keys(
    *, supervisor: User, kind: str | None = None
) -> QuerySet[Any, tuple[UUID, datetime]]:
    """Return `(id, created_at)`, newest first: the two request tables differ in other columns."""
    is_pending = _build_pending_filter(supervisor)
    leave_keys = LeaveRequest.objects.filter(is_pending).values_list("id", "created_at")
    attendance_keys = AttendanceRequest.objects.filter(is_pending).values_list("id", "created_at")
    keys: QuerySet[Any, tuple[UUID, datetime]]
    if kind is None:
        keys = leave_keys.union(attendance_keys, all=True)
    else:
        keys = leave_keys if kind == RequestKind.LEAVE else attendance_keys.filter(kind=kind)
    return keys.order_by("-created_at", "id")


def list_flagged_punches(supervisor: User) -> QuerySet[Punch]:
    return (
        select_punches()
        .filter(user__in=select_team_ids(supervisor), outcome=PunchOutcome.FLAGGED)
        .order_by("-at", "id")
    )


def list_delayed_punches(supervisor: User) -> QuerySet[Punch]:
    return list_flagged_punches(supervisor).filter(flags=ONLY_DELAYED_SYNC)


def count_approvals(supervisor: User) -> ApprovalCounts:
    is_pending = _build_pending_filter(supervisor)
    attendance_requests = AttendanceRequest.objects.filter(is_pending)
    return ApprovalCounts(
        leave=LeaveRequest.objects.filter(is_pending).count(),
        correction=attendance_requests.filter(kind=RequestKind.CORRECTION).count(),
        overtime=attendance_requests.filter(kind=RequestKind.OVERTIME).count(),
        punch=list_flagged_punches(supervisor).count(),
        delayed_punch=list_delayed_punches(supervisor).count(),
    )


def list_punch_reviews(*, viewer: User, punches: Sequence[Punch]) -> list[PunchReview]:
    supervisors_by_user_id = map_supervisors([punch.user for punch in punches])
    return [
        PunchReview(
            punch=punch,
            authority=get_punch_authority(
                punch=punch, actor=viewer, supervisors=supervisors_by_user_id[punch.user_id]
            ),
        )
        for punch in punches
    ]


def _build_pending_filter(supervisor: User) -> Q:
    return Q(user__in=select_team_ids(supervisor), status=RequestStatus.PENDING)
