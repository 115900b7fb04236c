import type { DeviceServices } from '../../device/DeviceServices';
import { type QueuedPunch, queuedPunchSchema } from '../../domain/queuedPunch';
import { HOUR_MS } from '../../domain/time';
import type { AppStore } from '../../store/createStore';
import { punchesStored, punchRemoved } from '../../store/punchQueueSlice';
import { readStoredRecords } from '../storedRecords';

const KEY_PREFIX = 'punch-queue:';
/** Longer than any pair can stay open. */
const SENT_PUNCH_RETENTION_MS = 48 * HOUR_MS;

/** One storage key per punch, so that no write can damage another. The store follows each write. */
export interface QueueStorage {
  restorePunches: () => Promise<void>;
  savePunch: (punch: QueuedPunch) => Promise<void>;
  removePunch: (punch: QueuedPunch) => Promise<void>;
}

export function createQueueStorage(
  { storage, photoStore, crashReporter }: DeviceServices,
  store: AppStore,
): QueueStorage {
  async function deletePhoto({ photoFileName }: QueuedPunch): Promise<void> {
    if (photoFileName) {
      await photoStore
        .deletePhoto(photoFileName)
        .catch(crashReporter.reportError);
    }
  }

  async function removePunch(punch: QueuedPunch): Promise<void> {
    await storage.removeItem(KEY_PREFIX + punch.id);
    store.dispatch(punchRemoved(punch.id));
    await deletePhoto(punch);
  }

  /** Deletes captures that never became a punch, because the app was closed in mid-flow. */
  async function deleteOrphanedPhotos(punches: QueuedPunch[]): Promise<void> {
    const referencedNames = new Set(punches.map(punch => punch.photoFileName));
    const fileNames = await photoStore.listPhotos();
    await Promise.all(
      fileNames
        .filter(name => !referencedNames.has(name))
        .map(photoStore.deletePhoto),
    );
  }

  return {
    async restorePunches() {
      const records = await readStoredRecords(
        storage,
        KEY_PREFIX,
        queuedPunchSchema,
      );
      const punches = [...records.values()].filter(record => record !== null);
      const unreadableCount = records.size - punches.length;
      store.dispatch(punchesStored(punches));
      await Promise.all(punches.filter(isExpired).map(removePunch));
      if (unreadableCount === 0) {
        await deleteOrphanedPhotos(punches);
      } else {
        // An unreadable record and its photo stay on the phone, for a release that can read it.
        crashReporter.reportError(
          new Error(
            `Punch queue has unreadableCount=${unreadableCount} records`,
          ),
        );
      }
    },
    async savePunch(punch) {
      await storage.setItem(KEY_PREFIX + punch.id, JSON.stringify(punch));
      store.dispatch(punchesStored([punch]));
      if (punch.delivery.status === 'sent') {
        await deletePhoto(punch);
      }
    },
    removePunch,
  };
}

function isExpired({ delivery }: QueuedPunch): boolean {
  return (
    delivery.status === 'sent' &&
    Date.now() - delivery.sentAt > SENT_PUNCH_RETENTION_MS
  );
}
