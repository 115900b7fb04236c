import pytest
from django.contrib.auth.hashers import make_password
from django.db import IntegrityError
from rest_framework.test import APIClient

from crewmark.accounts.credentials import MAX_FAILURE_COUNT
from crewmark.profiles.services import reset_password
from tests.accounts.support import PASSWORD, sign_in
from tests.factories import UserFactory
from tests.support import get_error, update_record

INVALID_CREDENTIALS = (401, "invalid_credentials")
RATE_LIMITED = (429, "rate_limited")


def resolve_company(code):
    return APIClient().post("/api/v1/auth/resolve", {"code": code})


def fail_sign_ins(user, failure_count=MAX_FAILURE_COUNT, **overrides):
    for _ in range(failure_count):
        assert get_error(sign_in(user, password="wrong", **overrides)) == INVALID_CREDENTIALS


def test_company_code_ignores_case_and_surrounding_spaces(company):
    assert resolve_company(f" {company.code.lower()} ").json()["id"] == str(company.id)


def test_unknown_company_code_is_not_found(company):
    assert get_error(resolve_company("OTHER")) == (404, "unknown_company_code")


def test_username_ignores_case_and_surrounding_spaces(user):
    response = sign_in(user, username=f" {user.username.upper()} ")

    assert response.json()["user"]["id"] == str(user.id)


def test_username_is_unique_in_its_company(user):
    with pytest.raises(IntegrityError):
        UserFactory(company=user.company, username=user.username)


def test_password_does_not_work_for_same_username_in_another_company(user):
    assert get_error(sign_in(UserFactory(username=user.username))) == INVALID_CREDENTIALS


def test_unknown_username_looks_like_wrong_password(user):
    response = sign_in(user, username="unknown")

    assert get_error(response) == INVALID_CREDENTIALS
    assert response.json() == sign_in(user, password="wrong").json()


def test_disabled_account_is_revealed_only_for_right_password(user):
    update_record(user, status="disabled")

    assert get_error(sign_in(user)) == (403, "account_disabled")
    assert get_error(sign_in(user, password="wrong")) == INVALID_CREDENTIALS


def test_failures_block_account_for_15_minutes(user, set_clock):
    fail_sign_ins(user, username=user.username.upper())

    set_clock("08:14")
    assert get_error(sign_in(user)) == RATE_LIMITED
    set_clock("08:15")
    assert sign_in(user).status_code == 200


def test_limit_applies_to_unknown_username_too(user):
    fail_sign_ins(user, username="unknown")

    assert get_error(sign_in(user, username="unknown")) == RATE_LIMITED


def test_limit_does_not_affect_other_accounts_at_same_address(user):
    fail_sign_ins(UserFactory(company=user.company))

    assert sign_in(user).status_code == 200


def test_successful_sign_in_resets_failure_count(user):
    fail_sign_ins(user, MAX_FAILURE_COUNT - 1)
    sign_in(user)
    fail_sign_ins(user, 1)

    assert sign_in(user).status_code == 200


def test_password_reset_resets_failure_count(user):
    fail_sign_ins(user)

    reset_password(user=user, password=PASSWORD)

    assert sign_in(user).status_code == 200


def test_first_sign_in_upgrades_hash_of_generated_password(company):
    password_hash = make_password(PASSWORD, hasher="generated_pbkdf2_sha256")
    imported_user = UserFactory(company=company, password=password_hash)

    sign_in(imported_user)

    imported_user.refresh_from_db()
    assert imported_user.password.startswith("argon2$argon2id$")
