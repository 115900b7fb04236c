import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow } from '../../components/display/StatRow';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { joinDetails } from '../../domain/formatter';
import { useFormatter } from '../../hooks/useFormatter';
import type { LoadedReportPage } from '../../store/endpoints/reports';
import { DailyBars } from './DailyBars';

/** Memoized, so that typing a search does not redraw up to 366 bars. */
export const TotalsCard = memo(function TotalsCardContent({
  page,
}: {
  page: LoadedReportPage;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber } = useFormatter();
  const { rowCount, workedMinutes, overtimeMinutes } = page.totals;
  const { lateCount, absentCount, leaveDayCount } = page.totals;
  const details = joinDetails(
    lateCount > 0 && t('reports.totals.lateDays', { count: lateCount }),
    absentCount > 0 && t('reports.totals.absences', { count: absentCount }),
    leaveDayCount > 0 &&
      t('reports.totals.leaveDays', {
        count: leaveDayCount,
        days: formatNumber(leaveDayCount),
      }),
  );

  return (
    <Card>
      <StatRow
        stats={[
          {
            label: t('reports.totals.records', { count: rowCount }),
            value: formatNumber(rowCount),
          },
          {
            label: t('timesheet.worked'),
            value: formatDuration(workedMinutes),
          },
          {
            label: t('timesheet.overtime'),
            value: formatDuration(overtimeMinutes),
          },
        ]}
      />
      {page.dateTotals.length > 1 && <DailyBars page={page} />}
      {details ? (
        <Text variant="caption" color="muted" align="center">
          {details}
        </Text>
      ) : null}
    </Card>
  );
});
