import datetime
from decimal import Decimal
from typing import Self

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateRangeField, DateTimeRangeField, RangeOperators
from django.db import models
from django.utils import timezone

from crewmark.accounts.models import User
from crewmark.attendance.choices import AttendanceRequestKind, RequestStatus
from crewmark.attendance.rules.clock import MINUTE, convert_hours_to_minutes
from crewmark.attendance.rules.facts import CorrectionFact, WorkLocation
from crewmark.companies.choices import LeaveType
from crewmark.companies.models import CompanyRecord, Project

MAX_TEXT_LENGTH = 500
MAX_LEAVE_DAY_COUNT = 366
MIN_OVERTIME_HOURS = Decimal("0.01")
MAX_OVERTIME_HOURS = 16

LEAVE_DATE_RANGE = models.Func(
    "start", "end", models.Value("[]"), function="DATERANGE", output_field=DateRangeField()
)
CORRECTION_TIME_RANGE = models.Func(
    "starts_at", "ends_at", function="TSTZRANGE", output_field=DateTimeRangeField()
)

DateOperand = datetime.date | models.OuterRef


class BaseRequest(CompanyRecord):
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    filed_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)
    reason = models.CharField(max_length=MAX_TEXT_LENGTH, blank=True)
    status = models.CharField(max_length=10, choices=RequestStatus, default=RequestStatus.PENDING)
    # These also record a cancellation.
    decided_by = models.ForeignKey(User, on_delete=models.PROTECT, null=True, related_name="+")
    decided_at = models.DateTimeField(null=True)
    comment = models.CharField(max_length=MAX_TEXT_LENGTH, null=True)

    class Meta:
        abstract = True

    @property
    def is_pending(self) -> bool:
        return self.status == RequestStatus.PENDING


class LeaveRequestQuerySet(models.QuerySet["LeaveRequest"]):
    def filter_approved(self, start_date: DateOperand, end_date: DateOperand) -> Self:
        """Keep the approved leave that overlaps the dates from `start_date` to `end_date`."""
        return self.filter(status=RequestStatus.APPROVED, start__lte=end_date, end__gte=start_date)


class LeaveRequest(BaseRequest):
    kind = "leave"

    type = models.CharField(max_length=10, choices=LeaveType)
    start = models.DateField()
    end = models.DateField()
    half_day = models.BooleanField(default=False)

    objects = LeaveRequestQuerySet.as_manager()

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
            ExclusionConstraint(
                name="leave_approved_no_overlap",
                expressions=[
                    ("user", RangeOperators.EQUAL),
                    (LEAVE_DATE_RANGE, RangeOperators.OVERLAPS),
                ],
                condition=models.Q(status=RequestStatus.APPROVED),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.get_type_display()} leave from {self.start}"

    @property
    def start_date(self) -> datetime.date:
        return self.start

    @property
    def end_date(self) -> datetime.date:
        return self.end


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
            ExclusionConstraint(
                name="correction_pending_no_overlap",
                expressions=[
                    ("user", RangeOperators.EQUAL),
                    (CORRECTION_TIME_RANGE, RangeOperators.OVERLAPS),
                ],
                condition=models.Q(
                    kind=AttendanceRequestKind.CORRECTION, status=RequestStatus.PENDING
                ),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.get_kind_display()} on {self.date}"

    @property
    def start_date(self) -> datetime.date:
        return self.date

    @property
    def end_date(self) -> datetime.date:
        return self.date

    @property
    def minutes(self) -> int:
        if self.hours is not None:
            return convert_hours_to_minutes(self.hours)
        correction = self.build_correction_fact()
        return (correction.out_at - correction.in_at) // MINUTE

    def build_correction_fact(self) -> CorrectionFact:
        if self.starts_at is None or self.ends_at is None or self.project is None:
            raise ValueError(f"request_id={self.id} has kind={self.kind}, not correction")
        location = WorkLocation(self.project.id, self.project.name)
        return CorrectionFact(self.date, self.starts_at, self.ends_at, location)


AnyRequest = LeaveRequest | AttendanceRequest
