import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { AttendanceSubmissionRequest } from '../../../api/generated/types.gen';
import { buildReasonSchema } from '../form/textFields';

const MAX_OVERTIME_HOURS = 16;
// Keypads offer a comma or a point, depending on the phone's region.
const HOURS_PATTERN = /^\d{0,2}([.,]\d{0,2})?$/;

export interface OvertimeValues {
  date: string;
  hours: string;
  reason: string;
}

/** Returns null unless `text` is a claimable number of hours. */
export function parseHours(text: string): number | null {
  const hours = Number(text.replace(',', '.'));
  return HOURS_PATTERN.test(text.trim()) &&
    hours > 0 &&
    hours <= MAX_OVERTIME_HOURS
    ? hours
    : null;
}

export function buildOvertimeSchema(
  t: TFunction,
): z.ZodType<AttendanceSubmissionRequest, OvertimeValues> {
  const hoursMessage = t('requests.overtime.invalidHours', {
    max: MAX_OVERTIME_HOURS,
  });
  return z
    .object({
      date: z.iso.date(),
      hours: z.string().transform(parseHours).pipe(z.number(hoursMessage)),
      reason: buildReasonSchema(t),
    })
    .transform(values => ({ ...values, kind: 'overtime' as const }));
}
