import { createSelector } from '@reduxjs/toolkit';

import type { Today } from '../api/generated/types.gen';
import { applyQueuedPunches } from '../domain/liveDay';
import { listPunchesAfterRead } from '../domain/queuedPunch';
import type { TimedRead } from './api';
import type { RootState } from './createStore';
import { attendanceApi } from './endpoints/attendance';
import { selectQueuedPunches } from './punchQueueSlice';

const selectTodayQuery = attendanceApi.endpoints.getToday.select();

export function selectToday(state: RootState): TimedRead<Today> | undefined {
  return selectTodayQuery(state).data;
}

/** The signed-in user's recent pairs, with the punches that the last read did not include. */
export const selectOwnPairs = createSelector(
  [selectToday, selectQueuedPunches],
  (today, queuedPunches) => {
    const storedIds = new Set(today?.punches.map(punch => punch.id));
    const newPunches = listPunchesAfterRead(
      queuedPunches,
      today?.requestedAt ?? 0,
    ).filter(
      punch => punch.userId === punch.actorId && !storedIds.has(punch.id),
    );
    const storedPairs = today?.earlierMissedOut
      ? [today.earlierMissedOut]
      : (today?.pairs ?? []);
    return applyQueuedPunches(storedPairs, newPunches);
  },
);
