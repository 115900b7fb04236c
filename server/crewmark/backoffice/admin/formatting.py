"""Formats values for the read-only pages, in the company's timezone."""

from datetime import datetime

from django.utils.formats import date_format
from django.utils.timezone import localtime


def format_instant(instant: datetime) -> str:
    return date_format(localtime(instant), "DATETIME_FORMAT")


def format_code(code: str) -> str:
    return code.replace("_", " ").capitalize()


def format_clock_time(instant: datetime | None) -> str:
    return f"{localtime(instant):%H:%M}" if instant else "-"


def format_duration(minute_count: int) -> str:
    return f"{minute_count // 60}h {minute_count % 60:02}m"
