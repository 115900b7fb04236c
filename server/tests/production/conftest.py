import pytest

from tests.factories import ProjectFactory, UserFactory
from tests.production.web_server import run_web_server


@pytest.fixture(scope="module")
def web_server(django_db_setup, tmp_path_factory):
    with run_web_server(tmp_path_factory.mktemp("server")) as server:
        yield server


@pytest.fixture
def selfie_worker(transactional_db):
    """A committed user who may punch at any time, since `web_server` runs on the real clock."""
    project = ProjectFactory()
    return UserFactory(
        company=project.company,
        project=project,
        role__punch_method="selfie",
        role__policy__windows=[],
    )
