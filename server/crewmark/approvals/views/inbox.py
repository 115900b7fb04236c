from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from crewmark.accounts.authentication import IsSupervisor
from crewmark.approvals.selectors.inbox import (
    count_approvals,
    list_flagged_punches,
    list_pending_request_keys,
    list_punch_reviews,
)
from crewmark.approvals.selectors.missed_outs import list_missed_outs
from crewmark.approvals.selectors.requests import list_requests_by_id
from crewmark.approvals.serializers.inbox import (
    AcceptedPunchCountSerializer,
    ApprovalCountsSerializer,
    MissedOutSerializer,
    PunchReviewSerializer,
)
from crewmark.approvals.serializers.inputs import ApprovalQuerySerializer
from crewmark.approvals.serializers.requests import build_any_request_schema
from crewmark.approvals.services.reviews import accept_delayed_punches
from crewmark.approvals.views.base import ApprovalsView
from crewmark.common.views import serialize_list, validate_query


class InboxView(ApprovalsView):
    permission_classes = [IsSupervisor]


class PendingRequestListView(InboxView):
    @extend_schema(
        operation_id="listApprovals",
        parameters=[ApprovalQuerySerializer],
        responses=build_any_request_schema(many=True),
    )
    def get(self, request: Request) -> Response:
        query = validate_query(request, ApprovalQuerySerializer)
        keys = self.get_page(list_pending_request_keys(supervisor=self.caller, **query))
        return self.render_request_page(list_requests_by_id([request_id for request_id, _ in keys]))


class ApprovalCountsView(InboxView):
    @extend_schema(operation_id="getApprovalCounts", responses=ApprovalCountsSerializer)
    def get(self, request: Request) -> Response:
        return Response(ApprovalCountsSerializer(count_approvals(self.caller)).data)


class FlaggedPunchListView(InboxView):
    @extend_schema(operation_id="listFlaggedPunches", responses=PunchReviewSerializer(many=True))
    def get(self, request: Request) -> Response:
        punches = self.get_page(list_flagged_punches(self.caller))
        reviews = list_punch_reviews(viewer=self.caller, punches=punches)
        return self.get_paginated_response(serialize_list(reviews, PunchReviewSerializer))


class AcceptDelayedPunchesView(InboxView):
    @extend_schema(
        operation_id="acceptDelayedPunches", request=None, responses=AcceptedPunchCountSerializer
    )
    def post(self, request: Request) -> Response:
        """Accept every punch of the caller's team whose only flag is `delayed_sync`."""
        return Response({"accepted_count": accept_delayed_punches(actor=self.caller)})


class MissedOutListView(InboxView):
    @extend_schema(operation_id="listMissedOuts", responses=MissedOutSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List who in the team ended a day without punching out, over the last 31 days."""
        missed_outs = self.get_page(list_missed_outs(self.caller))
        return self.get_paginated_response(serialize_list(missed_outs, MissedOutSerializer))
