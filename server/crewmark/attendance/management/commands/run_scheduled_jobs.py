from typing import Any

from django.core.management.base import BaseCommand, CommandError

from crewmark.attendance.services.scheduled_jobs import run_scheduled_jobs


class Command(BaseCommand):
    help = "Run once what Celery beat runs each minute."

    def handle(self, *args: Any, **options: Any) -> None:
        failure_count = run_scheduled_jobs()
        if failure_count:
            raise CommandError(f"failure_count={failure_count}; the log names each job and company")
