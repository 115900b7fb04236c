import math
from dataclasses import dataclass
from datetime import date, timedelta

import numpy as np
from django.conf import settings

from crewmark.accounts.models import Assignment, User
from crewmark.common.encryption import decrypt_bytes
from crewmark.common.photos import Photo
from crewmark.companies.models import Project
from crewmark.faces.matcher import Embedding, get_face_matcher
from crewmark.faces.models import FaceEnrolment

MIN_ACCEPTED_SCORE = 0.80
MIN_REVIEW_SCORE = 0.65
# The distance between unrelated unit vectors.
ZERO_SCORE_DISTANCE = 1.41


@dataclass(frozen=True)
class FaceCheck:
    is_enrolled: bool
    # None when no face was detected.
    score: float | None = None
    has_identity_conflict: bool = False


def check_face(*, user: User, project: Project, local_date: date, photo: Photo) -> FaceCheck:
    """Compare `photo` with `user`'s template, and with those of colleagues on `project`."""
    enrolment = FaceEnrolment.objects.filter(user=user).first()
    if enrolment is None:
        return FaceCheck(is_enrolled=False)
    probe = get_face_matcher().compute_embedding(photo.image)
    if probe is None:
        return FaceCheck(is_enrolled=True)

    distance = _compute_distance(enrolment, probe)
    assignments = Assignment.objects.filter(project=project).filter_overlapping(
        local_date - timedelta(days=1), local_date
    )
    colleagues = FaceEnrolment.objects.filter(user__assignments__in=assignments).exclude(user=user)
    return FaceCheck(
        is_enrolled=True,
        score=compute_score(distance),
        has_identity_conflict=any(
            _compute_distance(other, probe) < distance for other in colleagues
        ),
    )


def compute_score(distance: float) -> float:
    score = np.interp(
        distance,
        [0, settings.FACE_ACCEPT_DISTANCE, settings.FACE_REVIEW_DISTANCE, ZERO_SCORE_DISTANCE],
        [1, MIN_ACCEPTED_SCORE, MIN_REVIEW_SCORE, 0],
    )
    return math.floor(score * 100) / 100


def _compute_distance(enrolment: FaceEnrolment, probe: Embedding) -> float:
    template = np.frombuffer(decrypt_bytes(enrolment.encrypted_template), dtype=np.float32)
    return float(np.linalg.norm(template - probe))
