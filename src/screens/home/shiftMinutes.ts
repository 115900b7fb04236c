import { countMinutes, type Instant } from '../../domain/time';

const DEFAULT_SHIFT_MINUTES = 8 * 60;

/** Returns the minutes that fill a gauge or a bar: the day's windows, or 8 hours without any. */
export function countShiftMinutes(
  windows: readonly { startsAt: Instant; endsAt: Instant }[],
): number {
  const minutes = windows.reduce(
    (total, { startsAt, endsAt }) => total + countMinutes(startsAt, endsAt),
    0,
  );
  return minutes || DEFAULT_SHIFT_MINUTES;
}
