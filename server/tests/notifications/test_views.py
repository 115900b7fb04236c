import pytest
from rest_framework.test import APIClient

from crewmark.notifications.models import Notification
from tests.notifications.support import notify_decision
from tests.support import create_client


@pytest.fixture
def notifications(employee, supervisor, set_clock):
    notify_decision(supervisor)
    notify_decision(employee)
    set_clock("08:05")
    notify_decision(employee, is_approved=False)


def get_unread_count(user):
    return create_client(user).get("/api/v1/notifications/unread-count").json()["unreadCount"]


def post_read(user, body):
    return create_client(user).post("/api/v1/notifications/read", body)


def test_list_has_own_notifications_newest_first(employee, notifications):
    results = create_client(employee).get("/api/v1/notifications").json()["results"]

    assert [result["title"] for result in results] == ["Sick leave rejected", "Sick leave approved"]


def test_notification_carries_message_key_and_params(employee, supervisor, notifications):
    result = create_client(employee).get("/api/v1/notifications").json()["results"][0]

    assert result["messageKey"] == "request_rejected"
    assert result["messageParams"] == {
        "requestKind": "leave",
        "leaveType": "sick",
        "halfDay": False,
        "startDate": "2027-03-01",
        "endDate": "2027-03-01",
        "deciderName": supervisor.display_name,
    }


def test_list_requires_token(db):
    assert APIClient().get("/api/v1/notifications").status_code == 401


@pytest.mark.parametrize("body", [{}, {"ids": None}])
def test_read_without_ids_marks_all_own_notifications(employee, supervisor, notifications, body):
    assert post_read(employee, body).status_code == 204

    assert (get_unread_count(employee), get_unread_count(supervisor)) == (0, 1)


def test_read_marks_only_given_ids(employee, notifications):
    post_read(employee, {"ids": [Notification.objects.get(kind="rejection").id]})

    assert Notification.objects.get(read=True).kind == "rejection"


def test_read_with_empty_ids_marks_nothing(employee, notifications):
    post_read(employee, {"ids": []})

    assert get_unread_count(employee) == 2


def test_read_ignores_id_of_another_user(employee, supervisor, notifications):
    post_read(employee, {"ids": [Notification.objects.get(user=supervisor).id]})

    assert get_unread_count(supervisor) == 1


def test_read_refuses_malformed_id(employee):
    response = post_read(employee, {"ids": ["not-a-uuid"]})

    assert (response.status_code, response.json()["code"]) == (400, "validation_error")
