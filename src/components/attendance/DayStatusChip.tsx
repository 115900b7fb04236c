import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DaySummary } from '../../api/generated/types.gen';
import type { Tone } from '../../theme/palettes';
import { StatusChip } from '../display/StatusChip';
import { DAY_STATUS_TONES } from './statusTones';

type StatusFields = Pick<DaySummary, 'status' | 'holidayName' | 'isWorkingDay'>;

export function DayStatusChip({ day }: { day: StatusFields }): ReactElement {
  const { t } = useTranslation();
  return <StatusChip {...describeDayStatus(day, t)} />;
}

export function describeDayStatus(
  day: StatusFields,
  t: TFunction,
): { label: string; tone: Tone } {
  const nonWorkingStatus = day.holidayName ? 'holiday' : 'day_off';
  const status =
    day.status ?? (day.isWorkingDay ? 'not_due' : nonWorkingStatus);
  return {
    label: t(`timesheet.status.${status}`),
    tone: day.status ? DAY_STATUS_TONES[day.status] : 'neutral',
  };
}
