from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5


class Command(BaseCommand):
    help = "Check that PostgreSQL and Redis answer, create the database if missing, and migrate it."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--recreate", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, recreate: bool, **options: Any) -> None:
        try:
            redis.Redis.from_url(settings.REDIS_URL, socket_timeout=CONNECT_TIMEOUT_SECONDS).ping()
        except (redis.RedisError, ValueError) as error:
            raise _build_error("Cannot use Redis at REDIS_URL", error) from error
        try:
            _create_database(recreate=recreate)
        except psycopg.Error as error:
            raise _build_error("Cannot use PostgreSQL at DATABASE_URL", error) from error
        call_command("migrate", verbosity=0)


def _create_database(*, recreate: bool) -> None:
    name = connection.settings_dict["NAME"]
    parameters = {
        **connection.get_connection_params(),
        "dbname": "postgres",
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    }
    with psycopg.connect(**parameters, autocommit=True) as server:
        if recreate:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(sql.Identifier(name)))
        if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def _build_error(summary: str, cause: Exception) -> CommandError:
    first_line = str(cause).partition("\n")[0]
    return CommandError(f"{summary}: {first_line}")
