from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from crewmark.accounts.authentication import IsSupervisor, get_caller
from crewmark.accounts.reporting_chain import get_visible_user
from crewmark.attendance.selectors.days import list_day_summaries
from crewmark.attendance.serializers.days import DayRangeQuerySerializer, DaySummarySerializer
from crewmark.attendance.services.absences import record_absences
from crewmark.common.views import serialize_list, validate_query
from crewmark.reports.team.board import list_board_members
from crewmark.reports.team.members import get_member_profile, list_direct_reports
from crewmark.reports.team.serializers import (
    DirectReportSerializer,
    TeamBoardSerializer,
    TeamMemberSerializer,
)


class TeamBoardView(APIView):
    permission_classes = [IsSupervisor]

    @extend_schema(operation_id="getTeamBoard", responses=TeamBoardSerializer)
    def get(self, request: Request) -> Response:
        supervisor = get_caller(request)
        record_absences(supervisor.company)
        return Response({"members": list_board_members(supervisor)})


class DirectReportListView(APIView):
    permission_classes = [IsSupervisor]

    @extend_schema(operation_id="listDirectReports", responses=DirectReportSerializer(many=True))
    def get(self, request: Request) -> Response:
        profiles = list_direct_reports(get_caller(request))
        return Response(serialize_list(profiles, DirectReportSerializer))


class MemberView(APIView):
    @extend_schema(operation_id="getTeamMember", responses=TeamMemberSerializer)
    def get(self, request: Request, user_id: UUID) -> Response:
        profile = get_member_profile(viewer=get_caller(request), user_id=user_id)
        return Response(TeamMemberSerializer(profile).data)


class MemberDayListView(APIView):
    @extend_schema(
        operation_id="listMemberDays",
        parameters=[DayRangeQuerySerializer],
        responses=DaySummarySerializer(many=True),
    )
    def get(self, request: Request, user_id: UUID) -> Response:
        user = get_visible_user(viewer=get_caller(request), user_id=user_id)
        query = validate_query(request, DayRangeQuerySerializer)
        summaries = list_day_summaries(user=user, **query)
        return Response(serialize_list(summaries, DaySummarySerializer))
