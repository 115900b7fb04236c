from django.db import models
from django.utils import timezone

from crewmark.accounts.models import User
from crewmark.attendance.choices import AttendanceRequestKind, RequestStatus
from crewmark.companies.choices import LeaveType
from crewmark.companies.models import CompanyRecord, Project

MAX_TEXT_LENGTH = 500
MAX_OVERTIME_HOURS = 16


class BaseRequest(CompanyRecord):
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    filed_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)
    reason = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    status = models.CharField(max_length=10, choices=RequestStatus, default=RequestStatus.PENDING)
    decided_by = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="+")
    decided_at = models.DateTimeField(null=True)
    comment = models.CharField(max_length=MAX_TEXT_LENGTH, null=True)

    class Meta:
        abstract = True


class LeaveRequest(BaseRequest):
    type = models.CharField(max_length=10, choices=LeaveType)
    start = models.DateField()
    end = models.DateField()
    half_day = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(name="leave_user_end", fields=["user", "end"])]
        constraints = [
            models.CheckConstraint(
                name="leave_date_order", condition=models.Q(end__gte=models.F("start"))
            ),
            models.CheckConstraint(
                name="leave_half_day_single_date",
                condition=models.Q(half_day=False) | models.Q(end=models.F("start")),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.get_type_display()} leave from {self.start}"


class AttendanceRequest(BaseRequest):
    kind = models.CharField(max_length=10, choices=AttendanceRequestKind)
    date = models.DateField()

    # A correction: its clock times, and the instants that they resolved to on submission.
    in_at = models.TimeField(null=True)
    out_at = models.TimeField(null=True)
    starts_at = models.DateTimeField(null=True)
    ends_at = models.DateTimeField(null=True)
    project = models.ForeignKey(Project, on_delete=models.PROTECT, null=True, related_name="+")

    # An overtime claim.
    hours = models.DecimalField(max_digits=4, decimal_places=2, null=True)

    class Meta:
        indexes = [models.Index(name="attendance_request_user_date", fields=["user", "date"])]
        constraints = [
            models.CheckConstraint(
                name="attendance_request_fields_match_kind",
                condition=models.Q(
                    kind=AttendanceRequestKind.CORRECTION,
                    project__isnull=False,
                    starts_at__isnull=False,
                    ends_at__isnull=False,
                    ends_at__gt=models.F("starts_at"),
                )
                | models.Q(
                    kind=AttendanceRequestKind.OVERTIME,
                    hours__isnull=False,
                    hours__gt=0,
                    hours__lte=MAX_OVERTIME_HOURS,
                ),
            ),
            models.UniqueConstraint(
                name="overtime_one_claim_per_date",
                fields=["user", "date"],
                condition=models.Q(
                    kind=AttendanceRequestKind.OVERTIME,
                    status__in=[RequestStatus.PENDING, RequestStatus.APPROVED],
                ),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.get_kind_display()} on {self.date}"
