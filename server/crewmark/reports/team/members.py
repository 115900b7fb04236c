"""Loads team members with what a supervisor needs to punch for them, offline too."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import OuterRef, Prefetch, QuerySet

from crewmark.accounts.choices import UserStatus
from crewmark.accounts.models import User
from crewmark.accounts.reporting_chain import get_visible_user
from crewmark.accounts.selectors import list_current_assignments
from crewmark.attendance.models import DaySummary
from crewmark.attendance.rules.pairs import Pair
from crewmark.attendance.selectors.days import select_latest_worked_day_id
from crewmark.faces.selectors import list_usable_enrolments


@dataclass(frozen=True)
class MemberProfile:
    user: User
    is_direct_report: bool
    face_enrolled_at: datetime | None
    latest_pair: Pair | None


def list_direct_reports(supervisor: User) -> list[MemberProfile]:
    """Return `supervisor`'s active direct reports, those with no device first."""
    users = supervisor.direct_reports.filter(status=UserStatus.ACTIVE)
    return _load_profiles(supervisor, users.order_by("has_device", "display_name", "id"))


def get_member_profile(*, viewer: User, user_id: UUID) -> MemberProfile:
    user = get_visible_user(viewer=viewer, user_id=user_id)
    return _load_profiles(viewer, User.objects.filter(id=user.id))[0]


def _load_profiles(viewer: User, users: QuerySet[User]) -> list[MemberProfile]:
    enrolments = list_usable_enrolments().filter(user__in=users)
    enrolment_times = dict(enrolments.values_list("user_id", "created_at"))
    latest_pairs = _load_latest_pairs(users)
    users = users.select_related("department", "designation", "role__policy").prefetch_related(
        Prefetch("assignments", list_current_assignments(viewer.company))
    )
    return [
        MemberProfile(
            user=user,
            is_direct_report=user.supervisor_id == viewer.id,
            face_enrolled_at=enrolment_times.get(user.id),
            latest_pair=latest_pairs.get(user.id),
        )
        for user in users
    ]


def _load_latest_pairs(users: QuerySet[User]) -> dict[UUID, Pair]:
    day_ids = users.values(day_id=select_latest_worked_day_id(OuterRef("id")))
    latest_worked_days = DaySummary.objects.filter(id__in=day_ids)
    return {summary.user_id: summary.day.pairs[-1] for summary in latest_worked_days}
