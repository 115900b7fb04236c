import pytest

from crewmark.attendance.services.absences import record_absences
from crewmark.companies.models import Department
from crewmark.reports import filters
from crewmark.reports.rows import ORDERINGS
from tests.reports.support import create_pair, get_export_rows, get_report, list_row_values
from tests.support import FRIDAY, TUESDAY, WEDNESDAY, count_queries, get_day


def test_row_is_the_day_summary_with_the_person(supervisor, employee, set_clock):
    create_pair(employee, "08:00", "12:30")
    set_clock("13:00")

    assert get_report(supervisor)["results"] == [
        {
            **get_day(employee),
            "username": employee.username,
            "displayName": employee.display_name,
            "departmentId": None,
            "departmentName": None,
            "designationId": None,
            "designationName": None,
        }
    ]


def test_latest_date_comes_first_by_default(supervisor, employee, set_clock):
    set_clock("09:00", TUESDAY)

    assert list_row_values(supervisor, "date") == ["2027-03-02", "2027-03-01"]


def test_names_sort_alphabetically_whatever_their_case_and_accents(
    supervisor, create_member, set_clock
):
    for name in ["Zoe", "de Souza", "Álvaro", "Bea"]:
        create_member(name)
    set_clock("09:00")

    names = list_row_values(supervisor, "displayName", ordering="displayName")

    assert names == ["Álvaro", "Bea", "de Souza", "Zoe"]


@pytest.mark.parametrize(
    ("ordering", "expected_minutes"),
    [
        ("workedMinutes", [0, 240, 480]),
        ("-workedMinutes", [480, 240, 0]),
        ("firstIn", [480, 240, 0]),
        ("firstInTime", [240, 480, 0]),
        ("-firstInTime", [480, 240, 0]),
        ("-lastOut", [240, 480, 0]),
        ("-lastOutTime", [480, 240, 0]),
    ],
)
def test_ordering_applies_to_the_table_and_the_daily_export(
    supervisor, employee, set_clock, ordering, expected_minutes
):
    create_pair(employee, "09:00", "17:00")
    create_pair(employee, "08:00", "12:00", TUESDAY)
    set_clock("09:00", WEDNESDAY)

    exported_rows = get_export_rows(supervisor, "daily", ordering=ordering)

    assert list_row_values(supervisor, "workedMinutes", ordering=ordering) == expected_minutes
    assert [int(row["worked_minutes"]) for row in exported_rows] == expected_minutes


@pytest.mark.parametrize("ordering", ORDERINGS)
def test_pages_of_tied_rows_hold_each_row_once(supervisor, create_member, set_clock, ordering):
    for _ in range(3):
        create_member("Mina Das")
    set_clock("09:00", WEDNESDAY)

    pages = [
        get_report(supervisor, ordering=ordering, page=page, page_size=3) for page in [1, 2, 3]
    ]

    assert len({(row["userId"], row["date"]) for page in pages for row in page["results"]}) == 9
    assert [page["next"] is not None for page in pages] == [True, True, False]


def test_report_and_exports_run_at_most_6_queries(
    company, project, supervisor, create_member, set_clock, monkeypatch
):
    monkeypatch.setattr(filters, "LARGE_SELECTION_USER_COUNT", 1)
    civil = Department.objects.create(company=company, name="Civil")
    for index in range(12):
        create_member(f"Member {index}", department=civil)
    set_clock("09:00", FRIDAY)
    record_absences(company)
    query = {"department_id": civil.id, "project_id": project.id, "search": "member"}

    assert len(get_report(supervisor, **query)["results"]) == 50
    assert count_queries(lambda: get_report(supervisor, **query)) <= 6
    assert count_queries(lambda: get_export_rows(supervisor, "daily", **query)) <= 6
    assert count_queries(lambda: get_export_rows(supervisor, "summary", **query)) <= 6
