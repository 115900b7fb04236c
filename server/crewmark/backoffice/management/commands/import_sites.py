from crewmark.backoffice.imports.sites import SiteImportPlan
from crewmark.backoffice.management.base import ImportCommand


class Command(ImportCommand):
    help = "Import sites."
    plan_class = SiteImportPlan
