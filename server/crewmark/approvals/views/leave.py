from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from crewmark.approvals.selectors.leave_balances import list_leave_balances
from crewmark.approvals.selectors.leave_impact import preview_leave
from crewmark.approvals.selectors.requests import filter_user_requests, select_leave_requests
from crewmark.approvals.serializers.inputs import (
    LeaveBalanceQuerySerializer,
    LeavePeriodSerializer,
    LeaveSubmissionSerializer,
    RequestQuerySerializer,
)
from crewmark.approvals.serializers.requests import (
    LeaveBalanceSerializer,
    LeavePreviewSerializer,
    LeaveRequestSerializer,
)
from crewmark.approvals.services.submission import submit_leave
from crewmark.approvals.views.base import ApprovalsView
from crewmark.common.views import serialize_list, validate_body, validate_query


class LeaveRequestListView(ApprovalsView):
    @extend_schema(
        operation_id="listLeaveRequests",
        parameters=[RequestQuerySerializer],
        responses=LeaveRequestSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = self.resolve_user(validate_query(request, RequestQuerySerializer))
        leave_requests = filter_user_requests(select_leave_requests(), **query)
        return self.render_request_page(self.get_page(leave_requests))

    @extend_schema(
        operation_id="createLeaveRequest",
        request=LeaveSubmissionSerializer,
        responses={200: LeaveRequestSerializer, 201: LeaveRequestSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = self.resolve_user(validate_body(request, LeaveSubmissionSerializer))
        return self.render_request(*submit_leave(actor=self.caller, **fields))


class LeavePreviewView(ApprovalsView):
    @extend_schema(
        operation_id="previewLeaveRequest",
        parameters=[LeavePeriodSerializer],
        responses=LeavePreviewSerializer,
    )
    def get(self, request: Request) -> Response:
        """Count the days that a request would use, without filing it."""
        query = self.resolve_user(validate_query(request, LeavePeriodSerializer))
        return Response(LeavePreviewSerializer(preview_leave(**query)).data)


class LeaveBalanceListView(ApprovalsView):
    pagination_class = None

    @extend_schema(
        operation_id="listLeaveBalances",
        parameters=[LeaveBalanceQuerySerializer],
        responses=LeaveBalanceSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = self.resolve_user(validate_query(request, LeaveBalanceQuerySerializer))
        return Response(serialize_list(list_leave_balances(**query), LeaveBalanceSerializer))
