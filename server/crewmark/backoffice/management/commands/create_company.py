from argparse import ArgumentParser
from typing import Any

from django.core.exceptions import NON_FIELD_ERRORS, ValidationError
from django.core.management.base import BaseCommand, CommandError
from django.urls import reverse

from crewmark.backoffice.services import create_company

OPTION_NAMES = ["code", "name", "timezone", "username", "display_name"]


class Command(BaseCommand):
    help = "Create a company and its first administrator, whose password is printed once."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--code", required=True, help="3 to 12 letters or digits")
        parser.add_argument("--name", required=True, help="the company's name")
        parser.add_argument("--timezone", required=True, help="an IANA name, such as Asia/Kolkata")
        parser.add_argument("--username", default="admin", help="default: %(default)s")
        parser.add_argument("--display-name", default="Administrator", help="default: %(default)s")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            issued = create_company(**{name: options[name] for name in OPTION_NAMES})
        except ValidationError as error:
            lines = [
                messages[0] if name == NON_FIELD_ERRORS else f"{name}: {messages[0]}"
                for name, messages in error.message_dict.items()
            ]
            raise CommandError("\n".join(lines)) from error
        self.stdout.write(
            f"Created {issued.user.company}. Sign in at {reverse('admin:index')} with:\n"
            f"Company code: {issued.user.company.code}\n"
            f"Username: {issued.user.username}\n"
            f"Password: {issued.password}"
        )
