"""Schemathesis: no generated request draws a 5xx, or a response outside openapi.yaml.

For a deeper run, set FUZZ_EXAMPLE_COUNT (per operation) and FUZZ_SEED.
"""

import os

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode, checks

from crewmark.accounts.tokens import issue_tokens
from tests.api.operations import OPENAPI_DOCUMENT
from tests.api.scenario import roll_back_changes

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "20"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
# A supervisor would be refused here, or would have no records of their own.
MEMBER_OPERATION_IDS = ["cancelRequest", "getToday", "listOwnDays"]


@pytest.fixture(scope="module")
def schema():
    schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
    schema.app = get_wsgi_application()
    schema.config.generation.update(with_security_parameters=False)
    return schema


@pytest.fixture(autouse=True)
def keep_connection_open(scenario):
    """Let requests share the test's transaction. Building `scenario` would undo this."""
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    yield
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


@pytest.fixture
def caller(operation, member, supervisor):
    return member if operation.id in MEMBER_OPERATION_IDS else supervisor


def insert_parameters(case, operation, parameters):
    for name, value in parameters.items():
        if operation.is_path_parameter(name):
            case.path_parameters[name] = value
        elif operation.method == "get":
            case.query[name] = value
        elif isinstance(case.body, dict):
            case.body[name] = value


def send_case(case, caller):
    headers = {"Authorization": f"Bearer {issue_tokens(caller).token}"}
    with roll_back_changes():
        return case.call_and_validate(headers=headers, checks=CHECKS)


def test_responses_conform_to_schema(schema, operation, scenario, caller):
    definition = schema[operation.path][operation.method]
    valid_parameters = scenario.build_parameters(operation, caller)
    statuses = set()

    @seed(SEED)
    @settings(max_examples=EXAMPLE_COUNT, deadline=None, suppress_health_check=list(HealthCheck))
    @given(st.one_of([definition.as_strategy(mode) for mode in GenerationMode]), st.data())
    def check_case(case, data):
        # Random ids and dates would stop at a 404 or 400, so most parameters get a valid value.
        kept_parameters = {
            name: value
            for name, value in valid_parameters.items()
            if data.draw(st.sampled_from([True, True, True, False]), label=f"{name} is valid")
        }
        insert_parameters(case, operation, kept_parameters)
        statuses.add(send_case(case, caller).status_code)

    check_case()

    assert min(statuses) < 300
