"""Django's PostgreSQL backend, with a faster flush after each transactional test."""

from django.db.backends.postgresql import base, operations

# Its trigger refuses DELETE.
AUDIT_TABLE = "audit_auditentry"


class DatabaseOperations(operations.DatabaseOperations):
    def sql_flush(self, style, tables, **options):
        # TRUNCATE recreates the file of every table and index, which takes longer than most tests.
        return [
            f"TRUNCATE {table}" if table == AUDIT_TABLE else f"DELETE FROM {table}"
            for table in tables
        ]


class DatabaseWrapper(base.DatabaseWrapper):
    ops_class = DatabaseOperations
