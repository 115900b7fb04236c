"""Settings behind a TLS-terminating reverse proxy. A missing variable stops the process."""

from config.settings.base import *
from config.settings.connections import build_channel_layers

DEBUG = False
SECRET_KEY = env.str("SECRET_KEY")
DATA_ENCRYPTION_KEYS = env.list("DATA_ENCRYPTION_KEYS")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

DATABASES = {"default": {**env.db("DATABASE_URL"), "CONN_MAX_AGE": 600, "CONN_HEALTH_CHECKS": True}}
REDIS_URL = env.str("REDIS_URL")
CHANNEL_LAYERS = build_channel_layers(REDIS_URL)

FACE_MODEL_DIRECTORY = env.str("FACE_MODEL_DIRECTORY")
MEDIA_ROOT = env.str("MEDIA_ROOT")
STATIC_ROOT = env.str("STATIC_ROOT", default=str(BASE_DIR / "staticfiles"))

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
