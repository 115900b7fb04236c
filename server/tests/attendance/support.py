"""Helpers of the attendance tests. Requests are stored as approved, without the approval flow."""

from decimal import Decimal

from django.utils import timezone

from crewmark.attendance.models import AttendanceRequest, LeaveRequest
from crewmark.attendance.rules.facts import CorrectionFact, WorkLocation
from crewmark.attendance.services.days import recompute_days
from tests.support import MONDAY, build_local_time, build_upload, post_punch, read_portrait


def post_selfie(user, content=None, **overrides):
    photo = build_upload(read_portrait("no-face") if content is None else content)
    return post_punch(user, method="selfie", photo=photo, **overrides)


def create_approved_leave(user, start=MONDAY, end=MONDAY, half_day=False):
    LeaveRequest.objects.create(
        **_build_approved_fields(user), type="annual", start=start, end=end, half_day=half_day
    )
    recompute_days(user=user, start_date=start, end_date=end)


def create_approved_overtime(user, hours, work_date=MONDAY):
    AttendanceRequest.objects.create(
        **_build_approved_fields(user), kind="overtime", date=work_date, hours=Decimal(hours)
    )
    recompute_days(user=user, start_date=work_date, end_date=work_date)


def create_approved_correction(user, correction):
    AttendanceRequest.objects.create(
        **_build_approved_fields(user),
        kind="correction",
        date=correction.work_date,
        starts_at=correction.in_at,
        ends_at=correction.out_at,
        project_id=correction.location.project_id,
    )
    recompute_days(user=user, start_date=correction.work_date, end_date=correction.work_date)


def correct_monday(user, in_time, out_time):
    project = user.assignments.get().project
    location = WorkLocation(project.id, project.name)
    in_at, out_at = build_local_time(in_time), build_local_time(out_time)
    create_approved_correction(user, CorrectionFact(MONDAY, in_at, out_at, location))


def _build_approved_fields(user):
    return {
        "company": user.company,
        "user": user,
        "filed_by": user,
        "status": "approved",
        "decided_at": timezone.now(),
    }
