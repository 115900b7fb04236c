import pytest

from tests.attendance.support import create_approved_leave, post_selfie
from tests.factories import ProjectFactory, UserFactory
from tests.support import build_local_time, create_punch, get_day, post_punch


def test_flagged_punch_counts_and_marks_its_day(employee):
    punch = create_punch(employee, "in", "08:00", location_mocked=True)
    create_punch(employee, "out", "09:00")

    day = get_day(employee)
    assert (punch.outcome, punch.flags) == ("flagged", ["mock_location"])
    assert (day["workedMinutes"], day["flaggedPunchCount"]) == (60, 1)


def test_flags_list_all_that_hold_and_reason_is_the_first(employee):
    at = build_local_time("12:00")

    punch = post_punch(employee, type="out", at=at, location_mocked=True).json()

    assert punch["flags"] == ["mock_location", "out_of_sequence", "clock_skew"]
    assert punch["reason"] == "mock_location"


def test_photo_of_colleagues_counted_punch_is_a_duplicate(selfie_worker, project):
    post_selfie(UserFactory(company=project.company, project=project, role=selfie_worker.role))

    assert post_selfie(selfie_worker).json()["flags"] == ["duplicate_photo"]


def test_photo_of_refused_punch_is_not_a_duplicate(selfie_worker):
    post_selfie(selfie_worker, distance_m=500)

    assert post_selfie(selfie_worker).json()["flags"] == []


def test_photo_sent_in_another_company_is_not_a_duplicate(selfie_worker):
    project = ProjectFactory()
    post_selfie(UserFactory(company=project.company, project=project, role__punch_method="selfie"))

    assert post_selfie(selfie_worker).json()["flags"] == []


def test_out_without_open_pair_is_out_of_sequence(employee):
    assert create_punch(employee, "out", "17:00").flags == ["out_of_sequence"]
    assert get_day(employee)["pairs"] == []


def test_queued_unconfirmed_in_during_open_pair_is_out_of_sequence(employee):
    create_punch(employee, "in", "08:00")

    assert create_punch(employee, "in", "09:00", offline_queued=True).flags == ["out_of_sequence"]


def test_queued_in_is_checked_against_pairs_at_its_own_time(employee):
    create_punch(employee, "in", "09:00")

    assert create_punch(employee, "in", "08:00", offline_queued=True).flags == []


def test_only_the_in_is_flagged_on_full_day_leave(employee):
    create_approved_leave(employee)

    assert create_punch(employee, "in", "08:00").flags == ["on_leave"]
    assert create_punch(employee, "out", "09:00").flags == []


def test_in_on_half_day_leave_is_not_flagged(employee):
    create_approved_leave(employee, half_day=True)

    assert create_punch(employee, "in", "13:00").flags == []


@pytest.mark.parametrize(
    ("clock_time", "offline_queued", "expected_flags"),
    [
        ("11:50", True, []),
        ("11:49", True, ["delayed_sync"]),
        ("11:49", False, ["clock_skew"]),
        ("12:10", False, []),
        ("12:11", False, ["clock_skew"]),
        ("12:11", True, ["clock_skew"]),
    ],
)
def test_time_over_10_minutes_from_server_is_flagged(
    employee, set_clock, clock_time, offline_queued, expected_flags
):
    set_clock("12:00")

    response = post_punch(employee, at=build_local_time(clock_time), offline_queued=offline_queued)

    assert response.json()["flags"] == expected_flags
