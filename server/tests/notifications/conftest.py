import socket

import pytest

from crewmark.accounts.tokens import issue_tokens


@pytest.fixture
def unresponsive_port():
    """A port that accepts connections and never answers, as a frozen server does."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        yield listener.getsockname()[1]


@pytest.fixture
def subscribe_user(open_socket):
    async def open_authenticated_socket(user):
        event_socket = await open_socket()
        await event_socket.send_json_to({"token": issue_tokens(user).token})
        assert await event_socket.receive_event() == {"type": "ready"}
        return event_socket

    return open_authenticated_socket
