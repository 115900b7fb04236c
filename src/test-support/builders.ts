import { v4 as generateUuid } from 'uuid';

import type {
  Assignment,
  DaySummary,
  Pair,
  Profile,
  Punch,
  Site,
  Today,
} from '../api/generated/types.gen';
import type { QueuedPunch } from '../domain/queuedPunch';
import {
  addDays,
  buildInstant,
  countMinutes,
  toTimestamp,
} from '../domain/time';

export const TIMEZONE = 'Asia/Kolkata';
export const MONDAY = '2027-03-01';
export const USER_ID = generateUuid();
export const COMPANY = {
  id: generateUuid(),
  code: 'ACME',
  name: 'Acme Civil',
  timezone: TIMEZONE,
};
export const SITE: Site = {
  id: generateUuid(),
  companyId: COMPANY.id,
  name: 'Riverside Tower',
  lat: 12.9716,
  lng: 77.5946,
  radiusM: 100,
  active: true,
};
export const PROJECT = {
  id: generateUuid(),
  name: 'Block B structure',
  active: true,
  sites: [SITE],
};
export const ASSIGNMENT: Assignment = {
  from: '2027-01-01',
  to: null,
  project: PROJECT,
};

const LOCATION = {
  projectId: PROJECT.id,
  projectName: PROJECT.name,
  siteId: SITE.id,
  siteName: SITE.name,
};

export function buildTimestamp(clockTime: string, date = MONDAY): string {
  return toTimestamp(buildInstant(date, clockTime, TIMEZONE));
}

type ProfileOverrides = Partial<Omit<Profile, 'user' | 'role' | 'policy'>> & {
  [Key in 'user' | 'role' | 'policy']?: Partial<Profile[Key]>;
};

/** A GPS employee who works Monday to Friday, 08:00 to 17:00 with 15 minutes of grace. */
export function buildProfile({
  user,
  role,
  policy,
  ...overrides
}: ProfileOverrides = {}): Profile {
  const [roleId, policyId] = [generateUuid(), generateUuid()];
  return {
    company: COMPANY,
    user: {
      id: USER_ID,
      companyId: COMPANY.id,
      username: 'a.rao',
      displayName: 'Asha Rao',
      email: '',
      roleId,
      departmentId: null,
      departmentName: null,
      designationId: null,
      designationName: null,
      supervisorId: null,
      status: 'active',
      hasDevice: true,
      language: 'en',
      remindersEnabled: true,
      approvalUpdatesEnabled: true,
      ...user,
    },
    role: {
      id: roleId,
      name: 'Worker',
      policyId,
      isSupervisor: false,
      punchMethod: 'gps',
      selfieFallback: false,
      ...role,
    },
    policy: {
      id: policyId,
      name: 'Day',
      geofenceRequired: true,
      graceMinutes: 15,
      lateAfter: '08:10',
      workingWeekdays: [1, 2, 3, 4, 5],
      windows: [1, 2, 3, 4, 5].map(weekday => ({
        weekday,
        start: '08:00',
        end: '17:00',
      })),
      ...policy,
    },
    holidays: [],
    approver: null,
    faceEnrolledAt: null,
    ...overrides,
  };
}

/** A pair of `workDate`, which is open until midnight if it has no `outTime`. */
export function buildPair(
  inTime: string,
  outTime?: string,
  workDate = MONDAY,
): Pair {
  const inAt = buildTimestamp(inTime, workDate);
  const outAt = outTime ? buildTimestamp(outTime, workDate) : null;
  return {
    ...LOCATION,
    workDate,
    inAt,
    outAt,
    state: outAt ? 'closed' : 'open',
    openUntil: outAt ? null : buildTimestamp('00:00', addDays(workDate, 1)),
    minutes: outAt ? countMinutes(inAt, outAt) : 0,
    isCorrection: false,
  };
}

export function buildDay(overrides: Partial<DaySummary> = {}): DaySummary {
  const date = overrides.date ?? MONDAY;
  return {
    userId: USER_ID,
    date,
    status: null,
    punchState: 'not_started',
    firstIn: null,
    lastOut: null,
    workedMinutes: 0,
    overtimeMinutes: 0,
    pairs: [],
    openPairStartedAt: null,
    hasMissedOut: false,
    flaggedPunchCount: 0,
    leaveType: null,
    isHalfDayLeave: false,
    leaveDayCount: 0,
    holidayName: null,
    isWorkingDay: true,
    allowsAnyTime: false,
    windows: [
      {
        startsAt: buildTimestamp('08:00', date),
        endsAt: buildTimestamp('17:00', date),
        graceMinutes: 15,
      },
    ],
    ...overrides,
  };
}

export function buildToday(overrides: Partial<Today> = {}): Today {
  return { punches: [], earlierMissedOut: null, ...buildDay(overrides) };
}

function buildCommonPunchFields() {
  return {
    ...LOCATION,
    id: generateUuid(),
    userId: USER_ID,
    userName: 'Asha Rao',
    actorId: USER_ID,
    type: 'in',
    at: buildTimestamp('08:00'),
    workDate: MONDAY,
    lat: SITE.lat,
    lng: SITE.lng,
    accuracyM: 8,
    distanceM: 0,
    method: 'gps',
    deviceModel: 'Test phone',
    appVersion: '1.0.0',
  } as const;
}

export function buildPunch(overrides: Partial<Punch> = {}): Punch {
  return {
    ...buildCommonPunchFields(),
    actorName: 'Asha Rao',
    proxy: false,
    serverAt: buildTimestamp('08:00'),
    faceScore: null,
    photoPath: null,
    outcome: 'accepted',
    reason: null,
    flags: [],
    offlineQueued: false,
    reviewedByName: null,
    reviewedAt: null,
    reviewComment: null,
    ...overrides,
  };
}

export function buildQueuedPunch(
  overrides: Partial<QueuedPunch> = {},
): QueuedPunch {
  return {
    ...buildCommonPunchFields(),
    formatVersion: 1,
    locationMocked: false,
    photoFileName: null,
    confirmMissedOut: false,
    dayEndAt: buildTimestamp('00:00', addDays(MONDAY, 1)),
    isOutsideWindow: false,
    delivery: { status: 'pending' },
    ...overrides,
  };
}
