import pytest

from tests.faces.support import post_photo_punch

THREE_FAILING_PORTRAITS = ["hopper-probe", "no-face", "hopper-front"]


def post_face_attempts(user, portraits):
    for portrait in portraits:
        assert post_photo_punch(user, portrait).status_code == 422


def post_selfie(user, **overrides):
    return post_photo_punch(user, method="selfie", **overrides)


def test_selfie_after_three_failures_counts_and_is_flagged(enrolled_user):
    post_face_attempts(enrolled_user, THREE_FAILING_PORTRAITS)

    punch = post_selfie(enrolled_user).json()

    assert (punch["outcome"], punch["flags"]) == ("flagged", ["selfie_fallback"])


def test_selfie_after_two_failures_is_refused(enrolled_user):
    post_face_attempts(enrolled_user, THREE_FAILING_PORTRAITS[:2])

    assert post_selfie(enrolled_user).json()["code"] == "method_not_allowed"


@pytest.mark.parametrize(("clock_time", "expected_status"), [("08:15", 201), ("08:16", 422)])
def test_failures_count_for_15_minutes(enrolled_user, set_clock, clock_time, expected_status):
    post_face_attempts(enrolled_user, THREE_FAILING_PORTRAITS)
    set_clock(clock_time)

    assert post_selfie(enrolled_user).status_code == expected_status


def test_selfie_is_refused_when_the_role_has_no_fallback(enrolled_user):
    enrolled_user.role.selfie_fallback = False
    enrolled_user.role.save()
    post_face_attempts(enrolled_user, THREE_FAILING_PORTRAITS)

    assert post_selfie(enrolled_user).json()["code"] == "method_not_allowed"


def test_attempts_without_an_enrolment_are_not_failures(face_user):
    post_face_attempts(face_user, THREE_FAILING_PORTRAITS)

    assert post_selfie(face_user).json()["code"] == "method_not_allowed"


def test_proxy_selfie_for_unenrolled_member_is_flagged(face_user, supervisor):
    assert post_selfie(face_user, actor=supervisor).json()["flags"] == ["selfie_fallback"]


def test_proxy_selfie_for_enrolled_member_is_refused(enrolled_user, supervisor):
    assert post_selfie(enrolled_user, actor=supervisor).json()["code"] == "method_not_allowed"
