import type { ApiClient } from '../../api/createApiClient';
import {
  getUnreadNotificationCount,
  listNotifications,
  listOwnDays,
  markNotificationsRead,
} from '../../api/generated/sdk.gen';
import type {
  MarkReadRequest,
  PaginatedNotificationList,
  UnreadCount,
} from '../../api/generated/types.gen';
import { addDays, getLocalDate } from '../../domain/time';
import { api, callApi, PAGE_NUMBER_OPTIONS } from '../api';
import type { RootState } from '../createStore';

/** A week of reminders can still be planned after a week offline. */
const LEAVE_LOOKAHEAD_DAY_COUNT = 15;

export const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery<
      PaginatedNotificationList,
      void,
      number
    >({
      infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
      queryFn: ({ pageParam: page }, context) =>
        callApi(context, client =>
          listNotifications({ client, query: { page } }),
        ),
      providesTags: ['Notifications'],
    }),
    getUnreadNotificationCount: build.query<UnreadCount, void>({
      queryFn: (_, context) =>
        callApi(context, client => getUnreadNotificationCount({ client })),
      providesTags: ['Notifications'],
    }),
    markNotificationsRead: build.mutation<null, MarkReadRequest>({
      queryFn: (body, context) =>
        callApi(context, async client => {
          await markNotificationsRead({ client, body });
          return { data: null };
        }),
      invalidatesTags: ['Notifications'],
    }),
    listUpcomingLeaveDates: build.query<string[], void>({
      queryFn: (_, context) => callApi(context, fetchUpcomingLeaveDates),
      providesTags: ['Requests'],
    }),
  }),
});

export const {
  useGetUnreadNotificationCountQuery,
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} = notificationsApi;

const selectLeaveDatesQuery =
  notificationsApi.endpoints.listUpcomingLeaveDates.select();

export function selectUpcomingLeaveDates(
  state: RootState,
): string[] | undefined {
  return selectLeaveDatesQuery(state).data;
}

/** The range is not a query argument, so that the cached result still applies on later dates. */
async function fetchUpcomingLeaveDates(
  client: ApiClient,
): Promise<{ data: string[] }> {
  const utcDate = getLocalDate(Date.now(), 'UTC');
  const query = {
    from: addDays(utcDate, -1),
    to: addDays(utcDate, LEAVE_LOOKAHEAD_DAY_COUNT),
  };
  const { data: days } = await listOwnDays({ client, query });
  const leaveDays = days.filter(day => day.leaveType && !day.isHalfDayLeave);
  return { data: leaveDays.map(day => day.date) };
}
