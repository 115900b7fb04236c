from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from crewmark.companies.models import Company
from dev.demo.company import read_company_file
from dev.demo.loader import load_demo


class Command(BaseCommand):
    help = "Create the demo company if it is missing, and fill in its history up to now."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        default_code = read_company_file()["company"]["code"]
        parser.add_argument("--code", type=Company.normalize_code, default=default_code)
        parser.add_argument("--history-days", type=int, default=35)

    def handle(self, *args: Any, code: str, history_days: int, **options: Any) -> None:
        self.stdout.write("Loading the demo company and its history...")
        company = load_demo(code=code, history_day_count=history_days)
        self.stdout.write(f"Company {company.code} is ready, in timezone {company.timezone}.")
