from types import SimpleNamespace

import pytest

from tests.faces.support import build_embedding, post_enrolment
from tests.factories import UserFactory


@pytest.fixture
def face_user(company, project, supervisor):
    return UserFactory(
        company=company,
        project=project,
        supervisor=supervisor,
        role__punch_method="face",
        role__selfie_fallback=True,
    )


@pytest.fixture
def enrolled_user(face_user):
    """A user enrolled from the astronaut's portraits by the real matcher."""
    post_enrolment(face_user)
    return face_user


@pytest.fixture
def fixed_matcher(monkeypatch):
    matcher = SimpleNamespace(compute_embedding=lambda image: build_embedding(0))
    monkeypatch.setattr("crewmark.faces.verification.get_face_matcher", lambda: matcher)
