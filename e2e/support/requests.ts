import type { Page } from '@playwright/test';

import {
  createLeaveRequest,
  decideRequest,
  type LeaveRequest,
  type LeaveSubmissionRequest,
} from '../../src/api/generated';
import type { ApiSession } from './api';

/** Chooses `value` in the date or time field named `label`, then collapses its picker. */
export async function pickDateTime(
  page: Page,
  label: string,
  value: string,
): Promise<void> {
  const field = page.getByRole('button', { name: new RegExp(`^${label}`) });
  await field.click();
  await page.getByTestId('date-time-picker').fill(value);
  await field.click();
}

/** Defaults to annual leave on the one date `start`. */
export async function fileLeave(
  { client }: ApiSession,
  start: string,
  fields: Partial<LeaveSubmissionRequest> = {},
): Promise<LeaveRequest> {
  const { data } = await createLeaveRequest({
    client,
    body: { type: 'annual', start, end: start, ...fields },
  });
  return data;
}

export async function approveRequest(
  { client }: ApiSession,
  request: { id: string },
): Promise<void> {
  await decideRequest({
    client,
    path: { requestId: request.id },
    body: { decision: 'approved' },
  });
}
