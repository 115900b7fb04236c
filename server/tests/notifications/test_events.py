import pytest
from asgiref.sync import sync_to_async
from django.db import transaction

from crewmark.attendance.services.absences import record_absences
from crewmark.attendance.services.reminders import store_due_reminders
from crewmark.notifications import consumers, events
from crewmark.notifications.publisher import publish_message
from tests.factories import UserFactory
from tests.notifications.support import drain_events, notify_decision
from tests.support import create_punch

TEAM_PUNCH_EVENT = {"type": "refetch", "topics": ["attendance"], "throttled": True}

create_punch_async = sync_to_async(create_punch)


@pytest.fixture
def other_supervisor(company):
    return UserFactory(company=company, role__is_supervisor=True)


async def test_decision_reaches_its_user(subscribe_user, employee):
    socket = await subscribe_user(employee)

    await sync_to_async(notify_decision)(employee)

    event = await socket.receive_event()
    assert event["type"] == "notification"
    assert event["notification"]["messageKey"] == "request_approved"


async def test_rolled_back_decision_publishes_nothing(subscribe_user, employee):
    @transaction.atomic
    def roll_back_decision():
        notify_decision(employee)
        transaction.set_rollback(True)

    socket = await subscribe_user(employee)

    await sync_to_async(roll_back_decision)()

    assert await drain_events(socket, employee) == []


async def test_punch_reaches_every_supervisor_above(subscribe_user, employee, supervisor, manager):
    sockets = [await subscribe_user(supervisor), await subscribe_user(manager)]

    await create_punch_async(employee, "in", "08:00")

    assert [await socket.receive_event() for socket in sockets] == [TEAM_PUNCH_EVENT] * 2


async def test_punch_does_not_reach_another_team(subscribe_user, employee, other_supervisor):
    socket = await subscribe_user(other_supervisor)

    await create_punch_async(employee, "in", "08:00")

    assert await drain_events(socket, other_supervisor) == []


async def test_proxy_punch_reaches_its_member(subscribe_user, employee, supervisor):
    socket = await subscribe_user(employee)

    await create_punch_async(employee, "in", "08:00", actor=supervisor)

    assert (await socket.receive_event())["topics"] == ["attendance"]


async def test_flagged_punch_updates_approvals(subscribe_user, employee, supervisor):
    socket = await subscribe_user(supervisor)

    await create_punch_async(employee, "in", "08:00", location_mocked=True)

    assert (await socket.receive_event())["topics"] == ["attendance", "requests"]


@pytest.mark.parametrize(("interval_seconds", "expected_count"), [(600, 1), (0, 2)])
async def test_team_gets_one_event_per_interval(
    subscribe_user, employee, supervisor, monkeypatch, interval_seconds, expected_count
):
    monkeypatch.setattr(events, "TEAM_EVENT_INTERVAL_SECONDS", interval_seconds)
    socket = await subscribe_user(supervisor)

    await create_punch_async(employee, "in", "08:00")
    await create_punch_async(employee, "in", "08:00")

    assert await drain_events(socket, supervisor) == [TEAM_PUNCH_EVENT] * expected_count


async def test_socket_follows_changed_reporting_chain(
    subscribe_user, employee, supervisor, manager, other_supervisor, monkeypatch
):
    monkeypatch.setattr(consumers, "HEARTBEAT_INTERVAL_SECONDS", 0.05)
    old_socket, new_socket = await subscribe_user(manager), await subscribe_user(other_supervisor)

    supervisor.supervisor = other_supervisor
    await supervisor.asave()
    for socket in (old_socket, new_socket):
        assert (await socket.receive_event())["topics"] == ["attendance", "requests", "profile"]
    await create_punch_async(employee, "in", "08:00")

    assert await drain_events(new_socket, other_supervisor) == [TEAM_PUNCH_EVENT]
    assert await drain_events(old_socket, manager) == []


@pytest.mark.parametrize(
    ("run_job", "expected_topic"),
    [(record_absences, "attendance"), (store_due_reminders, "notifications")],
)
async def test_job_publishes_only_when_it_stores_something(
    subscribe_user, company, employee, set_clock, run_job, expected_topic
):
    socket = await subscribe_user(employee)

    for clock_time in ("08:15", "08:16"):
        set_clock(clock_time)
        await sync_to_async(run_job)(company)

    assert [event["topics"] for event in await drain_events(socket, employee)] == [[expected_topic]]


async def test_events_arrive_in_order_of_publication(subscribe_user, employee):
    socket = await subscribe_user(employee)
    expected_events = [{"type": "numbered", "index": index} for index in range(20)]

    for event in expected_events:
        publish_message(
            events.get_user_group(employee.id), {"type": "forward.event", "event": event}
        )

    assert await drain_events(socket, employee) == expected_events
