import math
from dataclasses import dataclass
from datetime import date, timedelta

import numpy as np
from django.conf import settings

from crewmark.accounts.models import Assignment, User
from crewmark.common.photos import Photo
from crewmark.companies.models import Project
from crewmark.faces.matcher import Embedding, compute_distance, get_face_matcher
from crewmark.faces.models import FaceEnrolment
from crewmark.faces.selectors import list_usable_enrolments
from crewmark.faces.template_index import get_template_index
from crewmark.faces.template_storage import decrypt_template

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
    enrolment = list_usable_enrolments().filter(user=user).first()
    if enrolment is None:
        return FaceCheck(is_enrolled=False)
    probe = get_face_matcher().compute_embedding(photo.image)
    if probe is None:
        return FaceCheck(is_enrolled=True)

    distance = compute_distance(decrypt_template(enrolment.encrypted_template), probe)
    score = compute_score(distance)
    has_identity_conflict = score >= MIN_REVIEW_SCORE and has_nearer_colleague(
        project=project, local_date=local_date, probe=probe, distance=distance
    )
    return FaceCheck(is_enrolled=True, score=score, has_identity_conflict=has_identity_conflict)


def compute_score(distance: float) -> float:
    """Map `distance` to a score from 0 to 1, rounded down to two decimals."""
    percentage = np.interp(
        distance,
        [0, settings.FACE_ACCEPT_DISTANCE, settings.FACE_REVIEW_DISTANCE, ZERO_SCORE_DISTANCE],
        [100, MIN_ACCEPTED_SCORE * 100, MIN_REVIEW_SCORE * 100, 0],
    )
    # Without `round`, a float32 error would turn 80 into 79.99999 and then 79.
    return math.floor(round(float(percentage), 3)) / 100


def has_nearer_colleague(
    *, project: Project, local_date: date, probe: Embedding, distance: float
) -> bool:
    """Tell whether anyone assigned to `project` has a template under `distance` from `probe`."""
    nearer_ids = get_template_index(project.company_id).list_nearer_enrolment_ids(probe, distance)
    # A colleague on a night shift is still working under the previous date's assignment.
    assignments = Assignment.objects.filter(project=project).filter_overlapping(
        local_date - timedelta(days=1), local_date
    )
    return FaceEnrolment.objects.filter(
        id__in=nearer_ids, user__assignments__in=assignments
    ).exists()
