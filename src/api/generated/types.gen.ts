// Generated from server/openapi.yaml by `npm run generate:api`.
// @ts-nocheck

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

export type AcceptedPunchCount = {
    acceptedCount: number;
};

export type AccessToken = {
    token: string;
};

export type AllowanceImpact = {
    year: number;
    allowanceDayCount: number;
    /**
     * After approval. Can be negative.
     */
    remainingDayCount: number;
};

export type AnyRequest = LeaveRequest | AttendanceRequest;

export type ApprovalCounts = {
    total: number;
    leave: number;
    correction: number;
    overtime: number;
    punch: number;
    /**
     * The part of `punch` whose only flag is `delayed_sync`.
     */
    delayedPunch: number;
};

export type Assignment = {
    from: string;
    to: string | null;
    project: Project;
};

export type AttendanceRequest = {
    id: string;
    userId: string;
    userName: string;
    filedBy: string;
    filedByName: string;
    createdAt: string;
    reason: string;
    status: RequestStatus;
    /**
     * Who decided or cancelled it.
     */
    decidedBy: string | null;
    decidedByName: string | null;
    decidedAt: string | null;
    comment: string | null;
    /**
     * While pending, the nearest supervisor who may approve it.
     */
    approver: UserReference | null;
    canApprove: boolean;
    canReject: boolean;
    canCancel: boolean;
    kind: AttendanceRequestKind;
    date: string;
    inAt: string | null;
    outAt: string | null;
    projectId: string | null;
    projectName: string | null;
    hours: number | null;
    /**
     * The length of the corrected pair or the overtime.
     */
    requestedMinutes: number;
    /**
     * As recorded on `date` now.
     */
    workedMinutes: number;
    /**
     * For a pending correction: `date`, then other dates that it changes.
     */
    hoursChanges: Array<HoursChange>;
};

export type AttendanceRequestKind = 'correction' | 'overtime';

export type AttendanceSubmissionRequest = {
    /**
     * A team member. Default: the caller.
     */
    userId?: string;
    /**
     * Repeating it returns the stored request.
     */
    id?: string;
    reason?: string;
    kind: AttendanceRequestKind;
    date: string;
    inAt?: string | null;
    outAt?: string | null;
    projectId?: string | null;
    hours?: number | null;
};

export type AuditEntry = {
    id: string;
    actorId: string;
    actorName: string;
    subjectId: string;
    action: string;
    entityId: string;
    at: string;
    details: {
        [key: string]: unknown;
    };
};

/**
 * A member and their own "today", which on a night shift can be the previous date.
 */
export type BoardMember = {
    id: string;
    displayName: string;
    designationName: string | null;
    hasDevice: boolean;
    isDirectReport: boolean;
    /**
     * The site of the date's last counted punch, else the only assigned site.
     */
    siteId: string | null;
    siteName: string | null;
    date: string;
    status: DayStatus | null;
    punchState: PunchState;
    firstIn: string | null;
    lastOut: string | null;
    openPairStartedAt: string | null;
    /**
     * The pair's day end.
     */
    openPairUntil: string | null;
    hasMissedOut: boolean;
    flaggedPunchCount: number;
    holidayName: string | null;
    isWorkingDay: boolean;
    leaveEnd: string | null;
};

export type Company = {
    id: string;
    name: string;
    code: string;
    timezone: string;
};

export type CompanyCodeRequest = {
    code: string;
};

export type CredentialsRequest = {
    companyId: string;
    username: string;
    password: string;
};

export type DayStatus = 'present' | 'late' | 'checked_out' | 'on_leave' | 'absent';

export type DaySummary = {
    userId: string;
    date: string;
    status: DayStatus | null;
    punchState: PunchState;
    firstIn: string | null;
    lastOut: string | null;
    workedMinutes: number;
    overtimeMinutes: number;
    pairs: Array<Pair>;
    openPairStartedAt: string | null;
    hasMissedOut: boolean;
    flaggedPunchCount: number;
    leaveType: LeaveType | null;
    isHalfDayLeave: boolean;
    leaveDayCount: number;
    holidayName: string | null;
    isWorkingDay: boolean;
    allowsAnyTime: boolean;
    windows: Array<DayWindow>;
};

export type DayWindow = {
    startsAt: string;
    endsAt: string;
    graceMinutes: number;
};

export type Decision = 'approved' | 'rejected';

export type DecisionSubmissionRequest = {
    decision: Decision;
    comment?: string | null;
};

export type DirectReport = {
    id: string;
    displayName: string;
    companyId: string;
    username: string;
    roleId: string;
    departmentId: string | null;
    departmentName: string | null;
    designationId: string | null;
    designationName: string | null;
    supervisorId: string | null;
    status: UserStatus;
    hasDevice: boolean;
    role: Role;
    policy: PunchPolicy;
    assignments: Array<Assignment>;
    faceEnrolledAt: string | null;
    latestPair: Pair | null;
};

export type FaceCapturesRequest = {
    front: UploadFile;
    left: UploadFile;
    right: UploadFile;
    consentAt: string;
    consentVersion: string;
};

export type FaceEnrolment = {
    userId: string;
    enrolledBy: string;
    consentAt: string;
    consentVersion: string;
    /**
     * Identifies the template, which never leaves the server.
     */
    templateRef: string;
    createdAt: string;
};

export type Holiday = {
    date: string;
    name: string;
};

export type HoursChange = {
    date: string;
    minutesBefore: number;
    minutesAfter: number;
};

export type Language = 'en' | 'hi' | 'bn' | 'es';

export type LeaveBalance = {
    type: LeaveType;
    year: number;
    usedDayCount: number;
    allowanceDayCount: number | null;
};

export type LeavePreview = {
    dayCount: number;
    allowanceImpacts: Array<AllowanceImpact>;
    overlapsApprovedLeave: boolean;
};

export type LeaveRequest = {
    id: string;
    userId: string;
    userName: string;
    filedBy: string;
    filedByName: string;
    createdAt: string;
    reason: string;
    status: RequestStatus;
    /**
     * Who decided or cancelled it.
     */
    decidedBy: string | null;
    decidedByName: string | null;
    decidedAt: string | null;
    comment: string | null;
    /**
     * While pending, the nearest supervisor who may approve it.
     */
    approver: UserReference | null;
    canApprove: boolean;
    canReject: boolean;
    canCancel: boolean;
    kind: LeaveRequestKind;
    type: LeaveType;
    start: string;
    end: string;
    halfDay: boolean;
    dayCount: number;
    /**
     * Only while pending.
     */
    allowanceImpacts: Array<AllowanceImpact>;
    /**
     * Only while pending, and only for a supervisor.
     */
    awayTeammates: Array<UserReference>;
};

export type LeaveRequestKind = 'leave';

export type LeaveSubmissionRequest = {
    /**
     * A team member. Default: the caller.
     */
    userId?: string;
    /**
     * Repeating it returns the stored request.
     */
    id?: string;
    reason?: string;
    type: LeaveType;
    start: string;
    end: string;
    halfDay?: boolean;
};

export type LeaveType = 'annual' | 'sick' | 'unpaid' | 'other';

export type MarkReadRequest = {
    /**
     * All of the caller's notifications if omitted.
     */
    ids?: Array<string> | null;
};

/**
 * The values in a notification's text. Each message key uses some of them.
 */
export type MessageParams = {
    requestKind?: string;
    leaveType?: string;
    halfDay?: boolean;
    startDate?: string;
    endDate?: string;
    overtimeMinutes?: number;
    punchType?: string;
    workDate?: string;
    /**
     * The time of the punch, or of the window's start or end.
     */
    at?: string;
    windowClosesAt?: string;
    /**
     * Whose request or punch it is, if not the recipient's.
     */
    memberName?: string;
    deciderName?: string;
    comment?: string;
};

export type MissedOut = {
    userId: string;
    userName: string;
    pair: Pair;
};

export type NamedRecord = {
    id: string;
    name: string;
};

export type Notification = {
    id: string;
    userId: string;
    kind: string;
    refId: string;
    title: string;
    messageKey: string;
    messageParams: MessageParams;
    read: boolean;
    createdAt: string;
};

export type OwnUser = {
    id: string;
    displayName: string;
    companyId: string;
    username: string;
    roleId: string;
    departmentId: string | null;
    departmentName: string | null;
    designationId: string | null;
    designationName: string | null;
    supervisorId: string | null;
    status: UserStatus;
    hasDevice: boolean;
    email: string;
    language: Language;
    remindersEnabled: boolean;
    approvalUpdatesEnabled: boolean;
};

export type PaginatedAnyRequestList = {
    results: Array<AnyRequest>;
    next: string | null;
};

export type PaginatedAttendanceRequestList = {
    results: Array<AttendanceRequest>;
    next: string | null;
};

export type PaginatedAuditEntryList = {
    results: Array<AuditEntry>;
    next: string | null;
};

export type PaginatedLeaveRequestList = {
    results: Array<LeaveRequest>;
    next: string | null;
};

export type PaginatedMissedOutList = {
    results: Array<MissedOut>;
    next: string | null;
};

export type PaginatedNotificationList = {
    results: Array<Notification>;
    next: string | null;
};

export type PaginatedPunchList = {
    results: Array<Punch>;
    next: string | null;
};

export type PaginatedPunchReviewList = {
    results: Array<PunchReview>;
    next: string | null;
};

export type Pair = {
    workDate: string;
    inAt: string;
    outAt: string | null;
    /**
     * Day end: the last minute in which an out can close the pair.
     */
    openUntil: string | null;
    minutes: number;
    state: PairState;
    isCorrection: boolean;
    projectId: string;
    projectName: string;
    siteId: string | null;
    siteName: string | null;
};

export type PairState = 'open' | 'closed' | 'missed_out';

export type PasswordChangeRequest = {
    currentPassword: string;
    newPassword: string;
};

export type PatchedPreferencesRequest = {
    language?: Language;
    remindersEnabled?: boolean;
    approvalUpdatesEnabled?: boolean;
};

export type PolicyWindow = {
    /**
     * 0 is Sunday.
     */
    weekday: number;
    start: string;
    end: string;
};

export type Profile = {
    user: OwnUser;
    company: Company;
    role: Role;
    policy: PunchPolicy;
    holidays: Array<Holiday>;
    approver: UserReference | null;
    faceEnrolledAt: string | null;
};

export type Project = {
    id: string;
    name: string;
    active: boolean;
    sites: Array<Site>;
};

export type Punch = {
    id: string;
    userId: string;
    userName: string;
    actorId: string;
    actorName: string;
    proxy: boolean;
    type: PunchType;
    at: string;
    serverAt: string;
    workDate: string;
    projectId: string;
    projectName: string;
    siteId: string;
    siteName: string;
    lat: number;
    lng: number;
    accuracyM: number;
    distanceM: number;
    method: PunchMethod;
    faceScore: number | null;
    readonly photoPath: string | null;
    outcome: PunchOutcome;
    reason: string | null;
    flags: Array<string>;
    offlineQueued: boolean;
    deviceModel: string;
    appVersion: string;
    reviewedByName: string | null;
    reviewedAt: string | null;
    reviewComment: string | null;
};

export type PunchMethod = 'face' | 'selfie' | 'gps';

export type PunchOutcome = 'accepted' | 'flagged' | 'rejected';

export type PunchPolicy = {
    id: string;
    name: string;
    geofenceRequired: boolean;
    windows: Array<PolicyWindow>;
    graceMinutes: number;
    lateAfter: string | null;
    workingWeekdays: Array<number>;
};

export type PunchRefusal = {
    code: string;
    detail: string;
    punch: Punch;
};

export type PunchReview = {
    punch: Punch;
    canApprove: boolean;
    canReject: boolean;
};

export type PunchState = 'not_started' | 'checked_in' | 'checked_out';

export type PunchSubmissionRequest = {
    id: string;
    type: PunchType;
    at: string;
    projectId: string;
    siteId: string;
    lat: number;
    lng: number;
    accuracyM: number;
    method: PunchMethod;
    photo?: UploadFile;
    /**
     * A direct report, for a proxy punch.
     */
    userId?: string;
    offlineQueued?: boolean;
    confirmMissedOut?: boolean;
    locationMocked?: boolean;
    deviceModel?: string;
    appVersion?: string;
};

export type PunchType = 'in' | 'out';

export type RefreshTokenRequest = {
    refreshToken: string;
};

export type ReportDateTotals = {
    rowCount: number;
    workedMinutes: number;
    overtimeMinutes: number;
    leaveDayCount: number;
    presentCount: number;
    lateCount: number;
    checkedOutCount: number;
    onLeaveCount: number;
    absentCount: number;
    date: string;
};

export type ReportFilterOptions = {
    departments: Array<NamedRecord>;
    designations: Array<NamedRecord>;
    projects: Array<NamedRecord>;
};

export type ReportPage = {
    results: Array<ReportRow>;
    next: string | null;
    /**
     * Covers the whole filter, not the page.
     */
    totals: ReportTotals;
    /**
     * One per date in the range.
     */
    dateTotals: Array<ReportDateTotals>;
};

export type ReportRow = {
    userId: string;
    date: string;
    status: DayStatus | null;
    punchState: PunchState;
    firstIn: string | null;
    lastOut: string | null;
    workedMinutes: number;
    overtimeMinutes: number;
    pairs: Array<Pair>;
    openPairStartedAt: string | null;
    hasMissedOut: boolean;
    flaggedPunchCount: number;
    leaveType: LeaveType | null;
    isHalfDayLeave: boolean;
    leaveDayCount: number;
    holidayName: string | null;
    isWorkingDay: boolean;
    allowsAnyTime: boolean;
    windows: Array<DayWindow>;
    username: string;
    displayName: string;
    departmentId: string | null;
    departmentName: string | null;
    designationId: string | null;
    designationName: string | null;
};

export type ReportTotals = {
    rowCount: number;
    workedMinutes: number;
    overtimeMinutes: number;
    leaveDayCount: number;
    presentCount: number;
    lateCount: number;
    checkedOutCount: number;
    onLeaveCount: number;
    absentCount: number;
};

export type RequestApprover = {
    approver: UserReference | null;
};

export type RequestStatus = 'pending' | 'approved' | 'rejected' | 'cancelled';

export type Role = {
    id: string;
    name: string;
    isSupervisor: boolean;
    punchMethod: PunchMethod;
    selfieFallback: boolean;
    policyId: string;
};

export type SignInResult = {
    token: string;
    refreshToken: string;
    user: OwnUser;
};

export type Site = {
    id: string;
    name: string;
    companyId: string;
    lat: number;
    lng: number;
    radiusM: number;
    active: boolean;
};

export type TeamBoard = {
    members: Array<BoardMember>;
};

export type TeamMember = {
    id: string;
    displayName: string;
    companyId: string;
    username: string;
    roleId: string;
    departmentId: string | null;
    departmentName: string | null;
    designationId: string | null;
    designationName: string | null;
    supervisorId: string | null;
    status: UserStatus;
    hasDevice: boolean;
    role: Role;
    policy: PunchPolicy;
    assignments: Array<Assignment>;
    faceEnrolledAt: string | null;
    latestPair: Pair | null;
    isDirectReport: boolean;
    today: Today;
};

/**
 * Today's summary, its punches, and a missed out that the next "in" should confirm.
 */
export type Today = {
    userId: string;
    date: string;
    status: DayStatus | null;
    punchState: PunchState;
    firstIn: string | null;
    lastOut: string | null;
    workedMinutes: number;
    overtimeMinutes: number;
    pairs: Array<Pair>;
    openPairStartedAt: string | null;
    hasMissedOut: boolean;
    flaggedPunchCount: number;
    leaveType: LeaveType | null;
    isHalfDayLeave: boolean;
    leaveDayCount: number;
    holidayName: string | null;
    isWorkingDay: boolean;
    allowsAnyTime: boolean;
    windows: Array<DayWindow>;
    readonly punches: Array<Punch>;
    earlierMissedOut: Pair | null;
};

export type TokenPair = {
    token: string;
    refreshToken: string;
};

export type UnreadCount = {
    unreadCount: number;
};

export type UserReference = {
    id: string;
    displayName: string;
};

export type UserStatus = 'active' | 'disabled';

export type ErrorBody = {
    /**
     * Stable identifier of the error.
     */
    code: string;
    /**
     * Technical description, not for users.
     */
    detail: string;
    /**
     * Error codes per field, for `validation_error`.
     */
    fields?: {
        [key: string]: Array<string>;
    };
};

export type DaySummaryWritable = {
    userId: string;
    date: string;
    status: DayStatus | null;
    punchState: PunchState;
    firstIn: string | null;
    lastOut: string | null;
    workedMinutes: number;
    overtimeMinutes: number;
    pairs: Array<PairWritable>;
    openPairStartedAt: string | null;
    hasMissedOut: boolean;
    flaggedPunchCount: number;
    leaveType: LeaveType | null;
    isHalfDayLeave: boolean;
    leaveDayCount: number;
    holidayName: string | null;
    isWorkingDay: boolean;
    allowsAnyTime: boolean;
    windows: Array<DayWindow>;
};

export type DirectReportWritable = {
    id: string;
    displayName: string;
    companyId: string;
    username: string;
    roleId: string;
    departmentId: string | null;
    departmentName: string | null;
    designationId: string | null;
    designationName: string | null;
    supervisorId: string | null;
    status: UserStatus;
    hasDevice: boolean;
    role: Role;
    policy: PunchPolicy;
    assignments: Array<Assignment>;
    faceEnrolledAt: string | null;
    latestPair: PairWritable | null;
};

export type MissedOutWritable = {
    userId: string;
    userName: string;
    pair: PairWritable;
};

export type PaginatedMissedOutListWritable = {
    results: Array<MissedOutWritable>;
    next: string | null;
};

export type PaginatedPunchListWritable = {
    results: Array<PunchWritable>;
    next: string | null;
};

export type PaginatedPunchReviewListWritable = {
    results: Array<PunchReviewWritable>;
    next: string | null;
};

export type PairWritable = {
    workDate: string;
    inAt: string;
    outAt: string | null;
    /**
     * Day end: the last minute in which an out can close the pair.
     */
    openUntil: string | null;
    minutes: number;
    isCorrection: boolean;
    projectId: string;
    projectName: string;
    siteId: string | null;
    siteName: string | null;
};

export type PunchWritable = {
    id: string;
    userId: string;
    userName: string;
    actorId: string;
    actorName: string;
    proxy: boolean;
    type: PunchType;
    at: string;
    serverAt: string;
    workDate: string;
    projectId: string;
    projectName: string;
    siteId: string;
    siteName: string;
    lat: number;
    lng: number;
    accuracyM: number;
    distanceM: number;
    method: PunchMethod;
    faceScore: number | null;
    outcome: PunchOutcome;
    reason: string | null;
    flags: Array<string>;
    offlineQueued: boolean;
    deviceModel: string;
    appVersion: string;
    reviewedByName: string | null;
    reviewedAt: string | null;
    reviewComment: string | null;
};

export type PunchRefusalWritable = {
    code: string;
    detail: string;
    punch: PunchWritable;
};

export type PunchReviewWritable = {
    punch: PunchWritable;
    canApprove: boolean;
    canReject: boolean;
};

export type ReportPageWritable = {
    results: Array<ReportRowWritable>;
    next: string | null;
    /**
     * Covers the whole filter, not the page.
     */
    totals: ReportTotals;
    /**
     * One per date in the range.
     */
    dateTotals: Array<ReportDateTotals>;
};

export type ReportRowWritable = {
    userId: string;
    date: string;
    status: DayStatus | null;
    punchState: PunchState;
    firstIn: string | null;
    lastOut: string | null;
    workedMinutes: number;
    overtimeMinutes: number;
    pairs: Array<PairWritable>;
    openPairStartedAt: string | null;
    hasMissedOut: boolean;
    flaggedPunchCount: number;
    leaveType: LeaveType | null;
    isHalfDayLeave: boolean;
    leaveDayCount: number;
    holidayName: string | null;
    isWorkingDay: boolean;
    allowsAnyTime: boolean;
    windows: Array<DayWindow>;
    username: string;
    displayName: string;
    departmentId: string | null;
    departmentName: string | null;
    designationId: string | null;
    designationName: string | null;
};

export type TeamMemberWritable = {
    id: string;
    displayName: string;
    companyId: string;
    username: string;
    roleId: string;
    departmentId: string | null;
    departmentName: string | null;
    designationId: string | null;
    designationName: string | null;
    supervisorId: string | null;
    status: UserStatus;
    hasDevice: boolean;
    role: Role;
    policy: PunchPolicy;
    assignments: Array<Assignment>;
    faceEnrolledAt: string | null;
    latestPair: PairWritable | null;
    isDirectReport: boolean;
};

/**
 * Today's summary, its punches, and a missed out that the next "in" should confirm.
 */
export type TodayWritable = {
    userId: string;
    date: string;
    status: DayStatus | null;
    punchState: PunchState;
    firstIn: string | null;
    lastOut: string | null;
    workedMinutes: number;
    overtimeMinutes: number;
    pairs: Array<PairWritable>;
    openPairStartedAt: string | null;
    hasMissedOut: boolean;
    flaggedPunchCount: number;
    leaveType: LeaveType | null;
    isHalfDayLeave: boolean;
    leaveDayCount: number;
    holidayName: string | null;
    isWorkingDay: boolean;
    allowsAnyTime: boolean;
    windows: Array<DayWindow>;
};

export type ListApprovalsData = {
    body?: never;
    path?: never;
    query?: {
        kind?: 'leave' | 'correction' | 'overtime';
        /**
         * Starts at 1.
         */
        page?: number;
        /**
         * Defaults to 50 and is capped at 200.
         */
        pageSize?: number;
    };
    url: '/api/v1/approvals';
};

export type ListApprovalsErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type ListApprovalsError = ListApprovalsErrors[keyof ListApprovalsErrors];

export type ListApprovalsResponses = {
    200: PaginatedAnyRequestList;
};

export type ListApprovalsResponse = ListApprovalsResponses[keyof ListApprovalsResponses];

export type GetApprovalCountsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/approvals/counts';
};

export type GetApprovalCountsErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type GetApprovalCountsError = GetApprovalCountsErrors[keyof GetApprovalCountsErrors];

export type GetApprovalCountsResponses = {
    200: ApprovalCounts;
};

export type GetApprovalCountsResponse = GetApprovalCountsResponses[keyof GetApprovalCountsResponses];

export type ListFlaggedPunchesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Starts at 1.
         */
        page?: number;
        /**
         * Defaults to 50 and is capped at 200.
         */
        pageSize?: number;
    };
    url: '/api/v1/approvals/punches';
};

export type ListFlaggedPunchesErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type ListFlaggedPunchesError = ListFlaggedPunchesErrors[keyof ListFlaggedPunchesErrors];

export type ListFlaggedPunchesResponses = {
    200: PaginatedPunchReviewList;
};

export type ListFlaggedPunchesResponse = ListFlaggedPunchesResponses[keyof ListFlaggedPunchesResponses];

export type AcceptDelayedPunchesData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/approvals/punches/accept-delayed';
};

export type AcceptDelayedPunchesErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type AcceptDelayedPunchesError = AcceptDelayedPunchesErrors[keyof AcceptDelayedPunchesErrors];

export type AcceptDelayedPunchesResponses = {
    200: AcceptedPunchCount;
};

export type AcceptDelayedPunchesResponse = AcceptDelayedPunchesResponses[keyof AcceptDelayedPunchesResponses];

export type ListAttendanceRequestsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Starts at 1.
         */
        page?: number;
        /**
         * Defaults to 50 and is capped at 200.
         */
        pageSize?: number;
        status?: 'pending' | 'approved' | 'rejected' | 'cancelled';
        /**
         * A team member. Default: the caller.
         */
        userId?: string;
    };
    url: '/api/v1/attendance-requests';
};

export type ListAttendanceRequestsErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type ListAttendanceRequestsError = ListAttendanceRequestsErrors[keyof ListAttendanceRequestsErrors];

export type ListAttendanceRequestsResponses = {
    200: PaginatedAttendanceRequestList;
};

export type ListAttendanceRequestsResponse = ListAttendanceRequestsResponses[keyof ListAttendanceRequestsResponses];

export type CreateAttendanceRequestData = {
    body: AttendanceSubmissionRequest;
    path?: never;
    query?: never;
    url: '/api/v1/attendance-requests';
};

export type CreateAttendanceRequestErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type CreateAttendanceRequestError = CreateAttendanceRequestErrors[keyof CreateAttendanceRequestErrors];

export type CreateAttendanceRequestResponses = {
    200: AttendanceRequest;
    201: AttendanceRequest;
};

export type CreateAttendanceRequestResponse = CreateAttendanceRequestResponses[keyof CreateAttendanceRequestResponses];

export type ListAuditEntriesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Starts at 1.
         */
        page?: number;
        /**
         * Defaults to 50 and is capped at 200.
         */
        pageSize?: number;
        subjectId?: string;
    };
    url: '/api/v1/audit-entries';
};

export type ListAuditEntriesErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type ListAuditEntriesError = ListAuditEntriesErrors[keyof ListAuditEntriesErrors];

export type ListAuditEntriesResponses = {
    200: PaginatedAuditEntryList;
};

export type ListAuditEntriesResponse = ListAuditEntriesResponses[keyof ListAuditEntriesResponses];

export type SignInData = {
    body: CredentialsRequest;
    path?: never;
    query?: never;
    url: '/api/v1/auth/login';
};

export type SignInErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type SignInError = SignInErrors[keyof SignInErrors];

export type SignInResponses = {
    200: SignInResult;
};

export type SignInResponse = SignInResponses[keyof SignInResponses];

export type SignOutData = {
    body: RefreshTokenRequest;
    path?: never;
    query?: never;
    url: '/api/v1/auth/logout';
};

export type SignOutErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type SignOutError = SignOutErrors[keyof SignOutErrors];

export type SignOutResponses = {
    /**
     * No response body
     */
    204: void;
};

export type SignOutResponse = SignOutResponses[keyof SignOutResponses];

export type ChangePasswordData = {
    body: PasswordChangeRequest;
    path?: never;
    query?: never;
    url: '/api/v1/auth/password';
};

export type ChangePasswordErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type ChangePasswordError = ChangePasswordErrors[keyof ChangePasswordErrors];

export type ChangePasswordResponses = {
    200: TokenPair;
};

export type ChangePasswordResponse = ChangePasswordResponses[keyof ChangePasswordResponses];

export type RefreshAccessTokenData = {
    body: RefreshTokenRequest;
    path?: never;
    query?: never;
    url: '/api/v1/auth/refresh';
};

export type RefreshAccessTokenErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type RefreshAccessTokenError = RefreshAccessTokenErrors[keyof RefreshAccessTokenErrors];

export type RefreshAccessTokenResponses = {
    200: AccessToken;
};

export type RefreshAccessTokenResponse = RefreshAccessTokenResponses[keyof RefreshAccessTokenResponses];

export type ResolveCompanyData = {
    body: CompanyCodeRequest;
    path?: never;
    query?: never;
    url: '/api/v1/auth/resolve';
};

export type ResolveCompanyErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type ResolveCompanyError = ResolveCompanyErrors[keyof ResolveCompanyErrors];

export type ResolveCompanyResponses = {
    200: Company;
};

export type ResolveCompanyResponse = ResolveCompanyResponses[keyof ResolveCompanyResponses];

export type DeleteFaceEnrolmentData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: never;
    url: '/api/v1/faces/{userId}';
};

export type DeleteFaceEnrolmentErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type DeleteFaceEnrolmentError = DeleteFaceEnrolmentErrors[keyof DeleteFaceEnrolmentErrors];

export type DeleteFaceEnrolmentResponses = {
    /**
     * No response body
     */
    204: void;
};

export type DeleteFaceEnrolmentResponse = DeleteFaceEnrolmentResponses[keyof DeleteFaceEnrolmentResponses];

export type EnrolFaceData = {
    body: FaceCapturesRequest;
    path: {
        userId: string;
    };
    query?: never;
    url: '/api/v1/faces/{userId}/enrol';
};

export type EnrolFaceErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type EnrolFaceError = EnrolFaceErrors[keyof EnrolFaceErrors];

export type EnrolFaceResponses = {
    201: FaceEnrolment;
};

export type EnrolFaceResponse = EnrolFaceResponses[keyof EnrolFaceResponses];

export type CheckHealthData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/health';
};

export type CheckHealthErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type CheckHealthError = CheckHealthErrors[keyof CheckHealthErrors];

export type CheckHealthResponses = {
    /**
     * No response body
     */
    204: void;
};

export type CheckHealthResponse = CheckHealthResponses[keyof CheckHealthResponses];

export type ListLeaveBalancesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * A team member. Default: the caller.
         */
        userId?: string;
        year?: number;
    };
    url: '/api/v1/leave-balances';
};

export type ListLeaveBalancesErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type ListLeaveBalancesError = ListLeaveBalancesErrors[keyof ListLeaveBalancesErrors];

export type ListLeaveBalancesResponses = {
    200: Array<LeaveBalance>;
};

export type ListLeaveBalancesResponse = ListLeaveBalancesResponses[keyof ListLeaveBalancesResponses];

export type ListLeaveRequestsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Starts at 1.
         */
        page?: number;
        /**
         * Defaults to 50 and is capped at 200.
         */
        pageSize?: number;
        status?: 'pending' | 'approved' | 'rejected' | 'cancelled';
        /**
         * A team member. Default: the caller.
         */
        userId?: string;
    };
    url: '/api/v1/leave-requests';
};

export type ListLeaveRequestsErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type ListLeaveRequestsError = ListLeaveRequestsErrors[keyof ListLeaveRequestsErrors];

export type ListLeaveRequestsResponses = {
    200: PaginatedLeaveRequestList;
};

export type ListLeaveRequestsResponse = ListLeaveRequestsResponses[keyof ListLeaveRequestsResponses];

export type CreateLeaveRequestData = {
    body: LeaveSubmissionRequest;
    path?: never;
    query?: never;
    url: '/api/v1/leave-requests';
};

export type CreateLeaveRequestErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type CreateLeaveRequestError = CreateLeaveRequestErrors[keyof CreateLeaveRequestErrors];

export type CreateLeaveRequestResponses = {
    200: LeaveRequest;
    201: LeaveRequest;
};

export type CreateLeaveRequestResponse = CreateLeaveRequestResponses[keyof CreateLeaveRequestResponses];

export type PreviewLeaveRequestData = {
    body?: never;
    path?: never;
    query: {
        end: string;
        halfDay?: boolean;
        start: string;
        type: 'annual' | 'sick' | 'unpaid' | 'other';
        /**
         * A team member. Default: the caller.
         */
        userId?: string;
    };
    url: '/api/v1/leave-requests/preview';
};

export type PreviewLeaveRequestErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type PreviewLeaveRequestError = PreviewLeaveRequestErrors[keyof PreviewLeaveRequestErrors];

export type PreviewLeaveRequestResponses = {
    200: LeavePreview;
};

export type PreviewLeaveRequestResponse = PreviewLeaveRequestResponses[keyof PreviewLeaveRequestResponses];

export type GetProfileData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/me';
};

export type GetProfileErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type GetProfileError = GetProfileErrors[keyof GetProfileErrors];

export type GetProfileResponses = {
    200: Profile;
};

export type GetProfileResponse = GetProfileResponses[keyof GetProfileResponses];

export type UpdatePreferencesData = {
    body?: PatchedPreferencesRequest;
    path?: never;
    query?: never;
    url: '/api/v1/me';
};

export type UpdatePreferencesErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type UpdatePreferencesError = UpdatePreferencesErrors[keyof UpdatePreferencesErrors];

export type UpdatePreferencesResponses = {
    200: Profile;
};

export type UpdatePreferencesResponse = UpdatePreferencesResponses[keyof UpdatePreferencesResponses];

export type ListOwnAssignmentsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/me/assignments';
};

export type ListOwnAssignmentsErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type ListOwnAssignmentsError = ListOwnAssignmentsErrors[keyof ListOwnAssignmentsErrors];

export type ListOwnAssignmentsResponses = {
    200: Array<Assignment>;
};

export type ListOwnAssignmentsResponse = ListOwnAssignmentsResponses[keyof ListOwnAssignmentsResponses];

export type ListOwnDaysData = {
    body?: never;
    path?: never;
    query: {
        from: string;
        to: string;
    };
    url: '/api/v1/me/days';
};

export type ListOwnDaysErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type ListOwnDaysError = ListOwnDaysErrors[keyof ListOwnDaysErrors];

export type ListOwnDaysResponses = {
    200: Array<DaySummary>;
};

export type ListOwnDaysResponse = ListOwnDaysResponses[keyof ListOwnDaysResponses];

export type GetTodayData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/me/today';
};

export type GetTodayErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type GetTodayError = GetTodayErrors[keyof GetTodayErrors];

export type GetTodayResponses = {
    200: Today;
};

export type GetTodayResponse = GetTodayResponses[keyof GetTodayResponses];

export type ListNotificationsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Starts at 1.
         */
        page?: number;
        /**
         * Defaults to 50 and is capped at 200.
         */
        pageSize?: number;
    };
    url: '/api/v1/notifications';
};

export type ListNotificationsErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type ListNotificationsError = ListNotificationsErrors[keyof ListNotificationsErrors];

export type ListNotificationsResponses = {
    200: PaginatedNotificationList;
};

export type ListNotificationsResponse = ListNotificationsResponses[keyof ListNotificationsResponses];

export type MarkNotificationsReadData = {
    body?: MarkReadRequest;
    path?: never;
    query?: never;
    url: '/api/v1/notifications/read';
};

export type MarkNotificationsReadErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type MarkNotificationsReadError = MarkNotificationsReadErrors[keyof MarkNotificationsReadErrors];

export type MarkNotificationsReadResponses = {
    /**
     * No response body
     */
    204: void;
};

export type MarkNotificationsReadResponse = MarkNotificationsReadResponses[keyof MarkNotificationsReadResponses];

export type GetUnreadNotificationCountData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/notifications/unread-count';
};

export type GetUnreadNotificationCountErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type GetUnreadNotificationCountError = GetUnreadNotificationCountErrors[keyof GetUnreadNotificationCountErrors];

export type GetUnreadNotificationCountResponses = {
    200: UnreadCount;
};

export type GetUnreadNotificationCountResponse = GetUnreadNotificationCountResponses[keyof GetUnreadNotificationCountResponses];

export type ListPunchesData = {
    body?: never;
    path?: never;
    query?: {
        outcome?: 'accepted' | 'flagged' | 'rejected';
        /**
         * Starts at 1.
         */
        page?: number;
        /**
         * Defaults to 50 and is capped at 200.
         */
        pageSize?: number;
        userId?: string;
        workDate?: string;
    };
    url: '/api/v1/punches';
};

export type ListPunchesErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type ListPunchesError = ListPunchesErrors[keyof ListPunchesErrors];

export type ListPunchesResponses = {
    200: PaginatedPunchList;
};

export type ListPunchesResponse = ListPunchesResponses[keyof ListPunchesResponses];

export type CreatePunchData = {
    body: PunchSubmissionRequest;
    path?: never;
    query?: never;
    url: '/api/v1/punches';
};

export type CreatePunchErrors = {
    422: PunchRefusal;
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type CreatePunchError = CreatePunchErrors[keyof CreatePunchErrors];

export type CreatePunchResponses = {
    200: Punch;
    201: Punch;
};

export type CreatePunchResponse = CreatePunchResponses[keyof CreatePunchResponses];

export type GetPunchData = {
    body?: never;
    path: {
        punchId: string;
    };
    query?: never;
    url: '/api/v1/punches/{punchId}';
};

export type GetPunchErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type GetPunchError = GetPunchErrors[keyof GetPunchErrors];

export type GetPunchResponses = {
    200: Punch;
};

export type GetPunchResponse = GetPunchResponses[keyof GetPunchResponses];

export type GetPunchPhotoData = {
    body?: never;
    path: {
        punchId: string;
    };
    query?: never;
    url: '/api/v1/punches/{punchId}/photo';
};

export type GetPunchPhotoErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type GetPunchPhotoError = GetPunchPhotoErrors[keyof GetPunchPhotoErrors];

export type GetPunchPhotoResponses = {
    200: UploadFile;
};

export type GetPunchPhotoResponse = GetPunchPhotoResponses[keyof GetPunchPhotoResponses];

export type GetPunchReviewData = {
    body?: never;
    path: {
        punchId: string;
    };
    query?: never;
    url: '/api/v1/punches/{punchId}/review';
};

export type GetPunchReviewErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type GetPunchReviewError = GetPunchReviewErrors[keyof GetPunchReviewErrors];

export type GetPunchReviewResponses = {
    200: PunchReview;
};

export type GetPunchReviewResponse = GetPunchReviewResponses[keyof GetPunchReviewResponses];

export type ReviewPunchData = {
    body: DecisionSubmissionRequest;
    path: {
        punchId: string;
    };
    query?: never;
    url: '/api/v1/punches/{punchId}/review';
};

export type ReviewPunchErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type ReviewPunchError = ReviewPunchErrors[keyof ReviewPunchErrors];

export type ReviewPunchResponses = {
    200: Punch;
};

export type ReviewPunchResponse = ReviewPunchResponses[keyof ReviewPunchResponses];

export type GetReportData = {
    body?: never;
    path?: never;
    query: {
        departmentId?: string;
        designationId?: string;
        from: string;
        /**
         * `firstInTime` and `lastOutTime` compare the time of day, whatever the date.
         */
        ordering?: 'date' | '-date' | 'displayName' | '-displayName' | 'status' | '-status' | 'firstIn' | '-firstIn' | 'lastOut' | '-lastOut' | 'workedMinutes' | '-workedMinutes' | 'overtimeMinutes' | '-overtimeMinutes' | 'firstInTime' | '-firstInTime' | 'lastOutTime' | '-lastOutTime';
        page?: number;
        pageSize?: number;
        /**
         * Counts only this project's minutes, and keeps the absences, leave and overtime of the people assigned to it.
         */
        projectId?: string;
        /**
         * Each word must occur in the person's name, username, department or designation, whatever its case and accents.
         */
        search?: string;
        status?: 'present' | 'late' | 'checked_out' | 'on_leave' | 'absent';
        to: string;
    };
    url: '/api/v1/reports';
};

export type GetReportErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type GetReportError = GetReportErrors[keyof GetReportErrors];

export type GetReportResponses = {
    200: ReportPage;
};

export type GetReportResponse = GetReportResponses[keyof GetReportResponses];

export type ExportReportData = {
    body?: never;
    path?: never;
    query: {
        departmentId?: string;
        designationId?: string;
        from: string;
        layout?: 'daily' | 'summary';
        /**
         * A summary is always by name.
         */
        ordering?: 'date' | '-date' | 'displayName' | '-displayName' | 'status' | '-status' | 'firstIn' | '-firstIn' | 'lastOut' | '-lastOut' | 'workedMinutes' | '-workedMinutes' | 'overtimeMinutes' | '-overtimeMinutes' | 'firstInTime' | '-firstInTime' | 'lastOutTime' | '-lastOutTime';
        /**
         * Counts only this project's minutes, and keeps the absences, leave and overtime of the people assigned to it.
         */
        projectId?: string;
        /**
         * Each word must occur in the person's name, username, department or designation, whatever its case and accents.
         */
        search?: string;
        status?: 'present' | 'late' | 'checked_out' | 'on_leave' | 'absent';
        to: string;
    };
    url: '/api/v1/reports/export';
};

export type ExportReportErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type ExportReportError = ExportReportErrors[keyof ExportReportErrors];

export type ExportReportResponses = {
    200: string;
};

export type ExportReportResponse = ExportReportResponses[keyof ExportReportResponses];

export type GetReportFilterOptionsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/reports/filter-options';
};

export type GetReportFilterOptionsErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type GetReportFilterOptionsError = GetReportFilterOptionsErrors[keyof GetReportFilterOptionsErrors];

export type GetReportFilterOptionsResponses = {
    200: ReportFilterOptions;
};

export type GetReportFilterOptionsResponse = GetReportFilterOptionsResponses[keyof GetReportFilterOptionsResponses];

export type GetRequestData = {
    body?: never;
    path: {
        requestId: string;
    };
    query?: never;
    url: '/api/v1/requests/{requestId}';
};

export type GetRequestErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type GetRequestError = GetRequestErrors[keyof GetRequestErrors];

export type GetRequestResponses = {
    200: AnyRequest;
};

export type GetRequestResponse = GetRequestResponses[keyof GetRequestResponses];

export type CancelRequestData = {
    body?: never;
    path: {
        requestId: string;
    };
    query?: never;
    url: '/api/v1/requests/{requestId}/cancel';
};

export type CancelRequestErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type CancelRequestError = CancelRequestErrors[keyof CancelRequestErrors];

export type CancelRequestResponses = {
    200: AnyRequest;
};

export type CancelRequestResponse = CancelRequestResponses[keyof CancelRequestResponses];

export type DecideRequestData = {
    body: DecisionSubmissionRequest;
    path: {
        requestId: string;
    };
    query?: never;
    url: '/api/v1/requests/{requestId}/decision';
};

export type DecideRequestErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type DecideRequestError = DecideRequestErrors[keyof DecideRequestErrors];

export type DecideRequestResponses = {
    200: AnyRequest;
};

export type DecideRequestResponse = DecideRequestResponses[keyof DecideRequestResponses];

export type GetRequestApproverData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * A team member. Default: the caller.
         */
        userId?: string;
    };
    url: '/api/v1/requests/approver';
};

export type GetRequestApproverErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type GetRequestApproverError = GetRequestApproverErrors[keyof GetRequestApproverErrors];

export type GetRequestApproverResponses = {
    200: RequestApprover;
};

export type GetRequestApproverResponse = GetRequestApproverResponses[keyof GetRequestApproverResponses];

export type GetTeamBoardData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/team/board';
};

export type GetTeamBoardErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type GetTeamBoardError = GetTeamBoardErrors[keyof GetTeamBoardErrors];

export type GetTeamBoardResponses = {
    200: TeamBoard;
};

export type GetTeamBoardResponse = GetTeamBoardResponses[keyof GetTeamBoardResponses];

export type ListDirectReportsData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/api/v1/team/direct-reports';
};

export type ListDirectReportsErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type ListDirectReportsError = ListDirectReportsErrors[keyof ListDirectReportsErrors];

export type ListDirectReportsResponses = {
    200: Array<DirectReport>;
};

export type ListDirectReportsResponse = ListDirectReportsResponses[keyof ListDirectReportsResponses];

export type GetTeamMemberData = {
    body?: never;
    path: {
        userId: string;
    };
    query?: never;
    url: '/api/v1/team/members/{userId}';
};

export type GetTeamMemberErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type GetTeamMemberError = GetTeamMemberErrors[keyof GetTeamMemberErrors];

export type GetTeamMemberResponses = {
    200: TeamMember;
};

export type GetTeamMemberResponse = GetTeamMemberResponses[keyof GetTeamMemberResponses];

export type ListMemberDaysData = {
    body?: never;
    path: {
        userId: string;
    };
    query: {
        from: string;
        to: string;
    };
    url: '/api/v1/team/members/{userId}/days';
};

export type ListMemberDaysErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type ListMemberDaysError = ListMemberDaysErrors[keyof ListMemberDaysErrors];

export type ListMemberDaysResponses = {
    200: Array<DaySummary>;
};

export type ListMemberDaysResponse = ListMemberDaysResponses[keyof ListMemberDaysResponses];

export type ListMissedOutsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Starts at 1.
         */
        page?: number;
        /**
         * Defaults to 50 and is capped at 200.
         */
        pageSize?: number;
    };
    url: '/api/v1/team/missed-outs';
};

export type ListMissedOutsErrors = {
    /**
     * The request was refused.
     */
    '4XX': ErrorBody;
};

export type ListMissedOutsError = ListMissedOutsErrors[keyof ListMissedOutsErrors];

export type ListMissedOutsResponses = {
    200: PaginatedMissedOutList;
};

export type ListMissedOutsResponse = ListMissedOutsResponses[keyof ListMissedOutsResponses];
