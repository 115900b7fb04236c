"""The import page. The browser keeps the file and sends it twice, to preview and to save.

The server therefore stores no upload, which may hold passwords, between the two requests.
"""

from http import HTTPStatus
from io import BytesIO
from typing import Any

from django.http import FileResponse, HttpRequest, HttpResponseBase
from django.template.defaultfilters import yesno
from django.template.response import TemplateResponse
from django.views.decorators.debug import sensitive_variables
from unfold.decorators import action

from crewmark.backoffice.admin.base import CompanyAdmin
from crewmark.backoffice.imports.errors import ImportRefusedError
from crewmark.backoffice.imports.file_formats import MAX_FILE_BYTES
from crewmark.backoffice.imports.plan import Change, ImportPlan
from crewmark.backoffice.imports.table import MAX_ROW_COUNT, Row
from crewmark.backoffice.imports.template_files import build_xlsx_template
from crewmark.backoffice.passwords import format_passwords_csv
from crewmark.backoffice.services import edit_company_setup
from crewmark.backoffice.session import get_company
from crewmark.common.csv_writing import build_csv_response, stream_csv

PREVIEW_ROW_COUNT = 100
# Argon2 takes about 50 ms a password, and the request must end before the server's timeout.
MAX_CHOSEN_PASSWORD_COUNT = 200


class ImportingAdmin(CompanyAdmin):
    actions_list = ["import_file"]
    plan_class: type[ImportPlan]

    @action(description="Import", url_path="import", icon="upload_file")
    def import_file(self, request: HttpRequest) -> HttpResponseBase:
        if request.method == "POST":
            try:
                if "save" in request.POST:
                    return self._save_upload(request)
                return self._preview_upload(request)
            except ImportRefusedError as error:
                template = "backoffice/import_problems.html"
                status = HTTPStatus.BAD_REQUEST
                return TemplateResponse(request, template, {"error": error}, status=status)
        if "template" in request.GET:
            return self._download_template(request.GET["template"])
        return self.render_page(
            request,
            "import",
            title=f"Import {self.opts.verbose_name_plural}",
            columns=self.plan_class.columns,
            max_file_bytes=MAX_FILE_BYTES,
            max_row_count=MAX_ROW_COUNT,
        )

    def _preview_upload(self, request: HttpRequest) -> TemplateResponse:
        plan = self._build_plan(request)
        rows = [_format_preview_row(plan, row) for row in plan.table.rows[:PREVIEW_ROW_COUNT]]
        context = {"plan": plan, "rows": rows, "opts": self.opts}
        return TemplateResponse(request, "backoffice/import_preview.html", context)

    def _save_upload(self, request: HttpRequest) -> TemplateResponse:
        company = get_company(request)
        with edit_company_setup(company):
            plan = self._build_plan(request)
            issued_passwords = plan.save()
        context = {
            "plan": plan,
            "opts": self.opts,
            "password_count": len(issued_passwords),
            "passwords_csv": format_passwords_csv(company, issued_passwords),
        }
        return TemplateResponse(request, "backoffice/import_result.html", context)

    @sensitive_variables()
    def _build_plan(self, request: HttpRequest) -> ImportPlan:
        upload = request.FILES.get("file")
        if upload is None:
            raise ImportRefusedError.from_message("Choose a CSV or Excel file.")
        plan = self.plan_class(get_company(request), upload.read())
        if len(plan.chosen_passwords) > MAX_CHOSEN_PASSWORD_COUNT:
            raise ImportRefusedError.from_message(
                f"{len(plan.chosen_passwords):,} new users have a password in this file, and the "
                f"limit is {MAX_CHOSEN_PASSWORD_COUNT}. Leave passwords blank to have them "
                "generated, or split the file."
            )
        return plan

    def _download_template(self, file_format: str) -> HttpResponseBase:
        columns = self.plan_class.columns
        file_stem = f"crewmark-{self.opts.verbose_name_plural}"
        if file_format == "xlsx":
            workbook = BytesIO(build_xlsx_template(columns))
            return FileResponse(workbook, as_attachment=True, filename=f"{file_stem}.xlsx")
        header = [column.name for column in columns]
        return build_csv_response(f"{file_stem}.csv", stream_csv(header, []))


def _format_preview_row(plan: ImportPlan, row: Row) -> dict[str, Any]:
    change = plan.changes_by_key[plan.get_key(row)]
    values = dict(row.values)
    if "password" in values:
        source = "From the file" if plan.get_key(row) in plan.chosen_passwords else "Generated"
        values["password"] = source if change == Change.NEW else "Kept"
    cells = [
        yesno(value, "Yes,No") if isinstance(value, bool) else value for value in values.values()
    ]
    return {"number": row.number, "change": change, "cells": cells}
