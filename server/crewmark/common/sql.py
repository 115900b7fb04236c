"""Support for SQL that the ORM cannot express, or is too slow to build.

The ORM takes longer to build a small query than PostgreSQL takes to run it, so most of the reads
that every punch and every visit to Home repeat are written in SQL. Use the ORM elsewhere.
"""

from collections.abc import Sequence
from typing import Any

from django.db import connection
from django.db.models import BooleanField, Func


class EqualsAny(Func):
    """`EqualsAny(value, array)` is the condition `value = ANY(array)`."""

    arity = 2
    arg_joiner = ") = ANY("
    template = "(%(expressions)s)"
    output_field = BooleanField()


def fetch_rows(statement: str, parameters: Sequence[Any]) -> list[tuple[Any, ...]]:
    with connection.cursor() as cursor:
        cursor.execute(statement, parameters)
        return list(cursor.fetchall())
