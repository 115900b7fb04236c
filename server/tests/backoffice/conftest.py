import pytest

from tests.backoffice.support import create_browser
from tests.factories import UserFactory


@pytest.fixture
def administrator(company):
    return UserFactory(company=company, username="admin", is_administrator=True)


@pytest.fixture
def browser(administrator, settings):
    # Tests move the clock by days.
    settings.SESSION_COOKIE_AGE = 30 * 24 * 60 * 60
    return create_browser(administrator)
