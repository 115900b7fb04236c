import re
from typing import Any
from zoneinfo import available_timezones

from django.core.exceptions import ValidationError

from crewmark.companies.choices import Weekday

CLOCK_TIME_PATTERN = re.compile(r"([01][0-9]|2[0-3]):[0-5][0-9]")


def validate_timezone(name: str) -> None:
    if name not in available_timezones():
        raise ValidationError(f"“{name}” is not a timezone name such as Asia/Kolkata.")


def validate_windows(windows: Any) -> None:
    if not isinstance(windows, list) or not all(map(_is_valid_window, windows)):
        raise ValidationError("Each window needs a weekday, and a start and an end such as 08:00.")


def _is_valid_window(window: Any) -> bool:
    match window:
        case {"weekday": int(weekday), "start": str(start), "end": str(end)}:
            return weekday in Weekday.values and all(
                map(CLOCK_TIME_PATTERN.fullmatch, (start, end))
            )
    return False
