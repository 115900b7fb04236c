"""Publishes WebSocket events once the current transaction commits. Nothing here runs a query."""

import time
from collections.abc import Sequence
from functools import partial
from typing import Any
from uuid import UUID

from django.db import transaction

from crewmark.accounts.models import User
from crewmark.common.camel_case import camelize_keys
from crewmark.companies.models import Company
from crewmark.notifications.choices import Topic
from crewmark.notifications.models import Notification
from crewmark.notifications.publisher import publish_message
from crewmark.notifications.serializers import NotificationSerializer

TEAM_EVENT_INTERVAL_SECONDS = 2

# Per process, since sharing it through Redis would cost as much as sending the event.
_next_team_event_times: dict[tuple[UUID, frozenset[Topic]], float] = {}


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_team_group(supervisor_id: UUID) -> str:
    """Return the group for changes to a supervisor's direct reports. Those above join it too."""
    return f"team.{supervisor_id}"


def get_company_group(company_id: UUID) -> str:
    return f"company.{company_id}"


def build_refetch_event(topics: Sequence[Topic], *, is_throttled: bool = False) -> dict[str, Any]:
    return {
        "type": "refetch",
        "topics": [str(topic) for topic in topics],
        "throttled": is_throttled,
    }


def publish_refetch(*, user: User, topics: Sequence[Topic]) -> None:
    """Tell `user` and everyone above them that `user`'s data in `topics` has changed."""
    _publish_after_commit(get_user_group(user.id), build_refetch_event(topics))
    publish_team_refetch(user=user, topics=topics)


def publish_team_refetch(*, user: User, topics: Sequence[Topic]) -> None:
    """Tell everyone above `user`, at most once per interval. Apps refetch again when it ends."""
    if user.supervisor_id:
        transaction.on_commit(partial(_publish_team_event, user.supervisor_id, topics))


def publish_company_refetch(*, company: Company, topics: Sequence[Topic]) -> None:
    """Tell every open app of `company`, with one message however many users a job changed."""
    _publish_after_commit(get_company_group(company.id), build_refetch_event(topics))


def publish_notification(notification: Notification) -> None:
    data = camelize_keys(NotificationSerializer(notification).data)
    event = {"type": "notification", "notification": data}
    _publish_after_commit(get_user_group(notification.user_id), event)


def close_user_sockets(user: User) -> None:
    message = {"type": "end.session"}
    transaction.on_commit(partial(publish_message, get_user_group(user.id), message))


def _publish_team_event(supervisor_id: UUID, topics: Sequence[Topic]) -> None:
    key, now = (supervisor_id, frozenset(topics)), time.monotonic()
    if now >= _next_team_event_times.get(key, now):
        _next_team_event_times[key] = now + TEAM_EVENT_INTERVAL_SECONDS
        _publish_event(
            get_team_group(supervisor_id), build_refetch_event(topics, is_throttled=True)
        )


def _publish_after_commit(group: str, event: dict[str, Any]) -> None:
    transaction.on_commit(partial(_publish_event, group, event))


def _publish_event(group: str, event: dict[str, Any]) -> None:
    publish_message(group, {"type": "forward.event", "event": event})
