"""Notification titles and email text. Only what is emailed is translated here."""

import json
from datetime import date, datetime
from functools import cache
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

LOCALE_DIRECTORY = Path(__file__).parent / "locales"


def format_title(message_key: str, params: dict[str, Any], language: str) -> str:
    title = _load_locale(language)["titles"][message_key]
    variant = params.get("leave_type") or params.get("request_kind") or params.get("punch_type")
    return str(title[variant] if variant else title)


def format_email_body(params: dict[str, Any], language: str, zone: ZoneInfo) -> str:
    locale = _load_locale(language)
    values = {
        "member": params.get("member_name"),
        "date": _format_period(params, language, zone),
        "decider": params["decider_name"],
        "comment": params.get("comment"),
    }
    lines = [f"{locale['labels'][name]}: {value}" for name, value in values.items() if value]
    return "\n".join([*lines, "", locale["footer"]])


def _format_period(params: dict[str, Any], language: str, zone: ZoneInfo) -> str:
    if "at" in params:
        punched_at = datetime.fromisoformat(params["at"]).astimezone(zone)
        return f"{_format_date(punched_at, language)}, {punched_at:%H:%M}"
    iso_dates = sorted({params["start_date"], params["end_date"]})
    return " - ".join(_format_date(date.fromisoformat(value), language) for value in iso_dates)


def _format_date(value: date, language: str) -> str:
    return f"{value.day} {_load_locale(language)['months'][value.month - 1]} {value.year}"


@cache
def _load_locale(language: str) -> Any:
    return json.loads((LOCALE_DIRECTORY / f"{language}.json").read_text(encoding="utf-8"))
