from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from crewmark.accounts.authentication import get_caller
from crewmark.accounts.reporting_chain import get_visible_user
from crewmark.common.camel_case import MultipartParser
from crewmark.common.views import validate_body
from crewmark.faces.serializers import FaceCapturesSerializer, FaceEnrolmentSerializer
from crewmark.faces.services import delete_enrolment, enrol_face


class EnrolFaceView(APIView):
    parser_classes = [MultipartParser]

    @extend_schema(
        operation_id="enrolFace",
        request=FaceCapturesSerializer,
        responses={201: FaceEnrolmentSerializer},
    )
    def post(self, request: Request, user_id: UUID) -> Response:
        """Enrol a face, replacing any earlier enrolment.

        A 422's `code` is `front_`, `left_` or `right_`, followed by `face_not_detected`,
        `face_mismatch` or `duplicate_photo`.
        """
        actor = get_caller(request)
        user = get_visible_user(viewer=actor, user_id=user_id)
        body = validate_body(request, FaceCapturesSerializer)
        enrolment = enrol_face(actor=actor, user=user, **body)
        return Response(FaceEnrolmentSerializer(enrolment).data, HTTPStatus.CREATED)


class FaceEnrolmentView(APIView):
    @extend_schema(operation_id="deleteFaceEnrolment", responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        actor = get_caller(request)
        delete_enrolment(actor=actor, user=get_visible_user(viewer=actor, user_id=user_id))
        return Response(status=HTTPStatus.NO_CONTENT)
