from http import HTTPStatus
from typing import Any

from rest_framework.generics import GenericAPIView
from rest_framework.response import Response

from crewmark.accounts.authentication import get_caller
from crewmark.accounts.models import User
from crewmark.accounts.reporting_chain import get_visible_user
from crewmark.approvals.serializers.requests import serialize_requests
from crewmark.attendance.models.requests import AnyRequest


class ApprovalsView(GenericAPIView[Any]):
    @property
    def caller(self) -> User:
        return get_caller(self.request)

    def resolve_user(self, fields: dict[str, Any]) -> dict[str, Any]:
        """Replace the optional `user_id` with `user`: the caller, or someone below them."""
        user_id = fields.pop("user_id", self.caller.id)
        return {**fields, "user": get_visible_user(viewer=self.caller, user_id=user_id)}

    def get_page(self, rows: Any) -> list[Any]:
        return list(self.paginate_queryset(rows) or [])

    def render_request(self, request: AnyRequest, is_new: bool = False) -> Response:
        [data] = serialize_requests(viewer=self.caller, requests=[request])
        return Response(data, HTTPStatus.CREATED if is_new else HTTPStatus.OK)

    def render_request_page(self, page: list[AnyRequest]) -> Response:
        return self.get_paginated_response(serialize_requests(viewer=self.caller, requests=page))
