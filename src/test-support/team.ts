import { v4 as generateUuid } from 'uuid';

import type {
  AuditEntry,
  BoardMember,
  TeamMember,
} from '../api/generated/types.gen';
import {
  ASSIGNMENT,
  buildProfile,
  buildTimestamp,
  buildToday,
  MONDAY,
  SITE,
  USER_ID,
} from './builders';
import { createTestPhone, type TestPhone } from './createTestPhone';
import { pressControl, renderApp } from './renderApp';

export const MEMBER_ID = generateUuid();

export function buildBoardMember(
  overrides: Partial<BoardMember> = {},
): BoardMember {
  return {
    id: generateUuid(),
    displayName: 'Mina Das',
    designationName: 'Helper',
    hasDevice: true,
    isDirectReport: true,
    siteId: SITE.id,
    siteName: SITE.name,
    date: MONDAY,
    status: 'absent',
    punchState: 'not_started',
    firstIn: null,
    lastOut: null,
    openPairStartedAt: null,
    openPairUntil: null,
    hasMissedOut: false,
    flaggedPunchCount: 0,
    holidayName: null,
    isWorkingDay: true,
    leaveEnd: null,
    ...overrides,
  };
}

export function buildAuditEntry(
  action: string,
  details: AuditEntry['details'],
): AuditEntry {
  return {
    id: generateUuid(),
    actorId: USER_ID,
    actorName: 'Daniel',
    subjectId: MEMBER_ID,
    entityId: generateUuid(),
    at: buildTimestamp('09:00'),
    action,
    details,
  };
}

export async function createSupervisorPhone(
  members: BoardMember[],
): Promise<TestPhone> {
  const phone = await createTestPhone({
    profile: buildProfile({ role: { isSupervisor: true } }),
    clockTime: '09:00',
  });
  phone.apiAdapter.setResponse('GET /team/board', { data: { members } });
  return phone;
}

/** A supervisor's phone whose team is one direct report, Mina Das. */
export async function createPhoneWithMember(
  overrides: Partial<TeamMember> = {},
): Promise<TestPhone> {
  const { user, role, policy } = buildProfile({
    user: { id: MEMBER_ID, displayName: 'Mina Das' },
  });
  const member: TeamMember = {
    ...user,
    role,
    policy,
    assignments: [ASSIGNMENT],
    faceEnrolledAt: null,
    latestPair: null,
    isDirectReport: true,
    today: buildToday({ userId: MEMBER_ID }),
    ...overrides,
  };
  const phone = await createSupervisorPhone([
    buildBoardMember({ id: MEMBER_ID }),
  ]);
  const { setResponse } = phone.apiAdapter;
  setResponse(`GET /team/members/${MEMBER_ID}`, { data: member });
  setResponse(`GET /team/members/${MEMBER_ID}/days`, { data: [] });
  return phone;
}

export async function openMemberDetail(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await pressControl('Team');
  await pressControl(/Mina Das/);
}
