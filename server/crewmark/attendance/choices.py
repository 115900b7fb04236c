from django.db import models


class PunchType(models.TextChoices):
    IN = "in"
    OUT = "out"


class PunchOutcome(models.TextChoices):
    ACCEPTED = "accepted"
    FLAGGED = "flagged"
    REJECTED = "rejected"


class RejectionReason(models.TextChoices):
    INVALID_TIME = "invalid_time"
    OUTSIDE_WINDOW = "outside_window"
    NOT_ASSIGNED = "not_assigned"
    LOW_ACCURACY = "low_accuracy"
    OUTSIDE_GEOFENCE = "outside_geofence"
    MISSED_OUT_UNCONFIRMED = "missed_out_unconfirmed"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    FACE_NOT_ENROLLED = "face_not_enrolled"
    FACE_NOT_DETECTED = "face_not_detected"
    FACE_MISMATCH = "face_mismatch"
    REJECTED_ON_REVIEW = "rejected_on_review"


class PunchFlag(models.TextChoices):
    LOW_FACE_SCORE = "low_face_score"
    FACE_IDENTITY_CONFLICT = "face_identity_conflict"
    SELFIE_FALLBACK = "selfie_fallback"
    DUPLICATE_PHOTO = "duplicate_photo"
    MOCK_LOCATION = "mock_location"
    OUT_OF_SEQUENCE = "out_of_sequence"
    ON_LEAVE = "on_leave"
    DELAYED_SYNC = "delayed_sync"
    CLOCK_SKEW = "clock_skew"


class PunchState(models.TextChoices):
    NOT_STARTED = "not_started"
    CHECKED_IN = "checked_in"
    CHECKED_OUT = "checked_out"


class PairState(models.TextChoices):
    OPEN = "open"
    CLOSED = "closed"
    MISSED_OUT = "missed_out"


class DayStatus(models.TextChoices):
    PRESENT = "present"
    LATE = "late"
    CHECKED_OUT = "checked_out", "Checked out"
    ON_LEAVE = "on_leave", "On leave"
    ABSENT = "absent"


class RequestStatus(models.TextChoices):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class AttendanceRequestKind(models.TextChoices):
    CORRECTION = "correction"
    OVERTIME = "overtime"
