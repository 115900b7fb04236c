"""Gives every failure the API's error shape: `{code, detail, fields?}`."""

from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

from django.core.exceptions import RequestDataTooBig, TooManyFieldsSent, TooManyFilesSent
from django.http import HttpRequest, JsonResponse
from django.views.decorators.csrf import csrf_exempt
from rest_framework import exceptions
from rest_framework.exceptions import ErrorDetail
from rest_framework.response import Response

from crewmark.common.camel_case import camelize_name
from crewmark.common.errors import ApiError, InvalidTokenError, NotFoundError, PayloadTooLargeError


def handle_api_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    """Return the response for an expected error, or None to let Django log it and answer 500."""
    match error:
        case ApiError():
            return _build_error_response(error.status, error.code, str(error))
        case exceptions.ValidationError():
            return _build_validation_response(error)
        case exceptions.ParseError() | exceptions.UnsupportedMediaType():
            return _build_error_response(HTTPStatus.BAD_REQUEST, "validation_error", str(error))
        case exceptions.NotAuthenticated():
            detail = "Authorization header has no bearer token"
            return _build_error_response(InvalidTokenError.status, InvalidTokenError.code, detail)
        case RequestDataTooBig() | TooManyFieldsSent() | TooManyFilesSent():
            return handle_api_exception(PayloadTooLargeError(str(error)), context)
        case exceptions.APIException():
            return _build_error_response(error.status_code, error.default_code, str(error))
    return None


def render_api_error(error: ApiError) -> JsonResponse:
    """Render `error` outside a REST framework view."""
    return JsonResponse({"code": error.code, "detail": str(error)}, status=error.status)


@csrf_exempt
def handle_unknown_route(request: HttpRequest) -> JsonResponse:
    return render_api_error(NotFoundError(f"no route matches path={request.path}"))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    body = {"code": "server_error", "detail": "unhandled exception; see the X-Request-ID header"}
    return JsonResponse(body, status=HTTPStatus.INTERNAL_SERVER_ERROR)


def _build_error_response(status: int, code: str, detail: str) -> Response:
    headers = {"WWW-Authenticate": "Bearer"} if status == HTTPStatus.UNAUTHORIZED else None
    return Response({"code": code, "detail": detail}, status=status, headers=headers)


def _build_validation_response(error: exceptions.ValidationError) -> Response:
    details = error.detail if isinstance(error.detail, dict) else {"non_field_errors": error.detail}
    messages_by_field = {
        camelize_name(name): list(_flatten_messages(detail)) for name, detail in details.items()
    }
    summary = "; ".join(f"{name}: {messages[0]}" for name, messages in messages_by_field.items())
    body = {
        "code": "validation_error",
        # A message can quote a lone surrogate from the input, which UTF-8 cannot encode.
        "detail": summary.encode(errors="backslashreplace").decode(),
        "fields": {
            name: [message.code for message in messages]
            for name, messages in messages_by_field.items()
        },
    }
    return Response(body, status=HTTPStatus.BAD_REQUEST)


def _flatten_messages(detail: Any) -> Iterator[ErrorDetail]:
    if isinstance(detail, ErrorDetail):
        yield detail
    else:
        for child in detail.values() if isinstance(detail, dict) else detail:
            yield from _flatten_messages(child)
