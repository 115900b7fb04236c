from uuid import UUID

from django.db.models import QuerySet

from crewmark.accounts.models import User
from crewmark.accounts.reporting_chain import get_visible_user, list_visible_users
from crewmark.audit.models import AuditEntry


def list_audit_entries(*, viewer: User, subject_id: UUID | None = None) -> QuerySet[AuditEntry]:
    entries = AuditEntry.objects.select_related("actor").order_by("-at", "id")
    if subject_id is None:
        return entries.filter(subject__in=list_visible_users(viewer))
    return entries.filter(subject=get_visible_user(viewer=viewer, user_id=subject_id))
