import type { ApiClient } from '../../api/createApiClient';
import {
  acceptDelayedPunches,
  decideRequest,
  getApprovalCounts,
  getPunchReview,
  listApprovals,
  listFlaggedPunches,
  listMissedOuts,
  reviewPunch,
} from '../../api/generated/sdk.gen';
import type {
  AcceptedPunchCount,
  AnyRequest,
  ApprovalCounts,
  DecisionSubmissionRequest,
  MissedOut,
  Punch,
  PunchReview,
} from '../../api/generated/types.gen';
import { api, callApi, PAGE_NUMBER_OPTIONS, type TagType } from '../api';

const DECISION_TAGS: TagType[] = ['Approvals', 'Reports', 'Requests', 'Team'];

export type ReviewablePunch = Punch &
  Omit<PunchReview, 'punch'> & { kind: 'punch' };
/** Anything that a supervisor decides. */
export type ApprovalItem = AnyRequest | ReviewablePunch;
export type ApprovalFilter = ApprovalItem['kind'] | 'all';

interface ApprovalPage {
  results: ApprovalItem[];
  next: string | null;
}

const approvalsApi = api.injectEndpoints({
  endpoints: build => ({
    listApprovals: build.infiniteQuery<ApprovalPage, ApprovalFilter, number>({
      infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
      queryFn: ({ queryArg: filter, pageParam: page }, context) =>
        callApi(context, async client => ({
          data: await fetchApprovalPage(client, filter, page),
        })),
      providesTags: ['Approvals'],
    }),
    getApprovalCounts: build.query<ApprovalCounts, void>({
      queryFn: (_, context) =>
        callApi(context, client => getApprovalCounts({ client })),
      providesTags: ['Approvals'],
    }),
    getPunchReview: build.query<ReviewablePunch, string>({
      queryFn: (punchId, context) =>
        callApi(context, async client => {
          const { data } = await getPunchReview({ client, path: { punchId } });
          return { data: toReviewablePunch(data) };
        }),
      providesTags: ['Approvals'],
    }),
    listMissedOuts: build.query<MissedOut[], void>({
      queryFn: (_, context) =>
        callApi(context, async client => ({
          data: await fetchMissedOuts(client),
        })),
      providesTags: ['Approvals'],
    }),
    decideItem: build.mutation<
      unknown,
      DecisionSubmissionRequest & { item: ApprovalItem }
    >({
      queryFn: ({ item, ...body }, context) =>
        callApi<unknown>(context, client =>
          item.kind === 'punch'
            ? reviewPunch({ client, body, path: { punchId: item.id } })
            : decideRequest({ client, body, path: { requestId: item.id } }),
        ),
      invalidatesTags: DECISION_TAGS,
    }),
    acceptDelayedPunches: build.mutation<AcceptedPunchCount, void>({
      queryFn: (_, context) =>
        callApi(context, client => acceptDelayedPunches({ client })),
      invalidatesTags: DECISION_TAGS,
    }),
  }),
});

export const {
  useAcceptDelayedPunchesMutation,
  useDecideItemMutation,
  useGetApprovalCountsQuery,
  useGetPunchReviewQuery,
  useLazyGetPunchReviewQuery,
  useListApprovalsInfiniteQuery,
  useListMissedOutsQuery,
} = approvalsApi;

/** Returns when `item` reached the server, in milliseconds since the epoch. */
export function getArrivalTime(item: ApprovalItem): number {
  return Date.parse(item.kind === 'punch' ? item.serverAt : item.createdAt);
}

/** The server pages requests and punches separately, so a page of `all` joins one page of each. */
async function fetchApprovalPage(
  client: ApiClient,
  filter: ApprovalFilter,
  page: number,
): Promise<ApprovalPage> {
  if (filter === 'punch') {
    const { data } = await listFlaggedPunches({ client, query: { page } });
    return { ...data, results: data.results.map(toReviewablePunch) };
  }
  if (filter !== 'all') {
    return (await listApprovals({ client, query: { kind: filter, page } }))
      .data;
  }
  const [{ data: requests }, punches] = await Promise.all([
    listApprovals({ client, query: { page } }),
    fetchApprovalPage(client, 'punch', page),
  ]);
  return {
    results: [...requests.results, ...punches.results].sort(
      (first, second) => getArrivalTime(second) - getArrivalTime(first),
    ),
    next: requests.next ?? punches.next,
  };
}

async function fetchMissedOuts(
  client: ApiClient,
  page = 1,
): Promise<MissedOut[]> {
  const { data } = await listMissedOuts({ client, query: { page } });
  return data.next
    ? [...data.results, ...(await fetchMissedOuts(client, page + 1))]
    : data.results;
}

function toReviewablePunch({
  punch,
  ...authority
}: PunchReview): ReviewablePunch {
  return { ...punch, ...authority, kind: 'punch' };
}
