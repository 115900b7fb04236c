from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from crewmark.accounts.serializers import AssignmentSerializer, UserSerializer
from crewmark.attendance.choices import DayStatus, PunchState
from crewmark.attendance.serializers.days import PairSerializer
from crewmark.attendance.serializers.today import TodaySerializer, serialize_today
from crewmark.companies.serializers import PunchPolicySerializer, RoleSerializer
from crewmark.reports.team.board import BoardMember
from crewmark.reports.team.members import MemberProfile


class DirectReportSerializer(serializers.Serializer[MemberProfile]):
    role = RoleSerializer(source="user.role")
    policy = PunchPolicySerializer(source="user.role.policy")
    assignments = AssignmentSerializer(source="user.assignments", many=True)
    face_enrolled_at = serializers.DateTimeField(allow_null=True)
    latest_pair = PairSerializer(allow_null=True, help_text="From the last 7 days.")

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


class BoardMemberSerializer(serializers.Serializer[BoardMember]):
    id = serializers.UUIDField(source="user.id")
    display_name = serializers.CharField(source="user.display_name")
    designation_name = serializers.CharField(source="user.designation_name", allow_null=True)
    has_device = serializers.BooleanField(source="user.has_device")
    is_direct_report = serializers.BooleanField()
    site_id = serializers.UUIDField(
        source="site.id",
        allow_null=True,
        help_text="The site of the work date's last counted punch, else the only assigned site.",
    )
    site_name = serializers.CharField(source="site.name", allow_null=True)
    date = serializers.DateField(source="today.summary.date")
    status = serializers.ChoiceField(
        DayStatus.choices, source="today.summary.status", allow_null=True
    )
    punch_state = serializers.ChoiceField(PunchState.choices, source="today.summary.punch_state")
    first_in = serializers.DateTimeField(source="today.summary.first_in", allow_null=True)
    last_out = serializers.DateTimeField(source="today.summary.last_out", allow_null=True)
    open_pair_started_at = serializers.DateTimeField(
        source="today.summary.open_pair.in_at", allow_null=True
    )
    open_pair_until = serializers.DateTimeField(
        source="today.summary.open_pair.open_until",
        allow_null=True,
        help_text="The open pair's day end.",
    )
    flagged_punch_count = serializers.IntegerField(source="today.summary.flagged_punch_count")
    holiday_name = serializers.CharField(source="today.summary.holiday_name", allow_null=True)
    is_working_day = serializers.BooleanField(source="today.summary.day.is_working_day")
    leave_end = serializers.DateField(source="today.leave_end", allow_null=True)
    missed_out_date = serializers.DateField(
        allow_null=True, help_text="The latest uncorrected missed out of the last 7 days."
    )


class TeamBoardSerializer(serializers.Serializer[Any]):
    members = BoardMemberSerializer(many=True)
