"""The fixed part of the demo's history, which gives every screen something recent to show."""

from enum import Enum, auto

FIRST_WORKER_USERNAME = "a.rao"
ENROLLED_WORKER_USERNAME = "e.costa"
NEW_WORKER_USERNAME = "g.holm"
# Today's punches of these logins are left to the developer.
MANUAL_USERNAMES = [FIRST_WORKER_USERNAME, ENROLLED_WORKER_USERNAME, "p.menon"]
# Everyone else was there from the start of the history.
DAYS_SINCE_JOINING = {
    NEW_WORKER_USERNAME: 0,
    ENROLLED_WORKER_USERNAME: 14,
    **dict.fromkeys(["v.petrov", "s.eze", "b.roy", "c.ortiz"], 14),
    **dict.fromkeys(["d.torres", "l.adeyemi", "r.uddin", "y.tanaka"], 21),
}


class DayPattern(Enum):
    REGULAR = auto()
    LATE = auto()
    ABSENT = auto()
    SPLIT = auto()
    LEFT_EARLY = auto()
    MISSED_OUT = auto()
    DELAYED_SYNC = auto()
    MOCK_LOCATION = auto()
    BLURRED_PHOTO = auto()


# Index 0 is today, 1 the working day before it, and so on.
RECENT_PATTERNS: list[dict[str, DayPattern]] = [
    {
        "l.vega": DayPattern.LATE,
        "a.singh": DayPattern.LATE,
        "m.das": DayPattern.ABSENT,
        "i.ali": DayPattern.ABSENT,
        "t.berg": DayPattern.LEFT_EARLY,
        "r.nair": DayPattern.SPLIT,
        "p.nowak": DayPattern.DELAYED_SYNC,
        "f.noor": DayPattern.DELAYED_SYNC,
    },
    {
        "a.rao": DayPattern.SPLIT,
        "e.costa": DayPattern.BLURRED_PHOTO,
        "k.mensah": DayPattern.MOCK_LOCATION,
        "a.singh": DayPattern.DELAYED_SYNC,
        "t.berg": DayPattern.REGULAR,
        "l.vega": DayPattern.MISSED_OUT,
    },
    {
        "a.rao": DayPattern.REGULAR,
        "m.das": DayPattern.MISSED_OUT,
        "r.nair": DayPattern.MISSED_OUT,
        "j.lima": DayPattern.MISSED_OUT,
        "i.ali": DayPattern.MISSED_OUT,
    },
    {"a.rao": DayPattern.LATE},
    {"a.rao": DayPattern.REGULAR},
    {"a.rao": DayPattern.MISSED_OUT},
    {"a.rao": DayPattern.REGULAR},
    {"a.rao": DayPattern.MISSED_OUT},
]
