import { createAction } from '@reduxjs/toolkit';
import {
  fakeBaseQuery,
  type CombinedState,
  createApi,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';

import { type ApiError, toApiError } from '../api/apiError';
import type { ApiClient } from '../api/createApiClient';

const UNUSED_DATA_LIFETIME_SECONDS = 24 * 60 * 60;

export const TAG_TYPES = [
  'Approvals',
  'Attendance',
  'Notifications',
  'Profile',
  'Reports',
  'Requests',
  'Team',
] as const;

export type TagType = (typeof TAG_TYPES)[number];

export type ApiState = CombinedState<EndpointDefinitions, TagType, 'api'>;

export interface ThunkExtra {
  apiClient: ApiClient;
}

type ApiCall<Data> = (client: ApiClient) => Promise<{ data: Data }>;

type CallResult<Data> = { data: Data } | { error: ApiError };

export const cachedReadsRestored = createAction<ApiState>('readCache/restored');

/** Runs a generated call in an endpoint's `queryFn`, whose result type it then checks. */
export async function callApi<Data>(
  { extra }: { extra: unknown },
  call: ApiCall<Data>,
): Promise<CallResult<Data>> {
  try {
    const { data } = await call((extra as ThunkExtra).apiClient);
    return { data };
  } catch (error) {
    return { error: toApiError(error) };
  }
}

/** A read that records when it began, for `listPunchesAfterRead`. */
export type TimedRead<Data> = Data & { requestedAt: number };

export function addRequestTime<Data>(
  call: ApiCall<Data>,
): ApiCall<TimedRead<Data>> {
  return async client => {
    const requestedAt = Date.now();
    const { data } = await call(client);
    return { data: { ...data, requestedAt } };
  };
}

/** The `infiniteQueryOptions` of a `{results, next}` list whose page parameter is its number. */
export const PAGE_NUMBER_OPTIONS = {
  initialPageParam: 1,
  getNextPageParam: (
    lastPage: { next: string | null },
    pages: unknown[],
  ): number | undefined => (lastPage.next ? pages.length + 1 : undefined),
};

/** The files in `endpoints/` add their endpoints to this. */
export const api = createApi({
  baseQuery: fakeBaseQuery<ApiError>(),
  tagTypes: TAG_TYPES,
  keepUnusedDataFor: UNUSED_DATA_LIFETIME_SECONDS,
  refetchOnFocus: true,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action): ApiState | undefined =>
    cachedReadsRestored.match(action) ? action.payload : undefined,
  endpoints: () => ({}),
});
