from datetime import date

import pytest
from django.core.management import CommandError

from crewmark.accounts.models import Assignment, User
from crewmark.companies.models import Department
from tests.backoffice.support import PASSWORD, get_user
from tests.factories import ProjectFactory, UserFactory
from tests.support import MONDAY, count_queries

STAFF_CSV = f"""username,display_name,role,department,supervisor,has_device,project,email,password
asha,Asha Rao,Worker,Civil,dan,no,Block B,asha@example.com,
dan,Daniel Okafor,Foreman,CIVIL,,,,,{PASSWORD}
"""
HEADER = "username,display_name,role"


def list_assignments():
    assignments = Assignment.objects.order_by("project__name", "start_date")
    return list(assignments.values_list("project__name", "start_date"))


def test_only_blank_passwords_are_generated(run_import, company):
    [issued] = run_import(STAFF_CSV)

    assert get_user(company, "asha").check_password(issued["password"])
    assert get_user(company, "dan").password.startswith("argon2")
    assert get_user(company, "dan").check_password(PASSWORD)


def test_password_file_keeps_formula_as_text(run_import):
    [issued] = run_import(f"{HEADER}\nasha,=1+1,Worker")

    assert issued["display_name"] == "'=1+1"


def test_unknown_department_is_created_once(run_import):
    run_import(STAFF_CSV)

    assert Department.objects.get().user_set.count() == 2


def test_dry_run_saves_nothing(run_import):
    run_import(STAFF_CSV, dry_run=True)

    assert not User.objects.exists()


def test_importing_same_file_again_changes_nothing(run_import, capsys):
    run_import(STAFF_CSV)

    assert run_import(STAFF_CSV) == []
    assert "0 new, 0 updated, 2 unchanged" in capsys.readouterr().err
    assert list_assignments() == [("Block B", MONDAY)]


def test_update_keeps_password_and_absent_columns(run_import):
    run_import(STAFF_CSV)
    values_before = User.objects.values().get(username="asha")

    run_import(f"{HEADER},password\nASHA,Asha Iyer,Worker,{PASSWORD}")

    assert User.objects.values().get(username="asha") == values_before | {
        "display_name": "Asha Iyer"
    }


def test_blank_cell_clears_optional_field(run_import, company):
    run_import(STAFF_CSV)

    run_import(f"{HEADER},department,supervisor,email\nasha,Asha Rao,Worker,,,")

    user = get_user(company, "asha")
    assert (user.department, user.supervisor, user.email) == (None, None, "")


def test_repeated_row_adds_project(run_import):
    run_import(f"{HEADER},project\nasha,Asha,Worker,Block B\nasha,Asha,Worker,Depot")

    assert list_assignments() == [("Block B", MONDAY), ("Depot", MONDAY)]


def test_new_start_date_moves_assignment(run_import):
    run_import(STAFF_CSV)

    run_import(f"{HEADER},project,assigned_from\nasha,Asha,Worker,Block B,2027-02-01")

    assert list_assignments() == [("Block B", date(2027, 2, 1))]


def test_ended_assignment_is_kept_beside_new_one(run_import):
    run_import(STAFF_CSV)
    Assignment.objects.update(end_date=MONDAY)

    run_import(f"{HEADER},project,assigned_from\nasha,Asha,Worker,Block B,2027-06-01")

    assert list_assignments() == [("Block B", MONDAY), ("Block B", date(2027, 6, 1))]


@pytest.mark.parametrize(
    ("column", "rows", "message"),
    [
        ("department", "a,A,Pilot,Civil", "Row 2, column role: There is no role “Pilot”"),
        ("department", "a,,Worker", "Row 2, column display_name: This cell is required"),
        ("department", "a,A,Worker\nA,B,Worker", "Row 3, column username: Row 2 has"),
        ("project", "a,A,Worker,Tunnel", "Row 2, column project: There is no project"),
        ("project", "a,A,Worker,Depot\na,A,Worker,Depot", "Row 3, column project: Row 2"),
        ("project", "a,A,Worker,Depot\na,B,Worker,Block B", "Row 3, column username"),
        ("has_device", "a,A,Worker,maybe", "column has_device: Write Yes or No"),
        ("email", "a,A,Worker,a@", "column email: .* not an email address"),
        ("password", "a,A,Worker,short", "column password: .* too short"),
        ("supervisor", "a,A,Worker,b", "column supervisor: Nobody has the username “b”"),
        ("supervisor", "a,A,Foreman,a", "column supervisor: .* their own supervisor"),
        ("supervisor", "a,A,Worker,b\nb,B,Worker", "Row 2, .* needs a supervisor role"),
        ("supervisor", "a,A,Worker,b\nb,B,Pilot", "problem_count=1\nRow 3, column role"),
        ("supervisor", "a,A,Foreman,b\nb,B,Foreman,c\nc,C,Foreman,a", "Row 2, .* reporting cycle"),
    ],
)
def test_invalid_row_refuses_whole_file(run_import, column, rows, message):
    with pytest.raises(CommandError, match=message):
        run_import(f"{HEADER},{column}\n{rows}\nvalid,Valid,Worker")

    assert not User.objects.exists()
    assert not Department.objects.exists()


def test_cycle_through_stored_user_is_refused(run_import):
    run_import(STAFF_CSV.replace("Worker", "Foreman"))

    with pytest.raises(CommandError, match="reporting cycle"):
        run_import(f"{HEADER},supervisor\ndan,Daniel,Foreman,asha")


def test_demoting_supervisor_of_stored_user_is_refused(run_import):
    run_import(STAFF_CSV)

    with pytest.raises(
        CommandError, match=r"column role: Asha Rao \(asha\) reports to this person"
    ):
        run_import(f"{HEADER}\ndan,Daniel,Worker")


def test_records_of_other_company_are_unknown(run_import):
    UserFactory(username="rival", role__name="Pilot", role__is_supervisor=True)
    ProjectFactory(name="Tunnel")

    with pytest.raises(CommandError, match="problem_count=3"):
        run_import(f"{HEADER},supervisor,project\nasha,Asha,Pilot,rival,Tunnel")


def test_same_username_in_other_company_is_untouched(run_import):
    foreign_user = UserFactory(username="asha", display_name="Rival")

    run_import(STAFF_CSV)

    assert get_user(foreign_user.company, "asha").display_name == "Rival"


def test_query_count_does_not_grow_with_rows(run_import):
    def count_import_queries(indexes):
        rows = "\n".join(f"u{index},U,Worker,D{index},Depot" for index in indexes)
        return count_queries(lambda: run_import(f"{HEADER},department,project\n{rows}"))

    assert count_import_queries(range(2)) == count_import_queries(range(50))
