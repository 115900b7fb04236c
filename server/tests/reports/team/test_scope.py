import pytest

from tests.faces.support import post_photo_punch
from tests.factories import UserFactory
from tests.support import create_client


@pytest.fixture
def member_paths(employee, supervisor):
    punch_id = post_photo_punch(employee, method="selfie", actor=supervisor).json()["id"]
    return [
        f"/api/v1/team/members/{employee.id}",
        f"/api/v1/team/members/{employee.id}/days?from=2027-03-01&to=2027-03-01",
        f"/api/v1/audit-entries?subjectId={employee.id}",
        f"/api/v1/punches/{punch_id}",
        f"/api/v1/punches/{punch_id}/photo",
    ]


def collect_status_codes(viewer, paths):
    client = create_client(viewer)
    return {client.get(path).status_code for path in paths}


def test_indirect_supervisor_sees_member_punch_and_photo(member_paths, manager):
    assert collect_status_codes(manager, member_paths) == {200}


def test_colleague_gets_404(member_paths, supervisor):
    colleague = UserFactory(company=supervisor.company, supervisor=supervisor)

    assert collect_status_codes(colleague, member_paths) == {404}


def test_supervisor_of_another_team_gets_404(member_paths, manager):
    viewer = UserFactory(company=manager.company, supervisor=manager, role__is_supervisor=True)

    assert collect_status_codes(viewer, member_paths) == {404}


def test_supervisor_of_another_company_gets_404(member_paths):
    assert collect_status_codes(UserFactory(role__is_supervisor=True), member_paths) == {404}


def test_team_lists_require_a_supervisor_role(employee):
    paths = ["/api/v1/team/board", "/api/v1/team/direct-reports"]

    assert collect_status_codes(employee, paths) == {403}
