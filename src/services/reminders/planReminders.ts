/** Decides which reminders the phone shows. The server stores the same ones for the in-app list. */
import type { Assignment, Pair, Profile } from '../../api/generated/types.gen';
import { MAX_SCHEDULED_NOTIFICATION_COUNT } from '../../device/notifications';
import { isPairOpen } from '../../domain/liveDay';
import { listWindows, type PunchWindow } from '../../domain/schedule';
import { coversDate } from '../../domain/siteOptions';
import {
  addDays,
  getLocalDate,
  HOUR_MS,
  listDates,
  MINUTE_MS,
  truncateToMinute,
} from '../../domain/time';

const PLANNED_DAY_COUNT = 7;
const IN_REMINDER_LEAD_MS = 10 * MINUTE_MS;
const OUT_REMINDER_DELAY_MS = 15 * MINUTE_MS;
/** Android can deliver an alarm late, so a reminder stays in the plan for a while after its time. */
const DELIVERY_DELAY_MS = HOUR_MS;

export interface ReminderInputs {
  profile: Profile;
  assignments: readonly Assignment[];
  /** Dates with approved full-day leave. */
  leaveDates: readonly string[];
  /** The user's recent pairs, with queued punches applied. */
  pairs: readonly Pair[];
}

export interface Reminder {
  messageKey: 'punch_in_reminder' | 'punch_out_reminder';
  timestamp: number;
  window: PunchWindow;
}

/** Returns the reminders that fall due unless the user punches first, earliest first. */
export function planReminders(inputs: ReminderInputs, now: number): Reminder[] {
  const { company, policy, user } = inputs.profile;
  if (!user.remindersEnabled) {
    return [];
  }
  const localDate = getLocalDate(now, company.timezone);
  const windows = listDates({
    // A 24-hour window that began two dates ago can have its "out" reminder after midnight.
    from: addDays(localDate, -2),
    to: addDays(localDate, PLANNED_DAY_COUNT),
  }).flatMap(date => listWindows({ timezone: company.timezone, policy }, date));

  return [
    ...planInReminders(windows, inputs),
    ...planOutReminders(windows, inputs.pairs.at(-1)),
  ]
    .filter(({ timestamp }) => timestamp > now - DELIVERY_DELAY_MS)
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_SCHEDULED_NOTIFICATION_COUNT);
}

function planInReminders(
  windows: PunchWindow[],
  inputs: ReminderInputs,
): Reminder[] {
  return windows
    .filter(({ workDate }) => isAttendanceExpected(inputs, workDate))
    .map<Reminder>(window => ({
      messageKey: 'punch_in_reminder',
      timestamp: window.startsAt - IN_REMINDER_LEAD_MS,
      window,
    }))
    .filter(reminder => !hasPunchedIn(inputs.pairs, reminder));
}

function planOutReminders(
  windows: PunchWindow[],
  latestPair: Pair | undefined,
): Reminder[] {
  if (!latestPair || latestPair.outAt) {
    return [];
  }
  const inAt = truncateToMinute(latestPair.inAt);
  const dayWindows = windows.filter(
    ({ workDate }) => workDate === latestPair.workDate,
  );
  const pairWindow = dayWindows
    .filter(({ opensAt, closesAt }) => opensAt <= inAt && inAt <= closesAt)
    .at(-1);
  return dayWindows
    .filter(({ endsAt }) => endsAt >= (pairWindow?.endsAt ?? inAt))
    .map(window => ({
      messageKey: 'punch_out_reminder',
      timestamp: window.endsAt + OUT_REMINDER_DELAY_MS,
      window,
    }));
}

function isAttendanceExpected(
  { profile, assignments, leaveDates }: ReminderInputs,
  date: string,
): boolean {
  return (
    assignments.some(assignment => coversDate(assignment, date)) &&
    !profile.holidays.some(holiday => holiday.date === date) &&
    !leaveDates.includes(date)
  );
}

function hasPunchedIn(
  pairs: readonly Pair[],
  { window, timestamp }: Reminder,
): boolean {
  return pairs.some(
    pair =>
      truncateToMinute(pair.inAt) >= window.opensAt ||
      isPairOpen(pair, timestamp),
  );
}
