from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import load_workbook

from crewmark.accounts.models import User
from tests.backoffice.support import PASSWORD, get_user, parse_csv, serialize_workbook

IMPORT_URL = "/admin/accounts/user/import/"


def build_csv(row_count, password=""):
    rows = "".join(f"u{index},User,Worker,{password}\n" for index in range(row_count))
    return f"username,display_name,role,password\n{rows}".encode()


def upload_file(browser, content, step="preview"):
    return browser.post(IMPORT_URL, {"file": SimpleUploadedFile("staff", content), step: ""})


def test_preview_counts_every_row_and_saves_nothing(browser):
    response = upload_file(browser, build_csv(150))

    assert "150 new" in response.text
    assert len(response.context["rows"]) == 100
    assert User.objects.count() == 1


def test_preview_neither_shows_nor_stores_passwords(browser):
    session_before = dict(browser.session)

    response = upload_file(browser, build_csv(1, PASSWORD))

    assert PASSWORD not in response.text
    assert dict(browser.session) == session_before


def test_large_upload_needs_no_temporary_file(browser, settings, tmp_path):
    settings.FILE_UPLOAD_TEMP_DIR = tmp_path / "missing"
    blank_lines = (b" " * 1023 + b"\n") * 4096

    assert upload_file(browser, build_csv(1) + blank_lines).status_code == 200


def test_generated_passwords_are_offered_once(browser, company):
    first_response = upload_file(browser, build_csv(1), "save")
    second_response = upload_file(browser, build_csv(1), "save")

    [issued] = parse_csv(first_response.context["passwords_csv"])
    assert get_user(company, "u0").check_password(issued["password"])
    assert "Download passwords" not in second_response.text


def test_more_than_200_chosen_passwords_are_refused(browser):
    response = upload_file(browser, build_csv(201, PASSWORD), "save")

    assert response.status_code == 400
    assert "the limit is 200" in response.text


def test_problems_show_cells_as_text(browser):
    response = upload_file(browser, build_csv(1).replace(b"Worker", b"<b>Pilot"))

    assert "There is no role “&lt;b&gt;Pilot”" in response.text


def test_filled_csv_template_imports(browser):
    template = browser.get(IMPORT_URL, {"template": "csv"}).getvalue()

    assert "1 new" in upload_file(browser, template + b"007,Asha,Worker").text


def test_filled_xlsx_template_imports(browser):
    workbook = load_workbook(BytesIO(browser.get(IMPORT_URL, {"template": "xlsx"}).getvalue()))
    workbook.active.append(["007", "Asha", "Worker"])

    assert "1 new" in upload_file(browser, serialize_workbook(workbook)).text
