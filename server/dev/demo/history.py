"""Fills in the punches that the demo company made while nobody was running it."""

from datetime import date

from crewmark.accounts.choices import UserStatus
from crewmark.accounts.models import User
from crewmark.attendance.rules.clock import list_dates
from crewmark.attendance.selectors.calendar import WorkCalendar
from crewmark.companies.choices import PunchMethod
from crewmark.companies.models import Company
from dev.demo.company import read_company_file
from dev.demo.planning import DayPlanner, PlannedPunch
from dev.demo.punches import SitesByProjectId, record_planned_punch
from dev.demo.scenario import MANUAL_USERNAMES, NEW_WORKER_USERNAME, RECENT_PATTERNS
from dev.demo.timeline import Timeline


def record_history(timeline: Timeline, start_date: date, end_date: date) -> None:
    """Record the punches of these work dates that fall within `timeline`."""
    for user in _list_punching_users(timeline.company):
        calendar = WorkCalendar(user, start_date, end_date, timeline.now)
        sites = _get_assigned_sites(calendar)
        for work_date in list_dates(start_date, end_date):
            for planned in _plan_day(timeline, calendar, work_date):
                if sites and timeline.includes_instant(planned.server_at):
                    record_planned_punch(planned, sites)


def _list_punching_users(company: Company) -> list[User]:
    """Return the company file's active users, except face users who cannot pass the check."""
    usernames = {user["username"] for user in read_company_file()["users"]} - {NEW_WORKER_USERNAME}
    return list(
        User.objects.filter(company=company, username__in=usernames, status=UserStatus.ACTIVE)
        .exclude(role__punch_method=PunchMethod.FACE, face_enrolment=None)
        .select_related("company", "role__policy")
    )


def _get_assigned_sites(calendar: WorkCalendar) -> SitesByProjectId:
    projects = sorted((assignment.project for assignment in calendar.assignments), key=str)
    return {project.id: site for project in projects if (site := project.sites.first())}


def _plan_day(timeline: Timeline, calendar: WorkCalendar, work_date: date) -> list[PlannedPunch]:
    username = calendar.user.username
    summary = calendar.summaries.get(work_date)
    is_on_leave = summary is not None and summary.leave_type is not None
    is_past_holiday = work_date < timeline.today and work_date in calendar.holiday_names
    is_manual = work_date >= timeline.today and username in MANUAL_USERNAMES
    has_joined = timeline.company.get_local_date(calendar.user.created_at) <= work_date
    if is_on_leave or is_past_holiday or is_manual or not has_joined:
        return []
    patterns_by_date = {
        timeline.get_date(-index): patterns for index, patterns in enumerate(RECENT_PATTERNS)
    }
    pattern = patterns_by_date.get(work_date, {}).get(username)
    punches = DayPlanner(calendar.user, calendar.get_schedule(work_date)).plan_punches(pattern)
    return sorted(punches, key=lambda punch: punch.server_at)
