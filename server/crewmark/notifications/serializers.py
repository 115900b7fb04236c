from typing import Any

from rest_framework import serializers

from crewmark.notifications.models import Notification

MAX_READ_ID_COUNT = 1000


class MessageParamsSerializer(serializers.Serializer[Any]):
    """The values in a notification's text. Each message key uses some of them."""

    request_kind = serializers.CharField(required=False)
    leave_type = serializers.CharField(required=False)
    half_day = serializers.BooleanField(required=False)
    start_date = serializers.DateField(required=False)
    end_date = serializers.DateField(required=False)
    overtime_minutes = serializers.IntegerField(required=False)
    punch_type = serializers.CharField(required=False)
    work_date = serializers.DateField(required=False)
    at = serializers.DateTimeField(
        required=False, help_text="The time of the punch, or of the window's start or end."
    )
    window_closes_at = serializers.DateTimeField(required=False)
    member_name = serializers.CharField(
        required=False, help_text="Whose request or punch it is, if not the recipient's."
    )
    decider_name = serializers.CharField(required=False)
    comment = serializers.CharField(required=False)


class NotificationSerializer(serializers.Serializer[Notification]):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    kind = serializers.CharField()
    ref_id = serializers.CharField()
    title = serializers.CharField()
    message_key = serializers.CharField()
    message_params = MessageParamsSerializer()
    read = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class UnreadCountSerializer(serializers.Serializer[Any]):
    unread_count = serializers.IntegerField()


class MarkReadSerializer(serializers.Serializer[Any]):
    ids = serializers.ListField(
        child=serializers.UUIDField(),
        required=False,
        allow_null=True,
        max_length=MAX_READ_ID_COUNT,
        help_text="All of the caller's notifications if omitted.",
    )
