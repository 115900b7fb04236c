from typing import Any

from crewmark.accounts.models import User
from crewmark.attendance.selectors.days import get_today
from crewmark.attendance.selectors.punches import list_day_punches
from crewmark.attendance.serializers.days import DaySummarySerializer, PairSerializer
from crewmark.attendance.serializers.punches import PunchSerializer
from crewmark.common.views import serialize_item, serialize_list


class TodaySerializer(DaySummarySerializer):
    """Today's summary, its punches, and a missed out that the next "in" should confirm."""

    punches = PunchSerializer(many=True, read_only=True)
    earlier_missed_out = PairSerializer(allow_null=True, read_only=True)


def serialize_today(user: User) -> dict[str, Any]:
    """Return `user`'s current work date in TodaySerializer's shape."""
    today = get_today(user)
    punches = list_day_punches(user=user, work_date=today.summary.date)
    missed_out = today.earlier_missed_out
    return {
        **serialize_item(today.summary, DaySummarySerializer),
        "punches": serialize_list(punches, PunchSerializer),
        "earlier_missed_out": serialize_item(missed_out, PairSerializer) if missed_out else None,
    }
