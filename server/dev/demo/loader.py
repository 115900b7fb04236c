from collections.abc import Callable
from datetime import datetime, time, timedelta

import time_machine
from django.db import transaction
from django.utils import timezone

from crewmark.accounts.models import User
from crewmark.attendance.rules.clock import DAY
from crewmark.attendance.services.absences import record_absences
from crewmark.attendance.services.reminders import store_due_reminders
from crewmark.companies.models import Company
from crewmark.faces.services import enrol_face
from crewmark.notifications.models import Notification
from dev.demo.company import create_demo_company
from dev.demo.history import record_history
from dev.demo.photos import read_portrait
from dev.demo.punches import find_last_demo_punch_time
from dev.demo.request_scenario import ATTENDANCE_REQUESTS, LEAVE_REQUESTS
from dev.demo.requests import record_requests
from dev.demo.scenario import ENROLLED_WORKER_USERNAME, FIRST_WORKER_USERNAME
from dev.demo.shifts import add_current_shifts, remove_extra_shifts
from dev.demo.timeline import Timeline

# Users are created at midnight, so the enrolment comes just before the first shift.
ENROLMENT_DELAY = timedelta(hours=7, minutes=30)
IN_REMINDER_TIME = time(7, 50)
OUT_REMINDER_TIME = time(17, 15)
REMINDER_DAY_COUNT = 7
UNREAD_DAY_COUNT = 2


@transaction.atomic
def load_demo(*, code: str, history_day_count: int) -> Company:
    """Create the demo company if it is missing, and bring its history up to the current time."""
    now = timezone.now()
    company = Company.objects.filter(code=code).first()
    if company is None:
        company = create_demo_company(code=code, history_day_count=history_day_count, now=now)
        _enrol_portrait(company.user_set.get(username=ENROLLED_WORKER_USERNAME))
        # A first start at the weekend makes that weekday a working day throughout the history.
        add_current_shifts(_get_first_worker(company).role.policy, now)

    first_worker = _get_first_worker(company)
    filled_until = find_last_demo_punch_time(company) or first_worker.created_at
    timeline = Timeline(company, first_worker.role.policy, filled_until, now)
    remove_extra_shifts(timeline.day_policy)
    record_requests(timeline, LEAVE_REQUESTS)
    _fill_past_dates(timeline)
    _fill_today(timeline)
    record_requests(timeline, ATTENDANCE_REQUESTS)
    _mark_old_notifications_read(timeline)
    return company


def _get_first_worker(company: Company) -> User:
    return company.user_set.get(username=FIRST_WORKER_USERNAME)


def _fill_past_dates(timeline: Timeline) -> None:
    # A night shift of the previous date may still have been in progress.
    start_date = timeline.company.get_local_date(timeline.filled_until) - DAY
    record_history(timeline, start_date, timeline.today - DAY)
    for day_offset in range(-REMINDER_DAY_COUNT, 0):
        _run_job(timeline, store_due_reminders, timeline.get_instant(day_offset, OUT_REMINDER_TIME))
    _run_job(timeline, record_absences, timeline.get_instant(0, time()))


def _fill_today(timeline: Timeline) -> None:
    add_current_shifts(timeline.day_policy, timeline.now)
    _run_job(timeline, store_due_reminders, timeline.get_instant(0, IN_REMINDER_TIME))
    record_history(timeline, timeline.today, timeline.today)
    record_absences(timeline.company)


def _mark_old_notifications_read(timeline: Timeline) -> None:
    Notification.objects.filter(
        user__company=timeline.company,
        created_at__lt=timeline.get_instant(-UNREAD_DAY_COUNT, time()),
    ).update(read=True)


def _run_job(timeline: Timeline, job: Callable[[Company], None], instant: datetime) -> None:
    if timeline.includes_instant(instant):
        with time_machine.travel(instant, tick=False):
            job(timeline.company)


def _enrol_portrait(user: User) -> None:
    enrolled_at = user.created_at + ENROLMENT_DELAY
    with time_machine.travel(enrolled_at, tick=False):
        enrol_face(
            actor=user.supervisor or user,
            user=user,
            front=read_portrait("front"),
            left=read_portrait("left"),
            right=read_portrait("right"),
            consent_at=enrolled_at,
            consent_version="1",
        )
