import json
from pathlib import Path
from typing import Any

from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser

from dev.company_file import load_company


class Command(BaseCommand):
    help = "Create a company from a JSON file."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("file", type=Path)

    def handle(self, *args: Any, file: Path, **options: Any) -> None:
        try:
            company = load_company(json.loads(file.read_bytes()))
        except KeyError as error:
            raise CommandError(f"{file}: missing key or unknown name {error}") from error
        except (OSError, TypeError, ValueError, ValidationError) as error:
            raise CommandError(f"{file}: {error}") from error
        self.stdout.write(f"Created company {company.code}.")
