import type { Page } from '@playwright/test';

import type { Credentials } from '../../src/services/auth/createAuthService';

/** Fills the sign-in form of the app or of the back office. */
export async function submitCredentials(
  page: Page,
  { companyCode, username, password }: Credentials,
): Promise<void> {
  await page.getByLabel('Company code').fill(companyCode);
  await page.getByLabel('Username').fill(username);
  await page.getByLabel(/^\s*Password/).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}
