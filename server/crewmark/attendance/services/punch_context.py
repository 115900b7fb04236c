from dataclasses import dataclass

from crewmark.attendance.models import Punch
from crewmark.attendance.rules.facts import LeaveFact
from crewmark.attendance.rules.pairs import Pair
from crewmark.attendance.selectors.calendar import WorkCalendar
from crewmark.faces.verification import FaceCheck


@dataclass(frozen=True)
class PunchContext:
    """An unsaved punch, and its user's state at the punch's own time."""

    punch: Punch
    calendar: WorkCalendar
    is_inside_window: bool
    is_project_site: bool
    open_pair: Pair | None
    leave: LeaveFact | None
    face_check: FaceCheck | None
