from typing import Any

from rest_framework import serializers

from crewmark.common.photos import PhotoField
from crewmark.common.serializers import OffsetDateTimeField
from crewmark.faces.models import MAX_CONSENT_VERSION_LENGTH, FaceEnrolment


class FaceCapturesSerializer(serializers.Serializer[Any]):
    front = PhotoField()
    left = PhotoField()
    right = PhotoField()
    consent_at = OffsetDateTimeField()
    consent_version = serializers.CharField(max_length=MAX_CONSENT_VERSION_LENGTH)


class FaceEnrolmentSerializer(serializers.Serializer[FaceEnrolment]):
    user_id = serializers.UUIDField()
    enrolled_by = serializers.UUIDField(source="enrolled_by_id")
    consent_at = serializers.DateTimeField()
    consent_version = serializers.CharField()
    template_ref = serializers.UUIDField(
        source="id", help_text="Identifies the template, which never leaves the server."
    )
    created_at = serializers.DateTimeField()
