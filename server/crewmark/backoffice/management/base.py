from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from crewmark.backoffice.imports.errors import ImportRefusedError
from crewmark.backoffice.imports.file_formats import MAX_FILE_BYTES
from crewmark.backoffice.imports.plan import ImportPlan
from crewmark.backoffice.passwords import format_passwords_csv
from crewmark.backoffice.services import edit_company_setup
from crewmark.common.errors import UnknownCompanyCodeError
from crewmark.companies.models import Company
from crewmark.companies.selectors import get_company_by_code


class CompanyCommand(BaseCommand):
    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--company", required=True, metavar="CODE")

    def get_company(self, code: str) -> Company:
        try:
            return get_company_by_code(code)
        except UnknownCompanyCodeError as error:
            raise CommandError(error) from error


class ImportCommand(CompanyCommand):
    """Writes its summary to stderr, so that stdout holds only the generated passwords, as CSV."""

    plan_class: type[ImportPlan]

    def add_arguments(self, parser: ArgumentParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("--dry-run", action="store_true", help="validate, and save nothing")
        parser.add_argument("file", type=Path, help="a CSV or XLSX file")

    def handle(self, *args: Any, **options: Any) -> None:
        company = self.get_company(options["company"])
        content = _read_file(options["file"])
        try:
            with edit_company_setup(company):
                plan = self.plan_class(company, content)
                issued_passwords = [] if options["dry_run"] else plan.save()
        except ImportRefusedError as error:
            summary = f"nothing was imported; problem_count={error.problem_count}"
            raise CommandError(f"{summary}\n{error}") from error
        if issued_passwords:
            self.stdout.write(format_passwords_csv(company, issued_passwords), ending="")
        counts = ", ".join(f"{count} {change}" for change, count in plan.count_changes().items())
        for line in [f"{'Dry run' if options['dry_run'] else 'Imported'}: {counts}", *plan.notes]:
            self.stderr.write(line, self.style.SUCCESS)


def _read_file(path: Path) -> bytes:
    try:
        with path.open("rb") as file:
            # One byte past the limit is enough to have the file refused.
            return file.read(MAX_FILE_BYTES + 1)
    except OSError as error:
        raise CommandError(f"cannot read file={path}: {error.strerror}") from error
