"""Issues, verifies and revokes JSON Web Tokens.

Refresh tokens do not rotate: a rotation whose response is lost would sign the user out.
"""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import TypeVar, cast

from django.db.models import F
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from crewmark.accounts.models import RevokedRefreshToken, User
from crewmark.common.errors import InvalidTokenError

VERSION_CLAIM = "token_version"

TokenType = TypeVar("TokenType", bound=Token)


@dataclass(frozen=True)
class TokenPair:
    token: str
    refresh_token: str


def issue_tokens(user: User) -> TokenPair:
    refresh_token = RefreshToken.for_user(user)
    refresh_token[VERSION_CLAIM] = user.token_version
    return TokenPair(token=str(refresh_token.access_token), refresh_token=str(refresh_token))


def verify_access_token(encoded_token: str) -> tuple[User, AccessToken]:
    """Return the token's user, with company, role and policy loaded, and the decoded token."""
    access_token = _decode_token(AccessToken, encoded_token)
    return _get_token_user(access_token), access_token


def refresh_access_token(encoded_token: str) -> str:
    refresh_token = _decode_token(RefreshToken, encoded_token)
    _get_token_user(refresh_token)
    if RevokedRefreshToken.objects.filter(token_id=refresh_token["jti"]).exists():
        raise InvalidTokenError("refresh token was revoked at sign-out")
    return str(refresh_token.access_token)


def revoke_refresh_token(encoded_token: str) -> None:
    """Revoke one device's token. An invalid token is already unusable, so it is ignored."""
    try:
        refresh_token = _decode_token(RefreshToken, encoded_token)
    except InvalidTokenError:
        return
    RevokedRefreshToken.objects.filter(expires_at__lt=timezone.now()).delete()
    RevokedRefreshToken.objects.get_or_create(
        token_id=refresh_token["jti"], expires_at=datetime.fromtimestamp(refresh_token["exp"], UTC)
    )


def revoke_all_tokens(user: User) -> None:
    User.objects.filter(id=user.id).update(token_version=F("token_version") + 1)
    user.refresh_from_db(fields=["token_version"])


def _decode_token(token_class: type[TokenType], encoded_token: str) -> TokenType:
    try:
        # simplejwt annotates the encoded string as a Token.
        return token_class(cast(Token, encoded_token))
    except TokenError as error:
        raise InvalidTokenError(f"{token_class.token_type} token refused: {error}") from error


def _get_token_user(token: Token) -> User:
    try:
        user = User.objects.select_related("company", "role__policy").get(id=token["user_id"])
    except User.DoesNotExist as error:
        raise InvalidTokenError(f"user_id={token['user_id']} does not exist") from error
    if not user.is_active or user.token_version != token.get(VERSION_CLAIM):
        raise InvalidTokenError(f"token of user_id={user.id} was revoked")
    return user
