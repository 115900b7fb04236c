import type { TFunction } from 'i18next';
import { z } from 'zod';

/** The server's limit for a reason or a comment. */
export const MAX_TEXT_LENGTH = 500;

export const optionalTextSchema = z.string().trim().max(MAX_TEXT_LENGTH);

export function buildReasonSchema(t: TFunction): z.ZodString {
  return optionalTextSchema.min(1, t('requests.form.reasonRequired'));
}
