from threading import Event

import pytest
from channels_redis.core import RedisChannelLayer

from config.settings.connections import build_channel_layers
from crewmark.notifications import publisher
from tests.notifications.support import find_free_port
from tests.support import MONDAY, create_client, post_punch

pytestmark = pytest.mark.django_db(transaction=True)


def flush_publisher():
    publisher._executor.submit(lambda: None).result(timeout=30)


@pytest.fixture(autouse=True, params=["stopped", "frozen"])
def unavailable_redis(request, settings, monkeypatch, unresponsive_port):
    port = unresponsive_port if request.param == "frozen" else find_free_port()
    settings.CHANNEL_LAYERS = build_channel_layers(f"redis://127.0.0.1:{port}/0")
    monkeypatch.setattr(publisher, "SEND_TIMEOUT_SECONDS", 0.05)


def test_punch_is_accepted(employee, caplog):
    response = post_punch(employee)

    flush_publisher()
    assert response.status_code == 201
    assert "was dropped" in caplog.text


def test_decision_is_stored_and_listed(employee, supervisor, caplog):
    client = create_client(employee)
    leave = {"type": "sick", "start": MONDAY, "end": MONDAY, "halfDay": False, "reason": "Fever"}
    request_id = client.post("/api/v1/leave-requests", leave).json()["id"]

    response = create_client(supervisor).post(
        f"/api/v1/requests/{request_id}/decision", {"decision": "approved"}
    )

    flush_publisher()
    assert response.status_code == 200
    assert "was dropped" in caplog.text
    assert client.get("/api/v1/notifications").json()["results"][0]["refId"] == request_id


def test_punch_is_answered_before_its_event_is_sent(employee, monkeypatch):
    response_received = Event()
    wait_results = []

    async def send_after_response(*args):
        wait_results.append(response_received.wait(timeout=10))

    monkeypatch.setattr(RedisChannelLayer, "group_send", send_after_response)

    post_punch(employee)
    response_received.set()

    flush_publisher()
    assert wait_results == [True]
