from datetime import date
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from django.core.management import CommandError

from crewmark.accounts.models import User
from crewmark.backoffice.imports.file_formats import MAX_FILE_BYTES, MAX_UNCOMPRESSED_BYTES
from tests.backoffice.support import build_workbook, serialize_workbook

HEADER = "username,display_name,role,supervisor,has_device,project,assigned_from\n"
ROWS = "007,João Lima,Worker,dan,no,Block B,2027-03-04\ndan,দানিয়েল,Foreman,,yes,,\n"
CLEAN_CSV = HEADER + ROWS
EXPECTED_USERS = [
    ("007", "João Lima", "Worker", "dan", False, date(2027, 3, 4)),
    ("dan", "দানিয়েল", "Foreman", None, True, None),
]

EQUIVALENT_FILES = {
    "clean": CLEAN_CSV,
    "semicolons": CLEAN_CSV.replace(",", ";"),
    "tabs": CLEAN_CSV.replace(",", "\t"),
    "byte order mark": "\ufeff" + CLEAN_CSV,
    "crlf": CLEAN_CSV.replace("\n", "\r\n"),
    "title": "Staff list, March\n\n" + CLEAN_CSV.replace(",", ";"),
    "title with column names": "Project:,Block B,Supervisor:,Dan\n" + CLEAN_CSV,
    "empty rows": CLEAN_CSV.replace("\n", "\n,,,,,,\n \n"),
    "headings in words": HEADER.replace("_", " ").title() + ROWS,
    "padded cells": CLEAN_CSV.replace(",", "\N{NO-BREAK SPACE}, "),
    "zero-width space": CLEAN_CSV.replace("007", "007\u200b"),
    "letter case": CLEAN_CSV.replace("Worker", "WORKER").replace("dan", "Dan"),
    "true and false": CLEAN_CSV.replace(",no,", ",FALSE,").replace(",yes,", ",TRUE,"),
    "one and zero": CLEAN_CSV.replace(",no,", ",0,").replace(",yes,", ",1,"),
    "month name": CLEAN_CSV.replace("2027-03-04", "4 Mar 2027"),
    "short row": CLEAN_CSV.replace(",,yes,,", ""),
    "unknown column": CLEAN_CSV.replace("\n", ",shoe size\n"),
}


def build_zip_bomb():
    buffer = BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", bytes(MAX_UNCOMPRESSED_BYTES + 1))
    return buffer.getvalue()


REFUSED_FILES = {
    "ambiguous date": (
        CLEAN_CSV.replace("2027-03-04", "03/04/2027"),
        "Row 2, column assigned_from: “03/04/2027” is ambiguous.*YYYY-MM-DD",
    ),
    "windows-1252": (CLEAN_CSV.encode("cp1252", "replace"), "not UTF-8.*Save As"),
    "utf-16": (CLEAN_CSV.encode("utf-16"), "not UTF-8"),
    "empty": ("", "no header row"),
    "header only": (HEADER, "no rows"),
    "missing column": (CLEAN_CSV.replace("role", "job"), "column role: This column is missing"),
    "repeated column": (CLEAN_CSV.replace("project", "Role"), "column role: More than one"),
    "extra cell": (HEADER + "dan,Okafor, Dan,Foreman,,yes,Depot,2027-03-04", "Row 2: .*more cells"),
    "unclosed quote": (CLEAN_CSV.replace("João", '"João'), "Row 2: .*quotation mark"),
    "formula error": (CLEAN_CSV.replace("João Lima", "#N/A"), "display_name: .*error #N/A"),
    "nul character": (CLEAN_CSV.replace("Lima", "Li\0ma"), "display_name: .*control character"),
    "long name": (CLEAN_CSV.replace("Lima", "a" * 100), "The limit is 100"),
    "xls": (b"\xd0\xcf\x11\xe0", "Save it as .xlsx"),
    "damaged xlsx": (b"PK\x03\x04 truncated", "cannot be read as an Excel workbook"),
    "too many bytes": (b"a" * (MAX_FILE_BYTES + 1), "larger than 5 MB"),
    "too many rows": (HEADER + "a,b,c\n" * 20_001, "more than 20,000 rows"),
}


def list_users():
    field_names = ["username", "display_name", "role__name", "supervisor__username", "has_device"]
    users = User.objects.order_by("username")
    return list(users.values_list(*field_names, "assignments__start_date"))


@pytest.fixture
def workbook():
    return build_workbook(
        [
            HEADER.strip().split(","),
            ["007", "João Lima", "Worker", "dan", False, "Block B", date(2027, 3, 4)],
            ["dan", "দানিয়েল", "Foreman", None, 1],
        ]
    )


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_csv_imports_like_clean_file(run_import, name):
    run_import(EQUIVALENT_FILES[name])

    assert list_users() == EXPECTED_USERS


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_refusal_names_cause_and_saves_nothing(run_import, name):
    content, message = REFUSED_FILES[name]

    with pytest.raises(CommandError, match=message):
        run_import(content)

    assert list_users() == []


def test_xlsx_is_read_from_sheet_that_has_header(run_import, workbook):
    workbook.create_sheet("Notes", 0).append(["Read me"])

    run_import(serialize_workbook(workbook))

    assert list_users() == EXPECTED_USERS


def test_xlsx_number_keeps_displayed_zeros(run_import, workbook):
    workbook.active["A2"] = 7
    workbook.active["A2"].number_format = "000"

    run_import(serialize_workbook(workbook))

    assert list_users() == EXPECTED_USERS


def test_xlsx_with_two_matching_sheets_is_refused(run_import, workbook):
    workbook.copy_worksheet(workbook.active)

    with pytest.raises(CommandError, match="More than one sheet"):
        run_import(serialize_workbook(workbook))


def test_zip_bomb_is_refused(run_import):
    with pytest.raises(CommandError, match="more than 30 MB"):
        run_import(build_zip_bomb())
