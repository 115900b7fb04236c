"""Settings for pytest."""

from config.settings.development import *

DEBUG = False
REST_FRAMEWORK = {**REST_FRAMEWORK, "TEST_REQUEST_DEFAULT_FORMAT": "json"}
