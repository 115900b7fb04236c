import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DaySummary } from '../../api/generated/types.gen';
import { StatRow } from '../../components/display/StatRow';
import { Card } from '../../components/layout/Card';
import { useFormatter } from '../../hooks/useFormatter';

/** Counts closed pairs only, so that it agrees with reports and the payroll export. */
export function MonthTotals({ days }: { days: DaySummary[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const workedMinutes = days.reduce(
    (total, day) => total + day.workedMinutes,
    0,
  );
  const overtimeMinutes = days.reduce(
    (total, day) => total + day.overtimeMinutes,
    0,
  );
  const lateDayCount = days.filter(day => day.status === 'late').length;

  return (
    <Card>
      <StatRow
        stats={[
          {
            label: t('timesheet.worked'),
            value: formatDuration(workedMinutes),
          },
          {
            label: t('timesheet.overtime'),
            value: formatDuration(overtimeMinutes),
          },
          {
            label: t('timesheet.lateDays', { count: lateDayCount }),
            value: String(lateDayCount),
          },
        ]}
      />
    </Card>
  );
}
