"""What both export layouts share."""

PERSON_FIELDS_BY_COLUMN = {
    "username": "user__username",
    "display_name": "user__display_name",
    "department": "user__department__name",
    "designation": "user__designation__name",
}
DURATION_COLUMNS = ["worked_minutes", "worked_hours", "overtime_minutes", "overtime_hours"]


def build_duration_cells(worked_minutes: int, overtime_minutes: int) -> list[float]:
    return [
        worked_minutes,
        _convert_to_hours(worked_minutes),
        overtime_minutes,
        _convert_to_hours(overtime_minutes),
    ]


def _convert_to_hours(minutes: int) -> float:
    return round(minutes / 60, 2)
