from typing import Any

from django.core.management.base import BaseCommand

from crewmark.attendance.services.scheduled_jobs import run_scheduled_jobs


class Command(BaseCommand):
    help = "Run once what Celery beat runs each minute."

    def handle(self, *args: Any, **options: Any) -> None:
        run_scheduled_jobs()
