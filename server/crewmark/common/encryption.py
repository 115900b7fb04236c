"""Encrypts data at rest with the first of `DATA_ENCRYPTION_KEYS`, and decrypts with any of them."""

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings


def encrypt_bytes(plaintext: bytes) -> bytes:
    return _build_cipher().encrypt(plaintext)


def decrypt_bytes(ciphertext: bytes | memoryview) -> bytes:
    return _build_cipher().decrypt(bytes(ciphertext))


def _build_cipher() -> MultiFernet:
    return MultiFernet([Fernet(key) for key in settings.DATA_ENCRYPTION_KEYS])
