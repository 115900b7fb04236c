from django.urls import path

from crewmark.reports import views

urlpatterns = [
    path("reports", views.ReportView.as_view()),
    path("reports/export", views.ReportExportView.as_view()),
    path("reports/filter-options", views.FilterOptionsView.as_view()),
]
