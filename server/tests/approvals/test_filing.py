import uuid

from crewmark.attendance.models import LeaveRequest
from crewmark.audit.models import AuditEntry
from crewmark.notifications.models import Notification
from tests.approvals.support import file_leave, file_overtime, get_json, post_leave, post_overtime
from tests.factories import UserFactory
from tests.support import FRIDAY, get_error, update_record


def test_repeated_id_returns_the_stored_request(employee):
    leave = file_leave(employee, id=uuid.uuid4())

    response = post_leave(employee, id=leave["id"], end=FRIDAY)

    assert (response.status_code, response.json()) == (200, leave)
    assert LeaveRequest.objects.count() == Notification.objects.count() == 1


def test_retried_claim_is_not_a_duplicate_of_itself(employee):
    claim = file_overtime(employee, id=uuid.uuid4())

    assert post_overtime(employee, id=claim["id"]).status_code == 200


def test_id_of_another_users_request_conflicts(employee, supervisor):
    response = post_leave(employee, id=file_leave(supervisor)["id"])

    assert get_error(response) == (409, "id_conflict")


def test_id_of_another_kind_of_request_conflicts(employee):
    response = post_overtime(employee, id=file_leave(employee)["id"])

    assert get_error(response) == (409, "id_conflict")


def test_new_request_notifies_the_nearest_supervisor(employee, supervisor):
    leave = file_leave(employee)

    notification = Notification.objects.get()
    assert (notification.user, notification.kind) == (supervisor, "request")
    assert notification.ref_id == leave["id"]
    assert leave["approver"]["id"] == str(supervisor.id)


def test_request_skips_a_disabled_supervisor(employee, supervisor, manager):
    update_record(supervisor, status="disabled")

    assert file_leave(employee)["approver"]["id"] == str(manager.id)


def test_request_filed_by_a_supervisor_goes_above_them(employee, supervisor, manager):
    announced = get_json(supervisor, "/requests/approver", user_id=employee.id)

    leave = file_leave(employee, actor=supervisor)

    assert Notification.objects.get().user == manager
    assert announced["approver"]["id"] == leave["approver"]["id"] == str(manager.id)


def test_request_without_a_supervisor_stays_pending_and_says_so(manager):
    leave = file_leave(manager)

    assert (leave["status"], leave["approver"]) == ("pending", None)
    assert not Notification.objects.exists()


def test_filing_for_an_indirect_report_is_audited(employee, manager):
    leave = file_leave(employee, actor=manager)

    entry = AuditEntry.objects.get(entity_id=leave["id"])
    assert (entry.action, entry.actor, entry.subject) == ("request_filed", manager, employee)
    assert (entry.details["request_kind"], entry.details["start_date"]) == ("leave", "2027-03-02")


def test_filing_for_oneself_is_not_audited(employee):
    file_leave(employee)

    assert not AuditEntry.objects.exists()


def test_filing_for_someone_outside_the_team_is_not_found(supervisor, company):
    response = post_leave(UserFactory(company=company), actor=supervisor)

    assert get_error(response) == (404, "not_found")
