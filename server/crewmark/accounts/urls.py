from django.urls import path

from crewmark.accounts import views

urlpatterns = [
    path("auth/resolve", views.ResolveCompanyView.as_view()),
    path("auth/login", views.SignInView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("auth/logout", views.SignOutView.as_view()),
]
