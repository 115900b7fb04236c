import secrets
from datetime import timedelta

import pytest

from crewmark.companies.models import SmtpSettings
from crewmark.notifications import emails
from crewmark.notifications.emails import send_due_emails
from crewmark.notifications.models import Notification
from crewmark.notifications.services import notify_punch_rejected
from tests.factories import UserFactory
from tests.notifications.mailbox import REFUSED_ADDRESS
from tests.notifications.support import build_punch_details, find_free_port, notify_decision
from tests.support import MONDAY, run_concurrently


@pytest.fixture
def create_recipient(company, supervisor):
    def create_user(email="worker@example.com", **fields):
        return UserFactory(company=company, supervisor=supervisor, email=email, **fields)

    return create_user


def test_decision_is_emailed_once(company, supervisor, create_recipient, mailbox):
    end_date = MONDAY + timedelta(days=2)
    notify_decision(create_recipient(), is_approved=False, comment="Short crew", end_date=end_date)

    send_due_emails(company)
    send_due_emails(company)

    [message] = mailbox.messages
    assert (message["From"], message["To"]) == ("office@example.com", "worker@example.com")
    assert message["Subject"] == "Sick leave rejected"
    assert message.get_content().splitlines()[:3] == [
        "Date: 1 March 2027 - 3 March 2027",
        f"Decided by: {supervisor.display_name}",
        "Comment: Short crew",
    ]


@pytest.mark.parametrize(
    ("language", "expected_subject", "expected_date"),
    [
        ("es", "Entrada rechazada", "1 marzo 2027, 08:05"),
        ("hi", "पंच इन नामंज़ूर", "1 मार्च 2027, 08:05"),
        ("bn", "পাঞ্চ ইন নামঞ্জুর", "1 মার্চ 2027, 08:05"),
    ],
)
def test_email_uses_user_language_and_company_time(
    company, supervisor, create_recipient, mailbox, language, expected_subject, expected_date
):
    punch = build_punch_details(create_recipient(language=language))
    notify_punch_rejected(punch=punch, reviewed_by=supervisor, comment="No")

    send_due_emails(company)

    assert mailbox.messages[0]["Subject"].strip() == expected_subject
    assert expected_date in mailbox.messages[0].get_content()


def test_email_signs_in_with_company_credentials(company, create_recipient, smtp_settings, mailbox):
    password = secrets.token_hex()
    smtp_settings.username = "office"
    smtp_settings.set_password(password)
    smtp_settings.save()
    notify_decision(create_recipient())

    send_due_emails(company)

    assert mailbox.credentials == ("office", password)


def test_email_is_not_sent_in_plaintext_when_starttls_is_unavailable(
    company, create_recipient, mailbox
):
    SmtpSettings.objects.update(security="starttls")
    notify_decision(create_recipient())

    send_due_emails(company)

    assert (mailbox.messages, Notification.objects.get().email_attempt_count) == ([], 1)


@pytest.mark.parametrize("fields", [{"email": ""}, {"approval_updates_enabled": False}])
def test_decision_is_listed_but_not_emailed(company, create_recipient, mailbox, fields):
    notify_decision(create_recipient(**fields))

    send_due_emails(company)

    assert (mailbox.messages, Notification.objects.count()) == ([], 1)


def test_company_without_smtp_settings_keeps_no_backlog(company, create_recipient):
    notify_decision(create_recipient())

    send_due_emails(company)

    assert Notification.objects.get().email_due_at is None


def test_email_is_retried_after_connection_failure(
    company, create_recipient, smtp_settings, mailbox
):
    notify_decision(create_recipient())
    SmtpSettings.objects.update(port=find_free_port())
    send_due_emails(company)
    assert mailbox.messages == []

    smtp_settings.save()
    send_due_emails(company)

    assert len(mailbox.messages) == 1


def test_retries_are_bounded(company, create_recipient, mailbox, time_machine):
    notify_decision(create_recipient(email=REFUSED_ADDRESS))

    for _ in range(10):
        send_due_emails(company)
        time_machine.shift(timedelta(days=1))

    assert Notification.objects.get().email_attempt_count == 6


def test_refused_address_does_not_delay_next_email(company, create_recipient, mailbox, set_clock):
    notify_decision(create_recipient(email=REFUSED_ADDRESS))
    set_clock("08:01")
    notify_decision(create_recipient())

    send_due_emails(company)

    assert [message["To"] for message in mailbox.messages] == ["worker@example.com"]


def test_unresponsive_server_costs_one_timeout_per_run(
    company, create_recipient, smtp_settings, unresponsive_port, monkeypatch
):
    monkeypatch.setattr(emails, "SMTP_TIMEOUT_SECONDS", 0.05)
    SmtpSettings.objects.update(port=unresponsive_port)
    notify_decision(create_recipient())
    notify_decision(create_recipient())

    send_due_emails(company)

    assert sorted(Notification.objects.values_list("email_attempt_count", flat=True)) == [0, 1]


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_send_each_email_once(company, create_recipient, mailbox):
    addresses = [f"worker{index}@example.com" for index in range(5)]
    for address in addresses:
        notify_decision(create_recipient(email=address))

    run_concurrently([lambda: send_due_emails(company)] * 3)

    assert sorted(message["To"] for message in mailbox.messages) == addresses
