import pytest

from tests.support import create_client, get_error

VALIDATION_ERROR = (400, "validation_error")


@pytest.fixture
def client(manager):
    return create_client(manager)


def test_validation_error_maps_camel_case_fields_to_codes(client):
    response = client.post("/api/v1/auth/login", {"companyId": "acme", "username": ""})

    assert get_error(response) == VALIDATION_ERROR
    assert response.json()["fields"] == {
        "companyId": ["invalid"],
        "username": ["blank"],
        "password": ["required"],
    }


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b'{"code": ', id="truncated"),
        pytest.param(b"[]", id="array"),
        pytest.param(b"null", id="null"),
        pytest.param(b'{"code": NaN}', id="NaN"),
        pytest.param(b'{"code": ' + b"9" * 5000 + b"}", id="huge number"),
        pytest.param(rb'{"code": "AC\u0000ME"}', id="NUL"),
        pytest.param(rb'{"code": "AC\ud800ME"}', id="lone surrogate"),
        pytest.param(b'{"code": "\xff"}', id="invalid UTF-8"),
        pytest.param(b"[" * 50_000 + b"]" * 50_000, id="deep nesting"),
    ],
)
def test_malformed_json_is_a_validation_error(client, body):
    response = client.post("/api/v1/auth/resolve", body, content_type="application/json")

    assert get_error(response) == VALIDATION_ERROR


def test_error_detail_can_quote_lone_surrogate(client):
    body = rb'{"language": "\ud800"}'

    response = client.patch("/api/v1/me", body, content_type="application/json")

    assert response.json()["fields"] == {"language": ["invalid_choice"]}


@pytest.mark.parametrize(
    ("path", "content_type"),
    [
        ("auth/resolve", "text/plain"),
        ("auth/resolve", "application/json; charset=zlib"),
        ("punches", "application/json"),
        ("punches", "multipart/form-data"),
    ],
)
def test_unusable_content_type_is_a_validation_error(client, path, content_type):
    response = client.generic("POST", f"/api/v1/{path}", b"{}", CONTENT_TYPE=content_type)

    assert get_error(response) == VALIDATION_ERROR


def test_body_over_16_mb_is_refused_before_it_is_read(client):
    response = client.post("/api/v1/punches", CONTENT_LENGTH=16 * 1024 * 1024 + 1)

    assert get_error(response) == (413, "payload_too_large")
    assert "16 MB" in response.json()["detail"]


def test_body_of_unauthorized_request_is_read_to_its_end(client):
    response = client.post("/api/v1/punches", {"type": "in"}, HTTP_AUTHORIZATION="Bearer expired")

    assert (response.status_code, response.wsgi_request.read()) == (401, b"")


@pytest.mark.parametrize("path", ["unknown", "me/", "punches/not-a-uuid", "punches/%00"])
def test_unknown_route_is_not_found(client, path):
    assert get_error(client.get(f"/api/v1/{path}")) == (404, "not_found")


def test_unsupported_method_has_error_shape(client):
    response = client.delete("/api/v1/me")

    assert (response.status_code, set(response.json())) == (405, {"code", "detail"})
