import pytest

from crewmark.accounts.models import Assignment, User
from crewmark.attendance.services.absences import record_absences
from tests.factories import UserFactory
from tests.support import MONDAY, count_queries, create_client, create_punch


def create_members(supervisor, project, member_count):
    """Add assigned direct reports, two of whom have punched in."""
    members = User.objects.bulk_create(
        UserFactory.build_batch(
            member_count, company=supervisor.company, role=supervisor.role, supervisor=supervisor
        )
    )
    Assignment.objects.bulk_create(
        Assignment(user=member, project=project, start_date=MONDAY) for member in members
    )
    for member in members[:2]:
        create_punch(member, "in", "08:00")


def count_request_queries(user, path):
    client = create_client(user)
    return count_queries(lambda: client.get(path))


@pytest.mark.parametrize("member_count", [200, 2000])
def test_board_runs_at_most_6_queries(supervisor, project, set_clock, member_count):
    create_members(supervisor, project, member_count)
    set_clock("09:00")
    record_absences(supervisor.company)

    assert count_request_queries(supervisor, "/api/v1/team/board") <= 6
    assert len(create_client(supervisor).get("/api/v1/team/board").data["members"]) == member_count


def test_direct_reports_query_count_is_independent_of_team_size(supervisor, project):
    create_members(supervisor, project, member_count=2)
    expected_count = count_request_queries(supervisor, "/api/v1/team/direct-reports")

    create_members(supervisor, project, member_count=50)

    assert count_request_queries(supervisor, "/api/v1/team/direct-reports") == expected_count
