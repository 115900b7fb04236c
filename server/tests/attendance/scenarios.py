"""Generates a few days of one user's punches and corrections for property tests."""

import uuid
from dataclasses import dataclass
from datetime import date, time, timedelta
from functools import partial
from zoneinfo import ZoneInfo

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st

from crewmark.attendance.rules.clock import DAY, MINUTE, build_instant
from crewmark.attendance.rules.corrections import resolve_correction_times
from crewmark.attendance.rules.facts import AttendanceFacts, CorrectionFact, PunchFact, WorkLocation
from crewmark.attendance.rules.schedule import build_day_schedule
from crewmark.attendance.rules.work_date import ScheduleLookup, find_work_date
from crewmark.companies.models import PunchPolicy
from tests.factories import build_windows

SEEDED_SETTINGS = settings(
    derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)

build_daily_windows = partial(build_windows, weekdays=range(7))
WINDOWS_BY_POLICY = {
    "day": build_daily_windows("08:00", "16:00"),
    "night": build_daily_windows("20:00", "08:00"),
    "split": build_daily_windows("08:00", "12:00") + build_daily_windows("16:00", "20:00"),
    "continuous": build_daily_windows("00:00", "00:00"),
    "any_time": [],
}
# The dates in New York and Santiago precede a DST change, which Santiago makes at midnight.
ZONES_AND_START_DATES = [
    ("Asia/Kolkata", date(2027, 3, 1)),
    ("America/New_York", date(2027, 3, 13)),
    ("America/New_York", date(2027, 11, 6)),
    ("America/Santiago", date(2026, 9, 5)),
]
LOCATIONS = [WorkLocation(uuid.UUID(int=index), f"Project {index}") for index in (1, 2)]
# Windows start and end on multiples of 4 hours, so these offsets hit ties and the bounds of grace.
PUNCH_OFFSETS = [timedelta(seconds=59), *(count * MINUTE for count in (0, -15, -16, 15, 16, 130))]


@dataclass(frozen=True)
class Scenario:
    zone: ZoneInfo
    start_date: date
    get_schedule: ScheduleLookup
    facts: AttendanceFacts


@st.composite
def generate_scenario(draw, windows):
    zone_name, start_date = draw(st.sampled_from(ZONES_AND_START_DATES))
    zone = ZoneInfo(zone_name)
    get_schedule = partial(build_day_schedule, PunchPolicy(windows=windows), zone)
    dates = st.dates(start_date, start_date + DAY)
    punches = [
        draw(_generate_punch(index, draw(dates), zone, get_schedule))
        for index in range(draw(st.integers(5, 8)))
    ]
    corrections = draw(st.lists(_generate_correction(dates, get_schedule), max_size=2))
    return Scenario(zone, start_date, get_schedule, AttendanceFacts(punches, corrections))


@st.composite
def _generate_punch(draw, index, local_date, zone, get_schedule):
    hour = draw(st.sampled_from(range(0, 24, 4)))
    at = build_instant(local_date, time(hour), zone) + draw(st.sampled_from(PUNCH_OFFSETS))
    work_date = find_work_date(at, zone, get_schedule)
    outcome = draw(st.sampled_from(["accepted", "accepted", "flagged", "rejected"]))
    return PunchFact(
        id=uuid.UUID(int=index),
        type=draw(st.sampled_from(["in", "out"])),
        at=at,
        work_date=work_date or local_date,
        outcome=outcome if work_date else "rejected",
        confirm_missed_out=draw(st.booleans()),
        location=draw(st.sampled_from(LOCATIONS)),
    )


@st.composite
def _generate_correction(draw, dates, get_schedule):
    work_date = draw(dates)
    hours = draw(st.lists(st.integers(0, 23), min_size=2, max_size=2, unique=True))
    in_at, out_at = resolve_correction_times(get_schedule(work_date), *map(time, hours))
    return CorrectionFact(work_date, in_at, out_at, draw(st.sampled_from(LOCATIONS)))
