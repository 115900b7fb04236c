"""Creates a company from a JSON description whose records refer to each other by name."""

from collections import Counter
from datetime import datetime
from functools import cache
from graphlib import TopologicalSorter
from typing import Any, TypeVar

from django.contrib.auth.hashers import make_password
from django.db import models, transaction
from django.utils import timezone
from djangorestframework_camel_case.util import underscoreize

from crewmark.accounts.models import Assignment, User
from crewmark.companies.models import (
    Company,
    Department,
    Designation,
    Holiday,
    LeaveAllowance,
    Project,
    PunchPolicy,
    Role,
    Site,
)

Record = dict[str, Any]
ModelType = TypeVar("ModelType", bound=models.Model)

OPTIONAL_USER_FIELDS = ["email", "status", "has_device", "is_administrator", "language"]


@transaction.atomic
def load_company(company_file: Record) -> Company:
    data = underscoreize(company_file)
    _validate_users(data["users"])
    code = Company.normalize_code(data["company"]["code"])
    company = _save_record(Company(**{**data["company"], "code": code}))
    for holiday in data.get("holidays", []):
        _save_record(Holiday(company=company, **holiday))
    roles = _create_roles(company, data["policies"], data["roles"])
    projects = _create_projects(company, data.get("sites", []), data.get("projects", []))
    users = _create_users(company, data["users"], roles)
    Assignment.objects.bulk_create(
        Assignment(
            user=users[record["username"]],
            project=projects[assignment["project"]],
            start_date=assignment["from"],
            end_date=assignment.get("to"),
        )
        for record in data["users"]
        for assignment in record.get("assignments", [])
    )
    # Backdated users have absences from the day on which they were created.
    creation_times = [user.created_at for user in users.values()]
    company.absences_recorded_until = min([company.absences_recorded_until, *creation_times])
    company.save()
    return company


def _validate_users(records: list[Record]) -> None:
    """Raise ValueError for a repeated username or a cycle of supervisors."""
    username_counts = Counter(User.normalize_username(record["username"]) for record in records)
    if repeated_usernames := [name for name, count in username_counts.items() if count > 1]:
        raise ValueError(f"usernames={repeated_usernames} are repeated")
    graph = {record["username"]: [record.get("supervisor")] for record in records}
    TopologicalSorter(graph).prepare()


def _create_roles(
    company: Company, policy_records: list[Record], role_records: list[Record]
) -> dict[str, Role]:
    policies = {
        record["name"]: _save_record(PunchPolicy(company=company, **record))
        for record in policy_records
    }
    roles = {}
    for record in role_records:
        policy = policies[record.pop("policy")]
        allowances = record.pop("leave_allowances", {})
        role = roles[record["name"]] = _save_record(Role(company=company, policy=policy, **record))
        for leave_type, day_count in allowances.items():
            _save_record(LeaveAllowance(role=role, leave_type=leave_type, days_per_year=day_count))
    return roles


def _create_projects(
    company: Company, site_records: list[Record], project_records: list[Record]
) -> dict[str, Project]:
    sites = {
        record["name"]: _save_record(Site(company=company, **record)) for record in site_records
    }
    projects = {}
    for record in project_records:
        project_sites = [sites[name] for name in record.pop("sites")]
        project = projects[record["name"]] = _save_record(Project(company=company, **record))
        project.sites.set(project_sites)
    return projects


def _create_users(
    company: Company, records: list[Record], roles: dict[str, Role]
) -> dict[str, User]:
    # Test users share a password, and hashing it for each of 10,000 would take minutes.
    hash_password = cache(make_password)
    departments = {
        name: _save_record(Department(company=company, name=name))
        for name in _collect_names(records, "department")
    }
    designations = {
        name: _save_record(Designation(company=company, name=name))
        for name in _collect_names(records, "designation")
    }
    users = {
        record["username"]: User(
            company=company,
            username=User.normalize_username(record["username"]),
            password=hash_password(record.get("password")),
            display_name=record["display_name"],
            role=roles[record["role"]],
            department=departments.get(record.get("department", "")),
            designation=designations.get(record.get("designation", "")),
            created_at=_parse_created_at(record),
            **{name: record[name] for name in OPTIONAL_USER_FIELDS if name in record},
        )
        for record in records
    }
    for record in records:
        if record.get("supervisor"):
            users[record["username"]].supervisor_id = users[record["supervisor"]].id
    User.objects.bulk_create(users.values())
    return users


def _collect_names(records: list[Record], key: str) -> set[str]:
    return {record[key] for record in records if record.get(key)}


def _parse_created_at(record: Record) -> datetime:
    return (
        datetime.fromisoformat(record["created_at"]) if "created_at" in record else timezone.now()
    )


def _save_record(record: ModelType) -> ModelType:
    record.full_clean()
    record.save()
    return record
