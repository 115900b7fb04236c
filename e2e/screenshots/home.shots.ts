import { connectApi, expect, setOnline } from '../support';
import { capture, test } from '../support/screenshots';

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
  await page.route('**/api/v1/me/{today,days*}', () => {});
  await page.evaluate(user => window.preview.signIn(user), company.employee);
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
