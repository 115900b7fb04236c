import pytest

from tests.attendance.support import create_approved_leave, create_approved_overtime
from tests.factories import ProjectFactory
from tests.reports.support import create_pair, get_export_rows, get_report
from tests.support import (
    FRIDAY,
    MONDAY,
    SATURDAY,
    SUNDAY,
    THURSDAY,
    TUESDAY,
    WEDNESDAY,
    create_punch,
    get_day,
)

WEEK = [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY]


@pytest.fixture
def bridge(company, employee):
    second_project = ProjectFactory(company=company, name="Bridge")
    employee.assignments.create(project=second_project, start_date=MONDAY)
    return second_project


@pytest.fixture(autouse=True)
def recorded_week(employee, bridge, set_clock):
    """A day on two projects, a late day, a missed out, leave, an absence, overtime on a day off."""
    create_pair(employee, "08:00", "12:00")
    create_pair(employee, "13:00", "16:25", project=bridge)
    create_pair(employee, "08:30", "17:00", TUESDAY)
    create_punch(employee, "in", "08:00", WEDNESDAY)
    create_approved_leave(employee, THURSDAY, THURSDAY, half_day=True)
    set_clock("12:00", SUNDAY)
    create_approved_overtime(employee, "2.5", SATURDAY)


def list_sums(supervisor, field, column, **query):
    """Sum one figure in the totals, the bars, the table, the daily export and the summary."""
    report = get_report(supervisor, **query)
    return [
        report["totals"][field],
        sum(totals[field] for totals in report["dateTotals"]),
        sum(row[field] for row in report["results"]),
        sum(float(row[column]) for row in get_export_rows(supervisor, "daily", **query)),
        sum(float(row[column]) for row in get_export_rows(supervisor, "summary", **query)),
    ]


def test_totals_cover_the_filter_and_not_the_page(supervisor):
    assert get_report(supervisor, page_size=1)["totals"] == {
        "rowCount": 6,
        "workedMinutes": 955,
        "overtimeMinutes": 150,
        "leaveDayCount": 0.5,
        "presentCount": 1,
        "lateCount": 1,
        "checkedOutCount": 1,
        "onLeaveCount": 1,
        "absentCount": 1,
    }


def test_every_date_in_the_range_has_totals(supervisor):
    date_totals = get_report(supervisor)["dateTotals"]

    assert [totals["date"] for totals in date_totals] == [str(work_date) for work_date in WEEK]
    assert [totals["workedMinutes"] for totals in date_totals] == [445, 510, 0, 0, 0, 0, 0]


@pytest.mark.parametrize(
    ("field", "column", "expected"),
    [
        ("workedMinutes", "worked_minutes", 955),
        ("overtimeMinutes", "overtime_minutes", 150),
    ],
)
def test_totals_exports_and_own_days_agree(supervisor, employee, field, column, expected):
    assert sum(get_day(employee, work_date)[field] for work_date in WEEK) == expected
    assert list_sums(supervisor, field, column) == [expected] * 5


def test_project_filter_counts_only_that_projects_minutes(supervisor, project, bridge):
    first_sums = list_sums(supervisor, "workedMinutes", "worked_minutes", project_id=project.id)
    bridge_sums = list_sums(supervisor, "workedMinutes", "worked_minutes", project_id=bridge.id)

    assert (first_sums, bridge_sums) == ([750] * 5, [205] * 5)


def test_daily_export_names_the_projects_that_it_counts(supervisor, project, bridge):
    [whole_day] = get_export_rows(supervisor, "daily", to=MONDAY)
    [bridge_part] = get_export_rows(supervisor, "daily", to=MONDAY, project_id=bridge.id)

    assert whole_day["projects"] == f"Bridge / {project.name}"
    assert bridge_part["projects"] == "Bridge"


def test_overtime_on_a_day_off_is_a_row_without_status_or_worked_minutes(supervisor):
    row = get_report(supervisor)["results"][0]

    assert (row["date"], row["status"]) == ("2027-03-06", None)
    assert (row["workedMinutes"], row["overtimeMinutes"]) == (0, 150)
