import { useSyncExternalStore } from 'react';

import type { Unsubscribe } from '../device/eventEmitter';
import { getLocalDate, MINUTE_MS, truncateToMinute } from '../domain/time';
import { watchForeground } from '../services/foreground';
import { useProfile } from './useProfile';

/** Derives a value from the current minute, and renders again only when that value changes. */
export function useClockValue<Value extends string | number | boolean>(
  deriveValue: (now: number) => Value,
): Value {
  return useSyncExternalStore(watchMinutes, () =>
    deriveValue(truncateToMinute(Date.now())),
  );
}

export function useCurrentMinute(): number {
  return useClockValue(now => now);
}

/** Returns the calendar date in the company's timezone. */
export function useLocalDate(): string {
  const { timezone } = useProfile().company;
  return useClockValue(now => getLocalDate(now, timezone));
}

function watchMinutes(listener: () => void): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function handleTick(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
    listener();
  }

  handleTick();
  // Timers do not run in the background.
  const unsubscribe = watchForeground(handleTick);
  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
  };
}
