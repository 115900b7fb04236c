from dataclasses import dataclass

from django.db.models import QuerySet

from crewmark.accounts.models import Assignment
from crewmark.companies.models import Department, Designation, Project
from crewmark.reports.filters import ReportScope


@dataclass(frozen=True)
class FilterOptions:
    departments: QuerySet[Department]
    designations: QuerySet[Designation]
    projects: QuerySet[Project]


def get_filter_options(scope: ReportScope) -> FilterOptions:
    """Return the values that someone in `scope` has. Finished projects stay, for past reports."""
    assignments = Assignment.objects.filter(user__in=scope.users)
    return FilterOptions(
        departments=Department.objects.filter(id__in=scope.users.values("department")),
        designations=Designation.objects.filter(id__in=scope.users.values("designation")),
        projects=Project.objects.filter(id__in=assignments.values("project")),
    )
