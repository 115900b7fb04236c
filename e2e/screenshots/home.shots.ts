import { connectApi, expect, setOnline, switchUser } from '../support';
import {
  capture,
  captureWithText,
  test,
  UNLOADED_STATES,
} from '../support/screenshots';

test('sign-in', async ({ company, openApp, t }) => {
  const page = await openApp();
  const submitButton = page.getByRole('button', { name: t('auth.signIn') });
  await expect(submitButton).toBeVisible();
  await capture(page, 'auth-empty');

  await submitButton.click();
  await expect(page.getByText(t('auth.invalid.username'))).toBeVisible();
  await capture(page, 'auth-field-errors');

  await page
    .getByLabel(t('auth.companyCode'))
    .fill(company.employee.companyCode);
  await page.getByLabel(t('auth.username')).fill('a.rao');
  await page.getByLabel(t('auth.password'), { exact: true }).fill('incorrect');
  await submitButton.click();
  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();
  await capture(page, 'auth-refused');
});

test('home and timesheet', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.getUser('l.vega'));
  await expect(page.getByText(t('home.thisWeek'))).toBeVisible();
  await capture(page, 'home-checked-in');

  await page.getByRole('tab', { name: t('timesheet.title') }).click();
  await expect(
    page.getByText(t('timesheet.today'), { exact: true }),
  ).toBeVisible();
  await capture(page, 'timesheet-month');

  await page.getByText(t('timesheet.today'), { exact: true }).click();
  await expect(
    page.getByRole('heading', { name: t('timesheet.punches') }),
  ).toBeVisible();
  await capture(page, 'timesheet-day');
});

test('home before the first punch', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.getUser('a.rao'));
  await expect(page.getByText(t('home.thisWeek'))).toBeVisible();
  await capture(page, 'home-not-started');

  await page.getByRole('button', { name: /Block B/ }).click();
  await expect(page.getByText(t('home.sites'))).toBeVisible();
  await capture(page, 'home-sites');

  await setOnline(page, false);
  await page.reload();
  await expect(
    page.getByRole('button', { name: t('common.retry') }),
  ).toBeVisible();
  await capture(page, 'home-cached');

  await page.getByRole('tab', { name: t('timesheet.title') }).click();
  await expect(
    page.getByText(t('common.loadError.offline.body')),
  ).toBeVisible();
  await capture(page, 'timesheet-offline');
});

test('home while loading', async ({ company, openApp, t }) => {
  const page = await openApp();
  await page.route('**/api/v1/me/{today,days*}', UNLOADED_STATES.loading);
  await switchUser(page, company.employee);
  await expect(page.getByRole('tab', { name: t('home.title') })).toBeVisible();
  await capture(page, 'home-loading');
});

test('a missed out', async ({ company, clock, openApp, t }) => {
  const api = await connectApi(company.employee);
  await api.sendPunch({ at: clock.getInstant('07:56') });
  await api.sendPunch({ confirmMissedOut: true });
  const page = await openApp(company.employee);
  await expect(
    page.getByRole('button', { name: t('timesheet.fix') }),
  ).toBeVisible();
  await capture(page, 'home-missed-out');

  await page.getByRole('tab', { name: t('timesheet.title') }).click();
  await page.getByRole('button', { name: t('common.previousMonth') }).click();
  await expect(page.getByText(t('timesheet.emptyTitle'))).toBeVisible();
  await capture(page, 'timesheet-empty');

  await page.getByRole('button', { name: t('common.nextMonth') }).click();
  await page.getByText(t('timesheet.hoursNotCounted')).click();
  await expect(page.getByText(t('timesheet.missedOutNotice'))).toBeVisible();
  await capture(page, 'timesheet-day-missed-out');
});

test('home of a supervisor', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.getUser('d.okafor'));
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture(page, 'home-supervisor');

  await page
    .getByRole('button', { name: t('leave.title'), exact: true })
    .click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await capture(page, 'leave-supervisor');
});

test('home after the last punch', async ({ company, clock, openApp, t }) => {
  const api = await connectApi(company.employee);
  await api.sendPunch({ at: clock.getInstant('08:00') });
  await api.sendPunch({ type: 'out', at: clock.getInstant('12:30') });
  const page = await openApp(company.employee);
  await expect(page.getByText(t('home.thisWeek'))).toBeVisible();
  await capture(page, 'home-checked-out');
});

test('home without data', async ({ company, openApp, t }) => {
  const page = await openApp();
  await page.route('**/api/v1/me/{today,days*}', UNLOADED_STATES.error);
  await page.route('**/api/v1/me/assignments', route =>
    route.fulfill({ json: [] }),
  );
  await switchUser(page, company.employee);
  await expect(
    page.getByRole('button', { name: t('common.retry') }).first(),
  ).toBeVisible();
  await capture(page, 'home-error');
});

test('a render error', async ({ company, openApp, t }) => {
  const page = await openApp(company.employee);
  await expect(page.getByText(t('home.thisWeek'))).toBeVisible();
  // The avatar calls this method, and a new colour scheme renders it again.
  await page.evaluate('String.prototype.normalize = undefined');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByText(t('common.crash.title'))).toBeVisible();
  await capture(page, 'crash');
});

test('profile failure and session expiry', async ({ company, openApp, t }) => {
  const page = await openApp();
  await page.route('**/api/v1/me', UNLOADED_STATES.error);
  await switchUser(page, company.employee);
  await captureWithText(page, t('auth.signOut'), 'auth-profile-error');

  await page.route('**/api/v1/{me,auth/refresh}', route =>
    route.fulfill({ status: 401, json: { code: 'invalid_token', detail: '' } }),
  );
  await page.getByRole('button', { name: t('common.retry') }).click();
  await captureWithText(page, t('auth.sessionExpired'), 'auth-session-expired');
});
