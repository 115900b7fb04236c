from datetime import time
from time import monotonic
from types import SimpleNamespace

import pytest
from aiosmtpd.controller import Controller
from asgiref.sync import sync_to_async
from django.db import connections, transaction

from crewmark.companies.models import SmtpSettings
from tests.factories import CompanyFactory, ProjectFactory, SiteFactory, UserFactory, build_windows
from tests.notifications.mailbox import Mailbox
from tests.notifications.support import EventSocket, find_free_port
from tests.support import MONDAY, build_local_time


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture
def set_clock(time_machine):
    """Freeze the clock at 08:00 on MONDAY, and return a function that moves it."""

    def move_clock(clock_time, local_date=MONDAY):
        time_machine.move_to(build_local_time(clock_time, local_date), tick=False)

    move_clock("08:00")
    return move_clock


@pytest.fixture(scope="module")
def module_db(django_db_setup, django_db_blocker):
    """For slow records that a module's tests share. Each `db` test rolls back to a savepoint."""
    with django_db_blocker.unblock(), transaction.atomic():
        yield
        transaction.set_rollback(True)


@pytest.fixture
def company(db, set_clock):
    return CompanyFactory()


@pytest.fixture
def site(company):
    return SiteFactory(company=company)


@pytest.fixture
def project(company, site):
    return ProjectFactory(company=company, sites=[site])


@pytest.fixture
def manager(company, project):
    return UserFactory(company=company, project=project, role__is_supervisor=True)


@pytest.fixture
def supervisor(company, project, manager):
    return UserFactory(
        company=company, project=project, role__is_supervisor=True, supervisor=manager
    )


@pytest.fixture
def employee(company, project, supervisor):
    return UserFactory(company=company, project=project, supervisor=supervisor)


@pytest.fixture
def night_worker(company, project, supervisor):
    return UserFactory(
        company=company,
        project=project,
        supervisor=supervisor,
        role__policy__windows=build_windows("22:00", "06:00"),
        role__policy__late_after=time(22, 10),
    )


@pytest.fixture
async def open_socket(transactional_db, monkeypatch):
    # The channel layer orders messages by `time.time()`, so a frozen clock would shuffle them.
    monkeypatch.setattr("channels_redis.core.time", SimpleNamespace(time=monotonic))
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
def smtp_settings(company):
    return SmtpSettings.objects.create(
        company=company,
        host="127.0.0.1",
        port=find_free_port(),
        security="none",
        from_address="office@example.com",
    )


@pytest.fixture
def mailbox(smtp_settings):
    handler = Mailbox()
    controller = Controller(
        handler,
        hostname=smtp_settings.host,
        port=smtp_settings.port,
        authenticator=handler.authenticate_client,
        auth_require_tls=False,
    )
    controller.start()
    yield handler
    controller.stop()
