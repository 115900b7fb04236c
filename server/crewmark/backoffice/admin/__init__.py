"""Django imports this package at start-up, which registers each model's pages."""

from crewmark.backoffice.admin import (
    assignments,
    attendance,
    audit,
    company,
    policies,
    requests,
    smtp,
    users,
)

__all__ = ["assignments", "attendance", "audit", "company", "policies", "requests", "smtp", "users"]
