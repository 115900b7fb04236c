import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

type FilterName = 'department' | 'designation' | 'project' | 'status';

export async function openReports(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('reports.title') }).click();
}

export async function openFilters(page: Page, t: TFunction): Promise<void> {
  const name = new RegExp(`^${t('reports.filters.title')}( \\(\\d\\))?$`);
  await page.getByRole('button', { name }).click();
}

export async function chooseFilter(
  page: Page,
  t: TFunction,
  filterName: FilterName,
  option: string,
): Promise<void> {
  await openFilters(page, t);
  await page
    .getByRole('button', { name: `${t(`reports.filters.${filterName}`)}:` })
    .click();
  await page.getByRole('radio', { name: option, exact: true }).click();
  await page.getByRole('button', { name: t('common.done') }).click();
}
