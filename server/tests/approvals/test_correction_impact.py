import pytest

from tests.approvals.support import approve_request, file_correction, get_json
from tests.support import FRIDAY, TUESDAY, create_punch, get_day


@pytest.fixture(autouse=True)
def end_of_week(employee, set_clock):
    set_clock("07:00", FRIDAY)


def get_hours_changes(request):
    return [
        (change["date"], change["minutesBefore"] / 60, change["minutesAfter"] / 60)
        for change in request["hoursChanges"]
    ]


def test_approver_sees_hours_before_and_after(employee, supervisor):
    create_punch(employee, "in", "08:00")
    file_correction(employee, out_at="17:00")

    [correction] = get_json(supervisor, "/approvals")["results"]

    assert get_hours_changes(correction) == [("2027-03-01", 0, 9)]


def test_preview_keeps_other_pairs_and_approved_corrections(employee, supervisor):
    create_punch(employee, "in", "08:00")
    create_punch(employee, "out", "10:00")
    approve_request(supervisor, file_correction(employee, in_at="11:00", out_at="12:00"))

    correction = file_correction(employee, in_at="13:00", out_at="17:00")

    assert get_hours_changes(correction) == [("2027-03-01", 3, 7)]


def test_preview_includes_a_neighbouring_date_that_loses_a_pair(employee, supervisor):
    create_punch(employee, "in", "08:00", TUESDAY)
    create_punch(employee, "out", "17:00", TUESDAY)

    correction = file_correction(employee, in_at="16:00", out_at="09:00")
    approve_request(supervisor, correction)

    assert get_hours_changes(correction) == [("2027-03-01", 0, 17), ("2027-03-02", 9, 0)]
    assert get_day(employee, TUESDAY)["workedMinutes"] == 0


def test_preview_matches_the_result_when_a_duplicate_in_starts_a_pair(employee, supervisor):
    create_punch(employee, "in", "08:00")
    create_punch(employee, "in", "13:00", offline_queued=True)
    create_punch(employee, "out", "17:00")

    correction = file_correction(employee, out_at="12:00")
    approve_request(supervisor, correction)

    assert get_hours_changes(correction) == [("2027-03-01", 9, 8)]
    assert get_day(employee)["workedMinutes"] == 8 * 60


def test_decided_correction_has_no_preview(employee, supervisor):
    response = approve_request(supervisor, file_correction(employee))

    assert response.json()["hoursChanges"] == []
    assert response.json()["workedMinutes"] == 9 * 60
