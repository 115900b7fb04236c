"""Who is above and below whom, as the chain stands now. Access to another user starts here."""

from collections.abc import Collection
from uuid import UUID

from django.db.models import Func, Q, QuerySet
from django.db.models.expressions import RawSQL

from crewmark.accounts.models import User
from crewmark.common.errors import NotFoundError
from crewmark.common.sql import EqualsAny

# The ORM has no recursive queries. UNION drops repeated rows, so even a cycle would terminate.
# A row is a whole level: with one per member, PostgreSQL expects a huge team and scans all users.
TEAM_IDS_SQL = """
    WITH RECURSIVE levels (ids) AS (
        SELECT ARRAY(SELECT id FROM accounts_user WHERE supervisor_id = %s)
        UNION
        SELECT ARRAY(SELECT id FROM accounts_user WHERE supervisor_id = ANY(ids)) FROM levels
    )
    SELECT unnest(ids) FROM levels
"""

SUPERVISOR_IDS_SQL = """
    WITH RECURSIVE chain AS (
        SELECT supervisor_id AS id FROM accounts_user WHERE id = ANY(%s)
        UNION
        SELECT member.supervisor_id FROM accounts_user member JOIN chain ON member.id = chain.id
    )
    SELECT id FROM chain
"""


def select_team_ids(supervisor: User) -> RawSQL:
    """Return a subquery, for `__in` lookups, of everyone below `supervisor`, disabled or not."""
    root_id = supervisor.id if supervisor.role.is_supervisor else None
    return RawSQL(TEAM_IDS_SQL, [root_id])


def build_team_condition(user_field: str, supervisor: User) -> EqualsAny:
    """Match a team by index. With `__in`, PostgreSQL scans a table that has a row per user."""
    return EqualsAny(user_field, Func(select_team_ids(supervisor), function="ARRAY"))


def list_team(supervisor: User) -> QuerySet[User]:
    return User.objects.filter(build_team_condition("id", supervisor))


def list_visible_users(viewer: User) -> QuerySet[User]:
    return User.objects.filter(Q(id=viewer.id) | Q(id__in=select_team_ids(viewer)))


def list_supervisors(user: User) -> list[User]:
    """Return the active users with a supervisor role above `user`, nearest first."""
    return map_supervisors([user])[user.id]


def map_supervisors(users: Collection[User]) -> dict[UUID, list[User]]:
    """Return `list_supervisors` per user id, in one query."""
    chains = User.objects.filter(id__in=RawSQL(SUPERVISOR_IDS_SQL, [[user.id for user in users]]))
    members_by_id = {member.id: member for member in chains.select_related("role")}
    return {user.id: _walk_chain(user, members_by_id) for user in users}


def _walk_chain(user: User, members_by_id: dict[UUID, User]) -> list[User]:
    unvisited = dict(members_by_id)
    supervisors = []
    while user.supervisor_id is not None and user.supervisor_id in unvisited:
        user = unvisited.pop(user.supervisor_id)
        if user.is_active and user.role.is_supervisor:
            supervisors.append(user)
    return supervisors


def is_supervisor_of(*, supervisor: User, user: User) -> bool:
    if not supervisor.role.is_supervisor:
        return False
    return user.supervisor_id == supervisor.id or supervisor in list_supervisors(user)


def can_view_user(*, viewer: User, user: User) -> bool:
    return viewer == user or is_supervisor_of(supervisor=viewer, user=user)


def get_visible_user(*, viewer: User, user_id: UUID) -> User:
    """Return `viewer` or someone below them; raise NotFoundError for any other `user_id`."""
    if user_id == viewer.id:
        return viewer
    users = User.objects.select_related("company", "role__policy")
    user = users.filter(company_id=viewer.company_id, id=user_id).first()
    if user is None or not is_supervisor_of(supervisor=viewer, user=user):
        raise NotFoundError(f"user_id={user_id} was not found")
    return user
