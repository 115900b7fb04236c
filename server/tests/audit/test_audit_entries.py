import pytest
from django.db import DatabaseError

from crewmark.audit.models import AuditEntry
from tests.attendance.support import post_selfie
from tests.factories import UserFactory
from tests.support import create_client, get_error


@pytest.fixture(autouse=True)
def proxy_punch(employee, supervisor):
    return post_selfie(employee, actor=supervisor).json()


def list_entries(viewer, **query):
    return create_client(viewer).get("/api/v1/audit-entries", query)


def test_database_refuses_to_update_entry():
    with pytest.raises(DatabaseError, match="append-only"):
        AuditEntry.objects.update(details={})


def test_database_refuses_to_delete_entry():
    with pytest.raises(DatabaseError, match="append-only"):
        AuditEntry.objects.all().delete()


def test_subject_and_reporting_chain_see_entry(proxy_punch, employee, supervisor, manager):
    for viewer in (employee, supervisor, manager):
        entries = list_entries(viewer, subjectId=employee.id).json()["results"]
        assert [entry["entityId"] for entry in entries] == [proxy_punch["id"]]


def test_supervisor_of_another_team_sees_no_entry(employee):
    viewer = UserFactory(company=employee.company, role__is_supervisor=True)

    assert list_entries(viewer).json()["results"] == []
    assert get_error(list_entries(viewer, subjectId=employee.id)) == (404, "not_found")
