import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DaySummary } from '../../api/generated/types.gen';
import { Text } from '../../components/display/Text';
import { joinDetails } from '../../domain/formatter';
import type { PunchWindow } from '../../domain/schedule';
import { countMinutes } from '../../domain/time';
import { useClockValue } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';

const COUNTDOWN_MINUTES = 60;

interface TodayCaptionProps {
  hasStarted: boolean;
  summary: DaySummary | undefined;
  windows: PunchWindow[];
}

/** The line under the counter: what it counts, or why it has not started. */
export function TodayCaption({
  hasStarted,
  summary,
  windows,
}: TodayCaptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();

  function getCaption(now: number): string {
    if (hasStarted) {
      return joinDetails(
        t('home.hoursToday'),
        Boolean(summary?.flaggedPunchCount) && t('punch.outcome.flagged'),
      );
    }
    if (summary && !summary.isWorkingDay) {
      return summary.holidayName ?? t('timesheet.status.day_off');
    }
    if (summary?.leaveType) {
      return t(`timesheet.leaveType.${summary.leaveType}`);
    }
    const startsAt = windows[0]?.startsAt ?? now;
    const minutes = countMinutes(now, startsAt);
    if (minutes === 0) {
      return t('home.hoursToday');
    }
    return minutes <= COUNTDOWN_MINUTES
      ? t('home.shiftStartsIn', { minutes })
      : t('home.shiftStartsAt', { time: formatTime(startsAt) });
  }

  return (
    <Text variant="caption" color="muted" align="center" numberOfLines={2}>
      {useClockValue(getCaption)}
    </Text>
  );
}
