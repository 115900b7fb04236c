from django.db import models


class NotificationKind(models.TextChoices):
    REMINDER = "reminder"
    APPROVAL = "approval"
    REJECTION = "rejection"
    REQUEST = "request"


class MessageKey(models.TextChoices):
    PUNCH_IN_REMINDER = "punch_in_reminder"
    PUNCH_OUT_REMINDER = "punch_out_reminder"
    PUNCH_REJECTED = "punch_rejected"
    REQUEST_FILED = "request_filed"
    REQUEST_APPROVED = "request_approved"
    REQUEST_REJECTED = "request_rejected"


class Topic(models.TextChoices):
    """The data that a refetch event marks as changed."""

    ATTENDANCE = "attendance"
    REQUESTS = "requests"
    PROFILE = "profile"
    NOTIFICATIONS = "notifications"
