"""The back office's sessions, uploads, branding and sidebar."""

from typing import Any

from django.templatetags.static import static
from django.urls import reverse_lazy

LOGIN_URL = "admin:login"
LOGIN_REDIRECT_URL = "admin:index"
LOGOUT_REDIRECT_URL = "admin:login"
SESSION_COOKIE_AGE = 12 * 60 * 60
FORMAT_MODULE_PATH = "crewmark.backoffice.formats"

# The limit on a request's body, so that no upload, which may hold passwords, is written to disk.
FILE_UPLOAD_MAX_MEMORY_SIZE = 16 * 1024 * 1024


def _build_link(title: str, icon: str, url_name: str) -> dict[str, Any]:
    return {"title": title, "icon": icon, "link": reverse_lazy(f"admin:{url_name}")}


_NAVIGATION = [
    {
        "items": [
            _build_link("Overview", "home", "index"),
            _build_link("Payroll export", "download", "export"),
        ]
    },
    {
        "title": "People",
        "items": [
            _build_link("Users", "group", "accounts_user_changelist"),
            _build_link("Assignments", "assignment_ind", "accounts_assignment_changelist"),
            _build_link("Departments", "workspaces", "companies_department_changelist"),
            _build_link("Designations", "badge", "companies_designation_changelist"),
        ],
    },
    {
        "title": "Attendance",
        "items": [
            _build_link("Day summaries", "calendar_month", "attendance_daysummary_changelist"),
            _build_link("Punches", "touch_app", "attendance_punch_changelist"),
            _build_link("Leave requests", "beach_access", "attendance_leaverequest_changelist"),
            _build_link(
                "Attendance requests", "more_time", "attendance_attendancerequest_changelist"
            ),
            _build_link("Audit entries", "history", "audit_auditentry_changelist"),
        ],
    },
    {
        "title": "Set-up",
        "items": [
            _build_link("Punch policies", "schedule", "companies_punchpolicy_changelist"),
            _build_link("Roles", "engineering", "companies_role_changelist"),
            _build_link("Sites", "location_on", "companies_site_changelist"),
            _build_link("Projects", "apartment", "companies_project_changelist"),
            _build_link("Holidays", "event", "companies_holiday_changelist"),
            _build_link("Email settings", "mail", "companies_smtpsettings_changelist"),
        ],
    },
]

UNFOLD = {
    "SITE_TITLE": "Crewmark",
    "SITE_HEADER": "Crewmark",
    "SITE_URL": None,
    "SITE_ICON": lambda request: static("backoffice/logo.svg"),
    "SITE_FAVICONS": [{"rel": "icon", "href": lambda request: static("backoffice/logo.svg")}],
    "STYLES": [
        lambda request: static("backoffice/backoffice.css"),
        lambda request: static("backoffice/pages.css"),
    ],
    "SCRIPTS": [lambda request: static("backoffice/backoffice.js")],
    "BORDER_RADIUS": "10px",
    "SIDEBAR": {"navigation": _NAVIGATION},
    "COLORS": {
        "base": {
            "50": "#F8FAF8",
            "100": "#F3F5F3",
            "200": "#DFE4DF",
            "300": "#CBD1CC",
            "400": "#A3ABA5",
            "500": "#667069",
            "600": "#4D554F",
            "700": "#373D38",
            "800": "#222623",
            "900": "#101411",
            "950": "#000000",
        },
        # 500 is the brand's green. Unfold sets links in 600, which needs contrast on white.
        "primary": {
            "50": "#F0FAF1",
            "100": "#D9F2DC",
            "200": "#BCE7C0",
            "300": "#9DDAA2",
            "400": "#7FCE84",
            "500": "#62C268",
            "600": "#217A34",
            "700": "#1B6E2D",
            "800": "#155423",
            "900": "#0E3B18",
            "950": "#06210B",
        },
    },
}
