import { z } from 'zod';

import {
  zAssignment,
  zDaySummary,
  zDirectReport,
  zPaginatedNotificationList,
  zProfile,
  zPunch,
  zTeamBoard,
  zTeamMember,
  zToday,
  zUnreadCount,
} from '../../api/generated/zod.gen';

const REQUEST_TIME_SHAPE = { requestedAt: z.number() };

/**
 * The endpoints whose results are kept on the phone. A stored result that no longer fits its
 * schema, after an app update for example, is dropped.
 */
export const CACHED_READ_SCHEMAS: Record<string, z.ZodType> = {
  getDay: zDaySummary.extend({ punches: z.array(zPunch) }),
  getProfile: zProfile,
  getTeamBoard: zTeamBoard.extend(REQUEST_TIME_SHAPE),
  getTeamMember: zTeamMember,
  getToday: zToday.extend(REQUEST_TIME_SHAPE),
  getUnreadNotificationCount: zUnreadCount,
  listDays: z.array(zDaySummary),
  listDirectReports: z.object({
    members: z.array(zDirectReport),
    ...REQUEST_TIME_SHAPE,
  }),
  listNotifications: buildPagesSchema(zPaginatedNotificationList),
  listOwnAssignments: z.array(zAssignment),
  listUpcomingLeaveDates: z.array(z.iso.date()),
};

function buildPagesSchema(pageSchema: z.ZodType): z.ZodType {
  return z.object({
    pages: z.array(pageSchema),
    pageParams: z.array(z.number()),
  });
}
