import secrets
from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from crewmark.profiles.services import disable_user
from tests.accounts.support import PASSWORD, sign_in
from tests.support import MONDAY, create_client, get_error, update_record

INVALID_TOKEN = (401, "invalid_token")
NEW_PASSWORD = secrets.token_urlsafe()


@pytest.fixture
def tokens(user):
    return sign_in(user).json()


def get_profile(token):
    return APIClient().get("/api/v1/me", HTTP_AUTHORIZATION=f"Bearer {token}")


def post_refresh(refresh_token):
    return APIClient().post("/api/v1/auth/refresh", {"refreshToken": refresh_token})


def sign_out(refresh_token):
    return APIClient().post("/api/v1/auth/logout", {"refreshToken": refresh_token})


def change_password(user, **overrides):
    body = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD, **overrides}
    return create_client(user).post("/api/v1/auth/password", body)


def test_request_without_token_is_refused():
    assert get_error(APIClient().get("/api/v1/me")) == INVALID_TOKEN


@pytest.mark.parametrize("token", ["", "a.b.c", "\xff\x00"])
def test_malformed_token_is_refused(token):
    assert get_error(get_profile(token)) == INVALID_TOKEN


def test_access_and_refresh_tokens_are_not_interchangeable(tokens):
    assert get_error(get_profile(tokens["refreshToken"])) == INVALID_TOKEN
    assert get_error(post_refresh(tokens["token"])) == INVALID_TOKEN


@pytest.mark.parametrize(("clock_time", "expected_status"), [("08:14:59", 200), ("08:15", 401)])
def test_access_token_lasts_15_minutes(tokens, set_clock, clock_time, expected_status):
    set_clock(clock_time)

    assert get_profile(tokens["token"]).status_code == expected_status


@pytest.mark.parametrize(("clock_time", "expected_status"), [("07:59", 200), ("08:00", 401)])
def test_refresh_token_lasts_60_days(tokens, set_clock, clock_time, expected_status):
    set_clock(clock_time, MONDAY + timedelta(days=60))

    assert post_refresh(tokens["refreshToken"]).status_code == expected_status


def test_refresh_can_be_repeated_after_lost_response(tokens, set_clock):
    set_clock("12:00")
    post_refresh(tokens["refreshToken"])

    token = post_refresh(tokens["refreshToken"]).json()["token"]

    assert get_profile(token).status_code == 200


def test_sign_out_revokes_refresh_token_of_that_device_only(user, tokens):
    other_device_tokens = sign_in(user).json()

    sign_out(tokens["refreshToken"])

    assert get_error(post_refresh(tokens["refreshToken"])) == INVALID_TOKEN
    assert post_refresh(other_device_tokens["refreshToken"]).status_code == 200


def test_sign_out_succeeds_with_revoked_or_malformed_token(tokens):
    for refresh_token in (tokens["refreshToken"], tokens["refreshToken"], "malformed"):
        assert sign_out(refresh_token).status_code == 204


def test_tokens_of_disabled_user_stay_revoked_after_reactivation(user, tokens, manager):
    disable_user(user=user, actor=manager)
    update_record(user, status="active")

    assert get_error(get_profile(tokens["token"])) == INVALID_TOKEN
    assert get_error(post_refresh(tokens["refreshToken"])) == INVALID_TOKEN


def test_password_change_replaces_all_tokens(user, tokens):
    new_tokens = change_password(user).json()

    assert get_error(get_profile(tokens["token"])) == INVALID_TOKEN
    assert get_error(post_refresh(tokens["refreshToken"])) == INVALID_TOKEN
    assert get_profile(new_tokens["token"]).status_code == 200


def test_password_change_replaces_password(user):
    change_password(user)

    assert sign_in(user).status_code == 401
    assert sign_in(user, password=NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("currentPassword", "wrong", "incorrect_password"),
        ("newPassword", "xk3!q", "password_too_short"),
        ("newPassword", "password", "password_too_common"),
    ],
)
def test_refused_password_change_keeps_session(user, tokens, field, value, expected_code):
    response = change_password(user, **{field: value})

    assert (response.status_code, response.json()["fields"]) == (400, {field: [expected_code]})
    assert get_profile(tokens["token"]).status_code == 200
