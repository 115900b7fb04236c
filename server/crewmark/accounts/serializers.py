from typing import Any

from rest_framework import serializers

from crewmark.accounts.choices import Language, UserStatus
from crewmark.accounts.models import MAX_USERNAME_LENGTH, Assignment, User
from crewmark.companies.serializers import ProjectSerializer

MAX_PASSWORD_LENGTH = 256


class PasswordField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False)


class UserReferenceSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    display_name = serializers.CharField()


class UserSerializer(UserReferenceSerializer):
    company_id = serializers.UUIDField()
    username = serializers.CharField()
    role_id = serializers.UUIDField()
    department_id = serializers.UUIDField(allow_null=True)
    department_name = serializers.CharField(source="department.name", allow_null=True)
    designation_id = serializers.UUIDField(allow_null=True)
    designation_name = serializers.CharField(source="designation.name", allow_null=True)
    supervisor_id = serializers.UUIDField(allow_null=True)
    status = serializers.ChoiceField(UserStatus.choices)
    has_device = serializers.BooleanField()


class OwnUserSerializer(UserSerializer):
    email = serializers.CharField()
    language = serializers.ChoiceField(Language.choices)
    reminders_enabled = serializers.BooleanField()
    approval_updates_enabled = serializers.BooleanField()


class AssignmentSerializer(serializers.Serializer[Assignment]):
    to = serializers.DateField(source="end_date", allow_null=True)
    project = ProjectSerializer()

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        return {"from": serializers.DateField(source="start_date"), **super().get_fields()}


class CompanyCodeSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(max_length=100)


class CredentialsSerializer(serializers.Serializer[Any]):
    company_id = serializers.UUIDField()
    username = serializers.CharField(max_length=MAX_USERNAME_LENGTH)
    password = PasswordField()


class RefreshTokenSerializer(serializers.Serializer[Any]):
    refresh_token = serializers.CharField(max_length=2000)


class AccessTokenSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()


class TokenPairSerializer(AccessTokenSerializer):
    refresh_token = serializers.CharField()


class SignInResultSerializer(TokenPairSerializer):
    user = OwnUserSerializer()
