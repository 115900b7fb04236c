from typing import Any

from rest_framework import serializers
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param
from rest_framework.views import APIView

from crewmark.common.views import validate_query

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200
MAX_PAGE_NUMBER = 1_000_000


class PageQuerySerializer(serializers.Serializer[Any]):
    page = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_NUMBER, default=1)
    page_size = serializers.IntegerField(min_value=1, default=DEFAULT_PAGE_SIZE)


class NextPagePagination(BasePagination):
    """Pages as `{results, next}`. It reads one extra row instead of counting them all."""

    next_url: str | None = None

    def paginate_queryset(
        self, queryset: Any, request: Request, view: APIView | None = None
    ) -> list[Any]:
        query = validate_query(request, PageQuerySerializer)
        page_size = min(query["page_size"], MAX_PAGE_SIZE)
        offset = (query["page"] - 1) * page_size
        rows = list(queryset[offset : offset + page_size + 1])
        if len(rows) > page_size:
            url = request.build_absolute_uri()
            self.next_url = replace_query_param(url, "page", query["page"] + 1)
        return rows[:page_size]

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_url})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }

    def get_schema_operation_parameters(self, view: APIView) -> list[dict[str, Any]]:
        descriptions = {
            "page": "Starts at 1.",
            "page_size": f"Defaults to {DEFAULT_PAGE_SIZE} and is capped at {MAX_PAGE_SIZE}.",
        }
        return [
            {
                "name": name,
                "in": "query",
                "description": description,
                "schema": {"type": "integer", "minimum": 1},
            }
            for name, description in descriptions.items()
        ]
