from dataclasses import dataclass

from crewmark.accounts.reporting_chain import list_team
from crewmark.accounts.tokens import verify_access_token
from crewmark.notifications.events import get_company_group, get_team_group, get_user_group


@dataclass(frozen=True)
class Subscription:
    """What a token may receive, as the reporting chain stands now."""

    groups: set[str]
    # Differs when a member joins, leaves, moves or is disabled.
    team_hash: int
    expiry_timestamp: int


def load_subscription(encoded_token: str) -> Subscription:
    """Raise InvalidTokenError if `encoded_token` is malformed, expired or revoked."""
    user, token = verify_access_token(encoded_token)
    groups = {get_user_group(user.id), get_company_group(user.company_id)}
    if not user.role.is_supervisor:
        return Subscription(groups, team_hash=0, expiry_timestamp=token["exp"])
    members = frozenset(list_team(user).values_list("supervisor_id", "id", "status"))
    supervisor_ids = {user.id, *(supervisor_id for supervisor_id, _, _ in members)}
    groups.update(get_team_group(supervisor_id) for supervisor_id in supervisor_ids)
    return Subscription(groups, team_hash=hash(members), expiry_timestamp=token["exp"])
