/** Punch windows. The server repeats these rules, and both are tested against `cases/windows.json`. */
import type { DaySummary, PunchPolicy } from '../api/generated/types.gen';
import {
  addDays,
  buildInstant,
  getLocalDate,
  getWeekday,
  HOUR_MS,
  listDates,
  MINUTE_MS,
  truncateToMinute,
} from './time';

const MAX_OPEN_PAIR_MS = 16 * HOUR_MS;

export interface Schedule {
  timezone: string;
  policy: Pick<PunchPolicy, 'windows' | 'graceMinutes'>;
  /** A recorded day keeps its own windows after the policy changes. */
  recordedDay?: Pick<DaySummary, 'date' | 'windows' | 'allowsAnyTime'>;
}

/** Instants in milliseconds. `opensAt` and `closesAt` include the grace, and both allow a punch. */
export interface PunchWindow {
  workDate: string;
  startsAt: number;
  endsAt: number;
  opensAt: number;
  closesAt: number;
}

/** Returns the windows that start on `workDate`, earliest first. */
export function listWindows(
  { timezone, policy, recordedDay }: Schedule,
  workDate: string,
): PunchWindow[] {
  if (recordedDay?.date === workDate) {
    return recordedDay.windows.map(({ startsAt, endsAt, graceMinutes }) =>
      buildWindow(
        workDate,
        truncateToMinute(startsAt),
        truncateToMinute(endsAt),
        graceMinutes,
      ),
    );
  }
  const weekday = getWeekday(workDate);
  return policy.windows
    .filter(window => window.weekday === weekday)
    .map(({ start, end }) =>
      buildWindow(
        workDate,
        buildInstant(workDate, start, timezone),
        buildInstant(
          end > start ? workDate : addDays(workDate, 1),
          end,
          timezone,
        ),
        policy.graceMinutes,
      ),
    )
    .sort((first, second) => first.startsAt - second.startsAt);
}

/** Returns the work date of an "in" at `instant`, or null if no window allows a punch. */
export function findWorkDate(
  schedule: Schedule,
  instant: number,
): string | null {
  const localDate = getLocalDate(instant, schedule.timezone);
  const minute = truncateToMinute(instant);
  const latestWindow = listDates({
    from: addDays(localDate, -2),
    to: addDays(localDate, 1),
  })
    .flatMap(workDate => listWindows(schedule, workDate))
    .filter(({ opensAt, closesAt }) => opensAt <= minute && minute <= closesAt)
    .at(-1);
  return (
    latestWindow?.workDate ??
    (allowsAnyTime(schedule, localDate) ? localDate : null)
  );
}

/** Returns "today" for someone with no open pair: the window in progress, else the local date. */
export function getCurrentDate(schedule: Schedule, now: number): string {
  return findWorkDate(schedule, now) ?? getLocalDate(now, schedule.timezone);
}

export function findNextWindow(
  schedule: Schedule,
  now: number,
): PunchWindow | undefined {
  const localDate = getLocalDate(now, schedule.timezone);
  return listDates({ from: localDate, to: addDays(localDate, 8) })
    .flatMap(workDate => listWindows(schedule, workDate))
    .find(({ opensAt }) => opensAt > now);
}

/** Returns the last minute in which a pair that starts at `inAt` on `workDate` is open. */
export function computeDayEnd(
  schedule: Schedule,
  workDate: string,
  inAt: number,
): number {
  const longestPairEnd = truncateToMinute(inAt) + MAX_OPEN_PAIR_MS;
  const windows = listWindows(schedule, workDate);
  if (windows.length === 0) {
    return longestPairEnd;
  }
  const lastClose = Math.max(...windows.map(({ closesAt }) => closesAt));
  const [nextWindow] = [1, 2].flatMap(dayCount =>
    listWindows(schedule, addDays(workDate, dayCount)),
  );
  const lastMinuteBeforeNext = nextWindow
    ? nextWindow.opensAt - MINUTE_MS
    : Infinity;
  const isContinuous = lastMinuteBeforeNext <= lastClose;
  if (isContinuous) {
    return Math.max(lastClose, longestPairEnd);
  }
  const midnight = buildInstant(
    addDays(workDate, 1),
    '00:00',
    schedule.timezone,
  );
  return Math.min(Math.max(lastClose, midnight), lastMinuteBeforeNext);
}

function allowsAnyTime(
  { policy, recordedDay }: Schedule,
  date: string,
): boolean {
  return recordedDay?.date === date
    ? recordedDay.allowsAnyTime
    : policy.windows.length === 0;
}

function buildWindow(
  workDate: string,
  startsAt: number,
  endsAt: number,
  graceMinutes: number,
): PunchWindow {
  const graceMs = graceMinutes * MINUTE_MS;
  return {
    workDate,
    startsAt,
    endsAt,
    opensAt: startsAt - graceMs,
    closesAt: endsAt + graceMs,
  };
}
