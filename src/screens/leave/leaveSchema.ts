import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { LeaveSubmissionRequest } from '../../api/generated/types.gen';
import { zLeaveType } from '../../api/generated/zod.gen';
import { countDays } from '../../domain/time';
import { optionalTextSchema } from '../requests/form/textFields';

const MAX_LEAVE_DAY_COUNT = 366;

export type LeaveValues = Required<
  Omit<LeaveSubmissionRequest, 'id' | 'userId'>
>;

export function buildLeaveSchema(
  t: TFunction,
): z.ZodType<LeaveValues, LeaveValues> {
  return z
    .object({
      type: zLeaveType,
      start: z.iso.date(),
      end: z.iso.date(),
      halfDay: z.boolean(),
      reason: optionalTextSchema,
    })
    .refine(({ start, end }) => start <= end, {
      path: ['end'],
      error: t('leave.form.endBeforeStart'),
    })
    .refine(
      ({ start, end }) =>
        countDays({ from: start, to: end }) <= MAX_LEAVE_DAY_COUNT,
      {
        path: ['end'],
        error: t('leave.form.tooLong', { max: MAX_LEAVE_DAY_COUNT }),
      },
    )
    .refine(({ start, end, halfDay }) => !halfDay || start === end, {
      path: ['end'],
      error: t('leave.form.halfDayRange'),
    });
}
