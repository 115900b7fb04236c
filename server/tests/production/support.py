"""Starts processes with production settings, against the test database."""

import os
import subprocess
import sys
from urllib.parse import urlsplit

from cryptography.fernet import Fernet
from django.conf import settings
from django.db import connection

PROCESS_TIMEOUT_SECONDS = 120


def build_production_environment(directory):
    media_root, static_root = directory / "media", directory / "static"
    media_root.mkdir()
    static_root.mkdir()
    server_url = urlsplit(os.environ.get("DATABASE_URL", ""))
    database_name = connection.settings_dict["NAME"]
    return {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
        "SECRET_KEY": settings.SECRET_KEY,
        "DATA_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
        "ALLOWED_HOSTS": "127.0.0.1",
        "DATABASE_URL": f"postgres://{server_url.netloc}/{database_name}?{server_url.query}",
        "REDIS_URL": settings.REDIS_URL,
        "FACE_MODEL_DIRECTORY": settings.FACE_MODEL_DIRECTORY,
        "MEDIA_ROOT": str(media_root),
        "STATIC_ROOT": str(static_root),
    }


def run_python(environment, *arguments):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
        timeout=PROCESS_TIMEOUT_SECONDS,
        check=False,
    )
