import json
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from djangorestframework_camel_case.util import underscoreize

from dev.fault_run import list_differences


class Command(BaseCommand):
    help = "Print one line per difference between the stored data and a fault run's plan."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("plan_file", type=Path)

    def handle(self, *args: Any, plan_file: Path, **options: Any) -> None:
        for difference in list_differences(**underscoreize(json.loads(plan_file.read_bytes()))):
            self.stdout.write(difference)
