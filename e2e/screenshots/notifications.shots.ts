import type { Page, Route } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createLeaveRequest, reviewPunch } from '../../src/api/generated';
import {
  buildDailyWindows,
  connectApi,
  expect,
  runManagementCommand,
  setOnline,
} from '../support';
import { capture, test } from '../support/screenshots';

async function openList(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: t('notifications.title') }).click();
}

test('notifications of an employee', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.getUser('a.rao'));
  await openList(page, t);
  await expect(
    page.getByRole('button', { name: /· \d\d:\d\d$/ }).first(),
  ).toBeVisible();
  await capture(page, 'notifications-list');
});

test('notifications of a supervisor', async ({
  createCompany,
  clock,
  openApp,
  t,
}) => {
  const { employee, supervisor, manager } = await createCompany({
    policy: { windows: buildDailyWindows('06:00', '11:00') },
    users: {
      employee: { displayName: 'Maria de los Ángeles Fernández Gutiérrez' },
    },
  });
  await createLeaveRequest({
    client: (await connectApi(employee)).client,
    body: {
      type: 'sick',
      start: clock.getDate(1),
      end: clock.getDate(3),
      halfDay: false,
      reason: 'Fever',
    },
  });
  const supervisorApi = await connectApi(supervisor);
  const punch = await supervisorApi.sendPunch({
    at: clock.getInstant('06:00'),
  });
  await reviewPunch({
    client: (await connectApi(manager)).client,
    path: { punchId: punch.id },
    body: { decision: 'rejected', comment: 'Not on site yet' },
  });
  await supervisorApi.sendPunch({ at: clock.getInstant('06:30') });
  await runManagementCommand(['run_scheduled_jobs']);

  const page = await openApp(supervisor);
  await expect(
    page.getByRole('button', { name: `${t('notifications.title')} (3)` }),
  ).toBeVisible();
  await capture(page, 'notifications-bell');

  await openList(page, t);
  await expect(
    page.getByText(t('notifications.punch_out_reminder.title')),
  ).toBeVisible();
  await capture(page, 'notifications-unread');

  await page
    .getByRole('button', { name: t('notifications.markAllRead') })
    .click();
  await expect(
    page.getByRole('button', { name: t('notifications.unread') }),
  ).toHaveCount(0);
  await capture(page, 'notifications-read');

  await setOnline(page, false);
  await page.reload();
  await openList(page, t);
  await expect(
    page.getByRole('button', { name: t('common.retry') }),
  ).toBeVisible();
  await capture(page, 'notifications-cached');
});

test('notifications without rows', async ({ company, openApp, t }) => {
  const page = await openApp(company.employee);
  const pendingRoutes: Route[] = [];
  await page.route(
    '**/notifications?*',
    route => void pendingRoutes.push(route),
  );
  await openList(page, t);
  await capture(page, 'notifications-loading');

  await page.route('**/notifications?*', route => route.abort());
  await Promise.all(pendingRoutes.map(route => route.abort()));
  await expect(
    page.getByText(t('common.loadError.offline.body')),
  ).toBeVisible();
  await capture(page, 'notifications-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('notifications.empty.title'))).toBeVisible();
  await capture(page, 'notifications-empty');
});
