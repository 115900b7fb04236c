"""What approving a correction would do to its user's hours."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from datetime import date
from uuid import UUID

from crewmark.approvals.selectors.calendars import build_reach_filter
from crewmark.attendance.choices import AttendanceRequestKind, RequestStatus
from crewmark.attendance.models import AttendanceRequest, Punch
from crewmark.attendance.rules.facts import AttendanceFacts
from crewmark.attendance.rules.pairs import derive_pairs
from crewmark.attendance.selectors.calendar import WorkCalendar


@dataclass(frozen=True)
class HoursChange:
    date: date
    minutes_before: int
    minutes_after: int


def map_hours_changes(
    pending_corrections: Sequence[AttendanceRequest], calendars: Mapping[UUID, WorkCalendar]
) -> dict[UUID, list[HoursChange]]:
    """Return, per request id, the change on its own date and then on each other affected date."""
    facts_by_user_id = _load_facts(pending_corrections)
    return {
        correction.id: _list_hours_changes(
            correction, facts_by_user_id[correction.user_id], calendars[correction.id]
        )
        for correction in pending_corrections
    }


def _load_facts(corrections: Sequence[AttendanceRequest]) -> dict[UUID, AttendanceFacts]:
    facts_by_user_id: dict[UUID, AttendanceFacts] = defaultdict(AttendanceFacts)
    punches = Punch.objects.filter(build_reach_filter(corrections, "work_date"))
    for punch in punches.select_related("project", "site"):
        facts_by_user_id[punch.user_id].punches.append(punch.build_fact())
    approved_corrections = AttendanceRequest.objects.filter(
        build_reach_filter(corrections, "date"),
        kind=AttendanceRequestKind.CORRECTION,
        status=RequestStatus.APPROVED,
    )
    for approved in approved_corrections.select_related("project").order_by("decided_at", "id"):
        facts_by_user_id[approved.user_id].corrections.append(approved.build_correction_fact())
    return facts_by_user_id


def _list_hours_changes(
    correction: AttendanceRequest, facts: AttendanceFacts, calendar: WorkCalendar
) -> list[HoursChange]:
    corrections = [*facts.corrections, correction.build_correction_fact()]
    before = _sum_minutes_by_date(facts, calendar)
    after = _sum_minutes_by_date(replace(facts, corrections=corrections), calendar)
    changed_dates = {day for day in {*before, *after} if before[day] != after[day]}
    return [
        HoursChange(work_date, before[work_date], after[work_date])
        for work_date in [correction.date, *sorted(changed_dates - {correction.date})]
    ]


def _sum_minutes_by_date(facts: AttendanceFacts, calendar: WorkCalendar) -> Counter[date]:
    minutes_by_date: Counter[date] = Counter()
    for pair in derive_pairs(facts, calendar.get_schedule):
        minutes_by_date[pair.work_date] += pair.minutes
    return minutes_by_date
