from django.db import models
from django.utils import timezone

from crewmark.accounts.models import User
from crewmark.common.models import BaseModel

MAX_CONSENT_VERSION_LENGTH = 40


class FaceEnrolment(BaseModel):
    """A user's face template. Enrolling again replaces the row, so a row never changes."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="face_enrolment")
    enrolled_by = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    consent_at = models.DateTimeField()
    consent_version = models.CharField(max_length=MAX_CONSENT_VERSION_LENGTH)
    model_name = models.CharField(max_length=100)
    encrypted_template = models.BinaryField()
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"Face enrolment of {self.user}"
