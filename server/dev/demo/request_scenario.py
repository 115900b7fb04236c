"""The demo's requests. Each `*_day` counts working days from today."""

from dataclasses import KW_ONLY, dataclass
from datetime import time

from crewmark.attendance.choices import RequestStatus
from crewmark.companies.choices import LeaveType


@dataclass(frozen=True)
class BasePlannedRequest:
    username: str
    reason: str
    _: KW_ONLY
    # A correction or an overtime claim is filed on the evening of its own work date.
    filed_day: int
    status: RequestStatus = RequestStatus.PENDING
    comment: str | None = None


@dataclass(frozen=True, kw_only=True)
class Leave(BasePlannedRequest):
    start_day: int
    end_day: int
    type: LeaveType = LeaveType.ANNUAL
    is_half_day: bool = False


@dataclass(frozen=True, kw_only=True)
class Correction(BasePlannedRequest):
    in_at: time = time(8)
    out_at: time


@dataclass(frozen=True, kw_only=True)
class Overtime(BasePlannedRequest):
    hours: float


PlannedRequest = Leave | Correction | Overtime

LEAVE_REQUESTS = [
    Leave(
        "a.rao",
        "Visiting my parents.",
        filed_day=-20,
        start_day=-15,
        end_day=-13,
        status=RequestStatus.APPROVED,
    ),
    Leave(
        "a.rao",
        "Moving house.",
        filed_day=-8,
        start_day=3,
        end_day=3,
        status=RequestStatus.CANCELLED,
    ),
    Leave(
        "a.rao",
        "Helping with the harvest.",
        filed_day=-4,
        type=LeaveType.UNPAID,
        start_day=1,
        end_day=2,
        status=RequestStatus.REJECTED,
        comment="We pour the level 6 slab on those days. Any later week is fine.",
    ),
    Leave(
        "a.rao",
        "Dentist appointment.",
        filed_day=-2,
        type=LeaveType.SICK,
        start_day=4,
        end_day=4,
        is_half_day=True,
        status=RequestStatus.APPROVED,
    ),
    Leave("a.rao", "Family wedding out of town.", filed_day=-1, start_day=6, end_day=8),
    Leave(
        "s.khan",
        "Sister's graduation.",
        filed_day=-6,
        start_day=-1,
        end_day=1,
        status=RequestStatus.APPROVED,
    ),
    Leave(
        "w.chen",
        "Trip booked last spring.",
        filed_day=-5,
        start_day=7,
        end_day=10,
        status=RequestStatus.APPROVED,
    ),
    Leave(
        "d.okafor",
        "School holidays.",
        filed_day=-7,
        start_day=16,
        end_day=20,
        status=RequestStatus.APPROVED,
    ),
    Leave(
        "j.lima", "Hospital check-up.", filed_day=-1, type=LeaveType.SICK, start_day=2, end_day=2
    ),
    Leave(
        "a.munoz",
        "Residence permit appointment.",
        filed_day=-2,
        type=LeaveType.UNPAID,
        start_day=5,
        end_day=5,
    ),
    *(
        Leave(username, reason, filed_day=-5, start_day=day, end_day=day + 1, status=status)
        for username, reason, day, status in [
            ("l.vega", "Long weekend away.", 11, RequestStatus.APPROVED),
            ("e.costa", "Driving test.", 13, RequestStatus.APPROVED),
            ("p.menon", "Visiting my brother.", 15, RequestStatus.APPROVED),
            ("h.moreau", "Trade fair.", 9, RequestStatus.CANCELLED),
        ]
    ),
]

ATTENDANCE_REQUESTS: list[PlannedRequest] = [
    Correction(
        "a.rao",
        "Left by the north gate and forgot to punch out.",
        filed_day=-7,
        out_at=time(17, 5),
        status=RequestStatus.APPROVED,
    ),
    Correction("l.vega", "Phone battery died.", filed_day=-1, out_at=time(17, 10)),
    Overtime(
        "a.rao",
        "Tied rebar for the morning pour.",
        filed_day=-2,
        hours=2,
        status=RequestStatus.APPROVED,
    ),
    Overtime("a.rao", "Unloaded a late steel delivery.", filed_day=-4, hours=1.5),
    Overtime("t.berg", "Crane stood down late because of wind.", filed_day=-1, hours=2),
    Overtime(
        "d.okafor",
        "Stayed for the concrete inspection.",
        filed_day=-3,
        hours=1.5,
        status=RequestStatus.APPROVED,
    ),
    *(
        Overtime(username, reason, filed_day=-3, hours=1, status=status)
        for username, reason, status in [
            ("e.costa", "Covered the fresh slab before the rain.", RequestStatus.APPROVED),
            ("p.menon", "Finished the site survey.", RequestStatus.APPROVED),
            ("h.moreau", "Client walk-round.", RequestStatus.CANCELLED),
        ]
    ),
]
