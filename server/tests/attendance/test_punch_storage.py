import uuid
from functools import partial

import pytest

from crewmark.attendance.models import DaySummary, Punch
from tests.attendance.support import post_selfie
from tests.support import (
    build_local_time,
    get_day,
    get_error,
    post_punch,
    run_concurrently,
    update_record,
)


def test_valid_punch_is_accepted_with_its_device(employee):
    response = post_punch(employee, device_model="Pixel 6a", app_version="1.0.0")

    punch = response.json()
    assert response.status_code == 201
    assert (punch["outcome"], punch["reason"], punch["flags"]) == ("accepted", None, [])
    assert (punch["deviceModel"], punch["appVersion"]) == ("Pixel 6a", "1.0.0")


def test_client_cannot_set_server_fields(employee, supervisor):
    fields = {"actor_id": supervisor.id, "work_date": "2027-01-01", "outcome": "accepted"}

    punch = post_punch(employee, location_mocked=True, **fields).json()

    assert punch["actorId"] == str(employee.id)
    assert (punch["workDate"], punch["outcome"]) == ("2027-03-01", "flagged")


def test_repeat_returns_stored_punch_without_checking_it_again(employee, set_clock):
    stored_punch = post_punch(employee).json()
    set_clock("23:00")

    response = post_punch(employee, id=stored_punch["id"], distance_m=500)

    assert (response.status_code, response.json()) == (200, stored_punch)
    assert Punch.objects.count() == 1


def test_repeat_returns_stored_punch_when_a_new_one_would_be_not_found(employee):
    stored_punch = post_punch(employee).json()

    response = post_punch(employee, id=stored_punch["id"], site_id=uuid.uuid4())

    assert (response.status_code, response.json()) == (200, stored_punch)


def test_repeat_of_refused_punch_returns_same_refusal(employee):
    refusal = post_punch(employee, distance_m=500).json()

    response = post_punch(employee, id=refusal["punch"]["id"])

    assert (response.status_code, response.json()) == (422, refusal)


def test_repeat_of_punch_rejected_on_review_is_not_a_refusal(employee):
    punch_id = post_punch(employee).json()["id"]
    update_record(Punch.objects.get(), outcome="rejected", reason="rejected_on_review")

    assert post_punch(employee, id=punch_id).status_code == 200


def test_id_of_another_users_punch_is_a_conflict(employee, supervisor):
    punch_id = post_punch(employee).json()["id"]

    assert get_error(post_punch(supervisor, id=punch_id)) == (409, "id_conflict")


def test_failed_photo_write_stores_nothing(selfie_worker, media_root):
    media_root.write_text("a file in place of the directory")

    with pytest.raises(NotADirectoryError):
        post_selfie(selfie_worker)

    assert (Punch.objects.count(), DaySummary.objects.count()) == (0, 0)


@pytest.mark.django_db(transaction=True)
def test_twenty_simultaneous_sends_store_one_row_and_one_photo(selfie_worker, media_root):
    send_punch = partial(post_selfie, selfie_worker, id=uuid.uuid4())

    responses = run_concurrently([send_punch] * 20)

    assert sorted(response.status_code for response in responses) == [200] * 19 + [201]
    assert Punch.objects.get().outcome == "accepted"
    assert len(list(media_root.rglob("*.jpg"))) == 1


@pytest.mark.django_db(transaction=True)
def test_simultaneous_ins_with_different_ids_start_one_pair(employee):
    responses = run_concurrently([partial(post_punch, employee)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]
    assert len(get_day(employee)["pairs"]) == 1


@pytest.mark.django_db(transaction=True)
def test_simultaneous_queued_punches_all_reach_the_summary(employee, set_clock):
    set_clock("18:00")
    send_punch = partial(post_punch, employee, offline_queued=True)
    types_by_time = {"08:00": "in", "12:00": "out", "13:00": "in", "17:00": "out"}

    run_concurrently(
        [
            partial(send_punch, type=punch_type, at=build_local_time(clock_time))
            for clock_time, punch_type in types_by_time.items()
        ]
    )

    assert get_day(employee)["workedMinutes"] == 8 * 60
