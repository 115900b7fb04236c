import type { Page } from '@playwright/test';

import { getToday } from '../src/api/generated';
import {
  buildDailyWindows,
  connectApi,
  expect,
  setDistance,
  setOnline,
  test,
  type TestUser,
} from './support';

async function startPunch(page: Page, buttonName: 'Punch in' | 'Punch out') {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function completeGpsPunch(
  page: Page,
  buttonName: 'Punch in' | 'Punch out',
) {
  await startPunch(page, buttonName);
  await page.getByRole('button', { name: 'Done' }).click();
}

async function fetchToday(user: TestUser) {
  const { client } = await connectApi(user);
  return (await getToday({ client })).data;
}

test('a GPS punch 30 m from the site is accepted and shown on Home', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.employee);

  await completeGpsPunch(page, 'Punch in');

  await expect(page.getByText('Checked in')).toBeVisible();
  await expect(page.getByLabel(/^First check-in: \d\d:\d\d$/)).toBeVisible();
  expect((await fetchToday(company.employee)).punches).toMatchObject([
    { outcome: 'accepted', distanceM: expect.closeTo(30, 0) },
  ]);
});

test('a punch 500 m from the site is refused as outside the fence', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.employee);
  await setDistance(page, 500);

  await startPunch(page, 'Punch in');

  await expect(page.getByText('You are outside the site')).toBeVisible();
  expect((await fetchToday(company.employee)).punches).toEqual([]);
});

test('a punch 2 hours after the window is refused as "Outside punch window"', async ({
  createCompany,
  openApp,
}) => {
  const { employee } = await createCompany({
    policy: { windows: buildDailyWindows('06:00', '11:00') },
  });
  const page = await openApp(employee);

  await startPunch(page, 'Punch in');

  await expect(page.getByText('Outside punch window')).toBeVisible();
  expect((await fetchToday(employee)).punchState).toBe('not_started');
});

test('an out after the window is put on record as refused', async ({
  createCompany,
  clock,
  openApp,
}) => {
  const { employee } = await createCompany({
    policy: { windows: buildDailyWindows('06:00', '11:00') },
  });
  await (
    await connectApi(employee)
  ).sendPunch({ at: clock.getInstant('06:00') });
  const page = await openApp(employee);

  await startPunch(page, 'Punch out');

  await expect(
    page.getByRole('button', { name: 'Request a correction' }),
  ).toBeVisible();
  expect((await fetchToday(employee)).punches.at(-1)).toMatchObject({
    type: 'out',
    reason: 'outside_window',
  });
});

test('in at 08:00 and out at 12:30 shows 4h 30m', async ({
  company,
  clock,
  openApp,
}) => {
  const page = await openApp(company.employee);
  await page.clock.setSystemTime(clock.getInstant('08:00'));
  await completeGpsPunch(page, 'Punch in');
  await page.clock.setSystemTime(clock.getInstant('12:30'));

  await completeGpsPunch(page, 'Punch out');

  await expect(page.getByRole('timer')).toHaveText('4h 30m');
  expect((await fetchToday(company.employee)).workedMinutes).toBe(270);
});

test('a punch in airplane mode is pending sync until the phone reconnects', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.employee);
  await expect(page.getByText('Riverside Tower')).toBeVisible();
  await setOnline(page, false);
  await completeGpsPunch(page, 'Punch in');
  await expect(page.getByText('Offline · 1 punch pending sync')).toBeVisible();

  await setOnline(page, true);

  await expect(page.getByText('pending sync')).toBeHidden();
  expect((await fetchToday(company.employee)).punches).toMatchObject([
    { outcome: 'accepted', offlineQueued: true },
  ]);
});

test('a queued selfie punch survives a restart and an expired token', async ({
  createCompany,
  openApp,
}) => {
  const { employee } = await createCompany({
    users: { employee: { role: { punchMethod: 'selfie' } } },
  });
  const page = await openApp(employee);
  await expect(page.getByText('Riverside Tower')).toBeVisible();
  await setOnline(page, false);
  await startPunch(page, 'Punch in');
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await invalidateAccessToken(page);
  await page.reload();
  await expect(page.getByText('1 punch pending sync')).toBeVisible();
  const refreshResponse = page.waitForResponse('**/auth/refresh');
  await setOnline(page, true);

  await expect(page.getByText('pending sync')).toBeHidden();
  expect((await refreshResponse).ok()).toBe(true);
  expect((await fetchToday(employee)).punches).toMatchObject([
    { outcome: 'accepted', photoPath: expect.any(String) },
  ]);
});

/** The server answers this token as it does an expired one. */
async function invalidateAccessToken(page: Page) {
  await page.evaluate(() => {
    for (const [key, value] of Object.entries<string>(localStorage)) {
      localStorage.setItem(
        key,
        value.replace(/"token":"[^"]+"/, '"token":"expired"'),
      );
    }
  });
}
