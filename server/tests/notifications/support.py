import socket
import uuid

from channels.testing import WebsocketCommunicator

from config.asgi import application
from crewmark.notifications.events import get_user_group
from crewmark.notifications.publisher import publish_message
from crewmark.notifications.services import PunchDetails, RequestDetails, notify_request_decided
from tests.support import MONDAY, build_local_time

SENTINEL_EVENT = {"type": "sentinel"}


def build_request_details(user, **overrides):
    fields = {"kind": "leave", "leave_type": "sick", "start_date": MONDAY, "end_date": MONDAY}
    return RequestDetails(id=uuid.uuid4(), user=user, **{"filed_by": user, **fields, **overrides})


def build_punch_details(user, actor=None):
    at = build_local_time("08:05")
    return PunchDetails(
        id=uuid.uuid4(), user=user, actor=actor or user, type="in", at=at, work_date=MONDAY
    )


def notify_decision(user, decided_by=None, is_approved=True, comment=None, **request_fields):
    notify_request_decided(
        request=build_request_details(user, **request_fields),
        decided_by=decided_by or user.supervisor,
        is_approved=is_approved,
        comment=comment,
    )


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


class EventSocket(WebsocketCommunicator):
    RECEIVE_TIMEOUT_SECONDS = 10

    def __init__(self, path):
        super().__init__(application, path)

    async def receive_event(self):
        """Return the next event other than a heartbeat."""
        event = await self.receive_json_from(self.RECEIVE_TIMEOUT_SECONDS)
        return await self.receive_event() if event["type"] == "heartbeat" else event

    async def receive_close_code(self):
        output = await self.receive_output(self.RECEIVE_TIMEOUT_SECONDS)
        return output["code"] if "code" in output else await self.receive_close_code()


async def drain_events(socket, user):
    """Return every event published to `socket` so far. A sentinel arrives after all of them."""
    message = {"type": "forward.event", "event": SENTINEL_EVENT}
    publish_message(get_user_group(user.id), message)
    received_events = []
    while (event := await socket.receive_event()) != SENTINEL_EVENT:
        received_events.append(event)
    return received_events
