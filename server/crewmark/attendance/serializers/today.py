from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from crewmark.accounts.models import User
from crewmark.attendance.models import DaySummary
from crewmark.attendance.selectors.days import get_today
from crewmark.attendance.selectors.punches import list_day_punches
from crewmark.attendance.serializers.days import DaySummarySerializer, PairSerializer
from crewmark.attendance.serializers.punches import PunchSerializer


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


def serialize_today(user: User) -> dict[str, Any]:
    today = get_today(user)
    context = {
        "punches": list_day_punches(user=user, work_date=today.summary.date),
        "earlier_missed_out": today.earlier_missed_out,
    }
    return TodaySerializer(today.summary, context=context).data
