"""Attendance rules as pure functions: no database and no clock. Every instant is in UTC."""
