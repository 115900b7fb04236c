from crewmark.audit.models import AuditEntry
from crewmark.notifications.models import Notification
from tests.approvals.support import create_proxy_punch, get_json, post_json
from tests.factories import UserFactory
from tests.support import build_local_time, create_punch, get_day, get_error, post_punch


def accept_punch(actor, punch_id):
    return post_json(actor, f"/punches/{punch_id}/review", decision="approved")


def reject_punch(actor, punch_id, comment="Wrong person"):
    return post_json(actor, f"/punches/{punch_id}/review", decision="rejected", comment=comment)


def get_authority(viewer, punch_id):
    review = get_json(viewer, f"/punches/{punch_id}/review")
    return review["canApprove"], review["canReject"]


def sync_late_punch(user, clock_time="08:00", **overrides):
    at = build_local_time(clock_time)
    return post_punch(user, at=at, offline_queued=True, **overrides).json()


def test_accepting_a_flagged_punch_ends_the_days_review(employee, supervisor):
    punch = create_punch(employee, "in", "08:00", location_mocked=True)

    reviewed = accept_punch(supervisor, punch.id).json()

    assert (reviewed["outcome"], reviewed["flags"]) == ("accepted", ["mock_location"])
    assert get_day(employee)["flaggedPunchCount"] == 0
    assert get_json(supervisor, "/approvals/punches")["results"] == []


def test_rejecting_an_accepted_punch_recomputes_the_day(employee, supervisor):
    punch = create_punch(employee, "in", "08:00")
    create_punch(employee, "out", "17:00")

    reviewed = reject_punch(supervisor, punch.id).json()

    assert (reviewed["outcome"], reviewed["reviewComment"]) == ("rejected", "Wrong person")
    assert get_day(employee)["workedMinutes"] == 0


def test_rejection_is_audited_and_notifies_the_employee(employee, supervisor):
    punch = create_punch(employee, "in", "08:00")

    reject_punch(supervisor, punch.id)

    entry = AuditEntry.objects.get(entity_id=punch.id)
    assert (entry.action, entry.actor, entry.subject) == ("punch_reviewed", supervisor, employee)
    assert entry.details["outcome"] == "rejected"
    assert Notification.objects.get(user=employee).ref_id == str(punch.id)


def test_rejection_needs_a_comment(employee, supervisor):
    response = reject_punch(supervisor, create_punch(employee, "in", "08:00").id, comment="")

    assert response.json()["fields"] == {"comment": ["required"]}


def test_punch_is_reviewed_once(employee, supervisor, manager):
    punch = create_punch(employee, "in", "08:00")
    accept_punch(supervisor, punch.id)

    assert get_error(reject_punch(manager, punch.id)) == (409, "already_decided")
    assert get_authority(manager, punch.id) == (False, False)


def test_refused_punch_cannot_be_accepted(employee, supervisor):
    punch = create_punch(employee, "in", "08:00", distance_m=500)

    assert get_error(accept_punch(supervisor, punch.id)) == (409, "already_decided")


def test_nobody_reviews_their_own_punch(manager):
    punch = create_punch(manager, "in", "08:00", location_mocked=True)

    assert get_error(accept_punch(manager, punch.id)) == (403, "permission_denied")
    assert get_authority(manager, punch.id) == (False, False)


def test_punch_outside_the_team_is_not_found(supervisor, manager):
    punch = create_punch(manager, "in", "08:00")

    assert get_error(reject_punch(supervisor, punch.id)) == (404, "not_found")


def test_proxy_actor_may_reject_but_not_accept(employee, supervisor, manager):
    punch = create_proxy_punch(employee, supervisor, location_mocked=True)

    assert get_authority(supervisor, punch["id"]) == (False, True)
    assert get_authority(manager, punch["id"]) == (True, True)
    assert get_error(accept_punch(supervisor, punch["id"])) == (403, "permission_denied")
    assert reject_punch(supervisor, punch["id"]).status_code == 200


def test_proxy_actor_with_nobody_above_may_accept(supervisor, manager):
    punch = create_proxy_punch(supervisor, manager, location_mocked=True)

    assert accept_punch(manager, punch["id"]).status_code == 200


def test_proxy_actor_may_accept_a_punch_that_only_synced_late(employee, supervisor, set_clock):
    set_clock("12:00")
    punch = create_proxy_punch(employee, supervisor, at=build_local_time("08:00"))

    assert punch["flags"] == ["delayed_sync"]
    assert accept_punch(supervisor, punch["id"]).status_code == 200


def test_late_synced_punches_are_accepted_together(employee, supervisor, manager, set_clock):
    set_clock("18:00")
    sync_late_punch(employee)
    sync_late_punch(employee, "17:00", type="out")
    sync_late_punch(supervisor)

    response = post_json(manager, "/approvals/punches/accept-delayed")

    assert response.json() == {"acceptedCount": 3}
    assert get_day(employee)["flaggedPunchCount"] == get_day(supervisor)["flaggedPunchCount"] == 0
    assert AuditEntry.objects.filter(action="punch_reviewed").count() == 3


def test_accepting_together_skips_other_flags_and_other_teams(
    employee, supervisor, company, project, set_clock
):
    set_clock("18:00")
    sync_late_punch(employee, location_mocked=True)
    sync_late_punch(supervisor)
    sync_late_punch(UserFactory(company=company, project=project))

    response = post_json(supervisor, "/approvals/punches/accept-delayed")

    assert response.json() == {"acceptedCount": 0}
