import type { Page } from '@playwright/test';

import { createLeaveRequest, decideRequest } from '../src/api/generated';
import {
  buildDailyWindows,
  connectApi,
  expect,
  runManagementCommand,
  setOnline,
  switchUser,
  test,
  type TestUser,
} from './support';

const REASON = 'Dentist appointment';

async function approveSickLeave(
  company: Record<'employee' | 'supervisor', TestUser>,
  date: string,
): Promise<void> {
  const { data: request } = await createLeaveRequest({
    client: (await connectApi(company.employee)).client,
    body: {
      type: 'sick',
      start: date,
      end: date,
      halfDay: false,
      reason: REASON,
    },
  });
  await decideRequest({
    client: (await connectApi(company.supervisor)).client,
    path: { requestId: request.id },
    body: { decision: 'approved' },
  });
}

async function waitUntilLive(page: Page): Promise<void> {
  const socket = await page.waitForEvent('websocket');
  await socket.waitForEvent('framereceived');
}

test('a decision arrives as a system notification that opens its request', async ({
  company,
  clock,
  openApp,
}) => {
  const page = await openApp();
  await Promise.all([waitUntilLive(page), switchUser(page, company.employee)]);

  await approveSickLeave(company, clock.getDate(3));

  await expect(
    page.getByRole('button', { name: 'Notifications (1)' }),
  ).toBeVisible();
  await page
    .getByTestId('system-notification')
    .filter({ hasText: 'Sick leave approved' })
    .click();
  await expect(page.getByText(REASON)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('button', { name: 'Notifications', exact: true }),
  ).toBeVisible();
});

test('the app catches up after losing its connection, and is live again', async ({
  company,
  clock,
  openApp,
}) => {
  const page = await openApp(company.employee);
  const unreadRows = page.getByRole('button', { name: /^Unread/ });
  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await setOnline(page, false);
  await approveSickLeave(company, clock.getDate(3));

  await Promise.all([waitUntilLive(page), setOnline(page, true)]);

  await expect(unreadRows).toHaveCount(1);
  await approveSickLeave(company, clock.getDate(4));
  await expect(unreadRows).toHaveCount(2);
});

test('the reminder of a missed out opens a correction', async ({
  createCompany,
  clock,
  openApp,
}) => {
  const { employee } = await createCompany({
    policy: { windows: buildDailyWindows('06:00', '11:00') },
  });
  const api = await connectApi(employee);
  await api.sendPunch({ at: clock.getInstant('06:05') });
  const page = await openApp(employee);

  await runManagementCommand(['run_scheduled_jobs']);

  await page.getByRole('button', { name: 'Notifications (1)' }).click();
  await page.getByRole('button', { name: /You have not punched out/ }).click();
  await expect(page.getByRole('button', { name: /: 06:05$/ })).toBeVisible();
});
