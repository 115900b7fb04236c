from datetime import date, timedelta

from django.db.models import Exists, OuterRef, Prefetch, QuerySet
from django.utils import timezone

from crewmark.accounts.models import Assignment
from crewmark.companies.models import Company, Site


def list_current_assignments(company: Company) -> QuerySet[Assignment]:
    """Return the assignments that a phone needs offline, with their active sites.

    Those that ended yesterday are included for a night shift that is still running.
    """
    yesterday = company.get_local_date(timezone.now()) - timedelta(days=1)
    return (
        Assignment.objects.filter(project__company=company, project__active=True)
        .exclude(end_date__lt=yesterday)
        .select_related("project")
        .prefetch_related(Prefetch("project__sites", Site.objects.filter(active=True)))
        .order_by("start_date", "project__name")
    )


def build_assigned_condition(work_date: date) -> Exists:
    """Match the users who are assigned to an active project on `work_date`."""
    assignments = Assignment.objects.filter(user=OuterRef("id"), project__active=True)
    return Exists(assignments.filter_overlapping(work_date, work_date))
