import uuid
from functools import partial

import pytest

from crewmark.attendance.models import LeaveRequest
from crewmark.audit.models import AuditEntry
from tests.approvals.support import (
    approve_request,
    file_leave,
    post_json,
    post_leave,
    reject_request,
)
from tests.support import create_punch, get_error, run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)


def collect_results(*operations):
    return sorted(get_error(response) for response in run_concurrently(operations))


def test_one_of_two_simultaneous_decisions_wins(employee, supervisor, manager):
    leave = file_leave(employee)

    results = collect_results(
        partial(approve_request, supervisor, leave), partial(reject_request, manager, leave)
    )

    assert results == [(200, None), (409, "already_decided")]
    assert AuditEntry.objects.count() == 1


def test_one_of_two_overlapping_leaves_is_approved(employee, supervisor, manager):
    results = collect_results(
        partial(approve_request, supervisor, file_leave(employee)),
        partial(approve_request, manager, file_leave(employee)),
    )

    assert results == [(200, None), (422, "leave_overlap")]


def test_simultaneous_retries_store_one_request(employee):
    send_leave = partial(post_leave, employee, id=uuid.uuid4())

    assert collect_results(send_leave, send_leave) == [(200, None), (201, None)]
    assert LeaveRequest.objects.count() == 1


def test_one_of_two_simultaneous_reviews_wins(employee, supervisor, manager):
    path = f"/punches/{create_punch(employee, 'in', '08:00').id}/review"

    results = collect_results(
        partial(post_json, supervisor, path, decision="approved"),
        partial(post_json, manager, path, decision="rejected", comment="Wrong person"),
    )

    assert results == [(200, None), (409, "already_decided")]
