"""Checks an enrolment's captures. Each refusal code starts with the pose to retake."""

import numpy as np
from django.conf import settings

from crewmark.common.errors import RuleViolationError
from crewmark.common.photos import Photo
from crewmark.faces.matcher import Embedding, compute_distance, get_face_matcher, normalize_vector


def build_template(*, front: Photo, left: Photo, right: Photo) -> Embedding:
    """Return the mean embedding of three different photos of one person."""
    photos_by_pose = {"front": front, "left": left, "right": right}
    _check_photos_differ(photos_by_pose)
    embeddings = {pose: _compute_embedding(pose, photo) for pose, photo in photos_by_pose.items()}
    _check_same_person(embeddings)
    return normalize_vector(np.mean(list(embeddings.values()), axis=0))


def _check_photos_differ(photos_by_pose: dict[str, Photo]) -> None:
    poses_by_digest: dict[str, str] = {}
    for pose, photo in photos_by_pose.items():
        if earlier_pose := poses_by_digest.get(photo.sha256):
            detail = f"{pose} is the same file as {earlier_pose}"
            raise RuleViolationError(f"{pose}_duplicate_photo", detail)
        poses_by_digest[photo.sha256] = pose


def _compute_embedding(pose: str, photo: Photo) -> Embedding:
    embedding = get_face_matcher().compute_embedding(photo.image)
    if embedding is None:
        raise RuleViolationError(f"{pose}_face_not_detected", f"no face was detected in {pose}")
    return embedding


def _check_same_person(embeddings: dict[str, Embedding]) -> None:
    limit = settings.FACE_REVIEW_DISTANCE
    distances = {
        pose: compute_distance(embeddings["front"], embeddings[pose]) for pose in ("left", "right")
    }
    distant_poses = [pose for pose, distance in distances.items() if distance > limit]
    if not distant_poses:
        return
    do_sides_match = compute_distance(embeddings["left"], embeddings["right"]) <= limit
    is_front_outlier = len(distant_poses) == len(distances) and do_sides_match
    side = distant_poses[0]
    raise RuleViolationError(
        f"{'front' if is_front_outlier else side}_face_mismatch",
        f"distance={distances[side]:.2f} from front to {side} exceeds limit={limit}",
    )
