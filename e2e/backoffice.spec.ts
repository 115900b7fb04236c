import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import {
  API_URL,
  expect,
  generateCompanyCode,
  PROJECT,
  runManagementCommand,
  SITE,
  submitCredentials,
  test,
} from './support';

const STAFF_FILE = [
  'Staff list',
  '',
  'Username;Display Name;Role;Department;Supervisor;Project',
  `007;João Lima;Worker;Civil;d.okafor;${PROJECT.name}`,
  `d.okafor;Daniel Okafor;Foreman;Civil;;${PROJECT.name}`,
].join('\r\n');

async function createCompany(timezone: string) {
  const companyCode = generateCompanyCode();
  const output = await runManagementCommand([
    'create_company',
    `--code=${companyCode}`,
    '--name=Northbuild',
    `--timezone=${timezone}`,
  ]);
  const password = /Password: (\w+)/.exec(output)?.[1] ?? '';
  return { companyCode, username: 'admin', password };
}

async function openSetupStep(page: Page, title: string) {
  await page.getByRole('link', { name: 'Overview' }).click();
  await page.getByRole('link', { name: title }).click();
}

async function saveRecord(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('was added successfully')).toBeVisible();
}

async function addPolicy(page: Page) {
  await openSetupStep(page, 'Add a punch policy');
  for (const dayName of ['Monday', 'Saturday', 'Sunday']) {
    await page
      .getByRole('group', { name: `${dayName} windows` })
      .getByRole('button', { name: 'Add window' })
      .click();
  }
  await page.getByLabel('End', { exact: true }).first().fill('18:30');
  await page.getByRole('button', { name: "Use Monday's hours" }).click();
  await saveRecord(page, 'Day shift');
  await expect(
    page.getByText('Mon, Tue, Wed, Thu, Fri 08:00–18:30; Sat, Sun 08:00–17:00'),
  ).toBeVisible();
}

async function addRole(page: Page, name: string, isSupervisor: boolean) {
  await openSetupStep(page, 'Add roles');
  await page.getByLabel('Punch policy').selectOption('Day shift');
  await page.getByLabel('Punch method').selectOption('GPS');
  await page.getByLabel('Supervisor role').setChecked(isSupervisor);
  await saveRecord(page, name);
}

async function addSite(page: Page) {
  await openSetupStep(page, 'Add sites');
  await page.getByLabel('Latitude').fill(String(SITE.lat));
  await page.getByLabel('Longitude').fill(String(SITE.lng));
  await saveRecord(page, SITE.name);
}

async function addProject(page: Page) {
  await openSetupStep(page, 'Add a project');
  await page.getByRole('searchbox').click();
  await page.getByRole('option', { name: SITE.name }).click();
  await saveRecord(page, PROJECT.name);
}

/** Downloads a CSV file that has no quoted cells, and returns the row of `username`. */
async function downloadRow(control: Locator, username: string) {
  const [download] = await Promise.all([
    control.page().waitForEvent('download'),
    control.click(),
  ]);
  const text = await readFile(await download.path(), 'utf8');
  const [header = [], ...rows] = text
    .trim()
    .split('\r\n')
    .map(line => line.split(','));
  const cells = rows.find(row => row.includes(username)) ?? [];
  return Object.fromEntries(header.map((name, index) => [name, cells[index]]));
}

async function importStaff(page: Page) {
  await openSetupStep(page, 'Import your staff');
  await expect(page.getByText('Choose a CSV or Excel file')).toBeVisible();
  await page.getByLabel('File to import').setInputFiles({
    name: 'staff.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(STAFF_FILE),
  });
  await expect(page.getByRole('cell', { name: 'João Lima' })).toBeVisible();
  await page.getByRole('button', { name: 'Import users' }).click();
}

test('a new company goes from its staff list to a punch in the payroll export', async ({
  clock,
  openApp,
  page,
}) => {
  test.slow();
  const administrator = await createCompany(clock.timezone);
  await page.setViewportSize({ width: 1366, height: 900 });
  await page.goto(API_URL);
  await submitCredentials(page, administrator);

  await addPolicy(page);
  await addRole(page, 'Worker', false);
  await addRole(page, 'Foreman', true);
  await addSite(page);
  await addProject(page);
  await importStaff(page);
  const { password = '' } = await downloadRow(
    page.getByRole('link', { name: 'Download passwords' }),
    '007',
  );

  const phone = await openApp();
  await submitCredentials(phone, {
    companyCode: administrator.companyCode,
    username: '007',
    password,
  });
  await phone.getByRole('button', { name: 'Punch in' }).click();
  await phone.getByRole('button', { name: 'Continue' }).click();
  await phone.getByRole('button', { name: 'Done' }).click();
  await expect(phone.getByText('Checked in')).toBeVisible();

  await page.getByRole('link', { name: 'Overview' }).click();
  await expect(page.getByRole('link', { name: '1 Present' })).toBeVisible();
  await expect(page.getByText('Set up your company')).toBeHidden();

  await page.getByRole('link', { name: 'Export for payroll' }).click();
  await page.getByRole('textbox', { name: 'From' }).fill(clock.getDate());
  await page.getByRole('textbox', { name: 'To' }).fill(clock.getDate());
  await page.getByLabel('Daily').check();
  expect(
    await downloadRow(
      page.getByRole('button', { name: 'Download CSV' }),
      '007',
    ),
  ).toMatchObject({ display_name: 'João Lima', status: 'present' });
});
