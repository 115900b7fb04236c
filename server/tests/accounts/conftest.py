import pytest
from django.contrib.auth.hashers import make_password

from tests.accounts.support import PASSWORD
from tests.factories import UserFactory


@pytest.fixture
def user(company, settings):
    """A user who can sign in with PASSWORD. The hash is fast, because tests guess many times."""
    settings.PASSWORD_HASHERS = ["crewmark.accounts.hashers.GeneratedPasswordHasher"]
    return UserFactory(company=company, password=make_password(PASSWORD))
