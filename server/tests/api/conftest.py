from types import SimpleNamespace

import pytest

from crewmark.accounts.models import User
from tests.api.operations import OPERATIONS
from tests.api.scenario import PASSWORD, create_scenario, hash_password
from tests.faces.support import build_embedding
from tests.factories import ProjectFactory, UserFactory
from tests.support import update_record


@pytest.fixture(params=OPERATIONS, ids=lambda operation: operation.id)
def operation(request):
    return request.param


@pytest.fixture
def member(company, project, supervisor):
    return UserFactory(
        company=company,
        project=project,
        supervisor=supervisor,
        display_name="Asha Rao",
        role__punch_method="selfie",
    )


@pytest.fixture
def callers(company, project, member, supervisor, manager):
    """Users by their relation to `member`. The disabled one is at the top of `member`'s chain."""
    director = UserFactory(company=company, role__is_supervisor=True, status="disabled")
    update_record(manager, supervisor=director)
    other_project = ProjectFactory()
    users = {
        "disabled": director,
        "self": member,
        "colleague": UserFactory(company=company, project=project, supervisor=supervisor),
        "supervisor": supervisor,
        "manager": manager,
        "other_supervisor": UserFactory(
            company=company, project=project, supervisor=manager, role__is_supervisor=True
        ),
        "other_company": UserFactory(
            company=other_project.company,
            project=other_project,
            role__is_supervisor=True,
            is_administrator=True,
        ),
    }
    User.objects.update(password=hash_password(PASSWORD))
    return users


@pytest.fixture
def scenario(member, callers, set_clock, monkeypatch):
    # Running the face models would take most of each test's time.
    matcher = SimpleNamespace(compute_embedding=lambda image: build_embedding(0))
    monkeypatch.setattr("crewmark.faces.captures.get_face_matcher", lambda: matcher)
    return create_scenario(member, set_clock)
