from dataclasses import dataclass
from datetime import timedelta

from django.db.models import Exists, OuterRef
from django.utils import timezone

from crewmark.accounts.models import User
from crewmark.accounts.reporting_chain import select_team_ids
from crewmark.attendance.choices import AttendanceRequestKind, RequestStatus
from crewmark.attendance.models import AttendanceRequest, DaySummary
from crewmark.attendance.rules.corrections import can_punch_out
from crewmark.attendance.rules.pairs import Pair

MISSED_OUT_LOOKBACK = timedelta(days=31)


@dataclass(frozen=True)
class MissedOut:
    user: User
    pair: Pair


def list_missed_outs(supervisor: User) -> list[MissedOut]:
    """Return the last pair of each recent day that only a correction can end, latest first.

    A pair is listed from the close of its window, before day end. Dates with a pending correction
    are left out.
    """
    now = timezone.now()
    pending_corrections = AttendanceRequest.objects.filter(
        user=OuterRef("user"),
        date=OuterRef("date"),
        kind=AttendanceRequestKind.CORRECTION,
        status=RequestStatus.PENDING,
    )
    summaries = DaySummary.objects.filter(
        ~Exists(pending_corrections),
        company_id=supervisor.company_id,
        user__in=select_team_ids(supervisor),
        date__gte=supervisor.company.get_local_date(now) - MISSED_OUT_LOOKBACK,
        missed_out_since__isnull=False,
    ).order_by("-date", "user__display_name", "user_id")
    return [
        MissedOut(summary.user, pair)
        for summary in summaries.select_related("user")
        for pair in summary.day.pairs[-1:]
        if pair.out_at is None and not can_punch_out(pair, summary.day.schedule, now)
    ]
