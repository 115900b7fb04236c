import { decideRequest } from '../../src/api/generated';
import { connectApi, expect, setOnline } from '../support';
import { approveRequest, fileLeave, pickDateTime } from '../support/requests';
import { capture, test } from '../support/screenshots';

const COMMENT = 'Slab pour that day. Any day next week works.';

test('leave list and detail', async ({ company, clock, openApp, t }) => {
  const api = await connectApi(company.employee);
  const supervisorApi = await connectApi(company.supervisor);
  await approveRequest(supervisorApi, await fileLeave(api, clock.getDate(-4)));
  const unpaidLeave = await fileLeave(api, clock.getDate(1), {
    type: 'unpaid',
    reason: 'Moving house.',
  });
  await decideRequest({
    client: supervisorApi.client,
    path: { requestId: unpaidLeave.id },
    body: { decision: 'rejected', comment: COMMENT },
  });
  await approveRequest(
    supervisorApi,
    await fileLeave(api, clock.getDate(4), { type: 'sick', halfDay: true }),
  );
  await fileLeave(api, clock.getDate(10), {
    end: clock.getDate(12),
    reason: 'Family wedding out of town.',
  });
  const page = await openApp(company.employee);

  await page.getByRole('tab', { name: t('leave.title') }).click();
  await expect(page.getByText('Daniel Okafor').last()).toBeVisible();
  await capture(page, 'leave-list');

  await page
    .getByRole('button', { name: t('timesheet.leaveType.unpaid') })
    .click();
  await expect(page.getByText('Moving house.')).toBeVisible();
  await capture(page, 'leave-detail-rejected');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page
    .getByRole('button', { name: t('requests.status.pending') })
    .click();
  await expect(page.getByText('Family wedding')).toBeVisible();
  await capture(page, 'leave-detail-pending');

  await page
    .getByRole('button', { name: t('requests.cancel.confirm') })
    .click();
  await capture(page, 'leave-cancel');
});

test('leave form', async ({ company, clock, openApp, t }) => {
  const page = await openApp(company.employee);
  await page.getByRole('tab', { name: t('leave.title') }).click();
  await expect(page.getByText(t('leave.emptyTitle'))).toBeVisible();
  await capture(page, 'leave-empty');

  await page
    .getByRole('button', { name: t('leave.apply'), exact: true })
    .click();
  await page
    .getByLabel(t('requests.form.reason'))
    .fill('Family wedding out of town.');
  await pickDateTime(page, t('leave.form.start'), clock.getDate(10));
  await pickDateTime(page, t('leave.form.end'), clock.getDate(7));
  await capture(page, 'leave-form-invalid');

  await pickDateTime(page, t('leave.form.end'), clock.getDate(30));
  await expect(page.getByText(t('leave.preview.loading'))).toBeHidden();
  await capture(page, 'leave-form-over-allowance');

  await setOnline(page, false);
  await page.getByRole('button', { name: t('requests.form.submit') }).click();
  await expect(page.getByText(t('errors.network_error'))).toBeVisible();
  await capture(page, 'leave-form-offline');

  await page.getByRole('button', { name: t('common.back') }).click();
  await capture(page, 'leave-form-discard');

  await page.getByRole('button', { name: t('common.discard.confirm') }).click();
  await page.getByRole('radio', { name: t('requests.status.pending') }).click();
  await capture(page, 'leave-offline');
});
