from crewmark.common.camel_case import camelize_keys
from crewmark.common.views import serialize_list
from crewmark.companies.models import Holiday
from crewmark.reports.team.board import list_board_members
from crewmark.reports.team.serializers import BoardMemberSerializer
from tests.attendance.support import create_approved_leave
from tests.factories import SiteFactory, UserFactory
from tests.support import MONDAY, SATURDAY, TUESDAY, create_client, create_punch


def list_members(supervisor):
    return create_client(supervisor).get("/api/v1/team/board").json()["members"]


def get_member_fields(user, *field_names):
    members_by_id = {member["id"]: member for member in list_members(user.supervisor)}
    return tuple(members_by_id[str(user.id)][name] for name in field_names)


def test_board_lists_everyone_below_and_marks_direct_reports(manager, supervisor, employee):
    UserFactory(company=manager.company)

    members = {member["id"]: member["isDirectReport"] for member in list_members(manager)}

    assert members == {str(supervisor.id): True, str(employee.id): False}


def test_board_omits_disabled_users(supervisor):
    UserFactory(company=supervisor.company, supervisor=supervisor, status="disabled")

    assert list_members(supervisor) == []


def test_member_who_is_not_due_yet_has_no_status(employee):
    assert get_member_fields(employee, "status", "isWorkingDay") == (None, True)


def test_member_on_a_day_off_has_no_status(employee, set_clock):
    set_clock("10:00", SATURDAY)

    assert get_member_fields(employee, "status", "isWorkingDay") == (None, False)


def test_holiday_is_named(employee, set_clock):
    Holiday.objects.create(company=employee.company, date=MONDAY, name="Holi")
    set_clock("10:00")

    assert get_member_fields(employee, "status", "holidayName") == (None, "Holi")


def test_absence_appears_without_the_scheduler(employee, set_clock):
    set_clock("08:11", TUESDAY)

    assert get_member_fields(employee, "status", "punchState") == ("absent", "not_started")


def test_checked_in_member_has_the_bounds_of_the_open_pair(employee):
    create_punch(employee, "in", "08:00")

    fields = get_member_fields(employee, "punchState", "openPairStartedAt", "openPairUntil")

    assert fields == ("checked_in", "2027-03-01T02:30:00Z", "2027-03-01T18:30:00Z")


def test_late_member_stays_late_after_check_out(employee, set_clock):
    create_punch(employee, "in", "08:30")
    create_punch(employee, "out", "12:30")
    set_clock("13:00")

    fields = get_member_fields(employee, "status", "punchState", "firstIn", "lastOut")

    assert fields == ("late", "checked_out", "2027-03-01T03:00:00Z", "2027-03-01T07:00:00Z")


def test_flagged_punch_is_counted(employee):
    create_punch(employee, "in", "08:00", location_mocked=True)

    assert get_member_fields(employee, "status", "flaggedPunchCount") == ("present", 1)


def test_member_on_leave_has_its_end_date(employee):
    create_approved_leave(employee, end=TUESDAY)

    assert get_member_fields(employee, "status", "leaveEnd") == ("on_leave", "2027-03-02")


def test_missed_out_is_reported(employee, set_clock):
    create_punch(employee, "in", "08:00")
    create_punch(employee, "in", "13:00", confirm_missed_out=True)
    set_clock("14:00")

    assert get_member_fields(employee, "punchState", "hasMissedOut") == ("checked_in", True)


def test_pair_left_open_does_not_carry_into_the_next_day(employee, set_clock):
    create_punch(employee, "in", "08:00")
    set_clock("07:00", TUESDAY)

    assert get_member_fields(employee, "date", "punchState") == ("2027-03-02", "not_started")


def test_rows_match_the_documented_schema(supervisor, employee):
    create_punch(employee, "in", "08:00")

    expected_rows = serialize_list(list_board_members(supervisor), BoardMemberSerializer)

    assert list_members(supervisor) == camelize_keys(expected_rows)


def test_night_shift_stays_on_its_work_date_after_midnight(employee, night_worker, set_clock):
    create_punch(night_worker, "in", "22:00")
    set_clock("02:00", TUESDAY)

    assert get_member_fields(night_worker, "date", "status") == ("2027-03-01", "present")
    assert get_member_fields(employee, "date", "status") == ("2027-03-02", None)


def test_night_shift_absence_lasts_past_midnight(night_worker, set_clock):
    set_clock("02:00", TUESDAY)

    assert get_member_fields(night_worker, "date", "status") == ("2027-03-01", "absent")


def test_open_pair_without_windows_keeps_its_work_date(company, project, supervisor, set_clock):
    user = UserFactory(
        company=company, project=project, supervisor=supervisor, role__policy__windows=[]
    )
    create_punch(user, "in", "20:00")
    set_clock("03:00", TUESDAY)

    assert get_member_fields(user, "date", "punchState") == ("2027-03-01", "checked_in")


def test_site_is_the_only_assigned_site_before_a_punch(employee, project, site):
    project.sites.add(SiteFactory(company=site.company, active=False))

    assert get_member_fields(employee, "siteId", "siteName") == (str(site.id), site.name)


def test_site_is_null_with_two_assigned_sites_and_no_counted_punch(employee, project):
    project.sites.add(SiteFactory(company=project.company))
    create_punch(employee, "in", "08:00", distance_m=500)

    assert get_member_fields(employee, "siteId", "siteName") == (None, None)


def test_site_is_that_of_the_last_punch(employee, project, site, set_clock):
    second_site = SiteFactory(company=project.company)
    project.sites.add(second_site)
    create_punch(employee, "in", "08:00", site_id=site.id)
    create_punch(employee, "out", "12:00", site_id=second_site.id)
    set_clock("13:00")

    assert get_member_fields(employee, "siteId") == (str(second_site.id),)
