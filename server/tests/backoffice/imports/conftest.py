from io import StringIO

import pytest
from django.core.management import call_command

from tests.backoffice.support import parse_csv
from tests.factories import ProjectFactory, RoleFactory


@pytest.fixture(autouse=True)
def create_setup(company, site):
    RoleFactory(company=company, name="Worker")
    RoleFactory(company=company, name="Foreman", is_supervisor=True)
    ProjectFactory(company=company, name="Block B", sites=[site])
    ProjectFactory(company=company, name="Depot", sites=[site])


@pytest.fixture
def run_import(company, tmp_path):
    """Return a function that imports text or bytes, and returns the generated passwords."""

    def import_content(content, command_name="import_users", **options):
        path = tmp_path / "upload"
        path.write_bytes(content.encode() if isinstance(content, str) else content)
        stdout = StringIO()
        call_command(command_name, path, company=company.code, stdout=stdout, **options)
        return parse_csv(stdout.getvalue())

    return import_content
