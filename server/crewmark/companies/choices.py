from django.db import models


class PunchMethod(models.TextChoices):
    FACE = "face"
    SELFIE = "selfie"
    GPS = "gps", "GPS"


class LeaveType(models.TextChoices):
    ANNUAL = "annual"
    SICK = "sick"
    UNPAID = "unpaid"
    OTHER = "other"


class Weekday(models.IntegerChoices):
    SUNDAY = 0
    MONDAY = 1
    TUESDAY = 2
    WEDNESDAY = 3
    THURSDAY = 4
    FRIDAY = 5
    SATURDAY = 6


class SmtpSecurity(models.TextChoices):
    STARTTLS = "starttls", "STARTTLS"
    TLS = "tls", "TLS"
    NONE = "none"
