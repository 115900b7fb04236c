from django.urls import path

from crewmark.reports.team import views

urlpatterns = [
    path("team/board", views.TeamBoardView.as_view()),
    path("team/direct-reports", views.DirectReportListView.as_view()),
    path("team/members/<uuid:user_id>", views.MemberView.as_view()),
    path("team/members/<uuid:user_id>/days", views.MemberDayListView.as_view()),
]
