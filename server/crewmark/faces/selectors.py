from django.db.models import QuerySet

from crewmark.faces.matcher import MODEL_NAME
from crewmark.faces.models import FaceEnrolment


def list_usable_enrolments() -> QuerySet[FaceEnrolment]:
    """Return the current model's enrolments. Distances between two models' vectors mean nothing."""
    return FaceEnrolment.objects.filter(model_name=MODEL_NAME)
