from typing import Any

from rest_framework import serializers

from crewmark.accounts.serializers import AssignmentSerializer, UserSerializer
from crewmark.attendance.serializers.days import PairSerializer
from crewmark.companies.serializers import PunchPolicySerializer, RoleSerializer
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
