import type { z } from 'zod';

/** Returns the first message of each invalid field, as Formik's `validate` expects. */
export function validateForm(
  schema: z.ZodType,
  values: unknown,
): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const { path, message } of schema.safeParse(values).error?.issues ??
    []) {
    errors[String(path[0])] ??= message;
  }
  return errors;
}
