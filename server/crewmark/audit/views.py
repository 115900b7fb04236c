from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView

from crewmark.accounts.authentication import get_caller
from crewmark.audit.models import AuditEntry
from crewmark.audit.selectors import list_audit_entries
from crewmark.audit.serializers import AuditEntryQuerySerializer, AuditEntrySerializer
from crewmark.common.views import validate_query


@extend_schema_view(
    get=extend_schema(operation_id="listAuditEntries", parameters=[AuditEntryQuerySerializer])
)
class AuditEntryListView(ListAPIView[AuditEntry]):
    serializer_class = AuditEntrySerializer

    def get_queryset(self) -> QuerySet[AuditEntry]:
        query = validate_query(self.request, AuditEntryQuerySerializer)
        return list_audit_entries(viewer=get_caller(self.request), **query)
