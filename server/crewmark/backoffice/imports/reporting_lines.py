"""Checks the reporting chain as it would stand after a user import."""

from collections.abc import Iterator
from uuid import UUID

from crewmark.accounts.models import User
from crewmark.backoffice.imports.errors import Problem
from crewmark.backoffice.imports.table import Row
from crewmark.backoffice.supervisors import check_supervisor
from crewmark.companies.models import Company, Role


def check_reporting_lines(
    company: Company, users: list[User], rows_by_username: dict[str, Row]
) -> Iterator[Problem]:
    """Yield the problems that `rows_by_username` causes among `users`, the whole company."""
    users_by_id = {user.id: user for user in users}
    roles_by_id = Role.objects.filter(company=company).in_bulk()
    cycle_member_ids = _find_cycle_member_ids(users_by_id)
    for user in users:
        if user.supervisor_id is None:
            continue
        supervisor = users_by_id[user.supervisor_id]
        # A new user has no role if their row names an unknown one, which is reported there.
        if supervisor.role_id not in roles_by_id:
            continue
        supervisor.role = roles_by_id[supervisor.role_id]
        message = check_supervisor(user, supervisor, is_cycle=user.id in cycle_member_ids)
        if message is None:
            continue
        row = rows_by_username.get(user.username)
        supervisor_row = rows_by_username.get(supervisor.username)
        if row and "supervisor" in row.values:
            yield Problem(message, row.number, "supervisor")
        elif supervisor_row and not supervisor.role.is_supervisor:
            message = f"{user} reports to this person, so they need a supervisor role."
            yield Problem(message, supervisor_row.number, "role")


def _find_cycle_member_ids(users_by_id: dict[UUID, User]) -> set[UUID]:
    cycle_member_ids: set[UUID] = set()
    visited_ids: set[UUID] = set()
    for start_id in users_by_id:
        path: list[UUID] = []
        user_id: UUID | None = start_id
        while user_id is not None and user_id not in visited_ids:
            visited_ids.add(user_id)
            path.append(user_id)
            user_id = users_by_id[user_id].supervisor_id
        if user_id in path:
            cycle_member_ids.update(path[path.index(user_id) :])
    return cycle_member_ids
