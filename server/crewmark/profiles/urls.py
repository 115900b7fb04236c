from django.urls import path

from crewmark.profiles import views

urlpatterns = [
    path("me", views.ProfileView.as_view()),
    path("me/today", views.TodayView.as_view()),
    path("me/days", views.OwnDayListView.as_view()),
    path("me/assignments", views.OwnAssignmentListView.as_view()),
    path("auth/password", views.PasswordView.as_view()),
]
