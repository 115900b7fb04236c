"""Puts each kind of bad value into every parameter of that kind, in an otherwise valid request."""

from io import BytesIO

import pytest
from PIL import Image

from tests.api.operations import OPERATIONS
from tests.api.scenario import roll_back_changes
from tests.support import create_client, get_error, read_portrait

MEGABYTE = 1024 * 1024
NON_FINITE_NUMBERS = ["NaN", "Infinity", "-Infinity", "1e400"]


def build_png(width, height):
    output = BytesIO()
    Image.new("1", (width, height)).save(output, "PNG")
    return output.getvalue()


BAD_VALUES_BY_KIND = {
    "array": [["a\x00b"], [None], "text"],
    "binary": [b"", b"text", read_portrait("no-face")[:-500], build_png(5001, 5000)],
    "boolean": ["a\x00b", "NaN"],
    "date": ["0001-01-01", "9999-12-31", "2027-02-30", "2027-03-01\x00"],
    "date-time": ["0001-01-01T00:00:00+05:30", "9999-12-31T23:59:59-08:00", "2027-03-01T08:00:00"],
    "double": [*NON_FINITE_NUMBERS, "1e308", "-1e308"],
    "integer": [*NON_FINITE_NUMBERS, "-1", "9" * 5000],
    "string": ["a\x00b"],
    "uuid": ["a\x00b", "NaN"],
}


def list_bad_values(schema):
    values = BAD_VALUES_BY_KIND[schema.get("format", schema["type"])]
    return [*values, "x" * (schema["maxLength"] + 1)] if "maxLength" in schema else values


def list_field_names(operation):
    return [name for name in operation.parameter_schemas if not operation.is_path_parameter(name)]


def select_operations(condition):
    operations = [operation for operation in OPERATIONS if condition(operation)]
    return pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.id)


@pytest.fixture
def send_request(operation, scenario, supervisor):
    client, parameters = create_client(supervisor), scenario.build_parameters(operation, supervisor)

    def send_with_overrides(overrides):
        with roll_back_changes():
            return operation.send_request(client, parameters | overrides)

    return send_with_overrides


@select_operations(list_field_names)
def test_bad_value_is_a_validation_error_that_names_its_field(operation, send_request):
    for name in list_field_names(operation):
        for value in list_bad_values(operation.parameter_schemas[name]):
            response = send_request({name: value})

            assert response.status_code == 400, f"{name}={value!r:.40}"
            assert list(response.json()["fields"]) == [name], f"{name}={value!r:.40}"


@select_operations(lambda operation: operation.is_multipart)
def test_photo_over_5_mb_is_too_large(operation, send_request):
    schemas = operation.parameter_schemas
    photo_names = [name for name in schemas if schemas[name].get("format") == "binary"]

    errors = {get_error(send_request({name: bytes(5 * MEGABYTE + 1)})) for name in photo_names}

    assert errors == {(413, "payload_too_large")}
