from typing import Any, cast

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework_simplejwt.tokens import AccessToken

from crewmark.accounts.models import User
from crewmark.accounts.tokens import verify_access_token


class BearerAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, AccessToken] | None:
        scheme, _, encoded_token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        return verify_access_token(encoded_token) if scheme.lower() == "bearer" else None


# drf-spectacular registers the subclass through an unannotated __init_subclass__.
class BearerAuthenticationScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = BearerAuthentication
    name = "bearerAuth"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


class IsSupervisor(IsAuthenticated):
    message = "the caller's role has is_supervisor=false"

    def has_permission(self, request: Request, view: Any) -> bool:
        return super().has_permission(request, view) and get_caller(request).role.is_supervisor


def get_caller(request: Request) -> User:
    """Return the signed-in user, in a view that requires authentication."""
    return cast(User, request.user)
