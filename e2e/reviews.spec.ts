import { getToday } from '../src/api/generated';
import { connectApi, expect, test } from './support';
import { openMemberDetail } from './support/team';

test('a flagged punch that is rejected stops counting', async ({
  company,
  openApp,
}) => {
  const api = await connectApi(company.employee);
  await api.sendPunch({ locationMocked: true });
  const page = await openApp(company.supervisor);
  await page.getByRole('tab', { name: 'Approvals (1)' }).click();
  await page.getByRole('button', { name: /Simulated location/ }).click();
  await expect(
    page.getByRole('heading', { name: 'Review punch' }),
  ).toBeVisible();

  await page.getByRole('button', { name: /^Reject: Asha Rao/ }).click();
  await page.getByLabel('Comment').fill('Not on site today');
  await page.getByRole('button', { name: 'Reject punch' }).click();

  await expect(page.getByText('Rejected by Daniel Okafor')).toBeVisible();
  expect((await getToday({ client: api.client })).data.punchState).toBe(
    'not_started',
  );
});

test('late-synced punches are accepted together', async ({
  company,
  clock,
  openApp,
}) => {
  const api = await connectApi(company.employee);
  await api.sendPunch({ at: clock.getInstant('08:00'), offlineQueued: true });
  await api.sendPunch({
    type: 'out',
    at: clock.getInstant('12:00'),
    offlineQueued: true,
  });
  const page = await openApp(company.supervisor);
  await page.getByRole('tab', { name: 'Approvals (2)' }).click();

  await page.getByRole('button', { name: 'Accept all' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Accept all' })
    .click();

  await expect(page.getByText('Nothing to decide')).toBeVisible();
  expect((await getToday({ client: api.client })).data).toMatchObject({
    flaggedPunchCount: 0,
    workedMinutes: 240,
  });
});

test('an accepted punch is rejected from its detail', async ({
  company,
  openApp,
  t,
}) => {
  const api = await connectApi(company.employee);
  await api.sendPunch();
  const page = await openApp(company.supervisor);
  await openMemberDetail(page, t, 'Asha Rao');
  await page.getByRole('button', { name: /^In · / }).click();

  await page.getByRole('button', { name: 'Reject punch' }).click();
  await page.getByLabel('Comment').fill('Wrong person');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Reject punch' })
    .click();

  await expect(page.getByText('Rejected by Daniel Okafor')).toBeVisible();
  expect((await getToday({ client: api.client })).data.pairs).toEqual([]);
});
