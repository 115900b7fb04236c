import pytest

from tests.factories import UserFactory


@pytest.fixture
def create_member(company, project, supervisor):
    """Return a function that adds a direct report of `supervisor`, assigned to `project`."""

    def create_named_member(display_name, **overrides):
        fields = {"company": company, "project": project, "supervisor": supervisor, **overrides}
        return UserFactory(display_name=display_name, **fields)

    return create_named_member
