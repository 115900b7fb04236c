from dataclasses import asdict
from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from crewmark.accounts.credentials import verify_credentials
from crewmark.accounts.serializers import (
    AccessTokenSerializer,
    CompanyCodeSerializer,
    CredentialsSerializer,
    RefreshTokenSerializer,
    SignInResultSerializer,
)
from crewmark.accounts.tokens import issue_tokens, refresh_access_token, revoke_refresh_token
from crewmark.common.views import PublicView, serialize_item, validate_body
from crewmark.companies.selectors import get_company_by_code
from crewmark.companies.serializers import CompanySerializer


class ResolveCompanyView(PublicView):
    @extend_schema(
        operation_id="resolveCompany", request=CompanyCodeSerializer, responses=CompanySerializer
    )
    def post(self, request: Request) -> Response:
        company = get_company_by_code(**validate_body(request, CompanyCodeSerializer))
        return Response(serialize_item(company, CompanySerializer))


class SignInView(PublicView):
    @extend_schema(
        operation_id="signIn", request=CredentialsSerializer, responses=SignInResultSerializer
    )
    def post(self, request: Request) -> Response:
        user = verify_credentials(**validate_body(request, CredentialsSerializer))
        result = {**asdict(issue_tokens(user)), "user": user}
        return Response(serialize_item(result, SignInResultSerializer))


class RefreshView(PublicView):
    @extend_schema(
        operation_id="refreshAccessToken",
        request=RefreshTokenSerializer,
        responses=AccessTokenSerializer,
    )
    def post(self, request: Request) -> Response:
        body = validate_body(request, RefreshTokenSerializer)
        return Response({"token": refresh_access_token(body["refresh_token"])})


class SignOutView(PublicView):
    @extend_schema(operation_id="signOut", request=RefreshTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        body = validate_body(request, RefreshTokenSerializer)
        revoke_refresh_token(body["refresh_token"])
        return Response(status=HTTPStatus.NO_CONTENT)
