"""Settings behind a TLS-terminating reverse proxy. A missing or bad variable stops the process."""

from config.settings import environment
from config.settings.base import *
from config.settings.connections import build_channel_layers

DEBUG = False
SECRET_KEY = environment.read_secret_key("SECRET_KEY")
DATA_ENCRYPTION_KEYS = environment.read_encryption_keys("DATA_ENCRYPTION_KEYS")
ALLOWED_HOSTS = environment.read_list("ALLOWED_HOSTS")

DATABASES = {
    "default": {
        **environment.read_database("DATABASE_URL"),
        "CONN_MAX_AGE": 600,
        "CONN_HEALTH_CHECKS": True,
    }
}
# Just-in-time compilation takes longer than any query that it would speed up.
DATABASES["default"].setdefault("OPTIONS", {}).setdefault("options", "-c jit=off")
REDIS_URL = environment.read_url("REDIS_URL", "redis://", "rediss://")
CHANNEL_LAYERS = build_channel_layers(REDIS_URL)

FACE_MODEL_DIRECTORY = environment.read_face_model_directory("FACE_MODEL_DIRECTORY")
MEDIA_ROOT = environment.read_writable_directory("MEDIA_ROOT")

STATIC_ROOT = env.str("STATIC_ROOT", default=str(BASE_DIR / "staticfiles"))
STORAGES = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}
MIDDLEWARE.insert(
    MIDDLEWARE.index("django.middleware.security.SecurityMiddleware") + 1,
    "whitenoise.middleware.WhiteNoiseMiddleware",
)

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
