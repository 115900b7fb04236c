from crewmark.accounts.models import User


def lock_user(user: User) -> None:
    """Serialize writes to `user`'s attendance until the current transaction ends.

    `no_key` lets other transactions keep inserting rows that only reference the user.
    """
    User.objects.select_for_update(no_key=True).values_list("id").get(id=user.id)
