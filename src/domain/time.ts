/** Dates are `YYYY-MM-DD`, clock times are `HH:mm`, and a timezone is always the company's. */
// This build is 44 KB instead of 729 KB. It covers five years either side of its release.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

const DATE_FORMAT = 'YYYY-MM-DD';

/** Milliseconds since the epoch, or an ISO 8601 timestamp with an offset. */
export type Instant = number | string;

/** Both ends are included. */
export interface DateRange {
  from: string;
  to: string;
}

export function truncateToMinute(instant: Instant): number {
  return Math.floor(moment.utc(instant).valueOf() / MINUTE_MS) * MINUTE_MS;
}

/** Counts whole minutes as the server does, with both instants' seconds dropped. */
export function countMinutes(start: Instant, end: Instant): number {
  return Math.max(
    0,
    (truncateToMinute(end) - truncateToMinute(start)) / MINUTE_MS,
  );
}

export function toTimestamp(instant: number): string {
  return new Date(instant).toISOString();
}

export function getLocalDate(instant: Instant, timezone: string): string {
  return moment.tz(instant, timezone).format(DATE_FORMAT);
}

export function getClockTime(instant: Instant, timezone: string): string {
  return moment.tz(instant, timezone).format('HH:mm');
}

export function buildInstant(
  date: string,
  clockTime: string,
  timezone: string,
): number {
  return moment.tz(`${date}T${clockTime}`, timezone).valueOf();
}

export function isPhoneOffsetDifferent(
  instant: number,
  timezone: string,
): boolean {
  return (
    moment.tz(instant, timezone).utcOffset() !== moment(instant).utcOffset()
  );
}

/** Returns a label such as "Kolkata (UTC+05:30)". An `Etc/` name is left out: its sign is inverted. */
export function describeTimezone(instant: number, timezone: string): string {
  const offset = moment.tz(instant, timezone).format('[UTC]Z');
  const city = timezone
    .slice(timezone.lastIndexOf('/') + 1)
    .replaceAll('_', ' ');
  return timezone.startsWith('Etc/') ? offset : `${city} (${offset})`;
}

/** Sunday is 0, as in a policy's windows. */
export function getWeekday(date: string): number {
  return moment.utc(date).day();
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addMonths(date: string, monthCount: number): string {
  return moment.utc(date).add(monthCount, 'months').format(DATE_FORMAT);
}

export function countDays({ from, to }: DateRange): number {
  return moment.utc(to).diff(moment.utc(from), 'days') + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) =>
    addDays(range.from, index),
  );
}

/** Returns the month, or the week from Monday to Sunday, that contains `date`. */
export function getPeriod(date: string, unit: 'isoWeek' | 'month'): DateRange {
  return {
    from: moment.utc(date).startOf(unit).format(DATE_FORMAT),
    to: moment.utc(date).endOf(unit).format(DATE_FORMAT),
  };
}
