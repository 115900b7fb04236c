"""Who may decide what. `supervisors` is always the subject's reporting chain, nearest first."""

from dataclasses import dataclass
from uuid import UUID

from crewmark.accounts.models import User
from crewmark.approvals.choices import Decision
from crewmark.attendance.choices import PunchFlag, PunchOutcome
from crewmark.attendance.models import Punch
from crewmark.attendance.models.requests import AnyRequest
from crewmark.common.errors import PermissionDeniedError

ONLY_DELAYED_SYNC = [PunchFlag.DELAYED_SYNC]


@dataclass(frozen=True)
class Authority:
    """What one user may do with one request or punch now."""

    can_approve: bool = False
    can_reject: bool = False

    def check_decision(self, decision: str) -> None:
        if not (self.can_approve if decision == Decision.APPROVED else self.can_reject):
            raise PermissionDeniedError(
                f"decision={decision} is not allowed for the record's subject or author"
            )


def list_approvers(*, supervisors: list[User], author_id: UUID) -> list[User]:
    """Return who may approve what `author_id` filed: not its author, unless nobody is higher."""
    return [
        supervisor
        for supervisor in supervisors
        if supervisor.id != author_id or supervisor == supervisors[-1]
    ]


def find_nearest_approver(*, supervisors: list[User], author_id: UUID) -> User | None:
    return next(iter(list_approvers(supervisors=supervisors, author_id=author_id)), None)


def get_request_authority(
    *, request: AnyRequest, actor: User, supervisors: list[User]
) -> Authority:
    if not request.is_pending or actor not in supervisors:
        return Authority()
    approvers = list_approvers(supervisors=supervisors, author_id=request.filed_by_id)
    return Authority(can_approve=actor in approvers, can_reject=True)


def is_reviewable(punch: Punch) -> bool:
    return punch.reviewed_at is None and punch.outcome != PunchOutcome.REJECTED


def get_punch_authority(*, punch: Punch, actor: User, supervisors: list[User]) -> Authority:
    if not is_reviewable(punch) or actor not in supervisors:
        return Authority()
    approvers = list_approvers(supervisors=supervisors, author_id=punch.actor_id)
    can_approve = actor in approvers or punch.flags == ONLY_DELAYED_SYNC
    return Authority(can_approve=can_approve, can_reject=True)


def can_cancel_request(*, request: AnyRequest, actor: User) -> bool:
    return request.is_pending and actor.id in (request.user_id, request.filed_by_id)
