"""Calls the request routes. `post_*` returns the response, and `file_*` the created request."""

from datetime import timedelta

from crewmark.common.camel_case import camelize_keys
from tests.support import MONDAY, TUESDAY, build_upload, create_client, post_punch, read_portrait

NEXT_MONDAY = MONDAY + timedelta(weeks=1)


def get_json(user, path, **query):
    response = create_client(user).get(f"/api/v1{path}", camelize_keys(query))
    assert response.status_code == 200, response.json()
    return response.json()


def post_json(user, path, **body):
    return create_client(user).post(f"/api/v1{path}", camelize_keys(body), format="json")


def post_leave(user, actor=None, **overrides):
    body = {"type": "annual", "start": TUESDAY, "end": TUESDAY, "reason": "Wedding", **overrides}
    return post_json(actor or user, "/leave-requests", user_id=user.id, **body)


def post_correction(user, actor=None, **overrides):
    body = {"kind": "correction", "date": MONDAY, "in_at": "08:00", "out_at": "17:00", **overrides}
    return post_json(actor or user, "/attendance-requests", user_id=user.id, **body)


def post_overtime(user, actor=None, **overrides):
    body = {"kind": "overtime", "date": MONDAY, "hours": 1.5, **overrides}
    return post_json(actor or user, "/attendance-requests", user_id=user.id, **body)


def file_leave(user, **overrides):
    return _get_created_record(post_leave(user, **overrides))


def file_correction(user, **overrides):
    return _get_created_record(post_correction(user, **overrides))


def file_overtime(user, **overrides):
    return _get_created_record(post_overtime(user, **overrides))


def get_request(viewer, request):
    return get_json(viewer, f"/requests/{request['id']}")


def approve_request(actor, request):
    return post_json(actor, f"/requests/{request['id']}/decision", decision="approved")


def reject_request(actor, request, comment="Slab pour"):
    path = f"/requests/{request['id']}/decision"
    return post_json(actor, path, decision="rejected", comment=comment)


def cancel_request(actor, request):
    return post_json(actor, f"/requests/{request['id']}/cancel")


def list_result_ids(user, path, **query):
    return [result["id"] for result in get_json(user, path, **query)["results"]]


def create_proxy_punch(user, actor, **overrides):
    photo = build_upload(read_portrait("no-face"))
    return _get_created_record(post_punch(user, actor, method="selfie", photo=photo, **overrides))


def _get_created_record(response):
    assert response.status_code == 201, response.json()
    return response.json()
