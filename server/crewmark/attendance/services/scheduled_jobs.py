from crewmark.attendance.services.absences import record_absences
from crewmark.companies.models import Company


def run_scheduled_jobs() -> None:
    for company in Company.objects.all():
        record_absences(company)
