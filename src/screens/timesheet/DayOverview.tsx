import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DaySummary } from '../../api/generated/types.gen';
import { DayStatusChip } from '../../components/attendance/DayStatusChip';
import { TimezoneNote } from '../../components/attendance/TimezoneNote';
import { Avatar } from '../../components/display/Avatar';
import { StatRow } from '../../components/display/StatRow';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { Divider } from '../../components/layout/Divider';
import { ListRow } from '../../components/layout/ListRow';
import { describeShift } from '../../domain/dayDescription';
import { joinDetails } from '../../domain/formatter';
import { countLiveMinutes } from '../../domain/liveDay';
import { useClockValue } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';

interface DayOverviewProps {
  day: DaySummary;
  displayName: string;
  onFixMissedOut?: () => void;
}

export function DayOverview({
  day,
  displayName,
  onFixMissedOut,
}: DayOverviewProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const workedMinutes = useClockValue(now => countLiveMinutes(day.pairs, now));

  return (
    <>
      <Card>
        <ListRow
          padding="none"
          leading={<Avatar name={displayName} />}
          title={displayName}
          subtitle={day.holidayName ?? describeShift(day, t, formatter)}
          trailing={<DayStatusChip day={day} />}
        />
        <Divider />
        <StatRow
          stats={[
            {
              label: t('timesheet.worked'),
              value: formatter.formatDuration(workedMinutes),
            },
            {
              label: t('timesheet.overtime'),
              value: formatter.formatDuration(day.overtimeMinutes),
            },
          ]}
        />
        <TimezoneNote />
      </Card>
      {day.leaveType && day.isWorkingDay && (
        <Banner
          tone="info"
          message={joinDetails(
            t(`timesheet.leaveType.${day.leaveType}`),
            day.isHalfDayLeave
              ? t('timesheet.halfDay')
              : t('timesheet.fullDay'),
          )}
        />
      )}
      {day.hasMissedOut && (
        <Banner
          tone="warning"
          icon={ClockAlert}
          message={t('timesheet.missedOutNotice')}
          action={
            onFixMissedOut && {
              label: t('timesheet.fix'),
              onPress: onFixMissedOut,
            }
          }
        />
      )}
    </>
  );
}
