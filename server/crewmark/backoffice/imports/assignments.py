from collections import defaultdict
from datetime import date
from uuid import UUID

from django.utils import timezone

from crewmark.accounts.models import Assignment, User
from crewmark.companies.models import Company, Project


class AssignmentChanges:
    """The assignments that an import adds or moves. An import never ends one."""

    def __init__(self, company: Company) -> None:
        self._today = company.get_local_date(timezone.now())
        self._changed_assignments: list[Assignment] = []
        self._stored_assignments: dict[tuple[UUID, UUID], list[Assignment]] = defaultdict(list)
        for assignment in Assignment.objects.filter(user__company=company).order_by("start_date"):
            self._stored_assignments[assignment.user_id, assignment.project_id].append(assignment)

    def assign_user(self, user: User, project: Project, start_date: date | None) -> bool:
        """Put `user` on `project`, by default from today, and tell whether that is a change."""
        first_date = start_date or self._today
        assignment = self._find_unended_assignment(user, project, first_date)
        if assignment and start_date in (None, assignment.start_date):
            return False
        assignment = assignment or Assignment(user_id=user.id, project_id=project.id)
        assignment.start_date = first_date
        self._changed_assignments.append(assignment)
        return True

    def save(self) -> None:
        Assignment.objects.bulk_create(
            self._changed_assignments,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=["start_date"],
        )

    def _find_unended_assignment(
        self, user: User, project: Project, first_date: date
    ) -> Assignment | None:
        for assignment in self._stored_assignments.get((user.id, project.id), []):
            if first_date <= (assignment.end_date or date.max):
                return assignment
        return None
