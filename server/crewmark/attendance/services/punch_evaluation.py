from crewmark.attendance.choices import PunchOutcome, PunchType
from crewmark.attendance.models import Punch
from crewmark.attendance.rules.clock import DAY
from crewmark.attendance.rules.facts import AttendanceFacts
from crewmark.attendance.rules.pairs import Pair, find_preceding_pair
from crewmark.attendance.rules.work_date import find_work_date
from crewmark.attendance.selectors.calendar import WorkCalendar
from crewmark.attendance.services.punch_context import PunchContext
from crewmark.attendance.services.punch_flags import list_flags
from crewmark.attendance.services.punch_refusals import find_refusal
from crewmark.faces.verification import FaceCheck


def evaluate_punch(
    punch: Punch,
    *,
    calendar: WorkCalendar,
    facts: AttendanceFacts,
    is_project_site: bool,
    face_check: FaceCheck | None,
) -> None:
    """Set the unsaved `punch`'s work date, face score, outcome, reason and flags."""
    window_date = find_work_date(punch.at, punch.company.zone, calendar.get_schedule)
    pair = find_preceding_pair(punch.build_fact(), facts, calendar.get_schedule)
    is_inside_window = window_date is not None
    if pair and _is_attempt_to_close(punch, pair, is_inside_window=is_inside_window):
        punch.work_date = pair.work_date
        # A pair that began with no time limit keeps none if the policy has gained windows since.
        if pair.is_open_at(punch.at) and calendar.get_schedule(pair.work_date).allows_any_time:
            is_inside_window = True
    elif window_date:
        punch.work_date = window_date
    punch.face_score = face_check.score if face_check else None

    context = PunchContext(
        punch=punch,
        calendar=calendar,
        is_inside_window=is_inside_window,
        is_project_site=is_project_site,
        open_pair=pair if pair and pair.is_open_at(punch.at) else None,
        leave=facts.leave_by_date.get(punch.work_date),
        face_check=face_check,
    )
    if refusal := find_refusal(context):
        punch.outcome = PunchOutcome.REJECTED
        punch.reason = refusal.reason
        punch.refusal_detail = refusal.detail
    elif flags := list_flags(context):
        punch.outcome = PunchOutcome.FLAGGED
        punch.reason = flags[0]
        punch.flags = flags
    else:
        punch.outcome = PunchOutcome.ACCEPTED


def _is_attempt_to_close(punch: Punch, pair: Pair, *, is_inside_window: bool) -> bool:
    """Tell whether `punch` is an attempt to close `pair`, and so belongs to its work date.

    An "out" after the window and day end closes nothing, but is the evidence for a correction.
    """
    if punch.type != PunchType.OUT or pair.out_at is not None:
        return False
    return pair.is_open_at(punch.at) or (not is_inside_window and punch.at - pair.in_at < DAY)
