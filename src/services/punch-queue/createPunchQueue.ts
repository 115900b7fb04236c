import type { ApiClient } from '../../api/createApiClient';
import type { DeviceServices } from '../../device/DeviceServices';
import type { QueuedPunch } from '../../domain/queuedPunch';
import { api } from '../../store/api';
import type { AppStore } from '../../store/createStore';
import {
  selectPendingPunches,
  selectQueuedPunches,
} from '../../store/punchQueueSlice';
import { createQueueStorage } from './queueStorage';
import { createRetryScheduler } from './retryScheduler';
import { sendPunch } from './sendPunch';

/** How long the user waits for the server before the punch is shown as pending sync. */
const RESPONSE_WAIT_MS = 8000;
/** After this many 5xx responses, a punch no longer holds up the ones behind it. */
const BLOCKING_SERVER_ERROR_COUNT = 3;

/** Every punch is saved here and sent from here, online or not. */
export interface PunchQueue {
  restoreQueue: () => Promise<void>;
  /** Saves `punch` on the phone, unless it is there already. Rejects if it could not be saved. */
  enqueuePunch: (punch: QueuedPunch) => Promise<void>;
  /** Sends the signed-in account's pending punches, oldest first and one at a time. */
  flushQueue: () => Promise<void>;
  /** Flushes while the user waits for `punchIds`, for at most RESPONSE_WAIT_MS. */
  waitForDelivery: (punchIds: string[]) => Promise<void>;
  /** Queues a rejected punch again. Only useful if the server did not store it. */
  retryPunch: (punch: QueuedPunch) => Promise<void>;
  dismissPunch: (punch: QueuedPunch) => Promise<void>;
  cancelRetry: () => void;
}

export function createPunchQueue(
  device: DeviceServices,
  store: AppStore,
  apiClient: ApiClient,
): PunchQueue {
  const queueStorage = createQueueStorage(device, store);
  const scheduler = createRetryScheduler(
    sendPendingPunches,
    device.crashReporter.reportError,
  );
  const serverErrorCounts = new Map<string, number>();
  const awaitedIds = new Set<string>();

  const listPendingPunches = (): QueuedPunch[] =>
    selectPendingPunches(store.getState());

  async function attemptPunch(
    punch: QueuedPunch,
  ): Promise<'completed' | 'skipped' | 'blocked'> {
    const result = await sendPunch(punch, {
      apiClient,
      photoStore: device.photoStore,
      offlineQueued: !awaitedIds.has(punch.id),
    });
    if (result === 'unreachable') {
      return 'blocked';
    }
    if (result === 'server_error') {
      const errorCount = (serverErrorCounts.get(punch.id) ?? 0) + 1;
      serverErrorCounts.set(punch.id, errorCount);
      return errorCount < BLOCKING_SERVER_ERROR_COUNT ? 'blocked' : 'skipped';
    }
    await queueStorage.savePunch({ ...punch, delivery: result });
    if (result.status === 'rejected') {
      // The phone's own checks passed, so its role, policy or assignments may be out of date.
      store.dispatch(api.util.invalidateTags(['Profile']));
    }
    // A long queue on a weak signal fails often, but is making progress.
    scheduler.resetBackoff();
    return 'completed';
  }

  /** Resolves to whether the queue is now empty. */
  async function sendPendingPunches(): Promise<boolean> {
    const attemptedIds = new Set<string>();
    // The queue is read again for each punch: it can grow, and the account can change.
    const findNextPunch = (): QueuedPunch | undefined =>
      listPendingPunches().find(({ id }) => !attemptedIds.has(id));

    let hasCompletedPunch = false;
    let punch = findNextPunch();
    while (punch) {
      attemptedIds.add(punch.id);
      const result = await attemptPunch(punch);
      hasCompletedPunch ||= result === 'completed';
      punch = result === 'blocked' ? undefined : findNextPunch();
    }
    if (hasCompletedPunch) {
      store.dispatch(
        api.util.invalidateTags(['Approvals', 'Attendance', 'Team']),
      );
    }
    return listPendingPunches().length === 0;
  }

  return {
    restoreQueue: queueStorage.restorePunches,
    async enqueuePunch(punch) {
      const queuedPunches = selectQueuedPunches(store.getState());
      if (!queuedPunches.some(({ id }) => id === punch.id)) {
        await queueStorage.savePunch(punch);
      }
    },
    flushQueue: scheduler.runTask,
    async waitForDelivery(punchIds) {
      punchIds.forEach(id => awaitedIds.add(id));
      await waitAtMost(scheduler.runTask(), RESPONSE_WAIT_MS);
      punchIds.forEach(id => awaitedIds.delete(id));
    },
    async retryPunch(punch) {
      await queueStorage.savePunch({
        ...punch,
        delivery: { status: 'pending' },
      });
      await scheduler.runTask();
    },
    dismissPunch: queueStorage.removePunch,
    cancelRetry: scheduler.cancelRetry,
  };
}

function waitAtMost(promise: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise(resolve => {
    const timeoutId = setTimeout(resolve, timeoutMs);
    void promise.then(() => {
      clearTimeout(timeoutId);
      resolve();
    });
  });
}
