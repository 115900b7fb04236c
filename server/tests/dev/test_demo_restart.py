from datetime import timedelta

import pytest
from django.test import override_settings
from django.utils import timezone
from time_machine import travel

from crewmark.companies.models import Company
from dev.demo.loader import load_demo
from tests.dev.support import FIRST_START, assert_shift_in_progress
from tests.support import post_punch

pytestmark = pytest.mark.django_db


@pytest.fixture(scope="module", autouse=True)
def first_start(module_db, tmp_path_factory):
    media_root = tmp_path_factory.mktemp("media")
    with override_settings(MEDIA_ROOT=media_root), travel(FIRST_START, tick=False):
        load_demo(code="DEMO", history_day_count=0)


@pytest.mark.parametrize(
    "hour_offset",
    [3, 9, 12.4, 13, 19, 83],
    ids=["14:30", "20:30", "23:54", "00:30", "06:30", "saturday 22:30"],
)
def test_restart_has_shift_in_progress(start_demo, time_machine, hour_offset):
    company = start_demo(FIRST_START + timedelta(hours=hour_offset))

    assert_shift_in_progress(company, time_machine)


def test_restart_keeps_developer_day_and_fills_later_days(start_demo, time_machine):
    time_machine.move_to(FIRST_START, tick=False)
    company = Company.objects.get()
    worker = company.user_set.get(username="a.rao")
    first_date = company.get_local_date(timezone.now())
    punch_id = post_punch(worker).json()["id"]

    start_demo(FIRST_START + timedelta(days=2))

    assert str(worker.punches.get(work_date=first_date).id) == punch_id
    assert worker.days.get(date=first_date + timedelta(days=1)).worked_minutes > 0
