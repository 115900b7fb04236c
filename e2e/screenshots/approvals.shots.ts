import { createAttendanceRequest } from '../../src/api/generated';
import { connectApi, expect, pressButtons, readPortrait } from '../support';
import { approveRequest, fileLeave, pickDateTime } from '../support/requests';
import {
  capture,
  captureWithText,
  test,
  UNLOADED_STATES,
} from '../support/screenshots';

const LONG_NAME = 'Venkatanarasimha Rajuvaripeta Subramanya';

test('inbox and reviews', async ({ createCompany, clock, openApp, t }) => {
  const { employee, luis, supervisor } = await createCompany({
    users: {
      luis: { displayName: 'Luis Vega', role: { punchMethod: 'selfie' } },
    },
  });
  const api = await connectApi(employee);
  const luisApi = await connectApi(luis);
  const date = clock.getDate(-1);
  await api.sendPunch({
    at: clock.getInstant('07:56', -1),
    offlineQueued: true,
  });
  await luisApi.sendPunch({
    photo: readPortrait('astronaut-probe'),
    locationMocked: true,
    deviceModel: 'Galaxy A15',
  });
  await createAttendanceRequest({
    client: luisApi.client,
    body: {
      kind: 'overtime',
      date,
      hours: 2,
      reason: 'Crane stood down late.',
    },
  });
  await createAttendanceRequest({
    client: api.client,
    body: {
      kind: 'correction',
      date,
      inAt: '07:56',
      outAt: '17:10',
      reason: 'Phone battery died.',
    },
  });
  await approveRequest(
    await connectApi(supervisor),
    await fileLeave(luisApi, clock.getDate(11)),
  );
  await fileLeave(api, clock.getDate(10), {
    end: clock.getDate(12),
    reason: 'Family wedding out of town.',
  });
  const page = await openApp(supervisor);

  await page.getByRole('tab', { name: t('approvals.title') }).click();
  await expect(page.getByText('Family wedding')).toBeVisible();
  await capture(page, 'approvals-inbox');

  await page
    .getByRole('button', { name: t('approvals.selection.start') })
    .click();
  await page.getByRole('checkbox').first().click();
  await capture(page, 'approvals-selection');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: 'Phone battery died.' }).click();
  await expect(
    page.getByRole('button', { name: t('punch.outcome.flagged') }),
  ).toBeVisible();
  await capture(page, 'approvals-correction');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('radio', { name: t('approvals.filter.punch') }).click();
  const flaggedPunch = page.getByRole('button', {
    name: t('punch.flag.mock_location'),
  });
  await expect(flaggedPunch).toBeInViewport();
  await capture(page, 'approvals-punches');

  await flaggedPunch.click();
  await expect(page.getByText('Galaxy A15')).toBeVisible();
  await capture(page, 'approvals-review-punch');

  await page.getByRole('button', { name: t('approvals.reject') }).click();
  const confirmButton = page.getByRole('button', {
    name: t('approvals.rejection.confirm.punch'),
  });
  await confirmButton.click();
  await capture(page, 'approvals-reject');

  await page
    .getByLabel(t('approvals.rejection.comment'))
    .fill('This is not Luis.');
  await confirmButton.click();
  await expect(
    page.getByRole('button', { name: t('team.member.fileCorrection') }),
  ).toBeVisible();
  await capture(page, 'approvals-rejected-punch');
});

test('crew correction', async ({ createCompany, clock, openApp, t }) => {
  const { employee, mina, venkat, supervisor } = await createCompany({
    users: {
      mina: { displayName: 'Mina Das' },
      venkat: { displayName: LONG_NAME },
    },
  });
  const page = await openApp(supervisor);
  await page.getByRole('tab', { name: t('approvals.title') }).click();
  await expect(page.getByText(t('approvals.emptyTitle'))).toBeVisible();
  await capture(page, 'approvals-empty');

  for (const [index, member] of [employee, mina, venkat].entries()) {
    const api = await connectApi(member);
    await api.sendPunch({ at: clock.getInstant(`07:5${index}`, -1) });
  }
  await page.reload();
  await page.getByRole('tab', { name: t('team.title') }).click();
  await expect(
    page.getByText(t('team.missedOutCount', { count: 3 })),
  ).toBeVisible();
  await page.route('**/api/v1/team/missed-outs*', route =>
    route.fulfill({ json: { results: [], next: null } }),
  );
  await pressButtons(page, t('timesheet.fix'));
  await captureWithText(
    page,
    t('approvals.crew.emptyTitle'),
    'approvals-crew-empty',
  );

  await page.unrouteAll();
  await page.reload();
  await page.getByRole('tab', { name: t('team.title') }).click();
  await pressButtons(page, t('timesheet.fix'));
  await pickDateTime(page, t('requests.correction.outAt'), '18:40');
  await page.getByLabel(t('requests.form.reason')).fill('The pour ran late.');
  await capture(page, 'approvals-crew');

  await page
    .getByRole('button', { name: t('approvals.crew.submit', { count: 3 }) })
    .click();
  await page.getByRole('tab', { name: t('approvals.title') }).click();
  await expect(
    page
      .getByText(t('approvals.ownFiling.request', { name: 'Helen Moreau' }))
      .first(),
  ).toBeVisible();
  await capture(page, 'approvals-own-filing');
});

test('inbox loading and failure', async ({ company, openApp, t }) => {
  const page = await openApp(company.supervisor);
  await page.route('**/api/v1/approvals?page=*', UNLOADED_STATES.loading);
  await page.route('**/api/v1/approvals?kind=*', UNLOADED_STATES.error);

  await page.getByRole('tab', { name: t('approvals.title') }).click();
  await capture(page, 'approvals-loading');

  await page.getByRole('radio', { name: t('approvals.filter.leave') }).click();
  await expect(
    page.getByRole('button', { name: t('common.retry') }),
  ).toBeVisible();
  await capture(page, 'approvals-error');
});

test('flagged punches of the demo', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.getUser('d.okafor'));
  const weakMatchCard = page.getByRole('button', {
    name: t('punch.flag.low_face_score'),
  });
  await page.getByRole('tab', { name: t('approvals.title') }).click();
  await page.getByRole('radio', { name: t('approvals.filter.punch') }).click();
  await pressButtons(page, t('approvals.delayed.acceptAll'));
  await captureWithText(
    page,
    t('approvals.delayed.body'),
    'approvals-accept-delayed',
  );

  await pressButtons(page, t('common.cancel'));
  await page
    .getByRole('button', { name: t('approvals.delayed.acceptAll') })
    .first()
    .hover();
  // The list mounts a card only when it is near the viewport.
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await weakMatchCard.click({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });
  await captureWithText(
    page,
    t('approvals.punch.method'),
    'approvals-weak-face',
  );
});
