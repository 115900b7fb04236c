import time

import pytest
from django.contrib.messages import get_messages

from crewmark.companies.models import SmtpSettings
from crewmark.notifications import emails
from tests.backoffice.support import (
    PASSWORD,
    build_record_url,
    build_url,
    get_form_errors,
    submit_form,
)
from tests.notifications.mailbox import REFUSED_ADDRESS, REFUSED_USERNAME

TEST_EMAIL_BUTTON = {"companies_smtpsettings_send_test_email": ""}
FAILURE_MESSAGE = (
    "The test email was not sent. Check the server, port, security, username, password and sender."
)
TIMEOUT_SECONDS = 0.5


@pytest.fixture
def settings_url(browser):
    fields = {"host": "smtp.example.com", "username": "mailer", "from_address": "hr@example.com"}
    submit_form(browser, build_url(SmtpSettings, "add"), **fields, password=PASSWORD)
    return build_record_url(SmtpSettings.objects.get())


def send_test_email(browser, smtp_settings, **changes):
    """Save `changes` with the test button, and return the message about the email."""
    url = build_record_url(smtp_settings)
    response = submit_form(browser, url, **TEST_EMAIL_BUTTON, **changes)
    return next(map(str, get_messages(response.wsgi_request)))


def test_password_is_never_shown(browser, settings_url):
    invalid_submission = submit_form(browser, settings_url, password=PASSWORD, port=0)

    assert PASSWORD not in browser.get(settings_url).text + invalid_submission.text


def test_blank_password_keeps_saved_password(browser, settings_url):
    submit_form(browser, settings_url, from_address="pay@example.com")

    assert SmtpSettings.objects.get(from_address="pay@example.com").get_password() == PASSWORD


def test_changing_host_requires_password(browser, settings_url):
    response = submit_form(browser, settings_url, host="other.example.com")

    assert list(get_form_errors(response)) == ["password"]


def test_test_email_defaults_to_sender_address(browser, smtp_settings, mailbox):
    message = send_test_email(browser, smtp_settings)

    assert message == "A test email was sent to office@example.com."
    assert [email["To"] for email in mailbox.messages] == ["office@example.com"]


@pytest.mark.parametrize(
    "changes",
    [
        {"username": REFUSED_USERNAME, "password": PASSWORD},
        {"from_address": REFUSED_ADDRESS},
        {"security": "tls"},
    ],
    ids=["refused_login", "refused_recipient", "other_protocol"],
)
def test_every_failure_has_the_same_message(browser, smtp_settings, mailbox, monkeypatch, changes):
    monkeypatch.setattr(emails, "SMTP_TIMEOUT_SECONDS", TIMEOUT_SECONDS)

    assert send_test_email(browser, smtp_settings, **changes) == FAILURE_MESSAGE


def test_closed_port_is_reported_only_after_the_timeout(smtp_settings, monkeypatch):
    monkeypatch.setattr(emails, "SMTP_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    started_at = time.monotonic()

    is_sent = emails.send_test_email(smtp_settings, "admin@example.com")

    assert not is_sent
    assert time.monotonic() - started_at >= TIMEOUT_SECONDS
