from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone

from crewmark.accounts.models import User
from crewmark.companies.models import CompanyRecord


class AuditAction(models.TextChoices):
    PROXY_PUNCH = "proxy_punch"
    PUNCH_REVIEWED = "punch_reviewed"
    FACE_ENROLLED = "face_enrolled"
    FACE_DELETED = "face_deleted"
    REQUEST_FILED = "request_filed"
    REQUEST_DECIDED = "request_decided"
    REPORT_EXPORTED = "report_exported"


class AuditEntry(CompanyRecord):
    """What one user did to another's records. A database trigger refuses updates and deletes."""

    actor = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    subject = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    action = models.CharField(max_length=30, choices=AuditAction)
    entity_id = models.UUIDField()
    at = models.DateTimeField(default=timezone.now)
    details = models.JSONField(default=dict, encoder=DjangoJSONEncoder)

    class Meta:
        verbose_name_plural = "audit entries"
        indexes = [
            models.Index(name="audit_subject_at", fields=["subject", "-at"]),
            models.Index(name="audit_company_at", fields=["company", "-at"]),
        ]

    def __str__(self) -> str:
        return self.get_action_display()
