from http import HTTPStatus

from django.db import DatabaseError, connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from crewmark.common.errors import ApiError
from crewmark.common.views import PublicView


class DatabaseUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "database_unavailable"


class HealthView(PublicView):
    @extend_schema(operation_id="checkHealth", responses={204: None})
    def get(self, request: Request) -> Response:
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
        except DatabaseError as error:
            raise DatabaseUnavailableError("the database at DATABASE_URL did not answer") from error
        return Response(status=HTTPStatus.NO_CONTENT)
