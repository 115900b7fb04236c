import type { Punch } from '../../api/generated/types.gen';
import { getRefusalCode, type QueuedPunch } from '../../domain/queuedPunch';
import { MINUTE_MS } from '../../domain/time';

const FALLBACK_FAILURE_COUNT = 3;
const FALLBACK_FAILURE_PERIOD_MS = 15 * MINUTE_MS;

export function isFaceFailure(punch: Punch | QueuedPunch): boolean {
  const code = 'delivery' in punch ? getRefusalCode(punch) : punch.reason;
  return code === 'face_mismatch' || code === 'face_not_detected';
}

/** Tells when to offer a selfie. The server counts the failures again before it accepts one. */
export function hasRepeatedFaceFailures(
  attempts: readonly (Punch | QueuedPunch)[],
  now: number,
): boolean {
  const recentFailures = attempts.filter(
    punch =>
      isFaceFailure(punch) &&
      now - Date.parse(punch.at) < FALLBACK_FAILURE_PERIOD_MS,
  );
  return (
    new Set(recentFailures.map(({ id }) => id)).size >= FALLBACK_FAILURE_COUNT
  );
}
