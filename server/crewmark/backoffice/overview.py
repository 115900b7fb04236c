"""The start page: a set-up checklist, today's figures, and what is waiting for someone."""

from collections import Counter
from dataclasses import dataclass
from datetime import date
from typing import Any

from django.urls import reverse
from django.utils import timezone

from crewmark.accounts.models import Assignment, User
from crewmark.approvals.selectors.requests import list_requests_without_approver
from crewmark.attendance.choices import DayStatus, PunchOutcome, RequestStatus
from crewmark.attendance.models import AttendanceRequest, DaySummary, LeaveRequest, Punch
from crewmark.attendance.services.absences import record_absences
from crewmark.backoffice.services import INITIAL_POLICY_NAME, INITIAL_ROLE_NAME
from crewmark.companies.models import Company, Project, PunchPolicy, Role, Site


@dataclass(frozen=True)
class SetupStep:
    title: str
    description: str
    url: str
    is_done: bool


@dataclass(frozen=True)
class Figure:
    label: str
    count: int
    url: str


def build_overview(company: Company) -> dict[str, Any]:
    today = company.get_local_date(timezone.now())
    setup_steps = _list_setup_steps(company)
    return {
        "company": company,
        "today": today,
        "setup_steps": setup_steps,
        "done_step_count": sum(step.is_done for step in setup_steps),
        "status_figures": _list_status_figures(company, today),
        "pending_figures": [figure for figure in _list_pending_figures(company) if figure.count],
    }


def _list_setup_steps(company: Company) -> list[SetupStep]:
    has_role = Role.objects.filter(company=company).exclude(name=INITIAL_ROLE_NAME).exists()
    policies = PunchPolicy.objects.filter(company=company).exclude(name=INITIAL_POLICY_NAME)
    return [
        SetupStep(
            "Add a punch policy",
            "The hours in which people can punch, and when they count as late.",
            reverse("admin:companies_punchpolicy_add"),
            is_done=has_role or policies.exists(),
        ),
        SetupStep(
            "Add roles",
            "How each kind of worker punches, and who supervises.",
            reverse("admin:companies_role_add"),
            is_done=has_role,
        ),
        SetupStep(
            "Add sites",
            "The places where people work.",
            reverse("admin:companies_site_add"),
            is_done=Site.objects.filter(company=company).exists(),
        ),
        SetupStep(
            "Add a project",
            "What the hours are booked to, at one site or several.",
            reverse("admin:companies_project_add"),
            is_done=Project.objects.filter(company=company).exists(),
        ),
        SetupStep(
            "Import your staff",
            "Upload your spreadsheet, and download a password for each person.",
            reverse("admin:accounts_user_import_file"),
            is_done=User.objects.filter(company=company, is_administrator=False).exists(),
        ),
        SetupStep(
            "Assign people to projects",
            "Nobody can punch without a project. The import can do this too.",
            reverse("admin:accounts_assignment_add"),
            is_done=Assignment.objects.filter(user__company=company).exists(),
        ),
    ]


def _list_status_figures(company: Company, today: date) -> list[Figure]:
    record_absences(company)
    summaries = DaySummary.objects.filter(company=company, date=today)
    counts = Counter(summaries.values_list("status", flat=True))
    return [
        Figure(
            status.label,
            counts[status],
            _build_list_url("daysummary", date_from=today, date_to=today, status__exact=status),
        )
        for status in DayStatus
    ]


def _list_pending_figures(company: Company) -> list[Figure]:
    figures = [
        Figure(
            "Punches to review",
            Punch.objects.filter(company=company, outcome=PunchOutcome.FLAGGED).count(),
            _build_list_url("punch", outcome__exact=PunchOutcome.FLAGGED),
        )
    ]
    requests_without_approver = list_requests_without_approver(company)
    for label, model in [
        ("Leave requests", LeaveRequest),
        ("Corrections and overtime claims", AttendanceRequest),
    ]:
        model_name = str(model._meta.model_name)
        requests = model._default_manager.filter(company=company, status=RequestStatus.PENDING)
        pending_url = _build_list_url(model_name, status__exact=RequestStatus.PENDING)
        figures += [
            Figure(label, requests.count(), pending_url),
            Figure(
                f"{label} with no approver",
                sum(isinstance(request, model) for request in requests_without_approver),
                _build_list_url(model_name, approver="none"),
            ),
        ]
    return figures


def _build_list_url(model_name: str, **query: object) -> str:
    return reverse(f"admin:attendance_{model_name}_changelist", query=query)
