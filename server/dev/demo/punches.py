"""Records planned punches through the real service, each at its own time."""

from datetime import datetime
from random import Random
from uuid import UUID, uuid4

import time_machine
from django.db.models import Max

from crewmark.accounts.models import User
from crewmark.attendance.choices import PunchType
from crewmark.attendance.models import Punch
from crewmark.attendance.services.punches import PunchSubmission, record_punch
from crewmark.common.photos import Photo
from crewmark.companies.choices import PunchMethod
from crewmark.companies.models import Company, Site
from dev.demo.photos import build_face_photo, build_selfie
from dev.demo.planning import PlannedPunch

# Tells the demo's punches from the developer's.
DEMO_APP_VERSION = "1.0.0-demo"
DEVICE_MODELS = ["Galaxy A15", "Redmi Note 13", "Moto G54", "iPhone 13", "Pixel 7a"]
# About 40 metres.
MAX_POSITION_OFFSET_DEGREES = 0.00035

# Each assigned project's id, with its first site.
SitesByProjectId = dict[UUID, Site]


def get_actor(user: User) -> User:
    """Return who punches and files requests for `user`."""
    return user if user.has_device or user.supervisor is None else user.supervisor


def find_last_demo_punch_time(company: Company) -> datetime | None:
    punches = Punch.objects.filter(company=company, app_version=DEMO_APP_VERSION)
    last_time: datetime | None = punches.aggregate(last_time=Max("server_at"))["last_time"]
    return last_time


def record_planned_punch(planned: PlannedPunch, sites: SitesByProjectId) -> None:
    """Record `planned`, unless the developer has punched on its day or it is out of sequence."""
    punches = list(planned.user.punches.filter(work_date=planned.work_date).order_by("at"))
    if any(punch.app_version != DEMO_APP_VERSION for punch in punches):
        return
    is_checked_in = bool(punches) and punches[-1].type == PunchType.IN
    if is_checked_in != (planned.type == PunchType.OUT):
        return
    project_id = punches[-1].project_id if is_checked_in else list(sites)[planned.assignment_index]
    submission = _build_submission(planned, project_id, sites[project_id])
    with time_machine.travel(planned.server_at, tick=False):
        record_punch(actor=get_actor(planned.user), submission=submission)


def _build_submission(planned: PlannedPunch, project_id: UUID, site: Site) -> PunchSubmission:
    user = planned.user
    random = Random(f"{user.username} {planned.at}")
    return PunchSubmission(
        id=uuid4(),
        user_id=user.id,
        type=planned.type,
        at=planned.at,
        project_id=project_id,
        site_id=site.id,
        lat=site.lat + random.uniform(-1, 1) * MAX_POSITION_OFFSET_DEGREES,
        lng=site.lng + random.uniform(-1, 1) * MAX_POSITION_OFFSET_DEGREES,
        accuracy_m=random.randint(4, 18),
        method=user.role.punch_method,
        photo=_build_photo(planned),
        offline_queued=bool(planned.sync_delay),
        location_mocked=planned.is_location_mocked,
        device_model=Random(get_actor(user).username).choice(DEVICE_MODELS),
        app_version=DEMO_APP_VERSION,
    )


def _build_photo(planned: PlannedPunch) -> Photo | None:
    method = planned.user.role.punch_method
    if method == PunchMethod.FACE:
        return build_face_photo(is_blurred=planned.is_photo_blurred)
    return build_selfie(planned.user.username) if method == PunchMethod.SELFIE else None
