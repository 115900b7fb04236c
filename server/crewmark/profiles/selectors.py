from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from crewmark.accounts.models import User
from crewmark.accounts.reporting_chain import list_supervisors
from crewmark.companies.models import Holiday
from crewmark.faces.models import FaceEnrolment
from crewmark.faces.selectors import list_usable_enrolments

HOLIDAY_HISTORY = timedelta(days=366)


@dataclass(frozen=True)
class Profile:
    user: User
    approver: User | None
    holidays: list[Holiday]
    face_enrolment: FaceEnrolment | None


def get_profile(user: User) -> Profile:
    earliest_date = user.company.get_local_date(timezone.now()) - HOLIDAY_HISTORY
    return Profile(
        user=user,
        approver=next(iter(list_supervisors(user)), None),
        holidays=list(Holiday.objects.filter(company=user.company, date__gte=earliest_date)),
        face_enrolment=list_usable_enrolments().filter(user=user).first(),
    )
