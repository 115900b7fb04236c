import math

import numpy as np
from django.utils import timezone

from crewmark.common.photos import decode_photo
from crewmark.faces.matcher import EMBEDDING_SIZE, MODEL_NAME
from crewmark.faces.models import FaceEnrolment
from crewmark.faces.template_storage import encrypt_template
from tests.support import build_upload, create_client, post_punch, read_portrait

POSES = ("front", "left", "right")


def load_portrait(name):
    return decode_photo(read_portrait(name)).image


def build_enrolment_fields(person="astronaut", **portraits_by_pose):
    portraits = {pose: f"{person}-{pose}" for pose in POSES} | portraits_by_pose
    uploads = {pose: build_upload(read_portrait(name)) for pose, name in portraits.items()}
    return {**uploads, "consentAt": timezone.now().isoformat(), "consentVersion": "1"}


def post_enrolment(user, actor=None, fields=None, **portraits):
    """Enrol `user` through the API, as their supervisor unless `actor` is given."""
    client = create_client(actor or user.supervisor)
    fields = fields or build_enrolment_fields(**portraits)
    return client.post(f"/api/v1/faces/{user.id}/enrol", fields, format="multipart")


def post_photo_punch(user, portrait="astronaut-probe", method="face", **overrides):
    return post_punch(user, method=method, photo=build_upload(read_portrait(portrait)), **overrides)


def build_embedding(distance):
    """Return a unit vector that lies `distance` from `build_embedding(0)`."""
    angle = 2 * math.asin(distance / 2)
    embedding = np.zeros(EMBEDDING_SIZE, dtype=np.float32)
    embedding[:2] = math.cos(angle), math.sin(angle)
    return embedding


def store_template(user, distance, model_name=MODEL_NAME):
    """Enrol `user` at `distance` from the embedding that `fixed_matcher` gives every photo."""
    FaceEnrolment.objects.filter(user=user).delete()
    FaceEnrolment.objects.create(
        user=user,
        enrolled_by=user,
        consent_at=timezone.now(),
        consent_version="1",
        model_name=model_name,
        encrypted_template=encrypt_template(build_embedding(distance)),
    )
