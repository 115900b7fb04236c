import type { TFunction } from 'i18next';

import {
  addDays,
  addMonths,
  countDays,
  type DateRange,
  getPeriod,
} from '../../../domain/time';

const MAX_REPORT_DAY_COUNT = 366;

export const RANGE_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
] as const;

/** A preset is kept by name, so that it moves on at midnight. */
export type RangeChoice = (typeof RANGE_PRESETS)[number] | DateRange;

export function resolveRange(choice: RangeChoice, today: string): DateRange {
  switch (choice) {
    case 'today':
      return { from: today, to: today };
    case 'yesterday':
      return resolveRange('today', addDays(today, -1));
    case 'last7Days':
      return { from: addDays(today, -6), to: today };
    case 'thisWeek':
      return { ...getPeriod(today, 'isoWeek'), to: today };
    case 'lastWeek':
      return getPeriod(addDays(today, -7), 'isoWeek');
    case 'thisMonth':
      return { ...getPeriod(today, 'month'), to: today };
    case 'lastMonth':
      return getPeriod(addMonths(today, -1), 'month');
    default:
      return choice;
  }
}

export function findRangeError(
  range: DateRange,
  t: TFunction,
): string | undefined {
  if (range.to < range.from) {
    return t('leave.form.endBeforeStart');
  }
  return countDays(range) > MAX_REPORT_DAY_COUNT
    ? t('reports.range.tooLong', { max: MAX_REPORT_DAY_COUNT })
    : undefined;
}

/** Whether a day of the month alone tells the dates of `range` apart at a glance. */
export function isMonthEvident(range: DateRange): boolean {
  return countDays(range) <= 7 || range.to <= getPeriod(range.from, 'month').to;
}
