import type { TFunction } from 'i18next';

import type { DaySummary, Pair } from '../api/generated/types.gen';
import type { Formatter } from './formatter';

interface DayDescription {
  title: string;
  detail: string;
}

/** Returns the days worth a row in a timesheet, latest first: not blank days off, nor the future. */
export function listTimesheetDays(
  days: readonly DaySummary[],
  localDate: string,
): DaySummary[] {
  const hasRecord = (day: DaySummary): boolean =>
    day.status !== null ||
    day.holidayName !== null ||
    day.overtimeMinutes > 0 ||
    day.flaggedPunchCount > 0;
  return days
    .filter(
      day =>
        day.pairs.length > 0 ||
        day.date === localDate ||
        (day.date < localDate && hasRecord(day)),
    )
    .reverse();
}

export function describePairEnd(
  pair: Pair,
  t: TFunction,
  { formatTime }: Formatter,
): string {
  if (pair.outAt) {
    return formatTime(pair.outAt);
  }
  return pair.state === 'open' ? t('timesheet.now') : t('timesheet.noOut');
}

export function describeDay(
  day: DaySummary,
  t: TFunction,
  formatter: Formatter,
): DayDescription {
  const lastPair = day.pairs.at(-1);
  if (day.firstIn && lastPair) {
    const locationNames = new Set(
      day.pairs.map(pair => pair.siteName ?? pair.projectName),
    );
    return {
      title: `${formatter.formatTime(day.firstIn)} – ${describePairEnd(lastPair, t, formatter)}`,
      detail: [...locationNames].join(', '),
    };
  }
  if (day.leaveType && day.isWorkingDay) {
    return {
      title: t(`timesheet.leaveType.${day.leaveType}`),
      detail: day.isHalfDayLeave
        ? t('timesheet.halfDay')
        : t('timesheet.fullDay'),
    };
  }
  return {
    title: day.holidayName ?? t('timesheet.noPunches'),
    detail:
      day.overtimeMinutes > 0
        ? t('timesheet.overtimeDuration', {
            duration: formatter.formatDuration(day.overtimeMinutes),
          })
        : describeShift(day, t, formatter),
  };
}

function formatShiftTimes(
  { windows }: DaySummary,
  { formatTime }: Formatter,
): string {
  return windows
    .map(
      ({ startsAt, endsAt }) =>
        `${formatTime(startsAt)} – ${formatTime(endsAt)}`,
    )
    .join(', ');
}

export function describeShift(
  day: DaySummary,
  t: TFunction,
  formatter: Formatter,
): string {
  return day.isWorkingDay && day.windows.length > 0
    ? t('timesheet.shiftTimes', { times: formatShiftTimes(day, formatter) })
    : '';
}
