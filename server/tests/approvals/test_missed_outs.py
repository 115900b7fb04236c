import pytest

from tests.approvals.support import approve_request, file_correction, get_json, reject_request
from tests.support import TUESDAY, create_punch


@pytest.fixture(autouse=True)
def unclosed_pair(employee, set_clock):
    create_punch(employee, "in", "08:00")
    set_clock("09:00", TUESDAY)


def list_missed_outs(supervisor):
    return [
        (missed_out["userName"], missed_out["pair"]["workDate"])
        for missed_out in get_json(supervisor, "/team/missed-outs")["results"]
    ]


def test_missed_out_is_listed_for_the_whole_chain(employee, supervisor, manager):
    expected = [(employee.display_name, "2027-03-01")]

    assert list_missed_outs(supervisor) == list_missed_outs(manager) == expected


@pytest.mark.parametrize(("now", "expected_count"), [("17:15", 0), ("17:16", 1)])
def test_open_pair_is_listed_once_its_window_closes(supervisor, set_clock, now, expected_count):
    set_clock(now)

    assert len(list_missed_outs(supervisor)) == expected_count


def test_pending_correction_hides_the_missed_out(employee, supervisor):
    file_correction(employee)

    assert list_missed_outs(supervisor) == []


@pytest.mark.parametrize(("decide", "expected_count"), [(approve_request, 0), (reject_request, 1)])
def test_missed_out_returns_only_after_a_rejection(employee, supervisor, decide, expected_count):
    decide(supervisor, file_correction(employee))

    assert len(list_missed_outs(supervisor)) == expected_count


def test_day_that_ended_with_an_out_is_not_listed(employee, supervisor):
    create_punch(employee, "in", "13:00", confirm_missed_out=True)
    create_punch(employee, "out", "17:00")

    assert list_missed_outs(supervisor) == []
