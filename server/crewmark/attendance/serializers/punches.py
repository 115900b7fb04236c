from typing import Any

from rest_framework import serializers

from crewmark.attendance.choices import PunchOutcome, PunchType
from crewmark.attendance.models import Punch
from crewmark.common.photos import PhotoField
from crewmark.common.serializers import BoundedDateField, ClientIdField, OffsetDateTimeField
from crewmark.companies.choices import PunchMethod

# Half of the Earth's circumference: no fix can be less accurate.
MAX_REPORTED_ACCURACY_M = 20_000_000


class PunchSubmissionSerializer(serializers.Serializer[Any]):
    id = ClientIdField()
    type = serializers.ChoiceField(PunchType.choices)
    at = OffsetDateTimeField()
    project_id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lng = serializers.FloatField(min_value=-180, max_value=180)
    accuracy_m = serializers.FloatField(min_value=0, max_value=MAX_REPORTED_ACCURACY_M)
    method = serializers.ChoiceField(PunchMethod.choices)
    photo = PhotoField(required=False)
    user_id = serializers.UUIDField(required=False, help_text="A direct report, for a proxy punch.")
    offline_queued = serializers.BooleanField(default=False)
    confirm_missed_out = serializers.BooleanField(default=False)
    location_mocked = serializers.BooleanField(default=False)
    device_model = serializers.CharField(max_length=100, allow_blank=True, default="")
    app_version = serializers.CharField(max_length=100, allow_blank=True, default="")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["method"] != PunchMethod.GPS and "photo" not in attrs:
            message = f"method={attrs['method']} requires a photo"
            raise serializers.ValidationError({"photo": message}, code="required")
        return attrs


class PunchQuerySerializer(serializers.Serializer[Any]):
    user_id = serializers.UUIDField(required=False)
    work_date = BoundedDateField(required=False)
    outcome = serializers.ChoiceField(PunchOutcome.choices, required=False)


class PunchSerializer(serializers.Serializer[Punch]):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    user_name = serializers.CharField(source="user.display_name")
    actor_id = serializers.UUIDField()
    actor_name = serializers.CharField(source="actor.display_name")
    proxy = serializers.BooleanField(source="is_proxy")
    type = serializers.ChoiceField(PunchType.choices)
    at = serializers.DateTimeField()
    server_at = serializers.DateTimeField()
    work_date = serializers.DateField()
    project_id = serializers.UUIDField()
    project_name = serializers.CharField(source="project.name")
    site_id = serializers.UUIDField()
    site_name = serializers.CharField(source="site.name")
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    accuracy_m = serializers.FloatField()
    distance_m = serializers.FloatField()
    method = serializers.ChoiceField(PunchMethod.choices)
    face_score = serializers.FloatField(allow_null=True)
    photo_path = serializers.SerializerMethodField()
    outcome = serializers.ChoiceField(PunchOutcome.choices)
    reason = serializers.CharField(allow_null=True)
    flags = serializers.ListField(child=serializers.CharField())
    offline_queued = serializers.BooleanField()
    device_model = serializers.CharField()
    app_version = serializers.CharField()
    reviewed_by_name = serializers.CharField(source="reviewed_by.display_name", allow_null=True)
    reviewed_at = serializers.DateTimeField(allow_null=True)
    review_comment = serializers.CharField(allow_null=True)

    def get_photo_path(self, punch: Punch) -> str | None:
        return f"/api/v1/punches/{punch.id}/photo" if punch.has_photo else None


class PunchRefusalSerializer(serializers.Serializer[Punch]):
    code = serializers.CharField(source="reason")
    detail = serializers.CharField(source="refusal_detail")
    punch = PunchSerializer(source="*")
