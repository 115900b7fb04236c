from crewmark.accounts.models import User
from crewmark.companies.models import Company


def lock_user(user: User) -> None:
    """Serialize writes to `user`'s attendance until the current transaction ends.

    `no_key` lets other transactions keep inserting rows that only reference the user.
    """
    User.objects.select_for_update(no_key=True).values_list("id").get(id=user.id)


def lock_all_users(company: Company) -> None:
    """Take `lock_user` for everyone in `company`."""
    users = User.objects.filter(company=company).order_by("id")
    list(users.select_for_update(no_key=True).values_list("id"))


def lock_company(company: Company) -> None:
    """Serialize absence jobs and holiday changes until the current transaction ends."""
    Company.objects.select_for_update(no_key=True).values_list("id").get(id=company.id)
