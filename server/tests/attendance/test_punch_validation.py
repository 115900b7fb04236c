from io import BytesIO

import pytest
from django.test.client import BOUNDARY, MULTIPART_CONTENT, encode_multipart

from crewmark.attendance.models import Punch
from crewmark.common.camel_case import camelize_keys
from tests.support import build_punch_fields, create_client, get_error, post_punch


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("id", "not-a-uuid"),
        ("id", "00000000-0000-1000-8000-000000000000"),
        ("type", "break"),
        ("at", "2027-03-01T08:00:00"),
        ("at", "2027-02-30T08:00:00Z"),
        ("at", "0001-01-01T00:00:00+05:30"),
        ("at", "9999-12-31T23:59:59-08:00"),
        ("lat", "NaN"),
        ("lat", "90.1"),
        ("lng", "-Infinity"),
        ("lng", "1e400"),
        ("accuracyM", "NaN"),
        ("accuracyM", "-1"),
        ("accuracyM", "1e308"),
        ("deviceModel", "Pixel\x00"),
        ("photo", "not a file"),
        pytest.param("appVersion", "1" * 101, id="long appVersion"),
    ],
)
def test_invalid_field_is_named_and_stores_nothing(employee, field, value):
    response = post_punch(employee, **{field: value})

    assert get_error(response) == (400, "validation_error")
    assert list(response.json()["fields"]) == [field]
    assert not Punch.objects.exists()


def test_interrupted_upload_stores_nothing(employee):
    fields = camelize_keys(build_punch_fields(employee, offline_queued=True))
    body = encode_multipart(BOUNDARY, fields)
    received_part = BytesIO(body[: body.index(b"offlineQueued")])

    response = create_client(employee).generic(
        "POST", "/api/v1/punches", body, MULTIPART_CONTENT, **{"wsgi.input": received_part}
    )

    assert get_error(response) == (408, "incomplete_body")
    assert not Punch.objects.exists()


def test_punch_from_phone_with_reset_clock_is_kept_as_evidence(employee):
    response = post_punch(employee, at="1970-01-01T00:00:00Z")

    assert get_error(response) == (422, "invalid_time")
    assert employee.punches.get().outcome == "rejected"
