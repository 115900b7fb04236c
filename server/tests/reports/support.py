import csv
import io

from crewmark.common.camel_case import camelize_keys
from tests.support import MONDAY, SUNDAY, create_client, create_punch


def request_report(viewer, path="", **query):
    """Call a report route, by default for the week that starts on MONDAY."""
    query = {"from": MONDAY, "to": SUNDAY, **camelize_keys(query)}
    return create_client(viewer).get(f"/api/v1/reports{path}", query)


def get_report(viewer, **query):
    response = request_report(viewer, **query)
    assert response.status_code == 200, response.json()
    return response.json()


def list_row_values(viewer, field, **query):
    return [row[field] for row in get_report(viewer, **query)["results"]]


def get_export_rows(viewer, layout, **query):
    response = request_report(viewer, "/export", layout=layout, **query)
    return list(csv.DictReader(io.StringIO(response.getvalue().decode("utf-8-sig"))))


def create_pair(user, in_time, out_time, local_date=MONDAY, project=None):
    location = {"project_id": project.id, "site_id": project.sites.get().id} if project else {}
    create_punch(user, "in", in_time, local_date, **location)
    create_punch(user, "out", out_time, local_date, **location)
