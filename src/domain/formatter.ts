import type { TFunction } from 'i18next';

import {
  type DateRange,
  getClockTime,
  getLocalDate,
  getWeekday,
  type Instant,
} from './time';

const MONTH_KEYS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
] as const;
const WEEKDAY_KEYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

/** Each style is a template under `formats.date`. */
export type DateStyle =
  | 'day'
  | 'dayMonth'
  | 'dayMonthYear'
  | 'full'
  | 'long'
  | 'month'
  | 'monthYear'
  | 'short'
  | 'weekday'
  | 'weekdayDay';

export interface Formatter {
  formatDate: (date: string, style: DateStyle) => string;
  formatDateRange: (range: DateRange) => string;
  /** A missing time is a dash. */
  formatTime: (instant: Instant | null) => string;
  formatDateTime: (instant: Instant) => string;
  formatDuration: (minuteCount: number) => string;
  formatDistance: (distanceM: number) => string;
  formatNumber: (value: number) => string;
}

/** Formats in the language of `t`. Times are in `timezone`, whatever the phone's own is. */
export function createFormatter(t: TFunction, timezone: string): Formatter {
  function formatDate(date: string, style: DateStyle): string {
    const monthKey = MONTH_KEYS[Number(date.slice(5, 7)) - 1] ?? 'jan';
    const weekdayKey = WEEKDAY_KEYS[getWeekday(date)] ?? 'sun';
    return t(`formats.date.${style}`, {
      year: date.slice(0, 4),
      month: t(`formats.month.${monthKey}`),
      shortMonth: t(`formats.shortMonth.${monthKey}`),
      day: Number(date.slice(8)),
      weekday: t(`formats.weekday.${weekdayKey}`),
      shortWeekday: t(`formats.shortWeekday.${weekdayKey}`),
    });
  }

  function formatDateRange({ from, to }: DateRange): string {
    const end = formatDate(to, 'dayMonth');
    if (from === to) {
      return end;
    }
    const isSameMonth = from.slice(0, 7) === to.slice(0, 7);
    return isSameMonth
      ? `${formatDate(from, 'day')}–${end}`
      : `${formatDate(from, 'dayMonth')} – ${end}`;
  }

  function formatNumber(value: number): string {
    return String(value).replace('.', t('formats.decimalSeparator'));
  }

  function formatDistance(distanceM: number): string {
    const metres = Math.round(distanceM);
    return metres < 1000
      ? t('formats.metres', { value: metres })
      : t('formats.kilometres', {
          value: formatNumber(Math.round(metres / 100) / 10),
        });
  }

  return {
    formatDate,
    formatDateRange,
    formatDistance,
    formatNumber,
    formatTime: instant =>
      instant === null ? '—' : getClockTime(instant, timezone),
    formatDateTime: instant =>
      t('formats.dateTime', {
        date: formatDate(getLocalDate(instant, timezone), 'short'),
        time: getClockTime(instant, timezone),
      }),
    formatDuration: minuteCount =>
      t('formats.duration', {
        hours: Math.floor(minuteCount / 60),
        minutes: String(minuteCount % 60).padStart(2, '0'),
      }),
  };
}

/** Joins the parts of a subtitle, leaving out those that are missing. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
