from typing import Any


def format_title(message_key: str, params: dict[str, Any]) -> str:
    subject, _, outcome = message_key.partition("_")
    return f"{params.get('request_kind', subject)} {outcome}".capitalize()
