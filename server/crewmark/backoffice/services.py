from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection, transaction

from crewmark.accounts.choices import UserStatus
from crewmark.accounts.models import User
from crewmark.attendance.services.absences import exempt_from_due_absences, record_absences
from crewmark.attendance.services.days import recompute_leave_after
from crewmark.backoffice.passwords import IssuedPassword, set_generated_password
from crewmark.backoffice.supervisors import check_supervisor, transfer_direct_reports
from crewmark.companies.choices import PunchMethod
from crewmark.companies.models import Company, PunchPolicy, Role
from crewmark.profiles.services import disable_user

INITIAL_POLICY_NAME = "Any time"
INITIAL_ROLE_NAME = "Back office"


@contextmanager
def edit_company_setup(company: Company) -> Iterator[None]:
    """Open the transaction in which a change to `company`'s records is validated and saved.

    Absences that are due are stored first, under the records that applied to them. Changes to one
    company then run one at a time, so that two cannot combine into a duplicate or a cycle.
    """
    record_absences(company)
    with transaction.atomic(), connection.cursor() as cursor:
        # A lock on the company's row would make the team board wait for a long import.
        cursor.execute("SELECT pg_advisory_xact_lock(hashtext(%s))", [f"setup:{company.id}"])
        yield


@transaction.atomic
def create_company(
    *, code: str, name: str, timezone: str, username: str, display_name: str
) -> IssuedPassword:
    """Create a company and its first administrator; raise ValidationError for a bad value."""
    company = Company(code=Company.normalize_code(code), name=name.strip(), timezone=timezone)
    company.full_clean()
    company.save()
    policy = PunchPolicy.objects.create(company=company, name=INITIAL_POLICY_NAME)
    role = Role.objects.create(
        company=company, name=INITIAL_ROLE_NAME, policy=policy, punch_method=PunchMethod.GPS
    )
    administrator = User(
        company=company,
        username=User.normalize_username(username),
        display_name=display_name.strip(),
        role=role,
        is_administrator=True,
    )
    issued_password = set_generated_password(administrator)
    administrator.full_clean()
    administrator.save()
    return issued_password


@transaction.atomic
def offboard_user(*, user: User, actor: User, successor: User | None) -> None:
    """Disable `user`, and hand their direct reports to `successor`."""
    transfer_direct_reports(user=user, successor=successor)
    disable_user(user=user, actor=actor)


def enable_user(user: User) -> None:
    """Reactivate `user`, without their supervisor if that person is no longer eligible."""
    disabled_at = user.disabled_at
    user.status = UserStatus.ACTIVE
    user.disabled_at = None
    if user.supervisor and check_supervisor(user, user.supervisor, is_cycle=False):
        user.supervisor = None
    user.save(update_fields=["status", "disabled_at", "supervisor"])
    if disabled_at:
        recompute_leave_after(user, disabled_at)
    exempt_from_due_absences(user)
