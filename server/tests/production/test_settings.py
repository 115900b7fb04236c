import pytest

from tests.production.support import build_production_environment, run_python

REQUIRED_VARIABLES = [
    "SECRET_KEY",
    "DATA_ENCRYPTION_KEYS",
    "ALLOWED_HOSTS",
    "DATABASE_URL",
    "REDIS_URL",
    "FACE_MODEL_DIRECTORY",
    "MEDIA_ROOT",
]


@pytest.fixture
def environment(tmp_path):
    return build_production_environment(tmp_path)


def read_startup_error(environment):
    result = run_python(environment, "-c", "import config.settings.production")
    assert result.returncode == 1
    return result.stderr


def test_deployment_check_finds_no_issue(environment):
    result = run_python(environment, "manage.py", "check", "--deploy", "--fail-level", "WARNING")

    assert (result.returncode, result.stderr) == (0, "")


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_stops_startup(environment, name):
    del environment[name]

    assert f"{name} is not set" in read_startup_error(environment)


@pytest.mark.parametrize(
    ("name", "expected_message"),
    [
        ("SECRET_KEY", "has length=7, expected at least 50"),
        ("DATA_ENCRYPTION_KEYS", "has a key at index=0 that is not 32 bytes"),
        ("DATABASE_URL", "does not start with postgres://"),
        ("REDIS_URL", "does not start with redis://"),
    ],
)
def test_malformed_secret_is_named_but_not_printed(environment, name, expected_message):
    error = read_startup_error(environment | {name: "hunter2"})

    assert f"{name} {expected_message}" in error
    assert "hunter2" not in error


@pytest.mark.parametrize(
    ("name", "expected_message"),
    [
        ("FACE_MODEL_DIRECTORY", ".onnx is missing from FACE_MODEL_DIRECTORY"),
        ("MEDIA_ROOT", "unmounted is not a writable directory"),
    ],
)
def test_missing_directory_stops_startup(environment, tmp_path, name, expected_message):
    environment[name] = str(tmp_path / "unmounted")

    assert expected_message in read_startup_error(environment)
