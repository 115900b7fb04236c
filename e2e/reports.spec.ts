import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { createAttendanceRequest } from '../src/api/generated';
import { connectApi, expect, PROJECT, SITE, test } from './support';
import { chooseFilter, openReports } from './support/reports';
import { approveRequest } from './support/requests';

function getRows(page: Page): Locator {
  return page.getByRole('button').filter({ hasText: /\d · .*(—|\dm)/ });
}

async function exportFile(page: Page, layout: string): Promise<string> {
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('radio', { name: layout }).click();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share CSV file' }).click();
  return readFile(await (await download).path(), 'utf8');
}

function parseRecords(csv: string): Record<string, string | undefined>[] {
  const [header = [], ...rows] = csv
    .trim()
    .split('\r\n')
    .map(line => line.split(','));
  return rows.map(cells =>
    Object.fromEntries(header.map((column, index) => [column, cells[index]])),
  );
}

test('a department and Late show only matching rows, also after check-out', async ({
  createCompany,
  clock,
  openApp,
  t,
}) => {
  const { employee, luis, mina, supervisor } = await createCompany({
    users: {
      luis: { displayName: 'Luis Vega', department: 'Electrical' },
      mina: { displayName: 'Mina Das' },
    },
  });
  const lateApi = await connectApi(employee);
  await lateApi.sendPunch({ at: clock.getInstant('08:30') });
  await (await connectApi(luis)).sendPunch({ at: clock.getInstant('08:45') });
  await (await connectApi(mina)).sendPunch({ at: clock.getInstant('08:00') });
  const page = await openApp(supervisor);
  await openReports(page, t);
  await expect(getRows(page)).toHaveCount(3);

  await chooseFilter(page, t, 'department', 'Civil');
  await chooseFilter(page, t, 'status', 'Late');
  await expect(getRows(page)).toHaveText([/Asha Rao.*Late.*08:30/]);
  await lateApi.sendPunch({ type: 'out', at: clock.getInstant('12:30') });
  await page.getByRole('tab', { name: 'Home' }).click();
  await openReports(page, t);

  await expect(getRows(page)).toHaveText([/Asha Rao.*Late.*12:30.*4h 00m/]);
});

test('totals, both exports and the timesheet agree on a day split across two projects', async ({
  createCompany,
  clock,
  openApp,
  t,
}) => {
  const date = clock.getDate(0);
  const { employee, supervisor } = await createCompany({
    sites: [{ ...SITE, name: 'Yard' }],
    projects: [{ name: 'Bridge', sites: ['Yard'] }],
    users: {
      employee: {
        assignments: [PROJECT.name, 'Bridge'].map(project => ({
          project,
          from: date,
        })),
      },
    },
  });
  const api = await connectApi(employee);
  for (const [siteName, inTime, outTime] of [
    [SITE.name, '08:00', '10:00'],
    ['Yard', '10:15', '12:40'],
  ] as const) {
    await api.sendPunch({ siteName, at: clock.getInstant(inTime) });
    await api.sendPunch({
      siteName,
      type: 'out',
      at: clock.getInstant(outTime),
    });
  }
  const { data: overtime } = await createAttendanceRequest({
    client: api.client,
    body: { kind: 'overtime', date, hours: 1.5 },
  });
  await approveRequest(await connectApi(supervisor), overtime);
  const employeePage = await openApp(employee);
  const page = await openApp(supervisor);

  await employeePage.getByRole('tab', { name: 'Timesheet' }).click();
  await openReports(page, t);

  for (const phone of [employeePage, page]) {
    await expect(
      phone.getByRole('group', { name: 'Worked: 4h 25m' }),
    ).toBeVisible();
    await expect(
      phone.getByRole('group', { name: 'Overtime: 1h 30m' }),
    ).toBeVisible();
  }
  for (const layout of ['Payroll summary', 'Daily records']) {
    expect(parseRecords(await exportFile(page, layout))).toMatchObject([
      { username: 'employee', worked_minutes: '265', overtime_minutes: '90' },
    ]);
  }
  await chooseFilter(page, t, 'project', 'Bridge');
  await expect(
    page.getByRole('group', { name: 'Worked: 2h 25m' }),
  ).toBeVisible();
});

test('the shared file follows the search, and keeps any name as UTF-8 text', async ({
  createCompany,
  openApp,
  t,
}) => {
  const { supervisor } = await createCompany({
    users: { mina: { displayName: '=মিনা দাস' } },
  });
  const page = await openApp(supervisor);
  await openReports(page, t);
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('মিনা');
  await expect(getRows(page)).toHaveCount(1);

  const csv = await exportFile(page, 'Daily records');

  expect(csv).toMatch(/^\uFEFFdate,/);
  expect(parseRecords(csv)).toMatchObject([
    { display_name: "'=মিনা দাস", status: 'absent' },
  ]);
});

test('a row opens that person’s day', async ({ company, openApp, t }) => {
  await (await connectApi(company.employee)).sendPunch();
  const page = await openApp(company.manager);
  await openReports(page, t);

  await getRows(page).filter({ hasText: 'Asha Rao' }).click();

  await expect(page.getByRole('heading', { name: 'Punches' })).toBeVisible();
  await expect(
    page.getByText('Asha Rao').filter({ visible: true }),
  ).toHaveCount(1);
});

test('the table loads further pages as it scrolls', async ({
  createCompany,
  clock,
  openApp,
  t,
}) => {
  const createdAt = clock.getInstant('00:00', -6);
  const users = Array.from(
    { length: 16 },
    (_, index) => [`worker${index + 10}`, { createdAt }] as const,
  );
  const { supervisor } = await createCompany({
    users: Object.fromEntries(users),
  });
  const page = await openApp(supervisor);
  await openReports(page, t);
  await page.getByRole('button', { name: 'Sort by Name' }).click();
  await getRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('worker25')).toHaveCount(7, { timeout: 250 });
  }).toPass({ intervals: [0] });

  expect(await getRows(page).count()).toBeLessThan(50);
});
