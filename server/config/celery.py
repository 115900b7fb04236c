import os

from celery import Celery
from celery.schedules import crontab
from django.conf import settings

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")

app = Celery("crewmark", broker=settings.REDIS_URL)
app.conf.update(
    beat_schedule={
        "run-scheduled-jobs": {
            "task": "crewmark.attendance.tasks.run_scheduled_jobs",
            "schedule": crontab(),
            # One run catches up, so runs that queued while the worker was down are discarded.
            "options": {"expires": 60},
        }
    },
    # The default scheduler writes its state into the working directory.
    beat_scheduler="celery.beat:Scheduler",
    broker_connection_max_retries=None,
    task_ignore_result=True,
    worker_hijack_root_logger=False,
)
app.autodiscover_tasks()
