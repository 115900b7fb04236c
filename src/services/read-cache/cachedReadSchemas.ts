import { z } from 'zod';

import {
  zAnyRequest,
  zApprovalCounts,
  zAssignment,
  zDaySummary,
  zDirectReport,
  zLeaveBalance,
  zPaginatedAnyRequestList,
  zPaginatedNotificationList,
  zProfile,
  zPunch,
  zPunchReview,
  zTeamBoard,
  zTeamMember,
  zToday,
  zUnreadCount,
} from '../../api/generated/zod.gen';

const REQUEST_TIME_SHAPE = { requestedAt: z.number() };

const approvalItemSchema = zAnyRequest.or(
  zPunchReview
    .omit({ punch: true })
    .extend({ ...zPunch.shape, kind: z.literal('punch') }),
);

/**
 * The endpoints whose results are kept on the phone. A stored result that no longer fits its
 * schema, after an app update for example, is dropped.
 */
export const CACHED_READ_SCHEMAS: Record<string, z.ZodType> = {
  getApprovalCounts: zApprovalCounts,
  getDay: zDaySummary.extend({ punches: z.array(zPunch) }),
  getProfile: zProfile,
  getRequest: zAnyRequest,
  getTeamBoard: zTeamBoard.extend(REQUEST_TIME_SHAPE),
  getTeamMember: zTeamMember,
  getToday: zToday.extend(REQUEST_TIME_SHAPE),
  getUnreadNotificationCount: zUnreadCount,
  listApprovals: buildPagesSchema(
    zPaginatedAnyRequestList.extend({ results: z.array(approvalItemSchema) }),
  ),
  listDays: z.array(zDaySummary),
  listDirectReports: z.object({
    members: z.array(zDirectReport),
    ...REQUEST_TIME_SHAPE,
  }),
  listLeaveBalances: z.array(zLeaveBalance),
  listNotifications: buildPagesSchema(zPaginatedNotificationList),
  listOwnAssignments: z.array(zAssignment),
  listRequests: buildPagesSchema(zPaginatedAnyRequestList),
  listUpcomingLeaveDates: z.array(z.iso.date()),
};

function buildPagesSchema(pageSchema: z.ZodType): z.ZodType {
  return z.object({
    pages: z.array(pageSchema),
    pageParams: z.array(z.number()),
  });
}
