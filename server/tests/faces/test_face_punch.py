import pytest

from tests.faces.support import post_photo_punch, store_template
from tests.support import create_client


def test_own_photo_is_accepted(enrolled_user):
    punch = post_photo_punch(enrolled_user, "astronaut-probe").json()

    assert punch["outcome"] == "accepted"
    assert punch["faceScore"] >= 0.9


def test_photo_of_another_person_is_rejected(enrolled_user):
    refusal = post_photo_punch(enrolled_user, "hopper-probe").json()

    assert refusal["code"] == "face_mismatch"
    assert refusal["punch"]["faceScore"] < 0.3


def test_photo_without_a_face_is_rejected(enrolled_user):
    assert post_photo_punch(enrolled_user, "no-face").json()["code"] == "face_not_detected"


def test_user_without_enrolment_is_rejected(face_user):
    assert post_photo_punch(face_user).json()["code"] == "face_not_enrolled"


def test_queued_punch_is_matched_at_sync(enrolled_user):
    response = post_photo_punch(enrolled_user, "hopper-probe", offline_queued=True)

    assert response.json()["code"] == "face_mismatch"


def test_proxy_punch_is_matched_against_the_member(enrolled_user, supervisor):
    punch = post_photo_punch(enrolled_user, actor=supervisor).json()

    assert (punch["outcome"], punch["proxy"]) == ("accepted", True)


def test_reused_photo_is_flagged(enrolled_user, set_clock):
    post_photo_punch(enrolled_user)
    set_clock("17:00")

    assert post_photo_punch(enrolled_user, type="out").json()["flags"] == ["duplicate_photo"]


@pytest.mark.usefixtures("fixed_matcher")
@pytest.mark.parametrize(
    ("distance", "expected"),
    [
        (0.7125, (0.85, "accepted", None)),
        (0.95, (0.80, "accepted", None)),
        (0.951, (0.79, "flagged", "low_face_score")),
        (1.05, (0.65, "flagged", "low_face_score")),
        (1.051, (0.64, "rejected", "face_mismatch")),
    ],
)
def test_score_decides_the_outcome(face_user, distance, expected):
    store_template(face_user, distance)

    post_photo_punch(face_user)

    assert face_user.punches.values_list("face_score", "outcome", "reason").get() == expected


@pytest.mark.usefixtures("fixed_matcher")
def test_template_of_another_model_counts_as_not_enrolled(face_user):
    store_template(face_user, distance=0, model_name="another_model.onnx")

    assert post_photo_punch(face_user).json()["code"] == "face_not_enrolled"
    assert create_client(face_user).get("/api/v1/me").json()["faceEnrolledAt"] is None
