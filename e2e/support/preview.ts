import type { Page } from '@playwright/test';

import { movePositionNorth } from '../../dev/preview/demoData';
import type {
  Credentials,
  Position,
  PreviewSettings,
} from '../../dev/preview/previewApi';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/device/permissions';
import { SITE } from './companyFile';

export function updateDevice(
  page: Page,
  settings: Partial<PreviewSettings>,
): Promise<void> {
  return page.evaluate(
    changes => window.preview.updateSettings(changes),
    settings,
  );
}

export function setOnline(page: Page, isOnline: boolean): Promise<void> {
  return updateDevice(page, { isOnline });
}

export function setDistance(
  page: Page,
  distanceM: number,
  site: Position = SITE,
): Promise<void> {
  return updateDevice(page, { position: movePositionNorth(site, distanceM) });
}

export function setPermission(
  page: Page,
  name: PermissionName,
  status: PermissionStatus,
): Promise<void> {
  return page.evaluate(
    permission =>
      window.preview.setPermission(permission.name, permission.status),
    { name, status },
  );
}

/** Signs out whoever is signed in, and signs in without the form. */
export function switchUser(
  page: Page,
  { companyCode, username, password }: Credentials,
): Promise<void> {
  return page.evaluate(credentials => window.preview.signIn(credentials), {
    companyCode,
    username,
    password,
  });
}

export async function pressButtons(
  page: Page,
  ...names: string[]
): Promise<void> {
  for (const name of names) {
    await page.getByRole('button', { name, exact: true }).click();
  }
}
