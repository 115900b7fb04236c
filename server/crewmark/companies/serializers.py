from typing import Any

from rest_framework import serializers

from crewmark.common.serializers import ClockTimeField, NamedRecordSerializer
from crewmark.companies.choices import PunchMethod
from crewmark.companies.models import Holiday


class CompanySerializer(NamedRecordSerializer):
    code = serializers.CharField()
    timezone = serializers.CharField()


class PolicyWindowSerializer(serializers.Serializer[Any]):
    weekday = serializers.IntegerField(help_text="0 is Sunday.")
    start = serializers.CharField()
    end = serializers.CharField()


class PunchPolicySerializer(NamedRecordSerializer):
    geofence_required = serializers.BooleanField()
    windows = PolicyWindowSerializer(many=True)
    grace_minutes = serializers.IntegerField()
    late_after = ClockTimeField(allow_null=True)
    working_weekdays = serializers.ListField(child=serializers.IntegerField())


class RoleSerializer(NamedRecordSerializer):
    is_supervisor = serializers.BooleanField()
    punch_method = serializers.ChoiceField(PunchMethod.choices)
    selfie_fallback = serializers.BooleanField()
    policy_id = serializers.UUIDField()


class HolidaySerializer(serializers.Serializer[Holiday]):
    date = serializers.DateField()
    name = serializers.CharField()


class SiteSerializer(NamedRecordSerializer):
    company_id = serializers.UUIDField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    radius_m = serializers.IntegerField()
    active = serializers.BooleanField()


class ProjectSerializer(NamedRecordSerializer):
    active = serializers.BooleanField()
    sites = SiteSerializer(many=True)
