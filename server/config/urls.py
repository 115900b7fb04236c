from django.urls import URLPattern, URLResolver, include, path, re_path
from django.views.generic import RedirectView

from crewmark.backoffice.admin_site import admin_site
from crewmark.common.error_handlers import handle_unknown_route
from crewmark.common.health import HealthView

api_patterns: list[URLPattern | URLResolver] = [
    path("", include("crewmark.attendance.urls")),
    path("", include("crewmark.profiles.urls")),
    path("", include("crewmark.accounts.urls")),
    path("", include("crewmark.approvals.urls")),
    path("", include("crewmark.audit.urls")),
    path("", include("crewmark.faces.urls")),
    path("", include("crewmark.reports.urls")),
    path("", include("crewmark.reports.team.urls")),
    path("", include("crewmark.notifications.urls")),
    path("health", HealthView.as_view()),
    re_path("", handle_unknown_route),
]

urlpatterns = [
    path("api/v1/", include(api_patterns)),
    path("admin/", admin_site.urls),
    path("", RedirectView.as_view(pattern_name="admin:index")),
]

handler500 = "crewmark.common.error_handlers.handle_server_error"
