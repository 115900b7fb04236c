import { useState } from 'react';

import { getRefusalCode, type QueuedPunch } from '../../domain/queuedPunch';
import { useAppServices } from '../../hooks/useAppServices';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../store/hooks';
import { selectQueuedPunches } from '../../store/punchQueueSlice';
import { buildQueuedPunch, type PunchDraft } from './punchDraft';

export interface PunchSubmission {
  /** `done` also when the server did not answer in time, and the punches are pending. */
  status: 'sending' | 'done' | 'save_failed';
  buildPunch: (draft: PunchDraft) => QueuedPunch;
  /** Saves the punches and waits briefly for the server. After `save_failed`, call it again. */
  submitPunches: (
    punches: QueuedPunch[],
    onSaved?: () => void,
  ) => Promise<void>;
  /** Returns a submitted punch as it stands now, so a pending result turns into the server's. */
  getCurrentPunch: (punch: QueuedPunch) => QueuedPunch;
  /** The refused punches that this flow has taken off the queue. */
  dismissedPunches: QueuedPunch[];
  /** Takes a refusal that the user has seen off the queue, unless the server has no record of it. */
  dismissRefusal: (punch: QueuedPunch) => void;
  discardPhoto: (photoFileName: string) => void;
}

export function usePunchSubmission(): PunchSubmission {
  const { punchQueue, device, store } = useAppServices();
  const { user } = useProfile();
  const queuedPunches = useAppSelector(selectQueuedPunches);
  const [status, setStatus] = useState<PunchSubmission['status']>('sending');
  const [dismissedPunches, setDismissedPunches] = useState<QueuedPunch[]>([]);

  async function submitPunches(
    punches: QueuedPunch[],
    onSaved?: () => void,
  ): Promise<void> {
    setStatus('sending');
    try {
      await Promise.all(punches.map(punchQueue.enqueuePunch));
    } catch (error) {
      device.crashReporter.reportError(error);
      device.haptics.playFeedback('error');
      setStatus('save_failed');
      return;
    }
    onSaved?.();
    const punchIds = punches.map(punch => punch.id);
    await punchQueue.waitForDelivery(punchIds);
    const hasRefusal = selectQueuedPunches(store.getState()).some(
      punch => punchIds.includes(punch.id) && getRefusalCode(punch) !== null,
    );
    device.haptics.playFeedback(hasRefusal ? 'error' : 'success');
    setStatus('done');
  }

  return {
    status,
    submitPunches,
    getCurrentPunch: punch =>
      [...dismissedPunches, ...queuedPunches].find(
        ({ id }) => id === punch.id,
      ) ?? punch,
    buildPunch: draft => buildQueuedPunch(draft, user.id, device.appInfo),
    dismissedPunches,
    dismissRefusal(punch) {
      if (punch.delivery.status === 'rejected' && punch.delivery.isStored) {
        setDismissedPunches(punches => [...punches, punch]);
        punchQueue.dismissPunch(punch).catch(device.crashReporter.reportError);
      }
    },
    discardPhoto(photoFileName) {
      device.photoStore
        .deletePhoto(photoFileName)
        .catch(device.crashReporter.reportError);
    },
  };
}
