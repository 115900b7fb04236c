import pytest

from crewmark.accounts.credentials import MAX_FAILURE_COUNT
from tests.backoffice.support import PASSWORD, create_browser
from tests.support import create_client, update_record


@pytest.fixture(autouse=True)
def set_password(administrator):
    administrator.set_password(PASSWORD)
    administrator.save()


def sign_in(client, company, **overrides):
    credentials = {"company_code": company.code, "username": "admin", "password": PASSWORD}
    return client.post("/admin/login/", credentials | overrides)


def test_root_redirects_to_sign_in(client):
    response = client.get("/", follow=True)

    assert response.request["PATH_INFO"] == "/admin/login/"


def test_sign_in_ignores_case_and_spaces(client, company):
    response = sign_in(client, company, company_code=f" {company.code.lower()}", username="Admin ")

    assert response.url == "/admin/"
    assert client.get("/admin/").status_code == 200


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"company_code": "OTHER"}, "Unknown company code"),
        ({"password": "incorrect"}, "Invalid credentials"),
        ({"username": ""}, "This field is required"),
    ],
)
def test_sign_in_refuses_wrong_credentials(client, company, overrides, message):
    assert message in sign_in(client, company, **overrides).text


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"status": "disabled"}, "Account disabled"),
        ({"is_administrator": False}, "is for administrators"),
    ],
)
def test_losing_access_ends_session_and_refuses_sign_in(client, administrator, fields, message):
    browser = create_browser(administrator)

    update_record(administrator, **fields)

    assert browser.get("/admin/").url.startswith("/admin/login/")
    assert message in sign_in(client, administrator.company).text


def test_sign_in_shares_failure_limit_with_api(client, company):
    credentials = {"companyId": company.id, "username": "admin", "password": "incorrect"}
    for _ in range(MAX_FAILURE_COUNT):
        client.post("/api/v1/auth/login", credentials, content_type="application/json")

    assert "Too many failed attempts" in sign_in(client, company).text


def change_password(browser, old_password):
    new_passwords = {"new_password1": "a-new-password", "new_password2": "a-new-password"}
    data = {"old_password": old_password, **new_passwords}
    return browser.post("/admin/password_change/", data, follow=True)


def test_password_change_revokes_tokens_and_keeps_session(administrator):
    browser, api_client = create_browser(administrator), create_client(administrator)

    change_password(browser, PASSWORD)

    assert api_client.get("/api/v1/me").status_code == 401
    assert browser.get("/admin/").status_code == 200


def test_password_change_requires_old_password(administrator):
    assert "Invalid credentials" in change_password(create_browser(administrator), "incorrect").text
