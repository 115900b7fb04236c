from collections.abc import Iterable
from functools import cache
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


def serialize_item(item: Item, serializer_class: type[Serializer[Item]]) -> dict[str, Any]:
    return _get_serializer(serializer_class).to_representation(item)


def serialize_list(items: Iterable[Item], serializer_class: type[Serializer[Item]]) -> list[Any]:
    return [serialize_item(item, serializer_class) for item in items]


def _validate_data(data: Any, serializer_class: type[Serializer[Any]]) -> dict[str, Any]:
    return dict(_get_serializer(serializer_class).run_validation(data))


@cache
def _get_serializer(serializer_class: type[Serializer[Any]]) -> Serializer[Any]:
    """Return an instance that all requests share, so a serializer must keep no state.

    A new instance copies all of its fields, which takes several times as long as using them.
    """
    return serializer_class()
