from argparse import ArgumentParser
from typing import Any

from django.core.management.base import CommandError

from crewmark.accounts.models import User
from crewmark.backoffice.management.base import CompanyCommand
from crewmark.backoffice.passwords import generate_password
from crewmark.profiles.services import reset_password


class Command(CompanyCommand):
    help = "Print a new password for a user, such as a company's only administrator."

    def add_arguments(self, parser: ArgumentParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("username", type=User.normalize_username)

    def handle(self, *args: Any, **options: Any) -> None:
        company = self.get_company(options["company"])
        user = User.objects.filter(company=company, username=options["username"]).first()
        if user is None:
            raise CommandError(f"company={company.code} has no username={options['username']!r}")
        password = generate_password()
        reset_password(user=user, password=password)
        self.stdout.write(f"Password: {password}")
