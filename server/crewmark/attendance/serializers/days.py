from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from crewmark.attendance.choices import DayStatus, PairState, PunchState
from crewmark.attendance.models import DaySummary
from crewmark.attendance.rules.pairs import Pair
from crewmark.attendance.rules.schedule import Window
from crewmark.common.serializers import DateRangeSerializer
from crewmark.companies.choices import LeaveType


class DayRangeQuerySerializer(DateRangeSerializer):
    max_day_count = 62


class DayWindowSerializer(serializers.Serializer[Window]):
    starts_at = serializers.DateTimeField()
    ends_at = serializers.DateTimeField()
    grace_minutes = serializers.IntegerField()


class PairSerializer(serializers.Serializer[Pair]):
    work_date = serializers.DateField()
    in_at = serializers.DateTimeField()
    out_at = serializers.DateTimeField(allow_null=True)
    open_until = serializers.DateTimeField(
        allow_null=True, help_text="Day end: the last minute in which an out can close the pair."
    )
    minutes = serializers.IntegerField()
    state = serializers.SerializerMethodField()
    is_correction = serializers.BooleanField()
    project_id = serializers.UUIDField(source="location.project_id")
    project_name = serializers.CharField(source="location.project_name")
    site_id = serializers.UUIDField(source="location.site_id", allow_null=True)
    site_name = serializers.CharField(source="location.site_name", allow_null=True)

    @extend_schema_field(serializers.ChoiceField(PairState.choices))
    def get_state(self, pair: Pair) -> PairState:
        return pair.get_state(timezone.now())


class DaySummarySerializer(serializers.Serializer[DaySummary]):
    user_id = serializers.UUIDField()
    date = serializers.DateField()
    status = serializers.ChoiceField(DayStatus.choices, allow_null=True)
    punch_state = serializers.ChoiceField(PunchState.choices)
    first_in = serializers.DateTimeField(allow_null=True)
    last_out = serializers.DateTimeField(allow_null=True)
    worked_minutes = serializers.IntegerField()
    overtime_minutes = serializers.IntegerField()
    pairs = PairSerializer(source="day.pairs", many=True)
    open_pair_started_at = serializers.DateTimeField(source="open_pair.in_at", allow_null=True)
    has_missed_out = serializers.BooleanField()
    flagged_punch_count = serializers.IntegerField()
    leave_type = serializers.ChoiceField(LeaveType.choices, allow_null=True)
    is_half_day_leave = serializers.BooleanField()
    leave_day_count = serializers.FloatField()
    holiday_name = serializers.CharField(allow_null=True)
    is_working_day = serializers.BooleanField(source="day.is_working_day")
    allows_any_time = serializers.BooleanField(source="day.schedule.allows_any_time")
    windows = DayWindowSerializer(source="day.schedule.windows", many=True)
