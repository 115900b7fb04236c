from tests.support import build_punch_fields, count_queries, create_client, create_punch


def test_gps_punch_runs_at_most_12_queries(employee):
    client, fields = create_client(employee), build_punch_fields(employee)

    query_count = count_queries(lambda: client.post("/api/v1/punches", fields, format="multipart"))

    assert employee.punches.get().outcome == "accepted"
    assert query_count <= 12


def test_own_status_before_first_punch_runs_at_most_4_queries(employee):
    client = create_client(employee)

    assert count_queries(lambda: client.get("/api/v1/me/today")) <= 4


def test_own_status_after_punch_runs_at_most_4_queries(employee):
    create_punch(employee, "in", "08:00")
    client = create_client(employee)

    assert count_queries(lambda: client.get("/api/v1/me/today")) <= 4
