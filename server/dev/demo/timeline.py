from dataclasses import dataclass
from datetime import date, datetime
from functools import cached_property

from crewmark.attendance.rules.clock import DAY, list_dates
from crewmark.attendance.rules.schedule import build_day_schedule
from crewmark.companies.models import Company, PunchPolicy
from crewmark.companies.selectors import get_holiday_names

SCENARIO_REACH = 60 * DAY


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

    @cached_property
    def recent_dates(self) -> list[date]:
        """Today, then the working dates before it, latest first."""
        past_dates = self._list_working_dates(self.today - SCENARIO_REACH, self.today - DAY)
        return [self.today, *reversed(past_dates)]

    def _list_working_dates(self, start_date: date, end_date: date) -> list[date]:
        holidays = get_holiday_names(company=self.company, start_date=start_date, end_date=end_date)
        return [
            work_date
            for work_date in list_dates(start_date, end_date)
            if work_date not in holidays
            and build_day_schedule(self.day_policy, self.company.zone, work_date).is_working_weekday
        ]
