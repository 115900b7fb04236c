from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from crewmark.accounts.serializers import (
    AssignmentSerializer,
    UserReferenceSerializer,
    UserSerializer,
)
from crewmark.attendance.choices import DayStatus, PunchState
from crewmark.attendance.serializers.days import PairSerializer
from crewmark.attendance.serializers.today import TodaySerializer, serialize_today
from crewmark.companies.serializers import PunchPolicySerializer, RoleSerializer
from crewmark.reports.team.members import MemberProfile


class DirectReportSerializer(serializers.Serializer[MemberProfile]):
    role = RoleSerializer(source="user.role")
    policy = PunchPolicySerializer(source="user.role.policy")
    assignments = AssignmentSerializer(source="user.assignments", many=True)
    face_enrolled_at = serializers.DateTimeField(allow_null=True)
    latest_pair = PairSerializer(allow_null=True)

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # The API has the user's own fields at the top level, not nested.
        user_fields = UserSerializer().get_fields()
        for name, field in user_fields.items():
            field.source = f"user.{field.source or name}"
        return {**user_fields, **super().get_fields()}


class TeamMemberSerializer(DirectReportSerializer):
    is_direct_report = serializers.BooleanField()
    today = serializers.SerializerMethodField()

    @extend_schema_field(TodaySerializer)
    def get_today(self, profile: MemberProfile) -> Any:
        return serialize_today(profile.user)


class BoardMemberSerializer(UserReferenceSerializer):
    """A member and their own "today", which on a night shift can be the previous date."""

    designation_name = serializers.CharField(allow_null=True)
    has_device = serializers.BooleanField()
    is_direct_report = serializers.BooleanField()
    site_id = serializers.UUIDField(
        allow_null=True,
        help_text="The site of the date's last counted punch, else the only assigned site.",
    )
    site_name = serializers.CharField(allow_null=True)
    date = serializers.DateField()
    status = serializers.ChoiceField(DayStatus.choices, allow_null=True)
    punch_state = serializers.ChoiceField(PunchState.choices)
    first_in = serializers.DateTimeField(allow_null=True)
    last_out = serializers.DateTimeField(allow_null=True)
    open_pair_started_at = serializers.DateTimeField(allow_null=True)
    open_pair_until = serializers.DateTimeField(allow_null=True, help_text="The pair's day end.")
    has_missed_out = serializers.BooleanField()
    flagged_punch_count = serializers.IntegerField()
    holiday_name = serializers.CharField(allow_null=True)
    is_working_day = serializers.BooleanField()
    leave_end = serializers.DateField(allow_null=True)


class TeamBoardSerializer(serializers.Serializer[Any]):
    members = BoardMemberSerializer(many=True)
