import type { ReactElement } from 'react';

import { addMonths, type DateRange, getPeriod } from '../../domain/time';
import { useLocalDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { MonthSwitcher } from '../controls/MonthSwitcher';

interface MonthSelectorProps {
  month: DateRange;
  onChange: (month: DateRange) => void;
}

/** Steps through months, up to the current one. */
export function MonthSelector({
  month,
  onChange,
}: MonthSelectorProps): ReactElement {
  const { formatDate } = useFormatter();
  const localDate = useLocalDate();
  const previousMonth = getPeriod(addMonths(month.from, -1), 'month');
  const nextMonth = getPeriod(addMonths(month.from, 1), 'month');

  return (
    <MonthSwitcher
      label={formatDate(month.from, 'monthYear')}
      previous={{
        label: formatDate(previousMonth.from, 'month'),
        onPress: () => onChange(previousMonth),
      }}
      next={{
        label: formatDate(nextMonth.from, 'month'),
        onPress: () => onChange(nextMonth),
        isDisabled: nextMonth.from > localDate,
      }}
    />
  );
}
