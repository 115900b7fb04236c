import pytest
from django.core.management import CommandError, call_command
from django.db import connection


def test_unreachable_redis_names_its_variable(settings, tmp_path):
    settings.REDIS_URL = f"unix://{tmp_path}/missing.sock"

    with pytest.raises(CommandError, match=r"^Cannot use Redis at REDIS_URL: .+\Z"):
        call_command("prepare_database")


def test_unreachable_postgresql_names_its_variable(monkeypatch, tmp_path):
    monkeypatch.setitem(connection.settings_dict, "HOST", str(tmp_path))

    with pytest.raises(CommandError, match=r"^Cannot use PostgreSQL at DATABASE_URL: .+\Z"):
        call_command("prepare_database")
