import { setPermission, switchUser } from '../support';
import { capture, test } from '../support/screenshots';
import {
  openSettings,
  punchInOffline,
  UNREQUESTED_PERMISSIONS,
} from '../support/settings';
import { enrolDefaultPortrait } from '../support/team';

test('settings and its sheets', async ({ company, openApp, t }) => {
  const page = await openApp(company.employee);
  await openSettings(page, t);
  await capture(page, 'settings');

  for (const [name, label] of Object.entries({
    appearance: t('settings.appearance.title'),
    language: t('settings.language.title'),
    'sign-out': t('auth.signOut'),
  })) {
    await page.getByRole('button', { name: label }).click();
    await capture(page, `settings-${name}`);
    await page
      .getByRole('button', { name: t('common.dismiss'), exact: true })
      .click();
  }
});

test('settings offline, with notifications off and a pending punch', async ({
  createCompany,
  openApp,
  t,
}) => {
  const { employee } = await createCompany({
    users: {
      employee: { displayName: 'María Guadalupe Fernández de la Concepción' },
    },
  });
  const page = await openApp(employee);
  await setPermission(page, 'notifications', 'blocked');
  await punchInOffline(page, t);
  await openSettings(page, t);
  await page.getByRole('switch').first().click();
  await capture(page, 'settings-offline');

  await page.getByRole('button', { name: t('auth.signOut') }).click();
  await capture(page, 'settings-sign-out-pending');
});

test('face data', async ({ createCompany, openApp, t }) => {
  const { employee, supervisor } = await createCompany({
    users: { employee: { role: { punchMethod: 'face' } } },
  });
  await enrolDefaultPortrait(supervisor, employee);
  const page = await openApp(employee);
  await openSettings(page, t);
  await page.getByRole('button', { name: t('settings.face.title') }).click();
  await capture(page, 'settings-face');

  await page.getByRole('button', { name: t('faces.deletion.action') }).click();
  await capture(page, 'settings-face-deletion');

  await page
    .getByRole('button', { name: t('faces.deletion.confirm'), exact: true })
    .click();
  await page
    .getByRole('button', { name: t('settings.face.notEnrolled') })
    .click();
  await capture(page, 'settings-face-none');
});

test('change password', async ({ company, openApp, t }) => {
  const page = await openApp(company.employee);
  await openSettings(page, t);
  await page
    .getByRole('button', { name: t('settings.password.title') })
    .click();
  await capture(page, 'settings-password');

  await page
    .getByLabel(t('settings.password.newPassword'), { exact: true })
    .fill('short');
  await page
    .getByRole('button', { name: t('settings.password.submit') })
    .click();
  await capture(page, 'settings-password-errors');
});

test('permissions primer', async ({ company, openApp, t }) => {
  const page = await openApp(undefined, {
    permissions: UNREQUESTED_PERMISSIONS,
  });
  await page.getByText(t('auth.title')).waitFor();
  await capture(page, 'settings-sign-in-language');

  await switchUser(page, company.supervisor);
  await page.getByText(t('settings.primer.title')).waitFor();
  await capture(page, 'settings-primer');
});
