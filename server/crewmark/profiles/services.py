"""Changes to an account that span several apps."""

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError as DjangoValidationError
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError
from rest_framework.fields import get_error_detail

from crewmark.accounts.choices import UserStatus
from crewmark.accounts.credentials import clear_sign_in_failures, verify_credentials
from crewmark.accounts.models import User
from crewmark.accounts.tokens import TokenPair, issue_tokens, revoke_all_tokens
from crewmark.attendance.services.days import recompute_leave_after
from crewmark.common.errors import InvalidCredentialsError
from crewmark.faces.services import delete_enrolment
from crewmark.notifications.events import close_user_sockets


def update_preferences(user: User, **preferences: str | bool) -> None:
    for name, value in preferences.items():
        setattr(user, name, value)
    user.save(update_fields=list(preferences))


def change_password(*, user: User, current_password: str, new_password: str) -> TokenPair:
    """Set `user`'s own password and return tokens for this device. Other devices are signed out."""
    try:
        verify_credentials(
            company_id=user.company_id, username=user.username, password=current_password
        )
        validate_password(new_password, user)
    except InvalidCredentialsError as error:
        # Not a 401, which would tell the app that its token has expired.
        message = "does not match the account's password"
        raise ValidationError({"current_password": message}, code="incorrect_password") from error
    except DjangoValidationError as error:
        raise ValidationError({"new_password": get_error_detail(error)}) from error
    reset_password(user=user, password=new_password)
    return issue_tokens(user)


@transaction.atomic
def reset_password(*, user: User, password: str) -> None:
    user.set_password(password)
    user.save(update_fields=["password"])
    clear_sign_in_failures(user)
    _end_sessions(user)


@transaction.atomic
def disable_user(*, user: User, actor: User) -> None:
    user.status = UserStatus.DISABLED
    user.disabled_at = timezone.now()
    user.save(update_fields=["status", "disabled_at"])
    recompute_leave_after(user, user.disabled_at)
    delete_enrolment(actor=actor, user=user)
    _end_sessions(user)


def _end_sessions(user: User) -> None:
    revoke_all_tokens(user)
    close_user_sockets(user)
