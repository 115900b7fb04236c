"""Checks a new correction against its user's day."""

from datetime import datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from crewmark.accounts.models import Assignment, User
from crewmark.attendance.choices import AttendanceRequestKind, RequestStatus
from crewmark.attendance.models import AttendanceRequest
from crewmark.attendance.rules.corrections import can_punch_out, resolve_correction_times
from crewmark.attendance.rules.facts import CorrectionSpan
from crewmark.attendance.rules.pairs import Pair, derive_pairs, list_replaced_pairs
from crewmark.attendance.selectors.calendar import WorkCalendar
from crewmark.attendance.selectors.facts import load_facts
from crewmark.common.errors import RuleViolationError
from crewmark.companies.models import Project
from crewmark.companies.selectors import get_project


def complete_correction(
    correction: AttendanceRequest, *, in_time: time, out_time: time, project_id: UUID | None
) -> None:
    """Set the times and project of an unsaved `correction`, or raise RuleViolationError."""
    user, work_date = correction.user, correction.date
    calendar = WorkCalendar(user, work_date, work_date, timezone.now())
    schedule = calendar.get_schedule(work_date)
    pairs = derive_pairs(load_facts(user, work_date, work_date), calendar.get_schedule)
    span = CorrectionSpan(work_date, *resolve_correction_times(schedule, in_time, out_time))

    _check_time_exists(in_time, span.in_at, schedule.zone)
    _check_time_exists(out_time, span.out_at, schedule.zone)
    _check_has_ended(span, calendar.now)
    _check_no_open_pair_overlap(span, pairs, calendar)
    _check_no_pending_overlap(span, user)

    correction.in_at, correction.out_at = in_time, out_time
    correction.starts_at, correction.ends_at = span.in_at, span.out_at
    correction.project = _select_project(span, pairs, user, project_id)


def _check_time_exists(clock_time: time, instant: datetime, zone: ZoneInfo) -> None:
    if instant.astimezone(zone).time() != clock_time:
        raise RuleViolationError(
            "nonexistent_time", f"time={clock_time:%H:%M} is skipped by a clock change in {zone}"
        )


def _check_has_ended(span: CorrectionSpan, now: datetime) -> None:
    if span.out_at > now:
        raise RuleViolationError(
            "future_time", f"out_at={span.out_at.isoformat()} is after now={now.isoformat()}"
        )


def _check_no_open_pair_overlap(
    span: CorrectionSpan, pairs: list[Pair], calendar: WorkCalendar
) -> None:
    for pair in pairs:
        schedule = calendar.get_schedule(pair.work_date)
        if pair.in_at < span.out_at and can_punch_out(pair, schedule, calendar.now):
            raise RuleViolationError(
                "open_pair_overlap",
                f"the pair with in_at={pair.in_at.isoformat()} can still be closed by a punch",
            )


def _check_no_pending_overlap(span: CorrectionSpan, user: User) -> None:
    overlapping = AttendanceRequest.objects.filter(
        user=user,
        kind=AttendanceRequestKind.CORRECTION,
        status=RequestStatus.PENDING,
        starts_at__lt=span.out_at,
        ends_at__gt=span.in_at,
    ).first()
    if overlapping:
        raise RuleViolationError(
            "duplicate_request", f"the times overlap pending request_id={overlapping.id}"
        )


def _select_project(
    span: CorrectionSpan, pairs: list[Pair], user: User, project_id: UUID | None
) -> Project:
    """Default to the replaced pair's project, else to the first assignment on that date."""
    assignments = sorted(
        Assignment.objects.filter(user=user).order_by("start_date", "project__name"),
        key=lambda assignment: not assignment.covers_date(span.work_date),
    )
    candidate_ids = [
        *(pair.location.project_id for pair in list_replaced_pairs(pairs, span)),
        *(assignment.project_id for assignment in assignments),
    ]
    if not candidate_ids:
        raise RuleViolationError("not_assigned", f"user_id={user.id} has no assignment")
    project = get_project(company=user.company, project_id=project_id or candidate_ids[0])
    if project.id not in candidate_ids:
        raise RuleViolationError(
            "not_assigned", f"user_id={user.id} has no assignment to project_id={project.id}"
        )
    return project
