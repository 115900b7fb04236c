import type { Pair, Punch } from '../../../api/generated/types.gen';
import { countMinutes } from '../../../domain/time';

/** A stored or a queued punch, whatever its outcome. */
export type PunchAttempt = Pick<Punch, 'type' | 'at' | 'projectId'>;
export type PairTimes = Pick<Pair, 'inAt' | 'outAt' | 'projectId'>;

export interface CorrectionPrefill {
  inAt?: string;
  outAt?: string;
  projectId?: string;
}

/** One work date. `pairs` are earliest first. */
export interface DayRecord {
  pairs: readonly PairTimes[];
  attempts: readonly PunchAttempt[];
}

/** Picks what most likely needs fixing: a missed out, else an uncounted punch, else the last pair. */
export function buildDayPrefill(day: DayRecord): CorrectionPrefill {
  const unclosedPair = day.pairs.find(pair => pair.outAt === null);
  if (unclosedPair) {
    return buildPairPrefill(unclosedPair, day);
  }
  const lastPair = day.pairs.at(-1);
  return (
    buildUncountedPrefill(day) ??
    (lastPair ? buildPairPrefill(lastPair, day) : {})
  );
}

/** A pair without an "out" ends at the last attempt to punch out before the next pair. */
export function buildPairPrefill(
  pair: PairTimes,
  { pairs, attempts }: DayRecord,
): CorrectionPrefill {
  const nextPair = pairs.find(({ inAt }) => isBefore(pair.inAt, inAt));
  const outAttempts = listOutsAfter(pair.inAt, attempts).filter(
    ({ at }) => !nextPair || !isBefore(nextPair.inAt, at),
  );
  return {
    inAt: pair.inAt,
    outAt: pair.outAt ?? outAttempts.at(-1)?.at,
    projectId: pair.projectId,
  };
}

function buildUncountedPrefill({
  pairs,
  attempts,
}: DayRecord): CorrectionPrefill | undefined {
  const uncounted = sortByTime(attempts).filter(
    ({ at }) => !pairs.some(pair => isWithinPair(at, pair)),
  );
  const firstIn = uncounted.find(({ type }) => type === 'in');
  if (firstIn) {
    const nextPair = pairs.find(({ inAt }) => isBefore(firstIn.at, inAt));
    const prefill = buildPairPrefill(
      { inAt: firstIn.at, outAt: null, projectId: firstIn.projectId },
      { pairs, attempts },
    );
    return { ...prefill, outAt: prefill.outAt ?? nextPair?.outAt ?? undefined };
  }
  const lastOut = uncounted.at(-1);
  if (!lastOut) {
    return undefined;
  }
  const previousPair = pairs
    .filter(({ inAt }) => isBefore(inAt, lastOut.at))
    .at(-1);
  return {
    inAt: previousPair?.inAt,
    outAt: lastOut.at,
    projectId: (previousPair ?? lastOut).projectId,
  };
}

function listOutsAfter(
  instant: string,
  attempts: readonly PunchAttempt[],
): PunchAttempt[] {
  return sortByTime(attempts).filter(
    ({ type, at }) => type === 'out' && isBefore(instant, at),
  );
}

function isWithinPair(instant: string, { inAt, outAt }: PairTimes): boolean {
  return !isBefore(instant, inAt) && !isBefore(outAt ?? inAt, instant);
}

function isBefore(first: string, second: string): boolean {
  return countMinutes(first, second) > 0;
}

function sortByTime(attempts: readonly PunchAttempt[]): PunchAttempt[] {
  return [...attempts].sort(
    (first, second) => Date.parse(first.at) - Date.parse(second.at),
  );
}
