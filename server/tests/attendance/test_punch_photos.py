from io import BytesIO
from random import Random
from unittest.mock import patch

import pytest
from PIL import ExifTags, Image

from crewmark.attendance.models import Punch
from tests.attendance.support import post_selfie
from tests.support import create_client, encode_image, get_error, post_punch


def build_noise(width=64, height=48):
    return Image.frombytes("RGB", (width, height), Random(0).randbytes(width * height * 3))


def upload_and_download_photo(user, content):
    photo_path = post_selfie(user, content).json()["photoPath"]
    return create_client(user).get(photo_path).getvalue()


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "CMYK"), ("PNG", "RGBA"), ("PNG", "P"), ("WEBP", "RGB")]
)
def test_accepted_format_is_stored_as_jpeg(selfie_worker, image_format, mode):
    content = encode_image(build_noise().convert(mode), image_format)

    stored_content = upload_and_download_photo(selfie_worker, content)

    assert Image.open(BytesIO(stored_content)).format == "JPEG"


def test_stored_photo_is_at_most_200_kb(selfie_worker):
    content = encode_image(build_noise(900, 900), "JPEG", quality=95)

    assert len(upload_and_download_photo(selfie_worker, content)) <= 200_000 < len(content)


def test_stored_photo_has_no_metadata(selfie_worker):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    metadata = {"exif": exif, "comment": b"private", "xmp": b"private", "icc_profile": b"private"}
    content = encode_image(build_noise(), "JPEG", **metadata)

    assert b"private" not in upload_and_download_photo(selfie_worker, content)


def test_stored_photo_is_upright(selfie_worker):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(build_noise(64, 48), "JPEG", exif=exif)

    stored_content = upload_and_download_photo(selfie_worker, content)

    assert Image.open(BytesIO(stored_content)).size == (48, 64)


def test_rotated_photo_with_mistyped_exif_tag_is_accepted(selfie_worker):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "text"})
    make_tag, x_resolution_tag = b"\x01\x0f", b"\x01\x1a"
    mistyped_exif = exif.tobytes().replace(make_tag, x_resolution_tag)
    content = encode_image(build_noise(), "JPEG", exif=mistyped_exif, dpi=(72, 72))

    assert post_selfie(selfie_worker, content).status_code == 201


def test_photo_with_truncated_exif_is_accepted(selfie_worker):
    content = encode_image(build_noise(), "PNG", exif=Image.Exif().tobytes()[:11])

    assert post_selfie(selfie_worker, content).status_code == 201


def test_punch_is_not_stored_unless_its_photo_reaches_disk(selfie_worker):
    with (
        patch("os.fsync", side_effect=OSError("disk full")),
        pytest.raises(OSError, match="disk full"),
    ):
        post_selfie(selfie_worker)

    assert not Punch.objects.exists()


def test_selfie_without_photo_is_invalid(selfie_worker):
    assert post_punch(selfie_worker, method="selfie").json()["fields"] == {"photo": ["required"]}


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "empty", id="empty"),
        pytest.param(b"<svg/>", "invalid_image", id="text"),
        pytest.param(encode_image(build_noise(), "GIF"), "invalid_image", id="GIF"),
        pytest.param(encode_image(build_noise(32784, 12), "JPEG"), "invalid_image", id="narrow"),
        *(
            pytest.param(
                encode_image(build_noise(), name)[:-500], "invalid_image", id=f"truncated {name}"
            )
            for name in ("JPEG", "PNG", "WEBP")
        ),
    ],
)
def test_unusable_photo_is_invalid_and_stores_nothing(selfie_worker, content, expected_code):
    response = post_selfie(selfie_worker, content)

    assert (response.status_code, response.json()["fields"]) == (400, {"photo": [expected_code]})
    assert not Punch.objects.exists()


def test_photo_over_5_mb_is_too_large(selfie_worker):
    response = post_selfie(selfie_worker, bytes(5 * 1024 * 1024 + 1))

    assert get_error(response) == (413, "payload_too_large")
    assert "5 MB" in response.json()["detail"]


def test_photo_over_25_megapixels_is_invalid(selfie_worker):
    response = post_selfie(selfie_worker, encode_image(Image.new("1", (5001, 5000)), "PNG"))

    assert response.json()["fields"] == {"photo": ["too_many_pixels"]}
    assert "25 megapixels" in response.json()["detail"]
