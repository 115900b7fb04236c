import type { ApiClient } from '../../api/createApiClient';
import {
  getToday,
  listMemberDays,
  listOwnDays,
  listPunches,
} from '../../api/generated/sdk.gen';
import type { DaySummary, Punch, Today } from '../../api/generated/types.gen';
import { zDaySummary } from '../../api/generated/zod.gen';
import type { DateRange } from '../../domain/time';
import {
  addRequestTime,
  api,
  callApi,
  type TagType,
  type TimedRead,
} from '../api';

const MAX_PAGE_SIZE = 200;

interface Owner {
  /** Omit for the signed-in user. */
  memberId?: string;
}

type DaysQuery = Owner & DateRange;
type DayQuery = Owner & { date: string };

export type DayWithPunches = DaySummary & { punches: Punch[] };

export const attendanceApi = api.injectEndpoints({
  endpoints: build => ({
    getToday: build.query<TimedRead<Today>, void>({
      queryFn: (_, context) =>
        callApi(
          context,
          addRequestTime(client => getToday({ client })),
        ),
      providesTags: ['Attendance'],
    }),
    listDays: build.query<DaySummary[], DaysQuery>({
      queryFn: (query, context) =>
        callApi(context, client => fetchDays(client, query)),
      providesTags: provideOwnerTag,
    }),
    getDay: build.query<DayWithPunches, DayQuery>({
      queryFn: (query, context) =>
        callApi(context, client => fetchDayWithPunches(client, query)),
      providesTags: provideOwnerTag,
    }),
  }),
});

export const { useGetDayQuery, useGetTodayQuery, useListDaysQuery } =
  attendanceApi;

function fetchDays(
  client: ApiClient,
  { memberId, ...query }: DaysQuery,
): Promise<{ data: DaySummary[] }> {
  return memberId
    ? listMemberDays({ client, query, path: { userId: memberId } })
    : listOwnDays({ client, query });
}

async function fetchDayWithPunches(
  client: ApiClient,
  { date, memberId }: DayQuery,
): Promise<{ data: DayWithPunches }> {
  const { data: days } = await fetchDays(client, {
    from: date,
    to: date,
    memberId,
  });
  const day = zDaySummary.parse(days[0]);
  const query = { userId: day.userId, workDate: date, pageSize: MAX_PAGE_SIZE };
  const { data: page } = await listPunches({ client, query });
  return { data: { ...day, punches: page.results } };
}

function provideOwnerTag(
  _result: unknown,
  _error: unknown,
  { memberId }: Owner,
): TagType[] {
  return [memberId ? 'Team' : 'Attendance'];
}
