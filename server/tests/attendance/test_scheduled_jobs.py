import pytest
from django.core.management import CommandError, call_command

from config.celery import app as celery_app
from crewmark.notifications.models import Notification
from tests.factories import CompanyFactory


def test_command_records_absences_and_reminders(employee, set_clock):
    set_clock("08:15")

    call_command("run_scheduled_jobs")

    assert employee.days.get().status == "absent"
    assert Notification.objects.get(user=employee).kind == "reminder"


def test_failing_company_does_not_stop_others(db, request):
    CompanyFactory(timezone="Invalid/Zone")
    employee = request.getfixturevalue("employee")

    with pytest.raises(CommandError, match="failure_count="):
        call_command("run_scheduled_jobs")

    assert Notification.objects.get(user=employee).kind == "reminder"


def test_beat_entry_runs_scheduled_jobs(employee):
    celery_app.autodiscover_tasks(force=True)
    [entry] = celery_app.conf.beat_schedule.values()

    celery_app.tasks[entry["task"]].run()

    assert Notification.objects.get(user=employee).kind == "reminder"
