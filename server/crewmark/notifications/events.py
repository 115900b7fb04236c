"""Publishes WebSocket events once the current transaction commits."""

from collections.abc import Sequence
from functools import partial
from typing import Any
from uuid import UUID

from django.db import transaction
from djangorestframework_camel_case.util import camelize

from crewmark.accounts.models import User
from crewmark.notifications.choices import Topic
from crewmark.notifications.models import Notification
from crewmark.notifications.publisher import publish_message
from crewmark.notifications.serializers import NotificationSerializer


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def get_team_group(supervisor_id: UUID) -> str:
    """Return the group for changes to a supervisor's direct reports. Those above join it too."""
    return f"team.{supervisor_id}"


def publish_refetch(*, user: User, topics: Sequence[Topic]) -> None:
    """Tell `user` and everyone above them that `user`'s data in `topics` has changed."""
    event = {"type": "refetch", "topics": [topic.value for topic in topics]}
    _publish_event(get_user_group(user.id), event)
    if user.supervisor_id:
        _publish_event(get_team_group(user.supervisor_id), event)


def publish_notification(notification: Notification) -> None:
    data = camelize(dict(NotificationSerializer(notification).data))
    event = {"type": "notification", "notification": data}
    _publish_event(get_user_group(notification.user_id), event)


def _publish_event(group: str, event: dict[str, Any]) -> None:
    message = {"type": "forward.event", "event": event}
    transaction.on_commit(partial(publish_message, group, message))
