import pytest

from crewmark.audit.models import AuditEntry
from crewmark.faces.models import FaceEnrolment
from crewmark.faces.template_storage import decrypt_template
from crewmark.profiles.services import disable_user
from tests.faces.support import (
    build_enrolment_fields,
    post_enrolment,
    post_photo_punch,
    store_template,
)
from tests.factories import UserFactory
from tests.support import create_client


def send_deletion(user, actor):
    return create_client(actor).delete(f"/api/v1/faces/{user.id}")


def test_enrolment_returns_consent_but_no_template(face_user, supervisor):
    response = post_enrolment(face_user)

    assert response.status_code == 201
    assert response.json() == {
        "userId": str(face_user.id),
        "enrolledBy": str(supervisor.id),
        "consentAt": "2027-03-01T02:30:00Z",
        "consentVersion": "1",
        "templateRef": str(FaceEnrolment.objects.get().id),
        "createdAt": "2027-03-01T02:30:00Z",
    }


def test_enrolment_is_audited(enrolled_user, supervisor):
    entry = AuditEntry.objects.get(action="face_enrolled")

    assert (entry.actor, entry.subject) == (supervisor, enrolled_user)
    assert entry.details["consent_version"] == "1"


def test_template_is_encrypted_at_rest(enrolled_user):
    stored_bytes = bytes(FaceEnrolment.objects.get().encrypted_template)

    assert decrypt_template(stored_bytes).tobytes() not in stored_bytes


def test_enrolment_keeps_no_photos(enrolled_user, media_root):
    assert list(media_root.rglob("*")) == []


def test_second_enrolment_replaces_the_first(enrolled_user):
    post_enrolment(enrolled_user, person="hopper")

    assert post_photo_punch(enrolled_user, "astronaut-probe").json()["code"] == "face_mismatch"
    assert post_photo_punch(enrolled_user, "hopper-probe").json()["outcome"] == "accepted"


@pytest.mark.parametrize(
    ("portraits_by_pose", "expected_code"),
    [
        ({"front": "no-face"}, "front_face_not_detected"),
        ({"left": "no-face"}, "left_face_not_detected"),
        ({"right": "no-face"}, "right_face_not_detected"),
        ({"front": "hopper-front"}, "front_face_mismatch"),
        ({"left": "hopper-left"}, "left_face_mismatch"),
        ({"right": "hopper-right"}, "right_face_mismatch"),
        ({"left": "astronaut-front"}, "left_duplicate_photo"),
        ({"right": "astronaut-left"}, "right_duplicate_photo"),
    ],
)
def test_refusal_names_the_capture_at_fault(face_user, portraits_by_pose, expected_code):
    response = post_enrolment(face_user, **portraits_by_pose)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)
    assert not FaceEnrolment.objects.exists()


def test_refused_enrolment_keeps_the_previous_one(enrolled_user):
    previous_enrolment = FaceEnrolment.objects.get()

    post_enrolment(enrolled_user, left="no-face")

    assert FaceEnrolment.objects.get() == previous_enrolment


@pytest.mark.parametrize("field_name", ["consentAt", "consentVersion", "right"])
def test_enrolment_requires_consent_and_every_capture(face_user, field_name):
    fields = build_enrolment_fields()
    del fields[field_name]

    assert post_enrolment(face_user, fields=fields).json()["fields"] == {field_name: ["required"]}


def test_indirect_supervisor_can_enrol(face_user, manager):
    assert post_enrolment(face_user, actor=manager).status_code == 201


def test_user_with_a_supervisor_cannot_enrol_own_face(supervisor):
    assert post_enrolment(supervisor, actor=supervisor).json()["code"] == "permission_denied"


def test_user_with_nobody_above_can_enrol_own_face(manager):
    assert post_enrolment(manager, actor=manager).status_code == 201


def test_disabled_user_cannot_be_enrolled(face_user, manager):
    disable_user(user=face_user, actor=manager)

    assert post_enrolment(face_user).json()["code"] == "permission_denied"


def test_supervisor_of_another_team_cannot_enrol_or_delete(face_user):
    store_template(face_user, distance=0)
    other_supervisor = UserFactory(company=face_user.company, role__is_supervisor=True)

    assert post_enrolment(face_user, actor=other_supervisor).status_code == 404
    assert send_deletion(face_user, other_supervisor).status_code == 404


@pytest.mark.parametrize("actor_fixture", ["face_user", "supervisor", "manager"])
def test_deletion_by_member_or_supervisor_is_audited(request, face_user, actor_fixture):
    store_template(face_user, distance=0)
    actor = request.getfixturevalue(actor_fixture)

    response = send_deletion(face_user, actor)

    assert response.status_code == 204
    assert not FaceEnrolment.objects.exists()
    assert AuditEntry.objects.get(action="face_deleted").actor == actor


def test_repeated_deletion_succeeds_and_is_audited_once(face_user):
    store_template(face_user, distance=0)
    send_deletion(face_user, face_user)

    assert send_deletion(face_user, face_user).status_code == 204
    assert AuditEntry.objects.filter(action="face_deleted").count() == 1


def test_disabling_a_user_deletes_the_enrolment_and_is_audited(face_user, manager):
    store_template(face_user, distance=0)

    disable_user(user=face_user, actor=manager)

    entry = AuditEntry.objects.get(action="face_deleted")
    assert (entry.actor, entry.details) == (manager, {"user_status": "disabled"})
    assert not FaceEnrolment.objects.exists()
