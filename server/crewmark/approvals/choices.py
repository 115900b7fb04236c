from django.db import models


class RequestKind(models.TextChoices):
    LEAVE = "leave"
    CORRECTION = "correction"
    OVERTIME = "overtime"


class Decision(models.TextChoices):
    APPROVED = "approved"
    REJECTED = "rejected"
