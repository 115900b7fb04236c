from django.urls import path

from crewmark.attendance import views

urlpatterns = [
    path("punches", views.PunchListView.as_view()),
    path("punches/<uuid:punch_id>", views.PunchView.as_view()),
    path("punches/<uuid:punch_id>/photo", views.PunchPhotoView.as_view()),
]
