import { listLeaveRequests, listNotifications } from '../src/api/generated';
import { connectApi, expect, setOnline, test } from './support';
import { fileLeave, pickDateTime } from './support/requests';
import { openMemberDetail } from './support/team';

test('leave that ends before it starts is not saved', async ({
  company,
  clock,
  openApp,
}) => {
  const page = await openApp(company.employee);
  await page.getByRole('tab', { name: 'Leave' }).click();
  await page.getByRole('button', { name: 'Apply', exact: true }).click();
  await pickDateTime(page, 'Start date', clock.getDate(10));
  await pickDateTime(page, 'End date', clock.getDate(7));

  await page.getByRole('button', { name: 'Submit request' }).click();

  await expect(
    page.getByText('End date can’t be before the start date'),
  ).toBeVisible();
  await expect(page.getByText('Check the marked fields')).toBeVisible();
  const { client } = await connectApi(company.employee);
  expect((await listLeaveRequests({ client })).data.results).toEqual([]);
});

test('an approval reaches the employee’s open app', async ({
  company,
  clock,
  openApp,
}) => {
  const employeePage = await openApp(company.employee);
  const supervisorPage = await openApp(company.supervisor);
  await employeePage.getByRole('tab', { name: 'Leave' }).click();
  await employeePage
    .getByRole('button', { name: 'Apply', exact: true })
    .click();
  await pickDateTime(employeePage, 'Start date', clock.getDate(7));
  await pickDateTime(employeePage, 'End date', clock.getDate(9));
  await expect(employeePage.getByText('Uses 3 working days')).toBeVisible();
  await employeePage.getByRole('button', { name: 'Submit request' }).click();
  await expect(
    employeePage.getByText('Waiting for Daniel Okafor'),
  ).toBeVisible();

  await supervisorPage.getByRole('tab', { name: 'Approvals (1)' }).click();
  await supervisorPage
    .getByRole('button', { name: /^Approve: Asha Rao/ })
    .click();

  await expect(supervisorPage.getByText('Nothing to decide')).toBeVisible();
  await expect(
    employeePage.getByRole('button', { name: /3 days Approved/ }),
  ).toBeVisible();
  const { client } = await connectApi(company.employee);
  expect((await listNotifications({ client })).data.results).toMatchObject([
    { kind: 'approval' },
  ]);
});

test('a rejection shows its comment to the employee', async ({
  company,
  clock,
  openApp,
}) => {
  await fileLeave(await connectApi(company.employee), clock.getDate(7));
  const supervisorPage = await openApp(company.supervisor);
  await supervisorPage.getByRole('tab', { name: 'Approvals' }).click();
  await supervisorPage
    .getByRole('button', { name: /^Reject: Asha Rao/ })
    .click();
  await supervisorPage.getByLabel('Comment').fill('Slab pour that day');
  await supervisorPage.getByRole('button', { name: 'Reject request' }).click();
  await expect(supervisorPage.getByText('Nothing to decide')).toBeVisible();

  const employeePage = await openApp(company.employee);
  await employeePage.getByRole('tab', { name: 'Leave' }).click();

  await expect(employeePage.getByText('“Slab pour that day”')).toBeVisible();
});

test('an employee cancels pending leave from its detail', async ({
  company,
  clock,
  openApp,
}) => {
  await fileLeave(await connectApi(company.employee), clock.getDate(7));
  const page = await openApp(company.employee);
  await page.getByRole('tab', { name: 'Leave' }).click();
  await page.getByRole('button', { name: /^Annual leave/ }).click();

  await page
    .getByRole('button', { name: 'Cancel request', exact: true })
    .click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel request' })
    .click();

  await expect(page.getByText('Cancelled by Asha Rao')).toBeVisible();
});

test('a form that failed offline is sent once on retry', async ({
  company,
  openApp,
}) => {
  const page = await openApp(company.employee);
  await page.getByRole('tab', { name: 'Leave' }).click();
  await page.getByRole('button', { name: 'Apply', exact: true }).click();
  await page.getByLabel('Reason').fill('Dentist');
  await setOnline(page, false);
  await page.getByRole('button', { name: 'Submit request' }).click();
  await expect(page.getByText(/^No connection/)).toBeVisible();

  await setOnline(page, true);
  await page.getByRole('button', { name: 'Submit request' }).click();

  await expect(page.getByText('Waiting for Daniel Okafor')).toBeVisible();
  const { client } = await connectApi(company.employee);
  expect((await listLeaveRequests({ client })).data.results).toMatchObject([
    { reason: 'Dentist' },
  ]);
});

test('a supervisor files leave for a member', async ({
  company,
  openApp,
  t,
}) => {
  const page = await openApp(company.supervisor);
  await openMemberDetail(page, t, 'Asha Rao');
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'File leave' }).click();
  await expect(page.getByText('Goes to Helen Moreau')).toBeVisible();

  await page.getByRole('radio', { name: 'Sick' }).click();
  await page.getByRole('button', { name: 'Submit request' }).click();

  await expect(page.getByText('Request submitted')).toBeVisible();
  const { client } = await connectApi(company.employee);
  expect((await listLeaveRequests({ client })).data.results).toMatchObject([
    { type: 'sick', filedByName: 'Daniel Okafor' },
  ]);
});

test('the inbox is readable after a restart without signal', async ({
  company,
  clock,
  openApp,
}) => {
  const api = await connectApi(company.employee);
  await fileLeave(api, clock.getDate(7), { reason: 'Dentist' });
  await api.sendPunch({ locationMocked: true });
  const page = await openApp(company.supervisor);
  await page.getByRole('tab', { name: 'Approvals (2)' }).click();
  await expect(page.getByText('Dentist')).toBeVisible();

  await setOnline(page, false);
  await page.reload();
  await page.getByRole('tab', { name: 'Approvals (2)' }).click();

  await expect(page.getByText('Dentist')).toBeVisible();
  await expect(page.getByText('Simulated location')).toBeVisible();
});
