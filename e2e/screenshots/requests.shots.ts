import { randomUUID } from 'node:crypto';

import { connectApi, expect } from '../support';
import { pickDateTime } from '../support/requests';
import { capture, captureWithText, test } from '../support/screenshots';
import { openMemberDetail } from '../support/team';

test('corrections and overtime', async ({ company, clock, openApp, t }) => {
  const api = await connectApi(company.employee);
  await api.sendPunch({ at: clock.getInstant('07:56', -1) });
  await expect(
    api.sendPunch({ type: 'out', at: clock.getInstant('18:40', -1) }),
  ).rejects.toThrow('outside_window');
  const page = await openApp(company.employee);
  const submitButton = page.getByRole('button', {
    name: t('requests.form.submit'),
  });
  const refusedPunch = page.getByRole('button', {
    name: t('punch.refusal.outside_window.title'),
  });

  await page.getByRole('tab', { name: t('requests.title') }).click();
  await expect(page.getByText(t('requests.emptyTitle'))).toBeVisible();
  await capture(page, 'requests-empty');

  await page
    .getByRole('button', { name: t('requests.correction.title') })
    .click();
  await pickDateTime(page, t('requests.form.date'), clock.getDate(-1));
  await expect(refusedPunch).toBeVisible();
  await capture(page, 'requests-correction');

  await page.getByLabel(t('requests.form.reason')).fill('The pour ran late.');
  await submitButton.click();
  await page
    .getByRole('button', { name: t('requests.overtime.title') })
    .click();
  await submitButton.click();
  await capture(page, 'requests-overtime-invalid');

  await page.getByLabel(t('requests.overtime.hours')).fill('1.5');
  await page
    .getByLabel(t('requests.form.reason'))
    .fill('Crane stood down late.');
  await capture(page, 'requests-overtime');

  await submitButton.click();
  await expect(
    page.getByRole('button', { name: t('requests.status.pending') }),
  ).toHaveCount(2);
  await capture(page, 'requests-list');

  await page.getByRole('button', { name: '07:56 – 18:40' }).first().click();
  await expect(refusedPunch).toBeVisible();
  await capture(page, 'requests-detail');

  await refusedPunch.click();
  await expect(page.getByText(t('approvals.punch.received'))).toBeVisible();
  await capture(page, 'requests-refused-punch');
});

test('correction for a member', async ({ company, clock, openApp, t }) => {
  const api = await connectApi(company.employee);
  await api.sendPunch({ at: clock.getInstant('08:00') });
  await api.sendPunch({
    at: clock.getInstant('10:30'),
    confirmMissedOut: true,
  });
  await api.sendPunch({ type: 'out', at: clock.getInstant('12:30') });
  const page = await openApp(company.supervisor);

  await openMemberDetail(page, t, 'Asha Rao');
  await page
    .getByRole('button', { name: t('team.member.moreActions') })
    .click();
  await page
    .getByRole('button', { name: t('team.member.fileCorrection') })
    .click();
  await expect(page.getByText(t('requests.correction.pair'))).toBeVisible();
  await capture(page, 'requests-correction-member');
});

test('requests of the demo', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.getUser('a.rao'));
  await page.getByRole('tab', { name: t('requests.title') }).click();
  await captureWithText(page, 'Daniel Okafor', 'requests-decided');

  await page.evaluate(
    refId => window.preview.emitNotificationTap({ refId }),
    randomUUID(),
  );
  await captureWithText(
    page,
    t('requests.detail.notFoundTitle'),
    'requests-not-found',
  );
});
