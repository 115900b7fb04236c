import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { QueuedPunch } from '../domain/queuedPunch';
import { selectUserId } from './sessionSlice';

const adapter = createEntityAdapter<QueuedPunch>({
  sortComparer: (first, second) => Date.parse(first.at) - Date.parse(second.at),
});

/** Mirrors the stored queue of every account on this phone. Only the queue service writes to it. */
export const punchQueueSlice = createSlice({
  name: 'punchQueue',
  initialState: adapter.getInitialState(),
  reducers: {
    punchesStored: (queue, { payload }: PayloadAction<QueuedPunch[]>) =>
      adapter.setMany(queue, payload),
    punchRemoved: (queue, { payload }: PayloadAction<string>) =>
      adapter.removeOne(queue, payload),
  },
  selectors: { selectAllPunches: adapter.getSelectors().selectAll },
});

export const { punchesStored, punchRemoved } = punchQueueSlice.actions;

/** The signed-in account's punches, oldest first. */
export const selectQueuedPunches = createSelector(
  [punchQueueSlice.selectors.selectAllPunches, selectUserId],
  (punches, userId) => punches.filter(punch => punch.actorId === userId),
);

export const selectPendingPunches = createSelector(
  [selectQueuedPunches],
  punches => punches.filter(({ delivery }) => delivery.status === 'pending'),
);

export const selectRejectedPunches = createSelector(
  [selectQueuedPunches],
  punches => punches.filter(({ delivery }) => delivery.status === 'rejected'),
);
