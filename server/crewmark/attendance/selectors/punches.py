from datetime import date
from uuid import UUID

from django.db.models import QuerySet

from crewmark.accounts.models import User
from crewmark.accounts.reporting_chain import can_view_user, get_visible_user, list_visible_users
from crewmark.attendance.models import Punch
from crewmark.attendance.rules.facts import get_sort_key
from crewmark.common.errors import NotFoundError

DAY_PUNCH_FIELDS = [
    *[field.name for field in Punch._meta.fields],
    "actor__display_name",
    "project__name",
    "site__name",
    "reviewed_by__display_name",
]


def select_punches() -> QuerySet[Punch]:
    """Return all punches, with the related rows whose names a response shows."""
    return Punch.objects.select_related("user", "actor", "project", "site", "reviewed_by")


def list_day_punches(*, user: User, work_date: date) -> list[Punch]:
    punches = (
        user.punches.filter(work_date=work_date)
        .select_related("actor", "project", "site", "reviewed_by")
        .only(*DAY_PUNCH_FIELDS)
    )
    # With `order_by`, Django takes longer to compile this wide query than to run it.
    return sorted(punches, key=lambda punch: get_sort_key(punch.build_fact()))


def list_visible_punches(
    *,
    viewer: User,
    user_id: UUID | None = None,
    work_date: date | None = None,
    outcome: str | None = None,
) -> QuerySet[Punch]:
    punches = select_punches().order_by("-at", "id")
    if user_id is None:
        punches = punches.filter(user__in=list_visible_users(viewer))
    else:
        punches = punches.filter(user=get_visible_user(viewer=viewer, user_id=user_id))
    if work_date is not None:
        punches = punches.filter(work_date=work_date)
    if outcome is not None:
        punches = punches.filter(outcome=outcome)
    return punches


def get_visible_punch(*, viewer: User, punch_id: UUID) -> Punch:
    punch = select_punches().filter(company_id=viewer.company_id, id=punch_id).first()
    if punch is None or not can_view_user(viewer=viewer, user=punch.user):
        raise NotFoundError(f"punch_id={punch_id} was not found")
    return punch
