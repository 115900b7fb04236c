import uuid
from unittest.mock import patch

import pytest
from django.db import DatabaseError

from crewmark.attendance.models import Punch
from crewmark.audit.models import AuditEntry
from crewmark.profiles.services import disable_user
from tests.attendance.support import post_selfie
from tests.factories import UserFactory
from tests.support import (
    build_local_time,
    create_punch,
    get_day,
    get_error,
    post_punch,
    update_record,
)


def test_proxy_punch_names_its_actor_and_counts_for_the_member(employee, supervisor):
    punch = post_selfie(employee, actor=supervisor).json()

    assert (punch["outcome"], punch["proxy"]) == ("accepted", True)
    assert punch["actorId"] == str(supervisor.id)
    assert get_day(employee)["punchState"] == "checked_in"
    assert get_day(supervisor)["punchState"] == "not_started"


@pytest.mark.parametrize(("distance_m", "outcome"), [(30, "accepted"), (500, "rejected")])
def test_proxy_punch_is_audited_whatever_its_outcome(employee, supervisor, distance_m, outcome):
    post_selfie(employee, actor=supervisor, distance_m=distance_m)

    entry = AuditEntry.objects.get(action="proxy_punch", entity_id=employee.punches.get().id)
    assert (entry.actor, entry.subject, entry.details["outcome"]) == (supervisor, employee, outcome)


def test_proxy_punch_is_not_stored_without_its_audit_entry(employee, supervisor):
    with patch.object(AuditEntry, "save", side_effect=DatabaseError), pytest.raises(DatabaseError):
        post_selfie(employee, actor=supervisor)

    assert not Punch.objects.exists()


def test_manager_cannot_punch_for_indirect_report(employee, manager):
    assert get_error(post_selfie(employee, actor=manager)) == (403, "permission_denied")


@pytest.mark.parametrize("is_supervisor", [False, True])
def test_user_outside_callers_team_is_not_found(employee, is_supervisor):
    actor = UserFactory(company=employee.company, role__is_supervisor=is_supervisor)

    assert get_error(post_selfie(employee, actor=actor)) == (404, "not_found")


def test_proxy_punch_uses_assignments_and_policy_of_member(night_worker, supervisor, set_clock):
    update_record(night_worker, supervisor=supervisor)
    supervisor.assignments.all().delete()
    set_clock("22:00")

    assert post_selfie(night_worker, actor=supervisor).json()["outcome"] == "accepted"


def test_proxy_punch_for_gps_role_needs_a_photo(employee, supervisor):
    assert get_error(post_punch(employee, actor=supervisor)) == (422, "method_not_allowed")


def test_proxy_selfie_for_unenrolled_face_role_is_flagged(employee, supervisor):
    update_record(employee.role, punch_method="face")

    assert post_selfie(employee, actor=supervisor).json()["flags"] == ["selfie_fallback"]


def test_late_proxy_punch_is_delayed_sync_even_if_not_queued(employee, supervisor):
    punch = post_selfie(employee, actor=supervisor, at=build_local_time("07:49")).json()

    assert punch["flags"] == ["delayed_sync"]


@pytest.mark.parametrize(("clock_time", "expected_status"), [("07:55", 201), ("08:05", 403)])
def test_proxy_punch_counts_only_if_made_before_member_was_disabled(
    employee, supervisor, clock_time, expected_status
):
    disable_user(user=employee, actor=supervisor)

    response = post_selfie(employee, actor=supervisor, at=build_local_time(clock_time))

    assert response.status_code == expected_status


def test_members_earlier_offline_in_replaces_proxy_in(employee, supervisor, set_clock):
    set_clock("08:30")
    post_selfie(employee, actor=supervisor)
    create_punch(employee, "out", "17:00")

    post_punch(employee, at=build_local_time("08:00"), offline_queued=True)

    day = get_day(employee)
    assert (day["workedMinutes"], day["status"], len(day["pairs"])) == (540, "checked_out", 1)


def test_crew_of_20_sent_twice_stores_20_punches_and_20_audit_entries(supervisor, project):
    crew = UserFactory.create_batch(
        20, company=project.company, project=project, role=supervisor.role, supervisor=supervisor
    )
    queue = [(member, uuid.uuid4()) for member in crew]

    for member, punch_id in queue * 2:
        post_selfie(member, actor=supervisor, id=punch_id, offline_queued=True)

    assert (Punch.objects.count(), AuditEntry.objects.count()) == (20, 20)
