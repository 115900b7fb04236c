from django.db import models


class UserStatus(models.TextChoices):
    ACTIVE = "active"
    DISABLED = "disabled"


class Language(models.TextChoices):
    ENGLISH = "en"
    HINDI = "hi"
    BENGALI = "bn"
    SPANISH = "es"
