import {
  getTeamBoard,
  getTeamMember,
  listAuditEntries,
} from '../../api/generated/sdk.gen';
import type {
  PaginatedAuditEntryList,
  TeamBoard,
  TeamMember,
} from '../../api/generated/types.gen';
import {
  addRequestTime,
  api,
  callApi,
  PAGE_NUMBER_OPTIONS,
  type TimedRead,
} from '../api';

const teamApi = api.injectEndpoints({
  endpoints: build => ({
    getTeamBoard: build.query<TimedRead<TeamBoard>, void>({
      queryFn: (_, context) =>
        callApi(
          context,
          addRequestTime(client => getTeamBoard({ client })),
        ),
      providesTags: ['Team'],
    }),
    getTeamMember: build.query<TeamMember, string>({
      queryFn: (userId, context) =>
        callApi(context, client => getTeamMember({ client, path: { userId } })),
      providesTags: ['Team'],
    }),
    listAuditEntries: build.infiniteQuery<
      PaginatedAuditEntryList,
      string,
      number
    >({
      infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
      queryFn: ({ queryArg: subjectId, pageParam: page }, context) =>
        callApi(context, client =>
          listAuditEntries({ client, query: { subjectId, page } }),
        ),
      providesTags: ['Team'],
    }),
  }),
});

export const {
  useGetTeamBoardQuery,
  useGetTeamMemberQuery,
  useListAuditEntriesInfiniteQuery,
} = teamApi;
