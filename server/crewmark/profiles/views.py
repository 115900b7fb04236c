from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from crewmark.accounts.authentication import get_caller
from crewmark.accounts.selectors import list_current_assignments
from crewmark.accounts.serializers import AssignmentSerializer, TokenPairSerializer
from crewmark.attendance.selectors.days import list_day_summaries
from crewmark.attendance.serializers.days import DayRangeQuerySerializer, DaySummarySerializer
from crewmark.attendance.serializers.today import TodaySerializer, serialize_today
from crewmark.common.views import serialize_item, serialize_list, validate_body, validate_query
from crewmark.profiles.selectors import get_profile
from crewmark.profiles.serializers import (
    PasswordChangeSerializer,
    PreferencesSerializer,
    ProfileSerializer,
)
from crewmark.profiles.services import change_password, update_preferences


class ProfileView(APIView):
    @extend_schema(operation_id="getProfile", responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        return Response(serialize_item(get_profile(get_caller(request)), ProfileSerializer))

    @extend_schema(
        operation_id="updatePreferences", request=PreferencesSerializer, responses=ProfileSerializer
    )
    def patch(self, request: Request) -> Response:
        update_preferences(get_caller(request), **validate_body(request, PreferencesSerializer))
        return self.get(request)


class PasswordView(APIView):
    @extend_schema(
        operation_id="changePassword",
        request=PasswordChangeSerializer,
        responses=TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        body = validate_body(request, PasswordChangeSerializer)
        tokens = change_password(user=get_caller(request), **body)
        return Response(serialize_item(tokens, TokenPairSerializer))


class TodayView(APIView):
    @extend_schema(operation_id="getToday", responses=TodaySerializer)
    def get(self, request: Request) -> Response:
        return Response(serialize_today(get_caller(request)))


class OwnDayListView(APIView):
    @extend_schema(
        operation_id="listOwnDays",
        parameters=[DayRangeQuerySerializer],
        responses=DaySummarySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = validate_query(request, DayRangeQuerySerializer)
        summaries = list_day_summaries(user=get_caller(request), **query)
        return Response(serialize_list(summaries, DaySummarySerializer))


class OwnAssignmentListView(APIView):
    @extend_schema(operation_id="listOwnAssignments", responses=AssignmentSerializer(many=True))
    def get(self, request: Request) -> Response:
        user = get_caller(request)
        assignments = list_current_assignments(user.company).filter(user=user)
        return Response(serialize_list(assignments, AssignmentSerializer))
