import {
  type BrowserContext,
  expect,
  type Page,
  test as base,
} from '@playwright/test';
import type { TFunction } from 'i18next';

import type {
  Credentials,
  PreviewSettings,
} from '../../dev/preview/previewApi';
import { updatePreferences } from '../../src/api/generated';
import { createI18n } from '../../src/i18n/createI18n';
import { DEFAULT_LANGUAGE, resolveLanguage } from '../../src/i18n/languages';
import type { Language } from '../../src/i18n/languages';
import { connectApi, fetchCompany } from './api';
import { type Clock, createClock, findAfternoonTimezone } from './clock';
import { loadCompany, type TestCompany } from './company';
import type { CompanyOptions } from './companyFile';
import { API_URL, PREVIEW_URL } from './environment';
import { switchUser, updateDevice } from './preview';

interface Fixtures {
  appUrl: string;
  language: Language;
  t: TFunction;
  clock: Clock;
  /** The default company: a GPS employee, their supervisor and a manager. */
  company: TestCompany;
  createCompany: <Username extends string = never>(
    options?: CompanyOptions<Username>,
  ) => Promise<TestCompany<Username>>;
  /** Opens the app on a new phone, signed in as `user`, or signed out without one. */
  openApp: (
    user?: Credentials,
    settings?: Partial<PreviewSettings>,
  ) => Promise<Page>;
}

async function saveLanguage(
  user: Credentials,
  language: Language,
): Promise<void> {
  const { client } = await connectApi(user);
  await updatePreferences({ client, body: { language } });
}

export const test = base.extend<Fixtures>({
  appUrl: `${PREVIEW_URL}/dev/?apiUrl=${API_URL}`,
  language: ({ locale }, use) =>
    use(resolveLanguage([locale ?? DEFAULT_LANGUAGE])),
  t: ({ language }, use) => use(createI18n(language).t),
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  clock: ({}, use) => use(createClock(findAfternoonTimezone())),
  company: async ({ createCompany }, use) => use(await createCompany()),
  createCompany: ({ clock }, use) =>
    use(options => loadCompany(clock, options)),

  async openApp({ appUrl, browser, clock, language }, use) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await use(async (user, settings = {}) => {
      const { timezone } = user ? await fetchCompany(user.companyCode) : clock;
      const context = await browser.newContext({ timezoneId: timezone });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      await page.goto(appUrl);
      await updateDevice(page, settings);
      if (user) {
        await saveLanguage(user, language);
        await switchUser(page, user);
        // A permission that a test revokes before the tabs are drawn would open the primer.
        await page.getByRole('tablist').waitFor();
      }
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
