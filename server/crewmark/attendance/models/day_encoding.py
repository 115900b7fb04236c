"""The JSON stored in a day summary's `schedule` and `pairs`. A change needs a data migration."""

from datetime import date, datetime, time
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from crewmark.attendance.rules.facts import WorkLocation
from crewmark.attendance.rules.pairs import Pair
from crewmark.attendance.rules.schedule import DaySchedule, Window


def encode_schedule(schedule: DaySchedule) -> dict[str, Any]:
    return {
        "timezone": schedule.zone.key,
        "windows": [
            {
                "starts_at": window.starts_at.isoformat(),
                "ends_at": window.ends_at.isoformat(),
                "grace_minutes": window.grace_minutes,
            }
            for window in schedule.windows
        ],
        "next_window_opens_at": _encode_time(schedule.next_window_opens_at),
        "late_after": _encode_time(schedule.late_after),
        "allows_any_time": schedule.allows_any_time,
        "is_working_weekday": schedule.is_working_weekday,
    }


def decode_schedule(work_date: date, data: dict[str, Any]) -> DaySchedule:
    return DaySchedule(
        work_date=work_date,
        zone=ZoneInfo(data["timezone"]),
        windows=tuple(
            Window(
                starts_at=datetime.fromisoformat(window["starts_at"]),
                ends_at=datetime.fromisoformat(window["ends_at"]),
                grace_minutes=window["grace_minutes"],
            )
            for window in data["windows"]
        ),
        next_window_opens_at=_decode_instant(data["next_window_opens_at"]),
        late_after=time.fromisoformat(data["late_after"]) if data["late_after"] else None,
        allows_any_time=data["allows_any_time"],
        is_working_weekday=data["is_working_weekday"],
    )


def encode_pair(pair: Pair) -> dict[str, Any]:
    return {
        "in_at": pair.in_at.isoformat(),
        "out_at": _encode_time(pair.out_at),
        "open_until": _encode_time(pair.open_until),
        "out_punch_id": _encode_id(pair.out_punch_id),
        "is_correction": pair.is_correction,
        "project_id": str(pair.location.project_id),
        "project_name": pair.location.project_name,
        "site_id": _encode_id(pair.location.site_id),
        "site_name": pair.location.site_name,
    }


def decode_pair(work_date: date, data: dict[str, Any]) -> Pair:
    return Pair(
        work_date=work_date,
        in_at=datetime.fromisoformat(data["in_at"]),
        out_at=_decode_instant(data["out_at"]),
        open_until=_decode_instant(data["open_until"]),
        out_punch_id=_decode_id(data["out_punch_id"]),
        is_correction=data["is_correction"],
        location=WorkLocation(
            project_id=UUID(data["project_id"]),
            project_name=data["project_name"],
            site_id=_decode_id(data["site_id"]),
            site_name=data["site_name"],
        ),
    )


def _encode_time(value: datetime | time | None) -> str | None:
    return None if value is None else value.isoformat()


def _decode_instant(value: str | None) -> datetime | None:
    return None if value is None else datetime.fromisoformat(value)


def _encode_id(value: UUID | None) -> str | None:
    return None if value is None else str(value)


def _decode_id(value: str | None) -> UUID | None:
    return None if value is None else UUID(value)
