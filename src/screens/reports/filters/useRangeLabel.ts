import type { DateRange } from '../../../domain/time';
import { useLocalDate } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';

/** Formats `range`, with years unless it lies within the current one. */
export function useRangeLabel(range: DateRange): string {
  const { formatDate, formatDateRange } = useFormatter();
  const currentYear = useLocalDate().slice(0, 4);
  const ends = [...new Set([range.from, range.to])];

  return ends.every(date => date.startsWith(currentYear))
    ? formatDateRange(range)
    : ends.map(date => formatDate(date, 'dayMonthYear')).join(' – ');
}
