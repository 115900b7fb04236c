"""Files and decides the scenario's requests through the approvals services."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import datetime, time, timedelta
from decimal import Decimal
from functools import partial
from random import Random

import time_machine

from crewmark.accounts.models import User
from crewmark.approvals.selectors.requests import find_approver
from crewmark.approvals.services.decisions import cancel_request, decide_request
from crewmark.approvals.services.submission import submit_correction, submit_leave, submit_overtime
from crewmark.attendance.choices import RequestStatus
from crewmark.attendance.models.requests import AnyRequest, AttendanceRequest, LeaveRequest
from crewmark.attendance.rules.clock import MINUTE
from crewmark.common.errors import RuleViolationError
from dev.demo.punches import get_actor
from dev.demo.request_scenario import Correction, Leave, Overtime, PlannedRequest
from dev.demo.timeline import Timeline

EARLIEST_FILING_TIME = time(19, 30)
DECISION_DELAY = timedelta(minutes=50)
# A later start files a request again only after this long, so that the inbox does not pile up.
REPEAT_INTERVAL = timedelta(days=21)


def record_requests(timeline: Timeline, planned_requests: Sequence[PlannedRequest]) -> None:
    for planned in planned_requests:
        user = timeline.company.user_set.filter(username=planned.username).first()
        delay = Random(planned.reason).randrange(120) * MINUTE
        filed_at = timeline.get_instant(planned.filed_day, EARLIEST_FILING_TIME) + delay
        if user and timeline.includes_instant(filed_at) and not _is_repeat(planned, user, filed_at):
            # A request that conflicts with one of the developer's is left out.
            with suppress(RuleViolationError), time_machine.travel(filed_at, tick=False) as clock:
                request = _submit_request(timeline, planned, user)
                clock.shift(DECISION_DELAY)
                _close_request(request, planned)


def _is_repeat(planned: PlannedRequest, user: User, filed_at: datetime) -> bool:
    model = LeaveRequest if isinstance(planned, Leave) else AttendanceRequest
    return model.objects.filter(
        user=user, reason=planned.reason, created_at__gt=filed_at - REPEAT_INTERVAL
    ).exists()


def _submit_request(timeline: Timeline, planned: PlannedRequest, user: User) -> AnyRequest:
    match planned:
        case Leave():
            submit = partial(
                submit_leave,
                type=planned.type,
                start=timeline.get_date(planned.start_day),
                end=timeline.get_date(planned.end_day),
                half_day=planned.is_half_day,
            )
        case Correction():
            work_date = timeline.get_date(planned.filed_day)
            submit = partial(
                submit_correction, date=work_date, in_at=planned.in_at, out_at=planned.out_at
            )
        case Overtime():
            work_date = timeline.get_date(planned.filed_day)
            submit = partial(submit_overtime, date=work_date, hours=Decimal(planned.hours))
    request, _ = submit(actor=get_actor(user), user=user, reason=planned.reason)
    return request


def _close_request(request: AnyRequest, planned: PlannedRequest) -> None:
    approver = find_approver(user=request.user, filed_by=request.filed_by)
    if planned.status == RequestStatus.CANCELLED:
        cancel_request(actor=request.filed_by, request_id=request.id)
    elif planned.status != RequestStatus.PENDING and approver:
        decide_request(
            actor=approver, request_id=request.id, decision=planned.status, comment=planned.comment
        )
