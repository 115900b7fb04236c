import ChartPie from 'lucide-react-native/icons/chart-pie';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AllowanceImpact } from '../../api/generated/types.gen';
import { IconCaption } from '../../components/display/IconCaption';
import { useFormatter } from '../../hooks/useFormatter';

/** What would be left of each year's allowance, or by how much it would be exceeded. */
export function AllowanceImpacts({
  impacts,
}: {
  impacts: AllowanceImpact[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  return (
    <>
      {impacts.map(({ year, allowanceDayCount, remainingDayCount }) => {
        const count = Math.abs(remainingDayCount);
        const values = {
          year,
          days: formatNumber(count),
          allowance: formatNumber(allowanceDayCount),
        };
        return remainingDayCount < 0 ? (
          <IconCaption key={year} icon={TriangleAlert} tone="warning">
            {t('leave.allowance.exceeded', { ...values, count })}
          </IconCaption>
        ) : (
          <IconCaption key={year} icon={ChartPie}>
            {t('leave.allowance.remaining', values)}
          </IconCaption>
        );
      })}
    </>
  );
}
