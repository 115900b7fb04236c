import {
  buildDailyWindows,
  connectApi,
  expect,
  pressButtons,
  readPortrait,
  setDistance,
  setOnline,
  setPermission,
  updateDevice,
} from '../support';
import { capture, captureWithText, test } from '../support/screenshots';

test('site and location steps', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.getUser('a.rao'));
  await pressButtons(page, t('common.punchButton.in.label'));
  await captureWithText(page, t('punch.site.here'), 'punch-site');

  await updateDevice(page, { accuracyM: 150 });
  await pressButtons(
    page,
    t('common.close'),
    t('common.punchButton.in.label'),
    t('common.continue'),
  );
  await captureWithText(
    page,
    t('punch.location.low_accuracy.title'),
    'punch-low-accuracy',
  );

  await updateDevice(page, { position: null });
  await captureWithText(
    page,
    t('punch.location.unavailable.title'),
    'punch-no-location',
  );

  await setPermission(page, 'location', 'blocked');
  await pressButtons(page, t('common.close'), t('common.punchButton.in.label'));
  await captureWithText(
    page,
    t('punch.permission.location.title'),
    'punch-location-blocked',
  );
});

test('results and sync', async ({ company, openApp, t }) => {
  const page = await openApp(company.employee);
  await setDistance(page, 500);
  await pressButtons(
    page,
    t('common.punchButton.in.label'),
    t('common.continue'),
  );
  await captureWithText(
    page,
    t('punch.location.outside_geofence.title'),
    'punch-outside',
  );

  await setDistance(page, 30);
  await captureWithText(page, t('punch.result.method'), 'punch-accepted');

  await updateDevice(page, { isLocationMocked: true });
  await pressButtons(page, t('common.done'), t('common.punchButton.out.label'));
  await page
    .getByRole('radio', { name: t('punch.type.in'), exact: true })
    .click();
  await pressButtons(page, t('common.continue'));
  await captureWithText(page, t('punch.missedOut.title'), 'punch-missed-out');

  await pressButtons(page, t('punch.missedOut.confirm'));
  await captureWithText(page, t('punch.result.status'), 'punch-in-review');

  await setOnline(page, false);
  await pressButtons(
    page,
    t('common.done'),
    t('common.punchButton.out.label'),
    t('common.continue'),
  );
  await captureWithText(page, t('punch.result.pending'), 'punch-pending');

  await pressButtons(page, t('common.done'));
  await capture(page, 'home-pending-sync');

  await pressButtons(page, t('common.view'));
  await captureWithText(page, t('sync.pendingNotice'), 'sync-pending');

  await page.route(
    '**/api/v1/punches',
    route =>
      route.fulfill({ status: 404, json: { code: 'not_found', detail: '' } }),
    { times: 1 },
  );
  await setOnline(page, true);
  await captureWithText(
    page,
    t('punch.refusal.not_found.title'),
    'sync-rejected',
  );

  await pressButtons(page, t('common.retry'));
  await captureWithText(page, t('sync.emptyBody'), 'sync-empty');
});

test('face punch', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.getUser('e.costa'), {
    cameraPicture: 'hopper',
  });
  await pressButtons(
    page,
    t('common.punchButton.in.label'),
    t('common.continue'),
  );
  await expect(
    page.getByRole('button', { name: t('punch.camera.takePhoto') }),
  ).toBeEnabled();
  await capture(page, 'punch-face');

  await pressButtons(page, t('punch.camera.takePhoto'));
  await captureWithText(
    page,
    t('punch.refusal.face_mismatch.title'),
    'punch-face-failed',
  );

  await pressButtons(page, t('punch.tryAgain'), t('punch.camera.takePhoto'));
  await pressButtons(page, t('punch.tryAgain'), t('punch.camera.takePhoto'));
  await captureWithText(
    page,
    t('punch.result.useSelfie'),
    'punch-selfie-offer',
  );

  await setPermission(page, 'camera', 'blocked');
  await pressButtons(page, t('punch.tryAgain'));
  await captureWithText(
    page,
    t('punch.permission.camera.title'),
    'punch-camera-blocked',
  );
});

test('selfie punch out', async ({ createCompany, clock, openApp, t }) => {
  const { employee } = await createCompany({
    users: { employee: { role: { punchMethod: 'selfie' } } },
  });
  const api = await connectApi(employee);
  await api.sendPunch({
    at: clock.getInstant('07:56'),
    photo: readPortrait('astronaut-probe'),
  });
  const page = await openApp(employee);
  await pressButtons(
    page,
    t('common.punchButton.out.label'),
    t('common.continue'),
  );
  await captureWithText(page, t('punch.camera.selfie.title'), 'punch-selfie');

  await pressButtons(page, t('punch.camera.takePhoto'));
  await captureWithText(page, t('punch.result.method'), 'punch-out-accepted');

  await updateDevice(page, { cameraPicture: 'unavailable' });
  await pressButtons(
    page,
    t('common.done'),
    t('common.punchButton.in.label'),
    t('common.continue'),
  );
  await captureWithText(
    page,
    t('punch.camera.failedTitle'),
    'punch-camera-failed',
  );
});

test('face not enrolled', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.getUser('g.holm'));
  await captureWithText(page, t('home.thisWeek'), 'home-not-enrolled');

  await pressButtons(
    page,
    t('common.punchButton.in.label'),
    t('common.continue'),
  );
  await captureWithText(
    page,
    t('punch.refusal.face_not_enrolled.title'),
    'punch-not-enrolled',
  );
});

test('face not enrolled, with no supervisor', async ({
  createCompany,
  openApp,
  t,
}) => {
  const { manager } = await createCompany({
    users: { manager: { role: { isSupervisor: true, punchMethod: 'face' } } },
  });
  const page = await openApp(manager);
  await captureWithText(page, t('home.firstIn'), 'home-own-enrolment');

  await pressButtons(
    page,
    t('common.punchButton.in.label'),
    t('common.continue'),
  );
  await captureWithText(page, t('common.notNow'), 'punch-own-enrolment');
});

test('outside the window', async ({ createCompany, openApp, t }) => {
  const { employee } = await createCompany({
    policy: { windows: buildDailyWindows('06:00', '11:00') },
  });
  const page = await openApp(employee);
  await pressButtons(
    page,
    t('common.punchButton.in.label'),
    t('common.continue'),
  );
  await captureWithText(
    page,
    t('punch.refusal.outside_window.title'),
    'punch-outside-window',
  );

  await page.route('**/api/v1/me/assignments', route =>
    route.fulfill({ json: [] }),
  );
  await pressButtons(page, t('common.done'), t('common.punchButton.in.label'));
  await captureWithText(page, t('common.notNow'), 'punch-no-assignment');
});

test('proxy punch', async ({ createCompany, clock, openApp, t }) => {
  const { supervisor, mina } = await createCompany({
    users: {
      mina: { displayName: 'Mina Das', hasDevice: false },
      ravi: {
        displayName: 'Venkatanarasimharajuvaripeta Subramanian',
        hasDevice: false,
        role: { punchMethod: 'face' },
      },
    },
  });
  await (
    await connectApi(mina)
  ).sendPunch({ at: clock.getInstant('07:56', -1) });
  const page = await openApp(supervisor);
  await page.getByRole('tab').nth(1).click();
  await pressButtons(page, t('team.punchCrew'), t('common.selectAll'));
  await capture(page, 'proxy-members');

  await pressButtons(
    page,
    t('punch.proxy.continue', { count: 3 }),
    t('punch.camera.takePhoto'),
  );
  await captureWithText(
    page,
    t('punch.proxy.progress', { number: 2, total: 3 }),
    'proxy-capture',
  );

  await pressButtons(
    page,
    t('punch.camera.takePhoto'),
    t('punch.camera.takePhoto'),
  );
  await captureWithText(page, t('punch.proxy.auditNotice'), 'proxy-confirm');

  await page.route(
    '**/api/v1/punches',
    route =>
      route.fulfill({
        status: 422,
        json: { code: 'face_mismatch', detail: '' },
      }),
    { times: 1 },
  );
  await pressButtons(page, t('punch.proxy.confirm', { count: 3 }));
  await captureWithText(page, t('common.done'), 'proxy-result');
});
