from typing import cast

from django.http import HttpRequest

from crewmark.accounts.models import User
from crewmark.companies.models import Company


def get_administrator(request: HttpRequest) -> User:
    """Return the signed-in user, in a view that the admin site guards."""
    return cast(User, request.user)


def get_company(request: HttpRequest) -> Company:
    return get_administrator(request).company
