from datetime import timedelta

import pytest
from asgiref.sync import sync_to_async

from crewmark.accounts.models import User
from crewmark.accounts.tokens import issue_tokens
from crewmark.notifications import consumers
from crewmark.notifications.consumers import CloseCode
from crewmark.profiles.services import disable_user, reset_password
from tests.notifications.support import EventSocket


@pytest.fixture
async def anonymous_socket():
    """Unlike `open_socket`, needs no database, whose flush takes longer than the test."""
    socket = EventSocket("/ws/events")
    await socket.connect(EventSocket.RECEIVE_TIMEOUT_SECONDS)
    yield socket
    await socket.disconnect()


@pytest.mark.parametrize("path", ["/ws/events", "/api/v1/ws/events"])
async def test_token_with_extra_keys_is_accepted(open_socket, employee, path):
    socket = await open_socket(path)

    await socket.send_json_to({"type": "auth", "token": issue_tokens(employee).token})

    assert await socket.receive_event() == {"type": "ready"}


@pytest.mark.parametrize("message", ["not json", "[]", "{}", '{"token": 1}', '{"token": "abc"}'])
async def test_invalid_first_message_closes_socket(anonymous_socket, message):
    await anonymous_socket.send_to(message)

    assert await anonymous_socket.receive_close_code() == CloseCode.INVALID_TOKEN


async def test_refresh_token_is_refused(open_socket, employee):
    socket = await open_socket()

    await socket.send_json_to({"token": issue_tokens(employee).refresh_token})

    assert await socket.receive_close_code() == CloseCode.INVALID_TOKEN


async def test_socket_without_token_closes_after_timeout(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "TOKEN_TIMEOUT_SECONDS", 0.01)

    socket = await open_socket()

    assert await socket.receive_close_code() == CloseCode.TOKEN_TIMEOUT


async def test_token_expiry_closes_socket(open_socket, employee, time_machine):
    token = issue_tokens(employee).token
    time_machine.shift(timedelta(minutes=15, milliseconds=-100))
    socket = await open_socket()
    await socket.send_json_to({"token": token})
    assert await socket.receive_event() == {"type": "ready"}

    time_machine.shift(timedelta(seconds=1))

    assert await socket.receive_close_code() == CloseCode.INVALID_TOKEN


async def test_disabling_user_closes_socket(subscribe_user, employee, manager):
    socket = await subscribe_user(employee)

    await sync_to_async(disable_user)(user=employee, actor=manager)

    assert await socket.receive_close_code() == CloseCode.INVALID_TOKEN


async def test_password_change_closes_socket(subscribe_user, employee):
    socket = await subscribe_user(employee)

    await sync_to_async(reset_password)(user=employee, password=str(employee.id))

    assert await socket.receive_close_code() == CloseCode.INVALID_TOKEN


async def test_heartbeat_closes_socket_whose_revocation_message_was_lost(
    subscribe_user, employee, monkeypatch
):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.05)
    socket = await subscribe_user(employee)

    await User.objects.filter(id=employee.id).aupdate(token_version=1)

    assert await socket.receive_close_code() == CloseCode.INVALID_TOKEN
