from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from crewmark.accounts.authentication import get_caller
from crewmark.common.views import validate_body
from crewmark.notifications.models import Notification
from crewmark.notifications.selectors import list_notifications, list_unread_notifications
from crewmark.notifications.serializers import (
    MarkReadSerializer,
    NotificationSerializer,
    UnreadCountSerializer,
)
from crewmark.notifications.services import mark_notifications_read


@extend_schema_view(get=extend_schema(operation_id="listNotifications"))
class NotificationListView(ListAPIView[Notification]):
    serializer_class = NotificationSerializer

    def get_queryset(self) -> QuerySet[Notification]:
        return list_notifications(get_caller(self.request))


class UnreadCountView(APIView):
    @extend_schema(operation_id="getUnreadNotificationCount", responses=UnreadCountSerializer)
    def get(self, request: Request) -> Response:
        return Response({"unread_count": list_unread_notifications(get_caller(request)).count()})


class MarkReadView(APIView):
    @extend_schema(
        operation_id="markNotificationsRead", request=MarkReadSerializer, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        body = validate_body(request, MarkReadSerializer)
        mark_notifications_read(user=get_caller(request), **body)
        return Response(status=status.HTTP_204_NO_CONTENT)
