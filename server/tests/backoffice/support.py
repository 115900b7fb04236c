"""Helpers that drive the back office as a browser would."""

import csv
from io import BytesIO, StringIO

from django.test import Client
from django.urls import reverse
from openpyxl import Workbook

from crewmark.accounts.models import User

PASSWORD = "correct-horse-42"


def create_browser(user):
    browser = Client()
    browser.force_login(user)
    return browser


def build_url(model, view_name="changelist"):
    return reverse(f"admin:{model._meta.app_label}_{model._meta.model_name}_{view_name}")


def build_record_url(record, view_name="change"):
    url_name = f"admin:{record._meta.app_label}_{record._meta.model_name}_{view_name}"
    return reverse(url_name, args=[record.pk])


def list_forms(response):
    forms = [response.context["adminform"].form]
    for inline in response.context["inline_admin_formsets"]:
        forms += [inline.formset.management_form, *inline.formset.forms]
    return forms


def submit_form(browser, url, **changes):
    """Open the form at `url`, and submit its current values with `changes`."""
    values = {
        field.html_name: field.value() for form in list_forms(browser.get(url)) for field in form
    }
    data = {name: value for name, value in (values | changes).items() if value is not None}
    return browser.post(url, data)


def get_form_errors(response):
    return response.context["adminform"].form.errors


def delete_record(browser, record):
    return browser.post(build_record_url(record, "delete"), {"post": "yes"})


def get_user(company, username):
    return User.objects.get(company=company, username=username)


def parse_csv(text):
    return list(csv.DictReader(StringIO(text.removeprefix("\ufeff"))))


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def serialize_workbook(workbook):
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()
