// Generated from server/openapi.yaml by `npm run generate:api`.
// @ts-nocheck

import * as z from 'zod';

export const zAcceptedPunchCount = z.object({
    acceptedCount: z.int()
});

export const zAccessToken = z.object({
    token: z.string()
});

export const zAllowanceImpact = z.object({
    year: z.int(),
    allowanceDayCount: z.number(),
    remainingDayCount: z.number()
});

export const zApprovalCounts = z.object({
    total: z.int(),
    leave: z.int(),
    correction: z.int(),
    overtime: z.int(),
    punch: z.int(),
    delayedPunch: z.int()
});

export const zAttendanceRequestKind = z.enum(['correction', 'overtime']);

export const zAttendanceSubmissionRequest = z.object({
    userId: z.uuid().optional(),
    id: z.uuid().optional(),
    reason: z.string().max(500).optional().default(''),
    kind: zAttendanceRequestKind,
    date: z.iso.date(),
    inAt: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/).nullish(),
    outAt: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/).nullish(),
    projectId: z.uuid().nullish(),
    hours: z.number().gte(0.01).lte(16).nullish()
});

export const zAuditEntry = z.object({
    id: z.uuid(),
    actorId: z.uuid(),
    actorName: z.string(),
    subjectId: z.uuid(),
    action: z.string(),
    entityId: z.uuid(),
    at: z.iso.datetime({ offset: true }),
    details: z.record(z.string(), z.unknown())
});

export const zCompany = z.object({
    id: z.uuid(),
    name: z.string(),
    code: z.string(),
    timezone: z.string()
});

export const zCompanyCodeRequest = z.object({
    code: z.string().min(1).max(100)
});

export const zCredentialsRequest = z.object({
    companyId: z.uuid(),
    username: z.string().min(1).max(150),
    password: z.string().min(1).max(256)
});

export const zDayStatus = z.enum([
    'present',
    'late',
    'checked_out',
    'on_leave',
    'absent'
]);

export const zDayWindow = z.object({
    startsAt: z.iso.datetime({ offset: true }),
    endsAt: z.iso.datetime({ offset: true }),
    graceMinutes: z.int()
});

export const zDecision = z.enum(['approved', 'rejected']);

export const zDecisionSubmissionRequest = z.object({
    decision: zDecision,
    comment: z.string().max(500).nullish()
});

export const zFaceCapturesRequest = z.object({
    front: z.string(),
    left: z.string(),
    right: z.string(),
    consentAt: z.iso.datetime({ offset: true }),
    consentVersion: z.string().min(1).max(40)
});

export const zFaceEnrolment = z.object({
    userId: z.uuid(),
    enrolledBy: z.uuid(),
    consentAt: z.iso.datetime({ offset: true }),
    consentVersion: z.string(),
    templateRef: z.uuid(),
    createdAt: z.iso.datetime({ offset: true })
});

export const zHoliday = z.object({
    date: z.iso.date(),
    name: z.string()
});

export const zHoursChange = z.object({
    date: z.iso.date(),
    minutesBefore: z.int(),
    minutesAfter: z.int()
});

export const zLanguage = z.enum([
    'en',
    'hi',
    'bn',
    'es'
]);

export const zLeavePreview = z.object({
    dayCount: z.number(),
    allowanceImpacts: z.array(zAllowanceImpact),
    overlapsApprovedLeave: z.boolean()
});

export const zLeaveRequestKind = z.enum(['leave']);

export const zLeaveType = z.enum([
    'annual',
    'sick',
    'unpaid',
    'other'
]);

export const zLeaveBalance = z.object({
    type: zLeaveType,
    year: z.int(),
    usedDayCount: z.number(),
    allowanceDayCount: z.number().nullable()
});

export const zLeaveSubmissionRequest = z.object({
    userId: z.uuid().optional(),
    id: z.uuid().optional(),
    reason: z.string().max(500).optional().default(''),
    type: zLeaveType,
    start: z.iso.date(),
    end: z.iso.date(),
    halfDay: z.boolean().optional().default(false)
});

export const zMarkReadRequest = z.object({
    ids: z.array(z.uuid()).max(1000).nullish()
});

/**
 * The values in a notification's text. Each message key uses some of them.
 */
export const zMessageParams = z.object({
    requestKind: z.string().optional(),
    leaveType: z.string().optional(),
    halfDay: z.boolean().optional(),
    startDate: z.iso.date().optional(),
    endDate: z.iso.date().optional(),
    overtimeMinutes: z.int().optional(),
    punchType: z.string().optional(),
    workDate: z.iso.date().optional(),
    at: z.iso.datetime({ offset: true }).optional(),
    windowClosesAt: z.iso.datetime({ offset: true }).optional(),
    memberName: z.string().optional(),
    deciderName: z.string().optional(),
    comment: z.string().optional()
});

export const zNamedRecord = z.object({
    id: z.uuid(),
    name: z.string()
});

export const zNotification = z.object({
    id: z.uuid(),
    userId: z.uuid(),
    kind: z.string(),
    refId: z.string(),
    title: z.string(),
    messageKey: z.string(),
    messageParams: zMessageParams,
    read: z.boolean(),
    createdAt: z.iso.datetime({ offset: true })
});

export const zPaginatedAuditEntryList = z.object({
    results: z.array(zAuditEntry),
    next: z.string().nullable()
});

export const zPaginatedNotificationList = z.object({
    results: z.array(zNotification),
    next: z.string().nullable()
});

export const zPairState = z.enum([
    'open',
    'closed',
    'missed_out'
]);

export const zPair = z.object({
    workDate: z.iso.date(),
    inAt: z.iso.datetime({ offset: true }),
    outAt: z.iso.datetime({ offset: true }).nullable(),
    openUntil: z.iso.datetime({ offset: true }).nullable(),
    minutes: z.int(),
    state: zPairState,
    isCorrection: z.boolean(),
    projectId: z.uuid(),
    projectName: z.string(),
    siteId: z.uuid().nullable(),
    siteName: z.string().nullable()
});

export const zMissedOut = z.object({
    userId: z.uuid(),
    userName: z.string(),
    pair: zPair
});

export const zPaginatedMissedOutList = z.object({
    results: z.array(zMissedOut),
    next: z.string().nullable()
});

export const zPasswordChangeRequest = z.object({
    currentPassword: z.string().min(1).max(256),
    newPassword: z.string().min(1).max(256)
});

export const zPatchedPreferencesRequest = z.object({
    language: zLanguage.optional(),
    remindersEnabled: z.boolean().optional(),
    approvalUpdatesEnabled: z.boolean().optional()
});

export const zPolicyWindow = z.object({
    weekday: z.int(),
    start: z.string(),
    end: z.string()
});

export const zPunchMethod = z.enum([
    'face',
    'selfie',
    'gps'
]);

export const zPunchOutcome = z.enum([
    'accepted',
    'flagged',
    'rejected'
]);

export const zPunchPolicy = z.object({
    id: z.uuid(),
    name: z.string(),
    geofenceRequired: z.boolean(),
    windows: z.array(zPolicyWindow),
    graceMinutes: z.int(),
    lateAfter: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/).nullable(),
    workingWeekdays: z.array(z.int())
});

export const zPunchState = z.enum([
    'not_started',
    'checked_in',
    'checked_out'
]);

/**
 * A member and their own "today", which on a night shift can be the previous date.
 */
export const zBoardMember = z.object({
    id: z.uuid(),
    displayName: z.string(),
    designationName: z.string().nullable(),
    hasDevice: z.boolean(),
    isDirectReport: z.boolean(),
    siteId: z.uuid().nullable(),
    siteName: z.string().nullable(),
    date: z.iso.date(),
    status: zDayStatus.nullable(),
    punchState: zPunchState,
    firstIn: z.iso.datetime({ offset: true }).nullable(),
    lastOut: z.iso.datetime({ offset: true }).nullable(),
    openPairStartedAt: z.iso.datetime({ offset: true }).nullable(),
    openPairUntil: z.iso.datetime({ offset: true }).nullable(),
    hasMissedOut: z.boolean(),
    flaggedPunchCount: z.int(),
    holidayName: z.string().nullable(),
    isWorkingDay: z.boolean(),
    leaveEnd: z.iso.date().nullable()
});

export const zDaySummary = z.object({
    userId: z.uuid(),
    date: z.iso.date(),
    status: zDayStatus.nullable(),
    punchState: zPunchState,
    firstIn: z.iso.datetime({ offset: true }).nullable(),
    lastOut: z.iso.datetime({ offset: true }).nullable(),
    workedMinutes: z.int(),
    overtimeMinutes: z.int(),
    pairs: z.array(zPair),
    openPairStartedAt: z.iso.datetime({ offset: true }).nullable(),
    hasMissedOut: z.boolean(),
    flaggedPunchCount: z.int(),
    leaveType: zLeaveType.nullable(),
    isHalfDayLeave: z.boolean(),
    leaveDayCount: z.number(),
    holidayName: z.string().nullable(),
    isWorkingDay: z.boolean(),
    allowsAnyTime: z.boolean(),
    windows: z.array(zDayWindow)
});

export const zPunchType = z.enum(['in', 'out']);

export const zPunch = z.object({
    id: z.uuid(),
    userId: z.uuid(),
    userName: z.string(),
    actorId: z.uuid(),
    actorName: z.string(),
    proxy: z.boolean(),
    type: zPunchType,
    at: z.iso.datetime({ offset: true }),
    serverAt: z.iso.datetime({ offset: true }),
    workDate: z.iso.date(),
    projectId: z.uuid(),
    projectName: z.string(),
    siteId: z.uuid(),
    siteName: z.string(),
    lat: z.number(),
    lng: z.number(),
    accuracyM: z.number(),
    distanceM: z.number(),
    method: zPunchMethod,
    faceScore: z.number().nullable(),
    photoPath: z.string().readonly().nullable(),
    outcome: zPunchOutcome,
    reason: z.string().nullable(),
    flags: z.array(z.string()),
    offlineQueued: z.boolean(),
    deviceModel: z.string(),
    appVersion: z.string(),
    reviewedByName: z.string().nullable(),
    reviewedAt: z.iso.datetime({ offset: true }).nullable(),
    reviewComment: z.string().nullable()
});

export const zPaginatedPunchList = z.object({
    results: z.array(zPunch),
    next: z.string().nullable()
});

export const zPunchRefusal = z.object({
    code: z.string(),
    detail: z.string(),
    punch: zPunch
});

export const zPunchReview = z.object({
    punch: zPunch,
    canApprove: z.boolean(),
    canReject: z.boolean()
});

export const zPaginatedPunchReviewList = z.object({
    results: z.array(zPunchReview),
    next: z.string().nullable()
});

export const zPunchSubmissionRequest = z.object({
    id: z.uuid(),
    type: zPunchType,
    at: z.iso.datetime({ offset: true }),
    projectId: z.uuid(),
    siteId: z.uuid(),
    lat: z.number().gte(-90).lte(90),
    lng: z.number().gte(-180).lte(180),
    accuracyM: z.number().gte(0).lte(20000000),
    method: zPunchMethod,
    photo: z.string().optional(),
    userId: z.uuid().optional(),
    offlineQueued: z.boolean().optional().default(false),
    confirmMissedOut: z.boolean().optional().default(false),
    locationMocked: z.boolean().optional().default(false),
    deviceModel: z.string().max(100).optional().default(''),
    appVersion: z.string().max(100).optional().default('')
});

export const zRefreshTokenRequest = z.object({
    refreshToken: z.string().min(1).max(2000)
});

export const zReportDateTotals = z.object({
    rowCount: z.int(),
    workedMinutes: z.int(),
    overtimeMinutes: z.int(),
    leaveDayCount: z.number(),
    presentCount: z.int(),
    lateCount: z.int(),
    checkedOutCount: z.int(),
    onLeaveCount: z.int(),
    absentCount: z.int(),
    date: z.iso.date()
});

export const zReportFilterOptions = z.object({
    departments: z.array(zNamedRecord),
    designations: z.array(zNamedRecord),
    projects: z.array(zNamedRecord)
});

export const zReportRow = z.object({
    userId: z.uuid(),
    date: z.iso.date(),
    status: zDayStatus.nullable(),
    punchState: zPunchState,
    firstIn: z.iso.datetime({ offset: true }).nullable(),
    lastOut: z.iso.datetime({ offset: true }).nullable(),
    workedMinutes: z.int(),
    overtimeMinutes: z.int(),
    pairs: z.array(zPair),
    openPairStartedAt: z.iso.datetime({ offset: true }).nullable(),
    hasMissedOut: z.boolean(),
    flaggedPunchCount: z.int(),
    leaveType: zLeaveType.nullable(),
    isHalfDayLeave: z.boolean(),
    leaveDayCount: z.number(),
    holidayName: z.string().nullable(),
    isWorkingDay: z.boolean(),
    allowsAnyTime: z.boolean(),
    windows: z.array(zDayWindow),
    username: z.string(),
    displayName: z.string(),
    departmentId: z.uuid().nullable(),
    departmentName: z.string().nullable(),
    designationId: z.uuid().nullable(),
    designationName: z.string().nullable()
});

export const zReportTotals = z.object({
    rowCount: z.int(),
    workedMinutes: z.int(),
    overtimeMinutes: z.int(),
    leaveDayCount: z.number(),
    presentCount: z.int(),
    lateCount: z.int(),
    checkedOutCount: z.int(),
    onLeaveCount: z.int(),
    absentCount: z.int()
});

export const zReportPage = z.object({
    results: z.array(zReportRow),
    next: z.string().nullable(),
    totals: zReportTotals,
    dateTotals: z.array(zReportDateTotals)
});

export const zRequestStatus = z.enum([
    'pending',
    'approved',
    'rejected',
    'cancelled'
]);

export const zRole = z.object({
    id: z.uuid(),
    name: z.string(),
    isSupervisor: z.boolean(),
    punchMethod: zPunchMethod,
    selfieFallback: z.boolean(),
    policyId: z.uuid()
});

export const zSite = z.object({
    id: z.uuid(),
    name: z.string(),
    companyId: z.uuid(),
    lat: z.number(),
    lng: z.number(),
    radiusM: z.int(),
    active: z.boolean()
});

export const zProject = z.object({
    id: z.uuid(),
    name: z.string(),
    active: z.boolean(),
    sites: z.array(zSite)
});

export const zAssignment = z.object({
    from: z.iso.date(),
    to: z.iso.date().nullable(),
    project: zProject
});

export const zTeamBoard = z.object({
    members: z.array(zBoardMember)
});

/**
 * Today's summary, its punches, and a missed out that the next "in" should confirm.
 */
export const zToday = z.object({
    userId: z.uuid(),
    date: z.iso.date(),
    status: zDayStatus.nullable(),
    punchState: zPunchState,
    firstIn: z.iso.datetime({ offset: true }).nullable(),
    lastOut: z.iso.datetime({ offset: true }).nullable(),
    workedMinutes: z.int(),
    overtimeMinutes: z.int(),
    pairs: z.array(zPair),
    openPairStartedAt: z.iso.datetime({ offset: true }).nullable(),
    hasMissedOut: z.boolean(),
    flaggedPunchCount: z.int(),
    leaveType: zLeaveType.nullable(),
    isHalfDayLeave: z.boolean(),
    leaveDayCount: z.number(),
    holidayName: z.string().nullable(),
    isWorkingDay: z.boolean(),
    allowsAnyTime: z.boolean(),
    windows: z.array(zDayWindow),
    punches: z.array(zPunch).readonly(),
    earlierMissedOut: zPair.nullable()
});

export const zTokenPair = z.object({
    token: z.string(),
    refreshToken: z.string()
});

export const zUnreadCount = z.object({
    unreadCount: z.int()
});

export const zUserReference = z.object({
    id: z.uuid(),
    displayName: z.string()
});

export const zAttendanceRequest = z.object({
    id: z.uuid(),
    userId: z.uuid(),
    userName: z.string(),
    filedBy: z.uuid(),
    filedByName: z.string(),
    createdAt: z.iso.datetime({ offset: true }),
    reason: z.string(),
    status: zRequestStatus,
    decidedBy: z.uuid().nullable(),
    decidedByName: z.string().nullable(),
    decidedAt: z.iso.datetime({ offset: true }).nullable(),
    comment: z.string().nullable(),
    approver: zUserReference.nullable(),
    canApprove: z.boolean(),
    canReject: z.boolean(),
    canCancel: z.boolean(),
    kind: zAttendanceRequestKind,
    date: z.iso.date(),
    inAt: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/).nullable(),
    outAt: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/).nullable(),
    projectId: z.uuid().nullable(),
    projectName: z.string().nullable(),
    hours: z.number().nullable(),
    requestedMinutes: z.int(),
    workedMinutes: z.int(),
    hoursChanges: z.array(zHoursChange)
});

export const zLeaveRequest = z.object({
    id: z.uuid(),
    userId: z.uuid(),
    userName: z.string(),
    filedBy: z.uuid(),
    filedByName: z.string(),
    createdAt: z.iso.datetime({ offset: true }),
    reason: z.string(),
    status: zRequestStatus,
    decidedBy: z.uuid().nullable(),
    decidedByName: z.string().nullable(),
    decidedAt: z.iso.datetime({ offset: true }).nullable(),
    comment: z.string().nullable(),
    approver: zUserReference.nullable(),
    canApprove: z.boolean(),
    canReject: z.boolean(),
    canCancel: z.boolean(),
    kind: zLeaveRequestKind,
    type: zLeaveType,
    start: z.iso.date(),
    end: z.iso.date(),
    halfDay: z.boolean(),
    dayCount: z.number(),
    allowanceImpacts: z.array(zAllowanceImpact),
    awayTeammates: z.array(zUserReference)
});

export const zAnyRequest = z.union([
    zLeaveRequest,
    zAttendanceRequest
]);

export const zPaginatedAnyRequestList = z.object({
    results: z.array(zAnyRequest),
    next: z.string().nullable()
});

export const zPaginatedAttendanceRequestList = z.object({
    results: z.array(zAttendanceRequest),
    next: z.string().nullable()
});

export const zPaginatedLeaveRequestList = z.object({
    results: z.array(zLeaveRequest),
    next: z.string().nullable()
});

export const zRequestApprover = z.object({
    approver: zUserReference.nullable()
});

export const zUserStatus = z.enum(['active', 'disabled']);

export const zDirectReport = z.object({
    id: z.uuid(),
    displayName: z.string(),
    companyId: z.uuid(),
    username: z.string(),
    roleId: z.uuid(),
    departmentId: z.uuid().nullable(),
    departmentName: z.string().nullable(),
    designationId: z.uuid().nullable(),
    designationName: z.string().nullable(),
    supervisorId: z.uuid().nullable(),
    status: zUserStatus,
    hasDevice: z.boolean(),
    role: zRole,
    policy: zPunchPolicy,
    assignments: z.array(zAssignment),
    faceEnrolledAt: z.iso.datetime({ offset: true }).nullable(),
    latestPair: zPair.nullable()
});

export const zOwnUser = z.object({
    id: z.uuid(),
    displayName: z.string(),
    companyId: z.uuid(),
    username: z.string(),
    roleId: z.uuid(),
    departmentId: z.uuid().nullable(),
    departmentName: z.string().nullable(),
    designationId: z.uuid().nullable(),
    designationName: z.string().nullable(),
    supervisorId: z.uuid().nullable(),
    status: zUserStatus,
    hasDevice: z.boolean(),
    email: z.string(),
    language: zLanguage,
    remindersEnabled: z.boolean(),
    approvalUpdatesEnabled: z.boolean()
});

export const zProfile = z.object({
    user: zOwnUser,
    company: zCompany,
    role: zRole,
    policy: zPunchPolicy,
    holidays: z.array(zHoliday),
    approver: zUserReference.nullable(),
    faceEnrolledAt: z.iso.datetime({ offset: true }).nullable()
});

export const zSignInResult = z.object({
    token: z.string(),
    refreshToken: z.string(),
    user: zOwnUser
});

export const zTeamMember = z.object({
    id: z.uuid(),
    displayName: z.string(),
    companyId: z.uuid(),
    username: z.string(),
    roleId: z.uuid(),
    departmentId: z.uuid().nullable(),
    departmentName: z.string().nullable(),
    designationId: z.uuid().nullable(),
    designationName: z.string().nullable(),
    supervisorId: z.uuid().nullable(),
    status: zUserStatus,
    hasDevice: z.boolean(),
    role: zRole,
    policy: zPunchPolicy,
    assignments: z.array(zAssignment),
    faceEnrolledAt: z.iso.datetime({ offset: true }).nullable(),
    latestPair: zPair.nullable(),
    isDirectReport: z.boolean(),
    today: zToday
});

export const zErrorBody = z.object({
    code: z.string(),
    detail: z.string(),
    fields: z.record(z.string(), z.array(z.string())).optional()
});

export const zPairWritable = z.object({
    workDate: z.iso.date(),
    inAt: z.iso.datetime({ offset: true }),
    outAt: z.iso.datetime({ offset: true }).nullable(),
    openUntil: z.iso.datetime({ offset: true }).nullable(),
    minutes: z.int(),
    isCorrection: z.boolean(),
    projectId: z.uuid(),
    projectName: z.string(),
    siteId: z.uuid().nullable(),
    siteName: z.string().nullable()
});

export const zDaySummaryWritable = z.object({
    userId: z.uuid(),
    date: z.iso.date(),
    status: zDayStatus.nullable(),
    punchState: zPunchState,
    firstIn: z.iso.datetime({ offset: true }).nullable(),
    lastOut: z.iso.datetime({ offset: true }).nullable(),
    workedMinutes: z.int(),
    overtimeMinutes: z.int(),
    pairs: z.array(zPairWritable),
    openPairStartedAt: z.iso.datetime({ offset: true }).nullable(),
    hasMissedOut: z.boolean(),
    flaggedPunchCount: z.int(),
    leaveType: zLeaveType.nullable(),
    isHalfDayLeave: z.boolean(),
    leaveDayCount: z.number(),
    holidayName: z.string().nullable(),
    isWorkingDay: z.boolean(),
    allowsAnyTime: z.boolean(),
    windows: z.array(zDayWindow)
});

export const zDirectReportWritable = z.object({
    id: z.uuid(),
    displayName: z.string(),
    companyId: z.uuid(),
    username: z.string(),
    roleId: z.uuid(),
    departmentId: z.uuid().nullable(),
    departmentName: z.string().nullable(),
    designationId: z.uuid().nullable(),
    designationName: z.string().nullable(),
    supervisorId: z.uuid().nullable(),
    status: zUserStatus,
    hasDevice: z.boolean(),
    role: zRole,
    policy: zPunchPolicy,
    assignments: z.array(zAssignment),
    faceEnrolledAt: z.iso.datetime({ offset: true }).nullable(),
    latestPair: zPairWritable.nullable()
});

export const zMissedOutWritable = z.object({
    userId: z.uuid(),
    userName: z.string(),
    pair: zPairWritable
});

export const zPaginatedMissedOutListWritable = z.object({
    results: z.array(zMissedOutWritable),
    next: z.string().nullable()
});

export const zPunchWritable = z.object({
    id: z.uuid(),
    userId: z.uuid(),
    userName: z.string(),
    actorId: z.uuid(),
    actorName: z.string(),
    proxy: z.boolean(),
    type: zPunchType,
    at: z.iso.datetime({ offset: true }),
    serverAt: z.iso.datetime({ offset: true }),
    workDate: z.iso.date(),
    projectId: z.uuid(),
    projectName: z.string(),
    siteId: z.uuid(),
    siteName: z.string(),
    lat: z.number(),
    lng: z.number(),
    accuracyM: z.number(),
    distanceM: z.number(),
    method: zPunchMethod,
    faceScore: z.number().nullable(),
    outcome: zPunchOutcome,
    reason: z.string().nullable(),
    flags: z.array(z.string()),
    offlineQueued: z.boolean(),
    deviceModel: z.string(),
    appVersion: z.string(),
    reviewedByName: z.string().nullable(),
    reviewedAt: z.iso.datetime({ offset: true }).nullable(),
    reviewComment: z.string().nullable()
});

export const zPaginatedPunchListWritable = z.object({
    results: z.array(zPunchWritable),
    next: z.string().nullable()
});

export const zPunchRefusalWritable = z.object({
    code: z.string(),
    detail: z.string(),
    punch: zPunchWritable
});

export const zPunchReviewWritable = z.object({
    punch: zPunchWritable,
    canApprove: z.boolean(),
    canReject: z.boolean()
});

export const zPaginatedPunchReviewListWritable = z.object({
    results: z.array(zPunchReviewWritable),
    next: z.string().nullable()
});

export const zReportRowWritable = z.object({
    userId: z.uuid(),
    date: z.iso.date(),
    status: zDayStatus.nullable(),
    punchState: zPunchState,
    firstIn: z.iso.datetime({ offset: true }).nullable(),
    lastOut: z.iso.datetime({ offset: true }).nullable(),
    workedMinutes: z.int(),
    overtimeMinutes: z.int(),
    pairs: z.array(zPairWritable),
    openPairStartedAt: z.iso.datetime({ offset: true }).nullable(),
    hasMissedOut: z.boolean(),
    flaggedPunchCount: z.int(),
    leaveType: zLeaveType.nullable(),
    isHalfDayLeave: z.boolean(),
    leaveDayCount: z.number(),
    holidayName: z.string().nullable(),
    isWorkingDay: z.boolean(),
    allowsAnyTime: z.boolean(),
    windows: z.array(zDayWindow),
    username: z.string(),
    displayName: z.string(),
    departmentId: z.uuid().nullable(),
    departmentName: z.string().nullable(),
    designationId: z.uuid().nullable(),
    designationName: z.string().nullable()
});

export const zReportPageWritable = z.object({
    results: z.array(zReportRowWritable),
    next: z.string().nullable(),
    totals: zReportTotals,
    dateTotals: z.array(zReportDateTotals)
});

export const zTeamMemberWritable = z.object({
    id: z.uuid(),
    displayName: z.string(),
    companyId: z.uuid(),
    username: z.string(),
    roleId: z.uuid(),
    departmentId: z.uuid().nullable(),
    departmentName: z.string().nullable(),
    designationId: z.uuid().nullable(),
    designationName: z.string().nullable(),
    supervisorId: z.uuid().nullable(),
    status: zUserStatus,
    hasDevice: z.boolean(),
    role: zRole,
    policy: zPunchPolicy,
    assignments: z.array(zAssignment),
    faceEnrolledAt: z.iso.datetime({ offset: true }).nullable(),
    latestPair: zPairWritable.nullable(),
    isDirectReport: z.boolean()
});

/**
 * Today's summary, its punches, and a missed out that the next "in" should confirm.
 */
export const zTodayWritable = z.object({
    userId: z.uuid(),
    date: z.iso.date(),
    status: zDayStatus.nullable(),
    punchState: zPunchState,
    firstIn: z.iso.datetime({ offset: true }).nullable(),
    lastOut: z.iso.datetime({ offset: true }).nullable(),
    workedMinutes: z.int(),
    overtimeMinutes: z.int(),
    pairs: z.array(zPairWritable),
    openPairStartedAt: z.iso.datetime({ offset: true }).nullable(),
    hasMissedOut: z.boolean(),
    flaggedPunchCount: z.int(),
    leaveType: zLeaveType.nullable(),
    isHalfDayLeave: z.boolean(),
    leaveDayCount: z.number(),
    holidayName: z.string().nullable(),
    isWorkingDay: z.boolean(),
    allowsAnyTime: z.boolean(),
    windows: z.array(zDayWindow)
});

export const zListApprovalsResponse = zPaginatedAnyRequestList;

export const zGetApprovalCountsResponse = zApprovalCounts;

export const zListFlaggedPunchesResponse = zPaginatedPunchReviewList;

export const zAcceptDelayedPunchesResponse = zAcceptedPunchCount;

export const zListAttendanceRequestsResponse = zPaginatedAttendanceRequestList;

export const zCreateAttendanceRequestResponse = zAttendanceRequest;

export const zListAuditEntriesResponse = zPaginatedAuditEntryList;

export const zSignInResponse = zSignInResult;

/**
 * No response body
 */
export const zSignOutResponse = z.void();

export const zChangePasswordResponse = zTokenPair;

export const zRefreshAccessTokenResponse = zAccessToken;

export const zResolveCompanyResponse = zCompany;

/**
 * No response body
 */
export const zDeleteFaceEnrolmentResponse = z.void();

export const zEnrolFaceResponse = zFaceEnrolment;

/**
 * No response body
 */
export const zCheckHealthResponse = z.void();

export const zListLeaveBalancesResponse = z.array(zLeaveBalance);

export const zListLeaveRequestsResponse = zPaginatedLeaveRequestList;

export const zCreateLeaveRequestResponse = zLeaveRequest;

export const zPreviewLeaveRequestResponse = zLeavePreview;

export const zGetProfileResponse = zProfile;

export const zUpdatePreferencesResponse = zProfile;

export const zListOwnAssignmentsResponse = z.array(zAssignment);

export const zListOwnDaysResponse = z.array(zDaySummary);

export const zGetTodayResponse = zToday;

export const zListNotificationsResponse = zPaginatedNotificationList;

/**
 * No response body
 */
export const zMarkNotificationsReadResponse = z.void();

export const zGetUnreadNotificationCountResponse = zUnreadCount;

export const zListPunchesResponse = zPaginatedPunchList;

export const zCreatePunchResponse = zPunch;

export const zGetPunchResponse = zPunch;

export const zGetPunchPhotoResponse = z.string();

export const zGetPunchReviewResponse = zPunchReview;

export const zReviewPunchResponse = zPunch;

export const zGetReportResponse = zReportPage;

export const zExportReportResponse = z.string();

export const zGetReportFilterOptionsResponse = zReportFilterOptions;

export const zGetRequestResponse = zAnyRequest;

export const zCancelRequestResponse = zAnyRequest;

export const zDecideRequestResponse = zAnyRequest;

export const zGetRequestApproverResponse = zRequestApprover;

export const zGetTeamBoardResponse = zTeamBoard;

export const zListDirectReportsResponse = z.array(zDirectReport);

export const zGetTeamMemberResponse = zTeamMember;

export const zListMemberDaysResponse = z.array(zDaySummary);

export const zListMissedOutsResponse = zPaginatedMissedOutList;
