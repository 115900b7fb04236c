"""Adds to requests what a viewer needs in order to follow or decide them."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from crewmark.accounts.models import User
from crewmark.accounts.reporting_chain import map_supervisors
from crewmark.approvals.authority import (
    Authority,
    can_cancel_request,
    find_nearest_approver,
    get_request_authority,
)
from crewmark.approvals.selectors.calendars import load_calendars
from crewmark.approvals.selectors.correction_impact import HoursChange, map_hours_changes
from crewmark.approvals.selectors.leave_impact import (
    AllowanceImpact,
    count_request_days,
    map_allowance_impacts,
    map_away_teammates,
)
from crewmark.attendance.choices import AttendanceRequestKind
from crewmark.attendance.models.requests import AnyRequest, AttendanceRequest, LeaveRequest
from crewmark.attendance.selectors.calendar import WorkCalendar


@dataclass(frozen=True)
class RequestContext:
    request: AnyRequest
    viewer: User
    supervisors: list[User]
    calendar: WorkCalendar
    # These three are empty unless the request is pending and of the matching kind.
    allowance_impacts: list[AllowanceImpact]
    away_teammates: list[User]
    hours_changes: list[HoursChange]

    @property
    def approver(self) -> User | None:
        if not self.request.is_pending:
            return None
        return find_nearest_approver(
            supervisors=self.supervisors, author_id=self.request.filed_by_id
        )

    @property
    def authority(self) -> Authority:
        return get_request_authority(
            request=self.request, actor=self.viewer, supervisors=self.supervisors
        )

    @property
    def can_cancel(self) -> bool:
        return can_cancel_request(request=self.request, actor=self.viewer)

    @property
    def day_count(self) -> Decimal:
        if not isinstance(self.request, LeaveRequest):
            return Decimal(0)
        return count_request_days(self.request, self.calendar)

    @property
    def worked_minutes(self) -> int:
        summary = self.calendar.summaries.get(self.request.start_date)
        return summary.worked_minutes if summary else 0


def list_request_contexts(*, viewer: User, requests: Sequence[AnyRequest]) -> list[RequestContext]:
    if not requests:
        return []
    pending = [request for request in requests if request.is_pending]
    pending_leave = [request for request in pending if isinstance(request, LeaveRequest)]
    pending_corrections = [
        request
        for request in pending
        if isinstance(request, AttendanceRequest)
        and request.kind == AttendanceRequestKind.CORRECTION
    ]
    supervisors_by_user_id = map_supervisors([request.user for request in requests])
    calendars = load_calendars(requests)
    allowance_impacts = map_allowance_impacts(pending_leave, calendars)
    # Only a supervisor may see other people's leave.
    away_teammates = map_away_teammates([leave for leave in pending_leave if leave.user != viewer])
    hours_changes = map_hours_changes(pending_corrections, calendars)
    return [
        RequestContext(
            request=request,
            viewer=viewer,
            supervisors=supervisors_by_user_id[request.user_id],
            calendar=calendars[request.id],
            allowance_impacts=allowance_impacts.get(request.id, []),
            away_teammates=away_teammates.get(request.id, []),
            hours_changes=hours_changes.get(request.id, []),
        )
        for request in requests
    ]
