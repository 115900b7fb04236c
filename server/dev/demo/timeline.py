from dataclasses import dataclass
from datetime import date, datetime, time
from functools import cached_property

from crewmark.attendance.rules.clock import DAY, build_instant, list_dates
from crewmark.attendance.rules.schedule import build_day_schedule
from crewmark.companies.models import Company, PunchPolicy
from crewmark.companies.selectors import get_holiday_names

SCENARIO_REACH = 180 * DAY


@dataclass(frozen=True)
class Timeline:
    """The period that one start of the demo fills in, and the working dates around it."""

    company: Company
    day_policy: PunchPolicy
    filled_until: datetime
    now: datetime

    @property
    def today(self) -> date:
        return self.company.get_local_date(self.now)

    def includes_instant(self, instant: datetime) -> bool:
        return self.filled_until < instant <= self.now

    def get_date(self, working_day_offset: int) -> date:
        """Return the date that many working days from today, which counts as one itself."""
        return self._working_dates[self._working_dates.index(self.today) + working_day_offset]

    def get_instant(self, working_day_offset: int, clock_time: time) -> datetime:
        return build_instant(self.get_date(working_day_offset), clock_time, self.company.zone)

    @cached_property
    def _working_dates(self) -> list[date]:
        start_date, end_date = self.today - SCENARIO_REACH, self.today + SCENARIO_REACH
        holidays = get_holiday_names(company=self.company, start_date=start_date, end_date=end_date)
        return [
            work_date
            for work_date in list_dates(start_date, end_date)
            if work_date == self.today or (self._has_shift(work_date) and work_date not in holidays)
        ]

    def _has_shift(self, work_date: date) -> bool:
        return build_day_schedule(self.day_policy, self.company.zone, work_date).is_working_weekday
