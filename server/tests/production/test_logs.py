"""Reads what gunicorn and Django really write, at their most verbose level."""

from contextlib import contextmanager

import pytest
from django.db import connection

from crewmark.accounts.tokens import issue_tokens
from tests.support import read_portrait

PASSWORD = "correct-horse-battery"
PHOTO_MARKER = "bytes-of-the-photo"
PHOTO = read_portrait("no-face") + PHOTO_MARKER.encode()
# Every token starts with this header, and every JPEG file holds "JFIF".
SECRETS = [PASSWORD, "eyJhbGciOi", PHOTO_MARKER, "JFIF"]


@pytest.fixture
def user(selfie_worker):
    selfie_worker.set_password(PASSWORD)
    selfie_worker.save()
    return selfie_worker


@contextmanager
def refuse_writes(table_name):
    with connection.cursor() as cursor:
        cursor.execute(f"ALTER TABLE {table_name} ADD CONSTRAINT refusal CHECK (false) NOT VALID")
        try:
            yield
        finally:
            cursor.execute(f"ALTER TABLE {table_name} DROP CONSTRAINT refusal")


def assert_logged_without_secrets(web_server, response, expected_text):
    log = web_server.log_path.read_text()
    _, _, request_log = log.partition(f"request_id={response.headers['X-Request-ID']}")
    assert expected_text in request_log
    assert [secret for secret in SECRETS if secret in log] == []


def test_refused_sign_in_is_logged_without_secrets(web_server, user):
    credentials = {"companyId": str(user.company_id), "username": "nobody", "password": PASSWORD}

    response = web_server.post("/auth/login", json=credentials)

    assert_logged_without_secrets(web_server, response, "Unauthorized: /api/v1/auth/login")


def test_refused_token_is_logged_without_secrets(web_server, user):
    truncated_token = issue_tokens(user).refresh_token[:-5]

    response = web_server.post("/auth/refresh", json={"refreshToken": truncated_token})

    assert_logged_without_secrets(web_server, response, "Unauthorized: /api/v1/auth/refresh")


def test_refused_punch_is_logged_without_secrets(web_server, user):
    response = web_server.post_selfie(user, PHOTO, distance_m=500)

    assert_logged_without_secrets(web_server, response, "Unprocessable")


def test_unhandled_exception_is_logged_without_secrets(web_server, user):
    photo_directory = web_server.media_root / "punches" / str(user.company_id)
    photo_directory.parent.mkdir(exist_ok=True)
    photo_directory.write_text("not a directory")

    response = web_server.post_selfie(user, PHOTO)

    assert (response.status_code, response.json()["code"]) == (500, "server_error")
    assert_logged_without_secrets(web_server, response, "NotADirectoryError")


def test_database_error_is_logged_without_secrets(web_server, user):
    passwords = {"currentPassword": PASSWORD, "newPassword": f"new-{PASSWORD}"}

    with refuse_writes("accounts_user"):
        response = web_server.post("/auth/password", issue_tokens(user).token, json=passwords)

    assert_logged_without_secrets(web_server, response, "IntegrityError")
