"""Reads the variables that production requires. An error names the variable, never a secret."""

import os
from pathlib import Path
from typing import Any

import environ
from cryptography.fernet import Fernet
from django.core.exceptions import ImproperlyConfigured

from crewmark.faces.model_files import verify_model_files

MIN_SECRET_KEY_LENGTH = 50


def read_text(name: str) -> str:
    if value := os.environ.get(name, "").strip():
        return value
    raise ImproperlyConfigured(f"{name} is not set")


def read_list(name: str) -> list[str]:
    return [item.strip() for item in read_text(name).split(",")]


def read_secret_key(name: str) -> str:
    key = read_text(name)
    if len(key) < MIN_SECRET_KEY_LENGTH:
        raise ImproperlyConfigured(
            f"{name} has length={len(key)}, expected at least {MIN_SECRET_KEY_LENGTH}"
        )
    return key


def read_encryption_keys(name: str) -> list[str]:
    keys = read_list(name)
    for index, key in enumerate(keys):
        try:
            Fernet(key)
        except ValueError:
            raise ImproperlyConfigured(
                f"{name} has a key at index={index} that is not 32 bytes in URL-safe base64"
            ) from None
    return keys


def read_url(name: str, *prefixes: str) -> str:
    url = read_text(name)
    if not url.startswith(prefixes):
        raise ImproperlyConfigured(f"{name} does not start with {' or '.join(prefixes)}")
    return url


def read_database(name: str) -> dict[str, Any]:
    database = environ.Env.db_url_config(read_url(name, "postgres://", "postgresql://"))
    # PostgreSQL's JIT compiler takes seconds over a report query that runs in milliseconds.
    return {**database, "OPTIONS": {"options": "-c jit=off", **database.get("OPTIONS", {})}}


def read_writable_directory(name: str) -> str:
    # It is not created: a missing directory can mean that shared storage is not mounted.
    path = read_text(name)
    if not (os.path.isdir(path) and os.access(path, os.W_OK)):
        raise ImproperlyConfigured(f"{name}={path} is not a writable directory")
    return path


def read_face_model_directory(name: str) -> str:
    path = read_text(name)
    verify_model_files(Path(path))
    return path
