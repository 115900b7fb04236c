from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from crewmark.approvals.selectors.requests import (
    filter_user_requests,
    find_approver,
    get_visible_request,
    select_attendance_requests,
)
from crewmark.approvals.serializers.inputs import (
    AttendanceSubmissionSerializer,
    DecisionSubmissionSerializer,
    RequestQuerySerializer,
    SubjectSerializer,
)
from crewmark.approvals.serializers.requests import (
    AttendanceRequestSerializer,
    RequestApproverSerializer,
    build_any_request_schema,
)
from crewmark.approvals.services.decisions import cancel_request, decide_request
from crewmark.approvals.services.submission import submit_correction, submit_overtime
from crewmark.approvals.views.base import ApprovalsView
from crewmark.attendance.choices import AttendanceRequestKind
from crewmark.common.views import validate_body, validate_query

ANY_REQUEST_SCHEMA = build_any_request_schema(many=False)


class AttendanceRequestListView(ApprovalsView):
    @extend_schema(
        operation_id="listAttendanceRequests",
        parameters=[RequestQuerySerializer],
        responses=AttendanceRequestSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = self.resolve_user(validate_query(request, RequestQuerySerializer))
        attendance_requests = filter_user_requests(select_attendance_requests(), **query)
        return self.render_request_page(self.get_page(attendance_requests))

    @extend_schema(
        operation_id="createAttendanceRequest",
        request=AttendanceSubmissionSerializer,
        responses={200: AttendanceRequestSerializer, 201: AttendanceRequestSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = self.resolve_user(validate_body(request, AttendanceSubmissionSerializer))
        if fields.pop("kind") == AttendanceRequestKind.OVERTIME:
            return self.render_request(*submit_overtime(actor=self.caller, **fields))
        return self.render_request(*submit_correction(actor=self.caller, **fields))


class RequestApproverView(ApprovalsView):
    @extend_schema(
        operation_id="getRequestApprover",
        parameters=[SubjectSerializer],
        responses=RequestApproverSerializer,
    )
    def get(self, request: Request) -> Response:
        """Name the supervisor to whom a request would go if the caller filed it now."""
        query = self.resolve_user(validate_query(request, SubjectSerializer))
        approver = find_approver(filed_by=self.caller, **query)
        return Response(RequestApproverSerializer({"approver": approver}).data)


class RequestView(ApprovalsView):
    @extend_schema(operation_id="getRequest", responses=ANY_REQUEST_SCHEMA)
    def get(self, request: Request, request_id: UUID) -> Response:
        return self.render_request(get_visible_request(viewer=self.caller, request_id=request_id))


class RequestCancelView(ApprovalsView):
    @extend_schema(operation_id="cancelRequest", request=None, responses=ANY_REQUEST_SCHEMA)
    def post(self, request: Request, request_id: UUID) -> Response:
        return self.render_request(cancel_request(actor=self.caller, request_id=request_id))


class RequestDecisionView(ApprovalsView):
    @extend_schema(
        operation_id="decideRequest",
        request=DecisionSubmissionSerializer,
        responses=ANY_REQUEST_SCHEMA,
    )
    def post(self, request: Request, request_id: UUID) -> Response:
        fields = validate_body(request, DecisionSubmissionSerializer)
        decided_request = decide_request(actor=self.caller, request_id=request_id, **fields)
        return self.render_request(decided_request)
