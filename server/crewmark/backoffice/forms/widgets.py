import json
from typing import Any

from django import forms
from unfold.widgets import INPUT_CLASSES, UnfoldAdminPasswordWidget

from crewmark.companies.choices import Weekday

INPUT_CLASS = " ".join(INPUT_CLASSES)
WEEKDAY_CHOICES = [*Weekday.choices[1:], Weekday.choices[0]]


class DateInput(forms.DateInput):
    input_type = "date"

    def __init__(self) -> None:
        super().__init__({"class": INPUT_CLASS}, format="%Y-%m-%d")


class TimeInput(forms.TimeInput):
    input_type = "time"

    def __init__(self) -> None:
        super().__init__({"class": INPUT_CLASS}, format="%H:%M")


class NewPasswordInput(UnfoldAdminPasswordWidget):
    """Stops the browser from filling in the administrator's own password."""

    def __init__(self) -> None:
        super().__init__({"autocomplete": "new-password"})


class WeeklyWindowsWidget(forms.Widget):
    """A line per weekday. Each window submits a weekday, a start and an end input."""

    template_name = "backoffice/weekly_windows.html"

    def format_value(self, value: Any) -> str:
        return json.dumps(value or [])

    def get_context(self, name: str, value: Any, attrs: Any) -> dict[str, Any]:
        return {**super().get_context(name, value, attrs), "weekdays": WEEKDAY_CHOICES}

    def value_from_datadict(self, data: Any, files: Any, name: str) -> list[dict[str, Any]]:
        weekdays = {str(weekday): weekday for weekday in Weekday.values}
        inputs = [data.getlist(f"{name}_{part}") for part in ["weekday", "start", "end"]]
        return [
            {"weekday": weekdays.get(weekday), "start": start, "end": end}
            for weekday, start, end in sorted(set(zip(*inputs, strict=False)))
        ]

    def value_omitted_from_data(self, data: Any, files: Any, name: str) -> bool:
        # A week without windows submits no inputs, and that is a value.
        return False
