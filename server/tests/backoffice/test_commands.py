from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from crewmark.companies.models import Company

COMPANY_OPTIONS = {"code": "north1", "name": "Northbuild", "timezone": "Europe/Madrid"}


def read_printed_password(*arguments, **options):
    stdout = StringIO()
    call_command(*arguments, **options, stdout=stdout)
    return stdout.getvalue().split("Password: ")[1].strip()


def test_create_company_prints_working_credentials(db, client):
    password = read_printed_password("create_company", **COMPANY_OPTIONS, username="Helen")

    credentials = {"company_code": "NORTH1", "username": "helen", "password": password}
    response = client.post("/admin/login/", credentials, follow=True)

    assert "0 of 6 done" in response.text


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"code": "a-b"}, "3 to 12 letters or digits"),
        ({"timezone": "Mars/Olympus"}, "not a timezone name"),
        ({"username": " "}, "username: "),
    ],
)
def test_create_company_refuses_invalid_option(db, overrides, message):
    with pytest.raises(CommandError, match=message):
        call_command("create_company", **COMPANY_OPTIONS | overrides)

    assert not Company.objects.exists()


def test_create_company_refuses_existing_code(company):
    with pytest.raises(CommandError, match="already exists"):
        call_command("create_company", **COMPANY_OPTIONS | {"code": company.code.lower()})


def test_reset_password_prints_new_password(company, administrator):
    password = read_printed_password("reset_password", "Admin", company=company.code)

    administrator.refresh_from_db()
    assert administrator.check_password(password)
