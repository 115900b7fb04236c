from datetime import UTC, date, datetime, time

import factory
from factory.django import DjangoModelFactory

from crewmark.accounts.models import Assignment, User
from crewmark.companies.models import Company, Project, PunchPolicy, Role, Site

SAME_COMPANY = factory.SelfAttribute("..company")


def build_windows(start, end, weekdays=range(1, 6)):
    return [{"weekday": weekday, "start": start, "end": end} for weekday in weekdays]


class CompanyFactory(DjangoModelFactory):
    class Meta:
        model = Company

    code = factory.Sequence(lambda index: f"ACME{index}")
    name = "Acme Civil"
    timezone = "Asia/Kolkata"


class PunchPolicyFactory(DjangoModelFactory):
    """Monday to Friday, 08:00 to 17:00 with 15 minutes of grace, late after 08:10."""

    class Meta:
        model = PunchPolicy

    company = factory.SubFactory(CompanyFactory)
    name = factory.Sequence(lambda index: f"Policy {index}")
    windows = factory.LazyFunction(lambda: build_windows("08:00", "17:00"))
    grace_minutes = 15
    late_after = time(8, 10)


class RoleFactory(DjangoModelFactory):
    class Meta:
        model = Role

    company = factory.SubFactory(CompanyFactory)
    name = factory.Sequence(lambda index: f"Role {index}")
    policy = factory.SubFactory(PunchPolicyFactory, company=SAME_COMPANY)
    punch_method = "gps"


class SiteFactory(DjangoModelFactory):
    class Meta:
        model = Site

    company = factory.SubFactory(CompanyFactory)
    name = factory.Sequence(lambda index: f"Site {index}")
    lat = 12.9716
    lng = 77.5946
    radius_m = 100


class ProjectFactory(DjangoModelFactory):
    class Meta:
        model = Project
        skip_postgeneration_save = True

    company = factory.SubFactory(CompanyFactory)
    name = factory.Sequence(lambda index: f"Project {index}")

    @factory.post_generation
    def sites(self, is_created, sites):
        self.sites.set(sites or [SiteFactory(company=self.company)])


class UserFactory(DjangoModelFactory):
    """Pass `project` to assign the user to it."""

    class Meta:
        model = User
        skip_postgeneration_save = True

    company = factory.SubFactory(CompanyFactory)
    username = factory.Sequence(lambda index: f"user{index}")
    display_name = factory.Sequence(lambda index: f"User {index}")
    role = factory.SubFactory(RoleFactory, company=SAME_COMPANY)
    created_at = datetime(2026, 1, 1, tzinfo=UTC)

    @factory.post_generation
    def project(self, is_created, project):
        if project:
            Assignment.objects.create(user=self, project=project, start_date=date(2026, 1, 1))
