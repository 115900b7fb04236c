"""Settings for pytest."""

from config.settings.development import *

DEBUG = False
DATABASES = {"default": {**DATABASES["default"], "ENGINE": "tests.database_backend"}}
REST_FRAMEWORK = {**REST_FRAMEWORK, "TEST_REQUEST_DEFAULT_FORMAT": "json"}
