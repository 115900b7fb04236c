from collections.abc import Iterable
from typing import Any, TypeVar

from djangorestframework_camel_case.util import underscoreize
from rest_framework.request import Request
from rest_framework.serializers import Serializer
from rest_framework.views import APIView

Item = TypeVar("Item")


class PublicView(APIView):
    # Without authenticators, an expired bearer header cannot fail a route that needs no token.
    authentication_classes = ()
    permission_classes = ()


def validate_body(request: Request, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    return _validate_data(request.data, serializer_class)


def validate_query(request: Request, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    return _validate_data(underscoreize(request.query_params), serializer_class)


def serialize_list(items: Iterable[Item], serializer_class: type[Serializer[Item]]) -> list[Any]:
    serializer = serializer_class()
    return [serializer.to_representation(item) for item in items]


def _validate_data(data: Any, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
