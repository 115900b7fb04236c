from smtplib import SMTPConnectError
from unittest.mock import patch

import pytest

from crewmark.companies.models import SmtpSettings
from tests.backoffice.support import (
    PASSWORD,
    build_record_url,
    build_url,
    get_form_errors,
    submit_form,
)

TEST_EMAIL_BUTTON = {"companies_smtpsettings_send_test_email": ""}


@pytest.fixture
def settings_url(browser):
    fields = {"host": "smtp.example.com", "username": "mailer", "from_address": "hr@example.com"}
    submit_form(browser, build_url(SmtpSettings, "add"), **fields, password=PASSWORD)
    return build_record_url(SmtpSettings.objects.get())


@pytest.fixture
def send_messages():
    with patch("django.core.mail.backends.smtp.EmailBackend.send_messages") as mock:
        yield mock


def test_password_is_never_shown(browser, settings_url):
    invalid_submission = submit_form(browser, settings_url, password=PASSWORD, port=0)

    assert PASSWORD not in browser.get(settings_url).text + invalid_submission.text


def test_blank_password_keeps_saved_password(browser, settings_url):
    submit_form(browser, settings_url, from_address="pay@example.com")

    assert SmtpSettings.objects.get(from_address="pay@example.com").get_password() == PASSWORD


def test_changing_host_requires_password(browser, settings_url):
    response = submit_form(browser, settings_url, host="other.example.com")

    assert list(get_form_errors(response)) == ["password"]


def test_test_email_defaults_to_sender_address(browser, settings_url, send_messages):
    submit_form(browser, settings_url, **TEST_EMAIL_BUTTON)

    [email] = send_messages.call_args.args[0]
    assert email.to == ["hr@example.com"]


def test_failed_test_email_is_reported(browser, settings_url, send_messages):
    send_messages.side_effect = SMTPConnectError(421, "unavailable")

    submit_form(browser, settings_url, **TEST_EMAIL_BUTTON)

    assert "The test email was not sent" in browser.get(settings_url).text
