import { connectApi, expect, readPortrait, setOnline, test } from './support';
import { openMemberDetail, openTeamBoard } from './support/team';

test('Proxy punch is not offered for someone who is not a direct report', async ({
  company,
  openApp,
  t,
}) => {
  const page = await openApp(company.manager);
  const proxyPunchButton = page.getByRole('button', { name: 'Proxy punch' });
  await openMemberDetail(page, t, company.supervisor.displayName);
  await expect(proxyPunchButton).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await openMemberDetail(page, t, company.employee.displayName);

  await expect(page.getByRole('button', { name: 'Enrol face' })).toBeVisible();
  await expect(proxyPunchButton).toBeHidden();
});

test('the board shows a punch as it happens', async ({
  company,
  openApp,
  t,
}) => {
  const employeeApi = await connectApi(company.employee);
  const page = await openApp(company.supervisor);
  const memberRow = page.getByRole('button', { name: 'Asha Rao' });
  await openTeamBoard(page, t);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await expect(memberRow).toContainText('Absent');

  await employeeApi.sendPunch();

  await expect(memberRow).toContainText('Late');
});

test('the board reconnects and shows a punch made while it was offline', async ({
  company,
  openApp,
  t,
}) => {
  const employeeApi = await connectApi(company.employee);
  const page = await openApp(company.supervisor);
  const liveChip = page.getByText('Live', { exact: true });
  await openTeamBoard(page, t);
  await expect(liveChip).toBeVisible();
  await setOnline(page, false);
  await expect(liveChip).toBeHidden();
  await employeeApi.sendPunch();

  await setOnline(page, true);

  await expect(liveChip).toBeVisible();
  await expect(page.getByRole('button', { name: 'Asha Rao' })).toContainText(
    'Late',
  );
});

test('a proxy punch appears with its photo and in the audit trail', async ({
  company,
  openApp,
  t,
}) => {
  const { userId } = await connectApi(company.employee);
  const supervisorApi = await connectApi(company.supervisor);
  await supervisorApi.sendPunch({
    userId,
    photo: readPortrait('hopper-probe'),
  });
  const page = await openApp(company.manager);

  await openMemberDetail(page, t, 'Asha Rao');
  await expect(page.getByRole('img', { name: 'Punch photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Audit trail' }).click();

  await expect(page.getByText('Punched in by Daniel Okafor')).toBeVisible();
});
