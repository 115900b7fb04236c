import pytest
from asgiref.sync import sync_to_async

from crewmark.accounts.tokens import issue_tokens
from tests.api.permission_table import EXPECTED_RESULTS, WEBSOCKET_ROUTE
from tests.api.scenario import create_callers
from tests.approvals.support import file_leave
from tests.notifications.support import drain_events


@pytest.fixture
def callers(transactional_db, set_clock):
    return create_callers()


async def test_websocket_gives_each_caller_the_expected_access(open_socket, callers):
    member = callers["self"]
    results, open_sockets = {}, {}
    for relation, caller in {"signed_out": None, **callers}.items():
        socket = await open_socket()
        await socket.send_json_to({"token": issue_tokens(caller).token if caller else ""})
        output = await socket.receive_output(socket.RECEIVE_TIMEOUT_SECONDS)
        if "code" in output:
            results[relation] = str(output["code"])
        else:
            open_sockets[relation] = socket

    await sync_to_async(file_leave)(member, actor=member.supervisor)

    for relation, socket in open_sockets.items():
        results[relation] = "ready+" if await drain_events(socket, callers[relation]) else "ready"
    assert results == EXPECTED_RESULTS[WEBSOCKET_ROUTE]
