"""Creates the demo company, with the parts that depend on the time of its first start."""

import json
from calendar import SATURDAY
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from django.conf import settings

from crewmark.attendance.rules.clock import DAY, build_instant
from crewmark.companies.models import Company
from dev.company_file import Record, load_company
from dev.demo.scenario import DAYS_SINCE_JOINING

COMPANY_FILE_PATH = settings.BASE_DIR.parent / "dev" / "demo-company.json"
TARGET_LOCAL_MINUTE = 11 * 60 + 30
WEEKEND_PENALTY_MINUTES = 45
# In any season, no two neighbours are more than two hours apart.
TIMEZONES = [
    "Pacific/Honolulu",
    "America/Anchorage",
    "America/Los_Angeles",
    "America/Mexico_City",
    "America/Bogota",
    "America/Sao_Paulo",
    "Atlantic/Cape_Verde",
    "Africa/Lagos",
    "Africa/Nairobi",
    "Asia/Dubai",
    "Asia/Kolkata",
    "Asia/Bangkok",
    "Asia/Tokyo",
    "Australia/Brisbane",
    "Pacific/Fiji",
]
HOLIDAY_NAMES_BY_WEEK_OFFSET = {-2: "Founders' Day", 3: "Builders' Day", 9: "Community Day"}


def read_company_file() -> Record:
    company_file: Record = json.loads(COMPANY_FILE_PATH.read_bytes())
    return company_file


def create_demo_company(*, code: str, history_day_count: int, now: datetime) -> Company:
    zone = find_midday_zone(now)
    today = now.astimezone(zone).date()
    company_file = read_company_file()
    company_file["company"].update(code=code, timezone=zone.key)
    company_file["holidays"] = _build_holidays(today)
    for user in company_file["users"]:
        age_in_days = min(
            history_day_count, DAYS_SINCE_JOINING.get(user["username"], history_day_count)
        )
        user["createdAt"] = build_instant(today - age_in_days * DAY, time(), zone).isoformat()
    return load_company(company_file)


def find_midday_zone(now: datetime) -> ZoneInfo:
    def compute_gap_minutes(zone: ZoneInfo) -> int:
        local_time = now.astimezone(zone)
        penalty = WEEKEND_PENALTY_MINUTES if local_time.weekday() >= SATURDAY else 0
        return abs(local_time.hour * 60 + local_time.minute - TARGET_LOCAL_MINUTE) + penalty

    return min(map(ZoneInfo, TIMEZONES), key=compute_gap_minutes)


def _build_holidays(today: date) -> list[dict[str, str]]:
    monday = today - today.weekday() * DAY
    return [
        {"date": (monday + week_offset * 7 * DAY).isoformat(), "name": name}
        for week_offset, name in HOLIDAY_NAMES_BY_WEEK_OFFSET.items()
    ]
