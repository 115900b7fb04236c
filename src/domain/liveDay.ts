/** Today as a screen shows it: the server's last pairs, with the phone's queued punches on top. */
import type { Pair, PunchState } from '../api/generated/types.gen';
import type { QueuedPunch } from './queuedPunch';
import {
  countMinutes,
  type Instant,
  toTimestamp,
  truncateToMinute,
} from './time';

export interface LiveDay {
  date: string;
  punchState: PunchState;
  firstIn: string | null;
  lastOut: string | null;
  pairs: Pair[];
  /** The user's latest pair, of this date or an earlier one. */
  latestPair: Pair | null;
  openPair: Pair | null;
}

export function isPairOpen(pair: Pair, instant: Instant): boolean {
  return (
    pair.openUntil !== null &&
    truncateToMinute(instant) <= truncateToMinute(pair.openUntil)
  );
}

/** Returns `pairs` as `punches`, oldest first, would extend them. Only the server reorders a day. */
export function applyQueuedPunches(
  pairs: readonly Pair[],
  punches: readonly QueuedPunch[],
): readonly Pair[] {
  return punches.reduce(applyQueuedPunch, pairs);
}

/** Summarizes the date of the open pair, or else `currentDate`. */
export function buildLiveDay(
  pairs: readonly Pair[],
  { currentDate, isCheckedIn }: { currentDate: string; isCheckedIn: boolean },
): LiveDay {
  const latestPair = pairs.at(-1) ?? null;
  const openPair = isCheckedIn ? latestPair : null;
  const date = openPair?.workDate ?? currentDate;
  const dayPairs = pairs.filter(pair => pair.workDate === date);
  const closedState = dayPairs.length > 0 ? 'checked_out' : 'not_started';
  return {
    date,
    punchState: openPair ? 'checked_in' : closedState,
    firstIn: dayPairs[0]?.inAt ?? null,
    lastOut: dayPairs.filter(pair => pair.outAt).at(-1)?.outAt ?? null,
    pairs: dayPairs,
    latestPair,
    openPair,
  };
}

/** Adds the running time of a pair that is still open to the minutes of the closed ones. */
export function countLiveMinutes(pairs: readonly Pair[], now: number): number {
  return pairs.reduce(
    (total, pair) =>
      total +
      (isPairOpen(pair, now) ? countMinutes(pair.inAt, now) : pair.minutes),
    0,
  );
}

function applyQueuedPunch(
  pairs: readonly Pair[],
  punch: QueuedPunch,
): readonly Pair[] {
  const lastPair = pairs.at(-1);
  if (
    lastPair &&
    truncateToMinute(punch.at) <
      truncateToMinute(lastPair.outAt ?? lastPair.inAt)
  ) {
    return pairs;
  }
  if (!lastPair || !isPairOpen(lastPair, punch.at)) {
    return punch.type === 'in' ? [...pairs, startPair(punch)] : pairs;
  }
  const earlierPairs = pairs.slice(0, -1);
  if (punch.type === 'out') {
    return [...earlierPairs, closePair(lastPair, punch)];
  }
  return punch.confirmMissedOut
    ? [
        ...earlierPairs,
        { ...lastPair, state: 'missed_out', openUntil: null },
        startPair(punch),
      ]
    : pairs;
}

function startPair(punch: QueuedPunch): Pair {
  return {
    state: 'open',
    workDate: punch.workDate,
    inAt: toTimestamp(truncateToMinute(punch.at)),
    outAt: null,
    openUntil: punch.dayEndAt,
    minutes: 0,
    isCorrection: false,
    projectId: punch.projectId,
    projectName: punch.projectName,
    siteId: punch.siteId,
    siteName: punch.siteName,
  };
}

function closePair(pair: Pair, punch: QueuedPunch): Pair {
  return {
    ...pair,
    state: 'closed',
    outAt: toTimestamp(truncateToMinute(punch.at)),
    openUntil: null,
    minutes: countMinutes(pair.inAt, punch.at),
  };
}
