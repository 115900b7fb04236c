from django.http import StreamingHttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from crewmark.accounts.authentication import IsSupervisor, get_caller
from crewmark.attendance.services.absences import record_absences
from crewmark.common.csv_writing import build_csv_response
from crewmark.common.pagination import NextPagePagination, PageQuerySerializer
from crewmark.common.views import serialize_item, validate_query
from crewmark.reports.exports.services import export_report
from crewmark.reports.filter_options import get_filter_options
from crewmark.reports.filters import ReportFilter, build_team_scope, select_report_days
from crewmark.reports.rows import load_rows, sort_days
from crewmark.reports.serializers import (
    ExportQuerySerializer,
    ReportFilterOptionsSerializer,
    ReportPageSerializer,
    ReportQuerySerializer,
)
from crewmark.reports.totals import compute_totals


class ReportView(APIView):
    permission_classes = [IsSupervisor]

    @extend_schema(
        operation_id="getReport",
        parameters=[ReportQuerySerializer, PageQuerySerializer],
        responses=ReportPageSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_query(request, ReportQuerySerializer)
        ordering = query.pop("ordering")
        report_filter = ReportFilter(**query)
        scope = build_team_scope(get_caller(request))
        record_absences(scope.company)

        days = select_report_days(scope, report_filter)
        # A summary is a wide row, so only ids are sorted.
        sorted_ids = sort_days(days, ordering, scope.company.zone).values_list("id", flat=True)
        paginator = NextPagePagination()
        row_ids = paginator.paginate_queryset(sorted_ids, request)
        totals, date_totals = compute_totals(days, report_filter)
        page = {
            "results": load_rows(row_ids, report_filter),
            "next": paginator.next_url,
            "totals": totals,
            "date_totals": date_totals,
        }
        return Response(serialize_item(page, ReportPageSerializer))


class ReportExportView(APIView):
    permission_classes = [IsSupervisor]

    @extend_schema(
        operation_id="exportReport",
        parameters=[ExportQuerySerializer],
        responses={(200, "text/csv"): str},
    )
    def get(self, request: Request) -> StreamingHttpResponse:
        query = validate_query(request, ExportQuerySerializer)
        layout, ordering = query.pop("layout"), query.pop("ordering")
        supervisor = get_caller(request)
        file = export_report(
            actor=supervisor,
            scope=build_team_scope(supervisor),
            report_filter=ReportFilter(**query),
            layout=layout,
            ordering=ordering,
        )
        return build_csv_response(file.name, file.chunks)


class FilterOptionsView(APIView):
    permission_classes = [IsSupervisor]

    @extend_schema(operation_id="getReportFilterOptions", responses=ReportFilterOptionsSerializer)
    def get(self, request: Request) -> Response:
        options = get_filter_options(build_team_scope(get_caller(request)))
        return Response(serialize_item(options, ReportFilterOptionsSerializer))
