from types import SimpleNamespace
from unittest.mock import patch

import pytest
import time_machine
from django.test import override_settings

from tests.api.operations import OPERATIONS
from tests.api.scenario import (
    PUNCHED_AT,
    SYNCED_AT,
    create_callers,
    create_scenario,
)
from tests.faces.support import build_embedding


@pytest.fixture(params=OPERATIONS, ids=lambda operation: operation.id)
def operation(request):
    return request.param


@pytest.fixture(scope="module", autouse=True)
def media_root(tmp_path_factory):
    with override_settings(MEDIA_ROOT=tmp_path_factory.mktemp("media")):
        yield


@pytest.fixture(scope="module")
def callers(module_db):
    with time_machine.travel(PUNCHED_AT, tick=False):
        return create_callers()


@pytest.fixture
def member(callers):
    return callers["self"]


@pytest.fixture
def supervisor(callers):
    return callers["supervisor"]


@pytest.fixture(scope="module")
def module_scenario(callers):
    # Running the face models would take most of each test's time.
    matcher = SimpleNamespace(compute_embedding=lambda image: build_embedding(0))
    with (
        patch("crewmark.faces.captures.get_face_matcher", return_value=matcher),
        time_machine.travel(SYNCED_AT, tick=False),
    ):
        yield create_scenario(callers["self"])


@pytest.fixture
def scenario(module_scenario, db):
    return module_scenario
