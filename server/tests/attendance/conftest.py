from datetime import time

import pytest

from tests.factories import UserFactory, build_windows


@pytest.fixture
def night_worker(company, project):
    return UserFactory(
        company=company,
        project=project,
        role__policy__windows=build_windows("22:00", "06:00"),
        role__policy__late_after=time(22, 10),
    )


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
