"""Checks passwords, and limits wrong guesses per account.

The limit is not per address, because a whole site shares one router. It is counted in
PostgreSQL, so sign-in does not depend on Redis.
"""

from datetime import timedelta
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.utils import timezone
from django.utils.crypto import salted_hmac

from crewmark.accounts.models import SignInFailure, User
from crewmark.common.errors import AccountDisabledError, InvalidCredentialsError, RateLimitedError

MAX_FAILURE_COUNT = 10
FAILURE_PERIOD = timedelta(minutes=15)


def verify_credentials(*, company_id: UUID, username: str, password: str) -> User:
    """Return the active user with these credentials, or raise the error that the caller may see."""
    username = User.normalize_username(username)
    account_digest = _compute_account_digest(company_id, username)
    failures = SignInFailure.objects.filter(account_digest=account_digest)
    period_start = timezone.now() - FAILURE_PERIOD
    if failures.filter(at__gt=period_start).count() >= MAX_FAILURE_COUNT:
        raise RateLimitedError(f"{MAX_FAILURE_COUNT} sign-ins failed within {FAILURE_PERIOD}")

    user = _find_user_by_password(company_id, username, password)
    if user is None:
        SignInFailure.objects.filter(at__lte=period_start).delete()
        SignInFailure.objects.create(account_digest=account_digest)
        raise InvalidCredentialsError("username and password do not match an account")
    if not user.is_active:
        raise AccountDisabledError(f"user_id={user.id} has status={user.status}")
    clear_sign_in_failures(user)
    return user


def clear_sign_in_failures(user: User) -> None:
    account_digest = _compute_account_digest(user.company_id, user.username)
    SignInFailure.objects.filter(account_digest=account_digest).delete()


def _compute_account_digest(company_id: UUID, username: str) -> str:
    return salted_hmac(str(company_id), username, algorithm="sha256").hexdigest()


def _find_user_by_password(company_id: UUID, username: str, password: str) -> User | None:
    user = User.objects.filter(company_id=company_id, username=username).first()
    if user is None:
        # Hashing anyway keeps the response time from revealing which usernames exist.
        make_password(password)
        return None
    return user if user.check_password(password) else None
