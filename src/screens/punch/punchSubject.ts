import type { Pair, PunchType } from '../../api/generated/types.gen';
import { isPairOpen } from '../../domain/liveDay';
import { findWorkDate, type Schedule } from '../../domain/schedule';

/** The person whom a punch is for. */
export interface PunchSubject {
  id: string;
  displayName: string;
  schedule: Schedule;
  latestPair: Pair | null;
}

export function isInsideWindow(
  { schedule }: PunchSubject,
  now: number,
): boolean {
  return findWorkDate(schedule, now) !== null;
}

/** An "out" outside the window is refused wherever it is made, but is sent to record its time. */
export function isEvidenceOnly(
  subject: PunchSubject,
  type: PunchType,
): boolean {
  return type === 'out' && !isInsideWindow(subject, Date.now());
}

export function getOpenPair(
  { latestPair }: PunchSubject,
  now: number,
): Pair | null {
  return latestPair && isPairOpen(latestPair, now) ? latestPair : null;
}

/** Returns the pair that a new "in" would leave without an "out", whether or not it is still open. */
export function getUnclosedPair({ latestPair }: PunchSubject): Pair | null {
  return latestPair?.outAt === null ? latestPair : null;
}
