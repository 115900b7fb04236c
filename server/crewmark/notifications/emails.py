"""Sends the emails that decisions queued, through each company's own SMTP server."""

import logging
import time
from datetime import timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from threading import Event, Thread

from django.core.mail import EmailMessage
from django.core.mail.backends.smtp import EmailBackend
from django.utils import timezone

from crewmark.companies.choices import SmtpSecurity
from crewmark.companies.models import Company, SmtpSettings
from crewmark.notifications.messages import format_email_body, format_title
from crewmark.notifications.models import Notification

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10
MAX_RUN_SECONDS = 20
MAX_EMAILS_PER_RUN = 500
# Other runs skip a claimed email for this long. It is retried afterwards if its sender crashed.
CLAIM_DURATION = timedelta(minutes=10)
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (0, 5, 30, 120, 720)]


def send_due_emails(company: Company) -> None:
    due_notifications = Notification.objects.filter(
        user__company=company, email_due_at__lte=timezone.now()
    )
    smtp_settings = SmtpSettings.objects.filter(company=company).first()
    if smtp_settings is None:
        # Otherwise, setting up email later would send every past decision.
        due_notifications.update(email_due_at=None)
        return
    batch = due_notifications.select_related("user").order_by("email_due_at")[:MAX_EMAILS_PER_RUN]
    backend = _create_email_backend(smtp_settings)
    try:
        _send_batch(list(batch), smtp_settings, backend)
    finally:
        backend.close()


def send_test_email(smtp_settings: SmtpSettings, recipient: str) -> bool:
    """Return whether the SMTP server accepted an email within SMTP_TIMEOUT_SECONDS.

    An administrator can name any host and port on this server's network. So that they learn nothing
    about what answers there, every failure takes the whole timeout, and only the log has its cause.
    """
    email = EmailMessage(
        subject="Test email from Crewmark",
        body="Your company's email settings work.",
        from_email=smtp_settings.from_address,
        to=[recipient],
    )
    backend = _create_email_backend(smtp_settings)
    sent_event = Event()

    def send_email() -> None:
        try:
            with backend:
                backend.send_messages([email])
        except (OSError, ValueError) as error:
            logger.warning(
                "test email of company_id=%s failed: %r", smtp_settings.company_id, error
            )
        else:
            sent_event.set()

    Thread(target=send_email, daemon=True).start()
    return sent_event.wait(SMTP_TIMEOUT_SECONDS)


def _send_batch(
    notifications: list[Notification], smtp_settings: SmtpSettings, backend: EmailBackend
) -> None:
    deadline = time.monotonic() + MAX_RUN_SECONDS
    for notification in notifications:
        if time.monotonic() > deadline:
            return
        if not _claim_email(notification):
            continue
        try:
            backend.open()
            backend.send_messages([_build_email(notification, smtp_settings)])
        except (SMTPRecipientsRefused, SMTPDataError, ValueError) as error:
            _schedule_retry(notification, error)
        except OSError as error:
            # The server is unusable, so the rest of the batch waits for the next run.
            _schedule_retry(notification, error)
            return
        else:
            Notification.objects.filter(id=notification.id).update(email_due_at=None)


def _claim_email(notification: Notification) -> bool:
    """Count an attempt. Return False if a concurrent run has made one since the row was read."""
    unchanged_row = Notification.objects.filter(
        id=notification.id, email_attempt_count=notification.email_attempt_count
    )
    notification.email_attempt_count += 1
    row_count = unchanged_row.update(
        email_attempt_count=notification.email_attempt_count,
        email_due_at=timezone.now() + CLAIM_DURATION,
    )
    return row_count == 1


def _schedule_retry(notification: Notification, error: Exception) -> None:
    attempt_count = notification.email_attempt_count
    has_retry = attempt_count <= len(RETRY_DELAYS)
    retry_at = timezone.now() + RETRY_DELAYS[attempt_count - 1] if has_retry else None
    Notification.objects.filter(id=notification.id).update(email_due_at=retry_at)
    logger.warning(
        "email for notification_id=%s failed, retry_at=%s: %r", notification.id, retry_at, error
    )


def _create_email_backend(smtp_settings: SmtpSettings) -> EmailBackend:
    return EmailBackend(
        host=smtp_settings.host,
        port=smtp_settings.port,
        username=smtp_settings.username,
        password=smtp_settings.get_password(),
        use_tls=smtp_settings.security == SmtpSecurity.STARTTLS,
        use_ssl=smtp_settings.security == SmtpSecurity.TLS,
        timeout=SMTP_TIMEOUT_SECONDS,
    )


def _build_email(notification: Notification, smtp_settings: SmtpSettings) -> EmailMessage:
    params, language = notification.message_params, notification.user.language
    return EmailMessage(
        subject=format_title(notification.message_key, params, language),
        body=format_email_body(params, language, smtp_settings.company.zone),
        from_email=smtp_settings.from_address,
        to=[notification.user.email],
        headers={"Auto-Submitted": "auto-generated"},
    )
