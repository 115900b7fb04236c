"""Sends hostile uploads to a server whose memory is capped. Exceeding the cap gives a 500."""

import struct
import zlib
from io import BytesIO

import pytest
from PIL import Image

from crewmark.accounts.tokens import issue_tokens
from tests.support import get_error, read_portrait

MEGABYTE = 1024 * 1024
PAYLOAD_TOO_LARGE = (413, "payload_too_large")


def build_black_png(side_px):
    """Compress a row at a time, so that the test does not hold the pixels either."""
    compressor = zlib.compressobj(level=1)
    rows = b"".join(compressor.compress(bytes(1 + side_px * 3)) for _ in range(side_px))
    header = struct.pack(">2I5B", side_px, side_px, 8, 2, 0, 0, 0)
    chunks = [b"IHDR" + header, b"IDAT" + rows + compressor.flush(), b"IEND"]
    return b"\x89PNG\r\n\x1a\n" + b"".join(
        (len(chunk) - 4).to_bytes(4) + chunk + zlib.crc32(chunk).to_bytes(4) for chunk in chunks
    )


def test_ordinary_selfie_fits_in_memory_cap(web_server, selfie_worker):
    assert web_server.post_selfie(selfie_worker, read_portrait("no-face")).status_code == 201


def test_25_megapixel_jpeg_fits_in_memory_cap(web_server, selfie_worker):
    jpeg = BytesIO()
    Image.new("RGB", (5000, 5000)).save(jpeg, "JPEG")

    assert web_server.post_selfie(selfie_worker, jpeg.getvalue()).status_code == 201


def test_photo_that_decodes_to_324_mb_is_refused(web_server, selfie_worker):
    response = web_server.post_selfie(selfie_worker, build_black_png(9000))

    assert response.json()["fields"] == {"photo": ["too_many_pixels"]}


def test_15_mb_photo_is_refused(web_server, selfie_worker):
    response = web_server.post_selfie(selfie_worker, bytes(15 * MEGABYTE))

    assert get_error(response) == PAYLOAD_TOO_LARGE


def test_15_mb_form_field_is_refused(web_server, selfie_worker):
    response = web_server.post_selfie(selfie_worker, b"", device_model="x" * 15 * MEGABYTE)

    assert get_error(response) == PAYLOAD_TOO_LARGE


@pytest.mark.parametrize(
    ("size_mb", "expected_error"), [(2, (400, "validation_error")), (15, PAYLOAD_TOO_LARGE)]
)
def test_json_of_many_objects_is_refused(web_server, selfie_worker, size_mb, expected_error):
    body = {"ids": [{}] * (size_mb * MEGABYTE // len("{}, "))}

    response = web_server.post("/notifications/read", issue_tokens(selfie_worker).token, json=body)

    assert get_error(response) == expected_error


def test_1_gb_body_is_refused_before_it_is_sent(web_server):
    response = web_server.post("/punches", headers={"Content-Length": str(1024 * MEGABYTE)})

    assert get_error(response) == PAYLOAD_TOO_LARGE
