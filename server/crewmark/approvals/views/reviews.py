from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from crewmark.approvals.selectors.inbox import list_punch_reviews
from crewmark.approvals.serializers.inbox import PunchReviewSerializer
from crewmark.approvals.serializers.inputs import DecisionSubmissionSerializer
from crewmark.approvals.services.reviews import review_punch
from crewmark.approvals.views.base import ApprovalsView
from crewmark.attendance.selectors.punches import get_visible_punch
from crewmark.attendance.serializers.punches import PunchSerializer
from crewmark.common.views import validate_body


class PunchReviewView(ApprovalsView):
    @extend_schema(operation_id="getPunchReview", responses=PunchReviewSerializer)
    def get(self, request: Request, punch_id: UUID) -> Response:
        """Return the punch with the decisions that the caller may make on it."""
        punch = get_visible_punch(viewer=self.caller, punch_id=punch_id)
        [review] = list_punch_reviews(viewer=self.caller, punches=[punch])
        return Response(PunchReviewSerializer(review).data)

    @extend_schema(
        operation_id="reviewPunch", request=DecisionSubmissionSerializer, responses=PunchSerializer
    )
    def post(self, request: Request, punch_id: UUID) -> Response:
        fields = validate_body(request, DecisionSubmissionSerializer)
        punch = review_punch(actor=self.caller, punch_id=punch_id, **fields)
        return Response(PunchSerializer(punch).data)
