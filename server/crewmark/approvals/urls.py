from django.urls import path

from crewmark.approvals.views import inbox, leave, requests, reviews

urlpatterns = [
    path("leave-balances", leave.LeaveBalanceListView.as_view()),
    path("leave-requests", leave.LeaveRequestListView.as_view()),
    path("leave-requests/preview", leave.LeavePreviewView.as_view()),
    path("attendance-requests", requests.AttendanceRequestListView.as_view()),
    path("requests/approver", requests.RequestApproverView.as_view()),
    path("requests/<uuid:request_id>", requests.RequestView.as_view()),
    path("requests/<uuid:request_id>/cancel", requests.RequestCancelView.as_view()),
    path("requests/<uuid:request_id>/decision", requests.RequestDecisionView.as_view()),
    path("punches/<uuid:punch_id>/review", reviews.PunchReviewView.as_view()),
    path("approvals", inbox.PendingRequestListView.as_view()),
    path("approvals/counts", inbox.ApprovalCountsView.as_view()),
    path("approvals/punches", inbox.FlaggedPunchListView.as_view()),
    path("approvals/punches/accept-delayed", inbox.AcceptDelayedPunchesView.as_view()),
    path("team/missed-outs", inbox.MissedOutListView.as_view()),
]
