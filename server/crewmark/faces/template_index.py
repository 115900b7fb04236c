"""Keeps each company's decrypted templates in memory, as decrypting all per punch is too slow."""

from dataclasses import dataclass
from uuid import UUID

import numpy as np
from django.db.models import BigIntegerField, Func, QuerySet, Sum
from numpy.typing import NDArray

from crewmark.faces.matcher import EMBEDDING_SIZE, Embedding
from crewmark.faces.models import FaceEnrolment
from crewmark.faces.selectors import list_usable_enrolments
from crewmark.faces.template_storage import STORED_DTYPE, decrypt_template

# Rounding error must not make a template nearer than an identical one.
SQUARED_DISTANCE_TOLERANCE = 1e-5


@dataclass(frozen=True)
class TemplateIndex:
    checksum: int
    enrolment_ids: list[UUID]
    # One row per entry of `enrolment_ids`.
    templates: NDArray[np.float32]

    def list_nearer_enrolment_ids(self, probe: Embedding, distance: float) -> list[UUID]:
        # This holds for unit vectors, and unlike a subtraction it does not copy every template.
        squared_distances = 2 - 2 * np.vecdot(self.templates, probe)
        row_indexes = np.flatnonzero(squared_distances < distance**2 - SQUARED_DISTANCE_TOLERANCE)
        return [self.enrolment_ids[row_index] for row_index in row_indexes]


# An index is replaced, never changed, so threads can share it without a lock.
_indexes_by_company_id: dict[UUID, TemplateIndex] = {}


def get_template_index(company_id: UUID) -> TemplateIndex:
    """Return the company's templates, reflecting what any other process has enrolled or deleted."""
    enrolments = list_usable_enrolments().filter(user__company_id=company_id)
    # An enrolment never changes, so the same set of ids means the same templates.
    id_hash = Func("id", function="uuid_hash", output_field=BigIntegerField())
    checksum = enrolments.aggregate(checksum=Sum(id_hash, default=0))["checksum"]
    index = _indexes_by_company_id.get(company_id)
    if index is None or index.checksum != checksum:
        index = _build_index(enrolments, checksum, stale_index=index)
        _indexes_by_company_id[company_id] = index
    return index


def _build_index(
    enrolments: QuerySet[FaceEnrolment], checksum: int, stale_index: TemplateIndex | None
) -> TemplateIndex:
    cached_templates: dict[UUID, Embedding] = {}
    if stale_index:
        cached_templates.update(zip(stale_index.enrolment_ids, stale_index.templates, strict=True))
    enrolment_ids = []
    # One buffer, because an array per template would leave the worker megabytes larger.
    buffer = bytearray()
    for enrolment_id, ciphertext in enrolments.values_list("id", "encrypted_template").iterator():
        template = cached_templates.get(enrolment_id)
        enrolment_ids.append(enrolment_id)
        buffer += (decrypt_template(ciphertext) if template is None else template).tobytes()
    templates = np.frombuffer(buffer, dtype=STORED_DTYPE).reshape(-1, EMBEDDING_SIZE)
    return TemplateIndex(checksum, enrolment_ids, templates)
