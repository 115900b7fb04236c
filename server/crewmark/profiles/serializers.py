from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from crewmark.accounts.choices import Language
from crewmark.accounts.serializers import OwnUserSerializer, PasswordField, UserReferenceSerializer
from crewmark.attendance.models import DaySummary
from crewmark.attendance.serializers.days import DaySummarySerializer, PairSerializer
from crewmark.attendance.serializers.punches import PunchSerializer
from crewmark.companies.serializers import (
    CompanySerializer,
    HolidaySerializer,
    PunchPolicySerializer,
    RoleSerializer,
)
from crewmark.profiles.selectors import Profile


class ProfileSerializer(serializers.Serializer[Profile]):
    user = OwnUserSerializer()
    company = CompanySerializer(source="user.company")
    role = RoleSerializer(source="user.role")
    policy = PunchPolicySerializer(source="user.role.policy")
    holidays = HolidaySerializer(many=True)
    approver = UserReferenceSerializer(allow_null=True)
    face_enrolled_at = serializers.DateTimeField(
        source="face_enrolment.created_at", allow_null=True
    )


class PreferencesSerializer(serializers.Serializer[Any]):
    language = serializers.ChoiceField(Language.choices, required=False)
    reminders_enabled = serializers.BooleanField(required=False)
    approval_updates_enabled = serializers.BooleanField(required=False)


class PasswordChangeSerializer(serializers.Serializer[Any]):
    current_password = PasswordField()
    new_password = PasswordField()


class TodaySerializer(DaySummarySerializer):
    """Today's summary, its punches, and a missed out that the next "in" should confirm."""

    punches = serializers.SerializerMethodField()
    earlier_missed_out = serializers.SerializerMethodField()

    @extend_schema_field(PunchSerializer(many=True))
    def get_punches(self, summary: DaySummary) -> Any:
        return PunchSerializer(self.context["punches"], many=True).data

    @extend_schema_field(PairSerializer(allow_null=True))
    def get_earlier_missed_out(self, summary: DaySummary) -> Any:
        pair = self.context["earlier_missed_out"]
        return PairSerializer(pair).data if pair else None
