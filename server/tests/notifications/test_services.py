from crewmark.notifications.models import Notification
from crewmark.notifications.services import notify_punch_rejected, notify_request_filed
from tests.notifications.support import build_punch_details, build_request_details, notify_decision


def test_new_request_notifies_approver_with_member_name(employee, supervisor):
    request = build_request_details(employee)

    notify_request_filed(request=request, approver=supervisor)

    notification = Notification.objects.get(user=supervisor)
    assert (notification.kind, notification.ref_id) == ("request", str(request.id))
    assert notification.message_params["member_name"] == employee.display_name


def test_decision_notifies_user_and_filer(employee, supervisor, manager):
    notify_decision(employee, filed_by=supervisor, decided_by=manager)

    member_names = {
        notification.user: notification.message_params.get("member_name")
        for notification in Notification.objects.all()
    }
    assert member_names == {employee: None, supervisor: employee.display_name}


def test_decision_does_not_notify_filer_who_decided(employee, supervisor):
    notify_decision(employee, filed_by=supervisor, decided_by=supervisor, is_approved=False)

    assert Notification.objects.get(kind="rejection").user == employee


def test_overtime_decision_carries_minutes(employee):
    notify_decision(employee, kind="overtime", leave_type=None, overtime_minutes=90)

    notification = Notification.objects.get()
    assert notification.title == "Overtime approved"
    assert notification.message_params["overtime_minutes"] == 90


def test_rejected_proxy_punch_notifies_user_and_actor(employee, supervisor, manager):
    punch = build_punch_details(employee, actor=supervisor)

    notify_punch_rejected(punch=punch, reviewed_by=manager, comment="Wrong person")

    notifications = Notification.objects.filter(title="Punch in rejected")
    assert {notification.user for notification in notifications} == {employee, supervisor}
