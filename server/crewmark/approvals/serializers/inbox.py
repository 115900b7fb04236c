from typing import Any

from rest_framework import serializers

from crewmark.approvals.selectors.inbox import ApprovalCounts, PunchReview
from crewmark.approvals.selectors.missed_outs import MissedOut
from crewmark.attendance.serializers.days import PairSerializer
from crewmark.attendance.serializers.punches import PunchSerializer


class ApprovalCountsSerializer(serializers.Serializer[ApprovalCounts]):
    total = serializers.IntegerField()
    leave = serializers.IntegerField()
    correction = serializers.IntegerField()
    overtime = serializers.IntegerField()
    punch = serializers.IntegerField()
    delayed_punch = serializers.IntegerField(
        help_text="The part of `punch` whose only flag is `delayed_sync`."
    )


class PunchReviewSerializer(serializers.Serializer[PunchReview]):
    punch = PunchSerializer()
    can_approve = serializers.BooleanField(source="authority.can_approve")
    can_reject = serializers.BooleanField(source="authority.can_reject")


class AcceptedPunchCountSerializer(serializers.Serializer[Any]):
    accepted_count = serializers.IntegerField()


class MissedOutSerializer(serializers.Serializer[MissedOut]):
    user_id = serializers.UUIDField(source="user.id")
    user_name = serializers.CharField(source="user.display_name")
    pair = PairSerializer()
