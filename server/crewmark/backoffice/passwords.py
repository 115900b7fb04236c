"""Generated passwords. They exist in clear only in the response that offers them."""

from dataclasses import dataclass, field

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.db.models import QuerySet
from django.utils.crypto import get_random_string

from crewmark.accounts.hashers import GeneratedPasswordHasher
from crewmark.accounts.models import User
from crewmark.common.csv_writing import stream_csv
from crewmark.companies.models import Company

# Without look-alikes or capitals, for typing on a phone. 16 of these carry 79 bits.
PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"
PASSWORD_LENGTH = 16


@dataclass(frozen=True)
class IssuedPassword:
    user: User
    password: str = field(repr=False)


def generate_password() -> str:
    return get_random_string(PASSWORD_LENGTH, PASSWORD_ALPHABET)


def set_generated_password(user: User) -> IssuedPassword:
    """Give `user` a new password, hashed quickly enough for thousands. The caller saves `user`."""
    password = generate_password()
    user.password = make_password(password, hasher=GeneratedPasswordHasher.algorithm)
    return IssuedPassword(user, password)


def filter_unused_passwords(users: QuerySet[User]) -> QuerySet[User]:
    """Keep the users who never signed in with their imported password, which rehashes it."""
    return users.filter(password__startswith=GeneratedPasswordHasher.algorithm)


@transaction.atomic
def reissue_unused_passwords(users: QuerySet[User]) -> list[IssuedPassword]:
    """Replace the passwords of a lost download. Their users have no sessions to end."""
    locked_users = list(filter_unused_passwords(users).select_for_update(of=["self"], no_key=True))
    issued_passwords = [set_generated_password(user) for user in locked_users]
    User.objects.bulk_update(locked_users, ["password"], batch_size=500)
    return issued_passwords


def format_passwords_csv(company: Company, issued_passwords: list[IssuedPassword]) -> str:
    rows = (
        [company.code, issued.user.username, issued.user.display_name, issued.password]
        for issued in issued_passwords
    )
    return "".join(stream_csv(["company_code", "username", "display_name", "password"], rows))
