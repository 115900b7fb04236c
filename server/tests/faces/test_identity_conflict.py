from datetime import timedelta
from unittest.mock import Mock

import pytest

from crewmark.faces import template_index
from crewmark.faces.services import delete_enrolment
from crewmark.faces.template_index import get_template_index
from tests.faces.support import post_photo_punch, store_template
from tests.factories import ProjectFactory, UserFactory
from tests.support import MONDAY

OWN_DISTANCE = 0.7
NEARER_DISTANCE = 0.3


@pytest.fixture(autouse=True)
def own_template(face_user, fixed_matcher):
    store_template(face_user, OWN_DISTANCE)


def get_punch_flags(user):
    return post_photo_punch(user).json()["flags"]


def test_nearer_colleague_flags_the_punch(face_user, employee):
    store_template(employee, NEARER_DISTANCE)

    assert get_punch_flags(face_user) == ["face_identity_conflict"]


def test_low_score_is_listed_before_the_conflict(face_user, employee):
    store_template(face_user, distance=1)
    store_template(employee, NEARER_DISTANCE)

    assert get_punch_flags(face_user) == ["low_face_score", "face_identity_conflict"]


@pytest.mark.parametrize("distance", [OWN_DISTANCE, 1.2])
def test_colleague_who_is_not_nearer_is_ignored(face_user, employee, distance):
    store_template(employee, distance)

    assert get_punch_flags(face_user) == []


def test_user_on_another_project_is_ignored(face_user, company):
    other_user = UserFactory(company=company, project=ProjectFactory(company=company))
    store_template(other_user, NEARER_DISTANCE)

    assert get_punch_flags(face_user) == []


def test_colleague_whose_assignment_ended_is_ignored(face_user, employee):
    store_template(employee, NEARER_DISTANCE)
    employee.assignments.update(end_date=MONDAY - timedelta(days=2))

    assert get_punch_flags(face_user) == []


def test_colleague_template_of_another_model_is_ignored(face_user, employee):
    store_template(employee, NEARER_DISTANCE, model_name="another_model.onnx")

    assert get_punch_flags(face_user) == []


def test_template_replaced_after_indexing_is_compared(face_user, employee):
    store_template(employee, distance=1.2)
    get_template_index(employee.company_id)

    store_template(employee, NEARER_DISTANCE)

    assert get_punch_flags(face_user) == ["face_identity_conflict"]


def test_deleted_template_leaves_the_index(face_user):
    get_template_index(face_user.company_id)

    delete_enrolment(actor=face_user, user=face_user)

    assert get_template_index(face_user.company_id).templates.size == 0


def test_index_decrypts_only_new_templates(employee, monkeypatch):
    get_template_index(employee.company_id)
    store_template(employee, NEARER_DISTANCE)
    decrypt_template = Mock(wraps=template_index.decrypt_template)
    monkeypatch.setattr(template_index, "decrypt_template", decrypt_template)

    get_template_index(employee.company_id)

    assert decrypt_template.call_count == 1
