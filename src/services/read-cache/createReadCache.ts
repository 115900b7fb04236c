import { QueryStatus } from '@reduxjs/toolkit/query/react';
import { z } from 'zod';

import type { DeviceServices } from '../../device/DeviceServices';
import type { Unsubscribe } from '../../device/eventEmitter';
import { api, type ApiState, cachedReadsRestored } from '../../store/api';
import type { AppStore } from '../../store/createStore';
import { selectUserId } from '../../store/sessionSlice';
import { watchState } from '../../store/watchState';
import { listStoredIds, readStoredRecords } from '../storedRecords';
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

export interface ReadCache {
  /** Loads `userId`'s stored reads into the store, so that screens draw before any request returns. */
  restoreReads: (userId: string) => Promise<void>;
  /** Stores each successful read until unsubscribed. */
  watchReads: () => Unsubscribe;
  clearReads: () => Promise<void>;
}

export function createReadCache(
  { storage, crashReporter }: DeviceServices,
  store: AppStore,
): ReadCache {
  const storedReads = new Map<string, Omit<CachedRead, 'data'>>();

  async function removeRead(cacheKey: string): Promise<void> {
    await storage.removeItem(KEY_PREFIX + cacheKey);
  }

  async function saveRead(
    cacheKey: string,
    { data, ...read }: CachedRead,
  ): Promise<void> {
    storedReads.set(cacheKey, read);
    const text = JSON.stringify({ ...read, data });
    if (text.length <= MAX_READ_LENGTH) {
      await storage.setItem(KEY_PREFIX + cacheKey, text);
    }
    const evictedEntry = [...storedReads]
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

  function saveNewReads(queries: ApiState['queries']): void {
    const userId = selectUserId(store.getState());
    for (const [cacheKey, query] of Object.entries(queries)) {
      if (
        userId &&
        // Not `status`: a refetch can begin before subscribers hear of the last result.
        query?.fulfilledTimeStamp !== undefined &&
        query.endpointName in CACHED_READ_SCHEMAS &&
        query.fulfilledTimeStamp !==
          storedReads.get(cacheKey)?.fulfilledTimeStamp
      ) {
        saveRead(cacheKey, {
          userId,
          endpointName: query.endpointName,
          originalArgs: query.originalArgs,
          data: query.data,
          fulfilledTimeStamp: query.fulfilledTimeStamp,
        }).catch(crashReporter.reportError);
      }
    }
  }

  return {
    async restoreReads(userId) {
      const queries: Record<string, unknown> = {};
      for (const [cacheKey, read] of await readStoredRecords(
        storage,
        KEY_PREFIX,
        cachedReadSchema,
      )) {
        if (read?.userId === userId) {
          storedReads.set(cacheKey, read);
          queries[cacheKey] = { ...read, status: QueryStatus.fulfilled };
        } else {
          await removeRead(cacheKey);
        }
      }
      store.dispatch(
        cachedReadsRestored({ ...store.getState().api, queries } as ApiState),
      );
    },
    watchReads: () =>
      watchState(store, state => state.api.queries, saveNewReads),
    async clearReads() {
      store.dispatch(api.util.resetApiState());
      storedReads.clear();
      await Promise.all(
        (await listStoredIds(storage, KEY_PREFIX)).map(removeRead),
      );
    },
  };
}
