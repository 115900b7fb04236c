from crewmark.approvals.services.submission import submit_leave
from crewmark.attendance.models import Punch
from tests.backoffice.support import build_url
from tests.support import FRIDAY, create_punch


def get_figures(browser):
    context = browser.get("/admin/").context
    return {item.label: item for item in context["status_figures"] + context["pending_figures"]}


def list_results(browser, url):
    return list(browser.get(url).context["cl"].result_list)


def test_figures_count_today_and_link_to_their_rows(browser, employee, set_clock):
    create_punch(employee, "in", "08:30")
    set_clock("09:00")

    figures = get_figures(browser)

    assert (figures["Late"].count, figures["Absent"].count) == (1, 2)
    assert list_results(browser, figures["Late"].url) == [employee.days.get()]


def test_requests_without_approver_are_listed(browser, employee, manager):
    submit_leave(actor=employee, user=employee, type="sick", start=FRIDAY, end=FRIDAY)
    leave, _ = submit_leave(actor=manager, user=manager, type="sick", start=FRIDAY, end=FRIDAY)

    figure = get_figures(browser)["Leave requests with no approver"]

    assert figure.count == 1
    assert list_results(browser, figure.url) == [leave]


def test_checklist_is_shown_until_company_is_set_up(browser, request):
    assert "Set up your company" in browser.get("/admin/").text

    request.getfixturevalue("employee")

    assert "Set up your company" not in browser.get("/admin/").text


def test_times_are_in_company_timezone(browser, employee):
    create_punch(employee, "in", "08:05")

    assert "1 Mar 2027, 08:05" in browser.get(build_url(Punch)).text


def test_unknown_page_links_to_overview(browser):
    response = browser.get("/admin/unknown/")

    assert response.status_code == 404
    assert 'href="/admin/"' in response.text
