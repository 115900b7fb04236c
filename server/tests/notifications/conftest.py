import socket

import pytest
from asgiref.sync import sync_to_async
from django.db import connections

from crewmark.accounts.tokens import issue_tokens
from tests.notifications.support import EventSocket


@pytest.fixture
def unresponsive_port():
    """A port that accepts connections and never answers, as a frozen server does."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener.getsockname()[1]


@pytest.fixture
async def open_socket(transactional_db):
    sockets = []

    async def open_event_socket(path="/ws/events"):
        sockets.append(EventSocket(path))
        await sockets[-1].connect(EventSocket.RECEIVE_TIMEOUT_SECONDS)
        return sockets[-1]

    yield open_event_socket
    for event_socket in sockets:
        await event_socket.disconnect()
    await sync_to_async(connections.close_all)()


@pytest.fixture
def subscribe_user(open_socket):
    async def open_authenticated_socket(user):
        event_socket = await open_socket()
        await event_socket.send_json_to({"token": issue_tokens(user).token})
        assert await event_socket.receive_event() == {"type": "ready"}
        return event_socket

    return open_authenticated_socket
