import { z } from 'zod';

import type { KeyValueStorage } from '../../device/storage';
import {
  listStoredIds,
  readStoredRecord,
  readStoredRecords,
} from '../storedRecords';
import { CACHED_READ_SCHEMAS } from './cachedReadSchemas';

const KEY_PREFIX = 'read-cache:';
/** Applies to reads with arguments, such as months. Each of the others has one entry. */
const MAX_PARAMETERIZED_READ_COUNT = 30;
/** Android cannot read back an entry of over about 2 MB. */
const MAX_READ_LENGTH = 1_500_000;

const cachedReadSchema = z
  .object({
    userId: z.string(),
    endpointName: z.string(),
    originalArgs: z.unknown().optional(),
    data: z.unknown(),
    fulfilledTimeStamp: z.number(),
  })
  .refine(
    ({ endpointName, data }) =>
      CACHED_READ_SCHEMAS[endpointName]?.safeParse(data).success,
  );

type CachedRead = z.infer<typeof cachedReadSchema>;

/** One storage key per RTK Query cache key. */
interface ReadStorage {
  /** Returns `userId`'s reads by cache key, and deletes every other record. */
  loadReads: (userId: string) => Promise<Map<string, CachedRead>>;
  loadRead: (cacheKey: string) => Promise<CachedRead | null>;
  /** Does nothing if this result was saved before. */
  saveRead: (cacheKey: string, read: CachedRead) => Promise<void>;
  clearReads: () => Promise<void>;
}

export function createReadStorage(storage: KeyValueStorage): ReadStorage {
  // An evicted read stays here, so that the same result is not saved again.
  const savedReads = new Map<string, Omit<CachedRead, 'data'>>();

  function removeRead(cacheKey: string): Promise<void> {
    return storage.removeItem(KEY_PREFIX + cacheKey);
  }

  async function evictOldestRead(): Promise<void> {
    const evictedEntry = [...savedReads]
      .filter(([, { originalArgs }]) => originalArgs !== undefined)
      .sort(
        ([, first], [, second]) =>
          second.fulfilledTimeStamp - first.fulfilledTimeStamp,
      )
      .at(MAX_PARAMETERIZED_READ_COUNT);
    if (evictedEntry) {
      await removeRead(evictedEntry[0]);
    }
  }

  return {
    async loadReads(userId) {
      const records = await readStoredRecords(
        storage,
        KEY_PREFIX,
        cachedReadSchema,
      );
      const reads = new Map<string, CachedRead>();
      for (const [cacheKey, read] of records) {
        if (read?.userId === userId) {
          savedReads.set(cacheKey, read);
          reads.set(cacheKey, read);
        } else {
          await removeRead(cacheKey);
        }
      }
      return reads;
    },
    loadRead: cacheKey =>
      readStoredRecord(storage, KEY_PREFIX + cacheKey, cachedReadSchema),
    async saveRead(cacheKey, { data, ...read }) {
      if (
        savedReads.get(cacheKey)?.fulfilledTimeStamp === read.fulfilledTimeStamp
      ) {
        return;
      }
      savedReads.set(cacheKey, read);
      const text = JSON.stringify({ ...read, data });
      if (text.length <= MAX_READ_LENGTH) {
        await storage.setItem(KEY_PREFIX + cacheKey, text);
      }
      await evictOldestRead();
    },
    async clearReads() {
      savedReads.clear();
      const cacheKeys = await listStoredIds(storage, KEY_PREFIX);
      await Promise.all(cacheKeys.map(removeRead));
    },
  };
}
