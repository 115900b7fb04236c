// Generated from server/openapi.yaml by `npm run generate:api`.
// @ts-nocheck

import { type Client, formDataBodySerializer, type Options as Options2, type TDataShape } from './client';
import { client } from './client.gen';
import type { AcceptDelayedPunchesData, AcceptDelayedPunchesErrors, AcceptDelayedPunchesResponses, CancelRequestData, CancelRequestErrors, CancelRequestResponses, ChangePasswordData, ChangePasswordErrors, ChangePasswordResponses, CheckHealthData, CheckHealthErrors, CheckHealthResponses, CreateAttendanceRequestData, CreateAttendanceRequestErrors, CreateAttendanceRequestResponses, CreateLeaveRequestData, CreateLeaveRequestErrors, CreateLeaveRequestResponses, CreatePunchData, CreatePunchErrors, CreatePunchResponses, DecideRequestData, DecideRequestErrors, DecideRequestResponses, DeleteFaceEnrolmentData, DeleteFaceEnrolmentErrors, DeleteFaceEnrolmentResponses, EnrolFaceData, EnrolFaceErrors, EnrolFaceResponses, ExportReportData, ExportReportErrors, ExportReportResponses, GetApprovalCountsData, GetApprovalCountsErrors, GetApprovalCountsResponses, GetProfileData, GetProfileErrors, GetProfileResponses, GetPunchData, GetPunchErrors, GetPunchPhotoData, GetPunchPhotoErrors, GetPunchPhotoResponses, GetPunchResponses, GetPunchReviewData, GetPunchReviewErrors, GetPunchReviewResponses, GetReportData, GetReportErrors, GetReportFilterOptionsData, GetReportFilterOptionsErrors, GetReportFilterOptionsResponses, GetReportResponses, GetRequestApproverData, GetRequestApproverErrors, GetRequestApproverResponses, GetRequestData, GetRequestErrors, GetRequestResponses, GetTeamBoardData, GetTeamBoardErrors, GetTeamBoardResponses, GetTeamMemberData, GetTeamMemberErrors, GetTeamMemberResponses, GetTodayData, GetTodayErrors, GetTodayResponses, GetUnreadNotificationCountData, GetUnreadNotificationCountErrors, GetUnreadNotificationCountResponses, ListApprovalsData, ListApprovalsErrors, ListApprovalsResponses, ListAttendanceRequestsData, ListAttendanceRequestsErrors, ListAttendanceRequestsResponses, ListAuditEntriesData, ListAuditEntriesErrors, ListAuditEntriesResponses, ListDirectReportsData, ListDirectReportsErrors, ListDirectReportsResponses, ListFlaggedPunchesData, ListFlaggedPunchesErrors, ListFlaggedPunchesResponses, ListLeaveBalancesData, ListLeaveBalancesErrors, ListLeaveBalancesResponses, ListLeaveRequestsData, ListLeaveRequestsErrors, ListLeaveRequestsResponses, ListMemberDaysData, ListMemberDaysErrors, ListMemberDaysResponses, ListMissedOutsData, ListMissedOutsErrors, ListMissedOutsResponses, ListNotificationsData, ListNotificationsErrors, ListNotificationsResponses, ListOwnAssignmentsData, ListOwnAssignmentsErrors, ListOwnAssignmentsResponses, ListOwnDaysData, ListOwnDaysErrors, ListOwnDaysResponses, ListPunchesData, ListPunchesErrors, ListPunchesResponses, MarkNotificationsReadData, MarkNotificationsReadErrors, MarkNotificationsReadResponses, PreviewLeaveRequestData, PreviewLeaveRequestErrors, PreviewLeaveRequestResponses, RefreshAccessTokenData, RefreshAccessTokenErrors, RefreshAccessTokenResponses, ResolveCompanyData, ResolveCompanyErrors, ResolveCompanyResponses, ReviewPunchData, ReviewPunchErrors, ReviewPunchResponses, SignInData, SignInErrors, SignInResponses, SignOutData, SignOutErrors, SignOutResponses, UpdatePreferencesData, UpdatePreferencesErrors, UpdatePreferencesResponses } from './types.gen';
import { zAcceptDelayedPunchesResponse, zCancelRequestResponse, zChangePasswordResponse, zCheckHealthResponse, zCreateAttendanceRequestResponse, zCreateLeaveRequestResponse, zCreatePunchResponse, zDecideRequestResponse, zDeleteFaceEnrolmentResponse, zEnrolFaceResponse, zExportReportResponse, zGetApprovalCountsResponse, zGetProfileResponse, zGetPunchPhotoResponse, zGetPunchResponse, zGetPunchReviewResponse, zGetReportFilterOptionsResponse, zGetReportResponse, zGetRequestApproverResponse, zGetRequestResponse, zGetTeamBoardResponse, zGetTeamMemberResponse, zGetTodayResponse, zGetUnreadNotificationCountResponse, zListApprovalsResponse, zListAttendanceRequestsResponse, zListAuditEntriesResponse, zListDirectReportsResponse, zListFlaggedPunchesResponse, zListLeaveBalancesResponse, zListLeaveRequestsResponse, zListMemberDaysResponse, zListMissedOutsResponse, zListNotificationsResponse, zListOwnAssignmentsResponse, zListOwnDaysResponse, zListPunchesResponse, zMarkNotificationsReadResponse, zPreviewLeaveRequestResponse, zRefreshAccessTokenResponse, zResolveCompanyResponse, zReviewPunchResponse, zSignInResponse, zSignOutResponse, zUpdatePreferencesResponse } from './zod.gen';

export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client?: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: Record<string, unknown>;
};

export const listApprovals = <ThrowOnError extends boolean = true>(options?: Options<ListApprovalsData, ThrowOnError>) => (options?.client ?? client).get<ListApprovalsResponses, ListApprovalsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListApprovalsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/approvals',
    ...options
});

export const getApprovalCounts = <ThrowOnError extends boolean = true>(options?: Options<GetApprovalCountsData, ThrowOnError>) => (options?.client ?? client).get<GetApprovalCountsResponses, GetApprovalCountsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetApprovalCountsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/approvals/counts',
    ...options
});

export const listFlaggedPunches = <ThrowOnError extends boolean = true>(options?: Options<ListFlaggedPunchesData, ThrowOnError>) => (options?.client ?? client).get<ListFlaggedPunchesResponses, ListFlaggedPunchesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListFlaggedPunchesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/approvals/punches',
    ...options
});

/**
 * Accept every punch of the caller's team whose only flag is `delayed_sync`.
 */
export const acceptDelayedPunches = <ThrowOnError extends boolean = true>(options?: Options<AcceptDelayedPunchesData, ThrowOnError>) => (options?.client ?? client).post<AcceptDelayedPunchesResponses, AcceptDelayedPunchesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zAcceptDelayedPunchesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/approvals/punches/accept-delayed',
    ...options
});

export const listAttendanceRequests = <ThrowOnError extends boolean = true>(options?: Options<ListAttendanceRequestsData, ThrowOnError>) => (options?.client ?? client).get<ListAttendanceRequestsResponses, ListAttendanceRequestsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListAttendanceRequestsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/attendance-requests',
    ...options
});

export const createAttendanceRequest = <ThrowOnError extends boolean = true>(options: Options<CreateAttendanceRequestData, ThrowOnError>) => (options.client ?? client).post<CreateAttendanceRequestResponses, CreateAttendanceRequestErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateAttendanceRequestResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/attendance-requests',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const listAuditEntries = <ThrowOnError extends boolean = true>(options?: Options<ListAuditEntriesData, ThrowOnError>) => (options?.client ?? client).get<ListAuditEntriesResponses, ListAuditEntriesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListAuditEntriesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/audit-entries',
    ...options
});

export const signIn = <ThrowOnError extends boolean = true>(options: Options<SignInData, ThrowOnError>) => (options.client ?? client).post<SignInResponses, SignInErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zSignInResponse.parseAsync(data),
    url: '/api/v1/auth/login',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const signOut = <ThrowOnError extends boolean = true>(options: Options<SignOutData, ThrowOnError>) => (options.client ?? client).post<SignOutResponses, SignOutErrors, ThrowOnError>({
    responseValidator: async (data) => await zSignOutResponse.parseAsync(data),
    url: '/api/v1/auth/logout',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const changePassword = <ThrowOnError extends boolean = true>(options: Options<ChangePasswordData, ThrowOnError>) => (options.client ?? client).post<ChangePasswordResponses, ChangePasswordErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zChangePasswordResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/auth/password',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const refreshAccessToken = <ThrowOnError extends boolean = true>(options: Options<RefreshAccessTokenData, ThrowOnError>) => (options.client ?? client).post<RefreshAccessTokenResponses, RefreshAccessTokenErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zRefreshAccessTokenResponse.parseAsync(data),
    url: '/api/v1/auth/refresh',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const resolveCompany = <ThrowOnError extends boolean = true>(options: Options<ResolveCompanyData, ThrowOnError>) => (options.client ?? client).post<ResolveCompanyResponses, ResolveCompanyErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zResolveCompanyResponse.parseAsync(data),
    url: '/api/v1/auth/resolve',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const deleteFaceEnrolment = <ThrowOnError extends boolean = true>(options: Options<DeleteFaceEnrolmentData, ThrowOnError>) => (options.client ?? client).delete<DeleteFaceEnrolmentResponses, DeleteFaceEnrolmentErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteFaceEnrolmentResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/faces/{userId}',
    ...options
});

/**
 * Enrol a face, replacing any earlier enrolment.
 *
 * A 422's `code` is `front_`, `left_` or `right_`, followed by `face_not_detected`,
 * `face_mismatch` or `duplicate_photo`.
 */
export const enrolFace = <ThrowOnError extends boolean = true>(options: Options<EnrolFaceData, ThrowOnError>) => (options.client ?? client).post<EnrolFaceResponses, EnrolFaceErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    responseValidator: async (data) => await zEnrolFaceResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/faces/{userId}/enrol',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

export const checkHealth = <ThrowOnError extends boolean = true>(options?: Options<CheckHealthData, ThrowOnError>) => (options?.client ?? client).get<CheckHealthResponses, CheckHealthErrors, ThrowOnError>({
    responseValidator: async (data) => await zCheckHealthResponse.parseAsync(data),
    url: '/api/v1/health',
    ...options
});

export const listLeaveBalances = <ThrowOnError extends boolean = true>(options?: Options<ListLeaveBalancesData, ThrowOnError>) => (options?.client ?? client).get<ListLeaveBalancesResponses, ListLeaveBalancesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListLeaveBalancesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/leave-balances',
    ...options
});

export const listLeaveRequests = <ThrowOnError extends boolean = true>(options?: Options<ListLeaveRequestsData, ThrowOnError>) => (options?.client ?? client).get<ListLeaveRequestsResponses, ListLeaveRequestsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListLeaveRequestsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/leave-requests',
    ...options
});

export const createLeaveRequest = <ThrowOnError extends boolean = true>(options: Options<CreateLeaveRequestData, ThrowOnError>) => (options.client ?? client).post<CreateLeaveRequestResponses, CreateLeaveRequestErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateLeaveRequestResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/leave-requests',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Count the days that a request would use, without filing it.
 */
export const previewLeaveRequest = <ThrowOnError extends boolean = true>(options: Options<PreviewLeaveRequestData, ThrowOnError>) => (options.client ?? client).get<PreviewLeaveRequestResponses, PreviewLeaveRequestErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPreviewLeaveRequestResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/leave-requests/preview',
    ...options
});

export const getProfile = <ThrowOnError extends boolean = true>(options?: Options<GetProfileData, ThrowOnError>) => (options?.client ?? client).get<GetProfileResponses, GetProfileErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetProfileResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/me',
    ...options
});

export const updatePreferences = <ThrowOnError extends boolean = true>(options?: Options<UpdatePreferencesData, ThrowOnError>) => (options?.client ?? client).patch<UpdatePreferencesResponses, UpdatePreferencesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpdatePreferencesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/me',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

export const listOwnAssignments = <ThrowOnError extends boolean = true>(options?: Options<ListOwnAssignmentsData, ThrowOnError>) => (options?.client ?? client).get<ListOwnAssignmentsResponses, ListOwnAssignmentsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListOwnAssignmentsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/me/assignments',
    ...options
});

export const listOwnDays = <ThrowOnError extends boolean = true>(options: Options<ListOwnDaysData, ThrowOnError>) => (options.client ?? client).get<ListOwnDaysResponses, ListOwnDaysErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListOwnDaysResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/me/days',
    ...options
});

export const getToday = <ThrowOnError extends boolean = true>(options?: Options<GetTodayData, ThrowOnError>) => (options?.client ?? client).get<GetTodayResponses, GetTodayErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetTodayResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/me/today',
    ...options
});

export const listNotifications = <ThrowOnError extends boolean = true>(options?: Options<ListNotificationsData, ThrowOnError>) => (options?.client ?? client).get<ListNotificationsResponses, ListNotificationsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListNotificationsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/notifications',
    ...options
});

export const markNotificationsRead = <ThrowOnError extends boolean = true>(options?: Options<MarkNotificationsReadData, ThrowOnError>) => (options?.client ?? client).post<MarkNotificationsReadResponses, MarkNotificationsReadErrors, ThrowOnError>({
    responseValidator: async (data) => await zMarkNotificationsReadResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/notifications/read',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options?.headers
    }
});

export const getUnreadNotificationCount = <ThrowOnError extends boolean = true>(options?: Options<GetUnreadNotificationCountData, ThrowOnError>) => (options?.client ?? client).get<GetUnreadNotificationCountResponses, GetUnreadNotificationCountErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetUnreadNotificationCountResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/notifications/unread-count',
    ...options
});

export const listPunches = <ThrowOnError extends boolean = true>(options?: Options<ListPunchesData, ThrowOnError>) => (options?.client ?? client).get<ListPunchesResponses, ListPunchesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListPunchesResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/punches',
    ...options
});

/**
 * Store a punch. Repeating an `id` stores nothing and returns the stored punch.
 */
export const createPunch = <ThrowOnError extends boolean = true>(options: Options<CreatePunchData, ThrowOnError>) => (options.client ?? client).post<CreatePunchResponses, CreatePunchErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    responseValidator: async (data) => await zCreatePunchResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/punches',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

export const getPunch = <ThrowOnError extends boolean = true>(options: Options<GetPunchData, ThrowOnError>) => (options.client ?? client).get<GetPunchResponses, GetPunchErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetPunchResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/punches/{punchId}',
    ...options
});

export const getPunchPhoto = <ThrowOnError extends boolean = true>(options: Options<GetPunchPhotoData, ThrowOnError>) => (options.client ?? client).get<GetPunchPhotoResponses, GetPunchPhotoErrors, ThrowOnError>({
    responseType: 'blob',
    responseValidator: async (data) => await zGetPunchPhotoResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/punches/{punchId}/photo',
    ...options
});

/**
 * Return the punch with the decisions that the caller may make on it.
 */
export const getPunchReview = <ThrowOnError extends boolean = true>(options: Options<GetPunchReviewData, ThrowOnError>) => (options.client ?? client).get<GetPunchReviewResponses, GetPunchReviewErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetPunchReviewResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/punches/{punchId}/review',
    ...options
});

export const reviewPunch = <ThrowOnError extends boolean = true>(options: Options<ReviewPunchData, ThrowOnError>) => (options.client ?? client).post<ReviewPunchResponses, ReviewPunchErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zReviewPunchResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/punches/{punchId}/review',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

export const getReport = <ThrowOnError extends boolean = true>(options: Options<GetReportData, ThrowOnError>) => (options.client ?? client).get<GetReportResponses, GetReportErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetReportResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/reports',
    ...options
});

export const exportReport = <ThrowOnError extends boolean = true>(options: Options<ExportReportData, ThrowOnError>) => (options.client ?? client).get<ExportReportResponses, ExportReportErrors, ThrowOnError>({
    responseType: 'text',
    responseValidator: async (data) => await zExportReportResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/reports/export',
    ...options
});

export const getReportFilterOptions = <ThrowOnError extends boolean = true>(options?: Options<GetReportFilterOptionsData, ThrowOnError>) => (options?.client ?? client).get<GetReportFilterOptionsResponses, GetReportFilterOptionsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetReportFilterOptionsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/reports/filter-options',
    ...options
});

export const getRequest = <ThrowOnError extends boolean = true>(options: Options<GetRequestData, ThrowOnError>) => (options.client ?? client).get<GetRequestResponses, GetRequestErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetRequestResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/requests/{requestId}',
    ...options
});

export const cancelRequest = <ThrowOnError extends boolean = true>(options: Options<CancelRequestData, ThrowOnError>) => (options.client ?? client).post<CancelRequestResponses, CancelRequestErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCancelRequestResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/requests/{requestId}/cancel',
    ...options
});

export const decideRequest = <ThrowOnError extends boolean = true>(options: Options<DecideRequestData, ThrowOnError>) => (options.client ?? client).post<DecideRequestResponses, DecideRequestErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zDecideRequestResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/requests/{requestId}/decision',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Name the supervisor to whom a request would go if the caller filed it now.
 */
export const getRequestApprover = <ThrowOnError extends boolean = true>(options?: Options<GetRequestApproverData, ThrowOnError>) => (options?.client ?? client).get<GetRequestApproverResponses, GetRequestApproverErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetRequestApproverResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/requests/approver',
    ...options
});

export const getTeamBoard = <ThrowOnError extends boolean = true>(options?: Options<GetTeamBoardData, ThrowOnError>) => (options?.client ?? client).get<GetTeamBoardResponses, GetTeamBoardErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetTeamBoardResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/team/board',
    ...options
});

export const listDirectReports = <ThrowOnError extends boolean = true>(options?: Options<ListDirectReportsData, ThrowOnError>) => (options?.client ?? client).get<ListDirectReportsResponses, ListDirectReportsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListDirectReportsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/team/direct-reports',
    ...options
});

export const getTeamMember = <ThrowOnError extends boolean = true>(options: Options<GetTeamMemberData, ThrowOnError>) => (options.client ?? client).get<GetTeamMemberResponses, GetTeamMemberErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zGetTeamMemberResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/team/members/{userId}',
    ...options
});

export const listMemberDays = <ThrowOnError extends boolean = true>(options: Options<ListMemberDaysData, ThrowOnError>) => (options.client ?? client).get<ListMemberDaysResponses, ListMemberDaysErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListMemberDaysResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/team/members/{userId}/days',
    ...options
});

/**
 * List who in the team ended a day without punching out, over the last 31 days.
 */
export const listMissedOuts = <ThrowOnError extends boolean = true>(options?: Options<ListMissedOutsData, ThrowOnError>) => (options?.client ?? client).get<ListMissedOutsResponses, ListMissedOutsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zListMissedOutsResponse.parseAsync(data),
    security: [{ scheme: 'bearer', type: 'http' }],
    url: '/api/v1/team/missed-outs',
    ...options
});
