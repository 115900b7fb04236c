import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { PermissionStatuses } from '../../dev/stand-ins/fakePermissions';
import { SITE } from './companyFile';
import { setOnline } from './preview';

export const UNREQUESTED_PERMISSIONS: PermissionStatuses = {
  location: 'requestable',
  camera: 'requestable',
  notifications: 'requestable',
};

export async function openSettings(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: t('settings.title') }).click();
}

/** Leaves the phone offline on Home, with one pending GPS punch. */
export async function punchInOffline(page: Page, t: TFunction): Promise<void> {
  await page.getByText(SITE.name).waitFor();
  await setOnline(page, false);
  for (const name of [
    t('common.punchButton.in.label'),
    t('common.continue'),
    t('common.done'),
  ]) {
    await page.getByRole('button', { name }).click();
  }
}
