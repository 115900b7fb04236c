"""Converts between a face template and the encrypted bytes that an enrolment stores."""

import numpy as np

from crewmark.common.encryption import decrypt_bytes, encrypt_bytes
from crewmark.faces.matcher import Embedding

# Little-endian float32, whatever the machine that reads it.
STORED_DTYPE = "<f4"


def encrypt_template(template: Embedding) -> bytes:
    return encrypt_bytes(template.astype(STORED_DTYPE).tobytes())


def decrypt_template(encrypted_template: bytes | memoryview) -> Embedding:
    return np.frombuffer(decrypt_bytes(encrypted_template), dtype=STORED_DTYPE)
