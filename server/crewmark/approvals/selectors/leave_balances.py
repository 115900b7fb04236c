from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from django.db.models import Sum
from django.utils import timezone

from crewmark.accounts.models import User
from crewmark.attendance.models import DaySummary
from crewmark.companies.choices import LeaveType
from crewmark.companies.models import LeaveAllowance


@dataclass(frozen=True)
class LeaveBalance:
    type: str
    year: int
    # Approved leave, taken or still to come.
    used_day_count: Decimal
    allowance_day_count: Decimal | None


class LeaveBalanceLookup:
    """The leave balances of `users` in `years`, loaded in two queries."""

    def __init__(self, users: Collection[User], years: Collection[int]) -> None:
        date_range = (date(min(years), 1, 1), date(max(years), 12, 31))
        usage_rows = (
            DaySummary.objects.filter(user__in=users, date__range=date_range, leave_day_count__gt=0)
            .values_list("user_id", "leave_type", "date__year")
            .annotate(Sum("leave_day_count"))
        )
        self._used_day_counts = {tuple(key): day_count for *key, day_count in usage_rows}
        allowances = LeaveAllowance.objects.filter(role__in={user.role_id for user in users})
        self._allowance_day_counts = {
            (allowance.role_id, allowance.leave_type): allowance.days_per_year
            for allowance in allowances
        }

    def get_balance(self, user: User, leave_type: str, year: int) -> LeaveBalance:
        return LeaveBalance(
            type=leave_type,
            year=year,
            used_day_count=self._used_day_counts.get((user.id, leave_type, year), Decimal(0)),
            allowance_day_count=self._allowance_day_counts.get((user.role_id, leave_type)),
        )


def list_leave_balances(*, user: User, year: int | None = None) -> list[LeaveBalance]:
    year = year or user.company.get_local_date(timezone.now()).year
    lookup = LeaveBalanceLookup([user], [year])
    return [lookup.get_balance(user, leave_type, year) for leave_type in LeaveType]
