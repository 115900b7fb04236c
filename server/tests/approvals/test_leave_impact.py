from datetime import date

import pytest

from crewmark.attendance.models import LeaveRequest
from crewmark.companies.models import Holiday, LeaveAllowance
from tests.approvals.support import NEXT_MONDAY, approve_request, file_leave, get_json, get_request
from tests.factories import UserFactory
from tests.support import FRIDAY, MONDAY, THURSDAY, TUESDAY, WEDNESDAY, create_punch


@pytest.fixture(autouse=True)
def annual_allowance(employee):
    return LeaveAllowance.objects.create(role=employee.role, leave_type="annual", days_per_year=3)


def get_preview(user, **overrides):
    query = {"type": "annual", "start": TUESDAY, "end": TUESDAY, **overrides}
    return get_json(user, "/leave-requests/preview", **query)


def get_balances(viewer, **query):
    return {
        balance["type"]: (balance["usedDayCount"], balance["allowanceDayCount"])
        for balance in get_json(viewer, "/leave-balances", **query)
    }


def test_day_count_skips_days_off_and_holidays(employee, company):
    Holiday.objects.create(company=company, date=THURSDAY, name="Holi")

    assert file_leave(employee, start=WEDNESDAY, end=NEXT_MONDAY)["dayCount"] == 3


def test_half_day_counts_half(employee):
    assert file_leave(employee, half_day=True)["dayCount"] == 0.5


@pytest.mark.parametrize(("out_time", "expected_day_count"), [("11:59", 1), ("12:00", 0)])
def test_four_worked_hours_use_no_leave(employee, supervisor, out_time, expected_day_count):
    leave = file_leave(employee, start=MONDAY, end=MONDAY)
    approve_request(supervisor, leave)

    create_punch(employee, "in", "08:00")
    create_punch(employee, "out", out_time)

    assert get_request(employee, leave)["dayCount"] == expected_day_count
    assert get_balances(employee)["annual"] == (expected_day_count, 3)


def test_preview_counts_days_and_stores_nothing(employee):
    assert get_preview(employee, start=FRIDAY, end=NEXT_MONDAY) == {
        "dayCount": 2,
        "allowanceImpacts": [{"year": 2027, "allowanceDayCount": 3, "remainingDayCount": 1}],
        "overlapsApprovedLeave": False,
    }
    assert not LeaveRequest.objects.exists()


def test_preview_reports_overlap_with_approved_leave(employee, supervisor):
    approve_request(supervisor, file_leave(employee))

    assert get_preview(employee, end=FRIDAY)["overlapsApprovedLeave"] is True


def test_exceeding_the_allowance_warns_both_sides_and_blocks_nothing(employee, supervisor):
    approve_request(supervisor, file_leave(employee, start=TUESDAY, end=WEDNESDAY))

    leave = file_leave(employee, start=THURSDAY, end=FRIDAY)

    assert leave["allowanceImpacts"][0]["remainingDayCount"] == -1
    assert get_request(supervisor, leave)["allowanceImpacts"] == leave["allowanceImpacts"]
    assert approve_request(supervisor, leave).status_code == 200


def test_type_without_allowance_has_no_impact(employee):
    assert file_leave(employee, type="unpaid")["allowanceImpacts"] == []


def test_leave_across_new_year_draws_on_both_allowances(employee):
    leave = file_leave(employee, start=date(2027, 12, 30), end=date(2028, 1, 3))

    remaining_day_counts = {
        impact["year"]: impact["remainingDayCount"] for impact in leave["allowanceImpacts"]
    }
    assert remaining_day_counts == {2027: 1, 2028: 2}


def test_balances_count_approved_leave_per_type_and_year(employee, supervisor):
    approve_request(supervisor, file_leave(employee, type="sick", half_day=True))
    approve_request(
        supervisor, file_leave(employee, start=date(2027, 12, 30), end=date(2028, 1, 3))
    )
    file_leave(employee, type="unpaid", start=FRIDAY, end=FRIDAY)

    assert get_balances(employee) == {
        "annual": (2, 3),
        "sick": (0.5, None),
        "unpaid": (0, None),
        "other": (0, None),
    }
    assert get_balances(supervisor, user_id=employee.id, year=2028)["annual"] == (1, 3)


def test_approver_sees_which_teammates_are_away(employee, supervisor, manager, company):
    away, back_earlier, undecided = UserFactory.create_batch(
        3, company=company, supervisor=supervisor
    )
    other_crew_member = UserFactory(company=company, supervisor=manager)
    approve_request(manager, file_leave(away, end=WEDNESDAY))
    approve_request(manager, file_leave(back_earlier, end=TUESDAY))
    approve_request(manager, file_leave(other_crew_member, end=FRIDAY))
    file_leave(undecided, end=FRIDAY)

    leave = file_leave(employee, start=WEDNESDAY, end=FRIDAY)

    assert get_request(supervisor, leave)["awayTeammates"] == [
        {"id": str(away.id), "displayName": away.display_name}
    ]


def test_employee_does_not_see_teammates_leave(employee, supervisor, company):
    approve_request(supervisor, file_leave(UserFactory(company=company, supervisor=supervisor)))

    assert file_leave(employee)["awayTeammates"] == []
