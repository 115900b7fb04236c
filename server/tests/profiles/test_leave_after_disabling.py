import pytest

from crewmark.attendance.services.absences import record_absences
from crewmark.attendance.services.days import recompute_days
from crewmark.backoffice.services import enable_user
from crewmark.profiles.services import disable_user
from tests.attendance.support import create_approved_leave
from tests.support import MONDAY, WEDNESDAY


@pytest.fixture
def disabled_employee(employee, supervisor):
    """Disabled on Monday, with leave from Monday to Wednesday."""
    create_approved_leave(employee, MONDAY, WEDNESDAY)
    disable_user(user=employee, actor=supervisor)
    return employee


def list_statuses(user):
    return list(user.days.order_by("date").values_list("status", flat=True))


def test_later_leave_becomes_neither_leave_nor_absence(company, disabled_employee, set_clock):
    set_clock("12:00", WEDNESDAY)

    record_absences(company)

    assert list_statuses(disabled_employee) == ["on_leave"]


def test_recomputation_does_not_restore_later_leave(disabled_employee):
    recompute_days(user=disabled_employee, start_date=MONDAY, end_date=MONDAY)

    assert list_statuses(disabled_employee) == ["on_leave"]


def test_enabling_restores_later_leave(disabled_employee):
    enable_user(disabled_employee)

    assert list_statuses(disabled_employee) == ["on_leave"] * 3
