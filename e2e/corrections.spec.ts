import { getToday, listAttendanceRequests } from '../src/api/generated';
import { buildDailyWindows, connectApi, expect, test } from './support';
import { pickDateTime } from './support/requests';

test('a missed out is corrected, approved and counted in the timesheet', async ({
  company,
  clock,
  openApp,
}) => {
  const api = await connectApi(company.employee);
  await api.sendPunch({ at: clock.getInstant('07:56', -1) });
  const employeePage = await openApp(company.employee);
  await employeePage.getByRole('tab', { name: 'Timesheet' }).click();
  if (clock.getDate(0).endsWith('-01')) {
    await employeePage.getByRole('button', { name: 'Previous month' }).click();
  }
  await employeePage.getByRole('button', { name: /^Fix \w+ \d/ }).click();
  await expect(
    employeePage.getByRole('button', { name: 'In time: 07:56' }),
  ).toBeVisible();
  await pickDateTime(employeePage, 'Out time', '17:10');
  await employeePage.getByLabel('Reason').fill('Phone battery died');
  await employeePage.getByRole('button', { name: 'Submit request' }).click();
  await expect(employeePage.getByText('Request submitted')).toBeVisible();

  const supervisorPage = await openApp(company.supervisor);
  await supervisorPage.getByRole('tab', { name: 'Approvals' }).click();
  await expect(
    supervisorPage.getByText('Hours change from 0h 00m to 9h 14m'),
  ).toBeVisible();
  await supervisorPage
    .getByRole('button', { name: /^Approve: Asha Rao/ })
    .click();

  await expect(
    employeePage.getByRole('button', { name: /07:56 – 17:10.*9h 14m/ }),
  ).toBeVisible();
});

test('one form corrects the missed outs of a whole crew', async ({
  createCompany,
  clock,
  openApp,
}) => {
  const { employee, mina, supervisor, manager } = await createCompany({
    policy: { windows: buildDailyWindows('08:00', '11:00') },
    users: { mina: { displayName: 'Mina Das' } },
  });
  const [employeeApi, minaApi] = await Promise.all([
    connectApi(employee),
    connectApi(mina),
  ]);
  await employeeApi.sendPunch({ at: clock.getInstant('08:00') });
  await minaApi.sendPunch({ at: clock.getInstant('08:30') });
  const supervisorPage = await openApp(supervisor);
  await supervisorPage.getByRole('tab', { name: 'Team' }).click();
  await supervisorPage
    .getByRole('button', { name: 'Fix', exact: true })
    .click();
  await pickDateTime(supervisorPage, 'Out time', '12:30');
  await supervisorPage.getByLabel('Reason').fill('The pour ran late');
  await supervisorPage
    .getByRole('button', { name: 'Submit 2 corrections' })
    .click();
  await expect(
    supervisorPage.getByText('2 corrections submitted'),
  ).toBeVisible();

  const managerPage = await openApp(manager);
  await managerPage.getByRole('tab', { name: 'Approvals' }).click();
  await managerPage.getByRole('radio', { name: 'Corrections 2' }).click();
  await managerPage.getByRole('button', { name: 'Select' }).click();
  await managerPage.getByRole('button', { name: 'Select all' }).click();
  await managerPage.getByRole('button', { name: 'Approve 2' }).click();

  await expect(managerPage.getByText('2 items approved')).toBeVisible();
  expect(
    (await getToday({ client: employeeApi.client })).data.workedMinutes,
  ).toBe(270);
  expect((await getToday({ client: minaApi.client })).data.workedMinutes).toBe(
    240,
  );
});

test('overtime typed with a comma is claimed', async ({ company, openApp }) => {
  const page = await openApp(company.employee);
  await page.getByRole('tab', { name: 'Requests' }).click();
  await page.getByRole('button', { name: 'Claim overtime' }).click();
  await page.getByLabel('Overtime hours').fill('1,5');
  await page.getByLabel('Reason').fill('Crane stood down late');

  await page.getByRole('button', { name: 'Submit request' }).click();

  await expect(
    page.getByRole('button', { name: /1h 30m Pending/ }),
  ).toBeVisible();
  const { client } = await connectApi(company.employee);
  expect((await listAttendanceRequests({ client })).data.results).toMatchObject(
    [{ hours: 1.5 }],
  );
});
