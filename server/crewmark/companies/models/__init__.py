from crewmark.companies.models.company import Company, CompanyRecord, Department, Designation
from crewmark.companies.models.policy import Holiday, LeaveAllowance, PunchPolicy, Role
from crewmark.companies.models.site import Project, Site
from crewmark.companies.models.smtp import SmtpSettings

__all__ = [
    "Company",
    "CompanyRecord",
    "Department",
    "Designation",
    "Holiday",
    "LeaveAllowance",
    "Project",
    "PunchPolicy",
    "Role",
    "Site",
    "SmtpSettings",
]
