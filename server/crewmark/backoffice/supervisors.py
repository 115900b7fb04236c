"""Keeps every active user's supervisor active, in a supervisor role, and out of a cycle."""

from django.db.models import QuerySet

from crewmark.accounts.choices import UserStatus
from crewmark.accounts.models import User
from crewmark.companies.models import Company


def list_eligible_supervisors(company: Company) -> QuerySet[User]:
    return User.objects.filter(
        company=company, status=UserStatus.ACTIVE, role__is_supervisor=True
    ).order_by("display_name", "username")


def check_supervisor(user: User, supervisor: User, *, is_cycle: bool) -> str | None:
    """Return the reason, in an administrator's words, why `user` cannot report to `supervisor`."""
    if supervisor == user:
        return "Nobody can be their own supervisor."
    if is_cycle:
        return f"This makes a reporting cycle: {supervisor} is below this person in the chain."
    if user.is_active and not supervisor.is_active:
        return f"{supervisor} is disabled, and cannot be a supervisor."
    if user.is_active and not supervisor.role.is_supervisor:
        return f"{supervisor} needs a supervisor role, and “{supervisor.role}” is not one."
    return None


def is_below(user: User, ancestor: User) -> bool:
    """Tell whether the stored chain leads from `user` up to `ancestor`, whatever their roles."""
    visited_users = set()
    while user.supervisor is not None and user not in visited_users:
        visited_users.add(user)
        user = user.supervisor
        if user == ancestor:
            return True
    return False


def transfer_direct_reports(*, user: User, successor: User | None) -> None:
    """Make `user`'s direct reports report to `successor`, who may be promoted from among them."""
    if successor and is_below(successor, user):
        successor.supervisor_id = user.supervisor_id
        successor.save(update_fields=["supervisor"])
    user.direct_reports.update(supervisor=successor)
