from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.core.exceptions import ObjectDoesNotExist

from crewmark.common.errors import NotFoundError, UnknownCompanyCodeError
from crewmark.companies.models import Company, Holiday, Project, Site


@dataclass(frozen=True)
class ProjectSite:
    project: Project
    site: Site
    is_linked: bool


def get_company_by_code(code: str) -> Company:
    try:
        return Company.objects.get(code=Company.normalize_code(code))
    except Company.DoesNotExist as error:
        raise UnknownCompanyCodeError(f"no company has code={code!r}") from error


def get_project(*, company: Company, project_id: UUID) -> Project:
    try:
        return Project.objects.get(company=company, id=project_id)
    except Project.DoesNotExist as error:
        raise NotFoundError(f"project_id={project_id} was not found") from error


def get_site(*, company: Company, site_id: UUID) -> Site:
    try:
        return Site.objects.get(company=company, id=site_id)
    except Site.DoesNotExist as error:
        raise NotFoundError(f"site_id={site_id} was not found") from error


def get_project_site(*, company: Company, project_id: UUID, site_id: UUID) -> ProjectSite:
    """Return both records, in one query when the site belongs to the project."""
    links = Project.sites.through.objects.select_related("project", "site")
    try:
        link = links.get(project__company=company, project_id=project_id, site_id=site_id)
    except ObjectDoesNotExist:
        project = get_project(company=company, project_id=project_id)
        return ProjectSite(project, get_site(company=company, site_id=site_id), is_linked=False)
    return ProjectSite(link.project, link.site, is_linked=True)


def get_holiday_names(*, company: Company, start_date: date, end_date: date) -> dict[date, str]:
    holidays = Holiday.objects.filter(company=company, date__range=(start_date, end_date))
    return dict(holidays.values_list("date", "name"))
