import {
  cancelRequest,
  createAttendanceRequest,
  createLeaveRequest,
  getRequest,
  getRequestApprover,
  listAttendanceRequests,
  listLeaveBalances,
  listLeaveRequests,
  previewLeaveRequest,
} from '../../api/generated/sdk.gen';
import type {
  AnyRequest,
  AttendanceSubmissionRequest,
  LeaveBalance,
  LeavePreview,
  LeaveSubmissionRequest,
  PaginatedAnyRequestList,
  PreviewLeaveRequestData,
  RequestApprover,
  RequestStatus,
} from '../../api/generated/types.gen';
import { api, callApi, PAGE_NUMBER_OPTIONS } from '../api';

const PREVIEW_LIFETIME_SECONDS = 60;

export type RequestCategory = 'leave' | 'attendance';
export type RequestDraft = LeaveSubmissionRequest | AttendanceSubmissionRequest;

interface RequestListQuery {
  category: RequestCategory;
  status?: RequestStatus;
  /** Omit for the signed-in user. */
  userId?: string;
}

const requestsApi = api.injectEndpoints({
  endpoints: build => ({
    listRequests: build.infiniteQuery<
      PaginatedAnyRequestList,
      RequestListQuery,
      number
    >({
      infiniteQueryOptions: PAGE_NUMBER_OPTIONS,
      queryFn: (
        { queryArg: { category, ...filters }, pageParam: page },
        context,
      ) => {
        const fetchPage =
          category === 'leave' ? listLeaveRequests : listAttendanceRequests;
        return callApi<PaginatedAnyRequestList>(context, client =>
          fetchPage({ client, query: { ...filters, page } }),
        );
      },
      providesTags: ['Requests'],
    }),
    getRequest: build.query<AnyRequest, string>({
      queryFn: (requestId, context) =>
        callApi(context, client => getRequest({ client, path: { requestId } })),
      providesTags: ['Requests'],
    }),
    getRequestApprover: build.query<RequestApprover, { userId?: string }>({
      queryFn: (query, context) =>
        callApi(context, client => getRequestApprover({ client, query })),
      providesTags: ['Profile'],
    }),
    listLeaveBalances: build.query<LeaveBalance[], { year: number }>({
      queryFn: (query, context) =>
        callApi(context, client => listLeaveBalances({ client, query })),
      // Working on a day of leave gives that day back.
      providesTags: ['Attendance', 'Requests'],
    }),
    previewLeave: build.query<LeavePreview, PreviewLeaveRequestData['query']>({
      queryFn: (query, context) =>
        callApi(context, client => previewLeaveRequest({ client, query })),
      keepUnusedDataFor: PREVIEW_LIFETIME_SECONDS,
    }),
    createRequest: build.mutation<AnyRequest, RequestDraft>({
      queryFn: (body, context) =>
        callApi<AnyRequest>(context, client =>
          'kind' in body
            ? createAttendanceRequest({ client, body })
            : createLeaveRequest({ client, body }),
        ),
      invalidatesTags: ['Approvals', 'Requests'],
    }),
    cancelRequest: build.mutation<AnyRequest, string>({
      queryFn: (requestId, context) =>
        callApi(context, client =>
          cancelRequest({ client, path: { requestId } }),
        ),
      invalidatesTags: ['Approvals', 'Requests'],
    }),
  }),
});

export const {
  useCancelRequestMutation,
  useCreateRequestMutation,
  useGetRequestApproverQuery,
  useGetRequestQuery,
  useLazyGetRequestQuery,
  useListLeaveBalancesQuery,
  useListRequestsInfiniteQuery,
  usePreviewLeaveQuery,
} = requestsApi;
