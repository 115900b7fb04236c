from crewmark.attendance.models.day_summary import DaySummary
from crewmark.attendance.models.punch import Punch
from crewmark.attendance.models.requests import AttendanceRequest, LeaveRequest

__all__ = ["AttendanceRequest", "DaySummary", "LeaveRequest", "Punch"]
