from datetime import timedelta

from django.db.models import Prefetch, QuerySet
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
