import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DaySummaryCard } from '../../components/attendance/DaySummaryCard';
import { MonthSelector } from '../../components/attendance/MonthSelector';
import { SyncBanner } from '../../components/attendance/SyncBanner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListScreen } from '../../components/screen/ListScreen';
import { TabHeader } from '../../components/screen/TabHeader';
import { listTimesheetDays } from '../../domain/dayDescription';
import { type DateRange, getPeriod } from '../../domain/time';
import { useLocalDate } from '../../hooks/useClock';
import { useListDaysQuery } from '../../store/endpoints/attendance';
import { MonthTotals } from './MonthTotals';

export function TimesheetScreen(): ReactElement {
  const { t } = useTranslation();
  const localDate = useLocalDate();
  const [selectedMonth, setMonth] = useState<DateRange>();
  // As a tab, the screen can stay mounted into the next month.
  const month = selectedMonth ?? getPeriod(localDate, 'month');
  const query = useListDaysQuery(month);
  const days = query.currentData;

  return (
    <ListScreen
      header={<TabHeader title={t('timesheet.title')} />}
      listHeader={
        <>
          <SyncBanner />
          <MonthSelector month={month} onChange={setMonth} />
          {days && <MonthTotals days={days} />}
        </>
      }
      query={{ ...query, data: days }}
      items={listTimesheetDays(days ?? [], localDate)}
      getItemKey={day => day.date}
      renderItem={day => <DaySummaryCard day={day} />}
      emptyState={
        <EmptyState
          icon={CalendarDays}
          title={t('timesheet.emptyTitle')}
          body={t('timesheet.emptyBody')}
        />
      }
    />
  );
}
