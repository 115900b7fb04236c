from django.db import models

from crewmark.accounts.models import User
from crewmark.attendance.choices import PunchOutcome, PunchType
from crewmark.attendance.models.requests import MAX_TEXT_LENGTH
from crewmark.attendance.rules.facts import PunchFact, WorkLocation
from crewmark.companies.choices import PunchMethod
from crewmark.companies.models import CompanyRecord, Project, Site


class Punch(CompanyRecord):
    """One attempt to punch, kept whatever its outcome. The phone generates its id."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="punches", db_index=False)
    actor = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    type = models.CharField(max_length=3, choices=PunchType)
    at = models.DateTimeField()
    server_at = models.DateTimeField()
    work_date = models.DateField()
    project = models.ForeignKey(Project, on_delete=models.PROTECT, related_name="+", db_index=False)
    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="+", db_index=False)

    lat = models.FloatField()
    lng = models.FloatField()
    accuracy_m = models.FloatField()
    distance_m = models.FloatField()
    location_mocked = models.BooleanField(default=False)

    method = models.CharField(max_length=10, choices=PunchMethod)
    face_score = models.FloatField(null=True)
    photo_sha256 = models.CharField(max_length=64, null=True)

    offline_queued = models.BooleanField(default=False)
    confirm_missed_out = models.BooleanField(default=False)
    device_model = models.CharField(max_length=100, blank=True)
    app_version = models.CharField(max_length=100, blank=True)

    outcome = models.CharField(max_length=10, choices=PunchOutcome)
    reason = models.CharField(max_length=30, null=True)
    # Set only by a refusal on arrival, not by a review.
    refusal_detail = models.TextField(blank=True)
    flags = models.JSONField(default=list)

    reviewed_by = models.ForeignKey(
        User, on_delete=models.PROTECT, null=True, related_name="+", db_index=False
    )
    reviewed_at = models.DateTimeField(null=True)
    review_comment = models.CharField(max_length=MAX_TEXT_LENGTH, null=True)

    class Meta:
        verbose_name_plural = "punches"
        indexes = [
            models.Index(name="punch_user_work_date", fields=["user", "work_date"]),
            models.Index(name="punch_company_work_date", fields=["company", "work_date", "at"]),
            models.Index(
                name="punch_flagged",
                fields=["user", "at"],
                condition=models.Q(outcome=PunchOutcome.FLAGGED),
            ),
            models.Index(
                name="punch_photo_digest",
                fields=["photo_sha256"],
                condition=models.Q(photo_sha256__isnull=False),
            ),
        ]
        constraints = [
            models.CheckConstraint(
                name="punch_reason_required",
                condition=models.Q(outcome=PunchOutcome.ACCEPTED) | models.Q(reason__isnull=False),
            )
        ]

    def __str__(self) -> str:
        return f"Punch {self.type} on {self.work_date}"

    @property
    def is_proxy(self) -> bool:
        return self.actor_id != self.user_id

    @property
    def required_method(self) -> str:
        """The role's method, except that a proxy punch always has a photo."""
        role_method = self.user.role.punch_method
        if self.is_proxy and role_method == PunchMethod.GPS:
            return PunchMethod.SELFIE
        return role_method

    @property
    def has_photo(self) -> bool:
        return self.photo_sha256 is not None

    def build_audit_details(self) -> dict[str, object]:
        return {
            "type": self.type,
            "at": self.at,
            "site_name": self.site.name,
            "outcome": self.outcome,
        }

    def build_fact(self) -> PunchFact:
        return PunchFact(
            id=self.id,
            type=self.type,
            at=self.at,
            work_date=self.work_date,
            outcome=self.outcome,
            confirm_missed_out=self.confirm_missed_out,
            location=WorkLocation(self.project_id, self.project.name, self.site_id, self.site.name),
        )
