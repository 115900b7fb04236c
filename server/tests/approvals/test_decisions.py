import pytest

from crewmark.audit.models import AuditEntry
from crewmark.notifications.models import Notification
from tests.approvals.support import (
    approve_request,
    cancel_request,
    file_leave,
    get_request,
    list_result_ids,
    reject_request,
)
from tests.factories import UserFactory
from tests.support import get_error, update_record


def get_allowed_actions(viewer, request):
    fields = get_request(viewer, request)
    return {action for action in ("Approve", "Reject", "Cancel") if fields[f"can{action}"]}


def test_approval_is_recorded_and_notifies_the_employee(employee, supervisor):
    leave = approve_request(supervisor, file_leave(employee)).json()

    assert (leave["status"], leave["decidedBy"]) == ("approved", str(supervisor.id))
    assert leave["decidedAt"] == "2027-03-01T02:30:00Z"
    notification = Notification.objects.get(user=employee)
    assert (notification.kind, notification.ref_id) == ("approval", leave["id"])


def test_rejection_is_audited_with_its_comment(employee, supervisor):
    leave = reject_request(supervisor, file_leave(employee), comment="Slab pour").json()

    entry = AuditEntry.objects.get(entity_id=leave["id"])
    assert (entry.action, entry.actor, entry.subject) == ("request_decided", supervisor, employee)
    assert (entry.details["status"], entry.details["comment"]) == ("rejected", "Slab pour")
    assert leave["comment"] == "Slab pour"


@pytest.mark.parametrize("comment", [None, "", "   "])
def test_rejection_needs_a_comment(employee, supervisor, comment):
    response = reject_request(supervisor, file_leave(employee), comment=comment)

    assert response.json()["fields"] == {"comment": ["required"]}


def test_decision_notifies_whoever_filed_the_request(employee, supervisor, manager):
    reject_request(manager, file_leave(employee, actor=supervisor))

    notifications = Notification.objects.filter(kind="rejection")
    assert {notification.user for notification in notifications} == {employee, supervisor}


def test_anyone_higher_in_the_chain_may_decide(employee, manager):
    assert approve_request(manager, file_leave(employee)).status_code == 200


@pytest.mark.parametrize("decide", [approve_request, reject_request])
def test_nobody_decides_their_own_request(manager, decide):
    assert get_error(decide(manager, file_leave(manager))) == (403, "permission_denied")


@pytest.mark.parametrize("close", [approve_request, reject_request, cancel_request])
def test_request_outside_the_team_is_not_found(employee, company, close):
    other_supervisor = UserFactory(company=company, role__is_supervisor=True)

    assert get_error(close(other_supervisor, file_leave(employee))) == (404, "not_found")


def test_filer_may_reject_but_not_approve(employee, supervisor):
    leave = file_leave(employee, actor=supervisor)

    assert get_allowed_actions(supervisor, leave) == {"Reject", "Cancel"}
    assert get_error(approve_request(supervisor, leave)) == (403, "permission_denied")
    assert reject_request(supervisor, leave).status_code == 200


def test_filer_with_nobody_above_may_approve(employee, manager):
    assert approve_request(manager, file_leave(employee, actor=manager)).status_code == 200


def test_allowed_actions_depend_on_the_viewer(employee, supervisor):
    leave = file_leave(employee)

    assert get_allowed_actions(employee, leave) == {"Cancel"}
    assert get_allowed_actions(supervisor, leave) == {"Approve", "Reject"}


def test_decided_request_is_final(employee, supervisor, manager):
    leave = file_leave(employee)
    approve_request(supervisor, leave)

    assert get_error(reject_request(manager, leave)) == (409, "already_decided")
    assert get_error(cancel_request(employee, leave)) == (409, "already_decided")
    assert get_allowed_actions(manager, leave) == get_allowed_actions(employee, leave) == set()


def test_cancelled_request_cannot_be_decided(employee, supervisor):
    leave = cancel_request(employee, file_leave(employee)).json()

    assert leave["status"] == "cancelled"
    assert get_error(approve_request(supervisor, leave)) == (409, "already_decided")


def test_supervisor_cannot_cancel_what_they_did_not_file(employee, supervisor):
    assert get_error(cancel_request(supervisor, file_leave(employee))) == (403, "permission_denied")


def test_cancellation_by_the_filer_is_audited(employee, supervisor):
    cancel_request(supervisor, file_leave(employee, actor=supervisor))

    assert AuditEntry.objects.get(action="request_decided").details["status"] == "cancelled"


def test_request_follows_its_owner_to_a_new_supervisor(employee, supervisor, company):
    leave = file_leave(employee)
    new_supervisor = UserFactory(company=company, role__is_supervisor=True)

    update_record(employee, supervisor=new_supervisor)

    assert list_result_ids(supervisor, "/approvals") == []
    assert list_result_ids(new_supervisor, "/approvals") == [leave["id"]]
    assert get_error(approve_request(supervisor, leave)) == (404, "not_found")
    assert approve_request(new_supervisor, leave).status_code == 200
