from typing import Any

from rest_framework import serializers

from crewmark.approvals.choices import Decision, RequestKind
from crewmark.attendance.choices import AttendanceRequestKind, RequestStatus
from crewmark.attendance.models.requests import (
    MAX_LEAVE_DAY_COUNT,
    MAX_OVERTIME_HOURS,
    MAX_TEXT_LENGTH,
    MIN_OVERTIME_HOURS,
)
from crewmark.common.serializers import (
    MAX_YEAR,
    MIN_YEAR,
    BoundedDateField,
    ClientIdField,
    ClockTimeField,
    validate_date_range,
)
from crewmark.companies.choices import LeaveType

CORRECTION_FIELDS = {"in_at", "out_at", "project_id"}
OVERTIME_FIELDS = {"hours"}


class SubjectSerializer(serializers.Serializer[Any]):
    user_id = serializers.UUIDField(required=False, help_text="A team member. Default: the caller.")


class RequestQuerySerializer(SubjectSerializer):
    status = serializers.ChoiceField(RequestStatus.choices, required=False)


class LeaveBalanceQuerySerializer(SubjectSerializer):
    year = serializers.IntegerField(min_value=MIN_YEAR, max_value=MAX_YEAR, required=False)


class ApprovalQuerySerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(RequestKind.choices, required=False)


class SubmissionSerializer(SubjectSerializer):
    id = ClientIdField(required=False, help_text="Repeating it returns the stored request.")
    reason = serializers.CharField(max_length=MAX_TEXT_LENGTH, allow_blank=True, default="")

    def to_internal_value(self, data: Any) -> Any:
        """Treat a null field as an omitted one."""
        if isinstance(data, dict):
            data = {name: value for name, value in data.items() if value is not None}
        return super().to_internal_value(data)


class LeavePeriodSerializer(SubjectSerializer):
    type = serializers.ChoiceField(LeaveType.choices)
    start = BoundedDateField()
    end = BoundedDateField()
    half_day = serializers.BooleanField(default=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        start, end = attrs["start"], attrs["end"]
        validate_date_range(start, end, max_day_count=MAX_LEAVE_DAY_COUNT, field_name="end")
        if attrs["half_day"] and start != end:
            message = f"half_day requires start={start} to equal end={end}"
            raise serializers.ValidationError({"half_day": message}, code="multiple_dates")
        return attrs


class LeaveSubmissionSerializer(SubmissionSerializer, LeavePeriodSerializer):
    pass


class AttendanceSubmissionSerializer(SubmissionSerializer):
    kind = serializers.ChoiceField(AttendanceRequestKind.choices)
    date = BoundedDateField()
    in_at = ClockTimeField(required=False, allow_null=True)
    out_at = ClockTimeField(required=False, allow_null=True)
    project_id = serializers.UUIDField(required=False, allow_null=True)
    hours = serializers.DecimalField(
        max_digits=4,
        decimal_places=2,
        min_value=MIN_OVERTIME_HOURS,
        max_value=MAX_OVERTIME_HOURS,
        required=False,
        allow_null=True,
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Require the fields of the given `kind`, and drop those of the other."""
        if attrs["kind"] == AttendanceRequestKind.OVERTIME:
            _require_fields(attrs, ["hours"], condition="kind=overtime")
            return {name: attrs[name] for name in attrs.keys() - CORRECTION_FIELDS}
        _require_fields(attrs, ["in_at", "out_at"], condition="kind=correction")
        if attrs["in_at"] == attrs["out_at"]:
            message = f"out_at equals in_at={attrs['in_at']:%H:%M}"
            raise serializers.ValidationError({"out_at": message}, code="equal_times")
        return {name: attrs[name] for name in attrs.keys() - OVERTIME_FIELDS}


class DecisionSubmissionSerializer(serializers.Serializer[Any]):
    decision = serializers.ChoiceField(Decision.choices)
    comment = serializers.CharField(
        max_length=MAX_TEXT_LENGTH, required=False, allow_blank=True, allow_null=True
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["decision"] == Decision.REJECTED:
            _require_fields(attrs, ["comment"], condition="decision=rejected")
        return attrs


def _require_fields(attrs: dict[str, Any], names: list[str], *, condition: str) -> None:
    errors = {name: f"required when {condition}" for name in names if attrs.get(name) in (None, "")}
    if errors:
        raise serializers.ValidationError(errors, code="required")
