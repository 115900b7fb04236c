from crewmark.backoffice.imports.users import UserImportPlan
from crewmark.backoffice.management.base import ImportCommand


class Command(ImportCommand):
    help = "Import users and their assignments, and print the generated passwords as CSV."
    plan_class = UserImportPlan
