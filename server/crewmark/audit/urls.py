from django.urls import path

from crewmark.audit.views import AuditEntryListView

urlpatterns = [path("audit-entries", AuditEntryListView.as_view())]
