import pytest

from tests.attendance.support import post_selfie
from tests.factories import UserFactory
from tests.support import TUESDAY, create_client, create_punch, get_error, update_record


def list_punch_ids(viewer, **query):
    page = create_client(viewer).get("/api/v1/punches", query).json()
    return [punch["id"] for punch in page["results"]]


@pytest.fixture(params=["/punches/{id}", "/punches/{id}/photo", "/punches?userId={userId}"])
def punch_url(request, selfie_worker):
    return "/api/v1" + request.param.format(**post_selfie(selfie_worker).json())


def test_user_and_reporting_chain_can_read_punch(punch_url, selfie_worker, supervisor, manager):
    for viewer in (selfie_worker, supervisor, manager):
        assert create_client(viewer).get(punch_url).status_code == 200


def test_nobody_else_can_read_punch(punch_url, employee):
    other_supervisor = UserFactory(company=employee.company, role__is_supervisor=True)
    other_company_supervisor = UserFactory(role__is_supervisor=True)

    for viewer in (employee, other_supervisor, other_company_supervisor):
        assert get_error(create_client(viewer).get(punch_url)) == (404, "not_found")


def test_former_supervisor_cannot_read_punch(punch_url, selfie_worker, supervisor, manager):
    update_record(selfie_worker, supervisor=manager)

    assert get_error(create_client(supervisor).get(punch_url)) == (404, "not_found")


def test_photo_is_served_as_uncacheable_jpeg(selfie_worker):
    photo_path = post_selfie(selfie_worker).json()["photoPath"]

    response = create_client(selfie_worker).get(photo_path)

    assert (response["Content-Type"], response["Cache-Control"]) == ("image/jpeg", "no-store")


def test_gps_punch_has_no_photo(employee):
    punch = create_punch(employee, "in", "08:00")

    response = create_client(employee).get(f"/api/v1/punches/{punch.id}/photo")

    assert get_error(response) == (404, "not_found")


def test_list_has_own_and_team_punches_newest_first(employee, supervisor, manager):
    own_punch = create_punch(supervisor, "in", "08:00")
    team_punch = create_punch(employee, "in", "08:05")
    create_punch(manager, "in", "08:10")

    assert list_punch_ids(supervisor) == [str(team_punch.id), str(own_punch.id)]


def test_list_filters_by_user_work_date_and_outcome(employee, supervisor):
    create_punch(employee, "in", "08:00")
    create_punch(employee, "in", "07:00", TUESDAY)
    create_punch(supervisor, "in", "08:00", TUESDAY)
    expected_punch = create_punch(employee, "in", "08:00", TUESDAY)

    punch_ids = list_punch_ids(supervisor, userId=employee.id, workDate=TUESDAY, outcome="accepted")

    assert punch_ids == [str(expected_punch.id)]
