"""Names and verifies the model files. Production settings import this, so it loads no app."""

import hashlib
from pathlib import Path

from django.core.exceptions import ImproperlyConfigured

DETECTOR_FILE_NAME = "face_detection_yunet_2023mar_int8bq.onnx"
RECOGNIZER_FILE_NAME = "face_recognition_sface_2021dec_int8bq.onnx"
MODEL_DIGESTS = {
    DETECTOR_FILE_NAME: "49f000ec501fef24739071fc7e68267d32209045b6822c0c72dce1da25726f10",
    RECOGNIZER_FILE_NAME: "fb143eea07838aa532d1c95df5f69899974ea0140e1fba05e94204be13ed74ee",
}


def verify_model_files(model_directory: Path) -> None:
    """Raise ImproperlyConfigured if a file is missing from `model_directory`, or was altered."""
    for file_name, expected_digest in MODEL_DIGESTS.items():
        path = model_directory / file_name
        if not path.is_file():
            raise ImproperlyConfigured(f"face model {path} is missing from FACE_MODEL_DIRECTORY")
        with path.open("rb") as model_file:
            digest = hashlib.file_digest(model_file, "sha256").hexdigest()
        if digest != expected_digest:
            raise ImproperlyConfigured(
                f"face model {path} has sha256={digest}, expected {expected_digest}"
            )
