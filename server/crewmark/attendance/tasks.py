from celery import shared_task

from crewmark.attendance.services import scheduled_jobs


@shared_task
def run_scheduled_jobs() -> None:
    scheduled_jobs.run_scheduled_jobs()
