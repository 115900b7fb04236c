import { MissedOutAction } from './MissedOutAction';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DaySummary } from '../../api/generated/types.gen';
import { describeDay } from '../../domain/dayDescription';
import { joinDetails } from '../../domain/formatter';
import { countLiveMinutes } from '../../domain/liveDay';
import { useClockValue, useLocalDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import type { MemberReference } from '../../types/navigation';
import { DayCard } from '../display/DayCard';
import { StatusChip } from '../display/StatusChip';
import { Text } from '../display/Text';
import { DayStatusChip } from './DayStatusChip';
import { DAY_STATUS_TONES } from './statusTones';

interface DaySummaryCardProps {
  day: DaySummary;
  member?: MemberReference;
}

/** A day in a timesheet. It opens the day's detail, and offers Fix for a missed out. */
export function DaySummaryCard({
  day,
  member,
}: DaySummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const isToday = useLocalDate() === day.date;
  const duration = formatter.formatDuration(
    useClockValue(now => countLiveMinutes(day.pairs, now)),
  );
  const { title, detail } = describeDay(day, t, formatter);
  const routeParams = { date: day.date, member };

  const cardProps = {
    dayOfMonth: formatter.formatDate(day.date, 'day'),
    weekday: isToday
      ? t('timesheet.today')
      : formatter.formatDate(day.date, 'weekday'),
    tone: day.status ? DAY_STATUS_TONES[day.status] : 'neutral',
    title,
    onPress: () => navigation.navigate('DayDetail', routeParams),
  };

  if (day.hasMissedOut) {
    return (
      <DayCard
        {...cardProps}
        tone="danger"
        subtitle={
          day.workedMinutes > 0
            ? joinDetails(duration, t('timesheet.missedOut'))
            : t('timesheet.hoursNotCounted')
        }
        action={<MissedOutAction {...routeParams} />}
      />
    );
  }
  if (day.status === 'checked_out' && day.flaggedPunchCount === 0) {
    return (
      <DayCard
        {...cardProps}
        subtitle={detail}
        trailing={<Text variant="bodyStrong">{duration}</Text>}
      />
    );
  }
  return (
    <DayCard
      {...cardProps}
      subtitle={joinDetails(day.pairs.length > 0 && duration, detail)}
      trailing={
        day.flaggedPunchCount > 0 ? (
          <StatusChip tone="warning" label={t('punch.outcome.flagged')} />
        ) : (
          <DayStatusChip day={day} />
        )
      }
    />
  );
}
