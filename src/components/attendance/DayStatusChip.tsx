import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DaySummary } from '../../api/generated/types.gen';
import { StatusChip } from '../display/StatusChip';
import { DAY_STATUS_TONES } from './statusTones';

interface DayStatusChipProps {
  day: Pick<DaySummary, 'status' | 'holidayName' | 'isWorkingDay'>;
}

export function DayStatusChip({ day }: DayStatusChipProps): ReactElement {
  const { t } = useTranslation();
  if (day.status) {
    return (
      <StatusChip
        tone={DAY_STATUS_TONES[day.status]}
        label={t(`timesheet.status.${day.status}`)}
      />
    );
  }
  const nonWorkingStatus = day.holidayName ? 'holiday' : 'day_off';
  return (
    <StatusChip
      tone="neutral"
      label={t(
        `timesheet.status.${day.isWorkingDay ? 'not_due' : nonWorkingStatus}`,
      )}
    />
  );
}
