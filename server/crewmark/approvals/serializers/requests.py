from collections.abc import Sequence
from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework import serializers

from crewmark.accounts.models import User
from crewmark.accounts.serializers import UserReferenceSerializer
from crewmark.approvals.choices import RequestKind
from crewmark.approvals.selectors.correction_impact import HoursChange
from crewmark.approvals.selectors.leave_balances import LeaveBalance
from crewmark.approvals.selectors.leave_impact import AllowanceImpact, LeavePreview
from crewmark.approvals.selectors.request_context import RequestContext, list_request_contexts
from crewmark.attendance.choices import AttendanceRequestKind, RequestStatus
from crewmark.attendance.models.requests import AnyRequest
from crewmark.common.serializers import ClockTimeField
from crewmark.companies.choices import LeaveType


class LeaveBalanceSerializer(serializers.Serializer[LeaveBalance]):
    type = serializers.ChoiceField(LeaveType.choices)
    year = serializers.IntegerField()
    used_day_count = serializers.FloatField()
    allowance_day_count = serializers.FloatField(allow_null=True)


class AllowanceImpactSerializer(serializers.Serializer[AllowanceImpact]):
    year = serializers.IntegerField()
    allowance_day_count = serializers.FloatField()
    remaining_day_count = serializers.FloatField(help_text="After approval. Can be negative.")


class LeavePreviewSerializer(serializers.Serializer[LeavePreview]):
    day_count = serializers.FloatField()
    allowance_impacts = AllowanceImpactSerializer(many=True)
    overlaps_approved_leave = serializers.BooleanField()


class HoursChangeSerializer(serializers.Serializer[HoursChange]):
    date = serializers.DateField()
    minutes_before = serializers.IntegerField()
    minutes_after = serializers.IntegerField()


class RequestApproverSerializer(serializers.Serializer[Any]):
    approver = UserReferenceSerializer(allow_null=True)


class BaseRequestSerializer(serializers.Serializer[RequestContext]):
    id = serializers.UUIDField(source="request.id")
    user_id = serializers.UUIDField(source="request.user_id")
    user_name = serializers.CharField(source="request.user.display_name")
    filed_by = serializers.UUIDField(source="request.filed_by_id")
    filed_by_name = serializers.CharField(source="request.filed_by.display_name")
    created_at = serializers.DateTimeField(source="request.created_at")
    reason = serializers.CharField(source="request.reason")
    status = serializers.ChoiceField(RequestStatus.choices, source="request.status")
    decided_by = serializers.UUIDField(
        source="request.decided_by_id", allow_null=True, help_text="Who decided or cancelled it."
    )
    decided_by_name = serializers.CharField(
        source="request.decided_by.display_name", allow_null=True
    )
    decided_at = serializers.DateTimeField(source="request.decided_at", allow_null=True)
    comment = serializers.CharField(source="request.comment", allow_null=True)
    approver = UserReferenceSerializer(
        allow_null=True, help_text="While pending, the nearest supervisor who may approve it."
    )
    can_approve = serializers.BooleanField(source="authority.can_approve")
    can_reject = serializers.BooleanField(source="authority.can_reject")
    can_cancel = serializers.BooleanField()


class LeaveRequestSerializer(BaseRequestSerializer):
    kind = serializers.ChoiceField([RequestKind.LEAVE.value], source="request.kind")
    type = serializers.ChoiceField(LeaveType.choices, source="request.type")
    start = serializers.DateField(source="request.start")
    end = serializers.DateField(source="request.end")
    half_day = serializers.BooleanField(source="request.half_day")
    day_count = serializers.FloatField()
    allowance_impacts = AllowanceImpactSerializer(many=True, help_text="Only while pending.")
    away_teammates = UserReferenceSerializer(
        many=True, help_text="Only while pending, and only for a supervisor."
    )


class AttendanceRequestSerializer(BaseRequestSerializer):
    kind = serializers.ChoiceField(AttendanceRequestKind.choices, source="request.kind")
    date = serializers.DateField(source="request.date")
    in_at = ClockTimeField(source="request.in_at", allow_null=True)
    out_at = ClockTimeField(source="request.out_at", allow_null=True)
    project_id = serializers.UUIDField(source="request.project_id", allow_null=True)
    project_name = serializers.CharField(source="request.project.name", allow_null=True)
    hours = serializers.FloatField(source="request.hours", allow_null=True)
    requested_minutes = serializers.IntegerField(
        source="request.minutes", help_text="The length of the corrected pair or the overtime."
    )
    worked_minutes = serializers.IntegerField(help_text="As recorded on `date` now.")
    hours_changes = HoursChangeSerializer(
        many=True, help_text="For a pending correction: `date`, then other dates that it changes."
    )


def build_any_request_schema(*, many: bool) -> PolymorphicProxySerializer:
    return PolymorphicProxySerializer(
        component_name="AnyRequest",
        serializers=[LeaveRequestSerializer, AttendanceRequestSerializer],
        resource_type_field_name=None,
        many=many or None,
    )


def serialize_requests(*, viewer: User, requests: Sequence[AnyRequest]) -> list[dict[str, Any]]:
    leave_serializer = LeaveRequestSerializer()
    attendance_serializer = AttendanceRequestSerializer()
    return [
        leave_serializer.to_representation(context)
        if context.request.kind == RequestKind.LEAVE
        else attendance_serializer.to_representation(context)
        for context in list_request_contexts(viewer=viewer, requests=requests)
    ]
