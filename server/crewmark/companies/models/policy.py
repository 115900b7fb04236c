from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from crewmark.common.models import BaseModel
from crewmark.companies.choices import LeaveType, PunchMethod, Weekday
from crewmark.companies.models.company import CompanyRecord, NamedCompanyRecord
from crewmark.companies.validators import validate_windows

MAX_GRACE_MINUTES = 60


def get_default_working_weekdays() -> list[int]:
    return list(range(Weekday.MONDAY, Weekday.SATURDAY))


class PunchPolicy(NamedCompanyRecord):
    geofence_required = models.BooleanField(default=True)
    # A list of {"weekday": 0..6, "start": "HH:mm", "end": "HH:mm"}. Empty means any time.
    windows = models.JSONField(default=list, blank=True, validators=[validate_windows])
    grace_minutes = models.PositiveSmallIntegerField(
        default=15, validators=[MaxValueValidator(MAX_GRACE_MINUTES)]
    )
    late_after = models.TimeField(null=True, blank=True)
    # Applies only when `windows` is empty.
    working_weekdays = ArrayField(
        models.PositiveSmallIntegerField(choices=Weekday), default=get_default_working_weekdays
    )

    class Meta(NamedCompanyRecord.Meta):
        verbose_name_plural = "punch policies"
        constraints = [
            *NamedCompanyRecord.Meta.constraints,
            models.CheckConstraint(
                name="policy_grace_range", condition=models.Q(grace_minutes__lte=MAX_GRACE_MINUTES)
            ),
        ]


class Role(NamedCompanyRecord):
    policy = models.ForeignKey(PunchPolicy, on_delete=models.PROTECT)
    is_supervisor = models.BooleanField(default=False)
    punch_method = models.CharField(max_length=10, choices=PunchMethod)
    selfie_fallback = models.BooleanField(default=False)


class LeaveAllowance(BaseModel):
    role = models.ForeignKey(Role, on_delete=models.CASCADE, related_name="leave_allowances")
    leave_type = models.CharField(max_length=10, choices=LeaveType)
    days_per_year = models.DecimalField(
        max_digits=4, decimal_places=1, validators=[MinValueValidator(0), MaxValueValidator(366)]
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(name="allowance_unique_type", fields=["role", "leave_type"])
        ]

    def __str__(self) -> str:
        return f"{self.get_leave_type_display()} leave"


class Holiday(CompanyRecord):
    date = models.DateField()
    name = models.CharField(max_length=100)

    class Meta:
        ordering = ["date"]
        constraints = [
            models.UniqueConstraint(
                name="holiday_unique_date",
                fields=["company", "date"],
                violation_error_message="This date is already a holiday.",
            )
        ]

    def __str__(self) -> str:
        return self.name
