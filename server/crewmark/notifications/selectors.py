from django.db.models import QuerySet

from crewmark.accounts.models import User
from crewmark.notifications.models import Notification


def list_notifications(user: User) -> QuerySet[Notification]:
    return Notification.objects.filter(user=user).order_by("-created_at", "id")


def list_unread_notifications(user: User) -> QuerySet[Notification]:
    return Notification.objects.filter(user=user, read=False)
