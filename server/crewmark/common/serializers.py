"""Input fields that are stricter than REST framework's, and serializers that several apps use."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

# Date arithmetic overflows near years 1 and 9999.
MIN_YEAR = 1900
MAX_YEAR = 2999


def _validate_year(year: int) -> None:
    if not MIN_YEAR <= year <= MAX_YEAR:
        raise serializers.ValidationError(
            f"year={year} is outside {MIN_YEAR}..{MAX_YEAR}", code="out_of_range"
        )


def validate_date_range(
    start_date: date, end_date: date, *, max_day_count: int, field_name: str
) -> None:
    """Raise ValidationError on `field_name` if the inclusive range is reversed or too long."""
    day_count = (end_date - start_date).days + 1
    if day_count < 1:
        message = f"end_date={end_date} is before start_date={start_date}"
        raise serializers.ValidationError({field_name: message}, code="end_before_start")
    if day_count > max_day_count:
        message = f"day_count={day_count} exceeds limit={max_day_count}"
        raise serializers.ValidationError({field_name: message}, code="range_too_long")


class BoundedDateField(serializers.DateField):
    def to_internal_value(self, value: date | str) -> date:
        parsed_date = super().to_internal_value(value)
        _validate_year(parsed_date.year)
        return parsed_date


class OffsetDateTimeField(serializers.DateTimeField):
    def enforce_timezone(self, value: datetime) -> datetime:
        if value.tzinfo is None:
            raise serializers.ValidationError("timestamp has no UTC offset", code="missing_offset")
        _validate_year(value.year)
        return super().enforce_timezone(value)


# OpenAPI's `time` format requires seconds.
@extend_schema_field({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d$"})
class ClockTimeField(serializers.TimeField):
    format = "%H:%M"
    input_formats = ["%H:%M"]


class ClientIdField(serializers.UUIDField):
    """An id that the client generates. The app's response schemas refuse other UUID versions."""

    def to_internal_value(self, data: UUID | str | int) -> UUID:
        client_id = super().to_internal_value(data)
        if client_id.version != 4:
            raise serializers.ValidationError(
                f"{client_id} is not a version 4 UUID", code="invalid"
            )
        return client_id


class DateRangeSerializer(serializers.Serializer[Any]):
    """Reads the inclusive `from` and `to` parameters into `start_date` and `end_date`."""

    max_day_count: int

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # `from` is a Python keyword, so it cannot be a class attribute.
        return {
            "from": BoundedDateField(source="start_date"),
            "to": BoundedDateField(source="end_date"),
            **super().get_fields(),
        }

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_date_range(
            attrs["start_date"],
            attrs["end_date"],
            max_day_count=self.max_day_count,
            field_name="to",
        )
        return attrs


class NamedRecordSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
