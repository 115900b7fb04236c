import pytest

from tests.factories import UserFactory


@pytest.fixture
def any_time_worker(company, project):
    return UserFactory(
        company=company, project=project, role__policy__windows=[], role__policy__late_after=None
    )


@pytest.fixture
def selfie_worker(company, project, supervisor):
    return UserFactory(
        company=company, project=project, supervisor=supervisor, role__punch_method="selfie"
    )
