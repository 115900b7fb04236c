from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from crewmark.common.encryption import decrypt_bytes, encrypt_bytes
from crewmark.common.models import BaseModel
from crewmark.companies.choices import SmtpSecurity
from crewmark.companies.models.company import Company


class SmtpSettings(BaseModel):
    company = models.OneToOneField(Company, on_delete=models.CASCADE, related_name="smtp_settings")
    host = models.CharField(max_length=253)
    port = models.PositiveIntegerField(
        default=587, validators=[MinValueValidator(1), MaxValueValidator(65535)]
    )
    security = models.CharField(max_length=10, choices=SmtpSecurity, default=SmtpSecurity.STARTTLS)
    username = models.CharField(max_length=254, blank=True)
    encrypted_password = models.BinaryField(default=b"")
    from_address = models.EmailField()

    class Meta:
        verbose_name = "email settings"
        verbose_name_plural = "email settings"

    def __str__(self) -> str:
        return self.host

    def set_password(self, password: str) -> None:
        self.encrypted_password = encrypt_bytes(password.encode())

    def get_password(self) -> str:
        return decrypt_bytes(self.encrypted_password).decode() if self.encrypted_password else ""
