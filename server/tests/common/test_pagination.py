import pytest

from crewmark.audit.models import AuditEntry
from tests.support import create_client, get_error

LIST_PATH = "/api/v1/audit-entries"
ROW_COUNT = 201


@pytest.fixture
def client(manager):
    fields = {"company": manager.company, "actor": manager, "subject": manager}
    AuditEntry.objects.bulk_create(
        AuditEntry(**fields, entity_id=manager.id) for _ in range(ROW_COUNT)
    )
    return create_client(manager)


@pytest.mark.parametrize(("query", "expected_count"), [({}, 50), ({"pageSize": 1000}, 200)])
def test_page_size_defaults_to_50_and_is_at_most_200(client, query, expected_count):
    assert len(client.get(LIST_PATH, query).json()["results"]) == expected_count


def test_next_url_leads_through_every_row_once(client):
    first_page = client.get(LIST_PATH, {"pageSize": 150}).json()

    last_page = client.get(first_page["next"]).json()

    row_ids = [row["id"] for row in first_page["results"] + last_page["results"]]
    assert len(row_ids) == len(set(row_ids)) == ROW_COUNT
    assert last_page["next"] is None


@pytest.mark.parametrize("query", [{"pageSize": 0}, {"pageSize": "NaN"}, {"page": 10**30}])
def test_invalid_page_parameter_is_a_validation_error(client, query):
    assert get_error(client.get(LIST_PATH, query)) == (400, "validation_error")
