from django.db import models
from django.utils import timezone

from crewmark.accounts.models import User
from crewmark.common.models import BaseModel
from crewmark.notifications.choices import MessageKey, NotificationKind


class Notification(BaseModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    kind = models.CharField(max_length=10, choices=NotificationKind)
    # The id of a request or punch. For a reminder, the start of its window in ISO 8601.
    ref_id = models.CharField(max_length=36)
    title = models.CharField(max_length=200)
    message_key = models.CharField(max_length=30, choices=MessageKey)
    message_params = models.JSONField(default=dict)
    read = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    # Null when there is no email to send: none was needed, it was sent, or its attempts ran out.
    email_due_at = models.DateTimeField(null=True)
    email_attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        indexes = [
            models.Index(name="notification_user_created_at", fields=["user", "-created_at"]),
            models.Index(
                name="notification_email_due_at",
                fields=["email_due_at"],
                condition=models.Q(email_due_at__isnull=False),
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                name="notification_unique_reminder",
                fields=["ref_id", "message_key", "user"],
                condition=models.Q(kind=NotificationKind.REMINDER),
            )
        ]

    def __str__(self) -> str:
        return self.title
