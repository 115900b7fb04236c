from concurrent.futures import ThreadPoolExecutor

import numpy as np
import pytest
from django.core.exceptions import ImproperlyConfigured
from PIL import ExifTags, Image, ImageOps

from crewmark.common.photos import decode_photo
from crewmark.faces.matcher import (
    FaceMatcher,
    compute_distance,
    get_face_matcher,
)
from crewmark.faces.model_files import DETECTOR_FILE_NAME
from crewmark.faces.verification import compute_score
from tests.faces.support import load_portrait
from tests.support import encode_image


def compute_image_score(image, portrait):
    compute_embedding = get_face_matcher().compute_embedding
    reference = compute_embedding(load_portrait(portrait))
    return compute_score(compute_distance(reference, compute_embedding(image)))


def test_missing_model_file_is_named(tmp_path):
    with pytest.raises(ImproperlyConfigured, match=f"{DETECTOR_FILE_NAME} is missing"):
        FaceMatcher(tmp_path)


def test_altered_model_file_is_named(tmp_path):
    (tmp_path / DETECTOR_FILE_NAME).write_bytes(b"altered")

    with pytest.raises(ImproperlyConfigured, match=f"{DETECTOR_FILE_NAME} has sha256="):
        FaceMatcher(tmp_path)


@pytest.mark.parametrize("size", [(5000, 2), (2, 5000), (1, 1), (320, 33), (640, 480)])
def test_blank_image_of_any_size_has_no_embedding(size):
    assert get_face_matcher().compute_embedding(Image.new("RGB", size)) is None


def test_largest_face_is_matched():
    image = Image.new("RGB", (800, 640))
    image.paste(ImageOps.fit(load_portrait("hopper-probe"), (240, 320)), (0, 0))
    image.paste(ImageOps.fit(load_portrait("astronaut-probe"), (480, 640)), (320, 0))

    assert compute_image_score(image, "astronaut-front") >= 0.8


def test_photo_stored_sideways_is_matched_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(
        load_portrait("astronaut-probe").rotate(90, expand=True), "JPEG", exif=exif
    )

    assert compute_image_score(decode_photo(content).image, "astronaut-front") >= 0.8


def test_simultaneous_embeddings_equal_sequential_ones():
    # Images of different sizes expose a detector whose input size another thread has changed.
    square_image = ImageOps.pad(load_portrait("hopper-probe"), (300, 300))
    images = [load_portrait("astronaut-probe"), square_image] * 8
    compute_embedding = get_face_matcher().compute_embedding
    expected_embeddings = [compute_embedding(image) for image in images]

    with ThreadPoolExecutor(max_workers=8) as executor:
        embeddings = list(executor.map(compute_embedding, images))

    assert np.array_equal(np.stack(embeddings), np.stack(expected_embeddings))


@pytest.mark.parametrize(
    ("distance", "expected_score"),
    [(0, 1), (0.95, 0.8), (0.951, 0.79), (1.05, 0.65), (1.051, 0.64), (1.41, 0), (2, 0)],
)
def test_score_is_interpolated_and_rounded_down(distance, expected_score):
    assert compute_score(distance) == expected_score


def test_score_follows_distance_settings(settings):
    settings.FACE_ACCEPT_DISTANCE = 0.5

    assert compute_score(0.5) == 0.8
