from datetime import timedelta

import pytest
from django.utils import timezone

from tests.attendance.support import post_selfie
from tests.factories import ProjectFactory, SiteFactory
from tests.support import (
    MONDAY,
    TUESDAY,
    build_local_time,
    create_punch,
    get_day,
    get_error,
    post_punch,
    update_record,
)

CREATED = (201, None)
NOT_ASSIGNED = (422, "not_assigned")


def test_refused_punch_is_stored_and_does_not_count(employee):
    refusal = post_punch(employee, distance_m=500).json()

    assert refusal["detail"] == "distance_m=500 exceeds limit_m=110"
    assert refusal["punch"]["outcome"] == "rejected"
    assert employee.punches.get().reason == "outside_geofence"
    assert get_day(employee)["pairs"] == []


@pytest.mark.parametrize(
    ("offset", "expected"),
    [
        (timedelta(hours=24), CREATED),
        (timedelta(hours=24, minutes=1), (422, "invalid_time")),
        (-timedelta(days=90), CREATED),
        (-timedelta(days=90, minutes=1), (422, "invalid_time")),
    ],
)
def test_time_is_at_most_24_hours_ahead_and_90_days_old(any_time_worker, offset, expected):
    assert get_error(post_punch(any_time_worker, at=timezone.now() + offset)) == expected


@pytest.mark.parametrize("punch_type", ["in", "out"])
def test_punch_after_grace_is_outside_window(employee, punch_type):
    assert create_punch(employee, punch_type, "17:16").reason == "outside_window"


def test_window_uses_company_timezone_and_not_offset_of_phone(employee):
    punch = post_punch(employee, at="2027-02-28T18:30:00-08:00").json()

    assert (punch["outcome"], punch["workDate"]) == ("accepted", "2027-03-01")


@pytest.mark.parametrize(
    ("dates", "expected"),
    [
        ({"start_date": MONDAY, "end_date": MONDAY}, CREATED),
        ({"start_date": TUESDAY}, NOT_ASSIGNED),
        ({"end_date": MONDAY - timedelta(days=1)}, NOT_ASSIGNED),
    ],
)
def test_assignment_includes_both_of_its_ends(employee, dates, expected):
    employee.assignments.update(**dates)

    assert get_error(post_punch(employee)) == expected


def test_assignment_is_checked_against_work_date(night_worker):
    night_worker.assignments.update(end_date=MONDAY)

    assert create_punch(night_worker, "in", "01:00", TUESDAY).outcome == "accepted"


def test_unassigned_project_is_refused(employee, site):
    other_project = ProjectFactory(company=employee.company, sites=[site])

    assert get_error(post_punch(employee, project_id=other_project.id)) == NOT_ASSIGNED


@pytest.mark.parametrize("punch_type", ["in", "out"])
def test_site_outside_project_is_refused(employee, punch_type):
    create_punch(employee, "in", "07:50")
    other_site = SiteFactory(company=employee.company)

    assert get_error(post_punch(employee, type=punch_type, site_id=other_site.id)) == NOT_ASSIGNED


@pytest.mark.parametrize("fixture_name", ["site", "project"])
def test_inactive_site_or_project_is_refused(employee, request, fixture_name):
    update_record(request.getfixturevalue(fixture_name), active=False)

    assert get_error(post_punch(employee)) == NOT_ASSIGNED


def test_out_is_allowed_at_site_of_open_pair_after_it_is_deactivated(employee, site, project):
    create_punch(employee, "in", "08:00")
    update_record(site, active=False)
    update_record(project, active=False)

    assert create_punch(employee, "out", "12:00").outcome == "accepted"


def test_site_of_another_company_is_not_found(employee):
    assert get_error(post_punch(employee, site_id=SiteFactory().id)) == (404, "not_found")


@pytest.mark.parametrize(
    ("accuracy_m", "expected"), [(100, CREATED), (100.5, (422, "low_accuracy"))]
)
def test_accuracy_is_at_most_100_m(employee, accuracy_m, expected):
    assert get_error(post_punch(employee, accuracy_m=accuracy_m)) == expected


def test_policy_without_geofence_accepts_any_fix(employee):
    update_record(employee.role.policy, geofence_required=False)

    assert post_punch(employee, distance_m=5000, accuracy_m=900).json()["outcome"] == "accepted"


def test_zero_latitude_and_longitude_are_valid(employee, site):
    update_record(site, lat=0, lng=0)

    assert post_punch(employee, lat=0, lng=0).json()["outcome"] == "accepted"


def test_unconfirmed_in_during_open_pair_is_refused(employee):
    create_punch(employee, "in", "08:00")

    assert create_punch(employee, "in", "13:00").reason == "missed_out_unconfirmed"


def test_confirmed_in_during_open_pair_is_accepted(employee):
    create_punch(employee, "in", "08:00")

    assert create_punch(employee, "in", "13:00", confirm_missed_out=True).outcome == "accepted"


def test_in_after_missed_out_of_earlier_day_needs_no_confirmation(employee):
    create_punch(employee, "in", "08:00")

    assert create_punch(employee, "in", "08:00", TUESDAY).outcome == "accepted"


def test_method_other_than_that_of_role_is_refused(selfie_worker):
    assert get_error(post_punch(selfie_worker, method="gps")) == (422, "method_not_allowed")


def test_first_failed_check_is_the_reason(employee):
    create_punch(employee, "in", "07:50")
    invalid_fields_by_reason = {
        "invalid_time": {"at": build_local_time("23:00", TUESDAY)},
        "outside_window": {"at": build_local_time("23:00")},
        "not_assigned": {"site_id": SiteFactory(company=employee.company).id},
        "low_accuracy": {"accuracy_m": 101},
        "outside_geofence": {"distance_m": 500},
        "missed_out_unconfirmed": {"confirm_missed_out": False},
        "method_not_allowed": {"confirm_missed_out": True},
    }

    # Each punch also fails every later check.
    fields = {}
    for expected_reason, invalid_fields in reversed(invalid_fields_by_reason.items()):
        fields.update(invalid_fields)
        assert get_error(post_selfie(employee, **fields)) == (422, expected_reason)
