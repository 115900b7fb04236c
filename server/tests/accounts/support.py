import secrets

from rest_framework.test import APIClient

PASSWORD = secrets.token_urlsafe()


def sign_in(user, **overrides):
    credentials = {"companyId": user.company_id, "username": user.username, "password": PASSWORD}
    return APIClient().post("/api/v1/auth/login", {**credentials, **overrides})
