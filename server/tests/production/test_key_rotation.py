import numpy as np
import pytest
from cryptography.fernet import Fernet
from django.core.management import CommandError, call_command

from crewmark.companies.models import SmtpSettings
from crewmark.faces.models import FaceEnrolment
from crewmark.faces.template_storage import decrypt_template
from tests.faces.support import build_embedding, store_template

NEW_KEY = Fernet.generate_key()


def rotate_key(settings):
    settings.DATA_ENCRYPTION_KEYS = [NEW_KEY, *settings.DATA_ENCRYPTION_KEYS]
    call_command("reencrypt_data")
    settings.DATA_ENCRYPTION_KEYS = [NEW_KEY]


def test_face_template_is_readable_without_old_key(settings, employee):
    store_template(employee, distance=0.5)

    rotate_key(settings)

    template = decrypt_template(FaceEnrolment.objects.get().encrypted_template)
    assert np.array_equal(template, build_embedding(0.5))


def test_smtp_password_is_readable_without_old_key(settings, company):
    smtp_settings = SmtpSettings(company=company)
    smtp_settings.set_password("mail secret")
    smtp_settings.save()

    rotate_key(settings)

    assert SmtpSettings.objects.get().get_password() == "mail secret"


def test_rotation_names_record_that_no_key_decrypts(settings, employee):
    store_template(employee, distance=0)
    settings.DATA_ENCRYPTION_KEYS = [NEW_KEY]

    with pytest.raises(CommandError, match=f"id={FaceEnrolment.objects.get().id}"):
        call_command("reencrypt_data")
