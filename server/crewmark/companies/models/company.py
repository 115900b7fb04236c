from datetime import date, datetime
from zoneinfo import ZoneInfo

from django.db import models
from django.db.models.functions import Lower
from django.utils.timezone import now

from crewmark.common.models import BaseModel
from crewmark.companies.validators import validate_timezone


class Company(BaseModel):
    code = models.CharField(max_length=12, unique=True)
    name = models.CharField(max_length=100)
    timezone = models.CharField(max_length=64, validators=[validate_timezone])
    # Every absence that fell due up to this instant has a stored day summary.
    absences_recorded_until = models.DateTimeField(default=now, editable=False)

    class Meta:
        verbose_name_plural = "companies"
        constraints = [
            models.CheckConstraint(
                name="company_code_format",
                condition=models.Q(code__regex=r"^[A-Z0-9]{3,12}$"),
                violation_error_message="A company code has 3 to 12 letters or digits.",
            )
        ]

    def __str__(self) -> str:
        return self.name

    @staticmethod
    def normalize_code(code: str) -> str:
        return code.strip().upper()

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(self.zone).date()


class CompanyRecord(BaseModel):
    company = models.ForeignKey(Company, on_delete=models.PROTECT)

    class Meta:
        abstract = True


class NamedCompanyRecord(CompanyRecord):
    """A record that imports refer to by name, so the name is unique in its company."""

    name = models.CharField(max_length=100)

    class Meta:
        abstract = True
        ordering = ["name"]
        constraints = [
            models.UniqueConstraint(
                "company",
                Lower("name"),
                name="%(class)s_unique_name",
                violation_error_message="This name is already in use.",
            )
        ]

    def __str__(self) -> str:
        return self.name


class Department(NamedCompanyRecord):
    pass


class Designation(NamedCompanyRecord):
    pass
