from django.urls import path

from crewmark.notifications.views import MarkReadView, NotificationListView, UnreadCountView

urlpatterns = [
    path("notifications", NotificationListView.as_view()),
    path("notifications/read", MarkReadView.as_view()),
    path("notifications/unread-count", UnreadCountView.as_view()),
]
