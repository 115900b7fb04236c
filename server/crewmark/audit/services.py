from typing import Any
from uuid import UUID

from crewmark.accounts.models import User
from crewmark.audit.models import AuditAction, AuditEntry


def record_audit_entry(
    *, actor: User, subject: User, action: AuditAction, entity_id: UUID, details: dict[str, Any]
) -> None:
    """Write an entry. Call this inside the transaction that makes the change."""
    AuditEntry.objects.create(
        company_id=subject.company_id,
        actor=actor,
        subject=subject,
        action=action,
        entity_id=entity_id,
        details=details,
    )
