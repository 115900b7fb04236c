"""Parsers for one cell's text. Each raises ValidationError with the cause and the fix."""

import re
import unicodedata
from contextlib import suppress
from datetime import date
from time import strptime

from django.core.exceptions import ValidationError
from django.core.validators import validate_email

from crewmark.accounts.models import MAX_USERNAME_LENGTH, User

MAX_NAME_LENGTH = 100
MAX_EMAIL_LENGTH = 254

# Zero-width spaces and direction marks come along with pasted text. Joiners belong to names.
INVISIBLE_CHARACTER_PATTERN = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
CONTROL_CHARACTER_PATTERN = re.compile("[\x00-\x08\x0e-\x1b\x7f]")
FORMULA_ERRORS = {"#DIV/0!", "#N/A", "#NAME?", "#NULL!", "#NUM!", "#REF!", "#VALUE!"}
BOOLEANS = {
    **dict.fromkeys(["yes", "y", "true", "1", "1.0"], True),
    **dict.fromkeys(["no", "n", "false", "0", "0.0"], False),
}
UNAMBIGUOUS_DATE_FORMATS = ["%Y %m %d", "%d %b %Y", "%d %B %Y", "%b %d %Y", "%B %d %Y"]


def clean_cell(cell: str) -> str:
    text = INVISIBLE_CHARACTER_PATTERN.sub("", cell).strip()
    if text in FORMULA_ERRORS:
        raise ValidationError(f"The cell shows the error {text}. Fix its formula or clear it.")
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise ValidationError("The cell has a hidden control character. Type it again.")
    return text


def fold_heading(heading: str) -> str:
    """Reduce "Display Name", "display_name" and "DISPLAY-NAME *" to one key."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", heading).lower()))


def fold_name(name: str) -> str:
    """Return the key by which a cell refers to a role, department, project or site."""
    return " ".join(unicodedata.normalize("NFKC", name).lower().split())


def parse_text(text: str, max_length: int = MAX_NAME_LENGTH) -> str:
    return _limit_length(" ".join(unicodedata.normalize("NFC", text).split()), max_length)


def parse_username(text: str) -> str:
    return _limit_length(User.normalize_username(text), MAX_USERNAME_LENGTH)


def parse_email(text: str) -> str:
    email = _limit_length(text, MAX_EMAIL_LENGTH)
    try:
        validate_email(email)
    except ValidationError as error:
        raise ValidationError(f"“{email}” is not an email address. Fix it or clear it.") from error
    return email


def parse_boolean(text: str) -> bool:
    key = fold_name(parse_text(text))
    if key not in BOOLEANS:
        raise ValidationError(f"Write Yes or No in place of “{text}”.")
    return BOOLEANS[key]


def parse_date(text: str) -> date:
    date_text = re.sub(r"[ t]00:00(:00)?$", "", fold_name(parse_text(text)))
    date_text = re.sub(r"[-/., ]+", " ", date_text)
    if re.fullmatch(r"\d{1,2} \d{1,2} \d{2,4}", date_text):
        raise ValidationError(
            f"“{text}” is ambiguous: some countries put the day first and others the month. "
            "Write dates as YYYY-MM-DD, such as 2027-04-23."
        )
    for date_format in UNAMBIGUOUS_DATE_FORMATS:
        with suppress(ValueError):
            return date(*strptime(date_text, date_format)[:3])
    raise ValidationError(f"“{text}” is not a date. Write it as YYYY-MM-DD, such as 2027-04-23.")


def parse_degrees(text: str, limit: int) -> float:
    number_text = fold_name(parse_text(text)).replace(",", ".").replace("\N{MINUS SIGN}", "-")
    if not re.fullmatch(r"[-+]?\d*\.?\d+(e[-+]?\d+)?°?", number_text):
        raise ValidationError(f"“{text}” is not in decimal degrees, such as 12.9716 or -0.1276.")
    degrees = float(number_text.removesuffix("°"))
    if abs(degrees) > limit:
        raise ValidationError(f"“{text}” is not between -{limit} and {limit}.")
    return degrees


def parse_metres(text: str, minimum: int, maximum: int) -> int:
    # Any other reading of "1,500" or "1.500" would be far below the minimum.
    number_text = re.sub(r"^(\d)[., ](\d{3})\b", r"\1\2", fold_name(parse_text(text)))
    match = re.fullmatch(r"(\d+)([.,]0+)? ?m?", number_text)
    if not match or not minimum <= int(match[1]) <= maximum:
        raise ValidationError(
            f"“{text}” is not a whole number of metres from {minimum} to {maximum}."
        )
    return int(match[1])


def _limit_length(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise ValidationError(f"The cell has {len(text)} characters. The limit is {max_length}.")
    return text
