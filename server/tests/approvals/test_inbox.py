import pytest

from crewmark.approvals.selectors.requests import list_requests_without_approver
from tests.approvals.support import (
    approve_request,
    cancel_request,
    file_correction,
    file_leave,
    file_overtime,
    get_json,
    list_result_ids,
)
from tests.factories import UserFactory
from tests.support import (
    build_local_time,
    count_queries,
    create_client,
    create_punch,
    get_error,
    post_punch,
)


@pytest.fixture
def request_ids_by_kind(employee, set_clock):
    """File one request of each kind, an hour apart, ending with the correction."""
    request_ids = {}
    for hour, file_request in enumerate([file_overtime, file_leave, file_correction], start=18):
        set_clock(f"{hour}:00")
        request = file_request(employee)
        request_ids[request["kind"]] = request["id"]
    return request_ids


def test_inbox_pages_through_every_kind_newest_first(manager, request_ids_by_kind):
    pages = [list_result_ids(manager, "/approvals", page_size=2, page=page) for page in (1, 2)]

    assert pages == [
        [request_ids_by_kind["correction"], request_ids_by_kind["leave"]],
        [request_ids_by_kind["overtime"]],
    ]


@pytest.mark.parametrize("kind", ["leave", "correction", "overtime"])
def test_inbox_filters_by_kind(supervisor, request_ids_by_kind, kind):
    assert list_result_ids(supervisor, "/approvals", kind=kind) == [request_ids_by_kind[kind]]


def test_inbox_omits_own_and_decided_requests(employee, supervisor):
    file_leave(supervisor)
    approve_request(supervisor, file_leave(employee))

    assert list_result_ids(supervisor, "/approvals") == []


@pytest.mark.usefixtures("request_ids_by_kind")
def test_counts_cover_requests_and_flagged_punches(employee, supervisor):
    create_punch(employee, "in", "08:00", location_mocked=True)
    post_punch(employee, type="out", at=build_local_time("17:00"), offline_queued=True)

    assert get_json(supervisor, "/approvals/counts") == {
        "total": 5,
        "leave": 1,
        "correction": 1,
        "overtime": 1,
        "punch": 2,
        "delayedPunch": 1,
    }


def test_flagged_punch_list_has_only_the_teams_flagged_punches(employee, supervisor):
    flagged_punch = create_punch(employee, "in", "08:00", location_mocked=True)
    create_punch(employee, "out", "17:00")
    create_punch(supervisor, "in", "08:00", location_mocked=True)

    [review] = get_json(supervisor, "/approvals/punches")["results"]

    assert (review["punch"]["id"], review["canApprove"]) == (str(flagged_punch.id), True)


@pytest.mark.parametrize(
    "path", ["/approvals", "/approvals/counts", "/approvals/punches", "/team/missed-outs"]
)
def test_inbox_needs_a_supervisor_role(employee, path):
    assert get_error(create_client(employee).get(f"/api/v1{path}")) == (403, "permission_denied")


@pytest.mark.parametrize("path", ["/approvals", "/approvals/punches", "/team/missed-outs"])
def test_query_count_does_not_grow_with_the_team(supervisor, company, project, set_clock, path):
    set_clock("20:00")
    query_counts = []
    for _ in range(3):
        member = UserFactory(company=company, project=project, supervisor=supervisor)
        create_punch(member, "in", "08:00", location_mocked=True)
        file_leave(member)
        file_overtime(member)
        file_correction(member, date="2027-02-26")
        query_counts.append(count_queries(lambda: get_json(supervisor, path)))

    assert len(get_json(supervisor, path)["results"]) >= 3
    assert len(set(query_counts)) == 1


def test_requests_without_approver_are_listed_for_the_company(employee, manager, company):
    file_leave(employee)
    cancel_request(manager, file_leave(manager))
    claim = file_overtime(manager)
    file_leave(UserFactory())

    requests = list_requests_without_approver(company)

    assert [str(request.id) for request in requests] == [claim["id"]]
