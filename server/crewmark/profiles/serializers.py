from typing import Any

from rest_framework import serializers

from crewmark.accounts.choices import Language
from crewmark.accounts.serializers import OwnUserSerializer, PasswordField, UserReferenceSerializer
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
