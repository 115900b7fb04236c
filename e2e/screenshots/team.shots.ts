import {
  connectApi,
  expect,
  pressButtons,
  readPortrait,
  setOnline,
  switchUser,
  updateDevice,
} from '../support';
import {
  capture,
  captureWithText,
  test,
  UNLOADED_STATES,
} from '../support/screenshots';
import {
  capturePoses,
  enrolDefaultPortrait,
  giveConsent,
  openMemberDetail,
  openTeamBoard,
} from '../support/team';

const LONG_NAME = 'María de los Ángeles Fernández Rodríguez';

test('team board', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.getUser('d.okafor'));
  await openTeamBoard(page, t);
  await expect(page.getByText(t('team.live'), { exact: true })).toBeVisible();
  await capture(page, 'team-board');

  await page
    .getByRole('checkbox', { name: t('timesheet.status.late') })
    .click();
  await capture(page, 'team-board-filtered');

  await setOnline(page, false);
  await page.getByLabel(t('team.search')).fill('Zzz');
  await expect(page.getByText(t('team.noMatchTitle'))).toBeVisible();
  await capture(page, 'team-board-no-match');
});

test('empty team board', async ({ createCompany, openApp, t }) => {
  const { employee } = await createCompany({
    users: { employee: { role: { isSupervisor: true } } },
  });
  const page = await openApp(employee);
  await openTeamBoard(page, t);
  await expect(page.getByText(t('team.emptyBody'))).toBeVisible();
  await capture(page, 'team-board-empty');
});

test('member detail and audit trail', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.getUser('d.okafor'));
  await openMemberDetail(page, t, 'Ravi Nair');
  await expect(page.getByRole('progressbar')).toBeHidden();
  await capture(page, 'team-member');

  await page.getByRole('heading', { name: 'Ravi Nair' }).hover();
  await page.mouse.wheel(0, 500);
  await capture(page, 'team-member-history');

  await page.getByRole('button', { name: t('team.audit.title') }).click();
  await expect(
    page.getByRole('button', { name: 'Daniel Okafor' }).first(),
  ).toBeVisible();
  await capture(page, 'team-audit-trail');
});

test('enrolled member with a long name', async ({
  createCompany,
  openApp,
  t,
}) => {
  const { employee, supervisor } = await createCompany({
    users: {
      employee: {
        displayName: LONG_NAME,
        hasDevice: false,
        role: { punchMethod: 'face' },
      },
    },
  });
  await enrolDefaultPortrait(supervisor, employee);
  const { userId } = await connectApi(employee);
  const { sendPunch } = await connectApi(supervisor);
  await sendPunch({
    userId,
    method: 'face',
    photo: readPortrait('astronaut-probe'),
  });
  await sendPunch({
    userId,
    type: 'out',
    method: 'face',
    photo: readPortrait('astronaut-left'),
    locationMocked: true,
  });
  const page = await openApp(supervisor);
  await openTeamBoard(page, t);
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await capture(page, 'team-board-long-name');

  await openMemberDetail(page, t, LONG_NAME);
  await capture(page, 'team-member-long-name');

  await page.getByRole('button', { name: t('faces.title') }).click();
  await capture(page, 'team-enrol-replace');

  await page.getByRole('button', { name: t('common.close') }).click();
  await page
    .getByRole('button', { name: t('team.member.moreActions') })
    .click();
  await capture(page, 'team-member-actions');

  await page.getByRole('button', { name: t('faces.deletion.action') }).click();
  await capture(page, 'team-member-delete-face');
});

test('enrol face', async ({ company, openApp, t }) => {
  const page = await openApp(company.supervisor);
  const saveButton = page.getByRole('button', { name: t('faces.review.save') });
  await openMemberDetail(page, t, 'Asha Rao');
  await page.getByRole('button', { name: t('team.audit.title') }).click();
  await expect(page.getByText(t('team.audit.emptyTitle'))).toBeVisible();
  await capture(page, 'team-audit-trail-empty');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: t('faces.title') }).click();
  await capture(page, 'team-enrol-consent');

  await giveConsent(page, t);
  await capturePoses(page, t, ['front', 'left']);
  await capture(page, 'team-enrol-capture');

  await updateDevice(page, { cameraPicture: 'no-face' });
  await capturePoses(page, t, ['right']);
  await saveButton.click();
  await expect(page.getByText(t('faces.review.refused'))).toBeVisible();
  await capture(page, 'team-enrol-refused');

  await updateDevice(page, { cameraPicture: 'astronaut' });
  await page.getByRole('button', { name: t('faces.pose.right.name') }).click();
  await capturePoses(page, t, ['right']);
  await capture(page, 'team-enrol-review');

  await saveButton.click();
  await expect(
    page.getByRole('button', { name: t('common.done') }),
  ).toBeVisible();
  await capture(page, 'team-enrol-saved');
});

for (const [state, handleRoute] of Object.entries(UNLOADED_STATES)) {
  test(`team screens: ${state}`, async ({ company, openApp, t }) => {
    const page = await openApp();
    await page.route('**/api/v1/team/board', handleRoute);
    await switchUser(page, company.supervisor);
    await openTeamBoard(page, t);
    await capture(page, `team-board-${state}`);

    await page.unrouteAll();
    await page.route('**/api/v1/team/members/*', handleRoute);
    await page.reload();
    await openTeamBoard(page, t);
    await page.getByRole('button', { name: 'Asha Rao' }).last().click();
    await capture(page, `team-member-${state}`);

    await page.unrouteAll();
    await page.route('**/api/v1/audit-entries?*', handleRoute);
    await page.reload();
    await openMemberDetail(page, t, 'Asha Rao');
    await page.getByRole('button', { name: t('team.audit.title') }).click();
    await capture(page, `team-audit-trail-${state}`);
  });
}

test('a proxy punch pending sync', async ({ company, openApp, t }) => {
  const page = await openApp(company.supervisor);
  await openMemberDetail(page, t, 'Asha Rao');
  await pressButtons(
    page,
    t('team.member.proxyPunch'),
    t('punch.proxy.continue', { count: 1 }),
  );
  await setOnline(page, false);
  await pressButtons(
    page,
    t('punch.camera.takePhoto'),
    t('punch.proxy.confirm', { count: 1 }),
  );
  await captureWithText(page, t('common.done'), 'proxy-pending');

  await pressButtons(page, t('common.done'));
  await capture(page, 'team-member-pending-sync');

  await pressButtons(page, t('common.back'));
  await capture(page, 'team-board-pending-sync');
});

test('a member who has left the team', async ({ company, openApp, t }) => {
  const page = await openApp(company.supervisor);
  await page.route('**/api/v1/team/members/*', route =>
    route.fulfill({ status: 404, json: { code: 'not_found', detail: '' } }),
  );
  await openTeamBoard(page, t);
  await page.getByRole('button', { name: 'Asha Rao' }).last().click();
  await captureWithText(
    page,
    t('team.member.notFoundTitle'),
    'team-member-not-found',
  );
});
