"""Errors that services raise. Each becomes a `{code, detail}` response with its status."""

from http import HTTPStatus


class ApiError(Exception):
    status: HTTPStatus
    code: str


class InvalidCredentialsError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_credentials"


class InvalidTokenError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "invalid_token"


class AccountDisabledError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "account_disabled"


class PermissionDeniedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "permission_denied"


class NotFoundError(ApiError):
    """The id is unknown or outside the caller's scope. The two cases look the same."""

    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class UnknownCompanyCodeError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = "unknown_company_code"


class IncompleteBodyError(ApiError):
    """The connection ended during an upload. The app repeats a punch after a 408, but not a 400."""

    status = HTTPStatus.REQUEST_TIMEOUT
    code = "incomplete_body"


class AlreadyDecidedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "already_decided"


class IdConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = "id_conflict"


class PayloadTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "payload_too_large"


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"


class RuleViolationError(ApiError):
    """Well-formed input that a business rule refuses. `code` identifies the rule."""

    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, code: str, detail: str) -> None:
        super().__init__(detail)
        self.code = code
