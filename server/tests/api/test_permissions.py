"""Checks every route against the table in permissions.txt."""

import re

from django.contrib.admindocs.views import extract_views_from_urlpatterns
from rest_framework.test import APIClient

from config.urls import api_patterns
from crewmark.accounts.models import User
from crewmark.attendance.models import AttendanceRequest, LeaveRequest, Punch
from crewmark.faces.models import FaceEnrolment
from crewmark.notifications.models import Notification
from tests.api.operations import OPERATIONS
from tests.api.permission_table import EXPECTED_RESULTS, WEBSOCKET_ROUTE
from tests.api.scenario import roll_back_changes
from tests.factories import UserFactory
from tests.support import create_client

PERSON_FILTERS = ["userId", "subjectId"]


def list_routes(operation):
    """Return `operation`'s rows of the table, each with the person filter that it leaves out."""
    route = f"{operation.method.upper()} {operation.path.removeprefix('/api/v1')}"
    for name in PERSON_FILTERS:
        is_query = operation.method == "get" and not operation.is_path_parameter(name)
        if is_query and name in operation.parameter_schemas:
            return {route: name, f"{route}?{name}": None}
    return {route: None}


def read_member_records(member):
    models = [Punch, LeaveRequest, AttendanceRequest, FaceEnrolment, Notification]
    querysets = [model.objects.filter(user=member) for model in models]
    querysets.append(User.objects.filter(id=member.id))
    return [list(queryset.order_by("id").values()) for queryset in querysets]


def is_member_revealed(response, member):
    content = response.getvalue().decode(errors="replace")
    # An error may repeat the id that the caller sent. Nobody else has records to count.
    has_id = response.status_code < 400 and str(member.id) in content
    has_count = re.fullmatch(r'\{("\w+":\d+,?)+\}', content) and re.search("[1-9]", content)
    return member.display_name in content or has_id or has_count


def call_operation(operation, scenario, caller, omitted_name):
    """Return the table cell that describes the call. A `caller` of None is signed out."""
    member = scenario.member
    client = create_client(caller) if caller else APIClient()
    unsaved_user = UserFactory.build(company=member.company)
    parameters = scenario.build_parameters(operation, caller or unsaved_user)
    parameters.pop(omitted_name, None)
    original_records = read_member_records(member)
    with roll_back_changes():
        response = operation.send_request(client, parameters)
        is_revealed = is_member_revealed(response, member)
        is_changed = read_member_records(member) != original_records
    return f"{response.status_code}{'+' if is_revealed or is_changed else ''}"


def test_table_has_a_row_for_every_route():
    routes = {route for operation in OPERATIONS for route in list_routes(operation)}

    assert set(EXPECTED_RESULTS) == {*routes, WEBSOCKET_ROUTE}


def test_openapi_file_has_every_url_pattern():
    patterns = {pattern for _, pattern, *_ in extract_views_from_urlpatterns(api_patterns)}

    served_paths = {re.sub("<.+?>", "*", f"/api/v1/{pattern}") for pattern in patterns if pattern}

    assert served_paths == {re.sub("{.+?}", "*", operation.path) for operation in OPERATIONS}


def test_route_gives_each_caller_the_expected_access(operation, scenario, callers):
    for route, omitted_name in list_routes(operation).items():
        results = {
            relation: call_operation(operation, scenario, caller, omitted_name)
            for relation, caller in {"signed_out": None, **callers}.items()
        }

        assert results == EXPECTED_RESULTS[route], route
