import { useMemo } from 'react';

import type { Today } from '../api/generated/types.gen';
import { buildLiveDay, isPairOpen, type LiveDay } from '../domain/liveDay';
import { getCurrentDate, type Schedule } from '../domain/schedule';
import { useAppSelector } from '../store/hooks';
import { selectOwnPairs, selectToday } from '../store/todaySelectors';
import { useClockValue } from './useClock';
import { useProfile } from './useProfile';

interface TodayState {
  /** The server's last summary. Offline, it can be missing or of an earlier date. */
  summary: Today | undefined;
  schedule: Schedule;
  liveDay: LiveDay;
}

/** Returns the signed-in user's day, with queued punches applied. It sends no request. */
export function useToday(): TodayState {
  const { company, policy } = useProfile();
  const summary = useAppSelector(selectToday);
  const pairs = useAppSelector(selectOwnPairs);
  const schedule = useMemo(
    () => ({ timezone: company.timezone, policy, recordedDay: summary }),
    [company.timezone, policy, summary],
  );
  const currentDate = useClockValue(now => getCurrentDate(schedule, now));
  const isCheckedIn = useClockValue(now =>
    pairs.some(pair => isPairOpen(pair, now)),
  );

  return {
    summary,
    schedule,
    liveDay: buildLiveDay(pairs, { currentDate, isCheckedIn }),
  };
}
