import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { setOnline } from '../support';
import { chooseFilter, openFilters, openReports } from '../support/reports';
import { pickDateTime } from '../support/requests';
import { capture, test } from '../support/screenshots';

function getHoursHeading(page: Page, t: TFunction) {
  return page.getByRole('button').filter({
    hasText: new RegExp(`^${t('reports.table.column.workedMinutes')}$`),
  });
}

async function captureTable(page: Page, t: TFunction, name: string) {
  await getHoursHeading(page, t).waitFor();
  await capture(page, name);
}

async function openRangeSheet(page: Page) {
  await page.getByRole('button', { name: /^\d/ }).click();
}

test('reports table, filters and export', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.getUser('d.okafor'));
  await openReports(page, t);
  await captureTable(page, t, 'reports-table');

  await chooseFilter(page, t, 'status', t('timesheet.status.present'));
  await page.getByText(t('reports.table.column.date'), { exact: true }).click();
  await captureTable(page, t, 'reports-marks');

  await chooseFilter(page, t, 'status', t('timesheet.status.absent'));
  await captureTable(page, t, 'reports-absences');

  await chooseFilter(page, t, 'department', 'Civil');
  await chooseFilter(page, t, 'status', t('timesheet.status.late'));
  await getHoursHeading(page, t).click();
  await captureTable(page, t, 'reports-filtered');

  await openFilters(page, t);
  await capture(page, 'reports-filters');
  await page.getByRole('button', { name: t('common.done') }).click();

  await page.getByRole('button', { name: t('reports.export.title') }).click();
  await capture(page, 'reports-export');

  await setOnline(page, false);
  await page.getByRole('button', { name: t('reports.export.confirm') }).click();
  await page.getByText(t('errors.network_error')).waitFor();
  await capture(page, 'reports-export-error');
});

test('reports date range', async ({ demo, openApp, t }) => {
  const page = await openApp(demo.getUser('d.okafor'));
  await openReports(page, t);
  await openRangeSheet(page);
  await capture(page, 'reports-range');

  await pickDateTime(page, t('reports.range.from'), demo.clock.getDate(-366));
  await capture(page, 'reports-range-error');

  for (const dayCount of [30, 366]) {
    await pickDateTime(
      page,
      t('reports.range.from'),
      demo.clock.getDate(1 - dayCount),
    );
    await page.getByRole('button', { name: t('reports.range.apply') }).click();
    await captureTable(page, t, `reports-${dayCount}-days`);
    await openRangeSheet(page);
  }
});

test('reports without rows', async ({ company, openApp, t }) => {
  const page = await openApp(company.supervisor);
  await openReports(page, t);
  await page.getByRole('button', { name: t('reports.search.open') }).click();
  await page.getByRole('searchbox').fill('Zoe');
  await page.getByText(t('reports.emptyTitle')).waitFor();
  await capture(page, 'reports-empty');

  await page.route('**/api/v1/reports?*', () => {});
  await page.getByRole('searchbox').fill('Asha');
  await page.getByText(t('reports.emptyTitle')).waitFor({ state: 'hidden' });
  await capture(page, 'reports-loading');

  await setOnline(page, false);
  await page.getByRole('searchbox').fill('Rao');
  await page.getByText(t('common.loadError.offline.body')).waitFor();
  await capture(page, 'reports-offline');
});
