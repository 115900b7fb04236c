from typing import Any

from rest_framework import serializers

from crewmark.attendance.choices import DayStatus
from crewmark.attendance.serializers.days import DaySummarySerializer
from crewmark.common.serializers import DateRangeSerializer, NamedRecordSerializer
from crewmark.reports.exports.services import DEFAULT_EXPORT_ORDERING, ExportLayout
from crewmark.reports.filter_options import FilterOptions
from crewmark.reports.rows import ORDERINGS
from crewmark.reports.totals import Totals

MAX_REPORT_DAY_COUNT = 366
MAX_SEARCH_LENGTH = 100


class ReportFilterSerializer(DateRangeSerializer):
    max_day_count = MAX_REPORT_DAY_COUNT

    department_id = serializers.UUIDField(required=False)
    designation_id = serializers.UUIDField(required=False)
    project_id = serializers.UUIDField(
        required=False,
        help_text="Counts only this project's minutes, and keeps the absences, leave and "
        "overtime of the people assigned to it.",
    )
    status = serializers.ChoiceField(DayStatus.choices, required=False)
    search = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=MAX_SEARCH_LENGTH,
        help_text="Each word must occur in the person's name, username, department or "
        "designation, whatever its case and accents.",
    )


class ReportQuerySerializer(ReportFilterSerializer):
    ordering = serializers.ChoiceField(
        ORDERINGS,
        default="-date",
        help_text="`firstInTime` and `lastOutTime` compare the time of day, whatever the date.",
    )


class ExportQuerySerializer(ReportFilterSerializer):
    layout = serializers.ChoiceField(ExportLayout.choices, default=ExportLayout.DAILY.value)
    ordering = serializers.ChoiceField(
        ORDERINGS, default=DEFAULT_EXPORT_ORDERING, help_text="A summary is always by name."
    )


class ReportRowSerializer(DaySummarySerializer):
    username = serializers.CharField(source="user.username")
    display_name = serializers.CharField(source="user.display_name")
    department_id = serializers.UUIDField(source="user.department_id", allow_null=True)
    department_name = serializers.CharField(source="user.department.name", allow_null=True)
    designation_id = serializers.UUIDField(source="user.designation_id", allow_null=True)
    designation_name = serializers.CharField(source="user.designation.name", allow_null=True)
    worked_minutes = serializers.IntegerField(source="counted_minutes")


class ReportTotalsSerializer(serializers.Serializer[Totals]):
    row_count = serializers.IntegerField()
    worked_minutes = serializers.IntegerField()
    overtime_minutes = serializers.IntegerField()
    leave_day_count = serializers.FloatField()
    present_count = serializers.IntegerField(source="status_counts.present")
    late_count = serializers.IntegerField(source="status_counts.late")
    checked_out_count = serializers.IntegerField(source="status_counts.checked_out")
    on_leave_count = serializers.IntegerField(source="status_counts.on_leave")
    absent_count = serializers.IntegerField(source="status_counts.absent")


class ReportDateTotalsSerializer(ReportTotalsSerializer):
    date = serializers.DateField()


class ReportPageSerializer(serializers.Serializer[Any]):
    results = ReportRowSerializer(many=True)
    next = serializers.CharField(allow_null=True)
    totals = ReportTotalsSerializer(help_text="Covers the whole filter, not the page.")
    date_totals = ReportDateTotalsSerializer(many=True, help_text="One per date in the range.")


class ReportFilterOptionsSerializer(serializers.Serializer[FilterOptions]):
    departments = NamedRecordSerializer(many=True)
    designations = NamedRecordSerializer(many=True)
    projects = NamedRecordSerializer(many=True)
