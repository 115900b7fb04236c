import pytest

from crewmark.accounts.choices import Language
from crewmark.attendance.choices import AttendanceRequestKind, PunchType
from crewmark.companies.choices import LeaveType
from crewmark.notifications.messages import format_title

REQUEST_PARAMS = [
    *({"leave_type": leave_type} for leave_type in LeaveType.values),
    *({"request_kind": kind} for kind in AttendanceRequestKind.values),
]
EMAILED_MESSAGES = [
    *(("request_approved", params) for params in REQUEST_PARAMS),
    *(("request_rejected", params) for params in REQUEST_PARAMS),
    *(("punch_rejected", {"punch_type": punch_type}) for punch_type in PunchType.values),
]


@pytest.mark.parametrize("language", Language.values)
def test_every_emailed_message_has_distinct_title(language):
    titles = {format_title(key, params, language) for key, params in EMAILED_MESSAGES}

    assert len(titles) == len(EMAILED_MESSAGES)
