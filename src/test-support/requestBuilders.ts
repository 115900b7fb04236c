import { v4 as generateUuid } from 'uuid';

import type {
  AttendanceRequest,
  LeaveRequest,
} from '../api/generated/types.gen';
import { buildTimestamp, MONDAY, PROJECT, USER_ID } from './builders';

export const SUPERVISOR = { id: generateUuid(), displayName: 'Daniel Okafor' };
const MEMBER_ID = generateUuid();

/** Overrides that turn the user's own request into one from their team. */
export const FROM_MEMBER = {
  userId: MEMBER_ID,
  userName: 'Luis Vega',
  filedBy: MEMBER_ID,
  filedByName: 'Luis Vega',
  canApprove: true,
  canReject: true,
  canCancel: false,
};

function buildCommonRequestFields() {
  return {
    id: generateUuid(),
    userId: USER_ID,
    userName: 'Asha Rao',
    filedBy: USER_ID,
    filedByName: 'Asha Rao',
    createdAt: buildTimestamp('06:00'),
    reason: '',
    status: 'pending',
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    comment: null,
    approver: SUPERVISOR,
    canApprove: false,
    canReject: false,
    canCancel: true,
  } as const;
}

export function buildLeaveRequest(
  overrides: Partial<LeaveRequest> = {},
): LeaveRequest {
  return {
    ...buildCommonRequestFields(),
    kind: 'leave',
    type: 'annual',
    start: MONDAY,
    end: MONDAY,
    halfDay: false,
    dayCount: 1,
    allowanceImpacts: [],
    awayTeammates: [],
    ...overrides,
  };
}

export function buildCorrection(
  overrides: Partial<AttendanceRequest> = {},
): AttendanceRequest {
  return {
    ...buildCommonRequestFields(),
    kind: 'correction',
    date: MONDAY,
    inAt: '08:00',
    outAt: '17:00',
    projectId: PROJECT.id,
    projectName: PROJECT.name,
    hours: null,
    requestedMinutes: 540,
    workedMinutes: 0,
    hoursChanges: [],
    ...overrides,
  };
}

export function buildPageResponse(...results: unknown[]) {
  return { data: { results, next: null } };
}
