import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LeaveBalance } from '../../api/generated/types.gen';
import { zLeaveType } from '../../api/generated/zod.gen';
import { StatRow } from '../../components/display/StatRow';
import { Text } from '../../components/display/Text';
import { Card } from '../../components/layout/Card';
import { useFormatter } from '../../hooks/useFormatter';

interface LeaveBalanceCardProps {
  year: number;
  /** Undefined until loaded. */
  balances: LeaveBalance[] | undefined;
}

export function LeaveBalanceCard({
  year,
  balances,
}: LeaveBalanceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  const stats = zLeaveType.options.map(type => {
    const label = t(`leave.type.${type}`);
    const balance = balances?.find(candidate => candidate.type === type);
    if (!balance) {
      return { label, value: '—' };
    }
    const { usedDayCount, allowanceDayCount } = balance;
    if (allowanceDayCount === null) {
      return { label, value: formatNumber(usedDayCount) };
    }
    return {
      label,
      value: `${formatNumber(usedDayCount)} / ${formatNumber(allowanceDayCount)}`,
      tone: usedDayCount > allowanceDayCount ? ('warning' as const) : undefined,
    };
  });

  return (
    <Card>
      <Text variant="caption" color="muted">
        {t('leave.daysUsed', { year })}
      </Text>
      <StatRow stats={stats} />
    </Card>
  );
}
