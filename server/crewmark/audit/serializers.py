from typing import Any

from rest_framework import serializers

from crewmark.audit.models import AuditEntry


class AuditEntryQuerySerializer(serializers.Serializer[Any]):
    subject_id = serializers.UUIDField(required=False)


class AuditEntrySerializer(serializers.Serializer[AuditEntry]):
    id = serializers.UUIDField()
    actor_id = serializers.UUIDField()
    actor_name = serializers.CharField(source="actor.display_name")
    subject_id = serializers.UUIDField()
    action = serializers.CharField()
    entity_id = serializers.UUIDField()
    at = serializers.DateTimeField()
    details = serializers.DictField()
