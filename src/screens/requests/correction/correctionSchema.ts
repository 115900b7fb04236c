import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { AttendanceSubmissionRequest } from '../../../api/generated/types.gen';
import { addDays, buildInstant, countMinutes } from '../../../domain/time';
import { buildReasonSchema } from '../form/textFields';

/** Times are `HH:mm`. A value that is not chosen yet is empty. */
export interface CorrectionValues {
  date: string;
  inAt: string;
  outAt: string;
  projectId: string;
  reason: string;
}

export function buildCorrectionSchema(
  t: TFunction,
): z.ZodType<AttendanceSubmissionRequest, CorrectionValues> {
  const timeSchema = z.string().min(1, t('requests.correction.timeRequired'));
  return z
    .object({
      date: z.iso.date(),
      inAt: timeSchema,
      outAt: timeSchema,
      projectId: z.string(),
      reason: buildReasonSchema(t),
    })
    .refine(({ inAt, outAt }) => inAt !== outAt, {
      path: ['outAt'],
      error: t('requests.correction.equalTimes'),
    })
    .transform(values => ({
      ...values,
      kind: 'correction' as const,
      projectId: values.projectId || undefined,
    }));
}

/** Returns the length of a corrected pair, in which an earlier `outAt` is on the next date. */
export function countCorrectionMinutes(
  { date, inAt, outAt }: Pick<CorrectionValues, 'date' | 'inAt' | 'outAt'>,
  timezone: string,
): number {
  const outDate = outAt < inAt ? addDays(date, 1) : date;
  return countMinutes(
    buildInstant(date, inAt, timezone),
    buildInstant(outDate, outAt, timezone),
  );
}
