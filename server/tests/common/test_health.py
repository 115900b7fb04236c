from unittest.mock import patch

import pytest
from django.db import OperationalError, connection

from tests.support import get_error


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_ignores_invalid_token(db, client, method):
    response = client.generic(method, "/api/v1/health", HTTP_AUTHORIZATION="Bearer expired")

    assert response.status_code == 204


def test_health_fails_when_database_does_not_answer(db, client):
    with patch.object(connection, "cursor", side_effect=OperationalError):
        response = client.get("/api/v1/health")

    assert get_error(response) == (503, "database_unavailable")
