import { randomUUID } from 'node:crypto';

import { getProfile, getToday } from '../src/api/generated';
import { connectApi, expect, setOnline, switchUser, test } from './support';
import {
  openSettings,
  punchInOffline,
  UNREQUESTED_PERMISSIONS,
} from './support/settings';

test('a password change keeps this phone signed in and ends the old password', async ({
  company: { employee },
  openApp,
  t,
}) => {
  const password = randomUUID();
  const page = await openApp(employee);
  await openSettings(page, t);
  await page.getByRole('button', { name: 'Change password' }).click();
  await page.getByLabel('Current password').fill('mistyped');
  await page.getByLabel('New password', { exact: true }).fill(password);
  await page.getByLabel('Repeat new password').fill(password);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(
    page.getByText('That is not your current password'),
  ).toBeVisible();

  await page.getByLabel('Current password').fill(employee.password);
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(connectApi(employee)).rejects.toThrow('invalid_credentials');
  await (await connectApi({ ...employee, password })).sendPunch();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Punch out' })).toBeVisible();
});

test('sign-out warns of a pending punch, which is sent after the next sign-in', async ({
  company,
  openApp,
  t,
}) => {
  const { client } = await connectApi(company.employee);
  const countPunches = async () =>
    (await getToday({ client })).data.punches.length;
  const page = await openApp(company.employee);
  await punchInOffline(page, t);
  await openSettings(page, t);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(
    page.getByRole('heading', { name: '1 punch pending sync' }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page.getByLabel('Company code')).toBeVisible();
  await setOnline(page, true);
  expect(await countPunches()).toBe(0);
  await switchUser(page, company.employee);

  await expect.poll(countPunches).toBe(1);
});

test('turning reminders off reaches the server and the phone', async ({
  company,
  openApp,
  t,
}) => {
  const { client } = await connectApi(company.employee);
  const page = await openApp(company.employee);
  const countReminders = () =>
    page.evaluate(() => window.preview.listScheduledNotifications().length);
  await expect.poll(countReminders).toBeGreaterThan(0);
  await openSettings(page, t);

  await page.getByRole('switch', { name: 'Punch reminders' }).click();

  await expect.poll(countReminders).toBe(0);
  expect((await getProfile({ client })).data.user.remindersEnabled).toBe(false);
});

test('the language chosen before sign-in reaches the profile', async ({
  company,
  openApp,
}) => {
  const { client } = await connectApi(company.employee);
  const page = await openApp();
  await page.getByRole('button', { name: 'Language: English' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();

  await switchUser(page, company.employee);

  await expect
    .poll(async () => (await getProfile({ client })).data.user.language)
    .toBe('es');
});

test('the primer asks for permissions after the first sign-in', async ({
  company,
  openApp,
}) => {
  const page = await openApp(undefined, {
    permissions: UNREQUESTED_PERMISSIONS,
  });
  await switchUser(page, company.employee);
  await expect(page.getByText('Precise location')).toBeVisible();

  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(
    page.getByRole('switch', { name: 'Punch reminders' }),
  ).toBeVisible();
  await expect(page.getByText('Notifications are off')).toBeHidden();
});
