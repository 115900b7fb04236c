from typing import Any

from cryptography.fernet import InvalidToken
from django.core.management.base import BaseCommand, CommandError
from django.db import transaction
from django.db.models import QuerySet

from crewmark.common.encryption import decrypt_bytes, encrypt_bytes
from crewmark.companies.models import SmtpSettings
from crewmark.faces.models import FaceEnrolment

BATCH_SIZE = 500


class Command(BaseCommand):
    help = "Encrypt face templates and SMTP passwords with the first of DATA_ENCRYPTION_KEYS."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        template_count = _reencrypt_field(FaceEnrolment.objects.all(), "encrypted_template")
        password_count = _reencrypt_field(
            SmtpSettings.objects.exclude(encrypted_password=b""), "encrypted_password"
        )
        self.stdout.write(f"Face templates: {template_count}\nSMTP passwords: {password_count}")


def _reencrypt_field(queryset: QuerySet[Any], field_name: str) -> int:
    records = list(queryset.select_for_update())
    for record in records:
        try:
            plaintext = decrypt_bytes(getattr(record, field_name))
        except InvalidToken as error:
            raise CommandError(
                f"no key in DATA_ENCRYPTION_KEYS decrypts {field_name} of id={record.id}"
            ) from error
        setattr(record, field_name, encrypt_bytes(plaintext))
    return queryset.bulk_update(records, [field_name], batch_size=BATCH_SIZE)
