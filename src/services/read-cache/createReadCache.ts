import { QueryStatus } from '@reduxjs/toolkit/query/react';

import { toApiError } from '../../api/apiError';
import type { DeviceServices } from '../../device/DeviceServices';
import type { Unsubscribe } from '../../device/eventEmitter';
import { api, type ApiState, cachedReadsRestored } from '../../store/api';
import type { AppStore } from '../../store/createStore';
import { selectUserId } from '../../store/sessionSlice';
import { watchState } from '../../store/watchState';
import { CACHED_READ_SCHEMAS } from './cachedReadSchemas';
import { createReadStorage } from './readStorage';

const OUTAGE_ERROR_CODES = ['network_error', 'server_error'];

/** An entry of RTK Query's cache, for any endpoint. */
interface Query {
  status: QueryStatus;
  endpointName?: string;
  originalArgs?: unknown;
  data?: unknown;
  error?: unknown;
  fulfilledTimeStamp?: number;
}

export interface ReadCache {
  /** Loads `userId`'s stored reads into the store, so that screens draw before any request returns. */
  restoreReads: (userId: string) => Promise<void>;
  /** Stores each successful read, and falls back to it in an outage, until unsubscribed. */
  watchReads: () => Unsubscribe;
  clearReads: () => Promise<void>;
}

export function createReadCache(
  { storage, crashReporter }: DeviceServices,
  store: AppStore,
): ReadCache {
  const readStorage = createReadStorage(storage);

  function restoreQueries(queries: Record<string, unknown>): void {
    store.dispatch(
      cachedReadsRestored({ ...store.getState().api, queries } as ApiState),
    );
  }

  /** RTK Query drops an unused result when its tag is invalidated, but the stored copy remains. */
  async function recoverRead(
    userId: string,
    cacheKey: string,
    query: Query,
  ): Promise<void> {
    const read = await readStorage.loadRead(cacheKey);
    const isUnchanged = store.getState().api.queries[cacheKey] === query;
    if (read?.userId === userId && isUnchanged) {
      restoreQueries({ [cacheKey]: { ...query, ...read } });
    }
  }

  async function syncQuery(cacheKey: string, query: Query): Promise<void> {
    const userId = selectUserId(store.getState());
    const { endpointName = '', originalArgs, data, fulfilledTimeStamp } = query;
    if (!userId || !(endpointName in CACHED_READ_SCHEMAS)) {
      return;
    }
    // Not `status`: a refetch can begin before subscribers hear of the last result.
    if (fulfilledTimeStamp !== undefined) {
      const read = {
        userId,
        endpointName,
        originalArgs,
        data,
        fulfilledTimeStamp,
      };
      await readStorage.saveRead(cacheKey, read);
    } else if (isFailedByOutage(query)) {
      await recoverRead(userId, cacheKey, query);
    }
  }

  function syncQueries(queries: ApiState['queries']): void {
    for (const [cacheKey, query] of Object.entries(queries)) {
      if (query) {
        syncQuery(cacheKey, query).catch(crashReporter.reportError);
      }
    }
  }

  return {
    async restoreReads(userId) {
      const queries: Record<string, unknown> = {};
      for (const [cacheKey, read] of await readStorage.loadReads(userId)) {
        queries[cacheKey] = { ...read, status: QueryStatus.fulfilled };
      }
      restoreQueries(queries);
    },
    watchReads: () =>
      watchState(store, state => state.api.queries, syncQueries),
    async clearReads() {
      store.dispatch(api.util.resetApiState());
      await readStorage.clearReads();
    },
  };
}

function isFailedByOutage({ status, error }: Query): boolean {
  return (
    status === QueryStatus.rejected &&
    OUTAGE_ERROR_CODES.includes(toApiError(error).code)
  );
}
