from django.urls import path

from crewmark.faces import views

urlpatterns = [
    path("faces/<uuid:user_id>", views.FaceEnrolmentView.as_view()),
    path("faces/<uuid:user_id>/enrol", views.EnrolFaceView.as_view()),
]
