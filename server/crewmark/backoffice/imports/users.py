from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError

from crewmark.accounts.models import User
from crewmark.attendance.services.days import refresh_future_days
from crewmark.backoffice.imports.assignments import AssignmentChanges
from crewmark.backoffice.imports.plan import Change, ImportPlan, NameIndex, RecordType
from crewmark.backoffice.imports.reporting_lines import check_reporting_lines
from crewmark.backoffice.imports.table import Row
from crewmark.backoffice.imports.user_columns import USER_COLUMNS
from crewmark.backoffice.passwords import IssuedPassword, set_generated_password
from crewmark.companies.models import Company, Department, Designation, Project, Role

ASSIGNMENT_COLUMN_NAMES = ["project", "assigned_from"]
# The password is absent, so that importing again never changes one.
UPDATED_FIELD_NAMES = [
    "display_name",
    "role",
    "department",
    "designation",
    "supervisor",
    "has_device",
    "email",
]


class UserImportPlan(ImportPlan):
    """Creates and updates users by username. A column that the file lacks is left as it is."""

    columns = USER_COLUMNS

    def __init__(self, company: Company, content: bytes) -> None:
        super().__init__(company, content)
        self._users = {user.username: user for user in User.objects.filter(company=company)}
        self._roles = NameIndex(Role, company)
        self._projects = NameIndex(Project, company)
        self._departments = NameIndex(Department, company)
        self._designations = NameIndex(Designation, company)
        self._assignments = AssignmentChanges(company)

        rows_by_username = self._group_rows()
        first_rows = {username: rows[0] for username, rows in rows_by_username.items()}
        # Every user exists before any row is applied, since a supervisor may be listed last.
        for username, row in first_rows.items():
            if username not in self._users:
                self._add_user(row)
        for username, rows in rows_by_username.items():
            self._check_repeated_rows(rows)
            self.update_fields(rows[0], self._users[username], self._resolve_values(rows[0]))
            self._assign_projects(self._users[username], rows)
        self.table.problems += check_reporting_lines(company, [*self._users.values()], first_rows)
        self.table.raise_for_problems()

        self.add_note("New departments", self._departments.new_records)
        self.add_note("New designations", self._designations.new_records)
        disabled_usernames = [name for name in first_rows if not self._users[name].is_active]
        self.add_note("Accounts that stay disabled", disabled_usernames)

    def get_key(self, row: Row) -> str:
        return str(row.values.get("username", ""))

    def save(self) -> list[IssuedPassword]:
        for username, password in self.chosen_passwords.items():
            self._users[username].set_password(password)
        issued_passwords = [
            set_generated_password(self._users[username])
            for username in self.list_keys(Change.NEW)
            if username not in self.chosen_passwords
        ]
        self._departments.save_new_records()
        self._designations.save_new_records()
        User.objects.bulk_create(
            [self._users[username] for username in self.list_keys(Change.NEW, Change.UPDATED)],
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=UPDATED_FIELD_NAMES,
        )
        self._assignments.save()
        refresh_future_days(self.company)
        return issued_passwords

    def _group_rows(self) -> dict[str, list[Row]]:
        rows_by_username: dict[str, list[Row]] = {}
        for row in filter(self.get_key, self.table.rows):
            rows_by_username.setdefault(self.get_key(row), []).append(row)
        return rows_by_username

    def _add_user(self, row: Row) -> None:
        username = self.get_key(row)
        self._users[username] = User(company_id=self.company.id, username=username)
        self.record_change(row, Change.NEW)
        if password := row.values.get("password"):
            self.chosen_passwords[username] = password
            try:
                validate_password(password)
            except ValidationError as error:
                message = f"{error.messages[0]} Leave it blank to have one generated."
                self.table.add_problem(row, "password", message)

    def _check_repeated_rows(self, rows: list[Row]) -> None:
        """Allow a username on further rows only to add projects, so that two people never merge."""
        first_row, *later_rows = rows
        for row in later_rows:
            is_same_person = all(
                value in (None, first_row.values.get(name))
                for name, value in row.values.items()
                if name not in ASSIGNMENT_COLUMN_NAMES
            )
            if not is_same_person or not row.values.get("project"):
                message = (
                    f"Row {first_row.number} has this username too. Give each person their own, "
                    "and repeat a row only to add a project."
                )
                self.table.add_problem(row, "username", message)

    def _resolve_values(self, row: Row) -> dict[str, Any]:
        """Return the field values that `row` sets. A blank cell clears an optional field."""
        values = {
            name: row.values[name]
            for name in ["display_name", "has_device"]
            if row.values.get(name) is not None
        }
        if role := self._find_existing_record(row, "role", self._roles):
            values["role_id"] = role.id
        if "email" in row.values:
            values["email"] = row.values["email"] or ""
        if "supervisor" in row.values:
            supervisor = self._find_supervisor(row)
            values["supervisor_id"] = supervisor.id if supervisor else None
        indexes: dict[str, NameIndex[Any]] = {
            "department": self._departments,
            "designation": self._designations,
        }
        for column_name, index in indexes.items():
            if column_name in row.values:
                name = row.values[column_name]
                values[f"{column_name}_id"] = index.get_or_build_record(name).id if name else None
        return values

    def _assign_projects(self, user: User, rows: list[Row]) -> None:
        first_rows: dict[Project, Row] = {}
        for row in rows:
            project = self._find_existing_record(row, "project", self._projects)
            if project is None:
                continue
            first_row = first_rows.setdefault(project, row)
            if first_row is not row:
                message = f"Row {first_row.number} already puts this username on this project."
                self.table.add_problem(row, "project", message)
            elif self._assignments.assign_user(user, project, row.values.get("assigned_from")):
                self.record_change(row, Change.UPDATED)

    def _find_supervisor(self, row: Row) -> User | None:
        username = row.values["supervisor"]
        if username and username not in self._users:
            message = f"Nobody has the username “{username}”. Use a username here, not a name."
            self.table.add_problem(row, "supervisor", message)
        return self._users.get(username)

    def _find_existing_record(
        self, row: Row, column_name: str, index: NameIndex[RecordType]
    ) -> RecordType | None:
        name = row.values.get(column_name)
        record = index.find_record(name) if name else None
        if name and record is None:
            message = f"There is no {column_name} “{name}”. Fix the spelling, or add it first."
            self.table.add_problem(row, column_name, message)
        return record
